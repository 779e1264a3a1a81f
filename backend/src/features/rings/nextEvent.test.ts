import {randomUUID} from 'node:crypto';
import {v5 as deriveUuid} from 'uuid';
import {expect, test} from 'vitest';
import {
  createSharedRing,
  describeResponse,
  getSnapshot,
  sendAction,
} from '../../../test/ringRequests.ts';
import {createRing, enterScore, finishRing, joinRing, toTestRing} from '../../../test/rings.ts';
import {createNextRingDraft} from '../../domain/index.ts';
import {useTestServer} from '../../../test/useTestServer.ts';

const server = await useTestServer();
const WEAPONS = {eventType: 'weapons_traditional', withdrawnIds: []};

const startWeapons = (user, ring, fields) =>
  user.post(`/rings/${ring.id}/next-events`, {...WEAPONS, ...fields}).expect(200);

/** The next ring as a phone derives it without the server. */
async function deriveWeaponsRing(user, ring) {
  const {id, competitors} = createNextRingDraft(
    await getSnapshot(user, ring.id),
    WEAPONS,
    deriveUuid,
  );
  return toTestRing({ring: {id}, competitors});
}

test('two scorers who start the same event at once get one ring and both score it', async () => {
  const {ring, creator, scorer} = await createSharedRing(server);

  const [first, second] = await Promise.all([
    startWeapons(creator, ring),
    startWeapons(scorer, ring),
  ]);

  expect(first.body.role).toBe('scorer');
  expect(second.body).toEqual(first.body);
  expect((await getSnapshot(creator, ring.id)).ring.nextRings).toHaveLength(1);
});

test('scores that two scorers queued offline for the same next event meet in one ring', async () => {
  const {ring, creator, scorer} = await createSharedRing(server);
  const nextRing = await deriveWeaponsRing(creator, ring);

  await startWeapons(creator, ring);
  await enterScore(creator, nextRing, 'Ava', [9, 9, 9]).expect(200);
  await startWeapons(scorer, ring);
  await enterScore(scorer, nextRing, 'Zoe', [8, 8, 8]).expect(200);

  expect((await getSnapshot(creator, nextRing.id)).ranking).toHaveLength(2);
});

test("a free user's close is refused over a conflict, and the next event's scores still arrive", async () => {
  const {ring, creator, scorer} = await createSharedRing(server, {names: ['Ava']});
  const nextRing = await deriveWeaponsRing(creator, ring);
  await enterScore(scorer, ring, 'Ava', [8, 8, 8]).expect(200);

  const responses = [
    await enterScore(creator, ring, 'Ava', [9, 9, 9]),
    await sendAction(creator, ring.id, {type: 'closeRing'}),
    await startWeapons(creator, ring),
    await enterScore(creator, nextRing, 'Ava', [9, 9, 9]),
  ];

  expect(responses.map(describeResponse)).toEqual(['200', '409 conflict_open', '200', '200']);
});

test('a competitor whom only the second scorer knew of is added', async () => {
  const {ring, creator, scorer} = await createSharedRing(server, {names: ['Ava']});
  await startWeapons(creator, ring);
  await sendAction(scorer, ring.id, {
    type: 'addCompetitors',
    competitors: [{id: randomUUID(), name: 'Kim'}],
  }).expect(200);

  const {body} = await startWeapons(scorer, ring);

  expect(body.competitors.map(({name}) => name)).toEqual(['Ava', 'Kim']);
});

test('those who sit out start as withdrawn after a closed ring', async () => {
  const {ring, creator} = await createSharedRing(server, {names: ['Ava', 'Zoe']});
  await finishRing(creator, ring);
  const {body} = await startWeapons(creator, ring, {withdrawnIds: [ring.ids.Zoe]});
  expect(body.competitors.map(({status}) => status)).toEqual(['waiting', 'withdrawn']);
});

test('another scorer watches the new ring and holds its code', async () => {
  const {ring, creator, scorer} = await createSharedRing(server);
  const {body} = await startWeapons(creator, ring);
  expect(await getSnapshot(scorer, body.ring.id)).toMatchObject({
    role: 'watcher',
    ring: {joinCode: body.ring.joinCode},
  });
});

test('someone who watched without the code does not get the new one', async () => {
  const {ring, creator, watcher} = await createSharedRing(server);
  const visitor = await server.createUser();
  await joinRing(
    visitor,
    await createRing(watcher, {tournament: ring.tournament}),
    'watcher',
  ).expect(200);
  await visitor.put(`/rings/${ring.id}/membership`, {role: 'watcher'}).expect(200);

  const {body} = await startWeapons(creator, ring);

  expect(await getSnapshot(visitor, body.ring.id)).toMatchObject({
    role: 'watcher',
    ring: {joinCode: null},
  });
});

test('a repeat succeeds after it made a free user a watcher of the open source ring', async () => {
  const {ring, creator} = await createSharedRing(server);
  const commandId = randomUUID();
  const first = await startWeapons(creator, ring).set('Idempotency-Key', commandId);
  expect((await getSnapshot(creator, ring.id)).role).toBe('watcher');

  const second = await startWeapons(creator, ring).set('Idempotency-Key', commandId);

  expect(second.body).toEqual(first.body);
});
