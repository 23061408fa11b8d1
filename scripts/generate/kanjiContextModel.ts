import { BOUNDARY_CONTEXT_ID } from '@/domain/composers/conversion/searchLattice';
import {
  encodeConnectionCost,
  type ConnectionMatrix,
} from '@/domain/composers/conversion/connectionMatrix';

import { readIpadicMatrix } from './ipadic';
import { IPADIC_COST_SCALE } from './kanjiWordCost';

interface ContextModel {
  matrix: ConnectionMatrix;
  /** Returns the row and column of an IPADIC context in `matrix`. */
  getContextIndex(contextId: number): number;
  /** Returns the cost that was moved from `matrix` to the words of an IPADIC context. */
  getWordCostOffset(contextId: number): number;
}

/**
 * Reduces IPADIC's matrix to `usedContextIds`. IPADIC pairs high word costs with negative connection
 * costs, so the minimum of each column and row moves into the words' costs. That keeps the order of
 * complete sentences, and lets the search compare words of different classes before it prunes them.
 */
export function createContextModel(usedContextIds: number[]): ContextModel {
  const getIpadicCost = readIpadicMatrix();
  const contextIds = [...new Set([BOUNDARY_CONTEXT_ID, ...usedContextIds])];
  const indexesById = new Map(contextIds.map((contextId, index) => [contextId, index]));
  const getContextIndex = (contextId: number): number => indexesById.get(contextId) ?? 0;

  const rows = contextIds.map((previousId) =>
    contextIds.map((nextId) => getIpadicCost(previousId, nextId) * IPADIC_COST_SCALE),
  );
  const columnMinimums = contextIds.map((_, column) =>
    Math.min(...rows.map((row) => row[column] ?? 0)),
  );
  const reducedRows = rows.map((row) =>
    row.map((cost, column) => cost - (columnMinimums[column] ?? 0)),
  );
  const rowMinimums = reducedRows.map((row) => Math.min(...row));
  const cells = reducedRows
    .map((row, index) =>
      row.map((cost) => encodeConnectionCost(cost - (rowMinimums[index] ?? 0))).join(''),
    )
    .join('');

  return {
    matrix: { size: contextIds.length, cells },
    getContextIndex,
    getWordCostOffset: (contextId) => {
      const index = getContextIndex(contextId);
      return (columnMinimums[index] ?? 0) + (rowMinimums[index] ?? 0);
    },
  };
}
