import {expect, test} from 'vitest';
import {PACKAGE_NAME, useMockPlayStore} from '../../../test/billing/mockPlayStore.ts';
import {createPlayStoreVerifier} from './playStoreVerifier.ts';

const EXPIRY = '2040-03-01T00:00:00.000Z';

const playStore = await useMockPlayStore();
const verifier = createPlayStoreVerifier(playStore.client, PACKAGE_NAME, ['monthly', 'yearly']);

test('a purchase token yields its expiry', async () => {
  const {token} = playStore.addPurchase('yearly', '2040-03-01T00:00:00.000123456Z');

  expect(await verifier.verifyReceipt(token)).toMatchObject({id: token, expiresAt: EXPIRY});
});

test.each([
  ['ACTIVE', 'active'],
  ['CANCELED', 'active'],
  ['IN_GRACE_PERIOD', 'active'],
  ['PENDING', 'pending'],
  ['ON_HOLD', 'inactive'],
  ['PAUSED', 'inactive'],
  ['EXPIRED', 'inactive'],
  ['PENDING_PURCHASE_CANCELED', 'inactive'],
])('state %s is %s', async (state, expectedStatus) => {
  const {token, resource} = playStore.addPurchase('yearly', EXPIRY);
  resource.subscriptionState = `SUBSCRIPTION_STATE_${state}`;

  expect(await verifier.verifyReceipt(token)).toMatchObject({status: expectedStatus});
});

test('a deferred plan change keeps the expiry of the current plan', async () => {
  const {token, resource} = playStore.addPurchase('monthly', EXPIRY);
  resource.lineItems.unshift({productId: 'yearly'});

  expect(await verifier.verifyReceipt(token)).toMatchObject({expiresAt: EXPIRY});
});

test('an acknowledged purchase needs no second acknowledgement', async () => {
  const {token} = playStore.addPurchase('yearly', EXPIRY);

  await (await verifier.verifyReceipt(token)).acknowledge();

  expect((await verifier.findSubscription(token)).acknowledge).toBeUndefined();
});

test('a purchase of another product is refused', async () => {
  const {token} = playStore.addPurchase('stickers', EXPIRY);

  expect(await verifier.verifyReceipt(token)).toBeUndefined();
});

test.each(['unknown-token', '..', 'not a token'])('the token "%s" is refused', async token => {
  expect(await verifier.verifyReceipt(token)).toBeUndefined();
});

test('a token that Google Play no longer serves yields no subscription', async () => {
  const purchase = playStore.addPurchase('yearly', EXPIRY);
  purchase.failureStatus = 410;

  expect(await verifier.findSubscription(purchase.token)).toBeUndefined();
});

test('a missing permission rejects instead of refusing the receipt', async () => {
  const purchase = playStore.addPurchase('yearly', EXPIRY);
  purchase.failureStatus = 403;

  await expect(verifier.verifyReceipt(purchase.token)).rejects.toMatchObject({status: 403});
});
