import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {
  createAthlete,
  createLink,
  linkUser,
  listAthletes,
  listLinks,
} from '../../../test/athletes.ts';
import {openTestSocket} from '../../../test/testSocket.ts';
import {useTestServer} from '../../../test/useTestServer.ts';
import {LINK_CREATION_LIMIT} from './creationService.ts';

const server = await useTestServer();

async function createParties() {
  const owner = await server.createUser({displayName: 'Karin L.', plan: 'premium'});
  const viewer = await server.createUser({displayName: 'Sam T.'});
  return {owner, viewer, athleteId: await createAthlete(owner)};
}

describe('an invitation', () => {
  it('shows the sender, but not the athlete, until it is accepted', async () => {
    const {owner, viewer, athleteId} = await createParties();
    await createLink(owner, viewer.email, athleteId);
    const otherParty = {email: owner.email, displayName: 'Karin L.'};
    expect(await listLinks(viewer)).toMatchObject([
      {status: 'pending', isSender: false, otherParty, athleteId: null, athleteName: null},
    ]);
  });

  it('shares the athlete once accepted', async () => {
    const {owner, viewer, athleteId} = await createParties();
    await linkUser(owner, athleteId, viewer);
    expect(await listAthletes(viewer)).toMatchObject([{id: athleteId, isOwner: false}]);
  });

  it('shows the owner who accepted it', async () => {
    const {owner, viewer, athleteId} = await createParties();
    await linkUser(owner, athleteId, viewer);
    expect(await listLinks(owner)).toMatchObject([
      {status: 'accepted', relationship: 'instructor', otherParty: {displayName: 'Sam T.'}},
    ]);
  });

  it('waits for the address to sign in', async () => {
    const {owner, athleteId} = await createParties();
    const email = `${randomUUID()}@example.com`;
    const {id} = await createLink(owner, ` ${email.toUpperCase()} `, athleteId);
    expect(await listLinks(await server.createUser({email}))).toMatchObject([{id}]);
  });

  it('returns the accepted link when it is sent again', async () => {
    const {owner, viewer, athleteId} = await createParties();
    const id = await linkUser(owner, athleteId, viewer);
    expect(await createLink(owner, viewer.email, athleteId)).toMatchObject({
      id,
      status: 'accepted',
    });
  });

  it('is separate for each athlete', async () => {
    const {owner, viewer, athleteId} = await createParties();
    await createLink(owner, viewer.email, athleteId);
    await createLink(owner, viewer.email, await createAthlete(owner));
    expect(await listLinks(viewer)).toHaveLength(2);
  });

  it('cannot be sent by a linked user', async () => {
    const {owner, viewer, athleteId} = await createParties();
    await linkUser(owner, athleteId, viewer);
    const response = await viewer.post('/links', {
      email: 'a@example.com',
      relationship: 'self',
      athleteId,
    });
    expect(response.body).toMatchObject({status: 404, code: 'athlete_not_found'});
  });

  it('is refused for an athlete who is read-only after a lapse', async () => {
    const {owner, viewer} = await createParties();
    const athleteId = await createAthlete(owner);
    await server.setPlan(owner.id, 'lapsed');
    const response = await owner.post('/links', {
      email: viewer.email,
      relationship: 'self',
      athleteId,
    });
    expect(response.body).toMatchObject({status: 403, code: 'premium_lapsed'});
  });
});

describe('a request', () => {
  it('shares only the athlete whom the owner picks', async () => {
    const {owner, viewer} = await createParties();
    const athleteId = await createAthlete(owner, {name: 'Nora'});
    const {id} = await createLink(viewer, owner.email);
    await owner.post(`/links/${id}/accept`, {athleteId}).expect(200);
    expect(await listAthletes(viewer)).toMatchObject([{name: 'Nora'}]);
  });

  it('cannot be accepted without an athlete', async () => {
    const {owner, viewer} = await createParties();
    const {id} = await createLink(viewer, owner.email);
    const response = await owner.post(`/links/${id}/accept`, {});
    expect(response.body).toMatchObject({status: 422, code: 'athlete_required'});
  });

  it("cannot be accepted with another user's athlete", async () => {
    const {viewer, athleteId} = await createParties();
    const recipient = await server.createUser();
    const {id} = await createLink(viewer, recipient.email);
    const response = await recipient.post(`/links/${id}/accept`, {athleteId});
    expect(response.body).toMatchObject({status: 404, code: 'athlete_not_found'});
  });

  it('cannot be accepted by its sender', async () => {
    const {owner, viewer, athleteId} = await createParties();
    const {id} = await createLink(viewer, owner.email);
    const response = await viewer.post(`/links/${id}/accept`, {athleteId});
    expect(response.body).toMatchObject({status: 404, code: 'link_not_found'});
  });

  it('can be sent again for a sibling after it is accepted', async () => {
    const {owner, viewer, athleteId} = await createParties();
    const {id} = await createLink(viewer, owner.email);
    await owner.post(`/links/${id}/accept`, {athleteId}).expect(200);
    expect(await createLink(viewer, owner.email)).toMatchObject({status: 'pending'});
  });

  it('leaves one link when it and an invitation are accepted at once', async () => {
    const {owner, viewer, athleteId} = await createParties();
    const request = await createLink(viewer, owner.email);
    const invitation = await createLink(owner, viewer.email, athleteId);
    await Promise.all([
      owner.post(`/links/${request.id}/accept`, {athleteId}),
      viewer.post(`/links/${invitation.id}/accept`, {}),
    ]);
    expect(await listLinks(owner)).toMatchObject([{status: 'accepted'}]);
  });
});

