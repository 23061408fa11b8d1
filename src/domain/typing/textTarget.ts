import type { CapsMode } from './field';

/** The number of UTF-16 code units that `getKnownText` covers at most. */
export const KNOWN_TEXT_LENGTH = 64;

/** Precedes the first character in `getKnownText`, so that the start reads as a line start. */
export const START_OF_TEXT = '\n';

/** Something that keys type into: the host field or one of the keyboard's own boxes. */
export interface TextTarget {
  /** Replaces the composing text, if there is any, with `text`. */
  commitText(text: string): void;
  setComposingText(text: string): void;
  finishComposingText(): void;
  /** Deletes one grapheme. There must be no composing text. */
  deleteBackward(): void;
  /** Replaces `length` UTF-16 code units of `getKnownText`. There must be no composing text. */
  replaceBeforeCursor(length: number, text: string): void;
  /** Moves by `stepCount` graphemes on screen: left if negative, right if positive. */
  moveCursor(stepCount: number): void;
  /**
   * The text before the cursor, composing text included, as far as it is known. The host field is
   * never read, so there it is only what the keyboard has typed since the cursor last moved.
   */
  getKnownText(): string;
  /** The UTF-16 code unit after the cursor. It is `''` at the end, and always in the host field. */
  getNextCharacter(): string;
  /** A box answers at once, the host field later. */
  requestCapsMode(onAnswer: (capsMode: CapsMode) => void): void;
}
