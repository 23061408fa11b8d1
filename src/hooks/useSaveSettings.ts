import { useCallback } from 'react';

import { useRuntime } from '@/contexts/runtime';
import type { Settings } from '@/persistence/settingsSchema';

import { useGuardedSave } from './useGuardedSave';

export function useSaveSettings(): (changes: Partial<Settings>) => boolean {
  const { settings } = useRuntime().stores;
  const runGuardedSave = useGuardedSave();
  return useCallback(
    (changes) => runGuardedSave(() => settings.saveChanges(changes)),
    [settings, runGuardedSave],
  );
}
