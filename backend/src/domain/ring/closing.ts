import {getBracket} from './bracket.ts';
import type {ExpectedPlacement} from './commands.ts';
import {getOpenConflicts} from './conflicts.ts';
import type {Decision} from './events.ts';
import {createRefusal, type Refusal} from './refusals.ts';
import {getActiveResults, getParticipantIds} from './results.ts';
import type {Placement, RingState} from './state.ts';

export type CloseBlocker =
  | 'conflict_open'
  | 'nobody_to_place'
  | 'bracket_undecided'
  | 'competitors_waiting'
  | 'tiebreak_open';

export function findCloseBlocker(state: RingState): CloseBlocker | null {
  if (getOpenConflicts(state).length > 0) {
    return 'conflict_open';
  }
  if (getParticipantIds(state).length === 0) {
    return 'nobody_to_place';
  }
  if (state.ring.format === 'bracket') {
    return getBracket(state).unbeatenIds.length > 1 ? 'bracket_undecided' : null;
  }
  if (state.competitors.some(({status}) => status === 'waiting')) {
    return 'competitors_waiting';
  }
  return state.tiebreaks.some(({status}) => status === 'open') ? 'tiebreak_open' : null;
}

export function getPlacements(state: RingState): Placement[] {
  return state.ranking.map(({competitorId, place, total}) => ({competitorId, place, total}));
}

export function closeRing(
  state: RingState,
  closedAt: string,
  expectedPlacements?: ExpectedPlacement[],
): Decision {
  const blocker = findCloseBlocker(state);
  if (blocker) {
    return createRefusal(blocker);
  }
  const placements = getPlacements(state);
  if (expectedPlacements && !arePlacementsExpected(placements, expectedPlacements)) {
    return createRefusal('placements_changed');
  }
  return [{type: 'ring.closed', closedAt, placements}];
}

function arePlacementsExpected(
  placements: Placement[],
  expectedPlacements: ExpectedPlacement[],
): boolean {
  return (
    placements.length === expectedPlacements.length &&
    placements.every(({competitorId, place, total}) =>
      expectedPlacements.some(
        expected =>
          expected.competitorId === competitorId &&
          expected.place === place &&
          (expected.total ?? total) === total,
      ),
    )
  );
}

export function checkRingDeletion(state: RingState, userId: string): Refusal | null {
  if (state.ring.createdBy !== userId) {
    return createRefusal('not_creator');
  }
  if (getActiveResults([...state.entries, ...state.bouts]).length > 0) {
    return createRefusal('ring_has_results');
  }
  return state.ring.status === 'closed' ? createRefusal('ring_closed') : null;
}
