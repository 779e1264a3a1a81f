import {api} from 'data/api';
import {createFakePhone} from '../../../test/fakeServices';
import {acceptEntries, runTimers, startApp} from '../../../test/runningApp';
import {ScriptedRing} from '../../../test/scriptedRing';
import {snapshotReceived} from './slices/rings';

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;
/** The longest names, of characters that take 3 bytes. */
const LARGE_NAMES = Array(128).fill('김'.repeat(80));

const testApi = api.injectEndpoints({
  endpoints: build => ({getTestPage: build.query({query: page => ({url: `/pages/${page}`})})}),
});

let phone, storage, ring, app;

beforeEach(async () => {
  phone = createFakePhone();
  storage = phone.services.storage;
  ring = new ScriptedRing().serve(phone);
  app = await startApp(phone);
  await app.openRing(ring);
  await runTimers(1000);
});

const getStoredBytes = key => Buffer.byteLength(phone.storedItems.get(key));

async function restartApp() {
  app.kill();
  app = await startApp(phone);
}

describe('two pending entries survive a restart and sync', () => {
  let getItem;

  beforeEach(async () => {
    getItem = storage.getItem;
    app.enterScore(ring, 'Ava', 9.1);
    app.enterScore(ring, 'Maya', 9.2);
    await runTimers();
    acceptEntries(phone, ring);
  });

  async function expectSyncAfterRestart() {
    await restartApp();
    await runTimers(7000);
    expect(ring.state.entries).toHaveLength(2);
    expect(app.listShownScores(ring)).toEqual([9.1, 9.2]);
    expect(app.listCommands()).toEqual([]);
  }

  test('regression case 11: when storage takes 6 s to load', async () => {
    storage.getItem = key => new Promise(resolve => setTimeout(() => resolve(getItem(key)), 6000));

    await expectSyncAfterRestart();
  });

  test('regression case 12: when the caches cannot be read', async () => {
    jest.spyOn(console, 'log').mockImplementation();
    storage.getItem = key =>
      /rings|api/.test(key) ? Promise.reject(new Error('Row too big')) : getItem(key);

    await expectSyncAfterRestart();
  });

  test('when the first read of the queue fails', async () => {
    storage.getItem = async key => {
      if (key !== 'persist:queue') {
        return getItem(key);
      }
      storage.getItem = getItem;
      throw new Error('The database is locked.');
    };

    await expectSyncAfterRestart();
  });
});

test('a confirmed entry is stored when the app enters the background, where timers stop', async () => {
  acceptEntries(phone, ring);
  app.enterScore(ring, 'Ava');
  await runTimers();

  phone.setForeground(false);
  await restartApp();

  expect(app.listShownScores(ring)).toEqual([9.5]);
});

test('the session token is never written to storage', async () => {
  await runTimers(2000);

  expect([...phone.storedItems.values()].join()).not.toContain('test-token');
});

describe('the ring cache, after many large rings are watched', () => {
  let watchedRings;

  beforeEach(async () => {
    watchedRings = Array.from(
      {length: 50},
      () => new ScriptedRing({names: LARGE_NAMES, role: 'watcher'}),
    );
    watchedRings.forEach(({snapshot}) => app.dispatch(snapshotReceived(snapshot)));
    await runTimers(1000);
    await restartApp();
  });

  test('regression case 12: stays below the size that Android can read', () => {
    expect(getStoredBytes('persist:rings')).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
  });

  test('drops the least recently updated first', () => {
    const {confirmed} = app.getState().rings;

    expect([watchedRings[0].id in confirmed, watchedRings[49].id in confirmed]).toEqual([
      false,
      true,
    ]);
  });

  test('keeps the open ring that the user scores', async () => {
    const scoredRing = new ScriptedRing({names: LARGE_NAMES});
    [scoredRing, ...watchedRings].forEach(({snapshot}) => app.dispatch(snapshotReceived(snapshot)));
    await runTimers(1000);

    await restartApp();

    expect(scoredRing.id in app.getState().rings.confirmed).toBe(true);
  });
});

describe('the query cache', () => {
  async function fetchPage(page, text) {
    phone.server.on(`GET /pages/${page}`, text === undefined ? 'network' : {body: {text}});
    app.dispatch(testApi.endpoints.getTestPage.initiate(page, {forceRefetch: true}));
    await runTimers(2000);
  }

  const getCachedPage = page => testApi.endpoints.getTestPage.select(page)(app.getState()).data;

  test('stays below the size that Android can read, and keeps the newest result', async () => {
    for (let page = 1; page <= 10; page += 1) {
      await fetchPage(page, '김'.repeat(100_000));
    }

    await restartApp();

    expect(getStoredBytes('persist:api')).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
    expect(getCachedPage(10)).toBeDefined();
  });

  test('keeps a result whose refetch failed', async () => {
    await fetchPage(1, 'cached');
    await fetchPage(1, undefined);

    await restartApp();

    expect(getCachedPage(1)).toEqual({text: 'cached'});
  });

  test('fetches a recent result again when it is first used after a restart', async () => {
    await fetchPage(1, 'cached');
    await restartApp();
    await runTimers(1000);
    phone.server.on('GET /pages/1', {body: {text: 'changed while the app was closed'}});

    app.dispatch(testApi.endpoints.getTestPage.initiate(1));
    await runTimers(1000);

    expect(getCachedPage(1)).toEqual({text: 'changed while the app was closed'});
  });

  test("does not take a captive portal's page for a result", async () => {
    await fetchPage(1, 'cached');
    phone.server.on('GET /pages/1', {body: '<h1>Welcome</h1>'});

    await app.dispatch(testApi.endpoints.getTestPage.initiate(1, {forceRefetch: true}));

    expect(getCachedPage(1)).toEqual({text: 'cached'});
  });
});
