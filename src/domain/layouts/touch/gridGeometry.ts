import type { Key, KeyRows } from '../key';

/** In dp from the top left corner of the grid. */
export interface Point {
  x: number;
  y: number;
}

export interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** In dp. */
export interface GridSize {
  width: number;
  height: number;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns the nearest key, so that gaps, margins and points outside the grid all hit one. */
export function findKey(rows: KeyRows, size: GridSize, point: Point): Key | undefined {
  const rowIndex = clamp(Math.floor((point.y / size.height) * rows.length), 0, rows.length - 1);
  const keys = rows[rowIndex];
  return keys?.find((key) => point.x / size.width < key.left + key.width) ?? keys?.at(-1);
}

/** Returns the touch area of `key`, which includes its share of the gaps. */
export function getKeyBounds(key: Key, rowCount: number, size: GridSize): Rectangle {
  const height = size.height / rowCount;
  return {
    left: key.left * size.width,
    top: key.rowIndex * height,
    width: key.width * size.width,
    height,
  };
}
