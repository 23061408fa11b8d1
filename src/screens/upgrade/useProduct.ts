import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/runtime';
import type { BillingErrorCode, Product } from '@/services/billing/billing';

import { getBillingErrorCode } from './upgradeStatus';

interface ProductResult {
  product: Product | null;
  errorCode: BillingErrorCode | null;
}

interface ProductRequest extends ProductResult {
  reloadProduct(): void;
}

/** Asks the store for the price, and asks again on reconnection. Both fields are null meanwhile. */
export function useProduct(isOffline: boolean): ProductRequest {
  const { billing } = useServices();
  const [result, setResult] = useState<ProductResult>({ product: null, errorCode: null });
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    billing
      .getProduct()
      .then(
        (product) => ({ product, errorCode: null }),
        (error: unknown) => ({ product: null, errorCode: getBillingErrorCode(error) }),
      )
      .then((newResult) => isCurrent && setResult(newResult));
    return () => {
      isCurrent = false;
    };
  }, [billing, isOffline, reloadCount]);

  return {
    ...result,
    reloadProduct() {
      setResult({ product: null, errorCode: null });
      setReloadCount(reloadCount + 1);
    },
  };
}
