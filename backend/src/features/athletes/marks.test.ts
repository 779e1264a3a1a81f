import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {
  createAthlete,
  getToday,
  listAthletes,
  listRingMarks,
  markAthlete,
  recordPlacement,
  unmarkAthlete,
} from '../../../test/athletes.ts';
import {createRing, enterScore, joinRing, toTestRing} from '../../../test/rings.ts';
import {openTestSocket} from '../../../test/testSocket.ts';
import {useTestServer} from '../../../test/useTestServer.ts';

const server = await useTestServer();

/** `owner` watches the ring and has marked Ava. */
async function createMarkedRing() {
  const scorer = await server.createUser();
  const owner = await server.createUser({plan: 'premium'});
  const ring = await createRing(scorer);
  await joinRing(owner, ring, 'watcher').expect(200);
  const athleteId = await createAthlete(owner);
  await markAthlete(owner, ring, 'Ava', athleteId).expect(204);
  return {scorer, owner, ring, athleteId};
}

describe('setting a mark', () => {
  it("lists a watcher's mark under the athlete", async () => {
    const {owner, ring} = await createMarkedRing();
    const [athlete] = await listAthletes(owner);
    expect(athlete?.marks).toEqual([
      {
        ringId: ring.id,
        competitorId: ring.ids.Ava,
        ringStatus: 'open',
        date: getToday(),
        place: null,
      },
    ]);
  });

  it('has no second effect when repeated', async () => {
    const {owner, ring, athleteId} = await createMarkedRing();
    await markAthlete(owner, ring, 'Ava', athleteId).expect(204);
    expect(await listRingMarks(owner, ring)).toHaveLength(1);
  });

  it('moves the athlete to another competitor of the ring', async () => {
    const {owner, ring, athleteId} = await createMarkedRing();
    await markAthlete(owner, ring, 'Maya', athleteId).expect(204);
    expect(await listRingMarks(owner, ring)).toMatchObject([
      {competitorId: ring.ids.Maya, athleteId},
    ]);
  });

  it("replaces the competitor's athlete", async () => {
    const {owner, ring} = await createMarkedRing();
    const athleteId = await createAthlete(owner, {name: 'Nora'});
    await markAthlete(owner, ring, 'Ava', athleteId).expect(204);
    expect(await listRingMarks(owner, ring)).toMatchObject([
      {competitorId: ring.ids.Ava, athleteId},
    ]);
  });

  it('stores a separate mark per user on one competitor', async () => {
    const {scorer, owner, ring, athleteId} = await createMarkedRing();
    const scorerAthleteId = await createAthlete(scorer);
    await markAthlete(scorer, ring, 'Ava', scorerAthleteId).expect(204);
    expect(await listRingMarks(owner, ring)).toMatchObject([{athleteId}]);
    expect(await listRingMarks(scorer, ring)).toMatchObject([{athleteId: scorerAthleteId}]);
  });

  it("never puts the athlete's id in another member's snapshot or events", async () => {
    const {scorer, ring, athleteId} = await createMarkedRing();
    await enterScore(scorer, ring, 'Ava', [9.5, 9.5, 9.5]).expect(200);
    const socket = await openTestSocket(server.url, scorer.token);
    socket.send({type: 'ring.join', ringId: ring.id, lastSequenceNumber: 0});
    const snapshot = await scorer.get(`/rings/${ring.id}`).expect(200);
    expect(snapshot.text + JSON.stringify(await socket.receive('ring.events'))).not.toContain(
      athleteId,
    );
  });

  it("refuses another user's athlete", async () => {
    const {scorer, ring, athleteId} = await createMarkedRing();
    const response = await markAthlete(scorer, ring, 'Maya', athleteId);
    expect(response.body).toMatchObject({status: 404, code: 'athlete_not_found'});
  });

  it('refuses a user outside the tournament', async () => {
    const {ring} = await createMarkedRing();
    const unrelatedUser = await server.createUser();
    const response = await markAthlete(
      unrelatedUser,
      ring,
      'Ava',
      await createAthlete(unrelatedUser),
    );
    expect(response.body).toMatchObject({status: 404, code: 'ring_not_found'});
  });

  it('refuses an unknown competitor', async () => {
    const {owner, ring, athleteId} = await createMarkedRing();
    const response = await markAthlete(
      owner,
      {...ring, ids: {Hana: randomUUID()}},
      'Hana',
      athleteId,
    );
    expect(response.body).toMatchObject({status: 422, code: 'competitor_not_found'});
  });

  it('refuses an athlete who is read-only after a lapse', async () => {
    const {owner, ring} = await createMarkedRing();
    const athleteId = await createAthlete(owner, {name: 'Nora'});
    await server.setPlan(owner.id, 'lapsed');
    const response = await markAthlete(owner, ring, 'Maya', athleteId);
    expect(response.body).toMatchObject({status: 403, code: 'premium_lapsed'});
  });
});

