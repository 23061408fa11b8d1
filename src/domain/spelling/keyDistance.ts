import { stripDiacritics } from './letters';

/** The unshifted letters of a layout, by row. */
export type LetterRows = readonly (readonly string[])[];

/** Returns the distance between two letters' key centers in keys, or `Infinity` without a key. */
export type GetKeyDistance = (firstLetter: string, secondLetter: string) => number;

/** Keys that share an edge. */
export const MAX_ADJACENT_DISTANCE = 1.2;
/** Keys that share an edge or a corner. */
export const MAX_DIAGONAL_DISTANCE = 1.5;

interface KeyPosition {
  x: number;
  y: number;
}

export function createKeyDistance(letterRows: LetterRows): GetKeyDistance {
  const positions = new Map<string, KeyPosition>();
  letterRows.forEach((row, y) => {
    // Rows are centered, which gives the stagger between rows of different lengths.
    row.forEach((letter, column) => positions.set(letter, { x: column - row.length / 2, y }));
  });

  // An accented letter without a key of its own is a long press on its base letter.
  const findPosition = (letter: string): KeyPosition | undefined =>
    positions.get(letter) ?? positions.get(stripDiacritics(letter));

  return (firstLetter, secondLetter) => {
    const first = findPosition(firstLetter);
    const second = findPosition(secondLetter);
    return first && second ? Math.hypot(first.x - second.x, first.y - second.y) : Infinity;
  };
}
