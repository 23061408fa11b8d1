export interface TextSlice {
  text: string;
  /** The offset of `text` in the whole box. */
  start: number;
}

const MIN_CHUNK_LENGTH = 80;
/** Chinese and Japanese have no spaces, so each of their characters counts as a word. */
const WORD_END_PATTERN = /[\s\u3000-\u9fff]/g;
const WORD_PATTERN = /(?:[\u3000-\u9fff]|[^\s\u3000-\u9fff]+)\s*|\s+/g;

/** Splits at word ends. Typing at the end changes only the last chunk, so only it re-renders. */
export function splitIntoChunks({ text, start }: TextSlice): TextSlice[] {
  const chunks: TextSlice[] = [];
  let offset = 0;
  while (offset < text.length) {
    WORD_END_PATTERN.lastIndex = offset + MIN_CHUNK_LENGTH;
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
