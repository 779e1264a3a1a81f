import {describe, expect, test} from 'vitest';
import {
  createAthlete,
  createLink,
  linkUser,
  markAthlete,
  recordPlacement,
  unmarkAthlete,
} from '../../../test/athletes.ts';
import {createEmail} from '../../../test/emails.ts';
import {createRing, finishRing, joinRing} from '../../../test/rings.ts';
import {useTestServers} from '../../../test/useTestServer.ts';
import {DAY_MS} from '../../domain/index.ts';

const servers = await useTestServers();

async function listNotifications(user, kind) {
  const {body} = await user.get('/notifications').expect(200);
  return body.notifications.filter(notification => !kind || notification.kind === kind);
}

function acknowledgeNotifications(user, notifications) {
  const ids = notifications.map(({id}) => id);
  return user.post('/notifications/acknowledgements', {ids}).expect(204);
}

describe.each(servers)('notifications on $name', ({server}) => {
  async function createLinkedUsers() {
    const [owner, linkedUser] = [await server.createUser(), await server.createUser()];
    const athleteId = await createAthlete(owner, {name: 'Ava Reyes'});
    return {owner, linkedUser, athleteId, linkId: await linkUser(owner, athleteId, linkedUser)};
  }

  async function closeWatchedRing(watcher) {
    const scorer = await server.createUser();
    const ring = await createRing(scorer, {names: ['Ava', 'Maya']});
    await joinRing(watcher, ring, 'watcher').expect(200);
    await finishRing(scorer, ring);
    return ring;
  }

  test("closing notifies the ring's watchers", async () => {
    const watcher = await server.createUser();

    const {id, tournament} = await closeWatchedRing(watcher);

    expect(await listNotifications(watcher)).toMatchObject([
      {kind: 'ring_closed', ring: {id, label: 'Ring 14', tournament}},
    ]);
  });

  test('a user who has left the ring no longer gets its notification', async () => {
    const watcher = await server.createUser();
    const ring = await closeWatchedRing(watcher);

    await watcher.delete(`/rings/${ring.id}/membership`).expect(204);

    expect(await listNotifications(watcher)).toEqual([]);
  });

  test('an acknowledged notification is not listed again', async () => {
    const watcher = await server.createUser();
    await closeWatchedRing(watcher);

    await acknowledgeNotifications(watcher, await listNotifications(watcher));

    expect(await listNotifications(watcher)).toEqual([]);
  });

  test("another user's acknowledgement has no effect", async () => {
    const watcher = await server.createUser();
    await closeWatchedRing(watcher);

    await acknowledgeNotifications(await server.createUser(), await listNotifications(watcher));

    expect(await listNotifications(watcher)).toHaveLength(1);
  });

  test('third place notifies the owner and linked users', async () => {
    const {owner, linkedUser, athleteId} = await createLinkedUsers();

    const ring = await recordPlacement(owner, athleteId, 3);

    const expected = [{place: 3, athlete: {id: athleteId, name: 'Ava Reyes'}, ring: {id: ring.id}}];
    expect(await listNotifications(owner, 'athlete_placed')).toMatchObject(expected);
    expect(await listNotifications(linkedUser)).toMatchObject(expected);
  });

  test('fourth place notifies nobody', async () => {
    const {owner, linkedUser, athleteId} = await createLinkedUsers();

    await recordPlacement(owner, athleteId, 4);

    expect(await listNotifications(linkedUser)).toEqual([]);
  });

  test('removing a link hides the placement', async () => {
    const {owner, linkedUser, athleteId, linkId} = await createLinkedUsers();
    await recordPlacement(owner, athleteId, 1);

    await owner.delete(`/links/${linkId}`).expect(204);

    expect(await listNotifications(linkedUser)).toEqual([]);
  });

  test('removing a wrong mark hides the placement', async () => {
    const {owner, linkedUser, athleteId} = await createLinkedUsers();
    const ring = await recordPlacement(owner, athleteId, 1);

    await unmarkAthlete(owner, ring, 'Ava').expect(204);

    expect(await listNotifications(linkedUser)).toEqual([]);
  });

  test('setting a mark again does not repeat the placement', async () => {
    const {owner, linkedUser, athleteId} = await createLinkedUsers();
    const ring = await recordPlacement(owner, athleteId, 1);
    await acknowledgeNotifications(linkedUser, await listNotifications(linkedUser));

    await unmarkAthlete(owner, ring, 'Ava').expect(204);
    await markAthlete(owner, ring, 'Ava', athleteId).expect(204);

    expect(await listNotifications(linkedUser)).toEqual([]);
  });

  test.each([
    [0, 1],
    [2, 0],
  ])(
    'a mark %i days after closing gives a linked user %i notifications',
    async (dayCount, expectedCount) => {
      const {owner, linkedUser, athleteId} = await createLinkedUsers();
      const ring = await closeWatchedRing(owner);
      server.advanceClock(dayCount * DAY_MS);

      await markAthlete(owner, ring, 'Ava', athleteId).expect(204);

      expect(await listNotifications(linkedUser)).toHaveLength(expectedCount);
    },
  );

  test('a repeated link request notifies its recipient once', async () => {
    const [sender, recipient] = [await server.createUser(), await server.createUser()];

    const {id} = await createLink(sender, recipient.email);
    await createLink(sender, recipient.email);

    expect(await listNotifications(recipient)).toMatchObject([
      {kind: 'link_requested', link: {id, kind: 'request', requesterName: sender.displayName}},
    ]);
  });

  test('a declined link request is no longer listed', async () => {
    const [sender, recipient] = [await server.createUser(), await server.createUser()];
    const {id} = await createLink(sender, recipient.email);

    await recipient.post(`/links/${id}/decline`).expect(204);

    expect(await listNotifications(recipient)).toEqual([]);
  });

  describe('a link request to an address without an account', () => {
    async function signInAsRecipient() {
      const email = createEmail();
      await createLink(await server.createUser(), email);
      return server.createUser({email});
    }

    test('is listed after its first sign-in', async () => {
      const recipient = await signInAsRecipient();

      expect(await listNotifications(recipient)).toMatchObject([{kind: 'link_requested'}]);
    });

    test('can be acknowledged', async () => {
      const recipient = await signInAsRecipient();

      await acknowledgeNotifications(recipient, await listNotifications(recipient));

      expect(await listNotifications(recipient)).toEqual([]);
    });
  });

  test.each([
    ['notifyRingClose', ['athlete_placed', 'link_requested']],
    ['notifyPlacement', ['link_requested', 'ring_closed']],
    ['notifyLinks', ['athlete_placed', 'ring_closed']],
  ])('while %s is off only %j are stored', async (toggle, expectedKinds) => {
    const user = await server.createUser();
    await user.patch('/users/me', {[toggle]: false}).expect(200);

    await recordPlacement(user, await createAthlete(user), 1);
    await createLink(await server.createUser(), user.email);

    await user.patch('/users/me', {[toggle]: true}).expect(200);
    expect((await listNotifications(user)).map(({kind}) => kind).sort()).toEqual(expectedKinds);
  });

  test('after 30 days only link requests remain', async () => {
    const user = await server.createUser();
    await closeWatchedRing(user);
    await createLink(await server.createUser(), user.email);

    server.advanceClock(31 * DAY_MS);
    await server.services.notifications.pruneNotifications();

    expect(await listNotifications(user)).toMatchObject([{kind: 'link_requested'}]);
  });
});
