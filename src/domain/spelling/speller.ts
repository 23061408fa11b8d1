export const SUGGESTION_COUNT = 3;

export interface SpellingResult {
  /** At most `SUGGESTION_COUNT`, best first, in the typed casing. May include the typed word itself. */
  suggestions: string[];
  /** The word that a space or punctuation should substitute, or null if none is certain. */
  autocorrection: string | null;
}

export interface Speller {
  /** `isSentenceStart` tells a capitalized first word, which is corrected, from a name. */
  checkWord(word: string, context: { isSentenceStart: boolean }): SpellingResult;
}
