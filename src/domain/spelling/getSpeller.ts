import type { LanguageCode } from '@/constants/languages';

import type { LetterRows } from './keyDistance';
import type { Speller } from './speller';
import { hasSuggestions } from './spellingLanguages';
import { WORD_LIST_LOADERS } from './wordListLoaders';

/** Only the most recent speller is kept, because a decoded word list takes megabytes. */
let cachedSpeller: { key: string; speller: Speller } | null = null;

/** Returns null if `languageCode` has no word list. A repeated call does no work. */
export function getSpeller(languageCode: LanguageCode, letterRows: LetterRows): Speller | null {
  if (!hasSuggestions(languageCode)) return null;

  const key = [languageCode, ...letterRows].join('\n');
  if (cachedSpeller?.key !== key) {
    // Loaded with the first word list, so that the keyboard starts without it.
    const { createSpeller }: typeof import('./createSpeller') = require('./createSpeller');
    const wordList = WORD_LIST_LOADERS[languageCode]();
    cachedSpeller = { key, speller: createSpeller(languageCode, wordList, letterRows) };
  }
  return cachedSpeller.speller;
}
