import {v4 as generateUuid} from 'uuid';
import {createAthlete, createRosterMark} from '../../../../test/athletes';
import {ScriptedRing} from '../../../../test/scriptedRing';
import {listCurrentRingIds, MAX_SUBSCRIBED_RING_COUNT} from './athleteRings';

test.each([
  ['2027-03-13', 'closed', 1],
  ['2027-03-12', 'open', 1],
  ['2027-03-12', 'closed', 0],
  ['2027-02-01', 'open', 0],
])(
  'on 13 March, a ring of %s that is %s gives %i subscriptions',
  (date, ringStatus, expectedCount) => {
    const marks = [{...createRosterMark(new ScriptedRing(), 'Maya'), date, ringStatus}];

    expect(listCurrentRingIds([createAthlete({marks})], '2027-03-13')).toHaveLength(expectedCount);
  },
);

test('past the limit of subscriptions, closed rings are dropped first', () => {
  const createMark = ringStatus => ({ringId: generateUuid(), date: '2027-03-13', ringStatus});
  const marks = [...Array.from({length: 250}, () => createMark('closed')), createMark('open')];

  const ringIds = listCurrentRingIds([createAthlete({marks})], '2027-03-13');

  expect(ringIds).toHaveLength(MAX_SUBSCRIBED_RING_COUNT);
  expect(ringIds).toContain(marks.at(-1).ringId);
});
