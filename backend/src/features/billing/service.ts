import {randomUUID} from 'node:crypto';
import type {RateLimiterAbstract} from 'rate-limiter-flexible';
import type {Stores} from '../../database/stores.ts';
import type {Dependencies} from '../../dependencies.ts';
import {hashText} from '../../hashing.ts';
import type {RequestBody} from '../../http/api.ts';
import {Problem} from '../../problem.ts';
import {consumeRateLimit} from '../../rateLimits.ts';
import {lockUser} from '../users/service.ts';
import type {User} from '../users/store.ts';
import type {StoreName, Subscription} from './receiptVerifier.ts';
import {getNextRecheckTime} from './schedule.ts';
import type {Purchase} from './store.ts';

const RECEIPT_LIMIT = {keyPrefix: 'receipt', points: 30, duration: 600};
const STORE_TIMEOUT_MS = 10_000;

export interface RecheckJob {
  purchaseId: string;
  recheckAt: string;
}

/** Apple's client has no timeout option. */
function applyStoreTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The store did not answer within ${STORE_TIMEOUT_MS} ms.`)),
      STORE_TIMEOUT_MS,
    );
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function getAccessEnd(purchase: Purchase, subscription: Subscription, now: Date): string {
  if (subscription.status === 'active') {
    return subscription.expiresAt;
  }
  const endTimes = [purchase.expiresAt, subscription.expiresAt].map(Date.parse);
  return new Date(Math.min(...endTimes, now.getTime())).toISOString();
}

export class BillingService {
  private readonly receiptLimiter: RateLimiterAbstract;

  constructor(private readonly dependencies: Dependencies) {
    this.receiptLimiter = dependencies.database.createRateLimiter(RECEIPT_LIMIT);
  }

  async createPurchase(
    userId: string,
    {store, receipt}: RequestBody<'createPurchase'>,
  ): Promise<User> {
    await consumeRateLimit(this.receiptLimiter, hashText(userId));
    const subscription = await this.verifyReceipt(store, receipt);
    return this.dependencies.database.transact(async stores => {
      const user = await lockUser(stores, userId);
      await stores.purchases.insertIfAbsent({
        id: randomUUID(),
        userId,
        store,
        subscriptionId: subscription.id,
        expiresAt: subscription.expiresAt,
        recheckAt: null,
      });
      const purchase = (await stores.purchases.listByUser(userId)).find(
        candidate => candidate.store === store && candidate.subscriptionId === subscription.id,
      );
      if (!purchase) {
        throw new Problem(
          409,
          'purchase_already_claimed',
          'The purchase belongs to another account.',
        );
      }
      if (subscription.acknowledge) {
        await stores.jobs.enqueue('acknowledgePurchase', {purchaseId: purchase.id});
      }
      return this.applySubscription(stores, user, purchase, subscription);
    });
  }

  /** Runs as a job, which is retried: Google Play refunds a purchase left unacknowledged for three days. */
  async acknowledgePurchase({purchaseId}: {purchaseId: string}): Promise<void> {
    const purchase = await this.dependencies.database.stores.purchases.find(purchaseId);
    const subscription = purchase && (await this.findSubscription(purchase));
    if (subscription?.acknowledge) {
      await applyStoreTimeout(subscription.acknowledge());
    }
  }

  async recheckPurchase({purchaseId, recheckAt}: RecheckJob): Promise<void> {
    const {database} = this.dependencies;
    // A restore schedules a new job, which replaces this one.
    const findIfCurrent = async (stores: Stores): Promise<Purchase | undefined> => {
      const purchase = await stores.purchases.find(purchaseId);
      return purchase?.recheckAt === recheckAt ? purchase : undefined;
    };
    const purchase = await findIfCurrent(database.stores);
    if (!purchase) {
      return;
    }
    const subscription = await this.findSubscription(purchase);
    await database.transact(async stores => {
      const user = await stores.users.lock(purchase.userId);
      if (user && (await findIfCurrent(stores))) {
        await this.applySubscription(stores, user, purchase, subscription);
      }
    });
  }

  private async verifyReceipt(store: StoreName, receipt: string): Promise<Subscription> {
    const {receiptVerifiers, logger} = this.dependencies;
    const verifier = receiptVerifiers[store];
    if (!verifier) {
      throw new Problem(422, 'store_not_configured', `The server has no settings for ${store}.`);
    }
    const subscription = await applyStoreTimeout(verifier.verifyReceipt(receipt)).catch(
      (error: unknown) => {
        logger.error({store, error}, 'Verifying a receipt failed');
        throw new Problem(503, 'store_unavailable', `${store} could not verify the receipt.`);
      },
    );
    if (!subscription) {
      throw new Problem(422, 'invalid_receipt', 'receipt is not for a subscription to this app.');
    }
    if (subscription.status === 'pending') {
      throw new Problem(409, 'purchase_pending', 'The payment has not completed yet.');
    }
    return subscription;
  }

  private async findSubscription(purchase: Purchase): Promise<Subscription | undefined> {
    const verifier = this.dependencies.receiptVerifiers[purchase.store];
    return verifier && applyStoreTimeout(verifier.findSubscription(purchase.subscriptionId));
  }

  /** Without `subscription` the stored expiry stands, so that a wrong setting ends no paid period. */
  private async applySubscription(
    stores: Stores,
    user: User,
    purchase: Purchase,
    subscription: Subscription | undefined,
  ): Promise<User> {
    const now = this.dependencies.getNow();
    const expiresAt = subscription ? getAccessEnd(purchase, subscription, now) : purchase.expiresAt;
    const recheckAt = getNextRecheckTime(expiresAt, now);
    await stores.purchases.update(purchase.id, {expiresAt, recheckAt});
    if (recheckAt) {
      const job: RecheckJob = {purchaseId: purchase.id, recheckAt};
      await stores.jobs.enqueue('recheckPurchase', job, recheckAt);
    }

    const purchases = await stores.purchases.listByUser(user.id);
    const expiryTimes = purchases.map(userPurchase => Date.parse(userPurchase.expiresAt));
    const premiumUntil = new Date(Math.max(...expiryTimes)).toISOString();
    if (premiumUntil !== user.premiumUntil) {
      await stores.users.update(user.id, {premiumUntil});
      await stores.signals.publish({type: 'user.updated', userId: user.id, topic: 'user'});
    }
    return {...user, premiumUntil};
  }
}