describe('removing a mark', () => {
  it('succeeds when repeated', async () => {
    const {owner, ring} = await createMarkedRing();
    await unmarkAthlete(owner, ring, 'Ava').expect(204);
    await unmarkAthlete(owner, ring, 'Ava').expect(204);
    expect(await listRingMarks(owner, ring)).toEqual([]);
  });

  it("keeps another user's mark", async () => {
    const {scorer, owner, ring} = await createMarkedRing();
    await unmarkAthlete(scorer, ring, 'Ava').expect(204);
    expect(await listRingMarks(owner, ring)).toHaveLength(1);
  });

  it('follows the removal of the competitor', async () => {
    const {scorer, owner, ring} = await createMarkedRing();
    await scorer.delete(`/rings/${ring.id}/competitors/${ring.ids.Ava}`).expect(200);
    expect(await listRingMarks(owner, ring)).toEqual([]);
  });

  it('follows the deletion of the ring', async () => {
    const {scorer, owner, ring} = await createMarkedRing();
    await scorer.delete(`/rings/${ring.id}`).expect(204);
    expect(await listAthletes(owner)).toMatchObject([{marks: []}]);
  });
});

describe('Next event', () => {
  it("carries over a watcher's mark", async () => {
    const {scorer, owner, ring, athleteId} = await createMarkedRing();
    const response = await scorer
      .post(`/rings/${ring.id}/next-events`, {eventType: 'weapons_traditional', withdrawnIds: []})
      .expect(200);
    const nextRing = toTestRing(response.body);
    expect(await listRingMarks(owner, nextRing)).toMatchObject([
      {competitorId: nextRing.ids.Ava, athleteId},
    ]);
  });

  it('keeps a corrected mark when a second scorer starts the same event', async () => {
    const {scorer, owner, ring, athleteId} = await createMarkedRing();
    const choice = {eventType: 'weapons_traditional', withdrawnIds: []};
    const nextRing = toTestRing((await scorer.post(`/rings/${ring.id}/next-events`, choice)).body);
    await markAthlete(owner, nextRing, 'Maya', athleteId).expect(204);
    await joinRing(owner, ring, 'scorer').expect(200);
    await owner.post(`/rings/${ring.id}/next-events`, choice).expect(200);
    expect(await listRingMarks(owner, nextRing)).toMatchObject([{competitorId: nextRing.ids.Maya}]);
  });
});

describe('the marks in the athlete list', () => {
  it('include the place in a ring that closed today', async () => {
    const owner = await server.createUser();
    await recordPlacement(owner, await createAthlete(owner), 2);
    expect(await listAthletes(owner)).toMatchObject([{marks: [{ringStatus: 'closed', place: 2}]}]);
  });

  it('omit closed rings of earlier tournaments', async () => {
    const owner = await server.createUser({plan: 'premium'});
    await recordPlacement(owner, await createAthlete(owner), 1, '2020-03-14');
    expect(await listAthletes(owner)).toMatchObject([{marks: []}]);
  });
});
