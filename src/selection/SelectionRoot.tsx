import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/CrashBoundary';
import { RuntimeProvider, useServices, type RootProps } from '@/contexts/runtime';
import { ThemeProvider } from '@/contexts/theme';

import { SelectionSheet } from './SelectionSheet';

/** Closes after a crash, because a fallback screen would cover the other app and ignore Back. */
function GuardedSheet(): ReactElement {
  const { selectionHost } = useServices();
  return (
    <CrashBoundary FallbackComponent={() => null} onCrash={() => selectionHost.closeSheet()}>
      <SelectionSheet />
    </CrashBoundary>
  );
}

/** Mounted once for each selection or share, over the app that it came from. */
export function SelectionRoot({ runtime }: RootProps): ReactElement {
  return (
    <RuntimeProvider runtime={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeProvider className="flex-1">
            <GuardedSheet />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeProvider>
  );
}
