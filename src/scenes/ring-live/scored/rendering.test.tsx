import {act} from '@testing-library/react-native';
import {pressByLabels} from '../../../../test/controls';
import {advanceTime} from '../../../../test/render';
import {openRingScreen} from '../../../../test/ringScreen';
import {ScriptedRing} from '../../../../test/scriptedRing';
import * as announcements from './useRankingAnnouncements';
import * as rankSlide from './useRankSlide';

// The screen and each row call one of these hooks once per render.
const screenRenders = jest.spyOn(announcements, 'useRankingAnnouncements');
const rowRenders = jest.spyOn(rankSlide, 'useRankSlide');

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

  expect([screenRenders.mock.calls, rowRenders.mock.calls]).toEqual([[], []]);
});

test('an event renders only the rows that it changes', async () => {
  const ring = createRankedRing();
  const {phone} = await openRingScreen(ring);
  jest.clearAllMocks();

  const events = ring.enterScore('Priya', [9.5, 9.5, 9.7]);
  act(() => phone.socketServer.push({type: 'ring.events', ringId: ring.id, events}));
  await advanceTime();

  const renderedIds = new Set(rowRenders.mock.calls.map(([competitorId]) => competitorId));
  expect(renderedIds).toEqual(new Set([ring.ids.Maya, ring.ids.Priya]));
});
