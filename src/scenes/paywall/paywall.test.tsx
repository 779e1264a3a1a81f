import {fireEvent, screen} from '@testing-library/react-native';
import {PREMIUM_USER} from '../../../test/athletes';
import {pressButton, pressControl} from '../../../test/controls';
import {createProblem} from '../../../test/fakeHttp';
import {createFakePhone, TEST_USER} from '../../../test/fakeServices';
import {advanceTime, renderApp} from '../../../test/render';
import {createPlanOffers} from './planOffers';

const LAPSED_USER = {...TEST_USER, premiumUntil: '2020-03-13T12:00:00.000Z'};
const OWNED_RECEIPT = {store: 'app_store', receipt: 'fake.yearly.1'};

function openPaywall(phone, reason = 'general') {
  return renderApp(phone, {name: 'Paywall', params: {reason}});
}

async function purchaseYearlyPlan(response) {
  const phone = createFakePhone();
  phone.server.on('POST /purchases', response);
  const app = await openPaywall(phone);
  await pressButton('Continue with yearly');
  return {phone, app};
}

test('the paywall gives the reason for which it was opened', async () => {
  await openPaywall(createFakePhone(), 'athletes');

  expect(screen.getByText(/The free plan has one athlete/)).toBeOnTheScreen();
});

test('the yearly plan is selected, with its saving and monthly cost', async () => {
  await openPaywall(createFakePhone());

  expect(
    screen.getByRole('radio', {name: 'Yearly, $29.99, $2.50 a month, Save 37%'}),
  ).toBeChecked();
});

test('a yearly plan that is not cheaper claims no saving', () => {
  const [yearlyOffer] = createPlanOffers([
    {id: 'monthly', price: 2, currencyCode: 'USD'},
    {id: 'yearly', price: 24, currencyCode: 'USD'},
  ]);

  expect(yearlyOffer.saving).toBeUndefined();
});

test('the renewal terms follow the selected plan', async () => {
  await openPaywall(createFakePhone());

  fireEvent.press(screen.getByRole('radio', {name: /^Monthly/}));

  expect(screen.getByText(/^Renews at \$3.99 a month/)).toBeOnTheScreen();
});

test('a confirmed purchase shows the premium state', async () => {
  await purchaseYearlyPlan({body: PREMIUM_USER});

  expect(screen.getByText(/You have\sPremium/)).toBeOnTheScreen();
});

test('a cancelled purchase shows no error and sends nothing', async () => {
  const phone = createFakePhone();
  phone.billing.cancelsPurchases = true;
  await openPaywall(phone);

  await pressButton('Continue with yearly');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(phone.server.listRequests('POST /purchases')).toEqual([]);
});

test('a failure of the store is explained', async () => {
  const phone = createFakePhone();
  await openPaywall(phone);
  phone.billing.isReachable = false;

  await pressButton('Continue with yearly');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t finish the purchase/);
});

test.each([
  ['no signal', 'network'],
  ['a captive portal', {body: '<html>Accept the terms</html>'}],
  ['an unavailable store', createProblem(503, 'store_unavailable')],
  ['an unconfigured store', createProblem(422, 'store_not_configured')],
  ['a pending payment', createProblem(409, 'purchase_pending')],
])('after %s the receipt is kept and no second purchase is offered', async (_cause, response) => {
  await purchaseYearlyPlan(response);

  expect(screen.getByText('Your purchase is saved')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Continue with/})).toBeNull();
});

test('a confirmation that fails again says why', async () => {
  await purchaseYearlyPlan('network');

  await pressButton('Confirm now');

  expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach RingTally/);
});

test('an unsent receipt is sent after a restart', async () => {
  const {phone, app} = await purchaseYearlyPlan('network');
  app.stop();
  screen.unmount();
  phone.server.on('POST /purchases', {body: PREMIUM_USER});

  const {store} = await renderApp(phone);

  expect(phone.server.listRequests('POST /purchases').at(-1).body).toEqual(
    phone.billing.receipts[0],
  );
  expect(store.getState().session.user).toEqual(PREMIUM_USER);
});

test('an unsent receipt is sent again while the socket stays open', async () => {
  const {phone} = await purchaseYearlyPlan(createProblem(503, 'store_unavailable'));
  phone.server.on('POST /purchases', {body: PREMIUM_USER});

  await advanceTime(60_000);

  expect(screen.getByText(/You have\sPremium/)).toBeOnTheScreen();
});

test('a receipt stays stored after the session expires', async () => {
  const {phone} = await purchaseYearlyPlan(createProblem(401, 'unauthorized'));

  expect(phone.storedItems.get('persist:receipts')).toContain(phone.billing.receipts[0].receipt);
});

test('a receipt of another account is explained', async () => {
  await purchaseYearlyPlan(createProblem(409, 'purchase_already_claimed'));

  expect(screen.getByRole('alert')).toHaveTextContent(/belongs to another RingTally account/);
});

test('a refused receipt is not sent again', async () => {
  const {phone} = await purchaseYearlyPlan(createProblem(422, 'invalid_receipt'));

  await advanceTime(60_000);

  expect(phone.server.listRequests('POST /purchases')).toHaveLength(1);
});

test.each([
  ['no receipt', []],
  ['an expired receipt', [OWNED_RECEIPT]],
])('restoring %s says that no subscription is active', async (_name, receipts) => {
  const phone = createFakePhone();
  phone.billing.receipts.push(...receipts);
  phone.server.on('POST /purchases', {body: LAPSED_USER});
  await openPaywall(phone);

  await pressButton('Restore purchases');

  expect(screen.getByRole('alert')).toHaveTextContent(/no active RingTally subscription/);
});

test('plans that failed to load can be retried', async () => {
  const phone = createFakePhone();
  phone.billing.isReachable = false;
  await openPaywall(phone);
  phone.billing.isReachable = true;

  await pressButton('Retry');

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('a build without a store adapter says that purchases are not available', async () => {
  const phone = createFakePhone();
  phone.services.billing = null;

  await openPaywall(phone);

  expect(screen.getByText('Purchases are not available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Restore purchases'})).toBeNull();
});

test('a lapsed user is told when Premium ended and can renew', async () => {
  await openPaywall(createFakePhone(LAPSED_USER));

  expect(screen.getByText(/^Premium ended on Mar 1\d, 2020/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Continue with yearly'})).toBeEnabled();
});

test('a lapsed user is shown the reason for the paywall', async () => {
  await openPaywall(createFakePhone(LAPSED_USER), 'athletes');

  expect(screen.getByText(/^The free plan has one athlete/)).toBeOnTheScreen();
});

test('a premium user is offered no plan', async () => {
  await openPaywall(createFakePhone(PREMIUM_USER));

  expect(screen.queryByRole('radio')).toBeNull();
});

test.each([
  ['Terms of use', 'https://ringtally.example/terms'],
  ['Privacy policy', 'https://ringtally.example/privacy'],
])('the link %j opens %s', async (name, expectedUrl) => {
  const phone = createFakePhone();
  await openPaywall(phone);

  await pressControl('link', name);

  expect(phone.services.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('a build without legal URLs shows no link', async () => {
  const phone = createFakePhone();
  phone.services.legalUrls = {};

  await openPaywall(phone);

  expect(screen.queryByRole('link')).toBeNull();
});
