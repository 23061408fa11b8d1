import { chooseAutocorrection, type AutocorrectionInput } from './chooseAutocorrection';
import { hasAutocorrect } from './spellingLanguages';
import { findListedForms, UNREACHABLE_COST, type ListedForm, type WordTrie } from './wordTrie';

/** An elided prefix, a possessive ending or a quotation mark. */
const CLITIC_PATTERN = /^(\p{L}|qu)?'|'s?$/gu;

/** Looks the typed word up in `trie`, and returns its replacement or null. */
export function findAutocorrection(
  trie: WordTrie,
  isInoffensive: (word: string) => boolean,
  input: Omit<AutocorrectionInput, 'listedForms'>,
): string | null {
  const { lowercaseWord, isCapitalized, languageCode } = input;
  if (!hasAutocorrect(languageCode) || !isInoffensive(lowercaseWord)) return null;

  // An unranked name counts only when typed with its capital, or it would hide lowercase slips.
  const findForms = (word: string): ListedForm[] =>
    findListedForms(trie, word, languageCode).filter(
      (form) => isCapitalized || form.word === word || form.wordCost < UNREACHABLE_COST,
    );
  const listedForms = findForms(lowercaseWord);
  // The list cannot hold every possessive and elision, so a listed stem is accepted.
  const stemForms = findForms(lowercaseWord.replace(CLITIC_PATTERN, ''));
  if (listedForms.length === 0 && stemForms.length > 0) return null;

  // Offensive words compete too, so that a mistyped one does not become an unrelated word.
  const word = chooseAutocorrection({ ...input, listedForms });
  return word !== null && isInoffensive(word) ? word : null;
}
