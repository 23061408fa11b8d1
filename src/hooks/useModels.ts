import { useStore } from 'zustand';

import type { ModelsState } from '@/contexts/modelManager';
import { useRuntime } from '@/contexts/runtime';

export function useModels(): ModelsState {
  return useStore(useRuntime().modelManager);
}
