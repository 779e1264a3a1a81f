import {describe, expect, it} from 'vitest';
import {
  createAthlete,
  createAthleteBody,
  linkUser,
  listAthletes,
  listLinks,
  recordPlacement,
} from '../../../test/athletes.ts';
import {openTestSocket} from '../../../test/testSocket.ts';
import {useTestServer} from '../../../test/useTestServer.ts';
import {MAX_ATHLETE_COUNT} from '../../domain/index.ts';

const server = await useTestServer();

async function createLinkedAthlete() {
  const [owner, viewer] = [await server.createUser(), await server.createUser()];
  const id = await createAthlete(owner);
  await linkUser(owner, id, viewer);
  return {owner, viewer, id};
}

async function createLapsedOwner() {
  const owner = await server.createUser({plan: 'premium'});
  const oldestId = await createAthlete(owner);
  const newestId = await createAthlete(owner, {name: 'Nora'});
  await server.setPlan(owner.id, 'lapsed');
  return {owner, oldestId, newestId};
}

describe('adding an athlete', () => {
  it('stores the profile with a normalized name', async () => {
    const owner = await server.createUser();
    const body = createAthleteBody({name: '  Zoe   Martínez '});
    await owner.post('/athletes', body).expect(200);
    expect(await listAthletes(owner)).toMatchObject([
      {...body, name: 'Zoe Martínez', ownerId: owner.id, isOwner: true, isEditable: true},
    ]);
  });

  it('returns the same athlete for a repeated request, even at the free limit', async () => {
    const owner = await server.createUser();
    const body = createAthleteBody();
    const first = await owner.post('/athletes', body).expect(200);
    await owner.post('/athletes', body).expect(200, first.body);
  });

  it("refuses the id of another user's athlete", async () => {
    const id = await createAthlete(await server.createUser());
    const response = await (await server.createUser()).post('/athletes', createAthleteBody({id}));
    expect(response.body).toMatchObject({status: 409, code: 'duplicate_id'});
  });

  it.each([
    [{name: '   '}, 'invalid_name'],
    [{birthYear: 14}, 'invalid_birth_year'],
    [{birthYear: new Date().getFullYear() + 1}, 'invalid_birth_year'],
  ])('refuses %j with %s', async (fields, code) => {
    const response = await (await server.createUser()).post('/athletes', createAthleteBody(fields));
    expect(response.body).toMatchObject({status: 422, code});
  });

  it.each(['free', 'lapsed'] as const)('refuses a second athlete on a %s plan', async plan => {
    const owner = await server.createUser({plan});
    await createAthlete(owner);
    const response = await owner.post('/athletes', createAthleteBody());
    expect(response.body).toMatchObject({status: 403, code: 'athlete_limit'});
  });

  it('enforces the free limit under simultaneous requests', async () => {
    const owner = await server.createUser();
    const responses = await Promise.all(
      Array.from({length: 6}, () => owner.post('/athletes', createAthleteBody())),
    );
    expect(responses.map(({status}) => status).sort()).toEqual([200, 403, 403, 403, 403, 403]);
  });

  it('enforces the premium limit under simultaneous requests', async () => {
    const owner = await server.createUser({plan: 'premium'});
    await server.knex('athletes').insert(
      Array.from({length: MAX_ATHLETE_COUNT - 1}, () => ({
        ...createAthleteBody(),
        ownerId: owner.id,
        createdAt: new Date(),
      })),
    );
    const responses = await Promise.all(
      Array.from({length: 3}, () => owner.post('/athletes', createAthleteBody())),
    );
    expect(responses.filter(({ok}) => !ok).map(({body}) => body.code)).toEqual([
      'too_many_athletes',
      'too_many_athletes',
    ]);
  });
});

describe('editing an athlete', () => {
  it('changes only the given fields', async () => {
    const owner = await server.createUser();
    const id = await createAthlete(owner);
    await owner.patch(`/athletes/${id}`, {rank: 'degree_2'}).expect(200);
    expect(await listAthletes(owner)).toMatchObject([{name: 'Ava Lindqvist', rank: 'degree_2'}]);
  });

  it("tells a linked user's phones to fetch athletes again", async () => {
    const {owner, viewer, id} = await createLinkedAthlete();
    const socket = await openTestSocket(server.url, viewer.token);
    await owner.patch(`/athletes/${id}`, {rank: 'degree_2'}).expect(200);
    expect(await socket.receive('user.updated')).toMatchObject({topic: 'athletes'});
  });

  it.each(['patch', 'delete'] as const)('refuses %s by a linked user', async method => {
    const {viewer, id} = await createLinkedAthlete();
    const body = method === 'patch' ? {name: 'Changed'} : undefined;
    const response = await viewer[method](`/athletes/${id}`, body);
    expect(response.body).toMatchObject({status: 404, code: 'athlete_not_found'});
  });
});

describe('deleting an athlete', () => {
  it('deletes their marks and badges', async () => {
    const owner = await server.createUser();
    const athleteId = await createAthlete(owner);
    await recordPlacement(owner, athleteId, 1);
    await owner.delete(`/athletes/${athleteId}`).expect(204);
    expect(await server.knex('athleteMarks').where({athleteId})).toEqual([]);
    expect(await server.knex('badges').where({athleteId})).toEqual([]);
  });

  it('leaves the ring unchanged', async () => {
    const owner = await server.createUser();
    const athleteId = await createAthlete(owner);
    const ring = await recordPlacement(owner, athleteId, 1);
    const previousResponse = await owner.get(`/rings/${ring.id}`);
    await owner.delete(`/athletes/${athleteId}`).expect(204);
    await owner.get(`/rings/${ring.id}`).expect(200, previousResponse.body);
  });

  it('removes their links', async () => {
    const {owner, viewer, id} = await createLinkedAthlete();
    await owner.delete(`/athletes/${id}`).expect(204);
    expect(await listLinks(viewer)).toEqual([]);
  });
});

describe('after a lapse', () => {
  it('lists every athlete, with only the oldest editable', async () => {
    const {owner, oldestId, newestId} = await createLapsedOwner();
    expect(await listAthletes(owner)).toMatchObject([
      {id: oldestId, isEditable: true},
      {id: newestId, isEditable: false},
    ]);
  });

  it('edits the oldest athlete', async () => {
    const {owner, oldestId} = await createLapsedOwner();
    const response = await owner.patch(`/athletes/${oldestId}`, {name: 'Ava L.'});
    expect(response.body).toMatchObject({name: 'Ava L.'});
  });

  it('refuses to edit another athlete', async () => {
    const {owner, newestId} = await createLapsedOwner();
    const response = await owner.patch(`/athletes/${newestId}`, {name: 'Nora L.'});
    expect(response.body).toMatchObject({status: 403, code: 'premium_lapsed'});
  });

  it('deletes a read-only athlete', async () => {
    const {owner, oldestId, newestId} = await createLapsedOwner();
    await owner.delete(`/athletes/${newestId}`).expect(204);
    expect(await listAthletes(owner)).toMatchObject([{id: oldestId}]);
  });

  it('makes the next athlete editable when the oldest is deleted', async () => {
    const {owner, oldestId, newestId} = await createLapsedOwner();
    await owner.delete(`/athletes/${oldestId}`).expect(204);
    expect(await listAthletes(owner)).toMatchObject([{id: newestId, isEditable: true}]);
  });
});
