import { createSortedTable, type SortedTable } from './sortedTable';

export interface DictionaryWord {
  text: string;
  /** Grows with the negative logarithm of the word's probability. */
  cost: number;
  /** The word's grammatical class, which determines its connection cost to its neighbors. */
  contextId: number;
}

/** A dictionary word that matches the input from some index up to `endIndex`. */
export interface LatticeWord extends DictionaryWord {
  endIndex: number;
}

/**
 * A stored word is its text, then one character for its cost and one for its context. The offset
 * keeps those characters clear of the separators, also for a negative cost.
 */
const NUMBER_OFFSET = 0x200;

export function compareCosts(first: { cost: number }, second: { cost: number }): number {
  return first.cost - second.cost;
}

/** For words that start at the same index. */
export function compareLengthsThenCosts(first: LatticeWord, second: LatticeWord): number {
  return second.endIndex - first.endIndex || compareCosts(first, second);
}

function formatWord({ text, cost, contextId }: DictionaryWord): string {
  return text + String.fromCharCode(NUMBER_OFFSET + Math.round(cost), NUMBER_OFFSET + contextId);
}

/** Creates a table from each reading to its words, lowest cost first. */
export function createWordTable(
  words: readonly (DictionaryWord & { reading: string })[],
): SortedTable {
  const valuesByReading = new Map<string, string>();
  for (const word of [...words].sort(compareCosts)) {
    const value = valuesByReading.get(word.reading);
    valuesByReading.set(word.reading, value ? `${value} ${formatWord(word)}` : formatWord(word));
  }
  return createSortedTable(valuesByReading);
}

/** Parses the first `maxCount` words of a word table's `value`. */
export function parseWords(value: string, endIndex: number, maxCount: number): LatticeWord[] {
  if (value === '') return [];
  return value.split(' ', maxCount).map((entry) => ({
    text: entry.slice(0, -2),
    cost: entry.charCodeAt(entry.length - 2) - NUMBER_OFFSET,
    contextId: entry.charCodeAt(entry.length - 1) - NUMBER_OFFSET,
    endIndex,
  }));
}
