/** A square matrix of non-negative costs, stored as one printable ASCII character for each cell. */
export interface ConnectionMatrix {
  size: number;
  cells: string;
}

const COST_STEP = 2.5;
const MIN_CODE = 32;
const MAX_CODE = 126;

export function encodeConnectionCost(cost: number): string {
  return String.fromCharCode(Math.min(MAX_CODE, MIN_CODE + Math.round(cost / COST_STEP)));
}

/** Returns a function that gives the cost of one grammatical class following another. */
export function createConnectionCostReader({
  size,
  cells,
}: ConnectionMatrix): (previousContextId: number, nextContextId: number) => number {
  return (previousContextId, nextContextId) =>
    (cells.charCodeAt(previousContextId * size + nextContextId) - MIN_CODE) * COST_STEP;
}
