import type { LanguageCode } from '@/constants/languages';

import { shiftRanges, type TextRange } from './textRange';

/** A tab also ends a line here, because it separates table cells and engines drop it. */
const LINE_PATTERN = /[^\n\r\t\v\f\u0085\u2028\u2029]+/g;
/** Indentation, quote markers, a bullet, heading mark or list number, and a checkbox. */
const LINE_PREFIX_PATTERN =
  /^[\s>]*(?:(?:[-+*•◦·–—]|#+|\d{1,2}\.|\(?(?:\d{1,2}|[a-z])\))\s+)?(?:\[[ xX]\]\s+)?/;
/**
 * Full-width terminators need no following space. Closing quotes stay with their sentence. The
 * lookbehind keeps a long run of punctuation from taking quadratic time.
 */
const TERMINATOR_PATTERN =
  /(?<![.!?…।॥؟۔])[.!?…।॥؟۔]+(?:\s»(?!\p{L})|["'“”‘’«»)\]]*)\s+|[。！？]+[”’」』）]*\s*/gu;
const LAST_WORD_PATTERN = /[^\s("'¿¡]*$/;
/** A lower-case letter, or the first kana of a Japanese quoting particle. */
const CONTINUATION_PATTERN = /[\p{Ll}とっ]/u;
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
  const nextCharacter = line.charAt(match.index + match[0].length);
  if (terminator === '.') {
    // Any word can be abbreviated before a number: "No. 5", "Jan. 12".
    if (/\d/.test(nextCharacter)) return false;
    const precedingText = line.slice(
      Math.max(0, match.index - MAX_ABBREVIATION_LENGTH),
      match.index,
    );
    return !isAbbreviation(LAST_WORD_PATTERN.exec(precedingText)?.[0] ?? '', languageCode);
  }
  // A sentence can continue after an ellipsis or a quotation: `"Why?" she asked`.
  const canContinue = /[.…"'“”‘’«»)\]」』]$/.test(terminator);
  return !(canContinue && CONTINUATION_PATTERN.test(nextCharacter));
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
    shiftRanges(findLineSentences(line, languageCode), offset),
  );
}
