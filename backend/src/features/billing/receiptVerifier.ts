import type {Schemas} from '../../http/api.ts';

export type StoreName = Schemas['StoreName'];

/** What a store reports now about a subscription to one of this app's products. */
export interface Subscription {
  /** Stays the same across renewals. */
  id: string;
  /** `pending` is not paid yet. `inactive` is expired, on hold, paused, refunded or revoked. */
  status: 'active' | 'inactive' | 'pending';
  /** The end of the paid period, or of the grace period after it. */
  expiresAt: string;
  /** Present while the store waits for confirmation that the purchase was granted. */
  acknowledge?: () => Promise<void>;
}

/**
 * Both methods resolve with undefined when the store does not confirm a subscription to one of
 * this app's products, and reject when the store cannot answer.
 */
export interface ReceiptVerifier {
  verifyReceipt(receipt: string): Promise<Subscription | undefined>;
  findSubscription(subscriptionId: string): Promise<Subscription | undefined>;
}

/** Every receipt of a store without a verifier is refused. */
export type ReceiptVerifiers = Partial<Record<StoreName, ReceiptVerifier>>;