describe.each(['invitation', 'request'])('sending a new %s', kind => {
  async function createSender() {
    const {owner, viewer, athleteId} = await createParties();
    const sendLink = (email: string) =>
      createLink(owner, email, kind === 'invitation' ? athleteId : undefined);
    return {sendLink, recipient: viewer};
  }

  it('creates one link under simultaneous requests', async () => {
    const {sendLink, recipient} = await createSender();
    await Promise.all(Array.from({length: 4}, () => sendLink(recipient.email)));
    expect(await listLinks(recipient)).toHaveLength(1);
  });

  it('answers the same whether or not the address has an account', async () => {
    const {sendLink, recipient} = await createSender();
    const email = `${randomUUID()}@example.com`;
    const known = await sendLink(recipient.email);
    const unknown = await sendLink(email);
    const {id, createdAt} = unknown;
    const otherParty = {...known.otherParty, email};
    expect(unknown).toEqual({...known, id, createdAt, recipientEmail: email, otherParty});
  });

  it('replaces a declined one', async () => {
    const {sendLink, recipient} = await createSender();
    await recipient.post(`/links/${(await sendLink(recipient.email)).id}/decline`).expect(204);
    await sendLink(recipient.email);
    expect(await listLinks(recipient)).toMatchObject([{status: 'pending'}]);
  });

  it("tells the recipient's phones to fetch links again", async () => {
    const {sendLink, recipient} = await createSender();
    await recipient.patch('/users/me', {notifyLinks: false}).expect(200);
    const socket = await openTestSocket(server.url, recipient.token);
    await sendLink(recipient.email);
    expect(await socket.receive('user.updated')).toMatchObject({topic: 'links'});
  });
});

describe('answering', () => {
  it('shows a declined link to its sender only', async () => {
    const {owner, viewer} = await createParties();
    const {id} = await createLink(viewer, owner.email);
    await owner.post(`/links/${id}/decline`).expect(204);
    expect(await listLinks(viewer)).toMatchObject([{status: 'declined'}]);
    expect(await listLinks(owner)).toEqual([]);
  });

  it('refuses to accept a declined link', async () => {
    const {owner, viewer, athleteId} = await createParties();
    const {id} = await createLink(owner, viewer.email, athleteId);
    await viewer.post(`/links/${id}/decline`).expect(204);
    const response = await viewer.post(`/links/${id}/accept`, {});
    expect(response.body).toMatchObject({status: 409, code: 'link_not_pending'});
  });

  it('returns the link for a repeated acceptance', async () => {
    const {owner, viewer, athleteId} = await createParties();
    const id = await linkUser(owner, athleteId, viewer);
    const response = await viewer.post(`/links/${id}/accept`, {});
    expect(response.body).toMatchObject({id, status: 'accepted', athleteName: 'Ava Lindqvist'});
  });

  it('refuses an unrelated user', async () => {
    const {owner, viewer, athleteId} = await createParties();
    const {id} = await createLink(owner, viewer.email, athleteId);
    const unrelatedUser = await server.createUser();
    const responses = [
      await unrelatedUser.post(`/links/${id}/accept`, {}),
      await unrelatedUser.post(`/links/${id}/decline`),
      await unrelatedUser.delete(`/links/${id}`),
    ];
    expect(responses.map(({status}) => status)).toEqual([404, 404, 404]);
  });
});

describe('refused addresses and limits', () => {
  it("refuses the caller's own address", async () => {
    const user = await server.createUser();
    const response = await user.post('/links', {email: user.email, relationship: 'self'});
    expect(response.body).toMatchObject({status: 422, code: 'own_email'});
  });

  it('refuses a malformed address', async () => {
    const user = await server.createUser();
    const response = await user.post('/links', {email: 'sam@example', relationship: 'self'});
    expect(response.body).toMatchObject({status: 422, code: 'invalid_email'});
  });

  async function createRateLimitedUser() {
    const user = await server.createUser();
    for (let index = 0; index < LINK_CREATION_LIMIT.points; index++) {
      await createLink(user, `parent${index}@example.com`);
    }
    return user;
  }

  it('refuses a link over the rate limit', async () => {
    const user = await createRateLimitedUser();
    await user.post('/links', {email: 'a@example.com', relationship: 'parent'}).expect(429);
  });

  it("does not apply one account's rate limit to another", async () => {
    await createRateLimitedUser();
    expect(await createLink(await server.createUser(), 'a@example.com')).toMatchObject({
      status: 'pending',
    });
  });
});
