import {fireEvent, screen, within} from '@testing-library/react-native';
import {v4 as generateUuid} from 'uuid';
import {createBracketRing, scriptBout} from '../../../test/bracketRing';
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

const getLabel = element => element.props['aria-label'] ?? element.props.accessibilityLabel;

function listPlacements() {
  return screen
    .getAllByLabelText(/ place, /)
    .map(getLabel)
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

test('a single competitor is the only placement', async () => {
  await openClosedPodium(createScoredRing({Ava: 9.5}));

  expect(listPlacements()).toEqual(['1st place, Ava, 27.5']);
});

test('a name too long for its step is abbreviated there and listed in full', async () => {
  await openClosedPodium(createScoredRing({'Alexandria Featherstonehaugh': 9.5}));

  expect(screen.getByText('Alexandria F.')).toBeOnTheScreen();
  expect(screen.getByText('Alexandria Featherstonehaugh')).toBeOnTheScreen();
});

function createRunOffRing() {
  const ring = createScoredRing({Ava: 9.5, Maya: 9.5});
  ring.enterScore('Ava', [9, 9, 9], {round: 1});
  ring.enterScore('Maya', [9, 9, 9.9], {round: 1});
  return ring;
}

test('a run-off orders the podium, and the main total stays', async () => {
  await openClosedPodium(createRunOffRing());

  expect(listPlacements()).toEqual(['1st place, Maya, 27.5, run-off', '2nd place, Ava, 27.5']);
});

test('a run-off lists its own totals', async () => {
  await openClosedPodium(createRunOffRing());

  expect(screen.getByText('Maya (27.9) · Ava (27.0)')).toBeOnTheScreen();
});

test('a judges’ pick is named as such', async () => {
  const ring = createScoredRing({Ava: 9.5, Maya: 9.5});
  ring.apply({type: 'addPick', id: generateUuid(), competitorId: ring.ids.Ava, round: 1});

  await openClosedPodium(ring);

  expect(listPlacements()[0]).toBe('1st place, Ava, 27.5, judges’ pick');
  expect(screen.getByText('Judges picked Ava')).toBeOnTheScreen();
});

test('a bracket has two 3rds and no totals', async () => {
  const ring = createBracketRing();
  scriptBout(ring, 1, ['Ava', 5], ['Priya', 2]);
  scriptBout(ring, 1, ['Maya', 5], ['Zoe', 2]);
  scriptBout(ring, 2, ['Maya', 5], ['Ava', 2]);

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

test('Mark my athlete lists the competitors by place, and the withdrawn last', async () => {
  const ring = createScoredRing({Kim: 9.9, Ava: 9.5, Maya: 9.8, Zoe: 9.7});
  ring.apply({type: 'setWithdrawal', competitorId: ring.ids.Kim, isWithdrawn: true});
  await openClosedPodium(ring);

  await pressButton('Mark my athlete');

  const rows = screen.getAllByRole('button', {name: /^(Kim|Ava|Maya|Zoe)/});
  expect(rows.map(getLabel)).toEqual([
    'Maya, 1st place',
    'Zoe, 2nd place',
    'Ava, 3rd place',
    'Kim',
  ]);
});

describe('the shared image', () => {
  const options = {includeHiddenElements: true};

  async function shareImage() {
    await openClosedPodium(
      createScoredRing({'Maya Okafor': 9.9, Ava: 9.8, Zoe: 9.7, 'Priya Nair': 9.6}),
    );
    await pressButton('Share');
    return within(getSummaryImage());
  }

  test('is labelled unofficial', async () => {
    const image = await shareImage();

    expect(image.getByText('Unofficial results', options)).toBeTruthy();
  });

  test('holds no surname', async () => {
    const image = await shareImage();

    expect(image.getAllByText(/^(Maya O|Priya N)\.$/, options)).toHaveLength(2);
    expect(image.queryByText(/Okafor|Nair/, options)).toBeNull();
  });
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
