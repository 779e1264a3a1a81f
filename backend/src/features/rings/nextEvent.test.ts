import {randomUUID} from 'node:crypto';
import {v5 as deriveUuid} from 'uuid';
import {describe, expect, test} from 'vitest';
import {
  createSharedRing,
  createTournamentMember,
  describeResponse,
  getSnapshot,
  sendAction,
} from '../../../test/ringRequests.ts';
import {createRing, enterScore, finishRing, joinRing, toTestRing} from '../../../test/rings.ts';
import {useTestServer} from '../../../test/useTestServer.ts';
import {createNextRingDraft} from '../../domain/index.ts';

const server = await useTestServer();
const FORMS = {eventType: 'forms_traditional', withdrawnIds: []};
const WEAPONS = {eventType: 'weapons_traditional', withdrawnIds: []};

const startNextEvent = (user, ring, choice) => user.post(`/rings/${ring.id}/next-events`, choice);
const startWeapons = (user, ring, fields) =>
  startNextEvent(user, ring, {...WEAPONS, ...fields}).expect(200);

/** The next ring as a phone derives it without the server. */
async function deriveNextRing(user, ring, choice) {
  const {id, competitors} = createNextRingDraft(
    await getSnapshot(user, ring.id),
    choice,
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

test('scores that two scorers queued offline for the same next event are ranked in one ring', async () => {
  const {ring, creator, scorer} = await createSharedRing(server);
  const nextRing = await deriveNextRing(creator, ring, WEAPONS);

  await startWeapons(creator, ring);
  await enterScore(creator, nextRing, 'Ava', [9, 9, 9]).expect(200);
  await startWeapons(scorer, ring);
  await enterScore(scorer, nextRing, 'Zoe', [8, 8, 8]).expect(200);

  expect((await getSnapshot(creator, nextRing.id)).ranking).toHaveLength(2);
});

test("a free user's close is refused over a conflict, and the next event's scores still arrive", async () => {
  const {ring, creator, scorer} = await createSharedRing(server, {names: ['Ava']});
  const nextRing = await deriveNextRing(creator, ring, WEAPONS);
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
  const {ring, creator} = await createSharedRing(server);
  const tournamentMember = await createTournamentMember(server, ring);
  await tournamentMember.put(`/rings/${ring.id}/membership`, {role: 'watcher'}).expect(200);

  const {body} = await startWeapons(creator, ring);

  expect(await getSnapshot(tournamentMember, body.ring.id)).toMatchObject({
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

test('a next ring cannot be its own next ring', async () => {
  const {ring, creator} = await createSharedRing(server);
  const {body} = await startWeapons(creator, ring);

  const response = await startNextEvent(creator, body.ring, WEAPONS);

  expect(describeResponse(response)).toBe('409 duplicate_id');
});

test('an event whose ring was deleted can be started again', async () => {
  const {ring, creator} = await createSharedRing(server);
  await finishRing(creator, ring);
  const {body} = await startWeapons(creator, ring);
  await creator.delete(`/rings/${body.ring.id}`).expect(204);

  await startWeapons(creator, ring);

  await creator.get(`/rings/${body.ring.id}`).expect(200);
});

describe("the first ring's event type, chosen by a scorer who knows only a later ring", () => {
  async function joinSecondRing() {
    const [creator, lateScorer] = [await server.createUser(), await server.createUser()];
    const firstRing = await createRing(creator, {eventType: FORMS.eventType});
    await finishRing(creator, firstRing);
    const secondRing = toTestRing((await startWeapons(creator, firstRing)).body);
    await joinRing(lateScorer, secondRing, 'scorer').expect(200);
    return {lateScorer, firstRing, secondRing};
  }

  test('is accepted with the scores that were queued behind it', async () => {
    const {lateScorer, secondRing} = await joinSecondRing();
    const nextRing = await deriveNextRing(lateScorer, secondRing, FORMS);

    await startNextEvent(lateScorer, secondRing, FORMS).expect(200);
    await enterScore(lateScorer, nextRing, 'Ava', [9, 9, 9]).expect(200);

    expect((await getSnapshot(lateScorer, nextRing.id)).ranking).toMatchObject([{total: 27}]);
  });

  test('leaves the first ring unchanged', async () => {
    const {lateScorer, firstRing, secondRing} = await joinSecondRing();
    const snapshot = await getSnapshot(lateScorer, firstRing.id);

    await startNextEvent(lateScorer, secondRing, FORMS).expect(200);

    expect(await getSnapshot(lateScorer, firstRing.id)).toEqual(snapshot);
  });
});
