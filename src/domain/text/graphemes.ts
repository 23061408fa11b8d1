import { collectGraphemes, countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export { countGraphemes };

/** Above the longest emoji sequence (15 UTF-16 code units) and any natural cluster. */
const MAX_GRAPHEME_CODE_UNITS = 32;

/** Stops at `maxLength`, so the time does not depend on the size of `text`. */
export function exceedsLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return false;
  if (text.length > maxLength * MAX_GRAPHEME_CODE_UNITS) return true;

  let length = 0;
  for (const grapheme of splitGraphemes(text)) {
    // Normalizing and drawing a run of combining marks takes quadratic time, so it counts in full.
    length += grapheme.length > MAX_GRAPHEME_CODE_UNITS ? grapheme.length : 1;
    if (length > maxLength) return true;
  }
  return false;
}

/** Returns the last grapheme of `text`, or `''` if `text` is empty. */
export function getLastGrapheme(text: string): string {
  // Flags pair up from the left. The limit is a whole number of flags, so none is cut in half.
  return collectGraphemes(text.slice(-MAX_GRAPHEME_CODE_UNITS)).at(-1) ?? '';
}
