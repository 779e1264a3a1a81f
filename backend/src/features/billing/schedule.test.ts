import {expect, test} from 'vitest';
import {getNextRecheckTime} from './schedule.ts';

const NOW = new Date('2027-03-10T12:00:00.000Z');

test.each([
  ['in a year', '2028-03-10T12:00:00.000Z', '2027-03-11T12:00:00.000Z'],
  ['in six hours', '2027-03-10T18:00:00.000Z', '2027-03-10T18:00:00.000Z'],
  ['now', '2027-03-10T12:00:00.000Z', '2027-03-10T13:00:00.000Z'],
  ['a week ago', '2027-03-03T12:00:00.000Z', '2027-03-11T12:00:00.000Z'],
  ['61 days ago', '2027-01-08T12:00:00.000Z', null],
])('an expiry %s (%s) is rechecked at %s', (_description, expiresAt, expectedTime) => {
  expect(getNextRecheckTime(expiresAt, NOW)).toBe(expectedTime);
});
