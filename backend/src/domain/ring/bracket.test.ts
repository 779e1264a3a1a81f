import {describe, expect, test} from 'vitest';
import {createResolution, RingDriver} from '../../../test/ringDriver.ts';
import {
  findCloseBlocker,
  findDependentBouts,
  getActiveResults,
  getBracket,
  suggestPair,
} from './index.ts';

const QUARTERFINALS = ['A 5-0 B', 'C 5-0 D', 'E 5-0 F', 'G 5-0 H'];

function createBracket(names, ...results) {
  const ring = new RingDriver(names, {eventType: 'point_sparring'});
  ring.recordBouts(...results);
  return ring;
}

const listPairs = bouts => bouts.map(({redId, blueId}) => redId + blueId);
const getBoutIds = ring => ring.state.bouts.map(({id}) => id);

describe('places', () => {
  test.each([
    ['one competitor', 'A', [], {A: 1}],
    ['two', 'AB', ['A 1-2 B'], {B: 1, A: 2}],
    ['three, with one bronze', 'ABC', ['B 5-1 C', 'A 5-1 B'], {A: 1, B: 2, C: 3}],
    [
      'five, with three byes',
      'ABCDE',
      ['D 5-0 E', 'A 5-0 D', 'B 5-0 C', 'A 5-0 B'],
      {A: 1, B: 2, C: 3, D: 3, E: 5},
    ],
    [
      'eight, with two bronzes',
      'ABCDEFGH',
      [...QUARTERFINALS, 'A 5-0 C', 'E 5-0 G', 'A 5-0 E'],
      {A: 1, E: 2, C: 3, G: 3, B: 5, D: 5, F: 5, H: 5},
    ],
  ])('a finished bracket of %s', (_description, names, results, expectedPlaces) => {
    expect(createBracket(names, ...results).getPlaces()).toEqual(expectedPlaces);
  });

  test('one placeholder too many still gives the right medals', () => {
    const ring = createBracket('ABCDX', 'A 5-0 B', 'C 5-0 D', 'A 5-0 C');
    ring.setWithdrawal('X');
    expect(ring.getPlaces()).toEqual({A: 1, C: 2, B: 3, D: 3});
  });

  test('a late arrival is placed by whom they fought', () => {
    const ring = createBracket('ABCD', 'A 5-0 B');
    ring.applyAction({type: 'addCompetitors', competitors: [{id: 'E', name: 'E'}]});
    ring.recordBouts('C 5-0 D', 'A 0-5 E', 'C 5-0 E');
    expect(ring.getPlaces()).toEqual({C: 1, E: 2, A: 3, D: 3, B: 5});
  });

  test('an undecided bracket ranks only the beaten, provisionally', () => {
    expect(createBracket('ABCD', 'A 5-2 B').state.ranking).toEqual([
      {competitorId: 'B', place: 4, total: 2, isProvisional: true},
    ]);
  });
});

describe('a bout', () => {
  test.each(['disqualification', 'withdrawal', 'winner_only'])(
    'by %s goes to the named winner',
    decision => {
      const ring = createBracket('AB');
      ring.recordBout('A 4-0 B', {decision, winnerId: 'B'});
      expect(ring.getPlaces()).toEqual({B: 1, A: 2});
    },
  );

  test.each([
    ['C 3-3 D', {}, 'bout_drawn'],
    ['C 3-1 C', {}, 'invalid_pair'],
    ['C 3-1 D', {winnerId: 'D'}, 'invalid_winner'],
    ['C 3-1 D', {decision: 'withdrawal'}, 'invalid_winner'],
    ['C 3-1 X', {}, 'competitor_not_found'],
    ['A 3-1 C', {roundNo: 1}, 'competitor_already_in_round'],
  ])('%s with %j is refused with %s', (result, fields, expectedCode) => {
    expect(() => createBracket('ABCD', 'A 5-0 B').recordBout(result, fields)).toThrow(expectedCode);
  });

  test.each([
    ['scored', 'wrong_format'],
    ['bracket', null],
  ])('in %s One-Steps has the refusal %s', (format, expectedCode) => {
    const ring = new RingDriver('AB', {eventType: 'one_steps', format});
    const bout = {id: 'bout', roundNo: 1, redId: 'A', blueId: 'B', redPoints: 2, bluePoints: 1};
    expect(ring.tryAction({type: 'recordBout', ...bout})).toBe(expectedCode);
  });
});

describe('the third-place bout', () => {
  test('makes the semifinal losers 3rd and 4th', () => {
    const ring = createBracket('ABCD', 'A 5-0 B', 'C 5-0 D', 'A 5-0 C');
    ring.recordBout('B 1-2 D', {isThirdPlace: true});
    expect(ring.getPlaces()).toEqual({A: 1, C: 2, D: 3, B: 4});
  });

  test('may precede the final', () => {
    const ring = createBracket('ABCD', 'A 5-0 B', 'C 5-0 D');
    ring.recordBout('B 1-2 D', {isThirdPlace: true});
    ring.recordBout('A 5-0 C');
    expect(ring.getPlaces()).toEqual({A: 1, C: 2, D: 3, B: 4});
  });

  function createMismatchedBracket() {
    const ring = createBracket('ABCDE', 'D 5-0 E', 'A 5-0 B', 'C 5-0 D');
    ring.recordBout('B 1-2 E', {isThirdPlace: true});
    ring.recordBout('A 5-0 C');
    return ring;
  }

  test('is flagged when the final shows that it had the wrong pair', () => {
    const ring = createMismatchedBracket();
    expect(ring.getOpenConflicts()).toMatchObject([{kind: 'bout', competitorId: 'E'}]);
  });

  test('of the wrong pair is superseded by choosing the bout that it contradicts', () => {
    const ring = createMismatchedBracket();
    ring.applyAction(createResolution(ring.getOpenConflicts()[0], getBoutIds(ring)[0]));
    expect(listPairs(getActiveResults(ring.state.bouts))).toEqual(['DE', 'AB', 'CD', 'AC']);
  });

  test.each([
    ['an unbeaten competitor', []],
    ['the runner-up', ['A 5-0 C']],
  ])('is refused for %s', (_description, final) => {
    const ring = createBracket('ABCD', 'A 5-0 B', 'C 5-0 D', ...final);
    expect(() => ring.recordBout('B 1-2 C', {isThirdPlace: true})).toThrow('invalid_third_place');
  });
});

