import { rescoreCandidate } from './rescoreCandidate';
import { rankCandidates, type Candidate } from './searchCandidates';

export const SUGGESTION_COUNT = 3;

interface SuggestionSources {
  lowercaseWord: string;
  correctedWord: string | null;
  corrections: readonly Candidate[];
  completions: readonly Candidate[];
}

/** Returns every candidate in the order of display, led by the word that a space would commit. */
export function orderSuggestions({
  lowercaseWord,
  correctedWord,
  corrections,
  completions,
}: SuggestionSources): string[] {
  const candidates = rankCandidates([
    ...corrections.map((candidate) => rescoreCandidate(lowercaseWord, candidate, 'correction')),
    ...completions.map((candidate) => rescoreCandidate(lowercaseWord, candidate, 'completion')),
  ]);
  const committedWord = correctedWord ?? candidates.find(({ errorCost }) => errorCost === 0)?.word;
  const otherWords = candidates.map(({ word }) => word).filter((word) => word !== committedWord);
  const words = committedWord ? [committedWord, ...otherWords] : otherWords;

  // Frequent words that are one key away would otherwise displace every completion.
  const completion = completions.find(({ word }) => word.length > lowercaseWord.length);
  if (completion) words.splice(SUGGESTION_COUNT - 1, 0, completion.word);
  return [...new Set(words)];
}
