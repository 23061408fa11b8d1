import { rankCandidates, type Candidate } from './searchCandidates';
import { SUGGESTION_COUNT } from './speller';
import type { GetWholeWordCost } from './wholeWordCost';

/** Rare words are misspelled more often than frequent ones, which offsets part of their cost. */
const WORD_COST_WEIGHT = 0.9;
/** A word that is both unfinished and mistyped is less likely than its edit costs imply. */
const MISTYPED_PREFIX_COST = 10;

interface SuggestionSources {
  lowercaseWord: string;
  correctedWord: string | null;
  corrections: readonly Candidate[];
  completions: readonly Candidate[];
  getWholeWordCost: GetWholeWordCost;
}

/** Returns every candidate in the order of display, led by the word that a space would commit. */
export function orderSuggestions({
  lowercaseWord,
  correctedWord,
  corrections,
  completions,
  getWholeWordCost,
}: SuggestionSources): string[] {
  function rescoreCandidate(
    { word, errorCost, totalCost }: Candidate,
    extraCost: number,
  ): Candidate {
    const wordCost = (totalCost - errorCost) * WORD_COST_WEIGHT;
    return {
      word,
      errorCost,
      totalCost: errorCost + wordCost + getWholeWordCost(word) + extraCost,
    };
  }
  const isExactCompletion = ({ word }: Candidate): boolean =>
    word.toLowerCase().startsWith(lowercaseWord);

  const candidates = rankCandidates([
    ...corrections.map((candidate) => rescoreCandidate(candidate, 0)),
    ...completions.map((candidate) =>
      rescoreCandidate(candidate, isExactCompletion(candidate) ? 0 : MISTYPED_PREFIX_COST),
    ),
  ]);
  const committedWord = correctedWord ?? candidates.find(({ errorCost }) => errorCost === 0)?.word;
  const otherWords = candidates.map(({ word }) => word).filter((word) => word !== committedWord);
  const words = committedWord ? [committedWord, ...otherWords] : otherWords;

  // Frequent words that are one key away would otherwise displace every completion.
  const completion = completions.find(({ word }) => word.length > lowercaseWord.length);
  if (completion) words.splice(SUGGESTION_COUNT - 1, 0, completion.word);
  return [...new Set(words)];
}
