export const PURCHASE_STATES = ['none', 'pending', 'active', 'expired'] as const;

export type PurchaseState = (typeof PURCHASE_STATES)[number];

/** The store's answer about the Pro subscription. */
export interface PurchaseStatus {
  state: PurchaseState;
  productId: string | null;
  purchaseToken: string | null;
}

export interface Entitlement extends PurchaseStatus {
  isPro: boolean;
  /** ISO 8601 time of the last answer that the store gave while the phone was online. */
  verifiedAt: string | null;
}

export function createEntitlement(
  status: PurchaseStatus,
  previous: Entitlement,
  now: Date,
): Entitlement {
  // The store does not list an ended subscription, so its absence after a purchase means expiry.
  const hasEnded = status.state === 'none' && ['active', 'expired'].includes(previous.state);
  return {
    ...status,
    state: hasEnded ? 'expired' : status.state,
    isPro: status.state === 'active',
    verifiedAt: now.toISOString(),
  };
}

/** A `verifiedAt` in the future counts as unverified, so setting the clock back gains nothing. */
export function isVerifiedWithin(entitlement: Entitlement, maxAgeMs: number, now: Date): boolean {
  if (entitlement.verifiedAt === null) return false;
  const ageMs = now.getTime() - Date.parse(entitlement.verifiedAt);
  return ageMs >= 0 && ageMs <= maxAgeMs;
}
