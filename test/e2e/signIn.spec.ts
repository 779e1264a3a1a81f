import {expect, test} from './support/fixtures.ts';
import {openTab} from './support/season.ts';

test('a new user signs in with the mailed code and stays signed in after a restart', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.getByLabel('Email address').fill(' New.Parent@Example.com ');
  await phone.pressButtons('Email me a code');
  await phone.getByText('Check your email').waitFor();
  await phone.getByLabel('6-digit code').fill(server.inbox.mails.at(-1).subject);
  await phone.getByLabel('Your name').fill('Dana R.');
  await phone.pressButtons('Continue');
  await phone.getByRole('tab', {name: 'Settings'}).waitFor();

  await phone.reload();

  await openTab(phone, 'Settings');
  await expect(phone.getByText('new.parent@example.com')).toBeVisible();
});

test('signing out revokes the session', async ({server, openPhone}) => {
  const user = await server.createUser();
  const phone = await openPhone(user);

  await openTab(phone, 'Settings');
  await phone.pressButtons('Sign out');

  await expect(phone.getByLabel('Email address')).toBeVisible();
  await expect.poll(async () => (await user.get('/users/me')).status).toBe(401);
});
