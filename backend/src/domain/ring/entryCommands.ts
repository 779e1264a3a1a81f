import {hasDuplicates, haveSameIds} from '../collections.ts';
import {MAX_TIEBREAK_ROUND} from '../limits.ts';
import {isValidScore} from '../scores.ts';
import type {AddEntryAction, AddPickAction, CommandContext, RingCommand} from './commands.ts';
import type {Decision, RingChange} from './events.ts';
import {createRefusal, type Refusal} from './refusals.ts';
import {checkCanCompete, checkNewResult, checkOwnResult, createAuthoredResult} from './results.ts';
import type {RingState, ScoreEntry} from './state.ts';

type EntryCommand = RingCommand<AddEntryAction | AddPickAction>;

export function addEntry(state: RingState, command: EntryCommand): Decision {
  const isPick = command.type === 'addPick';
  const refusal = checkEntry(state, command);
  if (refusal) {
    return refusal;
  }
  const {competitorId, round, authorId} = command;
  const groupIds = round === 0 && !isPick ? [] : findGroupIds(state, command);
  if (!groupIds) {
    return createRefusal('tiebreak_not_found');
  }

  // A pick decides the whole group, so it replaces the author's scores for it, and the reverse.
  const predecessors = state.entries.filter(
    entry =>
      entry.authorId === authorId &&
      entry.round === round &&
      haveSameIds(entry.groupIds, groupIds) &&
      (entry.competitorId === competitorId || entry.isPick || isPick),
  );
  const replacedEntries = predecessors.filter(entry => !entry.superseded);
  const entry: ScoreEntry = {
    ...createAuthoredResult(state.entries, command, replacedEntries[0]),
    competitorId,
    round,
    groupIds,
    isPick,
    judgeScores: isPick ? [] : command.judgeScores,
    version: predecessors.length + 1,
  };
  return [...replacedEntries.map(({id}) => supersedeEntry(id)), {type: 'entry.added', entry}];
}

export function retractEntry(
  state: RingState,
  {entryId, authorId}: CommandContext & {entryId: string},
): Decision {
  return checkOwnResult(state.entries, entryId, authorId) ?? [supersedeEntry(entryId)];
}

export function supersedeEntry(entryId: string): RingChange {
  return {type: 'entry.superseded', entryId};
}

function checkEntry(state: RingState, command: EntryCommand): Refusal | null {
  if (state.ring.format !== 'scored') {
    return createRefusal('wrong_format');
  }
  if (command.round > MAX_TIEBREAK_ROUND) {
    return createRefusal('too_many_rounds');
  }
  if (command.type === 'addEntry' && command.judgeScores.length !== state.ring.judgeCount) {
    return createRefusal('wrong_score_count');
  }
  if (command.type === 'addEntry' && !command.judgeScores.every(isValidScore)) {
    return createRefusal('invalid_score');
  }
  return checkCanCompete(state, command.competitorId) ?? checkNewResult(state.entries, command.id);
}

/**
 * An explicit group need not be tied now: an entry made offline is kept, and counts whenever
 * exactly that group is tied.
 */
function findGroupIds(
  state: RingState,
  {competitorId, round, groupIds}: EntryCommand,
): string[] | undefined {
  if (!groupIds) {
    return state.tiebreaks.find(
      tiebreak => tiebreak.round === round && tiebreak.competitorIds.includes(competitorId),
    )?.competitorIds;
  }
  const isValidGroup =
    round > 0 &&
    groupIds.length > 1 &&
    groupIds.includes(competitorId) &&
    !hasDuplicates(groupIds) &&
    groupIds.every(groupId => state.competitors.some(({id}) => id === groupId));
  return isValidGroup ? [...groupIds].sort() : undefined;
}
