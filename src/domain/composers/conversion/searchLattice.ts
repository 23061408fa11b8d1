import type { LatticeWord } from './dictionaryWord';

/** The context before the first word and after the last one. */
export const BOUNDARY_CONTEXT_ID = 0;

/** A sequence of words that covers the input from its start up to `endIndex`. */
export interface LatticePath extends LatticeWord {
  previous: LatticePath | null;
}

export interface Lattice {
  length: number;
  findWords(startIndex: number): LatticeWord[];
  getConnectionCost(previousContextId: number, nextContextId: number): number;
  /** The number of paths that are extended from each index. */
  beamWidth: number;
}

export function compareCosts(first: { cost: number }, second: { cost: number }): number {
  return first.cost - second.cost;
}

function extendBestPath(lattice: Lattice, paths: LatticePath[], word: LatticeWord): LatticePath {
  let previous: LatticePath | null = null;
  let lowestCost = Infinity;
  for (let index = 0; index < paths.length; index += 1) {
    const path = paths[index] as LatticePath;
    const cost = path.cost + lattice.getConnectionCost(path.contextId, word.contextId);
    if (cost < lowestCost) {
      lowestCost = cost;
      previous = path;
    }
  }
  return {
    text: (previous?.text ?? '') + word.text,
    cost: lowestCost + word.cost,
    contextId: word.contextId,
    endIndex: word.endIndex,
    previous,
  };
}

/** Runs a Viterbi beam search. Element `i` of the result holds the paths that end at index `i`. */
export function searchLattice(lattice: Lattice): LatticePath[][] {
  const pathsByEndIndex = Array.from({ length: lattice.length + 1 }, (): LatticePath[] => []);
  const root = { text: '', cost: 0, contextId: BOUNDARY_CONTEXT_ID, endIndex: 0, previous: null };
  for (let startIndex = 0; startIndex < lattice.length; startIndex += 1) {
    const paths = startIndex === 0 ? [root] : (pathsByEndIndex[startIndex] ?? []);
    if (paths.length === 0) continue;
    const bestPaths = paths.sort(compareCosts).slice(0, lattice.beamWidth);
    for (const word of lattice.findWords(startIndex)) {
      pathsByEndIndex[word.endIndex]?.push(extendBestPath(lattice, bestPaths, word));
    }
  }
  return pathsByEndIndex;
}
