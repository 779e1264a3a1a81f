import {haveSameIds} from '../collections.ts';
import {supersedeBout} from './boutCommands.ts';
import type {ResolveConflictAction, RingCommand} from './commands.ts';
import {createContradictionTest, findDisagreements} from './disagreements.ts';
import {addEntry, supersedeEntry} from './entryCommands.ts';
import type {Decision, RingChange} from './events.ts';
import {isRefusal, createRefusal} from './refusals.ts';
import type {Conflict, Disagreement, RingState} from './state.ts';

type ResolveCommand = RingCommand<ResolveConflictAction>;

export function getOpenConflicts(state: RingState): Conflict[] {
  return state.conflicts.filter(conflict => conflict.status === 'open');
}

/** Returns the changes that make the open conflicts equal the disagreements among the active results. */
export function reconcileConflicts(state: RingState, commandId: string): RingChange[] {
  const unmatchedConflicts = new Set(getOpenConflicts(state));
  const changes: RingChange[] = [];
  for (const disagreement of findDisagreements(state)) {
    const conflict = [...unmatchedConflicts].find(candidate =>
      haveSameSubject(candidate, disagreement),
    );
    if (!conflict) {
      const openedCount = changes.filter(({type}) => type === 'conflict.opened').length;
      const id = `${commandId}.${state.conflicts.length + openedCount}`;
      changes.push({
        type: 'conflict.opened',
        conflict: {...disagreement, id, status: 'open', resolvedBy: null, resolvedValue: null},
      });
      continue;
    }
    unmatchedConflicts.delete(conflict);
    if (!haveSameIds(conflict.entryIds, disagreement.entryIds)) {
      changes.push({type: 'conflict.updated', conflict: {...conflict, ...disagreement}});
    }
  }
  for (const conflict of unmatchedConflicts) {
    changes.push({type: 'conflict.resolved', conflict: {...conflict, status: 'resolved'}});
  }
  return changes;
}

function haveSameSubject(left: Disagreement, right: Disagreement): boolean {
  return (
    left.kind === right.kind &&
    left.competitorId === right.competitorId &&
    left.round === right.round &&
    haveSameIds(left.groupIds, right.groupIds)
  );
}

export function resolveConflict(state: RingState, command: ResolveCommand): Decision {
  const conflict = getOpenConflicts(state).find(
    ({competitorId, round, entryIds}) =>
      competitorId === command.competitorId &&
      round === command.round &&
      haveSameIds(entryIds, command.entryIds),
  );
  if (!conflict) {
    return createRefusal('conflict_changed');
  }
  const changes = command.judgeScores
    ? replaceEntries(state, conflict, command, command.judgeScores)
    : keepChosenResult(state, conflict, command.chosenId);
  if (isRefusal(changes)) {
    return changes;
  }
  const resolvedConflict: Conflict = {
    ...conflict,
    status: 'resolved',
    resolvedBy: command.authorId,
    resolvedValue: {entryId: command.chosenId},
  };
  return [...changes, {type: 'conflict.resolved', conflict: resolvedConflict}];
}

function replaceEntries(
  state: RingState,
  conflict: Conflict,
  command: ResolveCommand,
  judgeScores: number[],
): Decision {
  if (conflict.kind !== 'score') {
    return createRefusal('invalid_resolution');
  }
  const changes = addEntry(state, {
    ...command,
    type: 'addEntry',
    id: command.chosenId,
    judgeScores,
    groupIds: conflict.groupIds,
  });
  if (isRefusal(changes)) {
    return changes;
  }
  return [
    ...conflict.entryIds.map(supersedeEntry),
    ...changes.filter(change => change.type === 'entry.added'),
  ];
}

function keepChosenResult(state: RingState, conflict: Conflict, chosenId: string): Decision {
  const bouts = state.bouts.filter(({id}) => conflict.entryIds.includes(id));
  const chosenBout = bouts.find(({id}) => id === chosenId);
  if (chosenBout) {
    const areContradictory = createContradictionTest(state);
    return bouts
      .filter(bout => areContradictory(bout, chosenBout))
      .map(({id}) => supersedeBout(id));
  }

  const entries = state.entries.filter(({id}) => conflict.entryIds.includes(id));
  const chosenEntry = entries.find(({id}) => id === chosenId);
  if (!chosenEntry) {
    return createRefusal('invalid_resolution');
  }
  // Choosing scores over a pick keeps the scores of the whole group.
  const keepsAllScores = conflict.kind === 'pick' && !chosenEntry.isPick;
  return entries
    .filter(entry => (keepsAllScores ? entry.isPick : entry !== chosenEntry))
    .map(({id}) => supersedeEntry(id));
}
