import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {createAthlete, createOwner, markAthlete, unmarkAthlete} from '../../../test/athletes.ts';
import {
  createSharedRing,
  getOpponentId,
  listOpponentNames,
  listOpponents,
  listRingOpponents,
} from '../../../test/opponents.ts';
import {createRing, finishRing, recordBout} from '../../../test/rings.ts';
import {openTestSocket} from '../../../test/testSocket.ts';
import {useTestServer} from '../../../test/useTestServer.ts';

const server = await useTestServer();
const createTournament = date => ({id: randomUUID(), name: 'Regional', date});

describe('saving opponents', () => {
  test("includes the named competitors of the athlete's rings only", async () => {
    const owner = await createOwner(server);
    await createSharedRing(owner, ['Maya', 'Competitor 3']);
    await createRing(owner, {names: ['Priya', 'Zoe']});

    expect(await listOpponentNames(owner)).toEqual(['Maya']);
  });

  test('matches spellings of one name across tournaments', async () => {
    const owner = await createOwner(server);
    await createSharedRing(owner, ['Zoë Kim'], {tournament: createTournament('2026-11-07')});
    await createSharedRing(owner, ['zoe kim'], {tournament: createTournament('2026-09-12')});

    expect(await listOpponents(owner)).toMatchObject([
      {name: 'Zoë Kim', rank: '1st Degree', lastSeen: '2026-11-07', headToHead: {ringCount: 2}},
    ]);
  });

  test("excludes the owner's other athletes", async () => {
    const owner = await createOwner(server);
    const ring = await createSharedRing(owner, ['Maya', 'Zoe']);

    await markAthlete(owner, ring, 'Maya', await createAthlete(owner)).expect(204);

    expect(await listOpponentNames(owner)).toEqual(['Zoe']);
  });

  test.each([
    ['Maya', ['Zoe']],
    ['Ava', []],
  ])('after %s withdraws leaves %j', async (name, expectedNames) => {
    const owner = await createOwner(server);
    const ring = await createSharedRing(owner, ['Maya', 'Zoe']);

    await owner
      .put(`/rings/${ring.id}/competitors/${ring.ids[name]}/withdrawal`, {isWithdrawn: true})
      .expect(200);

    expect(await listOpponentNames(owner)).toEqual(expectedNames);
  });

  test('includes a ring that is marked after closing', async () => {
    const owner = await createOwner(server);
    const ring = await createRing(owner, {names: ['Ava', 'Maya']});
    await finishRing(owner, ring);

    await markAthlete(owner, ring, 'Ava', owner.athleteId).expect(204);

    expect(await listOpponentNames(owner)).toEqual(['Maya']);
  });

  test('includes rings from before an upgrade', async () => {
    const owner = await createOwner(server, 'free');
    await createSharedRing(owner, ['Maya']);

    await server.setPlan(owner.id, 'premium');

    expect(await listOpponentNames(owner)).toEqual(['Maya']);
  });

  test('follows a corrected name', async () => {
    const owner = await createOwner(server);
    const ring = await createSharedRing(owner, ['Mya']);
    await listOpponents(owner);

    await owner.put(`/rings/${ring.id}/competitors/${ring.ids.Mya}/name`, {name: 'Maya'});

    expect(await listOpponentNames(owner)).toEqual(['Maya']);
  });

  test('deletes the rows that a wrong mark created', async () => {
    const owner = await createOwner(server);
    const ring = await createSharedRing(owner, ['Maya']);
    await listOpponents(owner);

    await unmarkAthlete(owner, ring, 'Ava').expect(204);
    await listOpponents(owner);

    expect(await server.knex('opponents').where({ownerId: owner.id})).toEqual([]);
  });

  test('gives simultaneous requests the same opponent', async () => {
    const owner = await createOwner(server);
    await createSharedRing(owner, ['Maya']);

    const [first, second] = await Promise.all([listOpponents(owner), listOpponents(owner)]);

    expect(first).toEqual(second);
  });
});

describe('shared results', () => {
  test("show places and bouts from the athlete's side, newest first", async () => {
    const owner = await createOwner(server);
    const forms = await createSharedRing(owner, ['Maya']);
    await finishRing(owner, forms, ['Maya', 'Ava']);
    const sparring = await createSharedRing(owner, ['Maya'], {eventType: 'point_sparring'});
    await recordBout(owner, sparring, 1, ['Maya', 3], ['Ava', 5]).expect(200);

    const {body} = await owner.get(`/opponents/${await getOpponentId(owner, 'Maya')}`).expect(200);

    expect(body.results).toMatchObject([
      {athletePlace: null, bouts: [{isWin: true, athletePoints: 5, opponentPoints: 3}]},
      {athletePlace: 2, athleteTotal: 28.8, opponentPlace: 1, opponentTotal: 28.9, bouts: []},
    ]);
  });

  test('count a corrected bout once', async () => {
    const owner = await createOwner(server);
    const ring = await createSharedRing(owner, ['Maya'], {eventType: 'point_sparring'});
    await recordBout(owner, ring, 1, ['Maya', 3], ['Ava', 5]).expect(200);

    await recordBout(owner, ring, 1, ['Maya', 5], ['Ava', 3]).expect(200);

    expect(await listOpponents(owner)).toMatchObject([
      {headToHead: {boutWinCount: 0, boutLossCount: 1}},
    ]);
  });

  test('give each athlete a record of their own', async () => {
    const owner = await createOwner(server);
    const ring = await createSharedRing(owner, ['Maya', 'Zoe']);
    await markAthlete(owner, ring, 'Zoe', await createAthlete(owner, {name: 'Zoe'})).expect(204);
    await finishRing(owner, ring);

    const {body} = await owner.get(`/opponents/${await getOpponentId(owner, 'Maya')}`).expect(200);

    expect(body.records).toMatchObject([
      {athleteId: owner.athleteId, headToHead: {aheadCount: 1, behindCount: 0}},
      {athleteName: 'Zoe', headToHead: {aheadCount: 0, behindCount: 1}},
    ]);
  });

  test("are announced to the owner's phones when the ring closes", async () => {
    const owner = await createOwner(server);
    const ring = await createSharedRing(owner, ['Maya']);
    const socket = await openTestSocket(server.url, owner.token);
    const frames = [];
    socket.socket.on('message', frame => frames.push(JSON.parse(frame)));

    await finishRing(owner, ring);

    await expect.poll(() => frames).toContainEqual({type: 'user.updated', topic: 'opponents'});
  });
});

describe("a ring's opponents", () => {
  test('include a known name that is added to a live ring', async () => {
    const owner = await createOwner(server);
    await finishRing(owner, await createSharedRing(owner, ['Maya']));
    const ring = await createRing(owner, {names: ['Priya', 'Zoe']});
    const competitor = {id: randomUUID(), name: 'MAYA'};

    await owner.post(`/rings/${ring.id}/competitors`, {competitors: [competitor]}).expect(200);

    expect(await listRingOpponents(owner, ring)).toMatchObject([
      {
        competitorId: competitor.id,
        opponentId: await getOpponentId(owner, 'Maya'),
        records: [{athleteId: owner.athleteId, headToHead: {ringCount: 1, aheadCount: 1}}],
      },
    ]);
  });

  test('have no record at a first meeting', async () => {
    const owner = await createOwner(server);
    const ring = await createSharedRing(owner, ['Maya']);

    expect(await listRingOpponents(owner, ring)).toMatchObject([
      {competitorId: ring.ids.Maya, records: []},
    ]);
  });
});
