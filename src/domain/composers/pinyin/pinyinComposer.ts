import type { Candidate, Composer } from '../composer';
import type { LatticeWord } from '../conversion/dictionaryWord';
import { compareCosts, searchLattice } from '../conversion/searchLattice';
import { selectCandidates } from '../conversion/selectCandidates';
import { findPinyinWords } from './findPinyinWords';
import { tokenizePinyin } from './pinyinTokens';

/** Bounds the time of one lookup. Later syllables stay in `remainingInput`. */
const MAX_SYLLABLE_COUNT = 20;
const MAX_LETTER_COUNT = MAX_SYLLABLE_COUNT * 6;
const MAX_SENTENCE_COUNT = 2;
/** A second sentence is offered only if its cost is this close to that of the best. */
const SENTENCE_COST_MARGIN = 25;

/** Returns the part of `input` that one lookup converts. */
function getConvertedInput(input: string): string {
  const letters = input.slice(0, MAX_LETTER_COUNT).toLowerCase();
  const tokensByIndex = tokenizePinyin(letters);
  let endIndex = 0;
  for (let count = 0; count < MAX_SYLLABLE_COUNT; count += 1) {
    endIndex = tokensByIndex[endIndex]?.[0]?.endIndex ?? endIndex;
  }
  return letters.slice(0, endIndex);
}

function compareLengthsThenCosts(first: LatticeWord, second: LatticeWord): number {
  return second.endIndex - first.endIndex || compareCosts(first, second);
}

function getCandidates(input: string, maxCount: number): Candidate[] {
  if (input === '') return [];
  const convertedInput = getConvertedInput(input);
  const query = { input: convertedInput, tokensByIndex: tokenizePinyin(convertedInput) };
  const firstWords = findPinyinWords({ ...query, maxWordCount: maxCount }, 0);
  const pathsByEndIndex = searchLattice({
    length: convertedInput.length,
    beamWidth: 1,
    getConnectionCost: () => 0,
    findWords: (startIndex) =>
      startIndex === 0 ? firstWords : findPinyinWords({ ...query, maxWordCount: 1 }, startIndex),
  });
  const paths = (pathsByEndIndex[convertedInput.length] ?? []).sort(compareCosts);
  const maxCost = (paths[0]?.cost ?? 0) + SENTENCE_COST_MARGIN;
  const sentences = paths.slice(0, MAX_SENTENCE_COUNT).filter((path) => path.cost <= maxCost);
  const candidates = [...sentences, ...firstWords.sort(compareLengthsThenCosts)].map((word) => ({
    text: word.text,
    remainingInput: input.slice(word.endIndex),
  }));
  return selectCandidates([...candidates, { text: input, remainingInput: '' }], maxCount);
}

export const pinyinComposer: Composer = {
  acceptsKey: (input, key) => /^[a-z]$/i.test(key) || (key === "'" && input !== ''),
  getComposingText: (input) => input,
  getCommitText: (input) => input,
  deleteLastKey: (input) => input.slice(0, -1),
  getCandidates,
};
