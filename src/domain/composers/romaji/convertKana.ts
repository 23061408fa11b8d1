import dictionary from '@/generated/composers/kanji.json';

import { parseWords, type LatticeWord } from '../conversion/dictionaryWord';
import {
  BOUNDARY_CONTEXT_ID,
  compareCosts,
  searchLattice,
  type LatticePath,
} from '../conversion/searchLattice';
import { findTableValue } from '../conversion/sortedTable';
import { createConnectionCostReader } from './connectionMatrix';

const BEAM_WIDTH = 6;
/** The number of homophones that are tried inside a phrase. */
const MAX_HOMOPHONE_COUNT = 12;
/** A character that is in no word passes through at a cost above that of any word. */
const UNKNOWN_CHARACTER_COST = 220;

const getConnectionCost = createConnectionCostReader(dictionary.connectionMatrix);

/** Returns the dictionary words whose reading is in `kana` at `startIndex`, shortest first. */
export function findKanaWords(kana: string, startIndex: number, maxCount: number): LatticeWord[] {
  const words: LatticeWord[] = [];
  for (let endIndex = startIndex + 1; endIndex <= kana.length; endIndex += 1) {
    const value = findTableValue(dictionary.words, kana.slice(startIndex, endIndex));
    if (value === null) break;
    words.push(...parseWords(value, endIndex, maxCount));
  }
  return words;
}

function findLatticeWords(kana: string, startIndex: number): LatticeWord[] {
  const unknownWord = {
    text: kana.charAt(startIndex),
    cost: UNKNOWN_CHARACTER_COST,
    contextId: dictionary.nounContextId,
    endIndex: startIndex + 1,
  };
  return [...findKanaWords(kana, startIndex, MAX_HOMOPHONE_COUNT), unknownWord];
}

/** Returns the conversions of the whole of `kana`, best first. */
export function convertKana(kana: string): LatticePath[] {
  const pathsByEndIndex = searchLattice({
    length: kana.length,
    beamWidth: BEAM_WIDTH,
    getConnectionCost,
    findWords: (startIndex) => findLatticeWords(kana, startIndex),
  });
  return (pathsByEndIndex[kana.length] ?? [])
    .map((path) => ({
      ...path,
      cost: path.cost + getConnectionCost(path.contextId, BOUNDARY_CONTEXT_ID),
    }))
    .sort(compareCosts);
}
