import { compareCosts, type LatticeWord } from './dictionaryWord';

/** The context before the first word and after the last one. */
export const BOUNDARY_CONTEXT_ID = 0;

export interface Lattice {
  /** The length of the input. */
  length: number;
  findWords(startIndex: number): LatticeWord[];
  /** Must not be negative. */
  getConnectionCost(previousContextId: number, nextContextId: number): number;
  /** The number of paths that are extended from each index. */
  beamWidth: number;
}

export interface Sentence {
  text: string;
  cost: number;
}

export interface LatticeResult {
  /** Conversions of the whole input, best first. Several may have the same text. */
  sentences: Sentence[];
  /** The words of the best sentence. */
  bestWords: LatticeWord[];
}

interface Path {
  word: LatticeWord;
  cost: number;
  previous: Path | null;
}

const ROOT_PATH: Path = {
  word: { text: '', cost: 0, contextId: BOUNDARY_CONTEXT_ID, endIndex: 0 },
  cost: 0,
  previous: null,
};
const MAX_COMPLETE_PATH_COUNT = 8;

/** `paths` must be sorted by cost. */
function extendBestPath({ getConnectionCost }: Lattice, paths: Path[], word: LatticeWord): Path {
  let previous = ROOT_PATH;
  let lowestCost = Infinity;
  // An indexed loop, because an iterator is slow without a JIT and this is the innermost loop.
  for (let index = 0; index < paths.length; index += 1) {
    const path = paths[index] as Path;
    if (path.cost >= lowestCost) break;
    const cost = path.cost + getConnectionCost(path.word.contextId, word.contextId);
    if (cost < lowestCost) {
      lowestCost = cost;
      previous = path;
    }
  }
  return { word, cost: lowestCost + word.cost, previous };
}

function getPathWords({ word, previous }: Path): LatticeWord[] {
  return previous ? [...getPathWords(previous), word] : [];
}

function joinWords(words: LatticeWord[]): string {
  return words.map((word) => word.text).join('');
}

/** Returns the sentences that differ from `path` by one homophone. */
function findVariants(
  lattice: Lattice,
  path: Path,
  wordsByStartIndex: LatticeWord[][],
): Sentence[] {
  const words = getPathWords(path);
  return words.flatMap((word, index) => {
    const previousWord = words[index - 1] ?? ROOT_PATH.word;
    const nextContextId = words[index + 1]?.contextId ?? BOUNDARY_CONTEXT_ID;
    const getCostInContext = ({ cost, contextId }: LatticeWord): number =>
      lattice.getConnectionCost(previousWord.contextId, contextId) +
      cost +
      lattice.getConnectionCost(contextId, nextContextId);
    const textBefore = joinWords(words.slice(0, index));
    const textAfter = joinWords(words.slice(index + 1));
    const costOfOtherWords = path.cost - getCostInContext(word);
    return (wordsByStartIndex[previousWord.endIndex] ?? [])
      .filter((homophone) => homophone.endIndex === word.endIndex && homophone !== word)
      .map((homophone) => ({
        text: textBefore + homophone.text + textAfter,
        cost: costOfOtherWords + getCostInContext(homophone),
      }));
  });
}

/** Finds the word sequences of lowest cost with a Viterbi beam search. */
export function searchLattice(lattice: Lattice): LatticeResult {
  const pathsByEndIndex = Array.from({ length: lattice.length + 1 }, (_, index) =>
    index === 0 ? [ROOT_PATH] : [],
  );
  const wordsByStartIndex = pathsByEndIndex.slice(0, -1).map((paths, startIndex) => {
    if (paths.length === 0) return [];
    const bestPaths = paths.sort(compareCosts).slice(0, lattice.beamWidth);
    const words = lattice.findWords(startIndex);
    words.forEach((word) => {
      pathsByEndIndex[word.endIndex]?.push(extendBestPath(lattice, bestPaths, word));
    });
    return words;
  });

  const completePaths = (pathsByEndIndex[lattice.length] ?? [])
    .map(({ word, cost, previous }) => ({
      word,
      previous,
      cost: cost + lattice.getConnectionCost(word.contextId, BOUNDARY_CONTEXT_ID),
    }))
    .sort(compareCosts)
    .slice(0, MAX_COMPLETE_PATH_COUNT);
  const [bestPath] = completePaths;
  if (!bestPath?.previous) return { sentences: [], bestWords: [] };
  const sentences = completePaths
    .map((path) => ({ text: joinWords(getPathWords(path)), cost: path.cost }))
    .concat(findVariants(lattice, bestPath, wordsByStartIndex));
  return { sentences: sentences.sort(compareCosts), bestWords: getPathWords(bestPath) };
}

/** Returns the distinct texts of the `sentences` that cost at most `margin` more than the first. */
export function selectCloseTexts(sentences: Sentence[], margin: number): string[] {
  const maxCost = (sentences[0]?.cost ?? 0) + margin;
  return [...new Set(sentences.filter(({ cost }) => cost <= maxCost).map(({ text }) => text))];
}
