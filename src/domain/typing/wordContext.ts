import type { Composer } from '../composers/composer';
import { getLastGrapheme } from '../text/graphemes';

const WORD_START_PATTERN = /^\p{L}[\p{L}\p{M}]*$/u;
/** U+200C is the half space inside Persian words. */
const WORD_CONTINUATION_PATTERN = /^[\p{L}\p{M}\u200c'’]+$/u;
/** A word after anything else is part of a link, an address, a mention, a hashtag or a number. */
const PLAIN_WORD_PATTERN = /^[("“«„¿¡*]*(\p{L}[\p{L}\p{M}\u200c'’]*)$/u;
/** An ellipsis continues the sentence. */
const SENTENCE_START_PATTERN = /(?:\n *|(?:[!?…]|[^.]\.)["”»)]* +)["“«„(¿¡]*$/;
const ABBREVIATION_PATTERN = /\s(?:\p{L}\.){2,} +$/u;
const WORD_AND_SPACE_PATTERN = /[\p{L}\p{M}\p{N})"”»'’%] $/u;

/** Composes an ordinary word, so that a suggestion can replace it. */
export const wordComposer: Composer = {
  acceptsKey: (input, key) =>
    (input === '' ? WORD_START_PATTERN : WORD_CONTINUATION_PATTERN).test(key),
  getComposingText: (input) => input,
  getCommitText: (input) => input,
  deleteLastKey: (input) => input.slice(0, -getLastGrapheme(input).length),
};

export function isSentenceStart(knownText: string): boolean {
  return SENTENCE_START_PATTERN.test(knownText) && !ABBREVIATION_PATTERN.test(knownText);
}

/** True if a second space should end the sentence. */
export function endsWithWordAndSpace(knownText: string): boolean {
  return WORD_AND_SPACE_PATTERN.test(knownText.slice(-3));
}

export interface TypedWord {
  text: string;
  /** False if the field may hold the start of the word, which the keyboard cannot read. */
  isWhole: boolean;
  isSentenceStart: boolean;
}

/** Returns the word that ends at the cursor, or null if there is no word of running text. */
export function getTypedWord(knownText: string): TypedWord | null {
  const tokenStart = Math.max(knownText.lastIndexOf(' '), knownText.lastIndexOf('\n')) + 1;
  const [, text] = PLAIN_WORD_PATTERN.exec(knownText.slice(tokenStart)) ?? [];
  if (text === undefined) return null;
  return {
    text,
    isWhole: tokenStart > 0,
    isSentenceStart: isSentenceStart(knownText.slice(0, -text.length)),
  };
}
