import {getActiveResults} from './results.ts';
import type {Bout, BoutResult, Pairing} from './state.ts';

export function getLoserId({winnerId, redId, blueId}: BoutResult): string {
  return winnerId === redId ? blueId : redId;
}

export function hasCompetitor(bout: Pairing, competitorId: string): boolean {
  return bout.redId === competitorId || bout.blueId === competitorId;
}

export function getPoints(bout: BoutResult, competitorId: string): number {
  return bout.redId === competitorId ? bout.redPoints : bout.bluePoints;
}

export function isSamePair(left: Pairing, right: Pairing): boolean {
  return hasCompetitor(left, right.redId) && hasCompetitor(left, right.blueId);
}

/** Third-place bouts form a round of their own, whatever their `roundNo`. */
export function isSameRound(left: Pairing, right: Pairing): boolean {
  return left.isThirdPlace || right.isThirdPlace
    ? left.isThirdPlace === right.isThirdPlace
    : left.roundNo === right.roundNo;
}

export function overlapInRound(left: Pairing, right: Pairing): boolean {
  return (
    isSameRound(left, right) &&
    (hasCompetitor(left, right.redId) || hasCompetitor(left, right.blueId))
  );
}

/** Equal round, pair, winner and points per competitor. The sides may be swapped. */
export function areBoutsEqual(left: BoutResult, right: BoutResult): boolean {
  return (
    isSameRound(left, right) &&
    isSamePair(left, right) &&
    left.winnerId === right.winnerId &&
    getPoints(right, left.redId) === left.redPoints &&
    getPoints(right, left.blueId) === left.bluePoints
  );
}

function fightsAfterLoss(lostBout: BoutResult, laterBout: BoutResult): boolean {
  return (
    !lostBout.isThirdPlace &&
    !laterBout.isThirdPlace &&
    laterBout.roundNo > lostBout.roundNo &&
    hasCompetitor(laterBout, getLoserId(lostBout))
  );
}

export function areBoutsContradictory(left: BoutResult, right: BoutResult): boolean {
  return overlapInRound(left, right)
    ? !areBoutsEqual(left, right)
    : fightsAfterLoss(left, right) || fightsAfterLoss(right, left);
}

/** Returns one consistent bracket, sorted by round: of equal or contradictory results, the first. */
export function getCountedBouts(bouts: readonly Bout[]): Bout[] {
  const countedBouts: Bout[] = [];
  for (const bout of getActiveResults(bouts)) {
    if (
      !countedBouts.some(
        counted => overlapInRound(counted, bout) || areBoutsContradictory(counted, bout),
      )
    ) {
      countedBouts.push(bout);
    }
  }
  return countedBouts.sort((left, right) => left.roundNo - right.roundNo);
}

/** Returns the later bouts, of any author, that cannot stand once `corrected` replaces `original`. */
export function findDependentBouts(
  bouts: readonly Bout[],
  original: BoutResult,
  corrected: BoutResult,
): Bout[] {
  if (original.isThirdPlace) {
    return [];
  }
  // A later round depends on who advanced, and the third-place bout on who lost.
  const notAdvancingIds = new Set<string>();
  const notBeatenIds = new Set<string>();
  if (corrected.winnerId !== original.winnerId) {
    notAdvancingIds.add(original.winnerId);
  }
  if (getLoserId(corrected) !== getLoserId(original)) {
    notAdvancingIds.add(getLoserId(corrected));
    notBeatenIds.add(getLoserId(original));
  }

  const getPlayOrder = (bout: Bout): number =>
    bout.isThirdPlace ? Number.MAX_SAFE_INTEGER : bout.roundNo;
  const laterBouts = getActiveResults(bouts)
    .filter(bout => getPlayOrder(bout) > Math.max(original.roundNo, corrected.roundNo))
    .sort((left, right) => getPlayOrder(left) - getPlayOrder(right));
  const dependentBouts: Bout[] = [];
  for (const bout of laterBouts) {
    const displacedIds = bout.isThirdPlace ? notBeatenIds : notAdvancingIds;
    if (displacedIds.has(bout.redId) || displacedIds.has(bout.blueId)) {
      dependentBouts.push(bout);
      notAdvancingIds.add(bout.winnerId);
      notBeatenIds.add(getLoserId(bout));
    }
  }
  return dependentBouts;
}
