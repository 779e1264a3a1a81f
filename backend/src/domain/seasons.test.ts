import {expect, it} from 'vitest';
import {getSeason, isTodayAnywhere} from './seasons.ts';

it.each([
  ['2026-06-30', 2025],
  ['2026-07-01', 2026],
  ['2027-01-01', 2026],
])('puts %s in season %i', (date, season) => {
  expect(getSeason(date)).toBe(season);
});

it.each([
  ['2027-03-12', '2027-03-13T11:59:59Z', true],
  ['2027-03-12', '2027-03-13T12:00:00Z', false],
  ['2027-03-13', '2027-03-13T11:00:00Z', true],
  ['2027-03-14', '2027-03-13T09:59:59Z', false],
  ['2027-03-14', '2027-03-13T10:00:00Z', true],
])('isTodayAnywhere(%s) at %s is %s', (date, timestamp, expected) => {
  expect(isTodayAnywhere(date, new Date(timestamp))).toBe(expected);
});
