import type { Candidate } from './searchCandidates';

/** Rare words are misspelled more often than frequent ones, which offsets part of their cost. */
const WORD_COST_WEIGHT = 0.9;
const SAME_SOUND_DISCOUNT = 16;
/** People who misspell a word usually still get its last letter, and its plural, right. */
const DIFFERENT_LAST_LETTER_COST = 8;
const DIFFERENT_PLURAL_COST = 10;
/** A word that is both unfinished and mistyped is less likely than its edit costs imply. */
const MISTYPED_PREFIX_COST = 10;

/** Reduces a word in the Latin script to its consonant sounds. */
function getSoundKey(lowercaseWord: string): string {
  return lowercaseWord
    .replace(/ph/g, 'f')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/[cq]/g, 'k')
    .replace(/(?!^)[aeiouyh']/g, '')
    .replace(/^[aeiou]/, 'a')
    .replace(/(.)\1+/g, '$1');
}

/** Adds to `totalCost` the evidence from whole words, which a letter-by-letter search cannot see. */
export function rescoreCandidate(
  lowercaseWord: string,
  candidate: Candidate,
  source: 'correction' | 'completion',
): Candidate {
  const { errorCost, totalCost } = candidate;
  const word = candidate.word.toLowerCase();

  let cost = errorCost + (totalCost - errorCost) * WORD_COST_WEIGHT;
  if (getSoundKey(word) === getSoundKey(lowercaseWord)) cost -= SAME_SOUND_DISCOUNT;
  if (!word.startsWith(lowercaseWord)) {
    if (source === 'completion') cost += MISTYPED_PREFIX_COST;
    if (word.at(-1) !== lowercaseWord.at(-1)) cost += DIFFERENT_LAST_LETTER_COST;
    if (word.endsWith('s') !== lowercaseWord.endsWith('s')) cost += DIFFERENT_PLURAL_COST;
  }
  return { ...candidate, totalCost: cost };
}
