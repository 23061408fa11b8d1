import { vars } from 'nativewind';
import { createContext, useContext, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import '@/styles/global.css';
import { DEFAULT_THEME, type Theme } from '@/styles/themes';

const ThemeContext = createContext<Theme>(DEFAULT_THEME);

interface ThemeProviderProps extends ViewProps {
  theme?: Theme;
}

/** A view that sets the color tokens and the UI language's direction for everything inside it. */
export function ThemeProvider({
  theme = DEFAULT_THEME,
  style,
  ...viewProps
}: ThemeProviderProps): ReactElement {
  const { i18n } = useTranslation();
  const colorVariables = useMemo(() => {
    const entries = Object.entries(theme.colors).map(([token, color]) => [`--${token}`, color]);
    return vars(Object.fromEntries(entries));
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <View style={[colorVariables, { direction: i18n.dir() }, style]} {...viewProps} />
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
