export const closing = {
  closeRing: 'Close ring',
  title: 'Close %{label}?',
  message: 'Check the podium first. Closing is final.',
  confirm: 'Close and show podium',
  keepOpen: 'Keep it open',
  refusedMessage: 'The ring stays open until you retry or discard what wasn’t saved.',
  blockers: {
    conflict_open: {
      one: 'Settle the entries that differ first.',
      other: 'Settle the %{count} disagreements first.',
    },
    competitors_waiting: {
      one: '%{name} still has no score.',
      other: '%{count} competitors still have no score.',
    },
    tiebreak_open: 'Finish the run-off first.',
    bracket_undecided: 'The final isn’t decided yet.',
    nobody_to_place: 'There’s nobody to place.',
  },
};
