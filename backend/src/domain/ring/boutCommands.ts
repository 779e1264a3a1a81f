import {findDependentBouts, isSamePair, overlapInRound} from './bouts.ts';
import {canFightForThirdPlace, getBracket} from './bracket.ts';
import type {CommandContext, RecordBoutAction, RingCommand} from './commands.ts';
import type {Decision, RingChange} from './events.ts';
import {isRefusal, createRefusal, type Refusal} from './refusals.ts';
import {
  checkCanCompete,
  checkNewResult,
  checkOwnResult,
  createAuthoredResult,
  getActiveResults,
} from './results.ts';
import type {BoutResult, RingState} from './state.ts';

/** Fills in the defaults of `action` and determines the winner. */
export function createBoutResult(action: RecordBoutAction): BoutResult | Refusal {
  const {
    roundNo,
    redId,
    blueId,
    redPoints,
    bluePoints,
    decision = 'points',
    isThirdPlace = false,
  } = action;
  if (redId === blueId) {
    return createRefusal('invalid_pair');
  }
  if (decision === 'points' && redPoints === bluePoints) {
    return createRefusal('bout_drawn');
  }
  const leaderId = redPoints > bluePoints ? redId : blueId;
  const possibleWinnerIds = decision === 'points' ? [leaderId] : [redId, blueId];
  const winnerId = action.winnerId ?? (decision === 'points' ? leaderId : undefined);
  if (winnerId === undefined || !possibleWinnerIds.includes(winnerId)) {
    return createRefusal('invalid_winner');
  }
  return {roundNo, redId, blueId, redPoints, bluePoints, winnerId, decision, isThirdPlace};
}

export function recordBout(state: RingState, command: RingCommand<RecordBoutAction>): Decision {
  const result = createBoutResult(command);
  if (isRefusal(result)) {
    return result;
  }
  const {authorId, replacedBoutId, retractedBoutIds = []} = command;
  const refusal =
    checkBout(state, result) ??
    checkNewResult(state.bouts, command.id) ??
    (replacedBoutId ? checkOwnResult(state.bouts, replacedBoutId, authorId) : null);
  if (refusal) {
    return refusal;
  }

  const ownBouts = getActiveResults(state.bouts).filter(bout => bout.authorId === authorId);
  const replacedBout = ownBouts.find(bout =>
    replacedBoutId
      ? bout.id === replacedBoutId
      : overlapInRound(bout, result) && isSamePair(bout, result),
  );
  if (ownBouts.some(bout => bout !== replacedBout && overlapInRound(bout, result))) {
    return createRefusal('competitor_already_in_round');
  }

  // A dependent bout that the scorer did not confirm is kept, and flagged if it is now contradictory.
  const retractedBouts = replacedBout
    ? [
        replacedBout,
        ...findDependentBouts(state.bouts, replacedBout, result).filter(({id}) =>
          retractedBoutIds.includes(id),
        ),
      ]
    : [];
  const bout = {...createAuthoredResult(state.bouts, command, replacedBout), ...result};
  return [...retractedBouts.map(({id}) => supersedeBout(id)), {type: 'bout.recorded', bout}];
}

export function retractBout(
  state: RingState,
  {boutId, authorId}: CommandContext & {boutId: string},
): Decision {
  return checkOwnResult(state.bouts, boutId, authorId) ?? [supersedeBout(boutId)];
}

export function supersedeBout(boutId: string): RingChange {
  return {type: 'bout.superseded', boutId};
}

function checkBout(state: RingState, {redId, blueId, isThirdPlace}: BoutResult): Refusal | null {
  if (state.ring.format !== 'bracket') {
    return createRefusal('wrong_format');
  }
  const refusal = checkCanCompete(state, redId) ?? checkCanCompete(state, blueId);
  if (refusal || !isThirdPlace) {
    return refusal;
  }
  return canFightForThirdPlace(getBracket(state), [redId, blueId])
    ? null
    : createRefusal('invalid_third_place');
}