describe('a correction', () => {
  const createFinishedBracket = () => createBracket('ABCD', 'A 3-5 B', 'C 4-2 D', 'B 5-1 C');

  test('of a semifinal winner changes the final', () => {
    const ring = createBracket('ABCD', 'A 3-5 B', 'C 4-2 D');
    ring.recordBout('A 5-3 B', {roundNo: 1});
    expect(suggestPair(getBracket(ring.state))).toMatchObject({redId: 'A', blueId: 'C'});
    expect(ring.getPlaces()).toEqual({B: 3, D: 3});
  });

  test('of the winner clears the recorded final on confirmation', () => {
    const ring = createFinishedBracket();
    ring.recordBout('A 5-3 B', {roundNo: 1, retractedBoutIds: getBoutIds(ring)});
    expect(listPairs(getActiveResults(ring.state.bouts))).toEqual(['AB', 'CD']);
    expect(ring.tryAction({type: 'closeRing'})).toBe('bracket_undecided');
  });

  test('of the winner without confirmation flags the final', () => {
    const ring = createFinishedBracket();
    ring.recordBout('A 5-3 B', {roundNo: 1});
    expect(ring.getOpenConflicts()).toMatchObject([{kind: 'bout', competitorId: 'B'}]);
  });

  test('of the points keeps the final', () => {
    const ring = createFinishedBracket();
    ring.recordBout('A 2-5 B', {roundNo: 1, retractedBoutIds: getBoutIds(ring)});
    expect(ring.getPlaces()).toEqual({B: 1, C: 2, A: 3, D: 3});
  });

  test('of the winner keeps a final that the real winner fought', () => {
    const ring = createBracket('ABCD', 'A 3-5 B', 'C 4-2 D', 'A 5-1 C');
    ring.recordBout('A 5-3 B', {roundNo: 1, retractedBoutIds: getBoutIds(ring)});
    expect(ring.getPlaces()).toEqual({A: 1, C: 2, B: 3, D: 3});
  });

  test.each([
    ['the winner', {winnerId: 'B'}, ['AC', 'AE', 'CG']],
    ['the loser to someone who fought on', {blueId: 'G'}, ['EG', 'AE', 'CG']],
    ['the points', {bluePoints: 4}, []],
  ])('of %s in round 1 has the dependent bouts %j', (_description, fields, expectedPairs) => {
    const ring = createBracket('ABCDEFGH', ...QUARTERFINALS, 'A 5-0 C', 'E 5-0 G', 'A 5-0 E');
    ring.recordBout('C 5-0 G', {isThirdPlace: true});
    const {bouts} = ring.state;
    expect(listPairs(findDependentBouts(bouts, bouts[0], {...bouts[0], ...fields}))).toEqual(
      expectedPairs,
    );
  });

  test("cannot replace another author's bout", () => {
    const ring = createBracket('AB', 'A 5-0 B');
    const [replacedBoutId] = getBoutIds(ring);
    expect(() => ring.recordBout('A 0-5 B', {replacedBoutId, authorId: 'lee'})).toThrow(
      'not_author',
    );
  });
});

describe('bout conflicts', () => {
  test.each([
    ['the same result', 'A 5-3 B', 0],
    ['swapped sides', 'B 3-5 A', 0],
    ['another pair', 'C 5-3 D', 0],
    ['other points', 'A 5-2 B', 1],
    ['another winner', 'A 3-5 B', 1],
    ['another opponent', 'A 5-3 C', 1],
  ])('a second author with %s (%s) raises %d', (_description, result, expectedCount) => {
    const ring = createBracket('ABCD', 'A 5-3 B');
    ring.recordBout(result, {roundNo: 1, authorId: 'lee'});
    expect(ring.getOpenConflicts()).toHaveLength(expectedCount);
  });

  test('agreeing results count once', () => {
    const ring = createBracket('AB', 'A 5-3 B');
    ring.recordBout('B 3-5 A', {roundNo: 1, authorId: 'lee'});
    expect(ring.state.ranking.map(({total}) => total)).toEqual([5, 3]);
  });

  test('fighting on after a loss is kept and flagged', () => {
    const ring = createBracket('ABC', 'A 5-3 B', 'B 5-0 C');
    expect(ring.getOpenConflicts()).toMatchObject([
      {competitorId: 'B', entryIds: getBoutIds(ring)},
    ]);
  });

  test('choosing the other winner supersedes the bouts that contradict it', () => {
    const ring = createBracket('ABC', 'A 5-3 B', 'A 5-0 C');
    const chosenId = ring.recordBout('A 3-5 B', {roundNo: 1, authorId: 'lee'});
    ring.applyAction(createResolution(ring.getOpenConflicts()[0], chosenId));
    expect(getActiveResults(ring.state.bouts)).toMatchObject([{id: chosenId}]);
    expect(findCloseBlocker(ring.state)).toBe('bracket_undecided');
  });
});
