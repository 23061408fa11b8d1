import { CURRENCY_PLACEHOLDER, DIGIT_ALTERNATES, SYMBOL_ALTERNATES } from './data/symbolPages';
import { createTextKey, type TextKey } from './key';
import { splitKeyList, type KeyboardLayout, type KeyList } from './keyboardLayout';
import { createKeyText, limitAlternates, mirrorBracket } from './keyText';
import { getDigitForms } from './letterKeys';

/** Creates a key that Shift does not change. */
export function createPlainKey(
  layout: KeyboardLayout,
  text: string,
  alternates: readonly string[] = [],
): TextKey {
  return createTextKey(
    createKeyText(text, layout),
    limitAlternates(text, alternates).map((alternate) => createKeyText(alternate, layout)),
  );
}

/**
 * Brackets keep their shapes in the same order in a right-to-left layout, so there the right-hand
 * key of a pair types the opening bracket.
 */
function localizeSymbol(symbol: string, layout: KeyboardLayout): string {
  if (symbol === CURRENCY_PLACEHOLDER) return layout.currencySymbol;
  if (symbol === '.') return layout.fullStop;
  return layout.localSymbols[symbol] ?? mirrorBracket(symbol, layout);
}

export function createSymbolKey(layout: KeyboardLayout, symbol: string): TextKey {
  const text = localizeSymbol(symbol, layout);
  const asciiForms = symbol === '.' || symbol in layout.localSymbols ? [symbol] : [];
  return createPlainKey(layout, text, [
    ...asciiForms,
    ...splitKeyList(layout.symbolAlternates[symbol === CURRENCY_PLACEHOLDER ? text : symbol]),
    ...splitKeyList(SYMBOL_ALTERNATES[symbol]).map((other) => localizeSymbol(other, layout)),
  ]);
}

export function createSymbolKeys(layout: KeyboardLayout, rows: readonly KeyList[]): TextKey[][] {
  return rows.map((row) => splitKeyList(row).map((symbol) => createSymbolKey(layout, symbol)));
}

export function createDigitKeys(layout: KeyboardLayout): TextKey[] {
  return [...layout.digits].map((digit, columnIndex) =>
    createPlainKey(layout, digit, [
      ...getDigitForms(layout, columnIndex),
      ...splitKeyList(DIGIT_ALTERNATES[columnIndex]),
    ]),
  );
}
