import {test} from './support/fixtures.ts';
import {openPaywall} from './support/settings.ts';

test('purchase', async ({server, openPhone}) => {
  const phone = await openPhone(await server.createUser());
  await openPaywall(phone);
  await phone.getByRole('radiogroup', {name: 'Plans'}).waitFor();
  await phone.captureScreenshot('paywall');

  await phone.pressButtons('Restore purchases');
  await phone.getByRole('alert').waitFor();
  await phone.captureScreenshot('paywall-nothing-to-restore');

  await phone.setAirplaneMode(true);
  await phone.pressButtons('Continue with yearly');
  await phone.getByText('Your purchase is saved').waitFor();
  await phone.captureScreenshot('paywall-pending');

  await phone.setAirplaneMode(false);
  await phone.getButton('Done').waitFor();
  await phone.captureScreenshot('paywall-premium');
});

test('store states', async ({server, openPhone}) => {
  const phone = await openPhone(await server.createUser({plan: 'lapsed'}));
  await phone.evaluate(() => (window.fakes.billing.isReachable = false));
  await openPaywall(phone);
  await phone.getByText('Prices didn’t load').waitFor();
  await phone.captureScreenshot('paywall-lapsed-store-error');

  await phone.evaluate(() => {
    window.fakes.billing.getPlans = () => new Promise(resolve => (window.resolvePlans = resolve));
  });
  await phone.pressButtons('Retry');
  await phone.captureScreenshot('paywall-loading');

  await phone.evaluate(() => window.resolvePlans([]));
  await phone.getByText('Purchases are not available').waitFor();
  await phone.captureScreenshot('paywall-unavailable');
});
