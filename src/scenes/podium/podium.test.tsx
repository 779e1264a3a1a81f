import {fireEvent, screen, within} from '@testing-library/react-native';
import {v4 as generateUuid} from 'uuid';
import {pressButton} from '../../../test/controls';
import {createFakePhone} from '../../../test/fakeServices';
import {advanceTime, renderApp} from '../../../test/render';
import {ScriptedRing} from '../../../test/scriptedRing';

function createScoredRing(scoresByName, options) {
  const ring = new ScriptedRing({names: Object.keys(scoresByName), ...options});
  Object.entries(scoresByName).forEach(([name, score]) => ring.enterScore(name, [9, 9, score]));
  return ring;
}

async function openPodium(ring, phone = createFakePhone()) {
  ring.serve(phone);
  await renderApp(phone, {name: 'Podium', params: {ringId: ring.id}});
  return phone;
}

function openClosedPodium(ring, phone) {
  ring.apply({type: 'closeRing'});
  return openPodium(ring, phone);
}

function listPlacements() {
  return screen
    .getAllByLabelText(/ place, /)
    .map(element => element.props['aria-label'] ?? element.props.accessibilityLabel)
    .sort();
}

const getSummaryImage = () => screen.getByTestId('summary-image', {includeHiddenElements: true});

test('every competitor has a place, and ties below 3rd share one', async () => {
  await openClosedPodium(createScoredRing({Ava: 9.5, Maya: 9.9, Zoe: 9.7, Kim: 9.1, Lee: 9.1}));

  expect(listPlacements()).toEqual([
    '1st place, Maya, 27.9',
    '2nd place, Zoe, 27.7',
    '3rd place, Ava, 27.5',
    '4th place, Kim, 27.1',
    '4th place, Lee, 27.1',
  ]);
});

test('a single competitor stands alone', async () => {
  await openClosedPodium(createScoredRing({Ava: 9.5}));

  expect(listPlacements()).toEqual(['1st place, Ava, 27.5']);
});

test('a name too long for its step is abbreviated there and listed in full', async () => {
  await openClosedPodium(createScoredRing({'Alexandria Featherstonehaugh': 9.5}));

  expect(screen.getByText('Alexandria F.')).toBeOnTheScreen();
  expect(screen.getByText('Alexandria Featherstonehaugh')).toBeOnTheScreen();
});

test('a run-off is shown with its totals, and the main total stays', async () => {
  const ring = createScoredRing({Ava: 9.5, Maya: 9.5});
  ring.enterScore('Ava', [9, 9, 9], {round: 1});
  ring.enterScore('Maya', [9, 9, 9.9], {round: 1});

  await openClosedPodium(ring);

  expect(listPlacements()).toEqual(['1st place, Maya, 27.5, run-off', '2nd place, Ava, 27.5']);
  expect(screen.getByText('Maya 27.9 · Ava 27.0')).toBeOnTheScreen();
});

test('a judges’ pick is named as such', async () => {
  const ring = createScoredRing({Ava: 9.5, Maya: 9.5});
  ring.apply({type: 'addPick', id: generateUuid(), competitorId: ring.ids.Ava, round: 1});

  await openClosedPodium(ring);

  expect(listPlacements()[0]).toBe('1st place, Ava, 27.5, judges’ pick');
  expect(screen.getByText('Judges picked Ava')).toBeOnTheScreen();
});

test('a bracket has two 3rds and no totals', async () => {
  const ring = new ScriptedRing({eventType: 'point_sparring'});
  for (const [roundNo, winner, loser] of [
    [1, 'Ava', 'Priya'],
    [1, 'Maya', 'Zoe'],
    [2, 'Maya', 'Ava'],
  ]) {
    const sides = {redId: ring.ids[winner], blueId: ring.ids[loser], redPoints: 5, bluePoints: 2};
    ring.apply({type: 'recordBout', id: generateUuid(), roundNo, ...sides});
  }

  await openClosedPodium(ring);

  expect(listPlacements()).toEqual([
    '1st place, Maya',
    '2nd place, Ava',
    '3rd place, Priya',
    '3rd place, Zoe',
  ]);
});

test('an open ring shows no placements', async () => {
  await openPodium(createScoredRing({Ava: 9.5}));

  expect(screen.getByText('This ring is still open')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/ place, /)).toBeNull();
});

test('a watcher can share, but neither start an event nor fill in a name', async () => {
  await openClosedPodium(createScoredRing({'Competitor 1': 9.5}, {role: 'watcher'}));

  expect(screen.getByRole('button', {name: 'Share'})).toBeEnabled();
  expect(screen.queryByRole('button', {name: /Next event|missing name/})).toBeNull();
});

test('a scorer fills in a placeholder’s name', async () => {
  await openClosedPodium(createScoredRing({Ava: 9.5, 'Competitor 2': 9.9}));

  await pressButton('Fill in 1 missing name');
  fireEvent.changeText(screen.getByLabelText('Name'), ' Hana  Kim ');
  await pressButton('Save');

  expect(listPlacements()[0]).toBe('1st place, Hana Kim, 27.9');
});

test('the shared image is labelled unofficial and holds no surname', async () => {
  await openClosedPodium(
    createScoredRing({'Maya Okafor': 9.9, Ava: 9.8, Zoe: 9.7, 'Priya Nair': 9.6}),
  );

  await pressButton('Share');

  const image = within(getSummaryImage());
  const options = {includeHiddenElements: true};
  expect(image.getByText('Unofficial results', options)).toBeTruthy();
  expect(image.getAllByText(/^(Maya O|Priya N)\.$/, options)).toHaveLength(2);
  expect(image.queryByText(/Okafor|Nair/, options)).toBeNull();
});

test('a failed share is reported', async () => {
  const phone = createFakePhone();
  phone.services.imageSharing.shareView.mockRejectedValue(new Error('Capture failed'));
  await openClosedPodium(createScoredRing({Ava: 9.5}), phone);

  await pressButton('Share');
  fireEvent(getSummaryImage(), 'layout');
  await advanceTime();

  expect(screen.getByText(/Couldn’t share the results/)).toBeOnTheScreen();
});
