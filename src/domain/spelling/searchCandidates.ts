import { EDIT_COSTS, type WordEditCosts } from './errorModel';
import { getWordCost, ROOT_NODE, type WordTrie } from './wordTrie';

export interface Candidate {
  word: string;
  /** The cost of the edits alone. */
  errorCost: number;
  /** `errorCost` plus the word's own cost. Lower is more probable. */
  totalCost: number;
}

export interface SearchOptions {
  maxErrorCost: number;
  /** Errors are spread over a word, so the limit starts here and grows with each typed letter. */
  initialErrorCost: number;
  /** Whether a candidate may continue past the end of the typed word. */
  includesCompletions: boolean;
  /** The search is exhaustive at least this far behind the best candidate. */
  minMargin: number;
  /** The result of a narrower search. It is part of the result, and bounds this search. */
  knownCandidates?: Candidate[];
}

/** Every word up to this `totalCost` is searched, however good the best one is, to fill the strip. */
const MIN_COST_LIMIT = 150;
/** A rare word with three errors. */
const MAX_COST_LIMIT = 330;
/** Bounds the time for input that resembles no word. */
const MAX_VISIT_COUNT = 4000;
/** More than are shown, since candidates are reordered and can be offensive or differ only in case. */
const CANDIDATE_COUNT = 5;
/** See `initialErrorCost`. */
const ERROR_LIMIT_PER_LETTER = 11;
/** The cost of an unfinished word, and of each letter that is still to be typed. */
const COMPLETION_COST = 30;
const COMPLETED_LETTER_COST = 4;

/** Returns `candidates` best first, with only the best entry for each word. */
export function rankCandidates(candidates: readonly Candidate[]): Candidate[] {
  return [...candidates]
    .sort((first, second) => first.totalCost - second.totalCost)
    .filter(
      ({ word }, index, sorted) => sorted.findIndex((other) => other.word === word) === index,
    );
}

/** Returns the highest `totalCost` that is still worth searching for. `candidates` are ranked. */
function getCostLimit(candidates: readonly Candidate[], minMargin: number): number {
  return Math.min(
    MAX_COST_LIMIT,
    candidates[CANDIDATE_COUNT - 1]?.totalCost ?? Infinity,
    Math.max(MIN_COST_LIMIT, (candidates[0]?.totalCost ?? Infinity) + minMargin),
  );
}

/**
 * Returns the most probable words, best first: a depth-first branch-and-bound search of the trie
 * under a weighted Damerau-Levenshtein distance. It runs on every keystroke without a JIT, so the
 * inner loop reads only local variables and typed arrays.
 */
export function searchCandidates(
  trie: WordTrie,
  { substitutions, insertions, omissions }: WordEditCosts,
  {
    maxErrorCost,
    initialErrorCost,
    includesCompletions,
    minMargin,
    knownCandidates = [],
  }: SearchOptions,
): Candidate[] {
  const { letters, symbols, levels, levelCosts, firstChildren } = trie;
  const { missingDouble, transposition, firstLetter, diagonalKey } = EDIT_COSTS;
  const errorLimits = Array.from({ length: substitutions.length + 1 }, (_, index) =>
    Math.min(maxErrorCost, initialErrorCost + ERROR_LIMIT_PER_LETTER * index),
  );
  const path: number[] = [];
  let candidates = knownCandidates;
  let costLimit = getCostLimit(candidates, minMargin);
  let visitCount = 0;

  function addCandidate(node: number, depth: number, errorCost: number): void {
    const totalCost = errorCost + (getWordCost(trie, node) ?? Infinity);
    if (totalCost > costLimit) return;
    let word = '';
    for (let index = 0; index < depth; index += 1) word += letters[path[index]!];

    candidates = rankCandidates([...candidates, { word, errorCost, totalCost }]).slice(
      0,
      CANDIDATE_COUNT,
    );
    costLimit = getCostLimit(candidates, minMargin);
  }

  function visitCompletions(node: number, depth: number, cost: number): void {
    const childCost = cost + COMPLETED_LETTER_COST;
    for (let child = firstChildren[node]!; child < firstChildren[node + 1]!; child += 1) {
      if (childCost + levelCosts[levels[child]!]! > costLimit) break;
      path[depth] = symbols[child]!;
      addCandidate(child, depth + 1, childCost);
      visitCompletions(child, depth + 1, childCost);
    }
  }

  /** The first `depth` symbols of `path` lead to `node` and explain `index` typed letters. */
  function visitNode(node: number, depth: number, index: number, cost: number): void {
    visitCount += 1;
    if (visitCount > MAX_VISIT_COUNT) return;
    const typedCosts = substitutions[index];
    if (!typedCosts) {
      addCandidate(node, depth, cost);
      if (includesCompletions) visitCompletions(node, depth, cost + COMPLETION_COST);
    }

    const errorBudget = errorLimits[index]! - cost;
    const nextTypedCosts = substitutions[index + 1];
    const previousSymbol = symbols[node];
    const penalty = depth === 0 ? firstLetter : 0;
    const endChild = firstChildren[node + 1]!;
    for (let child = firstChildren[node]!; child < endChild; child += 1) {
      let budget = costLimit - cost - levelCosts[levels[child]!]!;
      if (budget < 0) break;
      if (budget > errorBudget) budget = errorBudget;
      const symbol = symbols[child]!;
      // Most visits can afford no error but a missing mark, so most children are rejected here.
      if (
        budget < missingDouble &&
        typedCosts &&
        typedCosts[symbol]! > budget &&
        omissions[symbol]! > budget
      )
        continue;
      path[depth] = symbol;

      if (typedCosts) {
        let editCost = typedCosts[symbol]!;
        // A finger misses the first key as often as any other, so a slip has no penalty.
        if (editCost > diagonalKey) editCost += penalty;
        if (editCost <= budget) visitNode(child, depth + 1, index + 1, cost + editCost);
      }

      const omissionCost = symbol === previousSymbol ? missingDouble : omissions[symbol]! + penalty;
      if (omissionCost <= budget) visitNode(child, depth + 1, index, cost + omissionCost);

      if (nextTypedCosts && nextTypedCosts[symbol]! + transposition <= budget) {
        visitTransposition(child, depth + 1, index, cost + nextTypedCosts[symbol]! + transposition);
      }
    }

    if (typedCosts) {
      const editCost = insertions[index]! + penalty;
      if (editCost <= errorBudget && cost + editCost + levelCosts[levels[node]!]! <= costLimit) {
        visitNode(node, depth, index + 1, cost + editCost);
      }
    }
  }

  /** `node` matched the typed letter after `index`; its children must match the one at `index`. */
  function visitTransposition(node: number, depth: number, index: number, cost: number): void {
    for (let child = firstChildren[node]!; child < firstChildren[node + 1]!; child += 1) {
      if (substitutions[index]![symbols[child]!] !== 0) continue;
      path[depth] = symbols[child]!;
      visitNode(child, depth + 1, index + 2, cost);
    }
  }

  visitNode(ROOT_NODE, 0, 0, 0);
  return candidates;
}
