import type { PurchaseStatus } from '@/domain/pro/entitlement';

import type { Subscribe } from '../subscription';

export interface Product {
  productId: string;
  /** In the user's currency, formatted by the store. */
  formattedPrice: string;
  /** An ISO 8601 duration, such as `P1M`. */
  billingPeriod: string;
  /** The store page on which the user cancels or changes the subscription. */
  managementUrl: string;
}

export type BillingErrorCode = 'cancelled' | 'offline' | 'unavailable';

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`Billing failed with code ${code}`);
    this.name = 'BillingError';
  }
}

/** The store's billing for the Pro subscription. Every method rejects with a `BillingError`. */
export interface Billing {
  getProduct(): Promise<Product>;
  buy(): Promise<PurchaseStatus>;
  /** Queries the current status without showing any UI. Offline, it may answer from a cache. */
  restore(): Promise<PurchaseStatus>;
  /** Reports changes that happen outside `buy`, such as a pending payment that completes. */
  onUpdate: Subscribe<PurchaseStatus>;
}
