import { MAX_ADJACENT_DISTANCE, MAX_DIAGONAL_DISTANCE, type GetKeyDistance } from './keyDistance';
import {
  APOSTROPHE,
  areOftenConfused,
  areSimilarConsonants,
  isVowel,
  stripDiacritics,
} from './letters';

/** The cost of each typing or spelling error, in the unit of word costs (see `COST_SCALE`). */
export const EDIT_COSTS = {
  missingDiacritic: 8,
  wrongDiacritic: 30,
  adjacentKey: 50,
  diagonalKey: 52,
  /** See `CONFUSED_LETTERS`. */
  confusedLetter: 40,
  wrongVowel: 54,
  similarConsonant: 62,
  wrongLetter: 84,
  missingApostrophe: 10,
  /** The search relies on this being the lowest cost of an omitted or transposed letter. */
  missingDouble: 30,
  missingVowel: 36,
  /** See `WEAK_CONSONANTS`. */
  missingWeakConsonant: 40,
  missingConsonant: 48,
  extraDouble: 37,
  extraApostrophe: 40,
  /** See `ENDING_LETTERS`. */
  extraEnding: 48,
  extraVowel: 60,
  extraAdjacentKey: 57,
  extraLetter: 68,
  transposition: 44,
  /** See `RESPELLING_RULES`. */
  respelling: 30,
  /** Added to an error in the first letter, which people rarely misspell. */
  firstLetter: 24,
};

/** Often silent, or hard to hear in a cluster. */
const WEAK_CONSONANTS = 'hnrtw';
/** At the end of a word, these are often silent or an inflection. */
const ENDING_LETTERS = 'es';

/** Keeps edits away from the symbol that ends a word. */
const NON_LETTER_COST = 255;

/** The edit costs for one typed word. */
export interface WordEditCosts {
  /** By typed index, then by the symbol that was intended. A match costs 0. */
  substitutions: readonly Uint8Array[];
  /** By typed index, for a letter that does not belong in the word. */
  insertions: readonly number[];
  /** By the symbol that was left out. */
  omissions: Uint8Array;
}

/** `letters` is the trie's alphabet by symbol. The returned function takes a lowercase word. */
export function createErrorModel(
  letters: readonly string[],
  getKeyDistance: GetKeyDistance,
  locale: string,
): (typedWord: string) => WordEditCosts {
  const lowercaseLetters = letters.map((letter) => letter.toLocaleLowerCase(locale));
  const omissions = Uint8Array.from(lowercaseLetters, getOmissionCost);
  const substitutionsByLetter = new Map<string, Uint8Array>();

  function getSubstitutions(typedLetter: string): Uint8Array {
    const costs =
      substitutionsByLetter.get(typedLetter) ??
      Uint8Array.from(lowercaseLetters, (letter) =>
        letter
          ? getSubstitutionCost(typedLetter, letter, getKeyDistance(typedLetter, letter))
          : NON_LETTER_COST,
      );
    substitutionsByLetter.set(typedLetter, costs);
    return costs;
  }

  function getInsertionCost(letter: string, index: number, typedLetters: string[]): number {
    const previousLetter = typedLetters[index - 1];
    if (letter === previousLetter) return EDIT_COSTS.extraDouble;
    if (letter === APOSTROPHE) return EDIT_COSTS.extraApostrophe;
    if (index === typedLetters.length - 1 && ENDING_LETTERS.includes(letter))
      return EDIT_COSTS.extraEnding;
    if (isVowel(stripDiacritics(letter))) return EDIT_COSTS.extraVowel;
    const isBesideNeighbor = [previousLetter, typedLetters[index + 1]].some(
      (neighbor) => neighbor && getKeyDistance(letter, neighbor) <= MAX_ADJACENT_DISTANCE,
    );
    return isBesideNeighbor ? EDIT_COSTS.extraAdjacentKey : EDIT_COSTS.extraLetter;
  }

  return (typedWord) => {
    const typedLetters = [...typedWord];
    return {
      substitutions: typedLetters.map(getSubstitutions),
      insertions: typedLetters.map(getInsertionCost),
      omissions,
    };
  };
}

function getOmissionCost(letter: string): number {
  if (letter === '') return NON_LETTER_COST;
  if (letter === APOSTROPHE) return EDIT_COSTS.missingApostrophe;
  if (WEAK_CONSONANTS.includes(letter)) return EDIT_COSTS.missingWeakConsonant;
  return isVowel(stripDiacritics(letter)) ? EDIT_COSTS.missingVowel : EDIT_COSTS.missingConsonant;
}

function getSubstitutionCost(typedLetter: string, letter: string, keyDistance: number): number {
  if (typedLetter === letter) return 0;
  const typedBase = stripDiacritics(typedLetter);
  const base = stripDiacritics(letter);
  if (typedLetter === base) return EDIT_COSTS.missingDiacritic;
  if (typedBase === base) return EDIT_COSTS.wrongDiacritic;

  const cost = Math.min(
    keyDistance <= MAX_ADJACENT_DISTANCE ? EDIT_COSTS.adjacentKey : EDIT_COSTS.wrongLetter,
    keyDistance <= MAX_DIAGONAL_DISTANCE ? EDIT_COSTS.diagonalKey : EDIT_COSTS.wrongLetter,
    areOftenConfused(typedBase, base) ? EDIT_COSTS.confusedLetter : EDIT_COSTS.wrongLetter,
    isVowel(typedBase) && isVowel(base) ? EDIT_COSTS.wrongVowel : EDIT_COSTS.wrongLetter,
    areSimilarConsonants(typedBase, base) ? EDIT_COSTS.similarConsonant : EDIT_COSTS.wrongLetter,
  );
  return letter === base ? cost : cost + EDIT_COSTS.missingDiacritic;
}
