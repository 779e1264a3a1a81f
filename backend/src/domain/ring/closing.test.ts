import {describe, expect, test} from 'vitest';
import {RingDriver} from '../../../test/ringDriver.ts';

function createFinishedRing() {
  const ring = new RingDriver(['A', 'Competitor 2']);
  ring.enterScores({A: 9, 'Competitor 2': 8});
  return ring;
}

describe('closing', () => {
  test.each([
    [
      'competitors_waiting',
      ring => ring.applyAction({type: 'addCompetitors', competitors: [{id: 'C', name: 'C'}]}),
    ],
    ['tiebreak_open', ring => ring.enterScore('A', 8)],
    ['conflict_open', ring => ring.enterScore('A', 7, {authorId: 'lee'})],
    ['nobody_to_place', ring => ['A', 'Competitor 2'].forEach(name => ring.setWithdrawal(name))],
  ])('is refused with %s', (expectedCode, changeRing) => {
    const ring = createFinishedRing();
    changeRing(ring);
    expect(ring.tryAction({type: 'closeRing'})).toBe(expectedCode);
  });

  test('is not blocked by a no-show', () => {
    const ring = new RingDriver('AB');
    ring.enterScore('A', 9);
    ring.setWithdrawal('B');
    ring.applyAction({type: 'closeRing'});
    expect(ring.getStatuses()).toEqual({A: 'done', B: 'withdrawn'});
  });

  test.each([
    ['equal', {place: 1, total: 27}, null],
    ['equal without a total', {place: 1}, null],
    ['another place', {place: 2}, 'placements_changed'],
    ['another total', {place: 1, total: 26}, 'placements_changed'],
  ])('checks expectedPlacements: %s', (_description, fields, expectedCode) => {
    const expectedPlacements = [
      {competitorId: 'Competitor 2', place: 2},
      {competitorId: 'A', ...fields},
    ];
    expect(createFinishedRing().tryAction({type: 'closeRing', expectedPlacements})).toBe(
      expectedCode,
    );
  });
});

describe('a closed ring', () => {
  test.each([
    {type: 'addEntry', id: 'late', competitorId: 'A', round: 0, judgeScores: [5, 5, 5]},
    {type: 'retractEntry', entryId: 'id1'},
    {type: 'setWithdrawal', competitorId: 'A', isWithdrawn: true},
    {type: 'renameCompetitor', competitorId: 'A', name: 'Ava'},
    {type: 'addCompetitors', competitors: [{id: 'C', name: 'C'}]},
    {type: 'closeRing'},
  ])('refuses $type', action => {
    const ring = createFinishedRing();
    ring.applyAction({type: 'closeRing'});
    expect(ring.tryAction(action)).toBe('ring_closed');
  });

  test("lets a placeholder's name be filled in", () => {
    const ring = createFinishedRing();
    ring.applyAction({type: 'closeRing'});
    ring.applyAction({type: 'renameCompetitor', competitorId: 'Competitor 2', name: 'Maya'});
    expect(ring.state.competitors[1].name).toBe('Maya');
  });
});
