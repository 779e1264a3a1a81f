import {expect, test} from 'vitest';
import {countHeadToHead, createNameKey} from './opponents.ts';

test.each([
  ['Maya Chen', ' MAYA  chen '],
  ['Zoë Núñez', 'Zoe Nunez'],
  ['Aoife O’Neil', "Aoife O'Neil"],
  ['Mary-Kate R.', 'Mary Kate R'],
  ['김 민서', '김민서'],
])('"%s" and "%s" have the same key', (name, otherSpelling) => {
  expect(createNameKey(name)).toBe(createNameKey(otherSpelling));
});

test.each([
  ['Maya C', 'Maya Chen'],
  ['Emma 1', 'Emma 2'],
  ['かな', 'がな'],
  ['मीना', 'मोना'],
])('"%s" and "%s" have different keys', (name, otherName) => {
  expect(createNameKey(name)).not.toBe(createNameKey(otherName));
});

test.each(['Competitor 3', '???', '12'])('"%s" has no key', name => {
  expect(createNameKey(name)).toBeNull();
});

test('a head-to-head record counts bouts, and places in closed rings only', () => {
  const headToHead = countHeadToHead([
    {ring: {id: 'a'}, athletePlace: 1, opponentPlace: 2, bouts: [{isWin: true}]},
    {ring: {id: 'b'}, athletePlace: 4, opponentPlace: 2, bouts: []},
    {ring: {id: 'c'}, athletePlace: 3, opponentPlace: 3, bouts: []},
    {ring: {id: 'd'}, athletePlace: null, opponentPlace: null, bouts: [{isWin: false}]},
  ]);

  expect(headToHead).toEqual({
    ringCount: 4,
    boutWinCount: 1,
    boutLossCount: 1,
    aheadCount: 1,
    behindCount: 1,
    levelCount: 1,
  });
});
