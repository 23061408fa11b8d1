/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** `pattern` must have the global flag. */
export function findMatchRanges(text: string, pattern: RegExp): TextRange[] {
  return Array.from(text.matchAll(pattern), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

export function shiftRanges(ranges: TextRange[], offset: number): TextRange[] {
  return ranges.map(({ start, end }) => ({ start: start + offset, end: end + offset }));
}
