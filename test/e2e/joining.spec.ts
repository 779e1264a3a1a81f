import {randomUUID} from 'node:crypto';
import {createRing, enterScore, joinRing} from '../../backend/test/rings.ts';
import {expect, test} from './support/fixtures.ts';
import {fillRingForm, joinByCode, restartApp, scanQrCode} from './support/joining.ts';

const getRingHeading = (phone, name = 'Ring 14') => phone.getByRole('heading', {name, exact: true});

async function listRoles(user) {
  const {body} = await user.get('/rings');
  return Object.fromEntries(body.rings.map(({ring, role}) => [ring.label, role]));
}

test('acceptance check 1: a watcher joins by code and sees entries arrive', async ({
  server,
  openPhone,
}) => {
  const scorer = await server.createUser();
  const ring = await createRing(scorer);
  const phone = await openPhone(await server.createUser());
  await joinByCode(phone, ring.joinCode.toLowerCase(), 'Watcher');
  await expect(getRingHeading(phone)).toBeVisible();

  await enterScore(scorer, ring, 'Maya', [9.5, 9.6, 9.4]).expect(200);
  await expect(phone.getButton(/1st.*Maya.*28\.5/)).toBeVisible();
});

test('acceptance check 7: a free scorer who joins another ring is asked to switch', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  await createRing(user);
  const otherRing = await createRing(await server.createUser(), {label: 'Ring 6'});
  const phone = await openPhone(user);
  await joinByCode(phone, otherRing.joinCode, 'Scorer');

  const prompt = phone.getByRole('dialog', {name: 'Switch, watch only, or upgrade'});
  await expect(prompt.getByRole('button')).toHaveText([/Switch/, /Watch only/, /Upgrade/]);
  await phone.pressButtons('Switch');
  await expect(getRingHeading(phone, 'Ring 6')).toBeVisible();
  expect(await listRoles(user)).toEqual({'Ring 14': 'watcher', 'Ring 6': 'scorer'});
});

test('a free scorer creates a ring to watch and keeps scoring the first', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  await createRing(user);
  const phone = await openPhone(user);
  await phone.getButton(/^Ring 14, /).waitFor();
  await phone.pressButtons('Create ring');
  await phone.getByLabel('Ring number or name').fill('6');
  await phone.pressButtons('Create ring', 'Watch only');
  await expect.poll(() => listRoles(user)).toEqual({'Ring 14': 'scorer', 'Ring 6': 'watcher'});
});

test('a ring created offline gets its code on reconnecting', async ({server, openPhone}) => {
  const creator = await openPhone(await server.createUser());
  await creator.pressButtons('Create ring');
  await creator.setAirplaneMode(true);
  await fillRingForm(creator);
  await creator.pressButtons('Create ring');
  await expect(creator.getByText('No signal, so no code yet')).toBeVisible();

  await creator.setAirplaneMode(false);
  const joinCode = await creator.getByRole('img', {name: /^Join code/}).textContent();
  await joinRing(await server.createUser(), {joinCode}, 'watcher').expect(200);
  await creator.pressButtons('Go to ring');
  await expect(getRingHeading(creator)).toBeVisible();
});

test('scanning the QR code opens the ring', async ({server, openPhone}) => {
  const ring = await createRing(await server.createUser());
  const phone = await openPhone(await server.createUser());
  await phone.pressButtons('Join ring');
  await scanQrCode(phone, `ringtally://join/${ring.joinCode}`, 20);
  await expect(getRingHeading(phone)).toBeVisible();
});

test('a deep link before sign-in leads to the ring, and Back to Home', async ({
  server,
  openPhone,
}) => {
  const ring = await createRing(await server.createUser());
  const phone = await openPhone();
  await restartApp(phone, {link: `ringtally://join/${ring.joinCode}`});
  await phone.getByLabel('Email address').fill(`${randomUUID()}@example.com`);
  await phone.pressButtons('Email me a code');
  await phone.getByText('Check your email').waitFor();
  await phone.getByLabel('6-digit code').fill(server.inbox.mails.at(-1).code);
  await phone.getByLabel('Your name').fill('Dana');
  await phone.pressButtons('Continue', 'Join');
  await expect(getRingHeading(phone)).toBeVisible();

  await phone.pressButtons('Back');
  await expect(phone.getButton(/^Ring 14, /)).toBeVisible();
});

test('regression case 15: a date picked in Los Angeles is the same on the server', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({plan: 'premium'});
  const phone = await openPhone(user, {timezoneId: 'America/Los_Angeles'});
  await phone.pressButtons('Create ring', /^Date, /);
  await phone.getByLabel('Calendar').fill('2027-03-13');
  await expect(phone.getButton('Date, Mar 13')).toBeVisible();
  await fillRingForm(phone);
  await phone.pressButtons('Create ring');
  await phone.getButton('Copy').waitFor();
  expect((await user.get('/rings')).body.rings[0].ring.tournament.date).toBe('2027-03-13');
});
