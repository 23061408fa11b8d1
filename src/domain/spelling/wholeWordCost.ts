/** In the unit of word costs (see `COST_SCALE`). A negative value favors the candidate. */
const WHOLE_WORD_COSTS = {
  sameSound: -16,
  /** The same letters in another order, however far they moved. */
  anagram: -13,
  /** For each of the first `MAX_SHARED_PREFIX_LENGTH` letters that precede the first error. */
  sharedPrefixLetter: -5,
  /** People who misspell a word usually still get its last letter, and its plural, right. */
  differentLastLetter: 4,
  differentPlural: 10,
  /** A name that was typed without its capital. */
  missingCapital: 20,
};
const MAX_SHARED_PREFIX_LENGTH = 4;
/** Excludes `I` and its contractions, which are often typed in lowercase. */
const NAME_PATTERN = /^\p{Lu}\p{Ll}/u;

/** Returns the cost of a listed word as the intended one. */
export type GetWholeWordCost = (listedWord: string) => number;

/** Reduces a word in the Latin script to its consonant sounds, and `A` for a final vowel. */
function getSoundKey(lowercaseWord: string): string {
  return lowercaseWord
    .replace(/ph/g, 'f')
    .replace(/^k(?=n)|^w(?=r)|(?!^)gh/g, '')
    .replace(/[cst]i(?=[aou])|sh|t?ch|c(?=[eiy])|z/g, 's')
    .replace(/x/g, 'ks')
    .replace(/d?g(?=[eiy])/g, 'j')
    .replace(/[cq]/g, 'k')
    .replace(/([^aeiou])[aiouy]$/, '$1A')
    .replace(/(?!^)[aeiouyhw']/g, '')
    .replace(/^[aeiou]/, 'a')
    .replace(/(.)\1+/g, '$1');
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

function getSharedPrefixLength(firstWord: string, secondWord: string): number {
  let length = 0;
  while (length < MAX_SHARED_PREFIX_LENGTH && firstWord[length] === secondWord[length]) length += 1;
  return length;
}

/** Scores the evidence from whole words, which a letter-by-letter search cannot see. */
export function createWholeWordCost(lowercaseWord: string, isLowercase: boolean): GetWholeWordCost {
  const soundKey = getSoundKey(lowercaseWord);
  const sortedLetters = sortLetters(lowercaseWord);

  return (listedWord) => {
    const word = listedWord.toLowerCase();
    let cost = getSharedPrefixLength(word, lowercaseWord) * WHOLE_WORD_COSTS.sharedPrefixLetter;
    if (getSoundKey(word) === soundKey) cost += WHOLE_WORD_COSTS.sameSound;
    if (sortLetters(word) === sortedLetters) cost += WHOLE_WORD_COSTS.anagram;
    if (isLowercase && NAME_PATTERN.test(listedWord)) cost += WHOLE_WORD_COSTS.missingCapital;
    // The ending of an unfinished word is no evidence.
    if (word.startsWith(lowercaseWord)) return cost;

    if (word.at(-1) !== lowercaseWord.at(-1)) cost += WHOLE_WORD_COSTS.differentLastLetter;
    if (word.endsWith('s') !== lowercaseWord.endsWith('s'))
      cost += WHOLE_WORD_COSTS.differentPlural;
    return cost;
  };
}
