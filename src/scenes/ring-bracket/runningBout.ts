import {isSamePair, isSameRound, overlapInRound, type Bracket, type Pairing} from '@domain';
import type {BoutDraft} from 'data/redux/slices/boutDrafts';
import type {LiveBout} from './bracketTree';

export const SIDES = ['red', 'blue'] as const;
export type Side = (typeof SIDES)[number];
export const OPPOSITE_SIDES = {red: 'blue', blue: 'red'} as const;

export function hasSamePairing(left: Pairing, right: Pairing): boolean {
  return isSamePair(left, right) && isSameRound(left, right);
}

export function sumDraftPoints({pairing, awards}: BoutDraft): LiveBout {
  const sumPoints = (competitorId: string): number =>
    awards.reduce(
      (sum, award) => sum + (award.competitorId === competitorId ? award.points : 0),
      0,
    );
  return {...pairing, redPoints: sumPoints(pairing.redId), bluePoints: sumPoints(pairing.blueId)};
}

/** Whoever stays in the pair keeps their points. A replacement takes over those of their side. */
export function changeDraftPairing(draft: BoutDraft, pairing: Pairing): BoutDraft {
  const previousIds = [draft.pairing.redId, draft.pairing.blueId];
  const nextIds = [pairing.redId, pairing.blueId];
  const removedIds = previousIds.filter(id => !nextIds.includes(id));
  const addedIds = nextIds.filter(id => !previousIds.includes(id));
  const awards = draft.awards.map(({competitorId, points}) => ({
    competitorId: addedIds[removedIds.indexOf(competitorId)] ?? competitorId,
    points,
  }));
  return {pairing, awards};
}

/** False for unknown, withdrawn or beaten competitors, and once the bout has a result. */
export function isStillToFinish(bracket: Bracket, pairing: Pairing): boolean {
  const eligibleIds = pairing.isThirdPlace ? bracket.participantIds : bracket.unbeatenIds;
  return (
    pairing.redId !== pairing.blueId &&
    eligibleIds.includes(pairing.redId) &&
    eligibleIds.includes(pairing.blueId) &&
    ![...bracket.bouts, ...bracket.thirdPlaceBouts].some(bout => overlapInRound(bout, pairing))
  );
}
