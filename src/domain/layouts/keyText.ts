import { RIGHT_TO_LEFT_LANGUAGES } from '@/constants/languages';

import type { KeyText } from './key';
import type { KeyboardLayout } from './keyboardLayout';

export const ZERO_WIDTH_NON_JOINER = '\u200C';
export const ZERO_WIDTH_JOINER = '\u200D';

/** More alternates than this would be too narrow to select on a 320 dp screen. */
const MAX_ALTERNATE_COUNT = 10;

const INVISIBLE_CHARACTER_LABELS: Readonly<Record<string, string>> = {
  [ZERO_WIDTH_NON_JOINER]: '‹|›',
  [ZERO_WIDTH_JOINER]: '›‹',
};

const MIRRORED_PAIRS = ['()', '[]', '{}', '<>', '«»', '‹›', '≤≥'];

/** Returns the character whose left-to-right glyph is the glyph of `text` in `layout`. */
export function mirrorBracket(text: string, layout: KeyboardLayout): string {
  if (!RIGHT_TO_LEFT_LANGUAGES.includes(layout.languageCode)) return text;
  const pair = MIRRORED_PAIRS.find(([opening, closing]) => text === opening || text === closing);
  return pair?.replace(text, '') ?? text;
}

function getLabel(text: string, layout: KeyboardLayout): string {
  if (/^\p{M}/u.test(text)) return `◌${text}`;
  return INVISIBLE_CHARACTER_LABELS[text] ?? mirrorBracket(text, layout);
}

export function getUpperCase(text: string, layout: KeyboardLayout): string {
  // The default mapping gives two letters, "SS".
  if (text === 'ß') return 'ẞ';
  // Only Turkish rules apply to single letters. Greek ones would drop the accent of "Έλα".
  return layout.languageCode === 'tr' ? text.toLocaleUpperCase('tr') : text.toUpperCase();
}

export function createKeyText(text: string, layout: KeyboardLayout, shiftedText = text): KeyText {
  return {
    text,
    shiftedText,
    label: getLabel(text, layout),
    shiftedLabel: getLabel(shiftedText, layout),
  };
}

/** Removes duplicates and `keyText` itself, and keeps as many alternates as a popup holds. */
export function limitAlternates(keyText: string, alternates: readonly string[]): string[] {
  return [...new Set(alternates)].filter((text) => text !== keyText).slice(0, MAX_ALTERNATE_COUNT);
}
