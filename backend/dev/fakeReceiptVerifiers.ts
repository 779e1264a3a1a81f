import {DAY_MS} from '../src/domain/index.ts';
import type {ReceiptVerifiers, Subscription} from '../src/features/billing/receiptVerifier.ts';

const FAKE_RECEIPT = /^fake\.(monthly|yearly)\.[0-9a-f-]{36}$/;

/** Accepts `fake.<planId>.<uuid>` from either store. The period starts when this process first sees it. */
export function createFakeReceiptVerifiers(getNow: () => Date): ReceiptVerifiers {
  const expiryByReceipt = new Map<string, Date>();

  async function findSubscription(receipt: string): Promise<Subscription | undefined> {
    const planId = FAKE_RECEIPT.exec(receipt)?.[1];
    if (!planId) {
      return undefined;
    }
    const dayCount = planId === 'monthly' ? 30 : 365;
    const expiry = expiryByReceipt.get(receipt) ?? new Date(getNow().getTime() + dayCount * DAY_MS);
    expiryByReceipt.set(receipt, expiry);
    return {
      id: receipt,
      status: expiry > getNow() ? 'active' : 'inactive',
      expiresAt: expiry.toISOString(),
    };
  }

  const verifier = {verifyReceipt: findSubscription, findSubscription};
  return {app_store: verifier, play_store: verifier};
}
