import {createAthlete, createLink, recordPlacement} from '../../backend/test/athletes.ts';
import {createRing, finishRing, joinRing} from '../../backend/test/rings.ts';
import {expect, test} from './support/fixtures.ts';

const WITH_NOTIFICATIONS = {permissions: ['notifications']};

function waitForPushToken(user) {
  return expect.poll(async () => (await user.get('/users/me')).body.pushToken).not.toBeNull();
}

test('acceptance check 10: a first gold awards its badge and sends a placement notification', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({plan: 'premium'});
  const athleteId = await createAthlete(user);
  const phone = await openPhone(user, WITH_NOTIFICATIONS);
  await waitForPushToken(user);

  await recordPlacement(user, athleteId, 1);

  await phone.pressButtons('Notification: Ava Lindqvist placed 1st');
  await expect(phone.getByRole('img', {name: /^First gold, earned/})).toBeVisible();
});

test('a ring that closed while the phone was offline is announced, and a tap opens its podium', async ({
  server,
  openPhone,
}) => {
  const [scorer, watcher] = [await server.createUser(), await server.createUser()];
  const ring = await createRing(scorer);
  await joinRing(watcher, ring, 'watcher').expect(200);
  const phone = await openPhone(watcher, WITH_NOTIFICATIONS);
  await waitForPushToken(watcher);
  await phone.setAirplaneMode(true);
  await finishRing(scorer, ring);

  await phone.setAirplaneMode(false);

  await phone.pressButtons('Notification: Ring 14 has closed');
  await expect(phone.getByRole('heading', {name: 'Final results'})).toBeVisible();
});

test('a displayed link request is acknowledged', async ({server, openPhone}) => {
  const user = await server.createUser();
  const phone = await openPhone(user, WITH_NOTIFICATIONS);
  await waitForPushToken(user);

  await createLink(await server.createUser(), user.email);

  await expect(phone.getButton('Notification: New link request')).toBeVisible();
  await expect.poll(async () => (await user.get('/notifications')).body.notifications).toEqual([]);
});
