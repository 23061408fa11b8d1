import { applyCasing, capitalizeWord, detectCasing } from './casing';
import { chooseAutocorrection } from './chooseAutocorrection';
import { createErrorModel } from './errorModel';
import type { LetterRows } from './keyDistance';
import { APOSTROPHE } from './letters';
import { searchCandidates } from './searchCandidates';
import type { Speller, SpellingResult } from './speller';
import { hasAutocorrect, type SuggestionLanguage } from './spellingLanguages';
import { containsWord, decodeWordTrie, type WordList } from './wordTrie';

const SUGGESTION_COUNT = 3;
/** Longer than any word in the lists. */
const MAX_WORD_LENGTH = 40;
const TYPOGRAPHIC_APOSTROPHE = '’';
/** About one error in a short word, two in a medium one and three in a long one. */
const BASE_ERROR_COST = 40;
const ERROR_COST_PER_LETTER = 18;
/** A prefix is completed despite one common error, once it is long enough to be recognized. */
const MAX_PREFIX_ERROR_COST = 54;
const PREFIX_ERROR_COST_PER_LETTER = 12;

export function createSpeller(
  languageCode: SuggestionLanguage,
  wordList: WordList,
  letterRows: LetterRows,
): Speller {
  const trie = decodeWordTrie(wordList);
  const getEditCosts = createErrorModel(trie.letters, letterRows, languageCode);
  const offensiveWords = new Set(wordList.offensiveWords);
  const isOffered = (word: string): boolean =>
    !offensiveWords.has(word.toLocaleLowerCase(languageCode));

  function checkWord(
    word: string,
    { isSentenceStart }: { isSentenceStart: boolean },
  ): SpellingResult {
    if (word.length > MAX_WORD_LENGTH || !/\p{L}/u.test(word)) {
      return { suggestions: [], autocorrection: null };
    }
    const typedWord = word.normalize('NFC').replaceAll(TYPOGRAPHIC_APOSTROPHE, APOSTROPHE);
    const lowercaseWord = typedWord.toLocaleLowerCase(languageCode);
    const casing = detectCasing(typedWord, languageCode);
    const apostrophe = word.includes(TYPOGRAPHIC_APOSTROPHE) ? TYPOGRAPHIC_APOSTROPHE : APOSTROPHE;
    const formatWord = (listedWord: string): string =>
      applyCasing(listedWord, casing, languageCode).replaceAll(APOSTROPHE, apostrophe);

    const editCosts = getEditCosts(lowercaseWord);
    const corrections = searchCandidates(trie, editCosts, {
      maxErrorCost: BASE_ERROR_COST + ERROR_COST_PER_LETTER * lowercaseWord.length,
      includesCompletions: false,
    });
    const completions = searchCandidates(trie, editCosts, {
      maxErrorCost: Math.min(
        MAX_PREFIX_ERROR_COST,
        PREFIX_ERROR_COST_PER_LETTER * lowercaseWord.length,
      ),
      includesCompletions: true,
    });

    // Any other casing marks a name or an acronym.
    const isCorrectable = casing === 'lowercase' || (casing === 'capitalized' && isSentenceStart);
    const isKnownWord = [lowercaseWord, capitalizeWord(lowercaseWord, languageCode)].some((form) =>
      containsWord(trie, form),
    );
    const correction =
      isCorrectable && hasAutocorrect(languageCode) && isOffered(lowercaseWord)
        ? chooseAutocorrection({ lowercaseWord, isKnownWord, corrections, languageCode })
        : null;
    const correctedWord = correction !== null && isOffered(correction) ? correction : null;

    const rankedWords = [...corrections, ...completions]
      .sort((first, second) => first.totalCost - second.totalCost)
      .map((candidate) => candidate.word);
    const exactWord = corrections.find((candidate) => candidate.errorCost === 0)?.word;
    const firstWord = correctedWord ?? exactWord;
    const suggestions = (firstWord ? [firstWord, ...rankedWords] : rankedWords)
      .filter(isOffered)
      .map(formatWord);
    const autocorrection = correctedWord && formatWord(correctedWord);

    return {
      suggestions: [...new Set(suggestions)].slice(0, SUGGESTION_COUNT),
      autocorrection: autocorrection === word.normalize('NFC') ? null : autocorrection,
    };
  }

  return { checkWord };
}
