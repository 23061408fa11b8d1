import dictionary from '@/generated/composers/pinyin.json';

import type { Candidate, Composer } from '../composer';
import { createConnectionCostReader } from '../conversion/connectionMatrix';
import { compareLengthsThenCosts } from '../conversion/dictionaryWord';
import { searchLattice, selectCloseTexts } from '../conversion/searchLattice';
import { selectCandidates } from '../conversion/selectCandidates';
import { findPinyinWords } from './findPinyinWords';
import { tokenizePinyin } from './pinyinTokens';

/** Bounds the time of one lookup. Later syllables stay in `remainingInput`. */
const MAX_SYLLABLE_COUNT = 20;
const MAX_LETTER_COUNT = MAX_SYLLABLE_COUNT * 6;
/** The number of homophones that are tried inside a sentence. */
const MAX_HOMOPHONE_COUNT = 4;
/** Keeps the best candidate the same when the caller asks for only one. */
const MIN_FIRST_WORD_COUNT = 9;
const BEAM_WIDTH = 2;
const MAX_SENTENCE_COUNT = 2;
/** A second sentence is offered only if its cost is this close to that of the best. */
const SENTENCE_COST_MARGIN = 12;

const getConnectionCost = createConnectionCostReader(dictionary.connectionMatrix);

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

function getCandidates(input: string, maxCount: number): Candidate[] {
  if (input === '') return [];
  const convertedInput = getConvertedInput(input);
  const query = { input: convertedInput, tokensByIndex: tokenizePinyin(convertedInput) };
  const maxWordCount = Math.max(maxCount, MIN_FIRST_WORD_COUNT);
  const firstWords = findPinyinWords({ ...query, maxWordCount }, 0);
  const { sentences, bestWords } = searchLattice({
    length: convertedInput.length,
    beamWidth: BEAM_WIDTH,
    getConnectionCost,
    findWords: (startIndex) =>
      startIndex === 0
        ? firstWords
        : findPinyinWords({ ...query, maxWordCount: MAX_HOMOPHONE_COUNT }, startIndex),
  });
  // If one word matches the whole input, its homophones are better than any sequence of words.
  const sentenceTexts =
    bestWords.length > 1 ? selectCloseTexts(sentences, SENTENCE_COST_MARGIN) : [];
  const candidates = [
    ...sentenceTexts
      .slice(0, MAX_SENTENCE_COUNT)
      .map((text) => ({ text, endIndex: convertedInput.length })),
    ...firstWords.sort(compareLengthsThenCosts),
  ].map(({ text, endIndex }) => ({ text, remainingInput: input.slice(endIndex) }));
  return selectCandidates([...candidates, { text: input, remainingInput: '' }], maxCount);
}

export const pinyinComposer: Composer = {
  acceptsKey: (input, key) => /^[a-z]$/i.test(key) || (key === "'" && input !== ''),
  getComposingText: (input) => input,
  getCommitText: (input) => input,
  deleteLastKey: (input) => input.slice(0, -1),
  getCandidates,
  requiresConversion: true,
};
