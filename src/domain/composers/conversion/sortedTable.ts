/**
 * Lines of `key<TAB>value<LF>`, sorted by key. A table is searched in place, so a dictionary needs
 * no parsing and no heap when it loads.
 */
export type SortedTable = string;

export function createSortedTable(valuesByKey: ReadonlyMap<string, string>): SortedTable {
  return [...valuesByKey.keys()]
    .sort()
    .map((key) => `${key}\t${valuesByKey.get(key)}\n`)
    .join('');
}

/** Returns the offset of the first line whose key is not less than `key`. */
function findLowerBound(table: SortedTable, key: string): number {
  let low = 0;
  let high = table.length;
  while (low < high) {
    const lineStart = table.lastIndexOf('\n', ((low + high) >> 1) - 1) + 1;
    if (table.slice(lineStart, lineStart + key.length) < key) {
      low = table.indexOf('\n', lineStart) + 1;
    } else {
      high = lineStart;
    }
  }
  return low;
}

/** Returns the value of `key`, '' if `key` is only a prefix of other keys, and otherwise null. */
export function findTableValue(table: SortedTable, key: string): string | null {
  const lineStart = findLowerBound(table, key);
  if (!table.startsWith(key, lineStart)) return null;
  const keyEnd = lineStart + key.length;
  return table[keyEnd] === '\t' ? table.slice(keyEnd + 1, table.indexOf('\n', keyEnd)) : '';
}

/** Returns every key that starts with `prefix`, with its value. */
export function findTableRows(table: SortedTable, prefix: string): [key: string, value: string][] {
  const lines = table.slice(
    findLowerBound(table, prefix),
    findLowerBound(table, `${prefix}\uffff`),
  );
  return lines
    .split('\n')
    .slice(0, -1)
    .map((line) => line.split('\t') as [string, string]);
}
