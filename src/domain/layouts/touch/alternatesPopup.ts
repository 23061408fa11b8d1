import type { KeyText, TextKey } from '../key';
import { clamp, type Rectangle } from './gridGeometry';

/** One row of alternates. Lengths are in dp. */
export interface AlternatesPopup {
  /** From left to right. */
  cells: KeyText[];
  cellWidth: number;
  /** The left edge of the first cell. */
  left: number;
  selectedIndex: number;
}

export const POPUP_PADDING = 4;

const CELL_WIDTH = 36;
/** For texts such as ".com". */
const WIDE_CELL_WIDTH = 54;
const MAX_NARROW_LABEL_LENGTH = 3;

/**
 * Puts the default alternate above the key, so that a long press with no slide selects the cell
 * over the pointer. The other alternates extend towards the middle of the grid.
 */
export function createPopup(
  key: TextKey,
  keyBounds: Rectangle,
  gridWidth: number,
): AlternatesPopup {
  const { alternates, defaultAlternateIndex } = key;
  const hasWideLabel = alternates.some(({ label }) => label.length > MAX_NARROW_LABEL_LENGTH);
  const cellWidth = Math.min(
    hasWideLabel ? WIDE_CELL_WIDTH : CELL_WIDTH,
    (gridWidth - 2 * POPUP_PADDING) / alternates.length,
  );

  const keyCenter = keyBounds.left + keyBounds.width / 2;
  const isReversed = keyCenter > gridWidth / 2;
  const cells = isReversed ? [...alternates].reverse() : [...alternates];
  const defaultIndex = isReversed
    ? cells.length - 1 - defaultAlternateIndex
    : defaultAlternateIndex;
  const left = clamp(
    keyCenter - (defaultIndex + 0.5) * cellWidth,
    POPUP_PADDING,
    gridWidth - POPUP_PADDING - cells.length * cellWidth,
  );

  // An edge of the grid can shift the popup, which puts another cell above the key.
  const selectedIndex = findCellIndex({ cells, cellWidth, left }, keyCenter);
  cells.splice(selectedIndex, 0, ...cells.splice(defaultIndex, 1));
  return { cells, cellWidth, left, selectedIndex };
}

export function findCellIndex(popup: Omit<AlternatesPopup, 'selectedIndex'>, x: number): number {
  return clamp(Math.floor((x - popup.left) / popup.cellWidth), 0, popup.cells.length - 1);
}
