import {describe, expect, test} from 'vitest';
import {createSharedRing, watchRing} from '../../../test/ringRequests.ts';
import {createRing, enterScore, finishRing} from '../../../test/rings.ts';
import {useTestServers} from '../../../test/useTestServer.ts';

const servers = await useTestServers();

describe.each(servers)('a ring on $name', ({server}) => {
  test("a scorer's entry reaches a watcher's socket", async () => {
    const {ring, scorer, watcher} = await createSharedRing(server);
    const socket = await watchRing(server.url, watcher, ring.id);

    await enterScore(scorer, ring, 'Maya', [9.5, 9.6, 9.4]).expect(200);

    const {events} = await socket.receive('ring.events');
    expect(events).toMatchObject([
      {type: 'entry.added'},
      {type: 'ranking.updated', ranking: [{competitorId: ring.ids.Maya, place: 1, total: 28.5}]},
    ]);
  });

  test('a closed ring is listed with its winner', async () => {
    const scorer = await server.createUser();
    const ring = await createRing(scorer);

    await finishRing(scorer, ring, ['Zoe', 'Ava', 'Maya', 'Priya']);

    const {body} = await scorer.get(`/rings?date=${ring.tournament.date}`).expect(200);
    expect(body.rings).toMatchObject([
      {ring: {status: 'closed'}, leaders: [{name: 'Zoe', place: 1}, {name: 'Ava'}, {name: 'Maya'}]},
    ]);
  });

  test('the next event keeps the watchers', async () => {
    const {ring, scorer, watcher} = await createSharedRing(server);

    const {body} = await scorer
      .post(`/rings/${ring.id}/next-events`, {eventType: 'point_sparring', withdrawnIds: []})
      .expect(200);

    expect((await watcher.get(`/rings/${body.ring.id}`)).body).toMatchObject({
      role: 'watcher',
      ring: {format: 'bracket'},
    });
  });
});
