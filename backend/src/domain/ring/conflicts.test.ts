import {describe, expect, test} from 'vitest';
import {createResolution, RingDriver} from '../../../test/ringDriver.ts';

/** Dana scores A 27, then Lee scores A 21. B has 24. */
function createConflict() {
  const ring = new RingDriver('AB');
  ring.enterScore('B', 8);
  const danaId = ring.enterScore('A', 9);
  const leeId = ring.enterScore('A', 7, {authorId: 'lee'});
  return {ring, danaId, leeId, conflict: ring.getOpenConflicts()[0]};
}

function createTie() {
  const ring = new RingDriver('AB');
  ring.enterScores({A: 9, B: 9});
  return ring;
}

describe('score conflicts', () => {
  test.each([
    ['equal entries agree', [9.5, 9.6, 9.4], 0],
    ['different scores with equal totals conflict', [9.6, 9.5, 9.4], 1],
  ])('%s', (_description, scores, expectedCount) => {
    const ring = new RingDriver('A');
    ring.enterScore('A', [9.5, 9.6, 9.4]);
    ring.enterScore('A', scores, {authorId: 'lee'});
    expect(ring.getOpenConflicts()).toHaveLength(expectedCount);
  });

  test('one conflict holds the entries of any number of scorers', () => {
    const {ring, danaId, leeId, conflict} = createConflict();
    const laterIds = ['kim', 'sam'].map((authorId, index) =>
      ring.enterScore('A', index, {authorId}),
    );
    expect(ring.state.conflicts).toMatchObject([
      {id: conflict.id, entryIds: [danaId, leeId, ...laterIds]},
    ]);
  });

  test("the first author's entry ranks provisionally", () => {
    expect(createConflict().ring.state.ranking).toEqual([
      {competitorId: 'A', place: 1, total: 27, isProvisional: true},
      {competitorId: 'B', place: 2, total: 24, isProvisional: false},
    ]);
  });

  test('the first author stays first after an edit', () => {
    const {ring} = createConflict();
    ring.enterScore('A', 10);
    expect(ring.state.ranking[0].total).toBe(30);
  });

  test('an edit that agrees resolves the conflict', () => {
    const {ring} = createConflict();
    ring.enterScore('A', 9, {authorId: 'lee'});
    expect(ring.state.conflicts).toMatchObject([{status: 'resolved', resolvedBy: null}]);
  });

  test("a retraction leaves the other author's entry", () => {
    const {ring, danaId} = createConflict();
    ring.applyAction({type: 'retractEntry', entryId: danaId});
    expect(ring.state.ranking[1]).toMatchObject({
      competitorId: 'A',
      total: 21,
      isProvisional: false,
    });
  });

  test("a withdrawn competitor's conflict does not block closing", () => {
    const {ring} = createConflict();
    ring.setWithdrawal('A');
    expect(ring.tryAction({type: 'closeRing'})).toBeNull();
  });

  test('reinstating the competitor flags the entries again', () => {
    const {ring, conflict} = createConflict();
    ring.setWithdrawal('A');
    ring.setWithdrawal('A', false);
    expect(ring.getOpenConflicts()).toMatchObject([{entryIds: conflict.entryIds}]);
  });
});

describe('a resolution', () => {
  test('by a third scorer ranks the chosen entry', () => {
    const {ring, leeId, conflict} = createConflict();
    ring.applyAction(createResolution(conflict, leeId), 'kim');
    expect(ring.state.conflicts).toMatchObject([{status: 'resolved', resolvedBy: 'kim'}]);
    expect(ring.getPlaces()).toEqual({B: 1, A: 2});
  });

  test('with typed scores supersedes every entry', () => {
    const {ring, conflict} = createConflict();
    ring.applyAction(createResolution(conflict, 'typed', [5, 5, 5]), 'lee');
    const activeEntries = ring.state.entries.filter(
      entry => entry.competitorId === 'A' && !entry.superseded,
    );
    expect(activeEntries).toMatchObject([{id: 'typed', judgeScores: [5, 5, 5]}]);
  });

  test.each([
    ['invalid_resolution', undefined],
    ['invalid_score', [10.5, 9, 9]],
    ['wrong_score_count', [9, 9]],
  ])('is refused with %s', (expectedCode, judgeScores) => {
    const {ring, conflict} = createConflict();
    expect(ring.tryAction(createResolution(conflict, 'unknown', judgeScores))).toBe(expectedCode);
  });

  test.each([
    ['an entry was edited', 'lee'],
    ['another entry arrived', 'kim'],
  ])('is refused after %s', (_description, authorId) => {
    const {ring, danaId, conflict} = createConflict();
    ring.enterScore('A', 6, {authorId});
    expect(ring.tryAction(createResolution(conflict, danaId))).toBe('conflict_changed');
  });

  test('is refused after another scorer resolved first', () => {
    const {ring, danaId, leeId, conflict} = createConflict();
    ring.applyAction(createResolution(conflict, leeId), 'lee');
    expect(ring.tryAction(createResolution(conflict, danaId))).toBe('conflict_changed');
  });

  test('does not prevent a new conflict over a later entry', () => {
    const {ring, danaId, conflict} = createConflict();
    ring.applyAction(createResolution(conflict, danaId));
    ring.enterScore('A', 6, {authorId: 'kim'});
    expect(ring.state.conflicts.map(({status}) => status)).toEqual(['resolved', 'open']);
  });
});

describe('run-off conflicts', () => {
  test.each([
    ['equal picks agree', 'A', []],
    ['different picks conflict', 'B', [{kind: 'pick', round: 1, groupIds: ['A', 'B']}]],
  ])('%s', (_description, pickedName, expectedConflicts) => {
    const ring = createTie();
    ring.enterPick('A');
    ring.enterPick(pickedName, {authorId: 'lee'});
    expect(ring.getOpenConflicts()).toMatchObject(expectedConflicts);
  });

  test.each([
    ['the pick', 0, {A: 1, B: 2}],
    ['one score, which keeps the whole round,', 1, {B: 1, A: 2}],
  ])('choosing %s resolves a pick against scores', (_description, chosenIndex, expectedPlaces) => {
    const ring = createTie();
    ring.enterPick('A');
    ring.enterScores({A: 5, B: 6}, {round: 1, authorId: 'lee'});
    const [conflict] = ring.getOpenConflicts();
    ring.applyAction(createResolution(conflict, conflict.entryIds[chosenIndex]));
    expect(ring.getPlaces()).toEqual(expectedPlaces);
  });

  test('a conflict in a dissolved run-off does not block closing', () => {
    const ring = createTie();
    ring.enterPick('A');
    ring.enterPick('B', {authorId: 'lee'});
    ring.enterScore('A', 8);
    expect(ring.tryAction({type: 'closeRing'})).toBeNull();
  });

  test('restoring the tie flags its entries again', () => {
    const ring = createTie();
    ring.enterPick('A');
    ring.enterPick('B', {authorId: 'lee'});
    ring.enterScore('A', 8);
    ring.enterScore('A', 9);
    expect(ring.getOpenConflicts()).toMatchObject([{kind: 'pick'}]);
  });
});
