import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime';
import { useShowToast } from '@/contexts/toast';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useProLimits } from '@/hooks/useProLimits';
import type { Product } from '@/services/billing/billing';

import { parseBillingPeriod } from './billingPeriod';
import {
  getBillingErrorCode,
  getUpgradeStatus,
  type PurchaseFailure,
  type UpgradeStatus,
} from './upgradeStatus';
import { useProduct } from './useProduct';

type PurchaseAction = 'buy' | 'restore';

export interface UpgradeViewModel {
  status: UpgradeStatus;
  /** False for a subscriber, also while the payment is pending or Pro is unverified. */
  isOnSale: boolean;
  buyLabel: string;
  isLoadingPrice: boolean;
  canBuy: boolean;
  canRestore: boolean;
  canRetry: boolean;
  canManage: boolean;
  runningAction: PurchaseAction | null;
  runAction(action: PurchaseAction): Promise<void>;
  retryConnection(): void;
  openManagementPage(): void;
}

export function useUpgradeViewModel(): UpgradeViewModel {
  const { t } = useTranslation();
  const { services, stores, entitlementManager } = useRuntime();
  const showToast = useShowToast();
  const limits = useProLimits();
  const isOffline = useIsOffline();
  const purchaseState = useStore(stores.entitlement, (entitlement) => entitlement.state);
  const { product, errorCode, reloadProduct } = useProduct(isOffline);
  const [runningAction, setRunningAction] = useState<PurchaseAction | null>(null);
  const [actionFailure, setActionFailure] = useState<PurchaseFailure | null>(null);

  useEffect(() => services.network.onStateChange(() => setActionFailure(null)), [services]);

  async function runAction(action: PurchaseAction): Promise<void> {
    setRunningAction(action);
    setActionFailure(null);
    try {
      if (action === 'buy') await entitlementManager.buyPro();
      else if (['none', 'expired'].includes(await entitlementManager.restorePro())) {
        setActionFailure('nothingToRestore');
      }
    } catch (error) {
      setActionFailure(getBillingErrorCode(error));
    }
    setRunningAction(null);
  }

  function formatOffer({ formattedPrice: price, billingPeriod }: Product): string {
    const period = parseBillingPeriod(billingPeriod);
    if (!period) return t('upgrade.buyAtPrice', { price });
    return t(`upgrade.buyPerPeriod.${period.unit}`, { price, count: period.count });
  }

  const isLoadingPrice = !product && !errorCode;
  const labelWithoutPrice = t(isLoadingPrice ? 'upgrade.loadingPrice' : 'upgrade.buy');
  return {
    status: getUpgradeStatus({
      limits,
      purchaseState,
      isOffline,
      failure: actionFailure ?? errorCode,
    }),
    isOnSale: purchaseState === 'none' || purchaseState === 'expired',
    buyLabel: product ? formatOffer(product) : labelWithoutPrice,
    isLoadingPrice,
    canBuy: product !== null && !isOffline && runningAction !== 'restore',
    canRestore: !isOffline && runningAction !== 'buy',
    canRetry: errorCode !== null && !isOffline && !limits.isPro,
    canManage: product !== null && purchaseState !== 'none',
    runningAction,
    runAction,
    retryConnection() {
      setActionFailure(null);
      reloadProduct();
    },
    openManagementPage() {
      if (!product) return;
      services.device
        .openUrl(product.managementUrl)
        .catch(() => showToast({ message: t('upgrade.manageFailed') }));
    },
  };
}
