import {act, screen} from '@testing-library/react-native';
import {createRing} from 'data/redux/ringCommands';
import {createAthlete, serveRoster} from '../../../test/athletes';
import {pressButton} from '../../../test/controls';
import {createProblem} from '../../../test/fakeHttp';
import {createFakePhone} from '../../../test/fakeServices';
import {advanceTime, renderApp} from '../../../test/render';
import {serveRingList, TOURNAMENT_NOON} from '../../../test/ringLists';
import {ScriptedRing} from '../../../test/scriptedRing';

let phone;

beforeEach(() => {
  jest.setSystemTime(TOURNAMENT_NOON);
  phone = createFakePhone();
});

function createClosedRing() {
  const ring = new ScriptedRing({names: ['Ava'], role: 'watcher'});
  ring.enterScore('Ava', [9.5, 9.5, 9.5]);
  ring.apply({type: 'closeRing'});
  return ring;
}

function createRingOnPhone(store) {
  const {ring, competitors} = new ScriptedRing().state;
  act(() => void store.dispatch(createRing({...ring, competitors})));
  return advanceTime();
}

test('explains the three actions when there is no ring', async () => {
  serveRingList(phone);
  await renderApp(phone);
  ['Create a ring', 'Join a ring', 'Practice first'].forEach(title =>
    expect(screen.getByText(title)).toBeOnTheScreen(),
  );
});

test('is titled with the tournament of the day', async () => {
  serveRingList(phone, new ScriptedRing());
  await renderApp(phone);
  expect(screen.getByRole('heading', {name: 'Spring Regional'})).toBeOnTheScreen();
});

test('updates a ring when a score arrives', async () => {
  const ring = new ScriptedRing();
  serveRingList(phone, ring);
  await renderApp(phone);
  await advanceTime();
  const events = ring.enterScore('Maya', [9.5, 9.6, 9.4]);
  act(() => phone.socketServer.push({type: 'ring.events', ringId: ring.id, events}));
  await advanceTime();
  expect(screen.getByRole('button', {name: /^Ring 14, .*1 of 4 scored$/})).toHaveTextContent(
    /28\.5/,
  );
});

test('opens the podium of a closed ring', async () => {
  serveRingList(phone, createClosedRing());
  const {navigation} = await renderApp(phone);
  await pressButton(/^Ring 14, .*Won by Ava$/);
  expect(navigation.getCurrentRoute().name).toBe('Podium');
});

test('drops a closed ring on the next day', async () => {
  serveRingList(phone, createClosedRing());
  jest.setSystemTime(new Date(2027, 2, 14, 8));
  await renderApp(phone);
  expect(screen.queryByRole('button', {name: /^Ring 14/})).toBeNull();
});

test.each([
  [20, 1],
  [21, 0],
])('on March %i lists %i ring that the user still scores from March 13', async (day, ringCount) => {
  serveRingList(phone, new ScriptedRing());
  jest.setSystemTime(new Date(2027, 2, day, 8));
  await renderApp(phone);
  expect(screen.queryAllByRole('button', {name: /^Ring 14/})).toHaveLength(ringCount);
});

test('shows cached rings after a restart while the server has not answered', async () => {
  serveRingList(phone, createClosedRing());
  const {stop} = await renderApp(phone);
  await advanceTime(5000);
  stop();
  screen.unmount();
  phone.server.on('GET /rings', () => new Promise(() => undefined));
  await renderApp(phone);
  expect(screen.getByRole('button', {name: /^Ring 14/})).toBeOnTheScreen();
});

test('lists a ring that was created offline', async () => {
  phone.socketServer.isReachable = false;
  const {store} = await renderApp(phone);
  await createRingOnPhone(store);
  expect(screen.getByRole('button', {name: /^Ring 14/})).toBeOnTheScreen();
  expect(screen.getByText('1 change saved on this phone')).toBeOnTheScreen();
});

test('leads to Unsent when a command was refused', async () => {
  serveRingList(phone);
  phone.server.on('POST /rings', createProblem(403, 'not_tournament_member'));
  const {store, navigation} = await renderApp(phone);
  await createRingOnPhone(store);
  await pressButton(/^1 change wasn’t saved/);
  expect(navigation.getCurrentRoute().name).toBe('Unsent');
});

test('loads the rings on Retry after an error', async () => {
  phone.server.on('GET /rings', createProblem(500, 'internal_error'));
  await renderApp(phone);
  serveRingList(phone, new ScriptedRing());
  await pressButton(/^Your rings didn’t load/);
  expect(screen.getByRole('button', {name: /^Ring 14/})).toBeOnTheScreen();
});

test('lists the athletes above the introduction', async () => {
  serveRingList(phone);
  serveRoster(phone, [createAthlete()]);
  await renderApp(phone);
  await advanceTime(100);
  expect(screen.getAllByText(/^(Maya Okafor|Create a ring)$/)[0]).toHaveTextContent('Maya Okafor');
});

test.each(['scorer', 'watcher'])('a ring of another day shows its date to a %s', async role => {
  const tournament = {id: 'nationals', name: 'Nationals', date: '2027-03-20'};
  serveRingList(phone, new ScriptedRing({tournament, role}));

  await renderApp(phone);
  await advanceTime();

  expect(screen.getByText(/^Mar 20 · /)).toBeOnTheScreen();
});
