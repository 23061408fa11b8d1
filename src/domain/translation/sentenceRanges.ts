import type { LanguageCode } from '@/constants/languages';

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

const LINE_PATTERN = /[^\n\r\v\f\u0085\u2028\u2029]+/g;
/** Indentation, quote markers, and a bullet or list number. */
const LINE_PREFIX_PATTERN = /^[\s>]*(?:(?:[-*•–]|\d{1,2}[.)])\s+)?/;
/**
 * Full-width terminators need no following space. Closing quotes stay with their sentence. The
 * lookbehind keeps a long run of punctuation from taking quadratic time.
 */
const TERMINATOR_PATTERN = /(?<![.!?…।॥؟۔])[.!?…।॥؟۔]+["'”’»)\]]*\s+|[。！？]+[”’」』）]*\s*/g;
const LAST_WORD_PATTERN = /[^\s("'¿¡]*$/;
const LOWERCASE_PATTERN = /\p{Ll}/u;
/** An initial ("J"), or a dotted abbreviation ("e.g", "p.m"). */
const INITIALS_PATTERN = /^(?:\p{L}{1,2}\.)*[\p{Lu}\p{Ll}]$/u;

/** Longer than any abbreviation, and bounds the search for the word before a period. */
const MAX_ABBREVIATION_LENGTH = 12;

// prettier-ignore
const ABBREVIATIONS = new Set([
  'approx', 'apt', 'av', 'ave', 'bzw', 'ca', 'dr', 'dra', 'ej', 'etc', 'evtl', 'ggf', 'hr', 'inc',
  'jr', 'ltd', 'mlle', 'mme', 'mr', 'mrs', 'ms', 'mt', 'nr', 'prof', 'sig', 'sr', 'sra', 'srta',
  'st', 'str', 'tel', 'ud', 'uds', 'usw', 'vs', 'др', 'руб', 'ул', 'डॉ',
]);

/** Languages that write an ordinal number with a period, as in "am 3. Mai". */
// prettier-ignore
const ORDINAL_PERIOD_LANGUAGES: readonly LanguageCode[] = [
  'cs', 'da', 'de', 'et', 'fi', 'hr', 'hu', 'is', 'lv', 'no', 'pl', 'sk', 'sl', 'tr',
];

function isAbbreviation(word: string, languageCode: LanguageCode): boolean {
  if (/^\d+$/.test(word)) return ORDINAL_PERIOD_LANGUAGES.includes(languageCode);
  return INITIALS_PATTERN.test(word) || ABBREVIATIONS.has(word.toLowerCase());
}

/** A missed boundary only makes a request longer; a false one damages the translation. */
function isSentenceEnd(line: string, match: RegExpExecArray, languageCode: LanguageCode): boolean {
  const terminator = match[0].trimEnd();
  if (terminator === '.') {
    const precedingText = line.slice(
      Math.max(0, match.index - MAX_ABBREVIATION_LENGTH),
      match.index,
    );
    return !isAbbreviation(LAST_WORD_PATTERN.exec(precedingText)?.[0] ?? '', languageCode);
  }
  // A sentence can continue after an ellipsis or a quotation: `"Why?" she asked`.
  const canContinue = /[.…"'”’»)\]]$/.test(terminator);
  return !(canContinue && LOWERCASE_PATTERN.test(line.charAt(match.index + match[0].length)));
}

function findLineSentences(line: string, languageCode: LanguageCode): TextRange[] {
  const ranges: TextRange[] = [];
  let start = LINE_PREFIX_PATTERN.exec(line)?.[0].length ?? 0;
  for (const match of line.matchAll(TERMINATOR_PATTERN)) {
    if (match.index < start || !isSentenceEnd(line, match, languageCode)) continue;
    ranges.push({ start, end: match.index + match[0].trimEnd().length });
    start = match.index + match[0].length;
  }
  const end = line.trimEnd().length;
  return start < end ? [...ranges, { start, end }] : ranges;
}

/** The ranges exclude line breaks, list markers and the whitespace around each sentence. */
export function findSentenceRanges(text: string, languageCode: LanguageCode): TextRange[] {
  return [...text.matchAll(LINE_PATTERN)].flatMap(({ 0: line, index: offset }) =>
    findLineSentences(line, languageCode).map(({ start, end }) => ({
      start: offset + start,
      end: offset + end,
    })),
  );
}
