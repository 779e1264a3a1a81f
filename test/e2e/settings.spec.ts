import {createAthlete} from '../../backend/test/athletes.ts';
import {findRowsContaining} from '../../backend/test/databaseDump.ts';
import {createRing} from '../../backend/test/rings.ts';
import {expect, test} from './support/fixtures.ts';
import {openTab} from './support/season.ts';

test('deleting the account leaves nothing of the user on the phone or the server', async ({
  server,
  openPhone,
}) => {
  const user = await server.createUser({displayName: 'Marisol Q.'});
  await createAthlete(user, {name: 'Inez Quintero'});
  await createRing(user);
  const phone = await openPhone(user);
  const personalValues = [user.email, user.displayName, 'Inez Quintero'];
  const phoneValues = [...personalValues, user.id, user.token, 'Ring 14'];
  async function listStoredValues() {
    const storedText = await phone.evaluate(() => JSON.stringify(localStorage));
    return phoneValues.filter(value => storedText.includes(value));
  }
  await openTab(phone, 'Roster');
  await expect.poll(listStoredValues).toEqual(phoneValues);
  await openTab(phone, 'Settings');

  await phone.pressButtons('Delete account', 'Delete my account');

  await expect(phone.getByText('Your account was deleted')).toBeVisible();
  await expect.poll(listStoredValues).toEqual([]);
  expect(await findRowsContaining(server.knex, personalValues)).toEqual([]);
});

test('a notification switch is saved on the server', async ({server, openPhone}) => {
  const user = await server.createUser();
  const phone = await openPhone(user);
  await openTab(phone, 'Settings');

  await phone.getByRole('switch', {name: 'Link requests'}).click();

  await expect.poll(async () => (await user.get('/users/me')).body.notifyLinks).toBe(false);
});

test('an edited name is saved on the server', async ({server, openPhone}) => {
  const user = await server.createUser();
  const phone = await openPhone(user);
  await openTab(phone, 'Settings');

  await phone.pressButtons(/Edit your name$/);
  await phone.getByRole('textbox', {name: 'Your name'}).fill('Dana Rivera');
  await phone.pressButtons('Save');

  await expect.poll(async () => (await user.get('/users/me')).body.displayName).toBe('Dana Rivera');
});
