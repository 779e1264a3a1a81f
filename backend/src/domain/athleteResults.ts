import type {Division} from './divisions.ts';
import type {EventType} from './eventTypes.ts';
import {
  getBracket,
  getCountedEntries,
  getPoints,
  listCompetitorBouts,
  type BoutDecision,
  type RingState,
  type Tournament,
} from './ring/index.ts';
import {averageScores, roundToHundredths, type ScoreNotation} from './scores.ts';

/** The main round of a scored ring. Averages are per judge, so 3- and 5-judge rings compare. */
export interface AthleteScore {
  judgeScores: number[];
  notation: ScoreNotation;
  averageScore: number;
  differenceFromRingAverage: number;
}

export interface AthleteBout {
  roundNo: number;
  isFinal: boolean;
  isThirdPlace: boolean;
  opponentName: string;
  points: number;
  opponentPoints: number;
  isWin: boolean;
  decision: BoutDecision;
}

/** A closed ring from the view of one competitor. */
export interface AthleteResult {
  ringId: string;
  competitorId: string;
  tournament: Tournament;
  label: string;
  eventType: EventType;
  division: Division;
  place: number;
  /** The number of competitors who were placed. */
  fieldSize: number;
  total: number;
  /** Null in a bracket. */
  score: AthleteScore | null;
  /** Empty in a scored ring. */
  bouts: AthleteBout[];
}

/** Scores that are all 9 or 10 fit both notations, so they are no evidence of digits. */
function areDigitScores(scores: readonly number[]): boolean {
  return scores.every(Number.isInteger) && scores.some(score => score < 9);
}

function getAthleteScore(state: RingState, competitorId: string): AthleteScore | null {
  const entries = getCountedEntries(state.entries);
  const judgeScores = entries.get(competitorId)?.judgeScores;
  if (!judgeScores) {
    return null;
  }
  const ringScores = state.ranking.flatMap(row => entries.get(row.competitorId)?.judgeScores ?? []);
  const averageScore = averageScores(judgeScores);
  return {
    judgeScores,
    notation: areDigitScores(judgeScores) || areDigitScores(ringScores) ? 'digit' : 'nine_point',
    averageScore: roundToHundredths(averageScore),
    differenceFromRingAverage: roundToHundredths(averageScore - averageScores(ringScores)),
  };
}

function listAthleteBouts(state: RingState, competitorId: string): AthleteBout[] {
  const bracket = getBracket(state);
  const final = bracket.bouts.at(-1);
  return listCompetitorBouts(bracket, competitorId).map(bout => {
    const opponentId = bout.redId === competitorId ? bout.blueId : bout.redId;
    return {
      roundNo: bout.roundNo,
      isFinal: bout === final,
      isThirdPlace: bout.isThirdPlace,
      opponentName: state.competitors.find(({id}) => id === opponentId)?.name ?? '',
      points: getPoints(bout, competitorId),
      opponentPoints: getPoints(bout, opponentId),
      isWin: bout.winnerId === competitorId,
      decision: bout.decision,
    };
  });
}

/** Returns null while the ring is open, and for a competitor without a placement. */
export function getAthleteResult(state: RingState, competitorId: string): AthleteResult | null {
  const {ring, ranking} = state;
  const placement = ranking.find(row => row.competitorId === competitorId);
  if (ring.status === 'open' || !placement) {
    return null;
  }
  return {
    ringId: ring.id,
    competitorId,
    tournament: ring.tournament,
    label: ring.label,
    eventType: ring.eventType,
    division: ring.division,
    place: placement.place,
    fieldSize: ranking.length,
    total: placement.total,
    score: getAthleteScore(state, competitorId),
    bouts: listAthleteBouts(state, competitorId),
  };
}
