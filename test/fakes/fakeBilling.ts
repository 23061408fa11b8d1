import type { PurchaseState, PurchaseStatus } from '@/domain/pro/entitlement';
import { BillingError, type Billing, type Product } from '@/services/billing/billing';

import { createEmitter, waitForDelay } from './emitter';

const PRODUCT: Product = {
  productId: 'sotto_pro',
  formattedPrice: '$2.99',
  billingPeriod: 'P1M',
  managementUrl: 'https://play.google.com/store/account/subscriptions',
};

export class FakeBilling implements Billing {
  state: PurchaseState = 'none';
  /** How the next `buy` ends. */
  purchaseOutcome: 'active' | 'pending' | 'cancelled' = 'active';
  isAvailable = true;
  delayMs = 0;

  private readonly updates = createEmitter<PurchaseStatus>();
  readonly onUpdate = this.updates.subscribe;

  async getProduct(): Promise<Product> {
    await this.connect();
    return PRODUCT;
  }

  async buy(): Promise<PurchaseStatus> {
    await this.connect();
    if (this.purchaseOutcome === 'cancelled') throw new BillingError('cancelled');
    this.state = this.purchaseOutcome;
    return this.getStatus();
  }

  async restore(): Promise<PurchaseStatus> {
    await this.connect();
    return this.getStatus();
  }

  /** Changes the subscription as the store would, and reports it. */
  setState(state: PurchaseState): void {
    this.state = state;
    this.updates.emit(this.getStatus());
  }

  getStatus(): PurchaseStatus {
    const hasPurchase = this.state === 'active' || this.state === 'pending';
    return {
      state: this.state,
      productId: hasPurchase ? PRODUCT.productId : null,
      purchaseToken: hasPurchase ? 'fake-purchase-token' : null,
    };
  }

  private async connect(): Promise<void> {
    await waitForDelay(this.delayMs);
    if (!this.isAvailable) throw new BillingError('unavailable');
  }
}
