import {
  createAthlete,
  linkUser,
  listAthletes,
  recordPlacement,
} from '../../backend/test/athletes.ts';
import {createRing, enterScore, finishRing, joinRing} from '../../backend/test/rings.ts';
import {expect, test} from './support/fixtures.ts';
import {createMarkedRing, openAthlete, openTab} from './support/season.ts';

const NAMES = ['Ava Lindqvist', 'Maya Okafor', 'Priya Nair'];

test('the podium announces a first gold and opens its badge', async ({server, openPhone}) => {
  const user = await server.createUser({plan: 'premium'});
  const {ring} = await createMarkedRing(user, ['Maya Okafor'], {names: NAMES});
  await enterScore(user, ring, 'Ava Lindqvist', [9.4, 9.4, 9.4]).expect(200);
  await enterScore(user, ring, 'Maya Okafor', [9.6, 9.6, 9.6]).expect(200);
  await enterScore(user, ring, 'Priya Nair', [9.2, 9.2, 9.2]).expect(200);
  const phone = await openPhone(user);

  await phone.pressButtons(/^Ring 14/, 'Close ring', 'Close and show podium');
  await phone.pressButtons(/^Maya’s first gold!/);

  await expect(phone.getByLabel(/^First gold, earned/)).toBeVisible();
});

async function openEditForm(server, openPhone) {
  const user = await server.createUser();
  await createAthlete(user, {name: 'Maya Okafor', rank: 'red'});
  const phone = await openPhone(user);
  await openAthlete(phone, 'Maya Okafor');
  await phone.pressButtons('Edit Maya Okafor');
  return phone;
}

test('an added athlete is listed on the roster', async ({server, openPhone}) => {
  const phone = await openPhone(await server.createUser());
  await openTab(phone, 'Roster');
  await phone.pressButtons('Add athlete');
  await phone.getByLabel('Name', {exact: true}).fill('Maya Okafor');
  await phone.getByLabel('Birth year').fill('2014');
  await phone.pressButtons('Rank, Choose a rank');
  await phone.chooseOption('Red belt');

  await phone.pressButtons('Save');

  await expect(phone.getButton(/^Maya Okafor, Red belt · Ages/)).toBeVisible();
});

test('an edited rank is shown on the athlete’s screen', async ({server, openPhone}) => {
  const phone = await openEditForm(server, openPhone);
  await phone.pressButtons('Rank, Red belt');
  await phone.chooseOption('1st Degree');

  await phone.pressButtons('Save');

  await expect(phone.getByText(/^1st Degree · /).last()).toBeVisible();
});

test('deleting the only athlete empties the roster', async ({server, openPhone}) => {
  const phone = await openEditForm(server, openPhone);

  await phone.pressButtons('Delete athlete', 'Delete for good');

  await expect(phone.getByText('Who are you cheering for?')).toBeVisible();
});

test('a free user’s second athlete opens the paywall', async ({server, openPhone}) => {
  const user = await server.createUser();
  await createAthlete(user);
  const phone = await openPhone(user);

  await openTab(phone, 'Roster');
  await phone.pressButtons('Add athlete');

  await expect(phone.getByText(/The free plan has one athlete/)).toBeVisible();
});

async function openSecondAthleteAfterLapse(server, openPhone) {
  const user = await server.createUser({plan: 'premium'});
  await createAthlete(user);
  await recordPlacement(user, await createAthlete(user, {name: 'Nora'}), 1);
  await server.setPlan(user.id, 'lapsed');
  const phone = await openPhone(user);
  await openAthlete(phone, 'Nora');
  return phone;
}

test('after a lapse, a second athlete keeps their History', async ({server, openPhone}) => {
  const phone = await openSecondAthleteAfterLapse(server, openPhone);

  await expect(phone.getByLabel('Gold: 1')).toBeVisible();
});

test('after a lapse, a second athlete is read-only', async ({server, openPhone}) => {
  const phone = await openSecondAthleteAfterLapse(server, openPhone);

  await phone.pressButtons('Edit Nora');

  await expect(phone.getButton(/^Premium has ended/)).toBeVisible();
  await expect(phone.getButton('Save')).toHaveCount(0);
});

