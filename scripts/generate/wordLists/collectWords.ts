import { capitalizeWord } from '@/domain/spelling/casing';
import { getBareSpelling } from '@/domain/spelling/letters';
import { hasAutocorrect, type SuggestionLanguage } from '@/domain/spelling/spellingLanguages';

import { createContractions } from './contractions';
import type { IsCorrect } from './dictionary';
import type { WordFrequencies } from './encodeWordTrie';
import { readOffensiveWords } from './offensiveWords';
import { readFrequencies, readRareEnglishWords } from './readFrequencies';
import { getSupplementaryWords } from './supplementaryWords';

/** By word length. Rarer short entries are mostly abbreviations, which would hide typos. */
const MIN_SHORT_WORD_FREQUENCIES: Record<number, number> = { 1: 1e-3, 2: 2e-5, 3: 4e-7 };
/** Only autocorrect needs to recognize rarer words. */
const MIN_SUGGESTION_FREQUENCY = 6e-7;
/** Subtitles repeat their characters' names far more often than messages do. */
const NAME_FREQUENCY_FACTOR = 0.2;
/** A shorter word that the dictionary rejects is usually a fragment or a scanning error. */
const MIN_INFORMAL_WORD_LENGTH = 4;
const MIN_INFORMAL_WORD_FREQUENCY = 5e-7;

/** Keeps the words that the dictionary accepts, capitalized where it requires that. */
function selectCorrectWords(
  languageCode: SuggestionLanguage,
  sourceWords: WordFrequencies,
  isCorrect: IsCorrect,
): WordFrequencies {
  // German capitalizes every noun, so a capital does not indicate a name.
  const capitalizedFactor = languageCode === 'de' ? 1 : NAME_FREQUENCY_FACTOR;
  const words: WordFrequencies = new Map();

  for (const [sourceWord, sourceFrequency] of sourceWords) {
    const word = [sourceWord, capitalizeWord(sourceWord, languageCode)].find(isCorrect);
    const frequency = sourceFrequency * (word === sourceWord ? 1 : capitalizedFactor);
    if (word && frequency >= (MIN_SHORT_WORD_FREQUENCIES[word.length] ?? 0))
      words.set(word, frequency);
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

  getSupplementaryWords(languageCode, sourceWords).forEach(addWord);
  // Some hosts, such as `didn`, are words only in the source lists.
  createContractions(languageCode, new Map([...sourceWords, ...words]), isCorrect).forEach(addWord);
  if (languageCode === 'en') readRareEnglishWords().forEach(addWord);

  if (hasAutocorrect(languageCode)) {
    const unrankedWords = [
      ...findInformalWords(sourceWords, words),
      ...readOffensiveWords(languageCode),
    ];
    unrankedWords.forEach((word) => addWord(0, word));
  }
  return words;
}
