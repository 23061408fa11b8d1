import { useEffect } from 'react';

import { useRuntime } from '@/contexts/runtime';
import { useIsOffline } from '@/hooks/useIsOffline';

/**
 * Verifies Pro and lists the models at start, on return to the host app and on reconnection. The
 * host app stays mounted in the background, so a more frequent event would query the store all day.
 */
export function useStatusRefresh(): void {
  const { services, entitlementManager, modelManager } = useRuntime();
  const isOffline = useIsOffline();

  useEffect(() => {
    function refreshStatus(): void {
      if (!isOffline) void entitlementManager.verifyEntitlement();
      void modelManager.refreshModels();
    }

    refreshStatus();
    return services.device.onHostAppFocus(refreshStatus);
  }, [services, entitlementManager, modelManager, isOffline]);
}
