import type { WordEditCosts } from './errorModel';
import { searchCandidates, type Candidate } from './searchCandidates';
import type { WordTrie } from './wordTrie';

/** Any one common error. This search is quick, and its result bounds the slower ones. */
const SINGLE_ERROR_COST = 62;
/** Enough for autocorrect to see a close runner-up. */
const SINGLE_ERROR_MARGIN = 55;

/** About one error in a short word, two in a medium one and three in a long one. */
const BASE_ERROR_COST = 40;
const ERROR_COST_PER_LETTER = 18;
/** Two errors in the first letters multiply the search time, so they are tried last. */
const INITIAL_ERROR_COST = 90;
const FALLBACK_INITIAL_ERROR_COST = 115;
/** Enough for whole-word costs to change the order. A wider search is much slower. */
const MULTIPLE_ERROR_MARGIN = 27;

/** A prefix is completed despite one common error, once it is long enough to be recognized. */
const MAX_PREFIX_ERROR_COST = 54;
const PREFIX_ERROR_COST_PER_LETTER = 12;
/** Wide enough to fill the strip, which is cheap with at most one error. */
const COMPLETION_MARGIN = 110;

/** Returns the words that the typed word may be a misspelling of, best first. */
export function findCorrections(trie: WordTrie, editCosts: WordEditCosts): Candidate[] {
  const singleErrorCandidates = searchCandidates(trie, editCosts, {
    maxErrorCost: SINGLE_ERROR_COST,
    initialErrorCost: SINGLE_ERROR_COST,
    includesCompletions: false,
    minMargin: SINGLE_ERROR_MARGIN,
  });
  const searchMultipleErrors = (initialErrorCost: number): Candidate[] =>
    searchCandidates(trie, editCosts, {
      maxErrorCost: BASE_ERROR_COST + ERROR_COST_PER_LETTER * editCosts.substitutions.length,
      initialErrorCost,
      includesCompletions: false,
      minMargin: MULTIPLE_ERROR_MARGIN,
      knownCandidates: singleErrorCandidates,
    });
  const candidates = searchMultipleErrors(INITIAL_ERROR_COST);
  return candidates.length > 0 ? candidates : searchMultipleErrors(FALLBACK_INITIAL_ERROR_COST);
}

/** Returns the words that the typed word may be the whole or the start of, best first. */
export function findCompletions(trie: WordTrie, editCosts: WordEditCosts): Candidate[] {
  const letterCount = editCosts.substitutions.length;
  return searchCandidates(trie, editCosts, {
    maxErrorCost: Math.min(MAX_PREFIX_ERROR_COST, PREFIX_ERROR_COST_PER_LETTER * letterCount),
    initialErrorCost: MAX_PREFIX_ERROR_COST,
    includesCompletions: true,
    minMargin: COMPLETION_MARGIN,
  });
}
