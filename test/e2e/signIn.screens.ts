import {createEmail} from './support/email.ts';
import {test} from './support/fixtures.ts';

test('sign-in', async ({server, openPhone}) => {
  const phone = await openPhone();
  await phone.getByLabel('Email address').waitFor();
  await phone.captureScreenshot('sign-in');

  await phone.getByLabel('Email address').fill(createEmail('dana'));
  await phone.setAirplaneMode(true);
  await phone.pressButtons('Email me a code');
  await phone.getByRole('alert').waitFor();
  await phone.captureScreenshot('sign-in-offline');

  await phone.setAirplaneMode(false);
  await phone.pressButtons('Retry');
  await phone.getByText('Check your email').waitFor();
  await phone.captureScreenshot('sign-in-code');

  const {code} = server.inbox.mails.at(-1);
  await phone.getByLabel('6-digit code').fill(code === '123456' ? '654321' : '123456');
  await phone.getByText('Code invalid or expired').waitFor();
  await phone.captureScreenshot('sign-in-code-invalid');

  await phone.getByLabel('6-digit code').fill(code);
  await phone.getByLabel('Your name').waitFor();
  await phone.captureScreenshot('sign-in-name');
});
