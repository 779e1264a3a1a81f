import {describe, expect, it} from 'vitest';
import {
  createAthlete,
  createLink,
  linkUser,
  listAthletes,
  markAthlete,
  unmarkAthlete,
} from '../../../test/athletes.ts';
import {watchRing} from '../../../test/ringRequests.ts';
import {createRing, enterScore} from '../../../test/rings.ts';
import {useTestServer} from '../../../test/useTestServer.ts';
import {CLOSE_CODE_RECONNECT} from '../../realtime/connection.ts';

const server = await useTestServer();

/** `viewer` is linked to the athlete who competes as Ava, and is no member of the tournament. */
async function createLinkedRing() {
  const owner = await server.createUser({plan: 'premium'});
  const viewer = await server.createUser();
  const athleteId = await createAthlete(owner);
  const linkId = await linkUser(owner, athleteId, viewer);
  const ring = await createRing(owner);
  await markAthlete(owner, ring, 'Ava', athleteId).expect(204);
  return {owner, viewer, athleteId, linkId, ring};
}

type LinkedRing = Awaited<ReturnType<typeof createLinkedRing>>;

function watchLinkedRing({viewer, ring}: LinkedRing) {
  return watchRing(server.url, viewer, ring.id);
}

describe('a linked user', () => {
  it("finds the ring in the athlete's marks", async () => {
    const {viewer, ring} = await createLinkedRing();
    expect(await listAthletes(viewer)).toMatchObject([
      {isOwner: false, isEditable: false, marks: [{ringId: ring.id, competitorId: ring.ids.Ava}]},
    ]);
  });

  it('reads the ring without a role or its join code', async () => {
    const {viewer, ring} = await createLinkedRing();
    const response = await viewer.get(`/rings/${ring.id}`).expect(200);
    expect(response.body).toMatchObject({role: null, ring: {joinCode: null}});
  });

  it('receives live scores', async () => {
    const fixture = await createLinkedRing();
    const socket = await watchLinkedRing(fixture);
    await enterScore(fixture.owner, fixture.ring, 'Ava', [9.5, 9.6, 9.4]).expect(200);
    expect((await socket.receive('ring.events')).events[0]?.type).toBe('entry.added');
  });

  it('cannot score', async () => {
    const {viewer, ring} = await createLinkedRing();
    const response = await enterScore(viewer, ring, 'Ava', [9.5, 9.6, 9.4]);
    expect(response.body).toMatchObject({status: 403, code: 'not_scorer'});
  });

  it('cannot become a member without the code', async () => {
    const {viewer, ring} = await createLinkedRing();
    const response = await viewer.put(`/rings/${ring.id}/membership`, {role: 'watcher'});
    expect(response.body).toMatchObject({status: 403, code: 'join_code_required'});
  });

  it('cannot mark an own athlete', async () => {
    const {viewer, ring} = await createLinkedRing();
    const response = await markAthlete(viewer, ring, 'Maya', await createAthlete(viewer));
    expect(response.body).toMatchObject({status: 403, code: 'not_tournament_member'});
  });

  it('cannot read another ring of the tournament', async () => {
    const {owner, viewer, ring} = await createLinkedRing();
    const otherRing = await createRing(owner, {tournament: ring.tournament});
    const response = await viewer.get(`/rings/${otherRing.id}`);
    expect(response.body).toMatchObject({status: 404, code: 'ring_not_found'});
  });

  it("does not see the marks of the owner's other athletes", async () => {
    const {owner, viewer, ring, athleteId} = await createLinkedRing();
    await markAthlete(owner, ring, 'Maya', await createAthlete(owner)).expect(204);
    const response = await viewer.get(`/rings/${ring.id}/marks`);
    expect(response.body).toMatchObject({marks: [{athleteId, isOwner: false}]});
  });
});

it('gives no access to the recipient of a pending invitation', async () => {
  const {owner, athleteId, ring} = await createLinkedRing();
  const recipient = await server.createUser();
  await createLink(owner, recipient.email, athleteId);
  expect((await recipient.get(`/rings/${ring.id}`)).status).toBe(404);
});

it.each<[string, (fixture: LinkedRing) => Promise<unknown>]>([
  ['the owner removes the link', ({owner, linkId}) => owner.delete(`/links/${linkId}`)],
  ['the linked user removes the link', ({viewer, linkId}) => viewer.delete(`/links/${linkId}`)],
  ['the mark is removed', ({owner, ring}) => unmarkAthlete(owner, ring, 'Ava')],
  ['the athlete is deleted', ({owner, athleteId}) => owner.delete(`/athletes/${athleteId}`)],
  [
    'the competitor is removed',
    ({owner, ring}) => owner.delete(`/rings/${ring.id}/competitors/${ring.ids.Ava}`),
  ],
])('closes the socket and ends access when %s', async (_description, revokeAccess) => {
  const fixture = await createLinkedRing();
  const socket = await watchLinkedRing(fixture);
  await revokeAccess(fixture);
  expect(await socket.closed).toBe(CLOSE_CODE_RECONNECT);
  await fixture.viewer.get(`/rings/${fixture.ring.id}`).expect(404);
});
