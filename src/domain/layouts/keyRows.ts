import type { FieldType } from '@/domain/typing/field';

import { DOMAIN_SUFFIXES, MORE_SYMBOL_ROWS, SYMBOL_ROWS } from './data/symbolPages';
import {
  createFunctionKey,
  type FunctionKeyId,
  type Key,
  type KeyContent,
  type KeyRows,
  type SizedKey,
  type TextKey,
} from './key';
import type { KeyPage } from './keyAction';
import { ASCII_DIGITS, splitKeyList, type KeyboardLayout } from './keyboardLayout';
import { createLetterKeys } from './letterKeys';
import { createPadRows } from './padKeys';
import { createDigitKeys, createPlainKey, createSymbolKey, createSymbolKeys } from './symbolKeys';

export interface KeyRowOptions {
  layout: KeyboardLayout;
  fieldType: FieldType;
  page: KeyPage;
  hasNumberRow: boolean;
  hasLatinKey: boolean;
}

// Widths are fractions of the grid's width.
const STANDARD_KEY_WIDTH = 0.1;
const WIDE_KEY_WIDTH = 0.15;
const NARROW_SIDE_KEY_WIDTH = 0.125;
const MIN_SIDE_KEY_WIDTH = 0.105;

/** These fields are read by programs, which expect ASCII digits and punctuation. */
const ASCII_FIELD_TYPES: readonly FieldType[] = ['email', 'url', 'password', 'raw'];

const MODIFIER_KEY_IDS: Record<KeyPage, FunctionKeyId> = {
  letters: 'shift',
  symbols: 'moreSymbols',
  moreSymbols: 'symbols',
};

function removeLocalSymbols(layout: KeyboardLayout): KeyboardLayout {
  return {
    ...layout,
    fullStop: '.',
    localSymbols: {},
    currencySymbol: '$',
    digits: ASCII_DIGITS,
    alternateDigits: undefined,
  };
}

function setWidth(key: KeyContent, width: number): SizedKey {
  return { ...key, width };
}

function createTextRows({ layout, page, hasNumberRow }: KeyRowOptions): TextKey[][] {
  switch (page) {
    case 'letters':
      return hasNumberRow
        ? [createDigitKeys(layout), ...createLetterKeys(layout, false)]
        : createLetterKeys(layout, true);
    case 'symbols':
      return [createDigitKeys(layout), ...createSymbolKeys(layout, SYMBOL_ROWS)];
    case 'moreSymbols':
      return createSymbolKeys(layout, MORE_SYMBOL_ROWS);
  }
}

/** Puts `keys` between the modifier and Backspace, which take the width that `keyWidth` leaves. */
function createModifierRow(keys: TextKey[], keyWidth: number, page: KeyPage): SizedKey[] {
  const freeWidth = 1 - keys.length * keyWidth;
  const sideWidth = Math.min(WIDE_KEY_WIDTH, Math.max(MIN_SIDE_KEY_WIDTH, freeWidth / 2));
  return [
    setWidth(createFunctionKey(MODIFIER_KEY_IDS[page]), sideWidth),
    ...keys.map((key) => setWidth(key, (1 - 2 * sideWidth) / keys.length)),
    setWidth(createFunctionKey('backspace'), sideWidth),
  ];
}

/** Returns the keys to the left and to the right of the space bar. */
function createPunctuationKeys({ layout, fieldType, page }: KeyRowOptions): [TextKey, TextKey] {
  if (page !== 'letters') {
    // Beside the digits, the period is a decimal point in every script.
    return [createSymbolKey(layout, ','), createSymbolKey({ ...layout, fullStop: '.' }, '.')];
  }
  if (fieldType !== 'email' && fieldType !== 'url') {
    return [createSymbolKey(layout, ','), createSymbolKey(layout, '.')];
  }
  return [
    fieldType === 'email'
      ? createPlainKey(layout, '@', ['_', '-', '+'])
      : createPlainKey(layout, '/', [':', '-', '_', '?', '=']),
    createPlainKey(layout, '.', splitKeyList(DOMAIN_SUFFIXES)),
  ];
}

function createSpaceRow(options: KeyRowOptions): SizedKey[] {
  const [leftPunctuation, rightPunctuation] = createPunctuationKeys(options);
  const isLetterPage = options.page === 'letters';
  const hasLatinKey = options.hasLatinKey && isLetterPage;
  const sideWidth = hasLatinKey ? NARROW_SIDE_KEY_WIDTH : WIDE_KEY_WIDTH;

  const leftKeys = [
    setWidth(createFunctionKey(isLetterPage ? 'symbols' : 'letters'), sideWidth),
    ...(hasLatinKey ? [setWidth(createFunctionKey('latin'), sideWidth)] : []),
    setWidth({ ...leftPunctuation, isSecondary: true }, STANDARD_KEY_WIDTH),
    setWidth(createFunctionKey('globe'), STANDARD_KEY_WIDTH),
  ];
  const rightKeys = [
    setWidth({ ...rightPunctuation, isSecondary: true }, STANDARD_KEY_WIDTH),
    setWidth(createFunctionKey('action'), sideWidth),
  ];
  const spaceWidth = 1 - sumWidths([...leftKeys, ...rightKeys]);
  return [...leftKeys, setWidth(createFunctionKey('space'), spaceWidth), ...rightKeys];
}

function createTypingRows(options: KeyRowOptions): SizedKey[][] {
  const textRows = createTextRows(options);
  const keyWidth = 1 / Math.max(...textRows.map((keys) => keys.length));

  const sizedRows = textRows.map((keys, rowIndex) => {
    if (rowIndex === textRows.length - 1) return createModifierRow(keys, keyWidth, options.page);
    // The top row always spans the grid. A shorter row below it is staggered.
    return keys.map((key) => setWidth(key, rowIndex === 0 ? 1 / keys.length : keyWidth));
  });
  return [...sizedRows, createSpaceRow(options)];
}

function sumWidths(keys: readonly SizedKey[]): number {
  return keys.reduce((total, key) => total + key.width, 0);
}

function centerRow(keys: SizedKey[], rowIndex: number): Key[] {
  const margin = (1 - sumWidths(keys)) / 2;
  return keys.map((key, index) => ({
    ...key,
    rowIndex,
    left: margin + sumWidths(keys.slice(0, index)),
  }));
}

/** Returns the keys of one page with their positions. Rows have equal heights. */
export function buildKeyRows(options: KeyRowOptions): KeyRows {
  const { fieldType } = options;
  const layout = ASCII_FIELD_TYPES.includes(fieldType)
    ? removeLocalSymbols(options.layout)
    : options.layout;

  const rows = createPadRows(layout, fieldType) ?? createTypingRows({ ...options, layout });
  return rows.map(centerRow);
}

/** Returns a function that builds each page once, so that a key keeps its identity. */
export function createPageCache(options: Omit<KeyRowOptions, 'page'>): (page: KeyPage) => KeyRows {
  const pages: Partial<Record<KeyPage, KeyRows>> = {};
  return (page) => (pages[page] ??= buildKeyRows({ ...options, page }));
}
