import type { WordEditCosts } from './errorModel';
import { searchCandidates, type Candidate } from './searchCandidates';
import type { WordTrie } from './wordTrie';

/** About one error in a short word, two in a medium one and three in a long one. */
const BASE_ERROR_COST = 40;
const ERROR_COST_PER_LETTER = 18;
/** Enough for autocorrect to see a close runner-up. A wider search is much slower. */
const CORRECTION_MARGIN = 35;

/** A prefix is completed despite one common error, once it is long enough to be recognized. */
const MAX_PREFIX_ERROR_COST = 54;
const PREFIX_ERROR_COST_PER_LETTER = 12;
/** Wide enough to fill the strip, which is cheap with at most one error. */
const COMPLETION_MARGIN = 130;

/** Returns the words that the typed word may be a misspelling of, best first. */
export function findCorrections(trie: WordTrie, editCosts: WordEditCosts): Candidate[] {
  return searchCandidates(trie, editCosts, {
    maxErrorCost: BASE_ERROR_COST + ERROR_COST_PER_LETTER * editCosts.substitutions.length,
    includesCompletions: false,
    minMargin: CORRECTION_MARGIN,
  });
}

/** Returns the words that the typed word may be the whole or the start of, best first. */
export function findCompletions(trie: WordTrie, editCosts: WordEditCosts): Candidate[] {
  const letterCount = editCosts.substitutions.length;
  return searchCandidates(trie, editCosts, {
    maxErrorCost: Math.min(MAX_PREFIX_ERROR_COST, PREFIX_ERROR_COST_PER_LETTER * letterCount),
    includesCompletions: true,
    minMargin: COMPLETION_MARGIN,
  });
}
