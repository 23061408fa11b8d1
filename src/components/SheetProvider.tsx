import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { SheetStackContext } from '@/contexts/sheetStack';

/** Draws each `Sheet` over `children`, which screen readers skip while one is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [sheetStack] = useState(() => createStore<readonly string[]>(() => []));
  const hasOpenSheet = useStore(sheetStack, (sheetIds) => sheetIds.length > 0);

  return (
    <SheetStackContext value={sheetStack}>
      <BottomSheetModalProvider>
        {/* A flattened view would reattach the native screens whenever `aria-hidden` changes. */}
        <View collapsable={false} aria-hidden={hasOpenSheet} className="flex-1">
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetStackContext>
  );
}
