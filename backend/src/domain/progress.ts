import type {AthleteResult} from './athleteResults.ts';
import {groupBy} from './collections.ts';
import type {EventType} from './eventTypes.ts';
import type {Tournament} from './ring/index.ts';
import {roundToHundredths, type ScoreNotation} from './scores.ts';

export type ProgressEvent = Pick<AthleteResult, 'ringId' | 'eventType' | 'place' | 'fieldSize'>;

/** The means over an athlete's scored events at one tournament. */
export interface ProgressPoint {
  tournament: Tournament;
  averageScore: number;
  differenceFromRingAverage: number;
  events: ProgressEvent[];
}

/** One line of the progress chart, from the oldest tournament to the newest. */
export interface ProgressSeries {
  notation: ScoreNotation;
  points: ProgressPoint[];
}

function computeMean(values: readonly number[]): number {
  return roundToHundredths(values.reduce((sum, value) => sum + value, 0) / values.length);
}

/** Returns one series per notation, since 9.x and 0–9 scores do not compare. Omits brackets. */
export function buildProgressSeries(
  results: readonly AthleteResult[],
  selectedEventType?: EventType,
): ProgressSeries[] {
  const scoredResults = results
    .filter(({eventType}) => selectedEventType === undefined || eventType === selectedEventType)
    .flatMap(result => (result.score ? [{result, score: result.score}] : []))
    .sort((left, right) => left.result.tournament.date.localeCompare(right.result.tournament.date));

  return [...groupBy(scoredResults, ({score}) => score.notation)].map(
    ([notation, seriesResults]) => {
      const tournaments = new Map(
        seriesResults.map(({result: {tournament}}) => [tournament.id, tournament]),
      );
      const resultsByTournamentId = groupBy(seriesResults, ({result}) => result.tournament.id);
      const points = [...tournaments.values()].map(tournament => {
        const pointResults = resultsByTournamentId.get(tournament.id) ?? [];
        return {
          tournament,
          averageScore: computeMean(pointResults.map(({score}) => score.averageScore)),
          differenceFromRingAverage: computeMean(
            pointResults.map(({score}) => score.differenceFromRingAverage),
          ),
          events: pointResults.map(({result: {ringId, eventType, place, fieldSize}}) => ({
            ringId,
            eventType,
            place,
            fieldSize,
          })),
        };
      });
      return {notation, points};
    },
  );
}
