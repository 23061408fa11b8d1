import type {
  BillingModule,
  NativeOffer,
  NativePurchase,
  NativePurchasesUpdate,
} from '@modules/billing/billingModule';

import { APP_ID, PRO_PRODUCT_ID } from '@/constants/appIdentity';
import type { PurchaseState, PurchaseStatus } from '@/domain/pro/entitlement';

import { toUnsubscribe } from '../toUnsubscribe';
import { type Billing, BillingError, type Product } from './billing';

/** From `BillingClient.BillingResponseCode`. */
const RESPONSE_CODE = { ok: 0, userCanceled: 1, itemAlreadyOwned: 7, networkError: 12 };
/** From `Purchase.PurchaseState`. */
const PURCHASE_STATE = { purchased: 1, pending: 2 };

const STATES_BY_PRIORITY: readonly PurchaseState[] = ['active', 'pending', 'expired'];
const MANAGEMENT_URL = `https://play.google.com/store/account/subscriptions?sku=${PRO_PRODUCT_ID}&package=${APP_ID}`;

function toBillingError(responseCode: number): BillingError {
  if (responseCode === RESPONSE_CODE.userCanceled) return new BillingError('cancelled');
  return new BillingError(responseCode === RESPONSE_CODE.networkError ? 'offline' : 'unavailable');
}

function getResponseCode(error: { code?: string }): number {
  return Number(error.code);
}

function mapRejection<Result>(call: Promise<Result>): Promise<Result> {
  return call.catch((error) => Promise.reject(toBillingError(getResponseCode(error))));
}

function getPurchaseState({ purchaseState, isSuspended }: NativePurchase): PurchaseState {
  if (isSuspended) return 'expired';
  if (purchaseState === PURCHASE_STATE.purchased) return 'active';
  return purchaseState === PURCHASE_STATE.pending ? 'pending' : 'none';
}

function findProPurchase(purchases: NativePurchase[]): NativePurchase | undefined {
  const proPurchases = purchases.filter(({ productIds }) => productIds.includes(PRO_PRODUCT_ID));
  return STATES_BY_PRIORITY.flatMap((state) =>
    proPurchases.filter((purchase) => getPurchaseState(purchase) === state),
  )[0];
}

export function createPlayBilling(nativeModule: BillingModule): Billing {
  function processPurchases(purchases: NativePurchase[]): PurchaseStatus {
    const purchase = findProPurchase(purchases);
    if (!purchase) return { state: 'none', productId: null, purchaseToken: null };

    const state = getPurchaseState(purchase);
    if (state === 'active' && !purchase.isAcknowledged) {
      // Google refunds after three days without this. A failure is retried by the next `restore`.
      nativeModule.acknowledgePurchase(purchase.purchaseToken).catch(() => undefined);
    }
    return { state, productId: PRO_PRODUCT_ID, purchaseToken: purchase.purchaseToken };
  }

  async function fetchBasePlan(): Promise<NativeOffer> {
    const offers = await mapRejection(nativeModule.queryOffers(PRO_PRODUCT_ID));
    const basePlan = offers.find((offer) => !offer.offerId);
    if (!basePlan) throw new BillingError('unavailable');
    return basePlan;
  }

  async function getProduct(): Promise<Product> {
    const [pricingPhase] = (await fetchBasePlan()).pricingPhases;
    if (!pricingPhase) throw new BillingError('unavailable');
    return { ...pricingPhase, productId: PRO_PRODUCT_ID, managementUrl: MANAGEMENT_URL };
  }

  async function restore(): Promise<PurchaseStatus> {
    return processPurchases(await mapRejection(nativeModule.queryPurchases()));
  }

  function runPurchaseFlow(offerToken: string): Promise<NativePurchasesUpdate> {
    return new Promise((resolve) => {
      const subscription = nativeModule.addListener('onPurchasesUpdate', finishFlow);
      function finishFlow(update: NativePurchasesUpdate): void {
        subscription.remove();
        resolve(update);
      }
      nativeModule
        .launchPurchase(PRO_PRODUCT_ID, offerToken)
        .catch((error) => finishFlow({ responseCode: getResponseCode(error), purchases: [] }));
    });
  }

  async function buy(): Promise<PurchaseStatus> {
    const { offerToken } = await fetchBasePlan();
    const { responseCode, purchases } = await runPurchaseFlow(offerToken);
    if (responseCode === RESPONSE_CODE.itemAlreadyOwned) return restore();
    if (responseCode !== RESPONSE_CODE.ok) throw toBillingError(responseCode);
    return processPurchases(purchases);
  }

  return {
    getProduct,
    buy,
    restore,
    onUpdate: (listener) =>
      toUnsubscribe(
        // An update lists only the purchases that changed, so one without Pro says nothing about it.
        nativeModule.addListener('onPurchasesUpdate', ({ responseCode, purchases }) => {
          if (responseCode === RESPONSE_CODE.ok && findProPurchase(purchases)) {
            listener(processPurchases(purchases));
          }
        }),
      ),
  };
}
