export type ComposerId = 'hangul' | 'telex' | 'romaji' | 'pinyin';

export interface Candidate {
  text: string;
  /** The keys that `text` does not consume. They stay in composition. */
  remainingInput: string;
}

/** Pure functions from `input`, the keys typed since the last commit, to text. */
export interface Composer {
  /** If false, the keyboard commits the composition and then types `key` as it is. */
  acceptsKey(input: string, key: string): boolean;
  /** The text shown while composing. */
  getComposingText(input: string): string;
  /** The text committed when the composition ends without a candidate. */
  getCommitText(input: string): string;
  /** Returns the input after one Backspace. */
  deleteLastKey(input: string): string;
  /** Best first. Only conversion composers have it; their space bar picks the first candidate. */
  getCandidates?(input: string, maxCount: number): Candidate[];
  /** True if the composing text only spells sounds, so that punctuation picks the first candidate. */
  readonly requiresConversion?: boolean;
}
