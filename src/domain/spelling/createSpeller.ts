import { applyCasing, detectCasing } from './casing';
import { chooseAutocorrection } from './chooseAutocorrection';
import { createErrorModel } from './errorModel';
import { createKeyDistance, type LetterRows } from './keyDistance';
import { APOSTROPHE } from './letters';
import { findRespellings } from './respellings';
import { rankCandidates, searchCandidates, type Candidate } from './searchCandidates';
import type { Speller, SpellingResult } from './speller';
import { hasAutocorrect, type SuggestionLanguage } from './spellingLanguages';
import { decodeWordTrie, findListedForms, type WordList } from './wordTrie';

const SUGGESTION_COUNT = 3;
/** Longer than any word in the lists. */
const MAX_WORD_LENGTH = 40;
const TYPOGRAPHIC_APOSTROPHE = '’';
const CLITIC_PATTERN = /^(\p{L}|qu)'|'s?$|^'/u;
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
  const getKeyDistance = createKeyDistance(letterRows);
  const getEditCosts = createErrorModel(trie.letters, getKeyDistance, languageCode);
  const offensiveWords = new Set(wordList.offensiveWords);

  function isInoffensive(word: string): boolean {
    return !offensiveWords.has(word.toLocaleLowerCase(languageCode));
  }

  function findCandidates(
    lowercaseWord: string,
  ): Record<'corrections' | 'completions', Candidate[]> {
    const editCosts = getEditCosts(lowercaseWord);
    const letterCount = lowercaseWord.length;
    return {
      corrections: rankCandidates([
        ...findRespellings(trie, lowercaseWord, languageCode),
        ...searchCandidates(trie, editCosts, {
          maxErrorCost: BASE_ERROR_COST + ERROR_COST_PER_LETTER * letterCount,
          includesCompletions: false,
        }),
      ]),
      completions: searchCandidates(trie, editCosts, {
        maxErrorCost: Math.min(MAX_PREFIX_ERROR_COST, PREFIX_ERROR_COST_PER_LETTER * letterCount),
        includesCompletions: true,
      }),
    };
  }

  function findAutocorrection(lowercaseWord: string, corrections: Candidate[]): string | null {
    if (!hasAutocorrect(languageCode) || !isInoffensive(lowercaseWord)) return null;
    const listedForms = findListedForms(trie, lowercaseWord, languageCode);
    // The list cannot hold every possessive and elision, so a listed stem is accepted.
    const stem = lowercaseWord.replace(CLITIC_PATTERN, '');
    const hasListedStem = findListedForms(trie, stem, languageCode).length > 0;
    if (listedForms.length === 0 && hasListedStem) return null;

    // Offensive words compete too, so that a mistyped one does not become an unrelated word.
    const word = chooseAutocorrection({
      lowercaseWord,
      listedForms,
      corrections,
      languageCode,
      getKeyDistance,
    });
    return word !== null && isInoffensive(word) ? word : null;
  }

  function checkWord(word: string, context: { isSentenceStart: boolean }): SpellingResult {
    if (word.length > MAX_WORD_LENGTH || !/\p{L}/u.test(word)) {
      return { suggestions: [], autocorrection: null };
    }
    const typedWord = word.normalize('NFC');
    const casing = detectCasing(typedWord, languageCode);
    const apostrophe = word.includes(TYPOGRAPHIC_APOSTROPHE) ? TYPOGRAPHIC_APOSTROPHE : APOSTROPHE;
    const lowercaseWord = typedWord
      .toLocaleLowerCase(languageCode)
      .replaceAll(apostrophe, APOSTROPHE);
    const formatWord = (listedWord: string): string =>
      applyCasing(listedWord, casing, languageCode).replaceAll(APOSTROPHE, apostrophe);

    const { corrections, completions } = findCandidates(lowercaseWord);
    // Any other casing marks a name or an acronym.
    const isCorrectable =
      casing === 'lowercase' || (casing === 'capitalized' && context.isSentenceStart);
    const correctedWord = isCorrectable ? findAutocorrection(lowercaseWord, corrections) : null;
    const autocorrection = correctedWord && formatWord(correctedWord);

    const firstWord = correctedWord ?? corrections.find(({ errorCost }) => errorCost === 0)?.word;
    const rankedWords = rankCandidates([...corrections, ...completions]).map(
      (candidate) => candidate.word,
    );
    const suggestions = (firstWord ? [firstWord, ...rankedWords] : rankedWords)
      .filter(isInoffensive)
      .map(formatWord);

    return {
      suggestions: [...new Set(suggestions)].slice(0, SUGGESTION_COUNT),
      autocorrection: autocorrection === typedWord ? null : autocorrection,
    };
  }

  return { checkWord };
}
