import {describe, expect, test} from 'vitest';
import {createApiClient} from '../../test/apiClient.ts';
import {createEmail} from '../../test/emails.ts';
import {
  createRepeatableCommand,
  createSharedRing,
  receiveEventsUntil,
  watchRing,
} from '../../test/ringRequests.ts';
import {createRing, enterScore} from '../../test/rings.ts';
import {openTestSocket} from '../../test/testSocket.ts';
import {useTestServer} from '../../test/useTestServer.ts';

const firstServer = await useTestServer();
const secondServer = await useTestServer({databaseUrl: firstServer.databaseUrl});

const createSecondServerClient = user => createApiClient(secondServer.url, user.token);

/** A ring made on the first server, with a watcher whose socket is on the second. */
async function createWatchedRing(options = {}) {
  const sharedRing = await createSharedRing(firstServer, options);
  const socket = await watchRing(secondServer.url, sharedRing.watcher, sharedRing.ring.id);
  return {...sharedRing, socket};
}

describe('two servers on one database', () => {
  test('deliver concurrent scores posted to both, once and in order', async () => {
    const names = Array.from({length: 24}, (_, index) => `Competitor ${index}`);
    const {scorer, ring, socket} = await createWatchedRing({names});

    const responses = await Promise.all(
      names.map((name, index) =>
        enterScore(index % 2 ? scorer : createSecondServerClient(scorer), ring, name, [
          9,
          9,
          index / 10,
        ]),
      ),
    );

    const expectedEvents = responses
      .flatMap(({body}) => body.events)
      .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
    expect(await receiveEventsUntil(socket, expectedEvents.length)).toEqual(expectedEvents);
  });

  test('apply a command sent to both at once only once', async () => {
    const {scorer, ring} = await createWatchedRing();
    const {sendCommand} = createRepeatableCommand(ring);

    const [left, right] = await Promise.all(
      [scorer, createSecondServerClient(scorer)].map(client => sendCommand(client).expect(200)),
    );

    expect(right.body).toEqual(left.body);
  });

  test("close the other's socket on sign-out", async () => {
    const {watcher, socket} = await createWatchedRing();
    await watcher.delete('/auth/session').expect(204);
    expect(await socket.closed).toBe(4401);
  });

  test("send user.updated to the other's socket", async () => {
    const {watcher, socket} = await createWatchedRing();
    await createRing(watcher);
    expect((await socket.receive('user.updated')).topic).toBe('rings');
  });

  test("send ring_not_found to the other's sockets when a ring is deleted", async () => {
    const {creator, ring, socket} = await createWatchedRing();
    await creator.delete(`/rings/${ring.id}`).expect(204);
    expect(await socket.receive('error')).toMatchObject({code: 'ring_not_found', ringId: ring.id});
  });

  test('relay live bout points', async () => {
    const {scorer, ring, socket} = await createWatchedRing({eventType: 'point_sparring'});
    const sides = {redId: ring.ids.Ava, blueId: ring.ids.Zoe, redPoints: 2, bluePoints: 1};
    const bout = {roundNo: 1, isThirdPlace: false, ...sides};

    (await openTestSocket(firstServer.url, scorer.token)).send({
      type: 'bout.points',
      ringId: ring.id,
      bout,
    });

    expect(await socket.receive('bout.points')).toMatchObject({authorId: scorer.id, bout});
  });

  test('share the limit on sign-in codes', async () => {
    const body = {email: createEmail()};
    await Promise.all(
      Array.from({length: 10}, () => firstServer.anonymous.post('/auth/request', body).expect(204)),
    );
    expect((await secondServer.anonymous.post('/auth/request', body)).status).toBe(429);
  });

  test('share the limit on wrong join codes', async () => {
    const user = await firstServer.createUser();
    const body = {joinCode: 'AAAAAA', role: 'watcher'};
    await Promise.all(Array.from({length: 10}, () => user.post('/memberships', body).expect(404)));
    expect((await createSecondServerClient(user).post('/memberships', body)).status).toBe(429);
  });
});
