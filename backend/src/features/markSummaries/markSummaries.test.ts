import {describe, expect, test} from 'vitest';
import {createOwner, getHistory, markAthlete, unmarkAthlete} from '../../../test/athletes.ts';
import {
  createSharedRing,
  getOpponentId,
  listOpponentNames,
  listOpponents,
  listRingOpponents,
} from '../../../test/opponents.ts';
import {createRing, finishRing, recordBout} from '../../../test/rings.ts';
import {useTestServer} from '../../../test/useTestServer.ts';

const postgresServer = await useTestServer();
const servers = [
  {name: 'PostgreSQL', server: postgresServer},
  {name: 'the in-memory server', server: await useTestServer({isInMemory: true})},
];

describe.each(servers)('a summarized ring on $name', ({server}) => {
  test('enters History when it closes', async () => {
    const owner = await createOwner(server);
    const ring = await createSharedRing(owner, ['Maya']);
    await getHistory(owner, owner.athleteId);

    await finishRing(owner, ring);

    expect((await getHistory(owner, owner.athleteId)).results).toMatchObject([{place: 1}]);
  });

  test('follows a mark that moves to another competitor', async () => {
    const owner = await createOwner(server);
    const ring = await createSharedRing(owner, ['Maya']);
    await finishRing(owner, ring);
    await getHistory(owner, owner.athleteId);

    await markAthlete(owner, ring, 'Maya', owner.athleteId).expect(204);

    expect((await getHistory(owner, owner.athleteId)).results).toMatchObject([{place: 2}]);
    expect(await listOpponentNames(owner)).toEqual(['Ava']);
  });

  test('follows a placeholder that is named after closing', async () => {
    const owner = await createOwner(server);
    const ring = await createSharedRing(owner, ['Competitor 2'], {eventType: 'point_sparring'});
    await recordBout(owner, ring, 1, ['Ava', 5], ['Competitor 2', 3]).expect(200);
    await owner.post(`/rings/${ring.id}/close`, {}).expect(200);
    await getHistory(owner, owner.athleteId);

    await owner
      .put(`/rings/${ring.id}/competitors/${ring.ids['Competitor 2']}/name`, {name: 'Maya'})
      .expect(200);

    expect((await getHistory(owner, owner.athleteId)).results).toMatchObject([
      {bouts: [{opponentName: 'Maya'}]},
    ]);
  });

  test("counts in a ring's record under a merged spelling", async () => {
    const owner = await createOwner(server);
    await createSharedRing(owner, ['Maya']);
    await createSharedRing(owner, ['Mya']);
    const duplicateId = await getOpponentId(owner, 'Mya');
    await owner.post(`/opponents/${await getOpponentId(owner, 'Maya')}/merge`, {duplicateId});

    const ring = await createRing(owner, {names: ['Maya', 'Zoe']});

    expect(await listRingOpponents(owner, ring)).toMatchObject([
      {records: [{headToHead: {ringCount: 2}}]},
    ]);
  });

  test('keeps its opponents through a request for another opponent', async () => {
    const owner = await createOwner(server);
    await createSharedRing(owner, ['Maya', 'Priya']);
    await createSharedRing(owner, ['Zoe']);
    const opponents = await listOpponents(owner);

    await owner.get(`/opponents/${await getOpponentId(owner, 'Maya')}`).expect(200);

    expect(await listOpponents(owner)).toEqual(opponents);
  });
});

test('the summary is deleted with its mark', async () => {
  const owner = await createOwner(postgresServer);
  const ring = await createSharedRing(owner, ['Maya']);
  await listOpponents(owner);

  await unmarkAthlete(owner, ring, 'Ava').expect(204);

  expect(await postgresServer.knex('markSummaries').where({ringId: ring.id})).toEqual([]);
});

test('History answers while a transaction is deleting an unsummarized mark', async () => {
  const owner = await createOwner(postgresServer);
  const ring = await createSharedRing(owner, ['Maya']);

  const history = await postgresServer.knex.transaction(async transaction => {
    await transaction('athleteMarks').where({ringId: ring.id}).delete();
    return getHistory(owner, owner.athleteId);
  });

  expect(history.results).toEqual([]);
});
