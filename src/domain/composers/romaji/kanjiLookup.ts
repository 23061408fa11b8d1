import { toRomaji } from 'wanakana';

import dictionary from '@/generated/composers/kanji.json';

import { createConnectionCostReader } from '../conversion/connectionMatrix';
import {
  compareCosts,
  compareLengthsThenCosts,
  parseWords,
  type LatticeWord,
} from '../conversion/dictionaryWord';
import {
  BOUNDARY_CONTEXT_ID,
  searchLattice,
  type LatticeResult,
} from '../conversion/searchLattice';
import { findTableRows, findTableValue } from '../conversion/sortedTable';
import { splitPendingLetters } from './convertRomaji';

const BEAM_WIDTH = 8;
/** The number of homophones that are tried inside a sentence. */
const MAX_HOMOPHONE_COUNT = 14;
/** A character that is in no word passes through at a cost above that of any word. */
const UNKNOWN_CHARACTER_COST = 220;
const MIN_PREDICTION_PREFIX_LENGTH = 2;
const MAX_PREDICTION_COUNT = 3;

const getConnectionCost = createConnectionCostReader(dictionary.connectionMatrix);

/** Returns up to `maxCount` words for each reading that `kana` has at `startIndex`. */
function findWords(kana: string, startIndex: number, maxCount: number): LatticeWord[] {
  let words: LatticeWord[] = [];
  for (let endIndex = startIndex + 1; endIndex <= kana.length; endIndex += 1) {
    const value = findTableValue(dictionary.words, kana.slice(startIndex, endIndex));
    if (value === null) break;
    words = words.concat(parseWords(value, endIndex, maxCount));
  }
  return words;
}

export function convertKana(kana: string): LatticeResult {
  return searchLattice({
    length: kana.length,
    beamWidth: BEAM_WIDTH,
    getConnectionCost,
    findWords: (startIndex) =>
      findWords(kana, startIndex, MAX_HOMOPHONE_COUNT).concat({
        text: kana.charAt(startIndex),
        cost: UNKNOWN_CHARACTER_COST,
        contextId: dictionary.nounContextId,
        endIndex: startIndex + 1,
      }),
  });
}

/** Returns the words that `kana` starts with: longest first, then by their cost as a whole message. */
export function findLeadingWords(kana: string, maxCount: number): LatticeWord[] {
  const words = findWords(kana, 0, maxCount);
  for (const word of words) {
    word.cost +=
      getConnectionCost(BOUNDARY_CONTEXT_ID, word.contextId) +
      getConnectionCost(word.contextId, BOUNDARY_CONTEXT_ID);
  }
  return words.sort(compareLengthsThenCosts);
}

/** Returns frequent words that continue `composingText`, which may end in the letters of a syllable. */
export function predictWords(composingText: string): string[] {
  const [kana, pendingLetters] = splitPendingLetters(composingText);
  if (kana.length < MIN_PREDICTION_PREFIX_LENGTH) return [];
  const predictions: string[] = [];
  const words = findTableRows(dictionary.predictions, kana)
    .filter(([reading]) => reading !== kana)
    .flatMap(([reading, value]) =>
      parseWords(value, 0, 1).map(({ text, cost }) => ({ text, cost, reading })),
    );
  for (const { text, reading } of words.sort(compareCosts)) {
    if (predictions.length === MAX_PREDICTION_COUNT) break;
    const nextSyllable = reading.slice(kana.length, kana.length + 2);
    if (toRomaji(nextSyllable).startsWith(pendingLetters)) predictions.push(text);
  }
  return predictions;
}
