import {describe, expect, test} from 'vitest';
import {RingDriver} from '../../../test/ringDriver.ts';
import {getTotalForTopThree} from './index.ts';

function createScoredRing(scoresByName, names = Object.keys(scoresByName)) {
  const ring = new RingDriver(names);
  ring.enterScores(scoresByName);
  return ring;
}

describe('entries', () => {
  test('all five scores count', () => {
    const ring = new RingDriver('A', {judgeCount: 5});
    ring.enterScore('A', [9.1, 9.9, 9.5, 9.5, 9.2]);
    expect(ring.state.ranking[0].total).toBe(47.2);
  });

  test('a total of zero is ranked', () => {
    expect(createScoredRing({A: 0, B: 9.1}).getPlaces()).toEqual({B: 1, A: 2});
  });

  test("an edit supersedes the author's earlier version", () => {
    const ring = createScoredRing({A: 9.1});
    ring.enterScore('A', 9.7);
    expect(ring.state.entries).toMatchObject([
      {version: 1, superseded: true},
      {version: 2, superseded: false},
    ]);
  });

  test('a retraction makes the competitor wait again', () => {
    const ring = new RingDriver('A');
    ring.applyAction({type: 'retractEntry', entryId: ring.enterScore('A', 9.5)});
    expect(ring.getStatuses()).toEqual({A: 'waiting'});
  });

  test("another author's entry cannot be retracted", () => {
    const ring = new RingDriver('A');
    expect(ring.tryAction({type: 'retractEntry', entryId: ring.enterScore('A', 9.5)}, 'lee')).toBe(
      'not_author',
    );
  });
});

describe('ties', () => {
  test('equal totals of different scores make a three-way run-off', () => {
    const ring = createScoredRing({A: [9.5, 9.6, 9.4], B: [9.7, 9.6, 9.2], C: [9.9, 9.3, 9.3]});
    expect(ring.getOpenTiebreaks()).toEqual(['round 1: A B C']);
  });

  test.each([
    ['for 1st', {A: 9, B: 9, C: 7}, [1, 1, 3], ['round 1: A B']],
    ['across 3rd and 4th', {A: 9, B: 8, C: 7, D: 7}, [1, 2, 3, 3], ['round 1: C D']],
    ['for 4th', {A: 9, B: 8, C: 7, D: 6, E: 6, F: 5}, [1, 2, 3, 4, 4, 6], []],
    [
      'for 1st and for 3rd',
      {A: 9, B: 9, C: 7, D: 7},
      [1, 1, 3, 3],
      ['round 1: A B', 'round 1: C D'],
    ],
    ['behind a three-way tie', {A: 9, B: 9, C: 9, D: 7, E: 7}, [1, 1, 1, 4, 4], ['round 1: A B C']],
  ])('a tie %s', (_description, scores, expectedPlaces, expectedTiebreaks) => {
    const ring = createScoredRing(scores);
    expect(Object.values(ring.getPlaces())).toEqual(expectedPlaces);
    expect(ring.getOpenTiebreaks()).toEqual(expectedTiebreaks);
  });

  test('a run-off opens while others are waiting', () => {
    expect(createScoredRing({A: 9, B: 9}, 'ABC').getStatuses()).toEqual({
      A: 'tiebreak',
      B: 'tiebreak',
      C: 'waiting',
    });
  });

  test('a run-off is announced once', () => {
    const ring = createScoredRing({A: 9, B: 9, C: 5, D: 4});
    expect(ring.events.filter(({type}) => type === 'tiebreak.opened')).toHaveLength(1);
  });

  test('a tie dissolves when later scores push it below 3rd', () => {
    expect(createScoredRing({A: 5, B: 5, C: 9, D: 8, E: 7}).getOpenTiebreaks()).toEqual([]);
  });
});