test('an accepted request shares the History read-only', async ({server, openPhone}) => {
  const owner = await server.createUser({plan: 'premium'});
  await recordPlacement(owner, await createAthlete(owner), 2);
  const ownerPhone = await openPhone(owner);
  const phone = await openPhone(await server.createUser({displayName: 'Ms. Navarro'}));

  await openTab(phone, 'Roster');
  await phone.pressButtons('Follow an athlete', 'Ask to follow');
  await phone.getByLabel('Their email').fill(owner.email);
  await phone.chooseOption('Instructor');
  await phone.pressButtons('Send request');
  await openTab(ownerPhone, 'Roster');
  await ownerPhone.pressButtons(/^1 link request/, 'Accept', /^Ava Lindqvist/);
  await phone.pressButtons('Back');
  await openAthlete(phone, 'Ava Lindqvist');

  await expect(phone.getByLabel('Silver: 1')).toBeVisible();
  await expect(phone.getButton(/^Edit/)).toHaveCount(0);
});

test('a removed link clears the athlete and their rings from the other phone', async ({
  server,
  openPhone,
}) => {
  const owner = await server.createUser({plan: 'premium'});
  const instructor = await server.createUser({displayName: 'Ms. Navarro'});
  const {ring, athleteIds} = await createMarkedRing(owner, ['Maya Okafor'], {names: NAMES});
  await linkUser(owner, athleteIds[0], instructor);
  await finishRing(owner, ring);
  const [ownerPhone, phone] = [await openPhone(owner), await openPhone(instructor)];
  const readStorage = () => phone.evaluate(() => JSON.stringify(localStorage));
  await openAthlete(phone, 'Maya Okafor');
  await expect(phone.getByLabel('Silver: 1')).toBeVisible();
  await expect.poll(readStorage).toContain('Priya Nair');

  await openAthlete(ownerPhone, 'Maya Okafor');
  await ownerPhone.chooseOption('People');
  await ownerPhone.pressButtons('Remove link with Ms. Navarro', 'Remove link');

  await expect(phone.getByText('This athlete isn’t available')).toBeVisible();
  await expect.poll(readStorage).not.toMatch(/Maya Okafor|Priya Nair|Spring Regional/);
});

test('Home follows own and linked athletes in several rings without a refresh', async ({
  server,
  openPhone,
}) => {
  const [user, parent] = [await server.createUser({plan: 'premium'}), await server.createUser()];
  const own = await createMarkedRing(user, ['Maya Okafor'], {names: NAMES});
  const linked = await createMarkedRing(parent, ['Leo Tran'], {
    label: 'Ring 2',
    names: ['Leo Tran', 'Sam'],
  });
  await linkUser(parent, linked.athleteIds[0], user);
  const phone = await openPhone(user);
  await expect(phone.getButton('Maya Okafor, Up next in Ring 14, after Ava')).toBeVisible();
  await expect(phone.getButton('Leo Tran, Competing now in Ring 2')).toBeVisible();

  await enterScore(user, own.ring, 'Ava Lindqvist', [9.4, 9.4, 9.4]).expect(200);
  await enterScore(parent, linked.ring, 'Leo Tran', [9.5, 9.6, 9.4]).expect(200);

  await expect(phone.getButton('Maya Okafor, Competing now in Ring 14')).toBeVisible();
  await expect(phone.getButton('Leo Tran, 1st so far in Ring 2 · 28.5')).toBeVisible();
});

test('a watcher’s offline mark survives a restart and reaches the server', async ({
  server,
  openPhone,
}) => {
  const [scorer, watcher] = [await server.createUser(), await server.createUser()];
  const ring = await createRing(scorer, {names: NAMES});
  await joinRing(watcher, ring, 'watcher').expect(200);
  await createAthlete(watcher, {name: 'Maya Okafor'});
  const phone = await openPhone(watcher);
  await phone.getButton(/^Maya Okafor, 1st Degree/).waitFor();
  await phone.pressButtons(/^Ring 14/, /^Maya Okafor, Waiting/);
  await phone.setAirplaneMode(true);
  await phone.pressButtons('This is my athlete', /^Maya Okafor, 1st Degree/);
  await expect
    .poll(() => phone.evaluate(() => localStorage['persist:rings']))
    .toContain('Priya Nair');

  await phone.reload();
  await expect(phone.getButton(/^Maya Okafor, Up next in Ring 14/)).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect
    .poll(async () => (await listAthletes(watcher))[0].marks)
    .toMatchObject([{competitorId: ring.ids['Maya Okafor']}]);
});
