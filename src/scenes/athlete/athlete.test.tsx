import {screen} from '@testing-library/react-native';
import {
  createAthlete,
  createHistory,
  createResult,
  PREMIUM_USER,
  serveRoster,
} from '../../../test/athletes';
import {chooseOption, pressButtons} from '../../../test/controls';
import {createFakePhone} from '../../../test/fakeServices';
import {advanceTime, renderApp} from '../../../test/render';

const LOCKED_PREVIEW = {tournamentDayCount: 2, resultCount: 5, medalCount: 3, badgeCount: 1};

async function openHistory(history, fields = {}) {
  const phone = createFakePhone(PREMIUM_USER);
  const athlete = createAthlete(fields);
  serveRoster(phone, [athlete]);
  const serveHistory = body =>
    phone.server.on(`GET /athletes/${athlete.id}/history`, body ? {body} : 'network');
  serveHistory(history);
  const app = await renderApp(phone, {name: 'Athlete', params: {athleteId: athlete.id}});
  await advanceTime(100);
  return {phone, athlete, serveHistory, ...app};
}

test('a History that cannot load offers Retry', async () => {
  await openHistory(null);

  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});

test('the medals are counted', async () => {
  await openHistory(createHistory([createResult(), createResult()]));

  expect(screen.getByLabelText('Silver: 2')).toBeOnTheScreen();
});

test('a badge that is not earned shows its progress', async () => {
  await openHistory(
    createHistory([], {badges: [{kind: 'season_ten_events', count: 9, target: 10, award: null}]}),
  );

  expect(screen.getByLabelText('10 events, not earned yet, 9 of 10')).toBeOnTheScreen();
});

test('a point shows the place, the field size and the difference from the ring average', async () => {
  await openHistory(createHistory([createResult()]));

  expect(screen.getByText('2nd of 8 · Traditional Forms')).toBeOnTheScreen();
  expect(screen.getByText('0.12 above the ring average')).toBeOnTheScreen();
});

test('9.x and 0–9 results get separate charts', async () => {
  const score = {
    judgeScores: [7, 8, 6],
    notation: 'digit',
    averageScore: 7,
    differenceFromRingAverage: 0,
  };
  await openHistory(createHistory([createResult(), createResult({score})]));

  expect(screen.getAllByText(/^Scored (9.0–9.9|0–9)$/)).toHaveLength(2);
});

test('the list names every point of the chart', async () => {
  await openHistory(createHistory([createResult(), createResult(), createResult()]));

  await pressButtons('Show as a list');

  expect(screen.getAllByText('Fall Classic · Oct 3')).toHaveLength(3);
});

test('the event filter limits the chart', async () => {
  await openHistory(createHistory([createResult(), createResult({eventType: 'weapons_creative'})]));

  await chooseOption('Traditional Forms');
  await pressButtons('Show as a list');

  expect(screen.getAllByText(/2nd of 8/)).toHaveLength(1);
});

test('another season is loaded when it is picked', async () => {
  const {serveHistory} = await openHistory(createHistory([], {seasons: [2026, 2020]}));
  serveHistory(createHistory([createResult({place: 1})], {season: 2020, seasons: [2026, 2020]}));

  await chooseOption('2020–21 season');

  expect(screen.getByLabelText('Gold: 1')).toBeOnTheScreen();
});

describe('with badges from two seasons', () => {
  const seasons = [2026, 2020];
  const badges = [
    {kind: 'first_podium', count: 1, target: 1, award: {date: '2021-03-13'}},
    {kind: 'first_gold', count: 1, target: 1, award: {date: '2026-10-03'}},
    {kind: 'five_medals', count: 2, target: 5, award: null},
  ];

  test('the current season labels them as those of all seasons', async () => {
    await openHistory(createHistory([], {seasons, badges}));

    expect(screen.getByText('All seasons')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/, earned /)).toHaveLength(2);
  });

  test('a past season shows only the badges that were earned in it', async () => {
    const {serveHistory} = await openHistory(createHistory([], {seasons, badges}));
    serveHistory(createHistory([], {season: 2020, seasons, badges}));

    await chooseOption('2020–21 season');

    expect(screen.getByText('Badges earned in 2020–21')).toBeOnTheScreen();
    expect(screen.getByLabelText(/earned/)).toHaveAccessibleName(/^First podium/);
  });
});

test('a bracket result lists its bouts', async () => {
  const bout = {
    roundNo: 3,
    isFinal: true,
    isThirdPlace: false,
    opponentName: 'Hana Kim',
    points: 3,
    opponentPoints: 5,
    isWin: false,
    decision: 'points',
  };
  await openHistory(
    createHistory([createResult({eventType: 'point_sparring', score: null, bouts: [bout]})]),
  );

  await chooseOption('Results');

  expect(screen.getByText('Final · Lost to Hana Kim')).toBeOnTheScreen();
  expect(screen.getByText('3–5')).toBeOnTheScreen();
});

test('a free plan shows the badges that it hides as locked', async () => {
  await openHistory(createHistory([], {badges: [], lockedPreview: LOCKED_PREVIEW}));

  expect(screen.getAllByLabelText(/shown with Premium$/)).toHaveLength(4);
});

test('the locked preview leads the owner to the paywall', async () => {
  const {navigation} = await openHistory(createHistory([], {lockedPreview: LOCKED_PREVIEW}));

  await pressButtons('See the whole season');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Paywall',
    params: {reason: 'history'},
  });
});

test('a linked person can neither edit nor unlock', async () => {
  await openHistory(createHistory([], {lockedPreview: LOCKED_PREVIEW}), {isOwner: false});

  expect(screen.getByText('5 more results')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Edit|See the whole season/})).toBeNull();
});

test('deleting an athlete returns to the tabs', async () => {
  const {phone, athlete, navigation} = await openHistory(createHistory([]));
  phone.server.on(`DELETE /athletes/${athlete.id}`, {status: 204});
  await pressButtons('Edit Maya Okafor');
  await pressButtons('Delete athlete');
  serveRoster(phone, []);

  await pressButtons('Delete for good');

  expect(navigation.getRootState().routes.map(({name}) => name)).toEqual(['Tabs']);
});
