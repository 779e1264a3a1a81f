import {v4 as generateUuid} from 'uuid';
import type {Billing, Plan, PlanId, Receipt} from 'services/billing';

const PLANS: Plan[] = [
  {id: 'monthly', price: 3.99, currencyCode: 'USD'},
  {id: 'yearly', price: 29.99, currencyCode: 'USD'},
];

/** A store with canned plans, whose receipts the development server accepts. The preview uses it too. */
export class FakeBilling implements Billing {
  /** False makes every method reject. */
  isReachable = true;
  /** True cancels each purchase, as a user does in the store's sheet. */
  cancelsPurchases = false;
  /** What the store account owns. */
  readonly receipts: Receipt[] = [];

  async getPlans(): Promise<Plan[]> {
    this.assertReachable();
    return PLANS;
  }

  async purchase(planId: PlanId): Promise<Receipt | null> {
    this.assertReachable();
    if (this.cancelsPurchases) {
      return null;
    }
    const receipt: Receipt = {store: 'app_store', receipt: `fake.${planId}.${generateUuid()}`};
    this.receipts.push(receipt);
    return receipt;
  }

  async restore(): Promise<Receipt[]> {
    this.assertReachable();
    return [...this.receipts];
  }

  private assertReachable(): void {
    if (!this.isReachable) {
      throw new Error('FakeBilling.isReachable is false.');
    }
  }
}
