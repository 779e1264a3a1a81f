const MAX_SCORE_TENTHS = 100;

export function toTenths(score: number): number {
  return Math.round(score * 10);
}

export function fromTenths(tenths: number): number {
  return tenths / 10;
}

/** A judge's score is 0.0 to 10.0 in steps of 0.1. */
export function isValidScore(score: number): boolean {
  const tenths = toTenths(score);
  return tenths >= 0 && tenths <= MAX_SCORE_TENTHS && fromTenths(tenths) === score;
}

/** Sums in integer tenths, so that equal totals are equal numbers. */
export function sumScores(scores: readonly number[]): number {
  return fromTenths(scores.reduce((sum, score) => sum + toTenths(score), 0));
}

export function averageScores(scores: readonly number[]): number {
  return sumScores(scores) / scores.length;
}

export function roundToHundredths(value: number): number {
  // Adding 0 turns -0 into 0, which would otherwise be formatted with a minus sign.
  return Math.round(value * 100) / 100 + 0;
}

export function areScoresEqual(left: readonly number[], right: readonly number[]): boolean {
  return left.length === right.length && left.every((score, index) => score === right[index]);
}

/** Judges show either one digit (`digit`) or 9.0 to 9.9 (`nine_point`). */
export type ScoreNotation = 'digit' | 'nine_point';

/** Returns null when the scores fit both notations (only 9.0) or neither. */
export function detectNotation(scores: readonly number[]): ScoreNotation | null {
  const fitsDigit = scores.every(score => Number.isInteger(score) && score < 10);
  const fitsNinePoint = scores.every(score => score >= 9 && score < 10);
  if (fitsDigit === fitsNinePoint) {
    return null;
  }
  return fitsDigit ? 'digit' : 'nine_point';
}
