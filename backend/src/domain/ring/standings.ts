import {haveSameIds} from '../collections.ts';
import {rankBracketRing} from './bracket.ts';
import type {RingChange} from './events.ts';
import {rankScoredRing} from './scoredRanking.ts';
import type {RingState, Standings, Tiebreak} from './state.ts';

export function computeStandings(state: RingState): Standings {
  return state.ring.format === 'scored' ? rankScoredRing(state) : rankBracketRing(state);
}

/** Returns the changes that make the stored ranking and tiebreaks equal the computed ones. */
export function reconcileStandings(state: RingState): RingChange[] {
  const {ranking, tiebreaks} = computeStandings(state);
  if (JSON.stringify([ranking, tiebreaks]) === JSON.stringify([state.ranking, state.tiebreaks])) {
    return [];
  }
  const wasOpen = ({round, competitorIds}: Tiebreak): boolean =>
    state.tiebreaks.some(
      previous =>
        previous.status === 'open' &&
        previous.round === round &&
        haveSameIds(previous.competitorIds, competitorIds),
    );
  const openedTiebreaks = tiebreaks.filter(
    tiebreak => tiebreak.status === 'open' && !wasOpen(tiebreak),
  );
  return [
    {type: 'ranking.updated', ranking, tiebreaks},
    ...openedTiebreaks.map((tiebreak): RingChange => ({type: 'tiebreak.opened', tiebreak})),
  ];
}
