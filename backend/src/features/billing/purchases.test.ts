import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {PACKAGE_NAME, useMockPlayStore} from '../../../test/billing/mockPlayStore.ts';
import {openTestSocket} from '../../../test/testSocket.ts';
import {useTestServer} from '../../../test/useTestServer.ts';
import {getPlanStatus} from '../../domain/index.ts';
import {createPlayStoreVerifier} from './playStoreVerifier.ts';

const EXPIRY = '2040-03-01T00:00:00.000Z';
const LATER_EXPIRY = '2040-04-01T00:00:00.000Z';

const playStore = await useMockPlayStore();
const verifier = createPlayStoreVerifier(playStore.client, PACKAGE_NAME, ['monthly', 'yearly']);
const server = await useTestServer({overrides: {receiptVerifiers: {play_store: verifier}}});
const memoryServer = await useTestServer({isInMemory: true});
const {purchases} = server.dependencies.database.stores;

const sendReceipt = (user, receipt, store = 'play_store') =>
  user.post('/purchases', {store, receipt});
const getPremiumUntil = async user => (await user.get('/users/me')).body.premiumUntil;

async function createSubscriber(expiryTime = EXPIRY) {
  const user = await server.createUser();
  const purchase = playStore.addPurchase('yearly', expiryTime);
  const {body} = await sendReceipt(user, purchase.token).expect(200);
  return {user, purchase, body};
}

async function runRecheckJob(user) {
  const [{id, recheckAt}] = await purchases.listByUser(user.id);
  await server.services.billing.recheckPurchase({purchaseId: id, recheckAt});
}

describe('sending a receipt', () => {
  test("returns the user with the store's expiry", async () => {
    const {user, body} = await createSubscriber();

    expect(body).toMatchObject({id: user.id, premiumUntil: EXPIRY});
  });

  test('acknowledges the purchase', async () => {
    const {purchase} = await createSubscriber();

    await expect
      .poll(() => purchase.resource.acknowledgementState)
      .toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });

  test("tells the user's other phones", async () => {
    const user = await server.createUser();
    const socket = await openTestSocket(server.url, user.token);

    await sendReceipt(user, playStore.addPurchase('yearly', EXPIRY).token).expect(200);

    expect(await socket.receive('user.updated')).toMatchObject({topic: 'user'});
  });

  test('again keeps one purchase', async () => {
    const {user, purchase} = await createSubscriber();

    await sendReceipt(user, purchase.token).expect(200);

    expect(await purchases.listByUser(user.id)).toHaveLength(1);
  });

  test('of an older subscription does not shorten premium', async () => {
    const {user} = await createSubscriber(LATER_EXPIRY);

    await sendReceipt(user, playStore.addPurchase('monthly', EXPIRY).token).expect(200);

    expect(await getPremiumUntil(user)).toBe(LATER_EXPIRY);
  });

  test('from two accounts at once grants premium to one', async () => {
    const users = [await server.createUser(), await server.createUser()];
    const {token} = playStore.addPurchase('yearly', EXPIRY);

    const responses = await Promise.all(users.map(user => sendReceipt(user, token)));

    expect(responses.map(({body}) => body.code ?? body.premiumUntil).sort()).toEqual([
      EXPIRY,
      'purchase_already_claimed',
    ]);
  });

  test("succeeds on a new account after the first one's purchases are deleted", async () => {
    const {user, purchase} = await createSubscriber();
    await purchases.deleteByUser(user.id);

    const {body} = await sendReceipt(await server.createUser(), purchase.token);

    expect(body.premiumUntil).toBe(EXPIRY);
  });

  test.each([
    ['invalid_receipt', 422, purchase => (purchase.failureStatus = 400)],
    ['store_unavailable', 503, purchase => (purchase.failureStatus = 403)],
    [
      'purchase_pending',
      409,
      purchase => (purchase.resource.subscriptionState = 'SUBSCRIPTION_STATE_PENDING'),
    ],
  ])('refused as %s leaves the user free', async (code, status, changePurchase) => {
    const user = await server.createUser();
    const purchase = playStore.addPurchase('yearly', EXPIRY);
    changePurchase(purchase);

    const {body} = await sendReceipt(user, purchase.token);

    expect(body).toMatchObject({code, status});
    expect(await getPremiumUntil(user)).toBeNull();
  });

  test('of a store without settings is refused, even in the fake format', async () => {
    const user = await server.createUser();

    const {body} = await sendReceipt(user, `fake.yearly.${randomUUID()}`, 'app_store').expect(422);

    expect(body.code).toBe('store_not_configured');
  });
});

describe('the recheck job', () => {
  test('runs at expiry and finds the renewal', async () => {
    const expiry = new Date(Date.now() + 3_600_000).toISOString();
    const {user, purchase} = await createSubscriber(expiry);
    purchase.resource.lineItems[0].expiryTime = LATER_EXPIRY;

    await server.knex.raw(
      `select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
      from graphile_worker.jobs where run_at = ?`,
      [expiry],
    );

    await expect.poll(() => getPremiumUntil(user)).toBe(LATER_EXPIRY);
  });

  test('ends premium after a revocation within the paid period', async () => {
    const {user, purchase} = await createSubscriber();
    purchase.resource.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';

    await runRecheckJob(user);

    expect(getPlanStatus(await getPremiumUntil(user), new Date())).toBe('lapsed');
  });

  test('keeps the paid period when the store no longer knows the subscription', async () => {
    const {user, purchase} = await createSubscriber();
    purchase.failureStatus = 404;

    await runRecheckJob(user);

    expect(await getPremiumUntil(user)).toBe(EXPIRY);
  });

  test('rejects while the store fails, so that it is retried', async () => {
    const {user, purchase} = await createSubscriber();
    purchase.failureStatus = 403;

    await expect(runRecheckJob(user)).rejects.toMatchObject({status: 403});
  });

  test('does nothing once a restore has scheduled another', async () => {
    const {user, purchase} = await createSubscriber();
    const [{id, recheckAt}] = await purchases.listByUser(user.id);
    await sendReceipt(user, purchase.token).expect(200);
    purchase.resource.lineItems[0].expiryTime = LATER_EXPIRY;

    await server.services.billing.recheckPurchase({purchaseId: id, recheckAt});

    expect(await getPremiumUntil(user)).toBe(EXPIRY);
  });
});

test.each([
  ['monthly', 30],
  ['yearly', 365],
])('on the in-memory server a fake %s receipt grants %i days', async (planId, dayCount) => {
  const user = await memoryServer.createUser();

  const {body} = await sendReceipt(user, `fake.${planId}.${randomUUID()}`, 'app_store').expect(200);

  expect((Date.parse(body.premiumUntil) - Date.now()) / 86_400_000).toBeCloseTo(dayCount, 1);
});
