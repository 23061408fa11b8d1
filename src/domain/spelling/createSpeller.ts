import { applyCasing, detectCasing } from './casing';
import { createErrorModel } from './errorModel';
import { findAutocorrection } from './findAutocorrection';
import { findCompletions, findCorrections } from './findCandidates';
import { createKeyDistance, type LetterRows } from './keyDistance';
import { APOSTROPHE } from './letters';
import { orderSuggestions } from './orderSuggestions';
import { findRespellings } from './respellings';
import { rankCandidates } from './searchCandidates';
import { SUGGESTION_COUNT, type Speller, type SpellingResult } from './speller';
import type { SuggestionLanguage } from './spellingLanguages';
import { createWholeWordCost } from './wholeWordCost';
import { decodeWordTrie, type WordList } from './wordTrie';

/** Longer than any word in the lists. */
const MAX_WORD_LENGTH = 40;
const TYPOGRAPHIC_APOSTROPHE = '’';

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

  function checkWord(word: string, context: { isSentenceStart: boolean }): SpellingResult {
    if (word.length > MAX_WORD_LENGTH || !/\p{L}/u.test(word)) {
      return { suggestions: [], autocorrection: null };
    }
    const typedWord = word.normalize('NFC');
    const casing = detectCasing(typedWord, languageCode);
    const apostrophe = word.includes(TYPOGRAPHIC_APOSTROPHE) ? TYPOGRAPHIC_APOSTROPHE : APOSTROPHE;
    const formatWord = (listedWord: string): string =>
      applyCasing(listedWord, casing, languageCode).replaceAll(APOSTROPHE, apostrophe);

    const lowercaseWord = typedWord
      .toLocaleLowerCase(languageCode)
      .replaceAll(apostrophe, APOSTROPHE);
    const editCosts = getEditCosts(lowercaseWord);
    const completions = findCompletions(trie, editCosts);
    const corrections = rankCandidates([
      ...findRespellings(trie, lowercaseWord, languageCode),
      ...findCorrections(trie, editCosts),
    ]);

    const getWholeWordCost = createWholeWordCost(lowercaseWord, casing === 'lowercase');

    // Any other casing marks a name or an acronym.
    const isCorrectable =
      casing === 'lowercase' || (casing === 'capitalized' && context.isSentenceStart);
    const correctedWord = isCorrectable
      ? findAutocorrection(trie, isInoffensive, {
          lowercaseWord,
          isCapitalized: casing === 'capitalized',
          corrections,
          languageCode,
          getKeyDistance,
          getWholeWordCost,
        })
      : null;
    const autocorrection = correctedWord && formatWord(correctedWord);
    const suggestions = orderSuggestions({
      lowercaseWord,
      getWholeWordCost,
      correctedWord,
      corrections,
      completions,
    })
      .filter(isInoffensive)
      .map(formatWord);

    return {
      suggestions: [...new Set(suggestions)].slice(0, SUGGESTION_COUNT),
      autocorrection: autocorrection === typedWord ? null : autocorrection,
    };
  }

  return { checkWord };
}
