import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/runtime';
import type { NetworkState } from '@/services/network/network';

export function useIsOffline(): boolean {
  const { network, crashReporter } = useServices();
  const [isOffline, setIsOffline] = useState(false);

  useEffect(() => {
    function applyState(networkState: NetworkState): void {
      setIsOffline(networkState === 'offline');
    }
    network.fetchState().then(applyState, (error: unknown) => crashReporter.notify(error));
    return network.onStateChange(applyState);
  }, [network, crashReporter]);

  return isOffline;
}
