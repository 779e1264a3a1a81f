import {groupBy} from '../collections.ts';
import {areScoresEqual} from '../scores.ts';
import {areBoutsContradictory, hasCompetitor} from './bouts.ts';
import {getActiveResults} from './results.ts';
import {getRoundKey} from './scoredRanking.ts';
import type {Bout, Disagreement, RingState, ScoreEntry} from './state.ts';

export function findDisagreements(state: RingState): Disagreement[] {
  const entriesByRound = groupBy(getActiveResults(state.entries), entry =>
    getRoundKey(entry.round, entry.groupIds),
  );
  return [
    ...[...entriesByRound.values()].flatMap(findEntryDisagreements),
    ...findBoutDisagreements(getActiveResults(state.bouts)),
  ];
}

/** `entries` belong to one round and group. A pick concerns the whole group; scores concern one competitor. */
function findEntryDisagreements(entries: ScoreEntry[]): Disagreement[] {
  const hasPick = entries.some(entry => entry.isPick);
  const comparedSets = hasPick
    ? [entries]
    : [...groupBy(entries, entry => entry.competitorId).values()];
  return comparedSets.flatMap(comparedEntries => {
    const [first] = comparedEntries;
    if (!first || comparedEntries.every(entry => areEntriesEqual(entry, first))) {
      return [];
    }
    const {competitorId, round, groupIds} = first;
    return [
      {
        kind: hasPick ? 'pick' : 'score',
        competitorId,
        round,
        groupIds,
        entryIds: comparedEntries.map(({id}) => id),
      },
    ];
  });
}

function areEntriesEqual(left: ScoreEntry, right: ScoreEntry): boolean {
  return (
    left.competitorId === right.competitorId && areScoresEqual(left.judgeScores, right.judgeScores)
  );
}

/** One disagreement per set of bouts that are connected by contradictions. */
function findBoutDisagreements(bouts: Bout[]): Disagreement[] {
  const disagreements: Disagreement[] = [];
  const visitedBouts = new Set<Bout>();
  for (const first of bouts) {
    if (visitedBouts.has(first)) {
      continue;
    }
    // A Set iterator also visits the items that are added during the iteration.
    const connectedBouts = new Set([first]);
    for (const bout of connectedBouts) {
      visitedBouts.add(bout);
      bouts
        .filter(other => areBoutsContradictory(bout, other))
        .forEach(other => connectedBouts.add(other));
    }
    if (connectedBouts.size > 1) {
      const members = bouts.filter(bout => connectedBouts.has(bout));
      const competitorId = members.every(bout => hasCompetitor(bout, first.redId))
        ? first.redId
        : first.blueId;
      disagreements.push({
        kind: 'bout',
        competitorId,
        round: first.roundNo,
        groupIds: [],
        entryIds: members.map(({id}) => id),
      });
    }
  }
  return disagreements;
}
