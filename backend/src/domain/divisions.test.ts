import {expect, test} from 'vitest';
import {AGE_BANDS, getAgeBand, getAgeGroup} from './divisions.ts';

test('the standard bands are junior up to 17 and adult from 18', () => {
  expect(AGE_BANDS.map(getAgeGroup)).toEqual([
    ...Array(5).fill('junior'),
    ...Array(6).fill('adult'),
  ]);
});

test.each([
  ['9-12', 'junior'],
  ['Under 18', 'junior'],
  ['U18', 'junior'],
  ['up to 12', 'junior'],
  ['30 and up', 'adult'],
  ['15–29', 'unknown'],
  ['15+', 'unknown'],
  ['13 & up', 'unknown'],
  ['21 & under', 'unknown'],
  ['Tigers', 'unknown'],
])('the custom band %s is %s', (ageBand, expectedGroup) => {
  expect(getAgeGroup(ageBand)).toBe(expectedGroup);
});

test.each([
  [4, '8 & under'],
  [9, '9–10'],
  [17, '15–17'],
  [18, '18–29'],
  [84, '70+'],
])('age %i is in the band %s', (age, expectedBand) => {
  expect(getAgeBand(age)).toBe(expectedBand);
});
