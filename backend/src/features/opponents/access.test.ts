import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {createOwner, linkUser} from '../../../test/athletes.ts';
import {
  createSharedRing,
  listOpponentNames,
  listOpponents,
  listRingOpponents,
  saveNote,
} from '../../../test/opponents.ts';
import {useTestServer} from '../../../test/useTestServer.ts';

const server = await useTestServer();

const REQUESTS = {
  listOpponents: user => user.get('/opponents'),
  listRingOpponents: (user, {ring}) => user.get(`/rings/${ring.id}/opponents`),
  getOpponent: (user, {path}) => user.get(path),
  renameOpponent: (user, {path}) => user.patch(path, {name: 'Maya Chen'}),
  mergeOpponent: (user, {path, duplicateId}) => user.post(`${path}/merge`, {duplicateId}),
  deleteOpponent: (user, {path}) => user.delete(path),
  saveNote: (user, {ring, noteId}) => saveNote(user, ring, 'Maya', 'Slow start', noteId),
  deleteNote: (user, {noteId}) => user.delete(`/notes/${noteId}`),
};

async function createFixture() {
  const owner = await createOwner(server);
  const ring = await createSharedRing(owner, ['Maya', 'Mya']);
  const noteId = randomUUID();
  await saveNote(owner, ring, 'Maya', 'Fast jab', noteId).expect(200);
  const [opponent, duplicate] = await listOpponents(owner);
  return {owner, ring, noteId, path: `/opponents/${opponent.id}`, duplicateId: duplicate.id};
}

test.each(Object.keys(REQUESTS))('%s is refused for a free user', async operationId => {
  const fixture = await createFixture();
  await server.setPlan(fixture.owner.id, 'free');

  const {body} = await REQUESTS[operationId](fixture.owner, fixture);

  expect(body).toMatchObject({status: 403, code: 'premium_required'});
});

test.each([
  ['listOpponents', 200],
  ['listRingOpponents', 200],
  ['getOpponent', 200],
  ['deleteOpponent', 204],
  ['deleteNote', 204],
  ['renameOpponent', 403],
  ['mergeOpponent', 403],
  ['saveNote', 403],
])('after a lapse %s answers %i', async (operationId, expectedStatus) => {
  const fixture = await createFixture();
  await server.setPlan(fixture.owner.id, 'lapsed');

  const {status} = await REQUESTS[operationId](fixture.owner, fixture);

  expect(status).toBe(expectedStatus);
});

test('a lapsed user has the opponents of rings from before the lapse only', async () => {
  const owner = await createOwner(server);
  await createSharedRing(owner, ['Maya']);
  server.advanceClock(60_000);
  await server.setPlan(owner.id, 'lapsed');

  await createSharedRing(owner, ['Zoe'], {switchRing: true});

  expect(await listOpponentNames(owner)).toEqual(['Maya']);
});

test.each([
  'getOpponent',
  'renameOpponent',
  'mergeOpponent',
  'deleteOpponent',
  'listRingOpponents',
])('%s answers 404 to an unrelated premium user', async operationId => {
  const fixture = await createFixture();

  const {status} = await REQUESTS[operationId](await createOwner(server), fixture);

  expect(status).toBe(404);
});

test("a linked premium user sees none of the owner's opponents or notes", async () => {
  const {owner, ring} = await createFixture();
  const linkedUser = await server.createUser({plan: 'premium'});
  await linkUser(owner, owner.athleteId, linkedUser);

  expect(await listOpponents(linkedUser)).toEqual([]);
  expect(await listRingOpponents(linkedUser, ring)).toEqual([]);
});
