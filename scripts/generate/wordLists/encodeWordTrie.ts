import {
  CHARACTER_OFFSET,
  COST_PER_LEVEL,
  COST_SCALE,
  MAX_FIELD_VALUE,
  UNRANKED_LEVEL,
  type WordList,
} from '@/domain/spelling/wordTrie';

/** Maps a word to its probability in running text. 0 marks a correct word that is not offered. */
export type WordFrequencies = Map<string, number>;

interface TrieNode {
  /** Empty for the root and for an end leaf. */
  letter: string;
  level: number;
  children: TrieNode[];
}

function getLevel(frequency: number): number {
  if (frequency === 0) return UNRANKED_LEVEL;
  const cost = -Math.log(frequency) * COST_SCALE;
  return Math.min(Math.round(cost / COST_PER_LEVEL), UNRANKED_LEVEL - 1);
}

function buildTrie(frequencies: WordFrequencies): TrieNode {
  const root: TrieNode = { letter: '', level: 0, children: [] };
  // In this order, the word that creates a node is the most frequent below it, and siblings are
  // created in ascending order of level.
  const sortedWords = [...frequencies].sort((first, second) => second[1] - first[1]);

  for (const [word, frequency] of sortedWords) {
    let node = root;
    for (const letter of [...word, '']) {
      let child = node.children.find((sibling) => sibling.letter === letter);
      if (!child) {
        child = { letter, level: getLevel(frequency), children: [] };
        node.children.push(child);
      }
      node = child;
    }
  }
  return root;
}

export function encodeWordTrie(frequencies: WordFrequencies): Omit<WordList, 'offensiveWords'> {
  const nodes = [buildTrie(frequencies)];
  for (const node of nodes) {
    // A leaf ends a word by itself, so an end leaf without siblings is redundant.
    if (node.children.every((child) => child.letter === '')) node.children = [];
    nodes.push(...node.children);
  }

  const letters = [...new Set(nodes.map((node) => node.letter))];
  const alphabet = letters.join('');
  if (alphabet.length > MAX_FIELD_VALUE) {
    throw new RangeError(
      `alphabet must have at most ${MAX_FIELD_VALUE} letters, received ${alphabet}`,
    );
  }
  const encodeField = (getValue: (node: TrieNode) => number): string =>
    Buffer.from(nodes.map((node) => getValue(node) + CHARACTER_OFFSET)).toString('ascii');

  return {
    alphabet,
    symbols: encodeField((node) => letters.indexOf(node.letter)),
    childCounts: encodeField((node) => node.children.length),
    levels: encodeField((node) => node.level),
  };
}
