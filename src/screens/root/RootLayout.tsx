import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CrashBoundary } from '@/components/CrashBoundary';
import { ToastProvider } from '@/components/ToastProvider';
import { ThemeProvider } from '@/contexts/theme';
import { colors } from '@/styles/colors';

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.background } };

export function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <ThemeProvider className="flex-1 bg-background">
        <StatusBar style="light" />
        <CrashBoundary>
          <ToastProvider>
            <BottomSheetModalProvider>
              <Stack screenOptions={SCREEN_OPTIONS} />
            </BottomSheetModalProvider>
          </ToastProvider>
        </CrashBoundary>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
