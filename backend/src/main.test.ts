import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import {afterAll, describe, expect, onTestFinished, test, vi} from 'vitest';
import {createApiClient} from '../test/apiClient.ts';
import {findFreePorts} from '../test/freePorts.ts';
import {createSharedRing, getSnapshot, watchRing} from '../test/ringRequests.ts';
import {createRing, enterScore} from '../test/rings.ts';
import {useTestServer} from '../test/useTestServer.ts';

const POLL_OPTIONS = {timeout: 50_000, interval: 100};

// Supplies the database and the users that the production process shares.
const server = await useTestServer();
const clipDirectory = await mkdtemp(join(tmpdir(), 'ringtally-main-'));
afterAll(() => rm(clipDirectory, {recursive: true}));

async function spawnMain(variables) {
  const [port] = await findFreePorts(1);
  const child = spawn(process.execPath, ['--import', 'tsx', join(import.meta.dirname, 'main.ts')], {
    env: {
      DATABASE_URL: server.databaseUrl,
      PORT: String(port),
      SMTP_URL: server.inbox.url,
      MAIL_FROM: 'sign-in@ringtally.test',
      AUTH_SECRET: 's'.repeat(32),
      CLIP_DIRECTORY: clipDirectory,
      ...variables,
    },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  onTestFinished(() => child.kill('SIGKILL'));
  const exitCode = once(child, 'exit').then(([code]) => code);
  return {child, exitCode, url: `http://127.0.0.1:${port}`};
}

async function startMain(variables) {
  const main = await spawnMain(variables);
  await vi.waitFor(() => createApiClient(main.url).get('/health').expect(200), POLL_OPTIONS);
  return main;
}

async function isWaitingForLock() {
  const {rows} = await server.knex.raw(
    "select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rows.length > 0;
}

test.each([
  ['DATABASE_URL', undefined],
  ['SMTP_URL', undefined],
  ['MAIL_FROM', undefined],
  ['AUTH_SECRET', undefined],
  ['AUTH_SECRET', 'short'],
  ['CLIP_DIRECTORY', undefined],
])('the server refuses to start and names %s when it is %s', async (name, value) => {
  const {child, exitCode} = await spawnMain({[name]: value});
  expect(await text(child.stderr)).toContain(name);
  expect(await exitCode).toBe(1);
});

test('a server in Berlin returns the calendar date of a tournament unchanged', async () => {
  const {url} = await startMain({TZ: 'Europe/Berlin'});
  const user = createApiClient(url, (await server.createUser()).token);
  const tournament = {id: crypto.randomUUID(), name: 'Spring Regional', date: '2027-03-13'};

  const ring = await createRing(user, {tournament});

  expect(ring.tournament).toEqual(tournament);
  expect((await user.get('/rings?date=2027-03-13')).body.rings).toMatchObject([
    {ring: {tournament}},
  ]);
});

describe('SIGTERM', () => {
  /** Sends SIGTERM while a score waits for its ring's lock, then releases the lock. */
  async function terminateDuringScore() {
    const {child, exitCode, url} = await startMain();
    const {ring, scorer, watcher} = await createSharedRing(server);
    const socket = await watchRing(url, watcher, ring.id);
    const transaction = await server.knex.transaction();
    await transaction('rings').where({id: ring.id}).forUpdate();
    const scoreStatus = enterScore(createApiClient(url, scorer.token), ring, 'Ava', [9, 9, 9]).then(
      response => response.status,
    );
    await vi.waitUntil(isWaitingForLock, POLL_OPTIONS);

    child.kill('SIGTERM');
    const closeCode = await socket.closed;
    await transaction.commit();
    return {ring, scorer, closeCode, scoreStatus: await scoreStatus, exitCode: await exitCode};
  }

  test('closes the sockets with 1012', async () => {
    expect((await terminateDuringScore()).closeCode).toBe(1012);
  });

  test('lets a score in progress commit', async () => {
    const {ring, scorer, scoreStatus} = await terminateDuringScore();

    expect(scoreStatus).toBe(200);
    expect((await getSnapshot(scorer, ring.id)).entries).toHaveLength(1);
  });

  test('ends the process with exit code 0', async () => {
    expect((await terminateDuringScore()).exitCode).toBe(0);
  });
});
