import type {androidpublisher_v3} from '@googleapis/androidpublisher';
import type {ReceiptVerifier, Subscription} from './receiptVerifier.ts';

type SubscriptionPurchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

/** The token becomes a path segment and an index key. */
const PURCHASE_TOKEN = /^\w[\w.-]{0,1999}$/;
/** Malformed, unknown, and expired for more than 60 days. */
const INVALID_TOKEN_CODES = [400, 404, 410];

/** Every other state is `inactive`. A canceled subscription lasts until its expiry. */
const STATUSES_BY_STATE: Record<string, Subscription['status']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  SUBSCRIPTION_STATE_PENDING: 'pending',
};

interface GoogleApiError {
  response?: {data?: {error?: {code?: number}}};
}

/** Reads the body's code, since a refused service account also has HTTP status 400, without a code. */
function isInvalidTokenError({response}: GoogleApiError): boolean {
  return INVALID_TOKEN_CODES.some(code => code === response?.data?.error?.code);
}

/** The receipt and the subscription's id are both the purchase token. */
export function createPlayStoreVerifier(
  {purchases}: androidpublisher_v3.Androidpublisher,
  packageName: string,
  productIds: string[],
): ReceiptVerifier {
  async function fetchPurchase(token: string): Promise<SubscriptionPurchase | undefined> {
    try {
      return (await purchases.subscriptionsv2.get({packageName, token})).data;
    } catch (error) {
      if (isInvalidTokenError(error as GoogleApiError)) {
        return undefined;
      }
      throw error;
    }
  }

  async function findSubscription(token: string): Promise<Subscription | undefined> {
    const purchase = PURCHASE_TOKEN.test(token) ? await fetchPurchase(token) : undefined;
    const lineItems = (purchase?.lineItems ?? []).filter(({productId}) =>
      productIds.includes(productId ?? ''),
    );
    const productId = lineItems[0]?.productId;
    if (!purchase || !productId) {
      return undefined;
    }
    // A deferred plan change adds a line item that has no expiryTime yet.
    const expiryTimes = lineItems.map(({expiryTime}) => (expiryTime ? Date.parse(expiryTime) : 0));
    const status = STATUSES_BY_STATE[purchase.subscriptionState ?? ''] ?? 'inactive';
    const needsAcknowledgement =
      status === 'active' && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    const acknowledge = async (): Promise<void> => {
      await purchases.subscriptions.acknowledge({
        packageName,
        subscriptionId: productId,
        token,
        requestBody: {},
      });
    };
    return {
      id: token,
      status,
      expiresAt: new Date(Math.max(...expiryTimes)).toISOString(),
      acknowledge: needsAcknowledgement ? acknowledge : undefined,
    };
  }

  return {verifyReceipt: findSubscription, findSubscription};
}
