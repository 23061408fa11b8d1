import { MAX_DIAGONAL_DISTANCE, type GetKeyDistance } from './keyDistance';
import { getBareSpelling } from './letters';

/** `marks` are diacritics and apostrophes that were left out. */
export type ErrorKind = 'marks' | 'neighborKey' | 'transposition' | 'doubling' | 'other';

function collapseDoubles(word: string): string {
  return word.replace(/(.)\1/g, '$1');
}

/** Names the single error that turns `word` into `typedWord`. Both are in lowercase. */
export function classifyError(
  typedWord: string,
  word: string,
  getKeyDistance: GetKeyDistance,
): ErrorKind {
  if (typedWord === getBareSpelling(word)) return 'marks';
  if (collapseDoubles(typedWord) === collapseDoubles(word)) return 'doubling';
  if (typedWord.length !== word.length) return 'other';

  const [first = 0, second, third] = [...word].flatMap((letter, index) =>
    letter === typedWord[index] ? [] : [index],
  );
  if (second === undefined) {
    const keyDistance = getKeyDistance(typedWord.charAt(first), word.charAt(first));
    return keyDistance > 0 && keyDistance <= MAX_DIAGONAL_DISTANCE ? 'neighborKey' : 'other';
  }
  const isSwapped =
    second === first + 1 && typedWord[first] === word[second] && typedWord[second] === word[first];
  return isSwapped && third === undefined ? 'transposition' : 'other';
}
