import { capitalizeWord } from './casing';

/**
 * The generated form of a trie. The three node fields hold one printable ASCII character for each
 * node in breadth-first order, because Hermes stores any other string at two bytes a character.
 * Every leaf ends a word. A word that is the prefix of another has a leaf with `END_SYMBOL`.
 */
export interface WordList {
  alphabet: string;
  /** 0 for the root and for an end leaf, otherwise a one-based index into `alphabet`. */
  symbols: string;
  childCounts: string;
  /** The lowest word cost at or below the node divided by `COST_PER_LEVEL`, or `UNRANKED_LEVEL`. */
  levels: string;
  /** Lowercase words that the trie contains and that must never be offered. */
  offensiveWords: string[];
}

/** A node field's value is its character code minus this offset. */
export const CHARACTER_OFFSET = 32;
export const MAX_FIELD_VALUE = 94;
/** A correct word that is too rare to suggest. Autocorrect leaves it alone. */
export const UNRANKED_LEVEL = MAX_FIELD_VALUE;
export const COST_PER_LEVEL = 2;
/** Every cost is a negative natural logarithm of a probability, multiplied by this scale. */
export const COST_SCALE = 10;
/** Above every search limit. */
export const UNREACHABLE_COST = 1000;
export const ROOT_NODE = 0;
const END_SYMBOL = CHARACTER_OFFSET;

/** Symbols and levels keep their character codes, so that decoding them is one native call. */
export interface WordTrie {
  /** Indexed by symbol. Empty for a symbol that is not a letter. */
  letters: readonly string[];
  /** Indexed by level. */
  levelCosts: Uint16Array;
  /** This and the following arrays are indexed by node. */
  symbols: Uint8Array;
  levels: Uint8Array;
  /** A node's children run up to the next node's first child, in ascending order of level. */
  firstChildren: Uint32Array;
}

export interface ListedForm {
  word: string;
  /** `UNREACHABLE_COST` for an unranked word. */
  wordCost: number;
}

function computeFirstChildren(childCounts: Uint8Array): Uint32Array {
  const nodeCount = childCounts.length;
  const firstChildren = new Uint32Array(nodeCount + 1);
  let firstChild = ROOT_NODE + 1;
  for (let node = 0; node < nodeCount; node += 1) {
    firstChildren[node] = firstChild;
    firstChild += childCounts[node]! - CHARACTER_OFFSET;
  }
  firstChildren[nodeCount] = firstChild;
  return firstChildren;
}

export function decodeWordTrie(wordList: WordList): WordTrie {
  const encoder = new TextEncoder();
  return {
    letters: [...Array<string>(END_SYMBOL + 1).fill(''), ...wordList.alphabet],
    levelCosts: Uint16Array.from({ length: CHARACTER_OFFSET + MAX_FIELD_VALUE + 1 }, (_, code) => {
      const level = code - CHARACTER_OFFSET;
      return level === UNRANKED_LEVEL ? UNREACHABLE_COST : level * COST_PER_LEVEL;
    }),
    symbols: encoder.encode(wordList.symbols),
    levels: encoder.encode(wordList.levels),
    firstChildren: computeFirstChildren(encoder.encode(wordList.childCounts)),
  };
}

function findChild(
  { symbols, firstChildren }: WordTrie,
  node: number,
  symbol: number,
): number | null {
  const endChild = firstChildren[node + 1]!;
  for (let child = firstChildren[node]!; child < endChild; child += 1) {
    if (symbols[child] === symbol) return child;
  }
  return null;
}

/** Returns the cost of the word that ends at `node`, or null if none does. */
export function getWordCost(trie: WordTrie, node: number): number | null {
  const isLeaf = trie.firstChildren[node] === trie.firstChildren[node + 1];
  const leaf = isLeaf ? node : findChild(trie, node, END_SYMBOL);
  return leaf === null ? null : trie.levelCosts[trie.levels[leaf]!]!;
}

function findWordCost(trie: WordTrie, word: string): number | null {
  let node: number | null = ROOT_NODE;
  for (const letter of word) {
    node = findChild(trie, node, trie.letters.indexOf(letter));
    if (node === null) return null;
  }
  return getWordCost(trie, node);
}

/** Returns the entries for `lowercaseWord` and for its capitalized form, in that order. */
export function findListedForms(
  trie: WordTrie,
  lowercaseWord: string,
  locale: string,
): ListedForm[] {
  return [lowercaseWord, capitalizeWord(lowercaseWord, locale)].flatMap((word) => {
    const wordCost = findWordCost(trie, word);
    return wordCost === null ? [] : [{ word, wordCost }];
  });
}
