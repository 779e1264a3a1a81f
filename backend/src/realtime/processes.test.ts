import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {createApiClient} from '../../test/apiClient.ts';
import {watchRing} from '../../test/ringRequests.ts';
import {createRing, enterScore, joinRing} from '../../test/rings.ts';
import {openTestSocket} from '../../test/testSocket.ts';
import {useTestServer} from '../../test/useTestServer.ts';

const first = await useTestServer();
const second = await useTestServer({databaseUrl: first.databaseUrl});

const callSecond = user => createApiClient(second.url, user.token);

/** A ring made on the first server, with a watcher whose socket is on the second. */
async function createWatchedRing(options = {}) {
  const [scorer, watcher] = [await first.createUser(), await first.createUser()];
  const ring = await createRing(scorer, options);
  await joinRing(watcher, ring, 'watcher').expect(200);
  const socket = await watchRing(second.url, watcher, ring.id);
  return {scorer, watcher, ring, socket};
}

describe('two servers on one database', () => {
  it('deliver concurrent scores posted to both, once and in order', async () => {
    const names = Array.from({length: 24}, (_, index) => `Competitor ${index}`);
    const {scorer, ring, socket} = await createWatchedRing({names});

    const responses = await Promise.all(
      names.map((name, index) =>
        enterScore(index % 2 ? scorer : callSecond(scorer), ring, name, [9, 9, index / 10]),
      ),
    );

    const expectedEvents = responses
      .flatMap(({body}) => body.events)
      .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
    const events = [];
    while (events.length < expectedEvents.length) {
      events.push(...(await socket.receive('ring.events')).events);
    }
    expect(events).toEqual(expectedEvents);
  });

  it('apply a command sent to both at once only once', async () => {
    const {scorer, ring} = await createWatchedRing();
    const body = {id: randomUUID(), competitorId: ring.ids.Ava, round: 0, judgeScores: [9, 9, 9]};

    const [left, right] = await Promise.all(
      [scorer, callSecond(scorer)].map(client =>
        client.post(`/rings/${ring.id}/entries`, body).set('Idempotency-Key', body.id).expect(200),
      ),
    );

    expect(right.body).toEqual(left.body);
  });

  it("close the other's socket on sign-out", async () => {
    const {watcher, socket} = await createWatchedRing();
    await watcher.delete('/auth/session').expect(204);
    expect(await socket.closed).toBe(4401);
  });

  it("send user.updated to the other's socket", async () => {
    const {watcher, socket} = await createWatchedRing();
    await createRing(watcher);
    expect((await socket.receive('user.updated')).topic).toBe('rings');
  });

  it("tell the other's watchers that a ring was deleted", async () => {
    const {scorer, ring, socket} = await createWatchedRing();
    await scorer.delete(`/rings/${ring.id}`).expect(204);
    expect(await socket.receive('error')).toMatchObject({code: 'ring_not_found', ringId: ring.id});
  });

  it('relay live bout points', async () => {
    const {scorer, ring, socket} = await createWatchedRing({eventType: 'point_sparring'});
    const sides = {redId: ring.ids.Ava, blueId: ring.ids.Zoe, redPoints: 2, bluePoints: 1};
    const bout = {roundNo: 1, isThirdPlace: false, ...sides};

    (await openTestSocket(first.url, scorer.token)).send({
      type: 'bout.points',
      ringId: ring.id,
      bout,
    });

    expect(await socket.receive('bout.points')).toMatchObject({authorId: scorer.id, bout});
  });

  it('share the limit on sign-in codes', async () => {
    const body = {email: `${randomUUID()}@example.com`};
    await Promise.all(
      Array.from({length: 10}, () => first.anonymous.post('/auth/request', body).expect(204)),
    );
    expect((await second.anonymous.post('/auth/request', body)).status).toBe(429);
  });

  it('share the limit on wrong join codes', async () => {
    const user = await first.createUser();
    const body = {joinCode: 'AAAAAA', role: 'watcher'};
    await Promise.all(Array.from({length: 10}, () => user.post('/memberships', body).expect(404)));
    expect((await callSecond(user).post('/memberships', body)).status).toBe(429);
  });
});
