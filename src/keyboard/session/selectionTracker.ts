import type { SelectionChange } from '@/services/inputMethod/inputMethod';

/** Tells the echo of the keyboard's own edits from a change made by the user or the app. */
export interface SelectionTracker {
  /** `distance` is in UTF-16 code units, or null if only the field knows it. */
  expectMove(distance: number | null): void;
  isOwnChange(change: SelectionChange, isComposing: boolean): boolean;
}

export function createSelectionTracker(initialCursor: number): SelectionTracker {
  let reportedCursor = initialCursor;
  /** Edits that the field has not reported yet. It reports late, and can merge several. */
  let pendingMoves: (number | null)[] = [];

  /** Returns the number of pending moves that lead to `cursor`, or 0 if none do. */
  function countMovesTo(cursor: number): number {
    let expectedCursor = reportedCursor;
    for (const [index, distance] of pendingMoves.entries()) {
      if (distance === null) return index + 1;
      expectedCursor += distance;
      if (expectedCursor === cursor) return index + 1;
    }
    return 0;
  }

  function isOwnChange(change: SelectionChange, isComposing: boolean): boolean {
    const { selectionStart: cursor, selectionEnd, composingEnd } = change;
    const moveCount = countMovesTo(cursor);
    const hasLostComposingText = isComposing && composingEnd === -1 && pendingMoves.length === 0;
    const isUnmoved = cursor === reportedCursor && !hasLostComposingText;
    const isOwn =
      cursor === selectionEnd && (moveCount > 0 || isUnmoved || composingEnd === cursor);

    reportedCursor = cursor;
    pendingMoves = isOwn ? pendingMoves.slice(moveCount) : [];
    return isOwn;
  }

  return {
    isOwnChange,
    expectMove(distance) {
      // The field reports nothing for an edit that leaves the cursor where it is.
      if (distance !== 0) pendingMoves.push(distance);
    },
  };
}
