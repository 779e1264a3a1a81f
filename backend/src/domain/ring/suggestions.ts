import {groupDescending} from '../collections.ts';
import {hasCompetitor} from './bouts.ts';
import type {Bracket} from './bracket.ts';
import type {Pairing} from './state.ts';

/** An unbeaten competitor, or the winner of a bout that is still to finish. */
export interface Contender {
  /** The last round fought, or 0. */
  roundNo: number;
}

export function getRoundCount(competitorCount: number): number {
  return Math.ceil(Math.log2(Math.max(competitorCount, 1)));
}

/** The last round in which any of `competitorIds` fought, or 0. */
export function getLastRoundNo(
  bouts: readonly Pairing[],
  competitorIds: readonly string[],
): number {
  const foughtBouts = bouts.filter(bout => competitorIds.some(id => hasCompetitor(bout, id)));
  return Math.max(0, ...foughtBouts.map(bout => bout.roundNo));
}

/** A contender who won round r occupies 2^r first-round slots. */
function countSlots(contenders: readonly Contender[]): number {
  return contenders.reduce((sum, {roundNo}) => sum + 2 ** roundNo, 0);
}

export function getFinalRoundNo(contenders: readonly Contender[]): number {
  return getRoundCount(countSlots(contenders));
}

/**
 * Returns the fewest pairs in `roundNo` with which the bracket still ends in `finalRoundNo`. The
 * byes go to those who fought most recently, then to the first of `contenders`, so a late arrival
 * is the last to get one.
 */
export function suggestRoundPairs<Item extends Contender>(
  contenders: readonly Item[],
  roundNo: number,
  finalRoundNo: number,
): [Item, Item][] {
  const laterContenders = contenders.filter(contender => contender.roundNo > roundNo);
  const freeContenders = contenders.filter(contender => contender.roundNo < roundNo);
  const advancingCount = Math.floor(
    (2 ** finalRoundNo - countSlots(laterContenders)) / 2 ** roundNo,
  );
  const boutCount = contenders.length - laterContenders.length - advancingCount;
  const byes = groupDescending(freeContenders, contender => contender.roundNo)
    .flat()
    .slice(0, Math.max(0, freeContenders.length - 2 * boutCount));

  const pairedContenders = freeContenders.filter(contender => !byes.includes(contender));
  return pairedContenders.flatMap((red, index) => {
    const blue = pairedContenders[index + 1];
    return index % 2 === 0 && blue ? [[red, blue]] : [];
  });
}

/**
 * Suggests the first pair of the earliest unfinished round. Returns null when the bracket is
 * decided, or when that round has only a bout with the winner of `runningBout` left.
 */
export function suggestPair({bouts, unbeatenIds}: Bracket, runningBout?: Pairing): Pairing | null {
  const pairings = runningBout ? [...bouts, runningBout] : bouts;
  // The red side of runningBout stands for its winner.
  const contenders = unbeatenIds
    .filter(id => id !== runningBout?.blueId)
    .map(id => ({id, roundNo: getLastRoundNo(pairings, [id])}));
  const finalRoundNo = getFinalRoundNo(contenders);
  for (let roundNo = 1; contenders.length > 1; roundNo++) {
    const pairs = suggestRoundPairs(contenders, roundNo, finalRoundNo);
    if (pairs.length > 0) {
      const pair = pairs.find(sides => sides.every(({id}) => id !== runningBout?.redId));
      return pair ? {roundNo, isThirdPlace: false, redId: pair[0].id, blueId: pair[1].id} : null;
    }
  }
  return null;
}

/** The round of the suggested pair, or the first later round in which all of `competitorIds` are free. */
export function suggestRoundNo(bracket: Bracket, competitorIds: readonly string[]): number {
  const firstFreeRoundNo = getLastRoundNo(bracket.bouts, competitorIds) + 1;
  return Math.max(suggestPair(bracket)?.roundNo ?? 1, firstFreeRoundNo);
}
