import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {listRingOpponents, saveNote} from '../../../test/opponents.ts';
import {createRing, finishRing, joinRing, toTestRing} from '../../../test/rings.ts';
import {useTestServer} from '../../../test/useTestServer.ts';
import {MAX_NOTE_COUNT} from '../../domain/index.ts';

const server = await useTestServer();

async function createFixture(names = ['Ava', 'Maya']) {
  const user = await server.createUser({plan: 'premium'});
  return {user, ring: await createRing(user, {names}), noteId: randomUUID()};
}

async function listNoteTexts(user, ring) {
  const competitors = await listRingOpponents(user, ring);
  return competitors.flatMap(({notes}) => notes).map(({text}) => text);
}

test('a repeated request keeps one unchanged note', async () => {
  const {user, ring, noteId} = await createFixture();
  const {body: note} = await saveNote(user, ring, 'Maya', 'Fast jab', noteId).expect(200);

  await saveNote(user, ring, 'Maya', 'Fast jab', noteId).expect(200);

  expect(await listRingOpponents(user, ring)).toEqual([
    {competitorId: ring.ids.Maya, opponentId: null, records: [], notes: [note], earlierNotes: []},
  ]);
});

test('new text under the same id replaces the note', async () => {
  const {user, ring, noteId} = await createFixture();
  await saveNote(user, ring, 'Maya', 'Fast jab', noteId).expect(200);

  await saveNote(user, ring, 'Maya', ' Leads left\nDrops guard ', noteId).expect(200);

  expect(await listNoteTexts(user, ring)).toEqual(['Leads left\nDrops guard']);
});

test('deleting can be repeated', async () => {
  const {user, ring, noteId} = await createFixture();
  await saveNote(user, ring, 'Maya', 'Fast jab', noteId).expect(200);

  await user.delete(`/notes/${noteId}`).expect(204);
  await user.delete(`/notes/${noteId}`).expect(204);

  expect(await listNoteTexts(user, ring)).toEqual([]);
});

test.each([
  ['500 emoji', 200, '🥋'.repeat(500)],
  ['501 letters', 422, 'a'.repeat(501)],
  ['only spaces', 422, '   '],
])('a note of %s answers %i', async (_description, expectedStatus, text) => {
  const {user, ring} = await createFixture();

  expect((await saveNote(user, ring, 'Maya', text)).status).toBe(expectedStatus);
});

test('a queued note is accepted after the ring closes', async () => {
  const {user, ring} = await createFixture();
  await finishRing(user, ring);

  await saveNote(user, ring, 'Maya', 'Fast jab').expect(200);

  expect(await listNoteTexts(user, ring)).toEqual(['Fast jab']);
});

test('a note on a removed competitor is refused', async () => {
  const {user, ring} = await createFixture();
  await saveNote(user, ring, 'Maya', 'Fast jab').expect(200);
  await user.delete(`/rings/${ring.id}/competitors/${ring.ids.Maya}`).expect(200);

  expect((await saveNote(user, ring, 'Maya', 'Tall')).body.code).toBe('competitor_not_found');
});

test('a note in a ring that the user cannot read is refused', async () => {
  const {ring} = await createFixture();
  const unrelatedUser = await server.createUser({plan: 'premium'});

  expect((await saveNote(unrelatedUser, ring, 'Maya', 'Tall')).body.code).toBe('ring_not_found');
});

test('a note past the account limit is refused', async () => {
  const {user, ring} = await createFixture();
  await server.knex.raw(
    "insert into notes select ?, gen_random_uuid(), ?, ?, 'Tall', now() from generate_series(1, ?)",
    [user.id, ring.id, ring.ids.Maya, MAX_NOTE_COUNT],
  );

  expect((await saveNote(user, ring, 'Maya', 'Tall')).body.code).toBe('too_many_notes');
});

test('a note is shown when that name is next met', async () => {
  const {user, ring} = await createFixture();
  await saveNote(user, ring, 'Maya', 'Fast jab').expect(200);

  const laterRing = await createRing(user, {names: ['Zoe', 'maya']});

  expect(await listRingOpponents(user, laterRing)).toMatchObject([
    {
      competitorId: laterRing.ids.maya,
      notes: [],
      earlierNotes: [{text: 'Fast jab', tournament: ring.tournament}],
    },
  ]);
});

test('a note on a placeholder follows them into the next event', async () => {
  const {user, ring} = await createFixture(['Competitor 1', 'Competitor 2']);
  await saveNote(user, ring, 'Competitor 2', 'Tall').expect(200);

  const {body} = await user.post(`/rings/${ring.id}/next-events`, {
    eventType: 'point_sparring',
    withdrawnIds: [],
  });

  const nextRing = toTestRing(body);
  expect(await listRingOpponents(user, nextRing)).toMatchObject([
    {competitorId: nextRing.ids['Competitor 2'], earlierNotes: [{text: 'Tall'}]},
  ]);
});

test('a note on a placeholder does not match that placeholder in another group', async () => {
  const names = ['Competitor 1', 'Competitor 2'];
  const {user, ring} = await createFixture(names);
  await saveNote(user, ring, 'Competitor 2', 'Tall').expect(200);

  expect(await listRingOpponents(user, await createRing(user, {names}))).toEqual([]);
});

test("another member's requests with the same id do not change the note", async () => {
  const {user, ring, noteId} = await createFixture();
  const member = await server.createUser({plan: 'premium'});
  await joinRing(member, ring, 'watcher').expect(200);
  await saveNote(user, ring, 'Maya', 'Fast jab', noteId).expect(200);

  await saveNote(member, ring, 'Maya', 'Tall', noteId).expect(200);
  await member.delete(`/notes/${noteId}`).expect(204);

  expect(await listNoteTexts(user, ring)).toEqual(['Fast jab']);
});
