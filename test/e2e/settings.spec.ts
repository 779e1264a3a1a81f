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
  await phone.getByRole('tab', {name: 'Roster'}).click();
  await expect.poll(listStoredValues).toEqual(phoneValues);
  await openTab(phone, 'Settings');

  await phone.pressButtons('Delete account', 'Delete my account');

  await expect(phone.getByText('Your account was deleted')).toBeVisible();
  await expect.poll(listStoredValues).toEqual([]);
  expect(await findRowsContaining(server.knex, personalValues)).toEqual([]);
});

test('a name and a switch are saved on the server', async ({server, openPhone}) => {
  const user = await server.createUser();
  const phone = await openPhone(user);
  await openTab(phone, 'Settings');

  await phone.getByRole('switch', {name: 'Link requests'}).click();
  await phone.pressButtons(/Edit your name$/);
  await phone.getByRole('textbox', {name: 'Your name'}).fill('Dana Rivera');
  await phone.pressButtons('Save');

  await expect
    .poll(async () => (await user.get('/users/me')).body)
    .toMatchObject({displayName: 'Dana Rivera', notifyLinks: false});
});
