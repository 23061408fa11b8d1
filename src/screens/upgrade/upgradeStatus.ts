import type { PurchaseState } from '@/domain/pro/entitlement';
import type { ProLimits } from '@/domain/pro/proLimits';
import { BillingError, type BillingErrorCode } from '@/services/billing/billing';

/** Why the last Buy or Restore did not lead to a subscription. */
export type PurchaseFailure = BillingErrorCode | 'nothingToRestore';

export type UpgradeStatus =
  'ready' | 'active' | 'pending' | 'expired' | 'unverified' | PurchaseFailure;

interface UpgradeState {
  limits: ProLimits;
  purchaseState: PurchaseState;
  isOffline: boolean;
  /** The failure of the last action, or else that of the price request. */
  failure: PurchaseFailure | null;
}

export function getBillingErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'unavailable';
}

/** Selects the one message that explains the screen's state best. */
export function getUpgradeStatus(state: UpgradeState): UpgradeStatus {
  const { limits, purchaseState, isOffline, failure } = state;
  if (limits.isPro) return 'active';
  if (failure === 'unavailable' && !isOffline) return 'unavailable';
  if (limits.needsVerification) return 'unverified';
  if (purchaseState === 'pending') return 'pending';
  if (isOffline) return 'offline';
  return failure ?? (purchaseState === 'expired' ? 'expired' : 'ready');
}
