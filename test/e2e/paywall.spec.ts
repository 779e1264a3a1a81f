import {randomUUID} from 'node:crypto';
import {DAY_MS} from '../../backend/src/domain/index.ts';
import {createRing} from '../../backend/test/rings.ts';
import {expect, test} from './support/fixtures.ts';
import {joinByCode} from './support/joining.ts';
import {openPaywall} from './support/settings.ts';

async function getRemainingDayCount(user) {
  const {premiumUntil} = (await user.get('/users/me')).body;
  return Math.round((Date.parse(premiumUntil) - Date.now()) / DAY_MS);
}

function getPremiumHeading(phone) {
  return phone.getByRole('heading', {name: 'You have Premium'});
}

test('after upgrading from the prompt, a user scores both rings', async ({server, openPhone}) => {
  const user = await server.createUser();
  await createRing(user);
  const otherRing = await createRing(await server.createUser(), {label: 'Ring 6'});
  const phone = await openPhone(user);
  await joinByCode(phone, otherRing.joinCode, 'Scorer');
  await phone.pressButtons(/^Upgrade/);
  await expect(phone.getByText(/Premium scores as many as you need/)).toBeVisible();

  await phone.pressButtons('Continue with yearly', 'Done', 'Join');

  await expect(phone.getByRole('heading', {name: 'Ring 6'})).toBeVisible();
  const {rings} = (await user.get('/rings')).body;
  expect(rings.map(({role}) => role)).toEqual(['scorer', 'scorer']);
});

test('a monthly purchase gives 30 days of Premium', async ({server, openPhone}) => {
  const user = await server.createUser();
  const phone = await openPhone(user);
  await openPaywall(phone);

  await phone.chooseOption(/^Monthly/);
  await phone.pressButtons('Continue with monthly');

  await expect(getPremiumHeading(phone)).toBeVisible();
  expect(await getRemainingDayCount(user)).toBe(30);
});

test('a purchase that could not reach the server is confirmed after a restart', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser();
  const phone = await openPhone(user);
  await openPaywall(phone);
  await phone.setAirplaneMode(true);
  await phone.pressButtons('Continue with yearly');
  await phone.getByText('Your purchase is saved').waitFor();
  await phone.waitForFunction(() => localStorage['persist:receipts'].includes('fake.yearly'));

  await phone.reload();
  await phone.setAirplaneMode(false);

  await expect.poll(() => getRemainingDayCount(user)).toBe(365);
});

test('Restore purchases gives Premium from the store’s receipt', async ({server, openPhone}) => {
  const user = await server.createUser({plan: 'lapsed'});
  const phone = await openPhone(user);
  await openPaywall(phone);
  await phone.evaluate(
    receipt => window.fakes.billing.receipts.push({store: 'app_store', receipt}),
    `fake.yearly.${randomUUID()}`,
  );

  await phone.pressButtons('Restore purchases');

  await expect(getPremiumHeading(phone)).toBeVisible();
  expect(await getRemainingDayCount(user)).toBe(365);
});
