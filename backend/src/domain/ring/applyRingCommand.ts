import {applyRingEvent} from './applyRingEvent.ts';
import {recordBout, retractBout} from './boutCommands.ts';
import {closeRing} from './closing.ts';
import type {RingCommand} from './commands.ts';
import {addCompetitors, editCompetitor} from './competitorCommands.ts';
import {reconcileConflicts, resolveConflict} from './conflicts.ts';
import {addEntry, retractEntry} from './entryCommands.ts';
import type {Decision, RingChange, RingEvent} from './events.ts';
import {isRefusal, createRefusal, type Refusal} from './refusals.ts';
import {reconcileStandings} from './standings.ts';
import type {RingState} from './state.ts';

export interface CommandOutcome {
  /** At least one event, numbered from `sequenceNumber + 1` of the input state. */
  events: RingEvent[];
  /** The input state with `events` applied. */
  state: RingState;
}

export function applyRingCommand(state: RingState, command: RingCommand): CommandOutcome | Refusal {
  const decision = decideChanges(state, command);
  if (isRefusal(decision)) {
    return decision;
  }

  const {commandId} = command;
  const outcome: CommandOutcome = {events: [], state};
  function appendEvents(changes: RingChange[]): void {
    for (const change of changes) {
      const event = {
        ...change,
        ringId: state.ring.id,
        sequenceNumber: outcome.state.sequenceNumber + 1,
        commandId,
      };
      outcome.events.push(event);
      outcome.state = applyRingEvent(outcome.state, event);
    }
  }

  appendEvents(decision);
  if (outcome.state.ring.status === 'open') {
    appendEvents(reconcileConflicts(outcome.state, commandId));
    appendEvents(reconcileStandings(outcome.state));
  }
  return outcome;
}

function decideChanges(state: RingState, command: RingCommand): Decision {
  const isAllowedAfterClose =
    command.type === 'renameCompetitor' || command.type === 'linkNextRing';
  if (state.ring.status === 'closed' && !isAllowedAfterClose) {
    return createRefusal('ring_closed');
  }
  switch (command.type) {
    case 'addCompetitors':
      return addCompetitors(state, command.competitors);
    case 'renameCompetitor':
    case 'moveCompetitor':
    case 'setWithdrawal':
    case 'removeCompetitor':
      return editCompetitor(state, command);
    case 'addEntry':
    case 'addPick':
      return addEntry(state, command);
    case 'retractEntry':
      return retractEntry(state, command);
    case 'recordBout':
      return recordBout(state, command);
    case 'retractBout':
      return retractBout(state, command);
    case 'resolveConflict':
      return resolveConflict(state, command);
    case 'closeRing':
      return closeRing(state, command.issuedAt, command.expectedPlacements);
    case 'linkNextRing':
      return [
        {type: 'ring.continued', nextRing: {id: command.nextRingId, eventType: command.eventType}},
      ];
  }
}
