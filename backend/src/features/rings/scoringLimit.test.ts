import {describe, expect, test} from 'vitest';
import {createSharedRing, describeResponse} from '../../../test/ringRequests.ts';
import {createRing, createRingBody, finishRing, joinRing} from '../../../test/rings.ts';
import {useTestServer} from '../../../test/useTestServer.ts';

const server = await useTestServer();
const organizer = await server.createUser({plan: 'premium'});
const otherRings = await Promise.all(Array.from({length: 4}, () => createRing(organizer)));
const [otherRing] = otherRings;

async function listScoredRingIds(user) {
  const {body} = await user.get('/rings').expect(200);
  return body.rings.filter(({role}) => role === 'scorer').map(({ring}) => ring.id);
}

describe.each([
  ['free', '403 scoring_limit'],
  ['lapsed', '403 scoring_limit'],
  ['premium', '200'],
])('a %s scorer of an open ring', (plan, expectedResponse) => {
  async function createScorer() {
    const user = await server.createUser({plan});
    await createRing(user);
    return user;
  }

  test(`gets ${expectedResponse} on joining a second ring`, async () => {
    const response = await joinRing(await createScorer(), otherRing, 'scorer');
    expect(describeResponse(response)).toBe(expectedResponse);
  });

  test(`gets ${expectedResponse} on creating a second ring`, async () => {
    const response = await (await createScorer()).post('/rings', createRingBody());
    expect(describeResponse(response)).toBe(expectedResponse);
  });
});

test('a ring refused at the limit is not created', async () => {
  const {scorer} = await createSharedRing(server);
  const body = createRingBody();
  await scorer.post('/rings', body).expect(403);
  expect(await server.knex('rings').where({id: body.id})).toEqual([]);
});

test('a free scorer watches any number of rings', async () => {
  const {scorer} = await createSharedRing(server);
  await Promise.all(otherRings.map(ring => joinRing(scorer, ring, 'watcher').expect(200)));
  expect((await scorer.get('/rings')).body.rings).toHaveLength(5);
});

test('the limit applies to a watcher who starts scoring', async () => {
  const {scorer} = await createSharedRing(server);
  await joinRing(scorer, otherRing, 'watcher').expect(200);
  const response = await scorer.put(`/rings/${otherRing.id}/membership`, {role: 'scorer'});
  expect(describeResponse(response)).toBe('403 scoring_limit');
});

test('joining the scored ring again is not a second ring', async () => {
  const {ring, scorer} = await createSharedRing(server);
  await joinRing(scorer, ring, 'scorer').expect(200);
});

test('a closed ring no longer counts', async () => {
  const {ring, scorer} = await createSharedRing(server);
  await finishRing(scorer, ring);
  await joinRing(scorer, otherRing, 'scorer').expect(200);
});

test('switching on join makes the user a watcher of the old ring', async () => {
  const {ring, scorer} = await createSharedRing(server);
  await scorer
    .post('/memberships', {joinCode: otherRing.joinCode, role: 'scorer', switchRing: true})
    .expect(200);
  expect(await listScoredRingIds(scorer)).toEqual([otherRing.id]);
  expect((await scorer.get(`/rings/${ring.id}`)).body.role).toBe('watcher');
});

test('switching on create leaves only the new ring scored', async () => {
  const {scorer} = await createSharedRing(server);
  const {id} = await createRing(scorer, {switchRing: true});
  expect(await listScoredRingIds(scorer)).toEqual([id]);
});

test('switchRing leaves a premium user scoring both rings', async () => {
  const user = await server.createUser({plan: 'premium'});
  await createRing(user);
  await createRing(user, {switchRing: true});
  expect(await listScoredRingIds(user)).toHaveLength(2);
});

test.each([false, true])(
  'simultaneous joins with switchRing %s leave one scored ring',
  async switchRing => {
    const user = await server.createUser();
    await Promise.all(
      otherRings.map(({joinCode}) =>
        user.post('/memberships', {joinCode, role: 'scorer', switchRing}),
      ),
    );
    expect(await listScoredRingIds(user)).toHaveLength(1);
  },
);
