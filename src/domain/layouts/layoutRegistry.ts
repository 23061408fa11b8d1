import type { LanguageCode } from '@/constants/languages';

import { EAST_ASIAN_LANGUAGES } from './data/eastAsianLanguages';
import { EUROPEAN_SCRIPT_LANGUAGES } from './data/europeanScriptLanguages';
import { INDIC_LANGUAGES } from './data/indicLanguages';
import { LATIN_LANGUAGES } from './data/latinLanguages';
import { RIGHT_TO_LEFT_SCRIPT_LANGUAGES } from './data/rightToLeftLanguages';
import {
  ASCII_DIGITS,
  splitKeyList,
  type Arrangement,
  type KeyboardLayout,
  type LanguageDefinition,
} from './keyboardLayout';

type LayoutOptions = [KeyboardLayout, ...KeyboardLayout[]];

const LANGUAGE_DEFINITIONS: Record<LanguageCode, LanguageDefinition> = {
  ...LATIN_LANGUAGES,
  ...EUROPEAN_SCRIPT_LANGUAGES,
  ...RIGHT_TO_LEFT_SCRIPT_LANGUAGES,
  ...INDIC_LANGUAGES,
  ...EAST_ASIAN_LANGUAGES,
};

/** A layout keeps its identity across calls, so that memoized components can compare it. */
const layoutCache = new Map<LanguageCode, LayoutOptions>();

function createLayouts(languageCode: LanguageCode): LayoutOptions {
  const { arrangements, ...properties } = LANGUAGE_DEFINITIONS[languageCode];
  const createLayout = (arrangement: Arrangement): KeyboardLayout => ({
    languageCode,
    isLatin: false,
    hasLetterCase: arrangement.shiftedRows === undefined,
    scriptLabel: 'ABC',
    alternates: {},
    fullStop: '.',
    localSymbols: {},
    symbolAlternates: {},
    currencySymbol: '$',
    digits: ASCII_DIGITS,
    labelScale: 1,
    ...arrangement,
    ...properties,
  });

  const [defaultArrangement, ...otherArrangements] = arrangements;
  return [createLayout(defaultArrangement), ...otherArrangements.map(createLayout)];
}

/** Returns the layouts of a language, the default first. */
export function getLayoutOptions(languageCode: LanguageCode): LayoutOptions {
  const layouts = layoutCache.get(languageCode) ?? createLayouts(languageCode);
  layoutCache.set(languageCode, layouts);
  return layouts;
}

/** Returns the language's default layout if `layoutId` is omitted or unknown. */
export function getLayout(languageCode: LanguageCode, layoutId?: string): KeyboardLayout {
  const layouts = getLayoutOptions(languageCode);
  return layouts.find((layout) => layout.id === layoutId) ?? layouts[0];
}

/** Returns the unshifted texts of the letter keys, row by row. */
export function getLetterRows(layout: KeyboardLayout): string[][] {
  return layout.rows.map((row) => splitKeyList(row));
}