describe('run-offs', () => {
  test('a round orders nobody until every member has an entry', () => {
    const ring = createScoredRing({A: 9, B: 9, C: 9});
    ring.enterScores({A: 5, B: 8}, {round: 1});
    expect(ring.getPlaces()).toEqual({A: 1, B: 1, C: 1});
  });

  test('a finished round orders the group and keeps the main-round totals', () => {
    const ring = createScoredRing({A: 9, B: 9, C: 8});
    ring.enterScores({A: 5, B: 6}, {round: 1});
    expect(ring.state.ranking).toMatchObject([
      {competitorId: 'B', place: 1, total: 27},
      {competitorId: 'A', place: 2, total: 27},
      {competitorId: 'C', place: 3, total: 24},
    ]);
  });

  test.each([
    ['all still level repeat', {A: 7, B: 7, C: 7, D: 7}, ['round 2: A B C D']],
    ['those level for a medal continue', {A: 9, B: 7, C: 7, D: 5}, ['round 2: B C']],
    [
      'two level pairs continue separately',
      {A: 9, B: 9, C: 7, D: 7},
      ['round 2: A B', 'round 2: C D'],
    ],
  ])('after a four-way round, %s', (_description, scores, expectedTiebreaks) => {
    const ring = createScoredRing({A: 9, B: 9, C: 9, D: 9});
    ring.enterScores(scores, {round: 1});
    expect(ring.getOpenTiebreaks()).toEqual(expectedTiebreaks);
  });

  test('members who are level below 3rd share the place', () => {
    const ring = createScoredRing({A: 9, B: 8, C: 7, D: 7, E: 7});
    ring.enterScores({C: 5, D: 5, E: 6}, {round: 1});
    expect(ring.getPlaces()).toEqual({A: 1, B: 2, E: 3, C: 4, D: 4});
    expect(ring.getOpenTiebreaks()).toEqual([]);
  });

  test('simultaneous run-offs finish independently', () => {
    const ring = createScoredRing({A: 9, B: 9, C: 7, D: 7});
    ring.enterScores({C: 8, D: 9}, {round: 1});
    expect(ring.getPlaces()).toEqual({A: 1, B: 1, D: 3, C: 4});
  });

  test('a third round decides after two level rounds', () => {
    const ring = createScoredRing({A: 9, B: 9});
    ring.enterScores({A: 8, B: 8}, {round: 1});
    ring.enterScores({A: 7, B: 7}, {round: 2});
    ring.enterScores({A: 6, B: 7}, {round: 3});
    expect(ring.getPlaces()).toEqual({B: 1, A: 2});
  });

  test.each([
    ['C', 1, 'tiebreak_not_found'],
    ['A', 2, 'tiebreak_not_found'],
    ['A', 21, 'too_many_rounds'],
  ])('an entry for %s in round %d is refused with %s', (name, round, expectedCode) => {
    const ring = createScoredRing({A: 9, B: 9, C: 7});
    expect(() => ring.enterScore(name, 9, {round})).toThrow(expectedCode);
  });

  test('a pick takes the best place and leaves the others level', () => {
    const ring = createScoredRing({A: 9, B: 9, C: 9});
    ring.enterPick('C');
    expect(ring.getPlaces()).toEqual({C: 1, A: 2, B: 2});
    expect(ring.getOpenTiebreaks()).toEqual(['round 2: A B']);
  });

  test("a pick replaces the author's scores of that round", () => {
    const ring = createScoredRing({A: 9, B: 9});
    ring.enterScores({A: 9, B: 5}, {round: 1});
    ring.enterPick('B');
    expect(ring.getPlaces()).toEqual({B: 1, A: 2});
  });

  test('retracting a pick reopens the round', () => {
    const ring = createScoredRing({A: 9, B: 9});
    ring.applyAction({type: 'retractEntry', entryId: ring.enterPick('B')});
    expect(ring.getOpenTiebreaks()).toEqual(['round 1: A B']);
  });
});

describe('a correction after B won a run-off against A', () => {
  function createDecidedRing() {
    const ring = createScoredRing({A: 8, B: 8, C: 7});
    ring.enterScores({A: 5, B: 6}, {round: 1});
    return ring;
  }

  test('dissolves the tie', () => {
    const ring = createDecidedRing();
    ring.enterScore('A', 9);
    expect(ring.state.tiebreaks).toEqual([]);
    expect(ring.getPlaces()).toEqual({A: 1, B: 2, C: 3});
  });

  test("makes a new tie that does not reuse the run-off's scores", () => {
    const ring = createDecidedRing();
    ring.enterScore('C', 8);
    expect(ring.state.tiebreaks).toMatchObject([{competitorIds: ['A', 'B', 'C'], totals: []}]);
  });

  test('restores the result when it is undone', () => {
    const ring = createDecidedRing();
    ring.enterScore('C', 8);
    ring.enterScore('C', 7);
    expect(ring.getPlaces()).toEqual({B: 1, A: 2, C: 3});
  });

  test('keeps an entry made for another group until that group is tied', () => {
    const ring = createDecidedRing();
    ring.enterPick('C', {groupIds: ['C', 'B', 'A']});
    expect(ring.getPlaces().C).toBe(3);
    ring.enterScore('C', 8);
    expect(ring.getPlaces().C).toBe(1);
  });
});

test.each([
  ['any total with two ranked', {A: 9.5, B: 9.4}, null],
  ['a tenth above 3rd', {A: 9.7, B: 9.6, C: 9.5, D: 9.1}, 28.6],
  ['a tenth above a tie that covers 3rd', {A: 9.7, B: 9.5, C: 9.5}, 28.6],
  ['a point above 3rd in single digits', {A: 9, B: 8, C: 7}, 22],
  ['a tie when 3rd cannot be beaten', {A: 10, B: 10, C: 10}, 30],
])('the top 3 needs %s', (_description, scores, expectedTotal) => {
  expect(getTotalForTopThree(createScoredRing(scores).state)).toBe(expectedTotal);
});
