import {act, screen} from '@testing-library/react-native';
import * as ringList from 'data/ringList';
import {pressByLabels} from '../../../../test/controls';
import {advanceTime} from '../../../../test/render';
import {openRingScreen} from '../../../../test/ringScreen';
import {ScriptedRing} from '../../../../test/scriptedRing';
import * as announcements from './useRankingAnnouncements';
import * as rankSlide from './useRankSlide';

// The screen and each row call one of these hooks once per render.
const screenRenderSpy = jest.spyOn(announcements, 'useRankingAnnouncements');
const rowRenderSpy = jest.spyOn(rankSlide, 'useRankSlide');
const ringListSpy = jest.spyOn(ringList, 'mergeRingLists');

function createRankedRing() {
  const ring = new ScriptedRing({names: ['Ava', 'Maya', 'Priya', 'Zoe', 'Hana', 'Imani']});
  ['Ava', 'Maya', 'Priya', 'Zoe', 'Hana'].forEach((name, index) =>
    ring.enterScore(name, [9.5, 9.5, (98 - 2 * index) / 10]),
  );
  return ring;
}

test('a key press renders neither the screen nor a row', async () => {
  await openRingScreen(createRankedRing());
  await pressByLabels('Enter score for Imani');
  jest.clearAllMocks();

  await pressByLabels('9', 'Point', '5');

  expect([screenRenderSpy.mock.calls, rowRenderSpy.mock.calls]).toEqual([[], []]);
});

/** Another phone's score, which moves Priya from index 2 to index 1 of the ranking. */
async function receiveReorderingScore(phone, ring) {
  const events = ring.enterScore('Priya', [9.5, 9.5, 9.7]);
  act(() => phone.socketServer.push({type: 'ring.events', ringId: ring.id, events}));
  await advanceTime();
}

test('an event renders only the rows that it changes', async () => {
  const ring = createRankedRing();
  const {phone} = await openRingScreen(ring);
  jest.clearAllMocks();

  await receiveReorderingScore(phone, ring);

  const renderedIndexes = new Set(rowRenderSpy.mock.calls.map(([_id, rankIndex]) => rankIndex));
  expect(renderedIndexes).toEqual(new Set([1, 2]));
});

test("an event does not rebuild Home's list below the ring", async () => {
  const ring = createRankedRing();
  const {phone} = await openRingScreen(ring);
  jest.clearAllMocks();

  await receiveReorderingScore(phone, ring);

  expect(ringListSpy).not.toHaveBeenCalled();
});

test('the reading order of the rows follows a reordered ranking', async () => {
  const ring = createRankedRing();
  const {phone} = await openRingScreen(ring);

  await receiveReorderingScore(phone, ring);

  const rows = screen.getAllByRole('button', {name: /^\d\w+ place, /});
  const names = rows.map(({props}) => props.accessibilityLabel.split(', ')[1]);
  expect(names).toEqual(['Ava', 'Priya', 'Maya', 'Zoe', 'Hana']);
});
