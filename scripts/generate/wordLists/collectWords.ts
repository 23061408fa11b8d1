import { capitalizeWord } from '@/domain/spelling/casing';
import { getBareSpelling } from '@/domain/spelling/letters';
import { hasAutocorrect, type SuggestionLanguage } from '@/domain/spelling/spellingLanguages';

import { createContractions } from './contractions';
import type { IsCorrect } from './dictionary';
import type { WordFrequencies } from './encodeWordTrie';
import { findConfusableNames } from './firstNames';
import { createInflections } from './inflections';
import { readOffensiveWords } from './offensiveWords';
import { readFrequencies, readRareEnglishWords } from './readFrequencies';
import { getSupplementaryWords } from './supplementaryWords';

/** By word length. Rarer short entries are mostly abbreviations, which would hide typos. */
const MIN_SHORT_WORD_FREQUENCIES: Record<number, number> = { 1: 1e-3, 2: 2e-5, 3: 4e-7 };
/** Only autocorrect needs to recognize rarer words. */
const MIN_SUGGESTION_FREQUENCY = 6e-7;
/** Subtitles repeat their characters' names far more often than messages do. */
const NAME_FREQUENCY_FACTOR = 0.2;
/** Shorter capitalized entries are mostly titles and chemical symbols. */
const MIN_NAME_LENGTH = 3;
/** A shorter word that the dictionary rejects is usually a fragment or a scanning error. */
const MIN_INFORMAL_WORD_LENGTH = 4;
const MIN_INFORMAL_WORD_FREQUENCY = 5e-7;

/** Keeps the words that the dictionary accepts, capitalized where it requires that. */
function selectCorrectWords(
  languageCode: SuggestionLanguage,
  sourceWords: WordFrequencies,
  isCorrect: IsCorrect,
): WordFrequencies {
  const words: WordFrequencies = new Map();
  for (const [sourceWord, sourceFrequency] of sourceWords) {
    const word = [sourceWord, capitalizeWord(sourceWord, languageCode)].find(isCorrect);
    if (!word) continue;
    // German capitalizes every noun, so a capital does not indicate a name.
    const isName = word !== sourceWord && languageCode !== 'de';
    if (isName && word.length < MIN_NAME_LENGTH) continue;
    const frequency = sourceFrequency * (isName ? NAME_FREQUENCY_FACTOR : 1);
    if (frequency >= (MIN_SHORT_WORD_FREQUENCIES[word.length] ?? 0)) words.set(word, frequency);
  }
  return words;
}

/**
 * Frequent source words that the dictionary rejects are names, slang and loanwords, unless they
 * differ from a correct word only in diacritics or an apostrophe.
 */
function findInformalWords(sourceWords: WordFrequencies, words: WordFrequencies): string[] {
  const bareSpellings = new Set(
    [...words.keys()].map((word) => getBareSpelling(word.toLowerCase())),
  );
  return [...sourceWords]
    .filter(
      ([word, frequency]) =>
        word.length >= MIN_INFORMAL_WORD_LENGTH &&
        frequency >= MIN_INFORMAL_WORD_FREQUENCY &&
        !bareSpellings.has(getBareSpelling(word)),
    )
    .map(([word]) => word);
}

/** Returns every word of a language's list. */
export function collectWords(
  languageCode: SuggestionLanguage,
  isCorrect: IsCorrect,
): WordFrequencies {
  const minFrequency = hasAutocorrect(languageCode) ? 0 : MIN_SUGGESTION_FREQUENCY;
  const sourceWords = new Map(
    [...readFrequencies(languageCode)].filter(([, frequency]) => frequency >= minFrequency),
  );
  const words = selectCorrectWords(languageCode, sourceWords, isCorrect);
  const addWord = (frequency: number, word: string): void => {
    words.set(word, Math.max(frequency, words.get(word) ?? 0));
  };

  createInflections(languageCode, words, isCorrect).forEach(addWord);
  getSupplementaryWords(languageCode, sourceWords).forEach(addWord);
  // Some hosts, such as `didn`, are words only in the source lists.
  createContractions(languageCode, new Map([...sourceWords, ...words]), isCorrect).forEach(addWord);
  if (languageCode === 'en') readRareEnglishWords().forEach(addWord);

  if (hasAutocorrect(languageCode)) {
    const unrankedWords = [
      ...findInformalWords(sourceWords, words),
      ...findConfusableNames(languageCode, words),
      ...readOffensiveWords(languageCode),
    ];
    unrankedWords.forEach((word) => addWord(0, word));
  }
  return words;
}
