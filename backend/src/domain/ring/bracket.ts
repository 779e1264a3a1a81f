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

/** The counted bouts of `competitorId`, sorted by round, with a third-place bout last. */
export function listCompetitorBouts(
  {bouts, thirdPlaceBouts}: Bracket,
  competitorId: string,
): Bout[] {
  return [...bouts, ...thirdPlaceBouts].filter(bout => hasCompetitor(bout, competitorId));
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
  const {bouts, unbeatenIds} = bracket;
  const isDecided = unbeatenIds.length === 1;
  const tiers = isDecided
    ? getFinalTiers(bracket)
    : groupDescending(bouts, bout => bout.roundNo).map(round => round.map(getLoserId));
  const isProvisional = !isDecided || state.conflicts.some(conflict => conflict.status === 'open');

  const ranking: RankingRow[] = [];
  for (const tier of tiers) {
    const place = (isDecided ? 0 : unbeatenIds.length) + ranking.length + 1;
    for (const competitorId of tier) {
      const total = listCompetitorBouts(bracket, competitorId).reduce(
        (sum, bout) => sum + getPoints(bout, competitorId),
        0,
      );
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
