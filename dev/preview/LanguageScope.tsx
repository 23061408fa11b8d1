import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useUiLanguage } from '@/hooks/useUiLanguage';

import './androidText.css';

/**
 * Tells the browser the UI language. react-native-web resolves `start` and `end` styles by `lang`,
 * not by the `direction` style, and the browser picks Chinese or Japanese glyphs by it.
 */
export function LanguageScope({ children }: { children: ReactNode }): ReactElement {
  const webProps = { lang: useUiLanguage() };
  return (
    <View className="flex-1" {...webProps}>
      {children}
    </View>
  );
}
