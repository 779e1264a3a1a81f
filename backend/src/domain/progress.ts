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
    .flatMap(({score, ...result}) => (score ? [{...result, ...score}] : []))
    .sort((left, right) => left.tournament.date.localeCompare(right.tournament.date));

  return [...groupBy(scoredResults, ({notation}) => notation)].map(([notation, seriesResults]) => {
    const tournaments = new Map(seriesResults.map(({tournament}) => [tournament.id, tournament]));
    const points = [...tournaments.values()].map(tournament => {
      const pointResults = seriesResults.filter(result => result.tournament.id === tournament.id);
      return {
        tournament,
        averageScore: computeMean(pointResults.map(result => result.averageScore)),
        differenceFromRingAverage: computeMean(
          pointResults.map(result => result.differenceFromRingAverage),
        ),
        events: pointResults.map(({ringId, eventType, place, fieldSize}) => ({
          ringId,
          eventType,
          place,
          fieldSize,
        })),
      };
    });
    return {notation, points};
  });
}
