import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CrashBoundary } from '@/components/CrashBoundary';
import { SheetProvider } from '@/components/SheetProvider';
import { ToastProvider } from '@/components/ToastProvider';
import { ThemeProvider } from '@/contexts/theme';
import { colors } from '@/styles/colors';

import { BOTTOM_BAR_MIN_HEIGHT } from './BottomBar';
import { useStatusRefresh } from './useStatusRefresh';

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.background } };

/** The tabs lie under a screen that a deep link opens, so Back stays in the app. */
export const ROOT_LAYOUT_SETTINGS = { anchor: '(tabs)' };

export function RootLayout(): ReactElement {
  useStatusRefresh();
  useEffect(() => {
    // The window shows during rotation and screen transitions. The call rejects if the Activity
    // has already finished, and then there is no window to color.
    setBackgroundColorAsync(colors.background).catch(() => undefined);
  }, []);

  return (
    <GestureHandlerRootView>
      <ThemeProvider className="flex-1 bg-background">
        <StatusBar style="light" />
        <CrashBoundary>
          <ToastProvider bottomOffset={BOTTOM_BAR_MIN_HEIGHT}>
            <SheetProvider>
              <Stack screenOptions={SCREEN_OPTIONS} />
            </SheetProvider>
          </ToastProvider>
        </CrashBoundary>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
