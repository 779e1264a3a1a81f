import {groupBy} from '../collections.ts';
import {areScoresEqual} from '../scores.ts';
import {areBoutsContradictory, areBoutsEqual, hasCompetitor} from './bouts.ts';
import {getBracket, getBronzeIds} from './bracket.ts';
import {getActiveResults, getParticipantIds} from './results.ts';
import {getRoundKey, rankScoredRing} from './scoredRanking.ts';
import type {Bout, Disagreement, RingState, ScoreEntry} from './state.ts';

export function findDisagreements(state: RingState): Disagreement[] {
  const entriesByRound = groupBy(getRankedEntries(state), entry =>
    getRoundKey(entry.round, entry.groupIds),
  );
  return [
    ...[...entriesByRound.values()].flatMap(findEntryDisagreements),
    ...findBoutDisagreements(state),
  ];
}

/** Omits the entries of withdrawn competitors and of dissolved run-offs: they must not block closing. */
function getRankedEntries(state: RingState): ScoreEntry[] {
  const participantIds = new Set(getParticipantIds(state));
  const tiebreakKeys = new Set(
    rankScoredRing(state).tiebreaks.map(({round, competitorIds}) =>
      getRoundKey(round, competitorIds),
    ),
  );
  return getActiveResults(state.entries).filter(({round, competitorId, groupIds}) =>
    round === 0 ? participantIds.has(competitorId) : tiebreakKeys.has(getRoundKey(round, groupIds)),
  );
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

/**
 * Extends `areBoutsContradictory` by what only the decided bracket shows: a third-place bout
 * contradicts the last bout of a competitor in it who did not lose a semifinal.
 */
export function createContradictionTest(state: RingState): (left: Bout, right: Bout) => boolean {
  const bracket = getBracket(state);
  const bronzeIds = getBronzeIds(bracket);
  const reversedBouts = [...bracket.bouts].reverse();

  function excludesFromThirdPlace(bout: Bout, thirdPlaceBout: Bout): boolean {
    if (!bronzeIds || !thirdPlaceBout.isThirdPlace) {
      return false;
    }
    return [thirdPlaceBout.redId, thirdPlaceBout.blueId]
      .filter(id => !bronzeIds.includes(id))
      .flatMap(id => reversedBouts.find(candidate => hasCompetitor(candidate, id)) ?? [])
      .some(lastBout => areBoutsEqual(lastBout, bout));
  }
  return (left, right) =>
    areBoutsContradictory(left, right) ||
    excludesFromThirdPlace(left, right) ||
    excludesFromThirdPlace(right, left);
}

/** One disagreement per set of bouts that are connected by contradictions. */
function findBoutDisagreements(state: RingState): Disagreement[] {
  const bouts = getActiveResults(state.bouts);
  const areContradictory = createContradictionTest(state);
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
        .filter(other => areContradictory(bout, other))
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
