import {groupDescending, haveSameIds} from '../collections.ts';
import {getCountedBouts, getLoserId, getPoints, hasCompetitor} from './bouts.ts';
import {getParticipantIds} from './results.ts';
import type {Bout, RankingRow, RingState, Standings} from './state.ts';

const BRONZE_TIER_INDEX = 2;

export interface Bracket {
  /** The counted bouts without the third-place bout, sorted by round. */
  bouts: Bout[];
  thirdPlaceBouts: Bout[];
  participantIds: string[];
  unbeatenIds: string[];
}

export function getBracket(state: RingState): Bracket {
  const countedBouts = getCountedBouts(state.bouts);
  const bouts = countedBouts.filter(bout => !bout.isThirdPlace);
  const loserIds = new Set(bouts.map(getLoserId));
  const participantIds = getParticipantIds(state);
  return {
    bouts,
    thirdPlaceBouts: countedBouts.filter(bout => bout.isThirdPlace),
    participantIds,
    unbeatenIds: participantIds.filter(id => !loserIds.has(id)),
  };
}

export function getRoundCount(competitorCount: number): number {
  return Math.ceil(Math.log2(Math.max(competitorCount, 1)));
}

/** The round that the field is in, or the first later round in which all of `competitorIds` are free. */
export function suggestRoundNo(
  {bouts, participantIds, unbeatenIds}: Bracket,
  competitorIds: readonly string[],
): number {
  const fieldRoundNo = getRoundCount(participantIds.length) - getRoundCount(unbeatenIds.length) + 1;
  const foughtBouts = bouts.filter(bout => competitorIds.some(id => hasCompetitor(bout, id)));
  return Math.max(fieldRoundNo, ...foughtBouts.map(bout => bout.roundNo + 1));
}

/** Suggests the first two unbeaten competitors among those who are free earliest. */
export function suggestPair(bracket: Bracket): {redId: string; blueId: string} | null {
  const [redId, blueId] = groupDescending(
    bracket.unbeatenIds,
    id => -suggestRoundNo(bracket, [id]),
  ).flat();
  return redId && blueId ? {redId, blueId} : null;
}

/** Returns the semifinal losers, or null while the bracket is undecided. */
export function getBronzeIds(bracket: Bracket): string[] | null {
  if (bracket.unbeatenIds.length !== 1) {
    return null;
  }
  return getFinalTiers({...bracket, thirdPlaceBouts: []})[BRONZE_TIER_INDEX] ?? [];
}

/** Before the final, any two beaten competitors qualify, since the bracket's shape is not known yet. */
export function canFightForThirdPlace(bracket: Bracket, pairIds: readonly string[]): boolean {
  const bronzeIds = getBronzeIds(bracket);
  return bronzeIds
    ? haveSameIds(pairIds, bronzeIds)
    : pairIds.every(id => !bracket.unbeatenIds.includes(id));
}

/** Until the bracket is decided, only beaten competitors are ranked, provisionally, by the round they lost in. */
export function rankBracketRing(state: RingState): Standings {
  const bracket = getBracket(state);
  const {bouts, thirdPlaceBouts, unbeatenIds} = bracket;
  const isDecided = unbeatenIds.length === 1;
  const tiers = isDecided
    ? getFinalTiers(bracket)
    : groupDescending(bouts, bout => bout.roundNo).map(round => round.map(getLoserId));
  const isProvisional = !isDecided || state.conflicts.some(conflict => conflict.status === 'open');
  const allBouts = [...bouts, ...thirdPlaceBouts];

  const ranking: RankingRow[] = [];
  for (const tier of tiers) {
    const place = (isDecided ? 0 : unbeatenIds.length) + ranking.length + 1;
    for (const competitorId of tier) {
      const total = allBouts
        .filter(bout => hasCompetitor(bout, competitorId))
        .reduce((sum, bout) => sum + getPoints(bout, competitorId), 0);
      ranking.push({competitorId, place, total, isProvisional});
    }
  }
  return {ranking, tiebreaks: []};
}

/** Walks back from the final: each tier is whom those already placed beat just before. */
function getFinalTiers({bouts, thirdPlaceBouts, unbeatenIds}: Bracket): string[][] {
  const tiers = [unbeatenIds];
  let remainingBouts = [...bouts].reverse();
  while (remainingBouts.length > 0) {
    const unplacedBouts = remainingBouts;
    const lastWins = tiers
      .flat()
      .flatMap(id => unplacedBouts.find(bout => bout.winnerId === id) ?? []);
    tiers.push(lastWins.map(getLoserId));
    remainingBouts = unplacedBouts.filter(bout => !lastWins.includes(bout));
  }

  const thirdPlaceBout = thirdPlaceBouts.find(bout =>
    haveSameIds([bout.redId, bout.blueId], tiers[BRONZE_TIER_INDEX] ?? []),
  );
  if (thirdPlaceBout) {
    tiers.splice(BRONZE_TIER_INDEX, 1, [thirdPlaceBout.winnerId], [getLoserId(thirdPlaceBout)]);
  }
  return tiers;
}
