import { useEffect } from 'react';

import { useRuntime } from '@/contexts/runtime';

/** Verifies Pro and lists the models at start, on return to the foreground and on reconnection. */
export function useStatusRefresh(): void {
  const { services, entitlementManager, modelManager } = useRuntime();

  useEffect(() => {
    function refreshStatus(): void {
      void entitlementManager.verifyEntitlement();
      void modelManager.refreshModels();
    }

    refreshStatus();
    const subscriptions = [
      services.clock.onTimeChange(refreshStatus),
      services.network.onStateChange((networkState) => {
        if (networkState !== 'offline') refreshStatus();
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [services, entitlementManager, modelManager]);
}
