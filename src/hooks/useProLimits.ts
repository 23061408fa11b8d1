import { selectProLimits } from '@/contexts/runtimeSelectors';
import type { ProLimits } from '@/domain/pro/proLimits';

import { useRuntimeValue } from './useRuntimeValue';

export function useProLimits(): ProLimits {
  return useRuntimeValue(selectProLimits);
}
