/** A square matrix of small integers, stored as one ASCII character for each cell. */
export interface ConnectionMatrix {
  size: number;
  cells: string;
}

const COST_STEP = 2;
const ZERO_COST_CODE = 80;
const MIN_CODE = 32;
const MAX_CODE = 126;

export function encodeConnectionCost(cost: number): string {
  const code = ZERO_COST_CODE + Math.round(cost / COST_STEP);
  return String.fromCharCode(Math.min(MAX_CODE, Math.max(MIN_CODE, code)));
}

/** Returns a function that gives the cost of one grammatical class following another. */
export function createConnectionCostReader({
  size,
  cells,
}: ConnectionMatrix): (previousContextId: number, nextContextId: number) => number {
  return (previousContextId, nextContextId) =>
    (cells.charCodeAt(previousContextId * size + nextContextId) - ZERO_COST_CODE) * COST_STEP;
}
