import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime';
import type { Settings } from '@/persistence/settingsSchema';

export function useSettings(): Settings {
  return useStore(useRuntime().stores.settings);
}
