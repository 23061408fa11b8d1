import { convertToAsciiDigits } from './digits';

/**
 * Matches `{0}` and its localized forms (spaces, full-width braces, the digits of any script).
 * The format has no letters for an engine to re-case, translate or transliterate.
 */
export const PLACEHOLDER_PATTERN = /[{｛]\s*(\p{Nd}+)\s*[}｝]/gu;

const BRACE_PATTERN = /[{}｛｝]/g;
const WORD_START_PATTERN = /^[\p{L}\p{N}]/u;
const WORD_END_PATTERN = /[\p{L}\p{M}\p{N}]$/u;
/** A span can hold several items, such as an emoji and a mention, so each end has its own pattern. */
const LEADING_TOKEN_PATTERN = /^[\p{L}\p{N}_@#＠＃]/u;
const TRAILING_TOKEN_PATTERN = /(?:^|\s)[\p{L}\p{N}_@#＠＃]\S*$/u;

/** Prose interleaved with protected text: `pieces[0] + spans[0] + pieces[1] + …`. */
export interface Template {
  /** Has one more element than `spans`. */
  pieces: string[];
  spans: string[];
}

export function insertPlaceholders({ pieces }: Template): string {
  return pieces.map((piece, index) => (index === 0 ? piece : `{${index - 1}}${piece}`)).join('');
}

function countBraces(pieces: string[]): number {
  return pieces.join('').match(BRACE_PATTERN)?.length ?? 0;
}

/** Returns null unless `translatedText` has each placeholder of `source` intact, exactly once. */
export function parsePlaceholders(translatedText: string, source: Template): Template | null {
  if (source.spans.length === 0) return { pieces: [translatedText], spans: [] };

  // `split` puts the captured placeholder numbers at the odd indexes.
  const parts = translatedText.split(PLACEHOLDER_PATTERN);
  const pieces = parts.filter((_, index) => index % 2 === 0);
  const spanIndexes = parts
    .filter((_, index) => index % 2 === 1)
    .map((digits) => Number(convertToAsciiDigits(digits)));
  const spans = [...new Set(spanIndexes)].flatMap((spanIndex) => source.spans[spanIndex] ?? []);

  const isIntact =
    spanIndexes.length === source.spans.length &&
    spans.length === source.spans.length &&
    countBraces(pieces) === countBraces(source.pieces);
  return isIntact ? { pieces, spans } : null;
}

function endsWithWord(text: string): boolean {
  return WORD_END_PATTERN.test(text.slice(-2));
}

/**
 * Joins a translated template. An engine can drop the spaces around a placeholder, and a link or
 * mention that touches a word becomes a different link or mention, so those spaces are restored.
 */
export function renderTemplate({ pieces, spans }: Template): string {
  let text = pieces[0] ?? '';
  spans.forEach((span, index) => {
    const nextPiece = pieces[index + 1] ?? '';
    const hasNextWord = WORD_START_PATTERN.test(nextPiece || (spans[index + 1] ?? ''));
    const leadingSpace = LEADING_TOKEN_PATTERN.test(span) && endsWithWord(text) ? ' ' : '';
    const trailingSpace = hasNextWord && TRAILING_TOKEN_PATTERN.test(span) ? ' ' : '';
    text += leadingSpace + span + trailingSpace + nextPiece;
  });
  return text;
}
