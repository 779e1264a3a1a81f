import pg from 'pg';
import {afterEach, expect, test, vi} from 'vitest';
import {createFakePushSender} from '../../../dev/fakePushSender.ts';
import {createLink} from '../../../test/athletes.ts';
import {createRing, enterScore, finishRing, joinRing} from '../../../test/rings.ts';
import {openTestSocket} from '../../../test/testSocket.ts';
import {useTestServer} from '../../../test/useTestServer.ts';

const pushLines = [];
const pushSender = createFakePushSender(line => pushLines.push(line));
const server = await useTestServer({overrides: {pushSender}});
afterEach(() => vi.restoreAllMocks());

async function createClosableRing() {
  const scorer = await server.createUser();
  const ring = await createRing(scorer, {names: ['Ava']});
  await enterScore(scorer, ring, 'Ava', [9.5, 9.5, 9.5]).expect(200);
  return {ring, closeRing: () => scorer.post(`/rings/${ring.id}/close`, {})};
}

async function countClosingQueries(watcherCount) {
  const {ring, closeRing} = await createClosableRing();
  await server.knex.raw(
    `with watchers as (
      insert into users (id, email, display_name, push_token, notify_ring_close, notify_placement, notify_links)
      select gen_random_uuid(), gen_random_uuid() || '@example.com', '', 'token', true, true, true
      from generate_series(1, :watcherCount) returning id
    )
    insert into memberships (ring_id, user_id, role, has_join_code, joined_at)
    select :ringId, id, 'watcher', false, now() from watchers`,
    {watcherCount, ringId: ring.id},
  );
  const query = vi.spyOn(pg.Client.prototype, 'query');
  await closeRing().expect(200);
  // The job worker polls at its own times.
  const queryCount = query.mock.calls.filter(
    ([config]) => !(config.text ?? config).includes('graphile_worker'),
  ).length;
  query.mockRestore();
  const rows = await server.knex('notifications').where({ringId: ring.id});
  return {queryCount, notificationCount: rows.length};
}

test("a push reaches the user's socket", async () => {
  const [scorer, watcher] = [await server.createUser(), await server.createUser()];
  await watcher.patch('/users/me', {pushToken: 'token'}).expect(200);
  const ring = await createRing(scorer);
  await joinRing(watcher, ring, 'watcher').expect(200);
  const {socket} = await openTestSocket(server.url, watcher.token);
  const frames = [];
  socket.on('message', frame => frames.push(JSON.parse(frame)));

  await finishRing(scorer, ring);

  await expect.poll(() => frames).toContainEqual({type: 'user.updated', topic: 'notifications'});
});

test.each([
  ['token', 1],
  [null, 0],
])('a user with pushToken %s gets %i pushes', async (pushToken, expectedCount) => {
  const recipient = await server.createUser();
  await recipient.patch('/users/me', {pushToken}).expect(200);

  await createLink(await server.createUser(), recipient.email);

  expect(pushLines.filter(line => line.includes(recipient.id))).toHaveLength(expectedCount);
});

test('a close that rolls back leaves no notification', async () => {
  const {ring, closeRing} = await createClosableRing();
  vi.spyOn(pushSender, 'send').mockRejectedValueOnce(new Error('Injected failure'));

  await closeRing().expect(500);

  expect(await server.knex('notifications').where({ringId: ring.id})).toEqual([]);
});

test('closing makes as many queries for 2,000 watchers as for one', async () => {
  const {queryCount} = await countClosingQueries(1);

  expect(queryCount).toBeGreaterThan(0);
  expect(await countClosingQueries(2000)).toEqual({queryCount, notificationCount: 2001});
});
