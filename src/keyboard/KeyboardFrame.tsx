import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/contexts/runtime';
import { selectKeyboardTheme } from '@/contexts/runtimeSelectors';
import { ThemeProvider } from '@/contexts/theme';
import { useRuntimeValue } from '@/hooks/useRuntimeValue';

/** Draws the theme, and sizes the keyboard's window to `children`. */
export function KeyboardFrame({ children }: { children: ReactNode }): ReactElement {
  const { inputMethod } = useServices();
  const theme = useRuntimeValue(selectKeyboardTheme);
  const [height, setHeight] = useState(0);
  const bottomColor = theme.gradient?.[1] ?? theme.colors.background;

  useEffect(() => {
    if (height > 0) inputMethod.setKeyboardHeight(height, bottomColor);
  }, [inputMethod, height, bottomColor]);

  return (
    <ThemeProvider theme={theme} className="flex-1">
      {/* Anchored at the bottom, so that the keys stay still while the window catches up. */}
      <View
        className="absolute inset-x-0 bottom-0 bg-background"
        onLayout={({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height))}
      >
        {theme.gradient && (
          <LinearGradient colors={theme.gradient} style={StyleSheet.absoluteFill} />
        )}
        <View className="absolute inset-x-0 top-0 h-0.5 bg-accent" />
        {children}
      </View>
    </ThemeProvider>
  );
}
