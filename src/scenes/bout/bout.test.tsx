import {act, screen} from '@testing-library/react-native';
import {pointsAwarded} from 'data/redux/slices/boutDrafts';
import {REPORT_INTERVAL_MS} from 'scenes/ring-bracket/useRunningBout';
import {colors} from 'theme';
import {
  createBracketRing,
  listQueuedActions,
  openBracketRing,
  scriptBout,
} from '../../../test/bracketRing';
import {pressButtons} from '../../../test/controls';
import {createFakePhone} from '../../../test/fakeServices';
import {advanceTime, renderApp} from '../../../test/render';
import {pushEvents} from '../../../test/ringScreen';
import {OTHER_SCORER_ID} from '../../../test/scriptedRing';

async function startBout(options = {}) {
  const ring = createBracketRing({names: ['Ava', 'Maya'], ...options});
  const app = await openBracketRing(ring);
  await pressButtons('Score the final');
  return {ring, app, phone: app.phone};
}

function listReports({socketServer}) {
  return socketServer.receivedMessages.filter(({type}) => type === 'bout.points');
}

test('Undo removes only the last award', async () => {
  await startBout();
  await pressButtons('+3 for Ava', '+2 for Ava', 'Undo +2');

  expect(screen.getByLabelText('Ava: 3 points')).toBeVisible();
});

test('a draw cannot be finished', async () => {
  await startBout();
  await pressButtons('+1 for Ava', '+1 for Maya');

  expect(screen.getByRole('button', {name: 'Next point wins'})).toBeDisabled();
});

test('competitors keep their points when the sides are swapped', async () => {
  const {ring, app} = await startBout();
  await pressButtons('+2 for Ava', 'Swap sides', 'Finish: Ava wins 2–0');

  expect(listQueuedActions(app)).toMatchObject([
    {redId: ring.ids.Maya, redPoints: 0, blueId: ring.ids.Ava, bluePoints: 2},
  ]);
});

test.each([
  ['point_sparring', 5],
  ['combat_weapons', 10],
])('Finish is highlighted in %s at %i points', async (eventType, targetPoints) => {
  await startBout({eventType});
  const getFinishButton = () => screen.getByRole('button', {name: /^Finish/});
  await pressButtons(...Array(targetPoints - 1).fill('+1 for Ava'));
  expect(getFinishButton()).not.toHaveStyle({backgroundColor: colors.text});

  await pressButtons('+1 for Ava');
  expect(getFinishButton()).toHaveStyle({backgroundColor: colors.text});
});

test('points stop at 99', async () => {
  const {ring, app} = await startBout();
  const award = {competitorId: ring.ids.Ava, points: 97};
  act(() => void app.store.dispatch(pointsAwarded({ringId: ring.id, award})));

  expect(screen.getByRole('button', {name: '+2 for Ava'})).toBeEnabled();
  expect(screen.getByRole('button', {name: '+3 for Ava'})).toBeDisabled();
});

test.each([
  ['Disqualification', 'disqualification', 'Maya'],
  ['Withdrawal', 'withdrawal', 'Maya'],
  ['I only know the winner', 'winner_only', 'Ava'],
])('%s, answered with Ava, is recorded as %s won by %s', async (label, decision, winnerName) => {
  const {ring, app} = await startBout();
  await pressButtons('Other endings and options', label, 'Red: Ava');

  expect(listQueuedActions(app)).toMatchObject([{decision, winnerId: ring.ids[winnerName]}]);
});

test('Undo after Finish retracts the result and reopens the count', async () => {
  const {app} = await startBout();
  await pressButtons('+3 for Ava', /^Finish/, 'Undo');

  expect(listQueuedActions(app)).toMatchObject([{type: 'recordBout'}, {type: 'retractBout'}]);
  expect(screen.getByLabelText('Ava: 3 points')).toBeVisible();
});

test('the count survives leaving the screen', async () => {
  await startBout();
  await pressButtons('+2 for Maya', 'Back', 'Score this bout');

  expect(screen.getByLabelText('Maya: 2 points')).toBeVisible();
});

test('the count survives a restart', async () => {
  const {ring, phone} = await startBout();
  await pressButtons('+2 for Maya');
  await advanceTime(1000);
  screen.unmount();
  await openBracketRing(ring, phone);
  await pressButtons('Score this bout');

  expect(screen.getByLabelText('Maya: 2 points')).toBeVisible();
});

test('the count stays when another scorer finishes the bout first', async () => {
  const {ring, phone} = await startBout();
  await pressButtons('+2 for Maya');
  await pushEvents(phone, ring, scriptBout(ring, 1, ['Ava', 5], ['Maya', 2], OTHER_SCORER_ID));

  expect(screen.getByText('Already entered: Ava beat Maya (5–2)')).toBeVisible();
  expect(screen.getByLabelText('Maya: 2 points')).toBeVisible();
});

test('the points are reported once more per interval', async () => {
  const {phone} = await startBout();
  await pressButtons('+2 for Maya');
  phone.socketServer.receivedMessages.length = 0;
  await advanceTime(REPORT_INTERVAL_MS);

  expect(listReports(phone)).toMatchObject([{bout: {redPoints: 0, bluePoints: 2}}]);
});

test('points counted offline are reported on reconnection', async () => {
  const {phone} = await startBout();
  phone.socketServer.isReachable = false;
  act(() => phone.socketServer.disconnect());
  await pressButtons('+3 for Ava');
  phone.socketServer.isReachable = true;
  act(() => phone.reportNetworkChange());
  await advanceTime(100);

  expect(listReports(phone).at(-1)).toMatchObject({bout: {redPoints: 3}});
});

test('discarding the bout ends its report', async () => {
  const {ring, phone} = await startBout();
  await pressButtons('+1 for Ava', 'Other endings and options', 'Discard this bout');

  expect(listReports(phone).at(-1)).toEqual({type: 'bout.points', ringId: ring.id});
});

test('a practice bout reports nothing', async () => {
  const phone = createFakePhone();
  await renderApp(phone, {name: 'Practice'});
  await pressButtons(/Sparring/, 'Pick the next pair', 'Start bout');
  await pressButtons('Other endings and options', 'Discard this bout');

  expect(listReports(phone)).toEqual([]);
});

test('the display stays on after the bracket screen loses focus', async () => {
  const {phone} = await startBout();
  const {activate, deactivate} = phone.services.keepAwake;

  expect(Math.max(...activate.mock.invocationCallOrder)).toBeGreaterThan(
    Math.max(0, ...deactivate.mock.invocationCallOrder),
  );
});
