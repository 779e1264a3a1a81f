import {groupBy, groupDescending} from '../collections.ts';
import {LAST_MEDAL_PLACE} from '../limits.ts';
import {detectNotation, sumScores, type ScoreNotation} from '../scores.ts';
import {getActiveResults, getParticipantIds} from './results.ts';
import type {RankingRow, RingState, ScoreEntry, Standings, Tiebreak} from './state.ts';

/** Returns, per competitor, the main-round entry that counts: the first author's. */
export function getCountedEntries(entries: readonly ScoreEntry[]): Map<string, ScoreEntry> {
  const countedEntries = new Map<string, ScoreEntry>();
  for (const entry of getActiveResults(entries)) {
    if (entry.round === 0 && !countedEntries.has(entry.competitorId)) {
      countedEntries.set(entry.competitorId, entry);
    }
  }
  return countedEntries;
}

export function getRoundKey(round: number, groupIds: readonly string[]): string {
  return `${round}:${groupIds.join()}`;
}

/** Standard competition ranking by total, with ties for a medal ordered by tiebreak rounds. */
export function rankScoredRing(state: RingState): Standings {
  const countedEntries = getCountedEntries(state.entries);
  const entriesByRound = groupBy(getActiveResults(state.entries), entry =>
    getRoundKey(entry.round, entry.groupIds),
  );
  const disputedIds = new Set(
    state.conflicts.flatMap(conflict =>
      conflict.status === 'open' ? [conflict.competitorId, ...conflict.groupIds] : [],
    ),
  );
  const getTotal = (competitorId: string): number =>
    sumScores(countedEntries.get(competitorId)?.judgeScores ?? []);
  const ranking: RankingRow[] = [];
  const tiebreaks: Tiebreak[] = [];

  function rankGroup(competitorIds: string[], round: number): void {
    const place = ranking.length + 1;
    if (competitorIds.length > 1 && place <= LAST_MEDAL_PLACE) {
      const groupIds = [...competitorIds].sort();
      const tiebreak = evaluateTiebreak(
        groupIds,
        round,
        place,
        entriesByRound.get(getRoundKey(round, groupIds)) ?? [],
      );
      tiebreaks.push(tiebreak);
      if (tiebreak.status === 'finished') {
        splitGroup(competitorIds, tiebreak).forEach(subgroup => rankGroup(subgroup, round + 1));
        return;
      }
    }
    for (const competitorId of competitorIds) {
      ranking.push({
        competitorId,
        place,
        total: getTotal(competitorId),
        isProvisional: disputedIds.has(competitorId),
      });
    }
  }

  const scoredIds = getParticipantIds(state).filter(id => countedEntries.has(id));
  groupDescending(scoredIds, getTotal).forEach(group => rankGroup(group, 1));
  return {ranking, tiebreaks};
}

function evaluateTiebreak(
  competitorIds: string[],
  round: number,
  place: number,
  entries: ScoreEntry[],
): Tiebreak {
  const [firstEntry] = entries;
  if (firstEntry?.isPick) {
    return {
      round,
      place,
      competitorIds,
      status: 'finished',
      pickedId: firstEntry.competitorId,
      totals: [],
    };
  }
  const totals = competitorIds.flatMap(competitorId => {
    const entry = entries.find(
      candidate => candidate.competitorId === competitorId && !candidate.isPick,
    );
    return entry ? [{competitorId, total: sumScores(entry.judgeScores)}] : [];
  });
  const status = totals.length === competitorIds.length ? 'finished' : 'open';
  return {round, place, competitorIds, status, pickedId: null, totals};
}

function splitGroup(competitorIds: string[], {pickedId, totals}: Tiebreak): string[][] {
  if (pickedId !== null) {
    return [[pickedId], competitorIds.filter(id => id !== pickedId)];
  }
  return groupDescending(
    competitorIds,
    id => totals.find(({competitorId}) => competitorId === id)?.total ?? 0,
  );
}

export function getRingNotation(state: RingState): ScoreNotation | null {
  return detectNotation(getActiveResults(state.entries).flatMap(entry => entry.judgeScores));
}

/**
 * Returns the lowest total that beats the current third-best total, or that ties it when it cannot
 * be beaten. Returns null while fewer than three are ranked, since any total is enough.
 */
export function getTotalForTopThree(state: RingState): number | null {
  const third = state.ranking[LAST_MEDAL_PLACE - 1];
  if (!third) {
    return null;
  }
  const isDigitNotation = getRingNotation(state) === 'digit';
  const highestTotal = state.ring.judgeCount * (isDigitNotation ? 9 : 10);
  return Math.min(sumScores([third.total, isDigitNotation ? 1 : 0.1]), highestTotal);
}
