export interface TextSlice {
  text: string;
  /**
   * The offset of `text` in the whole box. After the cursor it counts back from the end and is
   * negative, so that an edit at the cursor changes no slice's offset.
   */
  start: number;
}

const CHUNK_LENGTH = 80;
/** Chinese and Japanese have no spaces, so each of their characters counts as a word. */
const WORD_END_PATTERN = /[\s\u3000-\u9fff]/g;
const WORD_PATTERN = /(?:[\u3000-\u9fff]|[^\s\u3000-\u9fff]+)\s*|\s+/g;

/**
 * Splits at the first word end after each multiple of `CHUNK_LENGTH`. An edit or a cursor step
 * therefore changes only the chunks beside the cursor, and only those re-render.
 */
export function splitIntoChunks({ text, start }: TextSlice): TextSlice[] {
  const chunks: TextSlice[] = [];
  let offset = 0;
  while (offset < text.length) {
    const nextMultiple = (Math.floor((start + offset) / CHUNK_LENGTH) + 1) * CHUNK_LENGTH;
    WORD_END_PATTERN.lastIndex = nextMultiple - start;
    const end = WORD_END_PATTERN.test(text) ? WORD_END_PATTERN.lastIndex : text.length;
    chunks.push({ text: text.slice(offset, end), start: start + offset });
    offset = end;
  }
  return chunks;
}

/** Each word keeps the spaces after it. */
export function splitIntoWords({ text, start }: TextSlice): TextSlice[] {
  return [...text.matchAll(WORD_PATTERN)].map((match) => ({
    text: match[0],
    start: start + match.index,
  }));
}
