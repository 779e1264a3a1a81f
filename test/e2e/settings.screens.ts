import {createEmail} from './support/email.ts';
import {test} from './support/fixtures.ts';
import {openTab} from './support/season.ts';
import {openPaywall} from './support/settings.ts';

test('settings', async ({server, openPhone, isSmallPhone}) => {
  const user = await server.createUser({
    plan: 'premium',
    email: createEmail('dana'),
    displayName: isSmallPhone ? 'Alexandria Montgomery-Fitzgerald Okonkwo' : 'Dana R.',
  });
  const phone = await openPhone(user, {permissions: ['notifications']});
  await openTab(phone, 'Settings');
  await phone.captureScreenshot('settings');

  await phone.pressButtons(/Edit your name$/);
  await phone.captureScreenshot('settings-name');

  await phone.pressButtons('Save', 'Delete account');
  await phone.captureScreenshot('settings-deletion');

  await phone.pressButtons('Keep my account');
  await phone.evaluate(() => window.fakes.pushGateway.trigger('athlete_placed'));
  await phone.captureScreenshot('settings-notification');
});

test('failures', async ({server, openPhone}) => {
  const phone = await openPhone(await server.createUser({email: createEmail('dana')}));
  await openTab(phone, 'Settings');
  await phone.getByText('Notifications are off').scrollIntoViewIfNeeded();
  await phone.captureScreenshot('settings-permission-denied');

  await openPaywall(phone);
  await phone.setAirplaneMode(true);
  await phone.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Injected write failure');
    };
  });
  await phone.pressButtons('Continue with yearly', 'Close');
  await phone.getByText('This phone can’t save').waitFor();
  await phone.captureScreenshot('failure-storage');

  await phone.evaluate(() => {
    window.fakes.billing.getPlans = () => {
      throw new Error('Injected render failure');
    };
  });
  await openPaywall(phone);
  await phone.getButton('Restart RingTally').waitFor();
  await phone.captureScreenshot('failure-crash');

  phone.consoleErrors = phone.consoleErrors.filter(text => !/Injected \w+ failure/.test(text));
});
