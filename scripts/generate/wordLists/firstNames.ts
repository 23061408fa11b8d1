import { capitalizeWord } from '@/domain/spelling/casing';
import { MAX_SENTENCE_START_COST } from '@/domain/spelling/chooseAutocorrection';
import { getBareSpelling } from '@/domain/spelling/letters';
import type { SuggestionLanguage } from '@/domain/spelling/spellingLanguages';
import { COST_SCALE } from '@/domain/spelling/wordTrie';

import type { WordFrequencies } from './encodeWordTrie';
import { createWordPattern, readZxcvbnLists } from './readFrequencies';
import { WORD_LIST_SOURCES } from './wordListSources';

/** Autocorrect replaces a capitalized word only with one that is more frequent than this. */
const MIN_REPLACEMENT_FREQUENCY = Math.exp(-MAX_SENTENCE_START_COST / COST_SCALE);

/** Two words that are one edit apart have one of these variants in common. */
function getDeletionVariants(word: string): string[] {
  return [word, ...[...word].map((_, index) => word.slice(0, index) + word.slice(index + 1))];
}

/** Returns the first names, from every source language, that resemble a frequent one of `words`. */
export function findConfusableNames(
  languageCode: SuggestionLanguage,
  words: WordFrequencies,
): string[] {
  const frequentWords = [...words]
    .filter(([, frequency]) => frequency >= MIN_REPLACEMENT_FREQUENCY)
    .map(([word]) => word);
  const frequentVariants = new Set(frequentWords.flatMap(getDeletionVariants));
  // `Im` is a name, but far more often it is `I'm`.
  const bareSpellings = new Set(frequentWords.map((word) => getBareSpelling(word.toLowerCase())));
  const wordPattern = createWordPattern(languageCode);
  return Object.values(WORD_LIST_SOURCES)
    .flatMap(({ zxcvbnName }) => (zxcvbnName ? readZxcvbnLists(zxcvbnName, /firstnames/i) : []))
    .filter((name) => wordPattern.test(name) && !words.has(name) && !bareSpellings.has(name))
    .filter((name) => getDeletionVariants(name).some((variant) => frequentVariants.has(variant)))
    .map((name) => capitalizeWord(name, languageCode));
}
