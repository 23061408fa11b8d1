import { capitalizeWord } from './casing';

/**
 * The generated form of a trie. The three node fields hold one printable ASCII character for each
 * node in breadth-first order, because Hermes stores any other string at two bytes a character.
 */
export interface WordList {
  alphabet: string;
  /** Indexes into `alphabet`. */
  symbols: string;
  childCounts: string;
  /** `NON_WORD_LEVEL`, `UNRANKED_LEVEL` or a word cost divided by `COST_PER_LEVEL`. */
  levels: string;
  /** Lowercase words that the trie contains and that must never be offered. */
  offensiveWords: string[];
}

/** A node field's value is its character code minus this offset. */
export const CHARACTER_OFFSET = 32;
export const MAX_FIELD_VALUE = 94;
export const NON_WORD_LEVEL = 0;
/** A correct word that is too rare to suggest. Autocorrect leaves it alone. */
export const UNRANKED_LEVEL = MAX_FIELD_VALUE;
export const COST_PER_LEVEL = 2;
/** Every cost is a negative natural logarithm of a probability, multiplied by this scale. */
export const COST_SCALE = 10;
/** Above every search limit. */
export const UNREACHABLE_COST = 1000;
export const ROOT_NODE = 0;

export interface WordTrie {
  /** Indexed by symbol. Entries below `CHARACTER_OFFSET` are empty. */
  letters: readonly string[];
  /** This and the following arrays are indexed by node. */
  symbols: Uint8Array;
  levels: Uint8Array;
  /**
   * The children of `node` are `firstChildren[node]` up to `firstChildren[node + 1]`, in ascending
   * order of subtree cost.
   */
  firstChildren: Uint32Array;
  /** The lowest word cost at or below each node, which bounds a search. */
  subtreeCosts: Uint16Array;
}

export interface ListedForm {
  word: string;
  /** `UNREACHABLE_COST` for an unranked word. */
  wordCost: number;
}

/** Indexed by the character codes of `WordList.levels`. */
export const WORD_COSTS = Uint16Array.from({ length: 128 }, (_, characterCode) => {
  const level = characterCode - CHARACTER_OFFSET;
  return level > NON_WORD_LEVEL && level < UNRANKED_LEVEL
    ? level * COST_PER_LEVEL
    : UNREACHABLE_COST;
});

export function decodeWordTrie(wordList: WordList): WordTrie {
  const encoder = new TextEncoder();
  const levels = encoder.encode(wordList.levels);
  const childCounts = encoder.encode(wordList.childCounts);
  const nodeCount = levels.length;
  const firstChildren = new Uint32Array(nodeCount + 1);
  const subtreeCosts = new Uint16Array(nodeCount);

  // Children follow their parent, so one backward pass completes both arrays.
  let child = nodeCount;
  firstChildren[nodeCount] = nodeCount;
  for (let node = nodeCount - 1; node >= 0; node -= 1) {
    const childCount = childCounts[node]! - CHARACTER_OFFSET;
    const wordCost = WORD_COSTS[levels[node]!]!;
    child -= childCount;
    firstChildren[node] = child;
    subtreeCosts[node] =
      childCount > 0 && subtreeCosts[child]! < wordCost ? subtreeCosts[child]! : wordCost;
  }

  return {
    letters: [...Array<string>(CHARACTER_OFFSET).fill(''), ...wordList.alphabet],
    symbols: encoder.encode(wordList.symbols),
    levels,
    firstChildren,
    subtreeCosts,
  };
}

/** Returns null if the trie lacks the exact `word`. */
function findWordCost(trie: WordTrie, word: string): number | null {
  let node = ROOT_NODE;
  for (const letter of word) {
    const firstChild = trie.firstChildren[node]!;
    const childIndex = trie.symbols
      .subarray(firstChild, trie.firstChildren[node + 1])
      .indexOf(trie.letters.indexOf(letter));
    if (childIndex < 0) return null;
    node = firstChild + childIndex;
  }
  const levelCode = trie.levels[node]!;
  return levelCode === NON_WORD_LEVEL + CHARACTER_OFFSET ? null : WORD_COSTS[levelCode]!;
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
