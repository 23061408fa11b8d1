interface Positioned {
  position: number;
}

/** A `toIndex` outside the list moves the item to the nearer end. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(Math.max(0, toIndex), 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

/** Sets each position to the record's index. A record that is already there keeps its identity. */
export function assignPositions<Item extends Positioned>(records: readonly Item[]): Item[] {
  return records.map((record, position) =>
    record.position === position ? record : { ...record, position },
  );
}

/** `records` is in position order. */
export function getNextPosition(records: readonly Positioned[]): number {
  return (records.at(-1)?.position ?? -1) + 1;
}
