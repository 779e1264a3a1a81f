import {expect, it} from 'vitest';
import {
  createOwner,
  getHistory,
  listRingMarks,
  markAthlete,
  recordPlacement,
  unmarkAthlete,
  type TestOwner,
} from '../../../test/athletes.ts';
import {createRing, enterScore, finishRing} from '../../../test/rings.ts';
import {useTestServer} from '../../../test/useTestServer.ts';

const server = await useTestServer();

function listStoredKinds({athleteId}: TestOwner) {
  return server.knex('badges').where({athleteId}).orderBy('kind').pluck('kind');
}

async function getGoldAward(owner: TestOwner) {
  const {badges} = await getHistory(owner, owner.athleteId);
  return badges.find(({kind}) => kind === 'first_gold')?.award;
}

it('awards first gold when a ring closes with the athlete in 1st', async () => {
  const owner = await createOwner(server);
  const ring = await recordPlacement(owner, owner.athleteId, 1);
  expect((await getHistory(owner, owner.athleteId)).badges).toMatchObject([
    {kind: 'first_gold', count: 1, target: 1, award: {ringId: ring.id}},
    {kind: 'first_podium', count: 1, target: 1, award: {ringId: ring.id}},
    {kind: 'five_medals', count: 1, target: 5, award: null},
    {kind: 'season_ten_events', count: 1, target: 10, award: null},
  ]);
});

it('lists each badge in the marks of the ring that awarded it', async () => {
  const owner = await createOwner(server);
  const bronzeRing = await recordPlacement(owner, owner.athleteId, 3);
  const goldRing = await recordPlacement(owner, owner.athleteId, 1);
  expect(await listRingMarks(owner, bronzeRing)).toMatchObject([{badges: ['first_podium']}]);
  expect(await listRingMarks(owner, goldRing)).toMatchObject([{badges: ['first_gold']}]);
});

it('keeps the award unchanged at a second gold', async () => {
  const owner = await createOwner(server);
  await recordPlacement(owner, owner.athleteId, 1);
  const award = await getGoldAward(owner);
  await recordPlacement(owner, owner.athleteId, 1);
  expect(await getGoldAward(owner)).toEqual(award);
});

it('records badges on a free plan', async () => {
  const owner = await createOwner(server, 'free');
  await recordPlacement(owner, owner.athleteId, 2, '2020-03-14');
  expect(await listStoredKinds(owner)).toEqual(['first_podium']);
});

it('awards nothing to a no-show', async () => {
  const owner = await createOwner(server);
  const ring = await createRing(owner, {names: ['Ava', 'Maya']});
  await markAthlete(owner, ring, 'Ava', owner.athleteId).expect(204);
  await owner
    .put(`/rings/${ring.id}/competitors/${ring.ids.Ava}/withdrawal`, {isWithdrawn: true})
    .expect(200);
  await finishRing(owner, ring, ['Maya']);
  expect(await listStoredKinds(owner)).toEqual([]);
});

it('awards what is due for a mark set after closing', async () => {
  const owner = await createOwner(server);
  const ring = await createRing(owner);
  await finishRing(owner, ring);
  await markAthlete(owner, ring, 'Ava', owner.athleteId).expect(204);
  expect(await listStoredKinds(owner)).toEqual(['first_gold', 'first_podium']);
});

it('withdraws only the badge that a corrected mark no longer earns', async () => {
  const owner = await createOwner(server);
  const ring = await createRing(owner);
  await markAthlete(owner, ring, 'Ava', owner.athleteId).expect(204);
  await finishRing(owner, ring);
  await markAthlete(owner, ring, 'Maya', owner.athleteId).expect(204);
  expect(await listStoredKinds(owner)).toEqual(['first_podium']);
});

it('withdraws the badges of a removed mark', async () => {
  const owner = await createOwner(server);
  await unmarkAthlete(owner, await recordPlacement(owner, owner.athleteId, 1), 'Ava').expect(204);
  expect(await listStoredKinds(owner)).toEqual([]);
});

it('moves a badge to the next ring that earns it when a mark is removed', async () => {
  const owner = await createOwner(server);
  const firstRing = await recordPlacement(owner, owner.athleteId, 1);
  const secondRing = await recordPlacement(owner, owner.athleteId, 1);
  await unmarkAthlete(owner, firstRing, 'Ava').expect(204);
  expect(await getGoldAward(owner)).toMatchObject({ringId: secondRing.id});
});

it('awards every badge exactly once when ten rings close simultaneously', async () => {
  const owner = await createOwner(server);
  const ringIds: string[] = [];
  for (let index = 0; index < 10; index++) {
    const ring = await createRing(owner, {names: ['Ava']});
    await markAthlete(owner, ring, 'Ava', owner.athleteId).expect(204);
    await enterScore(owner, ring, 'Ava', [9.5, 9.5, 9.5]).expect(200);
    ringIds.push(ring.id);
  }
  await Promise.all(ringIds.map(id => owner.post(`/rings/${id}/close`, {}).expect(200)));
  expect(await listStoredKinds(owner)).toEqual([
    'first_gold',
    'first_podium',
    'five_medals',
    'season_ten_events',
  ]);
});

it('awards the badges when the mark and the close are simultaneous', async () => {
  const owner = await createOwner(server);
  const ring = await createRing(owner, {names: ['Ava']});
  await enterScore(owner, ring, 'Ava', [9.5, 9.5, 9.5]).expect(200);
  await Promise.all([
    owner.post(`/rings/${ring.id}/close`, {}).expect(200),
    markAthlete(owner, ring, 'Ava', owner.athleteId).expect(204),
  ]);
  expect(await listStoredKinds(owner)).toEqual(['first_gold', 'first_podium']);
});
