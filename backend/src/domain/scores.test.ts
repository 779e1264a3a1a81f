import {expect, test} from 'vitest';
import {detectNotation, isValidScore, sumScores} from './scores.ts';

test('each of the 101 scores from 0.0 to 10.0 is valid', () => {
  const scores = Array.from({length: 101}, (_, tenths) => Number((tenths / 10).toFixed(1)));
  expect(scores.filter(isValidScore)).toHaveLength(101);
});

test.each([9.15, 9.55, 10.1, 10.5, -0.1, 0.01, NaN, Infinity])('%d is not a valid score', score => {
  expect(isValidScore(score)).toBe(false);
});

test.each([
  [[9.5, 9.6, 9.4], 28.5],
  [[9.7, 9.6, 9.2], 28.5],
  [[9.9, 9.3, 9.3], 28.5],
  [[0.1, 0.2, 0], 0.3],
  [[9.1, 9.9, 9.5, 9.5, 9.2], 47.2],
])('%j totals exactly %d', (scores, expectedTotal) => {
  expect(sumScores(scores)).toBe(expectedTotal);
});

test.each([
  [[7, 8, 9], 'digit'],
  [[9, 9.4, 9.9], 'nine_point'],
  [[9, 9, 9], null],
  [[8.5, 9.5, 10], null],
  [[], null],
])('the notation of %j is %s', (scores, expectedNotation) => {
  expect(detectNotation(scores)).toBe(expectedNotation);
});
