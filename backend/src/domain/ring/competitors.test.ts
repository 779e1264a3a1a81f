import {expect, test} from 'vitest';
import {RingDriver} from '../../../test/ringDriver.ts';

const getOrder = ring => ring.state.competitors.map(({id, order}) => `${order}${id}`).join(' ');

test('two competitors may have the same name', () => {
  const ring = new RingDriver('A');
  ring.applyAction({type: 'addCompetitors', competitors: [{id: 'B', name: ' A '}]});
  expect(ring.state.competitors.map(({name}) => name)).toEqual(['A', 'A']);
});

test.each([
  ['duplicate_id', [{id: 'A', name: 'Ava'}]],
  ['invalid_name', [{id: 'B', name: '  '}]],
  [
    'too_many_competitors',
    Array.from({length: 128}, (_, index) => ({id: `${index}`, name: 'Ava'})),
  ],
])('adding competitors is refused with %s', (expectedCode, competitors) => {
  expect(new RingDriver('A').tryAction({type: 'addCompetitors', competitors})).toBe(expectedCode);
});

test.each([
  ['C', 0, '0C 1A 2B'],
  ['A', 1, '0B 1A 2C'],
  ['A', 99, '0B 1C 2A'],
])('moving %s to index %d gives %s', (competitorId, order, expectedOrder) => {
  const ring = new RingDriver('ABC');
  ring.applyAction({type: 'moveCompetitor', competitorId, order});
  expect(getOrder(ring)).toBe(expectedOrder);
});

test('removing a competitor renumbers the rest', () => {
  const ring = new RingDriver('ABC');
  ring.applyAction({type: 'removeCompetitor', competitorId: 'A'});
  expect(getOrder(ring)).toBe('0B 1C');
});

test('a competitor who has a result cannot be removed', () => {
  const ring = new RingDriver('AB');
  ring.enterScore('A', 9.5);
  expect(ring.tryAction({type: 'removeCompetitor', competitorId: 'A'})).toBe(
    'competitor_has_result',
  );
});

test('a withdrawn competitor has no placement', () => {
  const ring = new RingDriver('AB');
  ring.enterScores({A: 9.9, B: 9.5});
  ring.setWithdrawal('A');
  expect(ring.getPlaces()).toEqual({B: 1});
});

test('reinstating a competitor restores their score', () => {
  const ring = new RingDriver('AB');
  ring.enterScores({A: 9.9, B: 9.5});
  ring.setWithdrawal('A');
  ring.setWithdrawal('A', false);
  expect(ring.getPlaces()).toEqual({A: 1, B: 2});
});

test('a withdrawn competitor cannot be scored', () => {
  const ring = new RingDriver('AB');
  ring.setWithdrawal('A');
  expect(() => ring.enterScore('A', 9.5)).toThrow('competitor_withdrawn');
});

test('a competitor who has fought cannot be marked withdrawn', () => {
  const ring = new RingDriver('ABC', {eventType: 'point_sparring'});
  ring.recordBout('A 5-0 B');
  expect(() => ring.setWithdrawal('A')).toThrow('competitor_has_result');
});
