import fc from 'fast-check';
import {
  getActiveResults,
  getBracket,
  getOpenConflicts,
  suggestPair,
  suggestRoundNo,
  type RingAction,
  type RingState,
} from '../src/domain/index.ts';
import {createResolution} from './ringDriver.ts';

const SCORER_COUNT = 3;

const STEP_KINDS = [
  'result',
  'result',
  'result',
  'arbitraryResult',
  'arbitraryResult',
  'decider',
  'decider',
  'resolve',
  'resolve',
  'retract',
  'add',
  'rename',
  'move',
  'withdraw',
  'remove',
  'close',
] as const;

/** A step holds only indexes, so that `createAction` can map it to an action on any state. */
export interface RandomStep {
  kind: (typeof STEP_KINDS)[number];
  scorerIndex: number;
  firstIndex: number;
  secondIndex: number;
}

export const randomStep: fc.Arbitrary<RandomStep> = fc.record({
  kind: fc.constantFrom(...STEP_KINDS),
  scorerIndex: fc.nat(SCORER_COUNT - 1),
  firstIndex: fc.nat(59),
  secondIndex: fc.nat(59),
});

function selectItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** Few distinct totals, so that ties and agreeing entries are frequent. */
function createScores(index: number): number[] {
  return [9.5, 9.5, (94 + (index % 3)) / 10];
}

function createEntry(state: RingState, step: RandomStep, id: string): RingAction {
  const {kind, firstIndex, secondIndex} = step;
  const judgeScores = createScores(secondIndex);
  const tiebreak = selectItem(state.tiebreaks, secondIndex);
  if (kind === 'decider' && tiebreak) {
    const fields = {
      id,
      round: tiebreak.round,
      competitorId: selectItem(tiebreak.competitorIds, firstIndex) ?? id,
    };
    return secondIndex % 4 === 0
      ? {type: 'addPick', ...fields}
      : {type: 'addEntry', ...fields, judgeScores};
  }
  const waiting =
    kind === 'result' ? state.competitors.find(({status}) => status === 'waiting') : undefined;
  const competitorId = (waiting ?? selectItem(state.competitors, firstIndex))?.id ?? id;
  return {type: 'addEntry', id, competitorId, round: 0, judgeScores};
}

function createBout(state: RingState, step: RandomStep, id: string): RingAction {
  const {kind, firstIndex, secondIndex} = step;
  const bracket = getBracket(state);
  const suggestedPair = kind === 'result' ? suggestPair(bracket) : null;
  const {redId, blueId} = suggestedPair ?? {
    redId: selectItem(state.competitors, firstIndex)?.id ?? id,
    blueId: selectItem(state.competitors, secondIndex)?.id ?? id,
  };
  return {
    type: 'recordBout',
    id,
    roundNo: suggestedPair ? suggestRoundNo(bracket, [redId, blueId]) : 1 + (firstIndex % 3),
    redId,
    blueId,
    redPoints: 3,
    bluePoints: secondIndex < 30 ? 1 : 5,
    isThirdPlace: kind === 'decider',
    retractedBoutIds: firstIndex < 30 ? state.bouts.map(bout => bout.id) : [],
  };
}

/** `id` is unused in the ring. It is also the id of a missing target, which the engine refuses. */
export function createAction(state: RingState, step: RandomStep, id: string): RingAction {
  const {firstIndex, secondIndex} = step;
  const competitorId = selectItem(state.competitors, firstIndex)?.id ?? id;
  const conflict = selectItem(getOpenConflicts(state), firstIndex);
  const isScored = state.ring.format === 'scored';
  if (step.kind === 'resolve' && conflict) {
    return conflict.kind === 'score' && secondIndex < 15
      ? createResolution(conflict, id, createScores(firstIndex))
      : createResolution(conflict, selectItem(conflict.entryIds, secondIndex) ?? id);
  }
  switch (step.kind) {
    case 'retract': {
      const resultId =
        selectItem(getActiveResults([...state.entries, ...state.bouts]), firstIndex)?.id ?? id;
      return isScored
        ? {type: 'retractEntry', entryId: resultId}
        : {type: 'retractBout', boutId: resultId};
    }
    case 'add':
      return {type: 'addCompetitors', competitors: [{id, name: `Late ${firstIndex}`}]};
    case 'rename':
      return {type: 'renameCompetitor', competitorId, name: `Zoë ${secondIndex}`};
    case 'move':
      return {type: 'moveCompetitor', competitorId, order: secondIndex % 8};
    case 'withdraw':
      return {type: 'setWithdrawal', competitorId, isWithdrawn: secondIndex < 30};
    case 'remove':
      return {type: 'removeCompetitor', competitorId};
    case 'close':
      return {type: 'closeRing'};
    default:
      return isScored ? createEntry(state, step, id) : createBout(state, step, id);
  }
}
