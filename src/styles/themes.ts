import { colors, type Palette } from './colors';

export interface Theme {
  /** Stored in the settings. It is also the key of the theme's name in the string catalogs. */
  id: 'midnight' | 'paper' | 'aurora' | 'sunset' | 'forest' | 'blossom' | 'ocean' | 'black';
  proOnly: boolean;
  colors: Palette;
  /** Drawn from the top left to the bottom right, in place of `colors.background`. */
  gradient?: readonly [string, string];
}

const DARK_THEME_STATE_COLORS = { success: '#7BE8B8', warning: '#FFD489', danger: '#FFA9A9' };
const LIGHT_THEME_STATE_COLORS = { success: '#0B6B45', warning: '#7F4E00', danger: '#B3261E' };

export const DEFAULT_THEME: Theme = { id: 'midnight', proOnly: false, colors };

export const THEMES: readonly Theme[] = [
  DEFAULT_THEME,
  {
    id: 'paper',
    proOnly: true,
    colors: {
      ...LIGHT_THEME_STATE_COLORS,
      background: '#E9E8F0',
      surface: '#F4F3F8',
      card: '#FFFFFF',
      border: '#D9D8E4',
      foreground: '#1B1A22',
      muted: '#565568',
      accent: '#5B4CE6',
      primary: '#6A5CF5',
      onPrimary: '#FFFFFF',
      link: '#4A3BCF',
      tint: '#DAD6FB',
      letterKey: '#FFFFFF',
      functionKey: '#D3D2E0',
    },
  },
  {
    id: 'aurora',
    proOnly: true,
    gradient: ['#2A1B6B', '#0E5560'],
    colors: {
      ...DARK_THEME_STATE_COLORS,
      background: '#1C3866',
      surface: '#182B55',
      card: '#15244B',
      border: '#35497C',
      foreground: '#FFFFFF',
      muted: '#D6DFF5',
      accent: '#5FD9A4',
      primary: '#5FD9A4',
      onPrimary: '#06281C',
      link: '#8FF0C6',
      tint: '#134750',
      letterKey: '#465F92',
      functionKey: '#192B58',
    },
  },
  {
    id: 'sunset',
    proOnly: true,
    gradient: ['#661B4B', '#963815'],
    colors: {
      ...DARK_THEME_STATE_COLORS,
      background: '#7E2A30',
      surface: '#5E1D2C',
      card: '#511828',
      border: '#8A3E46',
      foreground: '#FFFFFF',
      muted: '#FFEAE2',
      accent: '#FFC76B',
      primary: '#FFC76B',
      onPrimary: '#3D1A05',
      link: '#FFDDA1',
      tint: '#632A1C',
      letterKey: '#A34F4D',
      functionKey: '#5C1C2B',
    },
  },
  {
    id: 'forest',
    proOnly: true,
    colors: {
      ...DARK_THEME_STATE_COLORS,
      background: '#12211B',
      surface: '#162820',
      card: '#1B3028',
      border: '#294238',
      foreground: '#F2FBF6',
      muted: '#A3BFB2',
      accent: '#5FD9A4',
      primary: '#5FD9A4',
      onPrimary: '#06281C',
      link: '#7BE8B8',
      tint: '#1C4434',
      letterKey: '#294238',
      functionKey: '#1B3028',
    },
  },
  {
    id: 'blossom',
    proOnly: true,
    colors: {
      ...LIGHT_THEME_STATE_COLORS,
      background: '#FAE3EA',
      surface: '#FDF1F5',
      card: '#FFFFFF',
      border: '#F0CFDA',
      foreground: '#33141F',
      muted: '#72495A',
      accent: '#B8306A',
      primary: '#B8306A',
      onPrimary: '#FFFFFF',
      link: '#9A1E53',
      tint: '#F7CBDB',
      letterKey: '#FFFFFF',
      functionKey: '#F1C8D6',
    },
  },
  {
    id: 'ocean',
    proOnly: true,
    gradient: ['#0A2A52', '#0D4C80'],
    colors: {
      ...DARK_THEME_STATE_COLORS,
      background: '#0C3B69',
      surface: '#0A2F57',
      card: '#082648',
      border: '#245280',
      foreground: '#FFFFFF',
      muted: '#CCE2F5',
      accent: '#6CC4FF',
      primary: '#6CC4FF',
      onPrimary: '#04213D',
      link: '#A5DBFF',
      tint: '#14528A',
      letterKey: '#326290',
      functionKey: '#092B50',
    },
  },
  {
    id: 'black',
    proOnly: true,
    colors: {
      ...DARK_THEME_STATE_COLORS,
      background: '#000000',
      surface: '#0B0B0D',
      card: '#141417',
      border: '#2A2A30',
      foreground: '#FFFFFF',
      muted: '#A4A4AD',
      accent: '#FFFFFF',
      primary: '#FFFFFF',
      onPrimary: '#000000',
      link: '#E6E6EC',
      tint: '#2A2A30',
      letterKey: '#222226',
      functionKey: '#121215',
    },
  },
];

/** Returns the default theme if `themeId` is unknown or locked. */
export function getTheme(themeId: string, hasAllThemes: boolean): Theme {
  const theme = THEMES.find(({ id }) => id === themeId);
  return theme && (hasAllThemes || !theme.proOnly) ? theme : DEFAULT_THEME;
}
