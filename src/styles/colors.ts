/** The host app's palette, and the default keyboard theme. */
export const colors = {
  background: '#19181F',
  surface: '#1E1E26',
  card: '#25252F',
  border: '#34343F',
  foreground: '#FFFFFF',
  muted: '#A3A2B3',
  accent: '#8075FF',
  primary: '#6A5CF5',
  onPrimary: '#FFFFFF',
  link: '#A79FFF',
  tint: '#302C52',
  success: '#5FD9A4',
  warning: '#FFC76B',
  danger: '#FF7B7B',
  letterKey: '#34343F',
  functionKey: '#25252F',
};

export type ColorToken = keyof typeof colors;

export type Palette = Record<ColorToken, string>;
