import type { ColorToken } from './colors';
import { DEFAULT_THEME, getTheme, THEMES, type Theme } from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_ICON_CONTRAST = 3;

const NEUTRAL_BACKGROUNDS: ColorToken[] = [
  'background',
  'surface',
  'card',
  'border',
  'tint',
  'letterKey',
  'functionKey',
];
const BACKGROUNDS_BY_TEXT_TOKEN: [ColorToken, ColorToken[]][] = [
  ['foreground', NEUTRAL_BACKGROUNDS],
  ['muted', NEUTRAL_BACKGROUNDS],
  ['link', ['tint', 'card', 'surface', 'background']],
  ['onPrimary', ['primary']],
  ['success', ['card']],
  ['warning', ['card', 'tint']],
  ['danger', ['card']],
];

/** The relative luminance of WCAG 2.2. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrasts(
  { colors, gradient = [] }: Theme,
  token: ColorToken,
  backgroundTokens: ColorToken[],
  minContrast: number,
) {
  return backgroundTokens
    .flatMap((name) => (name === 'background' ? [colors[name], ...gradient] : [colors[name]]))
    .map((background) => ({ background, contrast: getContrast(colors[token], background) }))
    .filter(({ contrast }) => contrast < minContrast);
}

describe.each(THEMES)('theme $id', (theme) => {
  test('has only opaque hex colors', () => {
    const allColors = [...Object.values(theme.colors), ...(theme.gradient ?? [])];

    expect(allColors.filter((color) => !/^#[0-9A-F]{6}$/.test(color))).toEqual([]);
  });

  test.each(BACKGROUNDS_BY_TEXT_TOKEN)('%s text has 4.5:1 contrast', (token, backgrounds) => {
    expect(findLowContrasts(theme, token, backgrounds, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  test('accent icons have 3:1 contrast', () => {
    expect(findLowContrasts(theme, 'accent', ['background', 'card'], MIN_ICON_CONTRAST)).toEqual(
      [],
    );
  });
});

test('only the default theme is free', () => {
  expect(THEMES.filter((theme) => !theme.proOnly)).toEqual([DEFAULT_THEME]);
});

test('getTheme returns an unlocked theme', () => {
  expect(getTheme('aurora', true).id).toBe('aurora');
});

test('getTheme falls back to the default for a locked theme', () => {
  expect(getTheme('aurora', false)).toBe(DEFAULT_THEME);
});

test('getTheme falls back to the default for an unknown themeId', () => {
  expect(getTheme('neon', true)).toBe(DEFAULT_THEME);
});
