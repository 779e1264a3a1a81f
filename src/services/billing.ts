import type {RequestBody} from 'data/api/types';

export type PlanId = 'monthly' | 'yearly';

export interface Plan {
  id: PlanId;
  /** For one period, in whole units of the currency. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
}

export type Receipt = RequestBody<'createPurchase'>;

/** An app store's subscriptions. Each method rejects when the store fails. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Resolves to null when the user cancels in the store's sheet. */
  purchase(planId: PlanId): Promise<Receipt | null>;
  /** Returns the receipts that the phone's store account holds for this app. */
  restore(): Promise<Receipt[]>;
}
