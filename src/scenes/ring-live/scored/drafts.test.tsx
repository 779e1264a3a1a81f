import {act, screen} from '@testing-library/react-native';
import {chooseOption, pressByLabels} from '../../../../test/controls';
import {advanceTime, renderApp} from '../../../../test/render';
import {openRingScreen} from '../../../../test/ringScreen';
import {ScriptedRing} from '../../../../test/scriptedRing';

/** Types "9.5" for the first judge and "9." for the second. */
async function openRingWithDraft() {
  const ring = new ScriptedRing();
  const app = await openRingScreen(ring);
  await pressByLabels('Enter score for Ava', '9', 'Point', '5', '9', 'Point', 'Close');
  return {...app, route: {name: 'RingLive', params: {ringId: ring.id}}};
}

function listJudgeLabels() {
  return screen
    .getAllByRole('button', {name: /^Judge \d/})
    .map(({props}) => props.accessibilityLabel);
}

const DRAFT_LABELS = ['Judge 1, 9.5', 'Judge 2, 9.', 'Judge 3, empty'];
const EMPTY_LABELS = ['Judge 1, empty', 'Judge 2, empty', 'Judge 3, empty'];

test('a half-typed score survives leaving the ring', async () => {
  const {navigation, route} = await openRingWithDraft();

  await pressByLabels('Back');
  act(() => navigation.navigate(route.name, route.params));
  await advanceTime();
  await pressByLabels('Enter score for Ava');

  expect(listJudgeLabels()).toEqual(DRAFT_LABELS);
});

test('a half-typed score survives a restart', async () => {
  const {phone, route, stop} = await openRingWithDraft();

  screen.unmount();
  stop();
  await renderApp(phone, route);
  await pressByLabels('Enter score for Ava');

  expect(listJudgeLabels()).toEqual(DRAFT_LABELS);
});

test('typing continues in the incomplete score of a draft', async () => {
  await openRingWithDraft();

  await pressByLabels('Enter score for Ava', '6');

  expect(listJudgeLabels()).toEqual(['Judge 1, 9.5', 'Judge 2, 9.6', 'Judge 3, empty']);
});

test("a draft is not shown in another competitor's keypad", async () => {
  await openRingWithDraft();

  await chooseOption('Maya');
  await pressByLabels('Enter score for Maya');

  expect(listJudgeLabels()).toEqual(EMPTY_LABELS);
});

test('saving clears the draft', async () => {
  await openRingWithDraft();

  await pressByLabels('Enter score for Ava', '6', '9', 'Save and next', 'Undo');

  expect(listJudgeLabels()).toEqual(EMPTY_LABELS);
});
