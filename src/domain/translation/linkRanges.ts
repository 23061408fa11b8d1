import { LinkifyIt } from 'linkify-it';

import { UNSPACED_LETTER_RANGES } from '@/domain/text/wordSpacing';

import { findMatchRanges, shiftRanges, type TextRange } from './textRange';

/** Whitespace, the zero-width space and full-width punctuation. */
const DELIMITERS = '\\s\\u200B\\u3001-\\u3003\\u3008-\\u3011！（），：；？';
/** Prose in these scripts follows a link without a space, as Korean particles also do. */
const ATTACHED_LETTERS = `${UNSPACED_LETTER_RANGES}\\uAC00-\\uD7A3`;

/** Includes `ATTACHED_LETTERS` only from the start of a URL component, as in /東京 or /2020年. */
const WORD_PATTERN = new RegExp(
  `[^${DELIMITERS}${ATTACHED_LETTERS}]+(?:(?<=[/=#_(.-][A-Z\\d]{0,4})[^${DELIMITERS}]+)?`,
  'g',
);
/** Only a word with an inner period or colon reaches the much slower link patterns. */
const INNER_PUNCTUATION_PATTERN = /.[.:]./;

/** The forms that linkify-it rejects. */
const OTHER_LINK_PATTERNS: readonly RegExp[] = [
  // Any scheme, and any top-level domain after "www.".
  /\b(?:[a-z][a-z\d+]{0,31}:\/\/|www\.)[!-~]*[\w/=#]/gi,
  // Any top-level domain, or an IP address, before a path.
  /(?<![\w.-])(?:(?:[\w-]+\.)+[a-z]{2,}|(?:\d+\.){3}\d+)(?::\d+)?\/[!-~]*[\w/=#]/gi,
  // An e-mail address with letters outside ASCII.
  /(?<![\p{L}\p{M}\w.+-])[\p{L}\p{M}\w.+-]+@[\p{L}\p{M}\w-]+(?:\.[\p{L}\p{M}\w-]+)+/gu,
];

/** Common top-level domains that the default list of linkify-it lacks. */
// prettier-ignore
const EXTRA_TOP_LEVEL_DOMAINS = [
  'app', 'blog', 'chat', 'cloud', 'club', 'dev', 'link', 'live', 'news', 'online', 'page', 'site',
  'social', 'store', 'tech', 'wiki', 'xyz',
];

const linkify = new LinkifyIt({ fuzzyLink: true }).tlds(EXTRA_TOP_LEVEL_DOMAINS, true);

function findWordLinks(word: string): TextRange[] {
  return [
    ...OTHER_LINK_PATTERNS.flatMap((pattern) => findMatchRanges(word, pattern)),
    ...(linkify.match(word) ?? []).map((link) => ({ start: link.index, end: link.lastIndex })),
  ];
}

/** Returns the ranges of URLs and e-mail addresses. They can overlap and are in no order. */
export function findLinkRanges(text: string): TextRange[] {
  return [...text.matchAll(WORD_PATTERN)]
    .filter((match) => INNER_PUNCTUATION_PATTERN.test(match[0]))
    .flatMap((match) => shiftRanges(findWordLinks(match[0]), match.index));
}
