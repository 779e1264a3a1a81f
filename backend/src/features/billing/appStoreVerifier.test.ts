import {APIError, Environment, Status} from '@apple/app-store-server-library';
import {expect, test} from 'vitest';
import {createAppStoreSigner} from '../../../test/billing/appStoreSigner.ts';
import {useMockAppStore} from '../../../test/billing/mockAppStore.ts';
import {createAppStoreVerifier} from './appStoreVerifier.ts';

const EXPIRY = '2040-03-01T00:00:00.000Z';
const LATER_EXPIRY = '2040-04-01T00:00:00.000Z';

const appStore = await useMockAppStore();
const createVerifier = (...names) =>
  createAppStoreVerifier(names.map(appStore.connect), ['monthly', 'yearly']);
const verifier = createVerifier(Environment.PRODUCTION);

function addSubscription(fields = {}) {
  return appStore.addSubscription({
    productId: 'yearly',
    expiresDate: Date.parse(EXPIRY),
    ...fields,
  });
}

test('a signed transaction yields its active subscription', async () => {
  const {receipt, transaction} = addSubscription();

  expect(await verifier.verifyReceipt(receipt)).toEqual({
    id: `Production:${transaction.originalTransactionId}`,
    status: 'active',
    expiresAt: EXPIRY,
  });
});

test('the expiry comes from the latest renewal, not from the receipt', async () => {
  const {receipt, transaction} = addSubscription();
  transaction.expiresDate = Date.parse(LATER_EXPIRY);

  expect(await verifier.verifyReceipt(receipt)).toMatchObject({expiresAt: LATER_EXPIRY});
});

test('a grace period extends the subscription', async () => {
  const subscription = addSubscription();
  subscription.status = Status.BILLING_GRACE_PERIOD;
  subscription.renewal.gracePeriodExpiresDate = Date.parse(LATER_EXPIRY);

  expect(await verifier.verifyReceipt(subscription.receipt)).toMatchObject({
    status: 'active',
    expiresAt: LATER_EXPIRY,
  });
});

test.each(['EXPIRED', 'BILLING_RETRY', 'REVOKED'])('status %s is inactive', async statusName => {
  const subscription = addSubscription();
  subscription.status = Status[statusName];

  expect(await verifier.verifyReceipt(subscription.receipt)).toMatchObject({status: 'inactive'});
});

test.each([
  ['another bundle id', {bundleId: 'com.example.other'}],
  ['another product id', {productId: 'stickers'}],
  ['the sandbox', {environment: Environment.SANDBOX}],
])('a receipt of %s is refused', async (_description, fields) => {
  expect(await verifier.verifyReceipt(addSubscription(fields).receipt)).toBeUndefined();
});

test('a transaction signed under another root certificate is refused', async () => {
  const {signPayload} = await createAppStoreSigner();

  expect(await verifier.verifyReceipt(signPayload(addSubscription().transaction))).toBeUndefined();
});

test('a bare transaction id is refused', async () => {
  const {transaction} = addSubscription();

  expect(await verifier.verifyReceipt(transaction.originalTransactionId)).toBeUndefined();
});

test('a sandbox subscription is found again by its id when the sandbox is accepted', async () => {
  const sandboxVerifier = createVerifier(Environment.PRODUCTION, Environment.SANDBOX);
  const {receipt} = addSubscription({environment: Environment.SANDBOX});

  const {id} = await sandboxVerifier.verifyReceipt(receipt);

  expect(await sandboxVerifier.findSubscription(id)).toMatchObject({id, status: 'active'});
});

test('an id that the API does not know yields no subscription', async () => {
  expect(await verifier.findSubscription('Production:1')).toBeUndefined();
});

test('an API failure rejects instead of refusing the receipt', async () => {
  const subscription = addSubscription();
  subscription.failure = {httpStatus: 500, errorCode: APIError.GENERAL_INTERNAL_RETRYABLE};

  await expect(verifier.verifyReceipt(subscription.receipt)).rejects.toMatchObject({
    httpStatusCode: 500,
  });
});
