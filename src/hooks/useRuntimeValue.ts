import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Runtime } from '@/contexts/createRuntime';
import { useRuntime } from '@/contexts/runtime';
import { subscribeToRuntime } from '@/contexts/runtimeSelectors';

/** Reads a selector of `runtimeSelectors.ts`, and re-renders when its value changes. */
export function useRuntimeValue<Value>(selectValue: (runtime: Runtime) => Value): Value {
  const runtime = useRuntime();
  const selectStableValue = useShallow(selectValue);
  const subscribe = useCallback(
    (listener: () => void) => subscribeToRuntime(runtime, listener),
    [runtime],
  );
  return useSyncExternalStore(subscribe, () => selectStableValue(runtime));
}
