import type { SelectionChange, SelectionRange } from '@/services/inputMethod/inputMethod';

export interface CursorMove {
  /** In UTF-16 code units. Null for a deletion whose length only the field knows. */
  distance: number | null;
  leavesComposingText: boolean;
}

/** Tells the echo of the keyboard's own edits from a change made by the user or the app. */
export interface SelectionTracker {
  expectMove(move: CursorMove): void;
  isOwnChange(change: SelectionChange, isComposing: boolean): boolean;
  /** True if the cursor is at offset 0 after every edit so far. */
  isAtStart(): boolean;
}

/** The offsets at which the cursor can be. */
interface CursorBounds {
  min: number;
  max: number;
}

/** An edit starts at the lower offset, also in a selection that was made backward. */
function getBounds({ selectionStart, selectionEnd }: SelectionRange): CursorBounds {
  const cursor = Math.min(selectionStart, selectionEnd);
  return cursor === -1 ? { min: 0, max: Infinity } : { min: cursor, max: cursor };
}

function applyMove({ min, max }: CursorBounds, { distance }: CursorMove): CursorBounds {
  if (distance === null) return { min: 0, max };
  return { min: Math.max(0, min + distance), max: max + distance };
}

export function createSelectionTracker(initialSelection: SelectionRange): SelectionTracker {
  let reportedBounds = getBounds(initialSelection);
  /**
   * Edits that the field has not reported yet. It reports late, can merge several, and never
   * reports a Backspace at offset 0.
   */
  let pendingMoves: CursorMove[] = [];

  function isCursorAt(offset: number): boolean {
    const { min, max } = pendingMoves.reduce(applyMove, reportedBounds);
    return min === offset && max === offset;
  }

  /** Returns the number of pending moves that lead to `change`, or 0 if none do. */
  function countMovesTo({ selectionStart: cursor, composingEnd }: SelectionChange): number {
    // A merged report can equal an earlier move too. Moves left pending would then hide a Send.
    if (isCursorAt(cursor)) return pendingMoves.length;

    let bounds = reportedBounds;
    for (const [index, move] of pendingMoves.entries()) {
      bounds = applyMove(bounds, move);
      if (cursor < bounds.min || cursor > bounds.max) continue;
      const isExact = bounds.min === bounds.max;
      if (isExact || move.leavesComposingText === (composingEnd !== -1)) return index + 1;
    }
    return 0;
  }

  function isOwnChange(change: SelectionChange, isComposing: boolean): boolean {
    const { selectionStart: cursor, selectionEnd, composingEnd } = change;
    const moveCount = countMovesTo(change);
    const hasLostComposingText = isComposing && composingEnd === -1 && pendingMoves.length === 0;
    const isUnmoved = cursor === reportedBounds.max && !hasLostComposingText;
    const isPlainCursor = cursor === selectionEnd && [-1, cursor].includes(composingEnd);
    const isExpected = isPlainCursor && (moveCount > 0 || isUnmoved);

    reportedBounds = getBounds(change);
    pendingMoves = isExpected ? pendingMoves.slice(moveCount) : [];
    // A field can change the length of an edit, so composing text at the cursor also counts.
    return isExpected || (isPlainCursor && composingEnd === cursor);
  }

  return {
    isOwnChange,
    expectMove(move) {
      // The field reports nothing for an edit that leaves the cursor where it is.
      if (move.distance !== 0) pendingMoves.push(move);
    },
    isAtStart: () => isCursorAt(0),
  };
}
