import {v4 as generateUuid} from 'uuid';
import {createProblem} from '../../../test/fakeHttp';
import {createFakePhone} from '../../../test/fakeServices';
import STORED_VERSION_1 from '../../../test/fixtures/storedVersion1.json';
import {getEntriesRoute, runTimers, startApp} from '../../../test/runningApp';
import {ScriptedRing} from '../../../test/scriptedRing';
import {createRing, markAthlete, setRole, startNextEvent, submitRingAction} from './ringCommands';

// Phones hold this format. When a test here fails, add a migration and keep the fixture.

let mockUuidCount;
jest.mock('uuid', () => ({
  ...jest.requireActual('uuid'),
  v4: () => `00000000-0000-4000-8000-${String((mockUuidCount += 1)).padStart(12, '0')}`,
}));

const mapValues = (object, transform) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));

// redux-persist stores each slice as JSON whose fields are JSON strings again.
const encodeSlice = slice => JSON.stringify(mapValues(slice, field => JSON.stringify(field)));
const decodeSlice = text => mapValues(JSON.parse(text), field => JSON.parse(field));

const [RING_ID] = Object.keys(STORED_VERSION_1['persist:rings'].confirmed);

let phone;

beforeEach(() => {
  mockUuidCount = 100;
  jest.setSystemTime(new Date('2027-03-13T10:00:00Z'));
  phone = createFakePhone();
});

/** Leaves a confirmed entry, a refused entry and several kinds of pending command. */
async function createStoredState() {
  const ring = new ScriptedRing({names: ['Ava', 'Maya']}).serve(phone);
  ring.enterScore('Ava', [9.5, 9.6, 9.4]);
  const app = await startApp(phone);
  await app.openRing(ring);
  phone.server.on(getEntriesRoute(ring), createProblem(403, 'not_scorer'));
  app.enterScore(ring, 'Maya', 9.1);
  await runTimers();

  phone.server.on(getEntriesRoute(ring), 'network');
  app.enterScore(ring, 'Maya', 9.2);
  app.dispatch(
    submitRingAction(ring.id, {type: 'renameCompetitor', competitorId: ring.ids.Maya, name: 'Zoë'}),
  );
  app.dispatch(startNextEvent(ring.state.ring, {eventType: 'point_sparring', withdrawnIds: []}));
  app.dispatch(markAthlete(ring.id, ring.ids.Ava, generateUuid()));
  app.dispatch(setRole(ring.id, 'watcher'));
  app.dispatch(createRing(new ScriptedRing({names: ['Lily']}).draft));
  await runTimers(2000);
}

test('the app writes the queue, the rings and the session in version 1', async () => {
  await createStoredState();

  for (const [key, expectedSlice] of Object.entries(STORED_VERSION_1)) {
    expect(decodeSlice(phone.storedItems.get(key))).toEqual(expectedSlice);
  }
});

describe('a phone that holds version 1', () => {
  beforeEach(() => {
    for (const [key, slice] of Object.entries(STORED_VERSION_1)) {
      phone.storedItems.set(key, encodeSlice(slice));
    }
    phone.socketServer.isReachable = false;
  });

  test('shows its confirmed and pending entries with no server', async () => {
    const app = await startApp(phone);

    expect(app.listShownScores({id: RING_ID})).toEqual([9.5, 9.2]);
  });

  test('sends its pending commands in order, with their stored ids as keys', async () => {
    const {commands} = STORED_VERSION_1['persist:queue'];
    const {competitorId: mayaId} = commands[1].action;
    const {competitorId: avaId} = commands[4].action;
    const expectedRoutes = [
      `POST /rings/${RING_ID}/entries`,
      `PUT /rings/${RING_ID}/competitors/${mayaId}/name`,
      `POST /rings/${RING_ID}/next-events`,
      `PUT /rings/${RING_ID}/competitors/${avaId}/athlete`,
      `PUT /rings/${RING_ID}/membership`,
      'POST /rings',
    ];
    expectedRoutes.forEach(route => phone.server.on(route, {body: {events: []}}));
    phone.server.on('POST /rings', {body: new ScriptedRing().snapshot});

    await startApp(phone);

    const requests = phone.server.requests.filter(({headers}) => headers['Idempotency-Key']);
    expect(requests.map(({route}) => route)).toEqual(expectedRoutes);
    expect(requests.map(({headers}) => headers['Idempotency-Key'])).toEqual(
      commands.slice(1).map(({id}) => id),
    );
  });
});
