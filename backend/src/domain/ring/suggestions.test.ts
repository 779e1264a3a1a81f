import {describe, expect, test} from 'vitest';
import {RingDriver} from '../../../test/ringDriver.ts';
import {getBracket, suggestPair} from './index.ts';

function createBracket(names, results) {
  const ring = new RingDriver(names, {eventType: 'point_sparring'});
  ring.recordBouts(...results);
  return ring;
}

/** Records each suggested bout as a win for red. Each item reads "round 1: A B". */
function recordSuggestedBouts(ring) {
  const descriptions = [];
  while (getBracket(ring.state).unbeatenIds.length > 1) {
    const {roundNo, redId, blueId} = suggestPair(getBracket(ring.state));
    descriptions.push(`round ${roundNo}: ${redId} ${blueId}`);
    ring.recordBout(`${redId} 5-0 ${blueId}`);
  }
  return descriptions;
}

describe('the late arrival X', () => {
  test.each([
    ['the first round has a bout left', 'ABCDEF', ['A 5-0 B', 'C 5-0 D'], 'round 1: F X'],
    ['a competitor with a bye is still waiting', 'ABCDE', ['D 5-0 E', 'A 5-0 B'], 'round 1: C X'],
    ['both semifinals are finished', 'ABCD', ['A 5-0 B', 'C 5-0 D'], 'round 2: C X'],
    [
      'all quarterfinals are finished',
      'ABCDEFGH',
      ['A 5-0 B', 'C 5-0 D', 'E 5-0 F', 'G 5-0 H'],
      'round 2: G X',
    ],
    ['only the final of five is left', 'ABCDE', ['D 5-0 E', 'A 5-0 B', 'C 5-0 D'], 'round 3: C X'],
  ])('fights next when %s', (_description, names, results, expectedBout) => {
    const ring = createBracket(names, results);
    ring.applyAction({type: 'addCompetitors', competitors: [{id: 'X', name: 'X'}]});
    expect(recordSuggestedBouts(ring)[0]).toBe(expectedBout);
  });
});

test('the first-round byes go to the first in the order', () => {
  expect(recordSuggestedBouts(createBracket('ABCDE', []))).toEqual([
    'round 1: D E',
    'round 2: A B',
    'round 2: C D',
    'round 3: A C',
  ]);
});

test('a later bye goes to whoever fought most recently', () => {
  const ring = createBracket('XABCD', ['A 5-0 B', 'C 5-0 D']);
  expect(recordSuggestedBouts(ring)[0]).toBe('round 2: X A');
});

describe('while A fights B', () => {
  const runningBout = {roundNo: 1, isThirdPlace: false, redId: 'A', blueId: 'B'};

  test.each([
    ['ABCDEFGH', {...runningBout, redId: 'C', blueId: 'D'}],
    ['ABC', null],
  ])('the next pair of %s is %j', (names, expectedPair) => {
    const bracket = getBracket(createBracket(names, []).state);
    expect(suggestPair(bracket, runningBout)).toEqual(expectedPair);
  });
});
