import { loadModule } from 'hunspell-asm';

import { capitalizeWord } from '@/domain/spelling/casing';
import { getBareSpelling } from '@/domain/spelling/letters';
import {
  hasAutocorrect,
  SUGGESTION_LANGUAGES,
  type SuggestionLanguage,
} from '@/domain/spelling/spellingLanguages';
import type { WordList } from '@/domain/spelling/wordTrie';

import { writeGeneratedFile } from '../writeGeneratedFile';
import { createContractions } from './contractions';
import { withDictionaries, type IsCorrect } from './dictionary';
import { encodeWordTrie, type WordFrequencies } from './encodeWordTrie';
import { findOffensiveWords, readOffensiveWords } from './offensiveWords';
import { readFrequencies } from './readFrequencies';
import { getSupplementaryWords } from './supplementaryWords';
import { WORD_LIST_SOURCES } from './wordListSources';

/** A shorter word that the dictionary rejects is usually a fragment or a scanning error. */
const MIN_REJECTED_WORD_LENGTH = 4;
/** By word length. Rarer short words are mostly abbreviations, which would hide typos. */
const MIN_SHORT_WORD_FREQUENCIES: Record<number, number> = { 1: 1e-3, 2: 2e-5 };

/** Keeps the words that the dictionary accepts, capitalized where it requires that. */
function selectCorrectWords(
  languageCode: SuggestionLanguage,
  sourceWords: WordFrequencies,
  isCorrect: IsCorrect,
): WordFrequencies {
  const words: WordFrequencies = new Map();
  for (const [word, frequency] of sourceWords) {
    if (frequency < (MIN_SHORT_WORD_FREQUENCIES[word.length] ?? 0)) continue;
    const correctForm = [word, capitalizeWord(word, languageCode)].find(isCorrect);
    if (correctForm) words.set(correctForm, frequency);
  }
  return words;
}

/**
 * Most source words that the dictionary rejects are names, slang and loanwords. The exception is
 * a correct word without its diacritics or apostrophe.
 */
function findInformalWords(sourceWords: WordFrequencies, words: WordFrequencies): string[] {
  const bareSpellings = new Set(
    [...words.keys()].map((word) => getBareSpelling(word.toLowerCase())),
  );
  return [...sourceWords.keys()].filter(
    (word) => word.length >= MIN_REJECTED_WORD_LENGTH && !bareSpellings.has(getBareSpelling(word)),
  );
}

function collectWords(languageCode: SuggestionLanguage, isCorrect: IsCorrect): WordFrequencies {
  const sourceWords = readFrequencies(languageCode);
  const words = selectCorrectWords(languageCode, sourceWords, isCorrect);
  const addWord = (word: string, frequency: number): void => {
    words.set(word, Math.max(frequency, words.get(word) ?? 0));
  };

  getSupplementaryWords(languageCode).forEach((frequency, word) =>
    addWord(word, frequency && Math.max(frequency, sourceWords.get(word) ?? 0)),
  );
  createContractions(languageCode, new Map([...sourceWords, ...words]), isCorrect).forEach(
    (frequency, word) => addWord(word, frequency),
  );

  if (hasAutocorrect(languageCode)) {
    const unrankedWords = [
      ...findInformalWords(sourceWords, words),
      ...readOffensiveWords(languageCode),
    ];
    unrankedWords.forEach((word) => addWord(word, 0));
  }
  return words;
}

export async function generateWordLists(): Promise<void> {
  const hunspellFactory = await loadModule();
  for (const languageCode of SUGGESTION_LANGUAGES) {
    if (process.env.ONLY && !process.env.ONLY.includes(languageCode)) continue;
    const { dictionaryNames } = WORD_LIST_SOURCES[languageCode];
    const words = dictionaryNames
      ? withDictionaries(hunspellFactory, dictionaryNames, (isCorrect) =>
          collectWords(languageCode, isCorrect),
        )
      : collectWords(languageCode, () => true);
    const wordList: WordList = {
      ...encodeWordTrie(words),
      offensiveWords: findOffensiveWords(languageCode, words.keys()),
    };
    writeGeneratedFile(`wordLists/${languageCode}.json`, wordList);
  }
}
