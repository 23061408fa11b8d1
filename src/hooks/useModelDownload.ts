import { useCallback, useState } from 'react';

import type { LanguageCode } from '@/constants/languages';
import { useRuntime } from '@/contexts/runtime';

import { useIsOffline } from './useIsOffline';

export interface ModelDownload {
  isOffline: boolean;
  /** Not null while the user must answer whether to download this much on mobile data. */
  meteredSizeMB: number | null;
  requestDownload(languages: readonly LanguageCode[]): Promise<void>;
  confirmMeteredDownload(): void;
  cancelMeteredDownload(): void;
}

/** Starts model downloads under the offline and "Wi-Fi only" rules. */
export function useModelDownload(): ModelDownload {
  const { services, stores, modelManager } = useRuntime();
  const isOffline = useIsOffline();
  const [meteredLanguages, setMeteredLanguages] = useState<readonly LanguageCode[]>([]);

  const requestDownload = useCallback(
    async (languages: readonly LanguageCode[]): Promise<void> => {
      // An unknown network counts as metered, so that the user is asked.
      const networkState = await services.network.fetchState().catch(() => 'metered');
      if (networkState === 'offline') return;
      if (networkState === 'metered' && stores.settings.getState().wifiOnlyDownloads) {
        setMeteredLanguages(languages);
      } else {
        languages.forEach(modelManager.startDownload);
      }
    },
    [services, stores, modelManager],
  );

  return {
    isOffline,
    meteredSizeMB: meteredLanguages.length * services.translator.modelSizeMB || null,
    requestDownload,
    confirmMeteredDownload() {
      meteredLanguages.forEach(modelManager.startDownload);
      setMeteredLanguages([]);
    },
    cancelMeteredDownload: () => setMeteredLanguages([]),
  };
}
