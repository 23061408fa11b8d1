import type { KeyboardLayout } from '../layouts/keyboardLayout';
import { getLetterRows } from '../layouts/layoutRegistry';
import { getSpeller } from '../spelling/getSpeller';
import type { SpellingResult } from '../spelling/speller';
import type { TypedWord } from './wordContext';

const NO_RESULT: SpellingResult = { suggestions: [], autocorrection: null };

/**
 * Remembers the last result. The strip asks for it between two keys, so a space finds the
 * autocorrection ready and is not delayed.
 */
export function createWordChecker(layout: KeyboardLayout): (word: TypedWord) => SpellingResult {
  const letterRows = getLetterRows(layout);
  let last: { word: TypedWord; result: SpellingResult } | null = null;

  return (word) => {
    if (last?.word.text !== word.text || last.word.isSentenceStart !== word.isSentenceStart) {
      const speller = getSpeller(layout.languageCode, letterRows);
      last = { word, result: speller?.checkWord(word.text, word) ?? NO_RESULT };
    }
    return last.result;
  };
}
