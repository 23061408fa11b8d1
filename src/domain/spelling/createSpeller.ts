import { applyCasing, detectCasing } from './casing';
import { chooseAutocorrection } from './chooseAutocorrection';
import { createErrorModel } from './errorModel';
import { findCompletions, findCorrections } from './findCandidates';
import { createKeyDistance, type LetterRows } from './keyDistance';
import { APOSTROPHE } from './letters';
import { orderSuggestions, SUGGESTION_COUNT } from './orderSuggestions';
import { findRespellings } from './respellings';
import { rankCandidates, type Candidate } from './searchCandidates';
import type { Speller, SpellingResult } from './speller';
import { hasAutocorrect, type SuggestionLanguage } from './spellingLanguages';
import { decodeWordTrie, findListedForms, type WordList } from './wordTrie';

/** Longer than any word in the lists. */
const MAX_WORD_LENGTH = 40;
const TYPOGRAPHIC_APOSTROPHE = '’';
/** An elided prefix, a possessive ending or a quotation mark. */
const CLITIC_PATTERN = /^(\p{L}|qu)?'|'s?$/gu;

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

  function findAutocorrection(
    lowercaseWord: string,
    corrections: Candidate[],
    isCapitalized: boolean,
  ): string | null {
    if (!hasAutocorrect(languageCode) || !isInoffensive(lowercaseWord)) return null;

    // The list cannot hold every possessive and elision, so a listed stem is accepted.
    const listedForms = findListedForms(trie, lowercaseWord, languageCode);
    const stemForms = findListedForms(
      trie,
      lowercaseWord.replace(CLITIC_PATTERN, ''),
      languageCode,
    );
    if (listedForms.length === 0 && stemForms.length > 0) return null;

    // Offensive words compete too, so that a mistyped one does not become an unrelated word.
    const word = chooseAutocorrection({
      lowercaseWord,
      isCapitalized,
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

    // Any other casing marks a name or an acronym.
    const isCorrectable =
      casing === 'lowercase' || (casing === 'capitalized' && context.isSentenceStart);
    const correctedWord = isCorrectable
      ? findAutocorrection(lowercaseWord, corrections, casing === 'capitalized')
      : null;
    const autocorrection = correctedWord && formatWord(correctedWord);
    const suggestions = orderSuggestions({ lowercaseWord, correctedWord, corrections, completions })
      .filter(isInoffensive)
      .map(formatWord);

    return {
      suggestions: [...new Set(suggestions)].slice(0, SUGGESTION_COUNT),
      autocorrection: autocorrection === typedWord ? null : autocorrection,
    };
  }

  return { checkWord };
}
