import {createProblem} from '../../../../test/fakeHttp';
import {createFakePhone} from '../../../../test/fakeServices';
import {
  acceptEntries,
  commitEntry,
  getEntriesRoute,
  runTimers,
  startApp,
} from '../../../../test/runningApp';
import {OTHER_SCORER_ID, ScriptedRing} from '../../../../test/scriptedRing';
import {selectIsOffline} from '../selectors';

const MAX_BACKOFF_MS = 8000;

let phone, ring, route, app;

beforeEach(async () => {
  phone = createFakePhone();
  ring = new ScriptedRing().serve(phone);
  route = getEntriesRoute(ring);
  app = await startApp(phone);
  await app.openRing(ring);
});

afterEach(() => jest.restoreAllMocks());

const countRequests = () => phone.server.listRequests(route).length;
const listServerScores = () => ring.state.entries.map(entry => entry.judgeScores[0]);

function dropResponses() {
  phone.server.on(route, request => {
    commitEntry(ring, request);
    return 'timeout';
  });
}

describe('order', () => {
  test('commands entered offline reach the server in order', async () => {
    [9.1, 9.2, 9.3].forEach(score => app.enterScore(ring, 'Ava', score));
    await runTimers(20_000);

    acceptEntries(phone, ring);
    await runTimers(MAX_BACKOFF_MS);

    expect(listServerScores()).toEqual([9.1, 9.2, 9.3]);
    expect(app.listCommands()).toEqual([]);
  });

  test('the second command waits for the response to the first', async () => {
    phone.server.on(route, () => new Promise(() => undefined));

    app.enterScore(ring, 'Ava');
    app.enterScore(ring, 'Maya');
    await runTimers(10_000);

    expect(countRequests()).toBe(1);
  });

  test('an entry is shown exactly once from submission to confirmation', async () => {
    acceptEntries(phone, ring);
    const shownCounts = new Set();
    app.enterScore(ring, 'Ava');
    app.subscribe(() => shownCounts.add(app.listShownScores(ring).length));

    await runTimers();
    phone.socketServer.push({type: 'ring.events', ringId: ring.id, events: ring.events});

    expect([...shownCounts]).toEqual([1]);
  });
});

describe('backoff', () => {
  test.each([
    [0, [250, 500, 1000, 2000, 4000, 4000]],
    [1, [500, 1000, 2000, 4000, 8000, 8000]],
  ])('doubles up to a limit when Math.random returns %d', async (randomValue, expectedDelays) => {
    jest.spyOn(Math, 'random').mockReturnValue(randomValue);
    const times = [];
    phone.server.on(route, () => {
      times.push(Date.now());
      return 'network';
    });

    app.enterScore(ring, 'Ava');
    await runTimers(30_000);

    expect(times.slice(1, 7).map((time, index) => time - times[index])).toEqual(expectedDelays);
  });

  test.each([
    ['a network change', () => phone.reportNetworkChange()],
    ['a return to the foreground', () => phone.setForeground(true)],
  ])('is ended by %s', async (_description, trigger) => {
    jest.spyOn(Math, 'random').mockReturnValue(1);
    phone.setForeground(false);
    phone.socketServer.isReachable = false;
    app.enterScore(ring, 'Ava');
    await runTimers(16_000);
    acceptEntries(phone, ring);

    trigger();
    await runTimers();

    expect(app.listCommands()).toEqual([]);
  });
});

describe('a failure that is not a refusal', () => {
  test.each([
    ['a 500', createProblem(500, 'internal_error')],
    ['a 429', createProblem(429, 'rate_limited')],
    ['a timeout', 'timeout'],
    ["a proxy's 502 page", {status: 502, body: '<h1>Bad Gateway</h1>'}],
    ["a captive portal's 403 page", {status: 403, body: '<h1>Sign in</h1>'}],
    ["a captive portal's 200 page", {body: '<h1>Welcome</h1>'}],
    ["a captive portal's empty 200", {body: ''}],
    ["a captive portal's JSON", {body: {captive: true}}],
  ])('%s keeps the command pending until the server accepts it', async (_description, response) => {
    phone.server.on(route, response);
    app.enterScore(ring, 'Ava');
    await runTimers(60_000);
    expect(app.listCommands()).toMatchObject([{refusalCode: null}]);

    acceptEntries(phone, ring);
    await runTimers(MAX_BACKOFF_MS);

    expect(listServerScores()).toEqual([9.5]);
    expect(app.listCommands()).toEqual([]);
  });
});

describe('a lost response', () => {
  test('regression case 7: the repeat after a restart has no second effect', async () => {
    dropResponses();
    app.enterScore(ring, 'Ava');
    await runTimers(1000);
    app.kill();
    phone.socketServer.isReachable = false;
    acceptEntries(phone, ring);

    app = await startApp(phone);

    expect(ring.events.filter(event => event.type === 'entry.added')).toHaveLength(1);
    expect(app.listShownScores(ring)).toEqual([9.5]);
    expect(app.listCommands()).toEqual([]);
  });

  test.each([
    ['events', () => ({type: 'ring.events', ringId: ring.id, events: ring.events})],
    ['snapshot', () => ({type: 'ring.snapshot', ringId: ring.id, snapshot: ring.snapshot})],
  ])("is replaced by the socket's %s", async (_description, createMessage) => {
    dropResponses();
    app.enterScore(ring, 'Ava');
    await runTimers();

    phone.socketServer.push(createMessage());
    await runTimers(MAX_BACKOFF_MS);

    expect(app.listCommands()).toEqual([]);
    expect(countRequests()).toBe(1);
    expect(selectIsOffline(app.getState())).toBe(false);
  });
});

describe('a response that follows missed events', () => {
  beforeEach(() => {
    acceptEntries(phone, ring);
    ring.enterScore('Maya', [9.1, 9.1, 9.1], {authorId: OTHER_SCORER_ID});
  });

  test('makes the app fetch the snapshot', async () => {
    app.enterScore(ring, 'Ava');
    await runTimers();

    expect(app.listShownScores(ring)).toEqual([9.1, 9.5]);
    expect(app.listCommands()).toEqual([]);
  });

  test.each([
    ['fails', 'network'],
    ['is not a snapshot', {body: {captive: true}}],
  ])('leaves the entry shown and pending while that fetch %s', async (_description, response) => {
    phone.server.on(`GET /rings/${ring.id}`, response);

    app.enterScore(ring, 'Ava');
    await runTimers(1000);

    expect(app.listShownScores(ring)).toEqual([9.5]);
    expect(app.listCommands()).toMatchObject([{refusalCode: null}]);
  });

  test('is not reported as refused when that fetch is refused', async () => {
    phone.server.on(`GET /rings/${ring.id}`, createProblem(404, 'ring_not_found'));

    app.enterScore(ring, 'Ava');
    await runTimers();

    expect(app.listCommands()).toEqual([]);
  });
});

describe('regression case 14: only the server decides whether the app is online', () => {
  test('the queue is sent after the network monitor reports a loss of connection', async () => {
    acceptEntries(phone, ring);
    phone.reportNetworkChange();

    app.enterScore(ring, 'Ava');
    await runTimers();

    expect(app.listCommands()).toEqual([]);
    expect(selectIsOffline(app.getState())).toBe(false);
  });

  test('entries stay pending when a network is reported but the server does not answer', async () => {
    app.enterScore(ring, 'Ava');

    phone.reportNetworkChange();
    await runTimers(60_000);

    expect(app.listCommands()).toMatchObject([{refusalCode: null}]);
    expect(selectIsOffline(app.getState())).toBe(true);
  });
});
