import {
  CHARACTER_OFFSET,
  COST_PER_LEVEL,
  COST_SCALE,
  MAX_FIELD_VALUE,
  NON_WORD_LEVEL,
  UNRANKED_LEVEL,
  type WordList,
} from '@/domain/spelling/wordTrie';

/** Maps a word to its probability in running text. 0 marks a correct word that is not offered. */
export type WordFrequencies = Map<string, number>;

interface TrieNode {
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
  const root: TrieNode = { letter: '', level: NON_WORD_LEVEL, children: [] };
  // Inserting by descending frequency orders siblings by subtree cost, as `WordTrie` requires.
  for (const [word, frequency] of [...frequencies].sort(
    ([, first], [, second]) => second - first,
  )) {
    let node = root;
    for (const letter of word) {
      let child = node.children.find((sibling) => sibling.letter === letter);
      if (!child) {
        child = { letter, level: NON_WORD_LEVEL, children: [] };
        node.children.push(child);
      }
      node = child;
    }
    node.level = getLevel(frequency);
  }
  return root;
}

export function encodeWordTrie(frequencies: WordFrequencies): Omit<WordList, 'offensiveWords'> {
  const nodes = [buildTrie(frequencies)];
  for (const node of nodes) nodes.push(...node.children);

  const alphabet = [...new Set(nodes.map((node) => node.letter))].join('');
  if (alphabet.length > MAX_FIELD_VALUE) {
    throw new RangeError(
      `alphabet must have at most ${MAX_FIELD_VALUE} letters, received ${alphabet}`,
    );
  }
  const encodeField = (getValue: (node: TrieNode) => number): string =>
    Buffer.from(nodes.map((node) => getValue(node) + CHARACTER_OFFSET)).toString('ascii');

  return {
    alphabet,
    // The root has no letter, and takes the first unused symbol.
    symbols: encodeField(({ letter }) => (letter ? alphabet.indexOf(letter) : alphabet.length)),
    childCounts: encodeField((node) => node.children.length),
    levels: encodeField((node) => node.level),
  };
}
