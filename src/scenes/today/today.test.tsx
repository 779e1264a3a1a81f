/** @jest-environment ./test/losAngelesEnvironment.ts */
import {screen} from '@testing-library/react-native';
import {pressButton} from '../../../test/controls';
import {createFakePhone, TEST_USER} from '../../../test/fakeServices';
import {advanceTime, renderApp} from '../../../test/render';
import {serveRingList, TOURNAMENT_NOON} from '../../../test/ringLists';
import {ScriptedRing} from '../../../test/scriptedRing';

const TODAY_TAB = {name: 'Tabs', params: {screen: 'Today'}};

beforeEach(() => jest.setSystemTime(TOURNAMENT_NOON));

async function openToday(rings, user = TEST_USER) {
  const phone = createFakePhone(user);
  serveRingList(phone, ...rings);
  const app = await renderApp(phone, TODAY_TAB);
  await advanceTime();
  return app;
}

function createEarlierRing() {
  const tournament = {id: 'winter', name: 'Winter Open', date: '2027-01-09'};
  return new ScriptedRing({tournament, label: 'Ring 3'});
}

test('regression case 15: March 13 is today in Los Angeles when it is March 14 in Berlin', async () => {
  jest.setSystemTime(new Date('2027-03-14T04:00:00Z'));
  expect(new Date().getHours()).toBe(20);
  await openToday([new ScriptedRing()]);
  expect(screen.getByText('Saturday, March 13')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /^Ring 14/})).toBeOnTheScreen();
});

test('follows the date across midnight', async () => {
  jest.setSystemTime(new Date(2027, 2, 13, 23, 59, 50));
  await openToday([new ScriptedRing()]);
  await advanceTime(15_000);
  await advanceTime();
  expect(screen.getByText('Sunday, March 14')).toBeOnTheScreen();
  expect(screen.getByText('No rings today')).toBeOnTheScreen();
});

test('groups the rings by tournament', async () => {
  const ring = new ScriptedRing();
  const tournament = {id: 'club', name: 'Club Cup', date: '2027-03-13'};
  await openToday([
    ring,
    new ScriptedRing({tournament, label: 'Ring 1'}),
    new ScriptedRing({tournament: ring.state.ring.tournament, label: 'Ring 15'}),
  ]);
  const texts = screen.getAllByText(/^(Ring \d+|Spring Regional|Club Cup)$/);
  expect(texts.map(text => text.props.children)).toEqual([
    'Spring Regional',
    'Ring 14',
    'Ring 15',
    'Club Cup',
    'Ring 1',
  ]);
});

test('opens a ring that the user does not follow', async () => {
  const ring = new ScriptedRing({role: null});
  const {navigation} = await openToday([ring]);
  await pressButton(/^Ring 14/);
  expect(navigation.getCurrentRoute()).toMatchObject({name: 'RingLive', params: {ringId: ring.id}});
});

test('offers Retry when nothing is cached and the server does not answer', async () => {
  await renderApp(createFakePhone(), TODAY_TAB);
  await advanceTime();
  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});

test('shows a free user the paywall for earlier days', async () => {
  const {navigation} = await openToday([createEarlierRing()]);
  await pressButton('Earlier days');
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Paywall',
    params: {reason: 'history'},
  });
});

test.each([
  ['premium', '2028-01-01T00:00:00Z'],
  ['lapsed', '2027-02-01T00:00:00Z'],
])('shows a %s user an earlier day', async (_planStatus, premiumUntil) => {
  await openToday([createEarlierRing()], {...TEST_USER, premiumUntil});
  await pressButton('Earlier days');
  await pressButton(/^Winter Open/);
  await advanceTime();
  expect(screen.getByRole('button', {name: /^Ring 3/})).toBeOnTheScreen();
});
