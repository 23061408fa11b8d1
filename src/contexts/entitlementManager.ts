import { millisecondsInHour } from 'date-fns/constants';

import {
  createEntitlement,
  isVerifiedWithin,
  type Entitlement,
  type PurchaseState,
  type PurchaseStatus,
} from '@/domain/pro/entitlement';
import type { ValueStore } from '@/persistence/valueStore';
import { BillingError } from '@/services/billing/billing';
import type { Services } from '@/services/services';

const KEYBOARD_VERIFICATION_INTERVAL_MS = 6 * millisecondsInHour;

export interface EntitlementManager {
  /** Resolves to the resulting state. Rejects with a `BillingError`. */
  buyPro(): Promise<PurchaseState>;
  /** Resolves to the resulting state. Rejects with a `BillingError`. */
  restorePro(): Promise<PurchaseState>;
  /** Never rejects: the last verified entitlement is kept if the store cannot answer. */
  verifyEntitlement(): Promise<void>;
  /** For the keyboard, which shows too often to query the store each time. */
  verifyStaleEntitlement(): Promise<void>;
}

export function createEntitlementManager(
  { billing, network, clock }: Services,
  entitlementStore: ValueStore<Entitlement>,
): EntitlementManager {
  /** Offline, the store answers from a cache, which must neither extend nor revoke Pro. */
  async function assertOnline(): Promise<void> {
    if ((await network.fetchState()) === 'offline') throw new BillingError('offline');
  }

  function saveStatus(status: PurchaseStatus): PurchaseState {
    const entitlement = createEntitlement(status, entitlementStore.getState(), clock.getNow());
    entitlementStore.applyChanges(entitlement);
    return entitlement.state;
  }

  async function buyPro(): Promise<PurchaseState> {
    await assertOnline();
    return saveStatus(await billing.buy());
  }

  async function restorePro(): Promise<PurchaseState> {
    await assertOnline();
    return saveStatus(await billing.restore());
  }

  async function verifyEntitlement(): Promise<void> {
    await restorePro().catch(() => undefined);
  }

  async function verifyStaleEntitlement(): Promise<void> {
    const entitlement = entitlementStore.getState();
    const isFresh = isVerifiedWithin(
      entitlement,
      KEYBOARD_VERIFICATION_INTERVAL_MS,
      clock.getNow(),
    );
    if (entitlement.state !== 'none' && !isFresh) await verifyEntitlement();
  }

  billing.onUpdate((status) => {
    assertOnline().then(
      () => saveStatus(status),
      () => undefined,
    );
  });

  return { buyPro, restorePro, verifyEntitlement, verifyStaleEntitlement };
}
