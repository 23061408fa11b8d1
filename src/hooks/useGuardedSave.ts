import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/contexts/toast';

/** Returns a function that runs a store write, and shows a message and returns false if it fails. */
export function useGuardedSave(): (write: () => void) => boolean {
  const { t } = useTranslation();
  const showToast = useShowToast();

  return useCallback(
    (write) => {
      try {
        write();
        return true;
      } catch {
        showToast({ message: t('common.saveFailed') });
        return false;
      }
    },
    [t, showToast],
  );
}
