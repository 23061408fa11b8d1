import type { WordEditCosts } from './errorModel';
import { searchCandidates, type Candidate } from './searchCandidates';
import type { WordTrie } from './wordTrie';

/** About one error in a short word, two in a medium one and three in a long one. */
const BASE_ERROR_COST = 40;
const ERROR_COST_PER_LETTER = 18;
/** Two errors in the first letters multiply the search time, so they are tried last. */
const ONE_ERROR_COST = 80;
const TWO_ERRORS_COST = 115;
/** Enough for autocorrect to see a close runner-up. A wider search is much slower. */
const CORRECTION_MARGIN = 35;

/** A prefix is completed despite one common error, once it is long enough to be recognized. */
const MAX_PREFIX_ERROR_COST = 54;
const PREFIX_ERROR_COST_PER_LETTER = 12;
/** Wide enough to fill the strip, which is cheap with at most one error. */
const COMPLETION_MARGIN = 110;

/** Returns the words that the typed word may be a misspelling of, best first. */
export function findCorrections(trie: WordTrie, editCosts: WordEditCosts): Candidate[] {
  const search = (initialErrorCost: number): Candidate[] =>
    searchCandidates(trie, editCosts, {
      maxErrorCost: BASE_ERROR_COST + ERROR_COST_PER_LETTER * editCosts.substitutions.length,
      initialErrorCost,
      includesCompletions: false,
      minMargin: CORRECTION_MARGIN,
    });
  const candidates = search(ONE_ERROR_COST);
  return candidates.length > 0 ? candidates : search(TWO_ERRORS_COST);
}

/** Returns the words that the typed word may be the whole or the start of, best first. */
export function findCompletions(trie: WordTrie, editCosts: WordEditCosts): Candidate[] {
  const letterCount = editCosts.substitutions.length;
  return searchCandidates(trie, editCosts, {
    maxErrorCost: Math.min(MAX_PREFIX_ERROR_COST, PREFIX_ERROR_COST_PER_LETTER * letterCount),
    initialErrorCost: ONE_ERROR_COST,
    includesCompletions: true,
    minMargin: COMPLETION_MARGIN,
  });
}
