import {describe, expect, test, vi} from 'vitest';
import {createSharedRing, watchRing} from '../../test/ringRequests.ts';
import {enterScore} from '../../test/rings.ts';
import {openTestSocket} from '../../test/testSocket.ts';
import {useTestServer} from '../../test/useTestServer.ts';
import {hashText} from '../hashing.ts';

const server = await useTestServer();
const {stores} = server.dependencies.database;

async function createWatchedRing() {
  const {ring, scorer, watcher} = await createSharedRing(server);
  const socket = await watchRing(server.url, watcher, ring.id);
  return {scorer, watcher, ring, socket};
}

async function terminateListenConnection() {
  const {rowCount} = await server.knex.raw(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'ringtally-listener'`);
  expect(rowCount).toBe(1);
}

// Each test changes the database without a signal, as if the signal were published during the outage.
describe('after the LISTEN connection is terminated', () => {
  test('a watcher receives the missed events on the same socket', async () => {
    const {scorer, ring, socket} = await createWatchedRing();
    vi.spyOn(server.services.ringChannels, 'publishEvents').mockImplementationOnce(() => undefined);
    const {body} = await enterScore(scorer, ring, 'Ava', [9, 9, 9]).expect(200);

    await terminateListenConnection();

    expect((await socket.receive('ring.events')).events).toEqual(body.events);
  });

  test('a session that was revoked meanwhile loses its socket', async () => {
    const {watcher, socket} = await createWatchedRing();
    await stores.auth.deleteSession(hashText(watcher.token));

    await terminateListenConnection();

    expect(await socket.closed).toBe(4401);
  });

  test('a watcher who lost access meanwhile is evicted from the ring', async () => {
    const {watcher, ring, socket} = await createWatchedRing();
    await server.knex('tournamentMembers').where({userId: watcher.id}).delete();

    await terminateListenConnection();

    expect(await socket.receive('error')).toMatchObject({code: 'ring_not_found', ringId: ring.id});
  });

  test('a socket receives user.updated', async () => {
    const {socket} = await createWatchedRing();

    await terminateListenConnection();

    expect((await socket.receive('user.updated')).topic).toBe('user');
  });
});

describe('a handshake', () => {
  test('is refused when its session signs out during the lookup', async () => {
    const user = await server.createUser();
    const earlierSocket = await openTestSocket(server.url, user.token);
    const {auth} = server.services;
    const session = await auth.findSession(user.token);
    vi.spyOn(auth, 'findSession').mockImplementationOnce(async () => {
      await auth.signOut(session);
      await earlierSocket.closed;
      return session;
    });

    await expect(openTestSocket(server.url, user.token)).rejects.toThrow('401');
  });
});
