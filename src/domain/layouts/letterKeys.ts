import { createTextKey, type KeyText, type TextKey } from './key';
import { splitKeyList, type KeyboardLayout } from './keyboardLayout';
import { createKeyText, getUpperCase, limitAlternates } from './keyText';

interface LetterKeyOptions {
  text: string;
  /** The key's text in the Shift layer, if the layout has one. */
  layerText: string | undefined;
  /** The digit of the key, followed by its form in the layout's second digit set. */
  digits: string[];
}

function createLetterKey(
  layout: KeyboardLayout,
  { text, layerText, digits }: LetterKeyOptions,
): TextKey {
  const createLetter = (letter: string): KeyText =>
    createKeyText(letter, layout, layout.shiftedRows ? letter : getUpperCase(letter, layout));

  // A letter of the Shift layer is also on the long press, which saves a tap.
  const layerLetters = layerText !== undefined && /^\p{L}/u.test(layerText) ? [layerText] : [];
  const letters = limitAlternates(text, [
    ...layerLetters,
    ...splitKeyList(layout.alternates[text]),
  ]);
  const alternates = limitAlternates(text, [...digits, ...letters]).map(createLetter);
  const keyText =
    layerText === undefined ? createLetter(text) : createKeyText(text, layout, layerText);

  return {
    ...createTextKey(keyText, alternates),
    hint: digits[0],
    defaultAlternateIndex: letters.length > 0 ? digits.length : 0,
  };
}

/** Returns the digit of a column in each of the layout's digit sets. */
export function getDigitForms(layout: KeyboardLayout, columnIndex: number): string[] {
  return [layout.digits[columnIndex], layout.alternateDigits?.[columnIndex]].filter(
    (digit) => digit !== undefined,
  );
}

export function createLetterKeys(layout: KeyboardLayout, hasDigitHints: boolean): TextKey[][] {
  return layout.rows.map((row, rowIndex) => {
    const layerTexts = splitKeyList(layout.shiftedRows?.[rowIndex]);
    return splitKeyList(row).map((text, columnIndex) =>
      createLetterKey(layout, {
        text,
        layerText: layerTexts[columnIndex],
        digits: hasDigitHints && rowIndex === 0 ? getDigitForms(layout, columnIndex) : [],
      }),
    );
  });
}
