import { colors, type Palette } from './colors';

export interface Theme {
  id: string;
  name: string;
  proOnly: boolean;
  colors: Palette;
  /** Drawn from the top left to the bottom right, in place of `colors.background`. */
  gradient?: readonly [string, string];
}

export const DEFAULT_THEME: Theme = { id: 'midnight', name: 'Midnight', proOnly: false, colors };

export const THEMES: readonly Theme[] = [DEFAULT_THEME];

/** Returns the default theme if `themeId` is unknown or locked. */
export function getTheme(themeId: string, hasAllThemes: boolean): Theme {
  const theme = THEMES.find(({ id }) => id === themeId);
  return theme && (hasAllThemes || !theme.proOnly) ? theme : DEFAULT_THEME;
}
