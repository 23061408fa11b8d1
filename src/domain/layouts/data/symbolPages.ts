import type { AlternateMap, KeyList } from '../keyboardLayout';

/** Stands for the layout's `currencySymbol`. */
export const CURRENCY_PLACEHOLDER = '¤';

/** The rows under the digits. With `MORE_SYMBOL_ROWS` they hold every ASCII symbol. */
export const SYMBOL_ROWS: readonly KeyList[] = ['@ # ¤ _ & - + ( ) /', '* " \' : ; ! ?'];

export const MORE_SYMBOL_ROWS: readonly KeyList[] = [
  '~ ` | • √ π ÷ × § °',
  '£ € $ ¥ ^ = { } < >',
  '% \\ © ® ™ [ ]',
];

export const SYMBOL_ALTERNATES: AlternateMap = {
  '.': '? ! , : ; - \' " …',
  '¤': '$ € £ ¥ ₹ ¢',
  '#': '№',
  '-': '– — ·',
  '+': '± =',
  '(': '[ { <',
  ')': '] } >',
  '/': '\\',
  '*': '★ † ‡',
  '"': '“ ” „ « »',
  "'": '’ ‘ ‚ ‹ ›',
  '!': '¡',
  '?': '¿',
  '%': '‰',
  '=': '≠ ≈ ∞',
  '<': '≤ «',
  '>': '≥ »',
  '^': '↑ ↓ ← →',
  '§': '¶',
};

/** In key order, from 1 to 0. */
// prettier-ignore
export const DIGIT_ALTERNATES: readonly KeyList[] = [
  '¹ ½ ⅓ ¼', '² ⅔', '³ ¾', '⁴', '⁵', '⁶', '⁷', '⁸', '⁹', '⁰',
];

export const DOMAIN_SUFFIXES: KeyList = '.com .org .net .edu';
