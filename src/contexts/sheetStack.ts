import { createContext, useContext } from 'react';
import type { StoreApi } from 'zustand';

/**
 * The ids of the open sheets, the top one last. It is a store, because a sheet's content outlives
 * its owner for the duration of the exit animation.
 */
export type SheetStack = StoreApi<readonly string[]>;

export const SheetStackContext = createContext<SheetStack | null>(null);

export function useSheetStack(): SheetStack {
  const sheetStack = useContext(SheetStackContext);
  if (!sheetStack) throw new Error('useSheetStack was called outside a SheetProvider');
  return sheetStack;
}
