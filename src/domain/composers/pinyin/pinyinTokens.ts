import dictionary from '@/generated/composers/pinyin.json';

/** A syllable of the input, or the first letters of one. */
export interface PinyinToken {
  letters: string;
  isComplete: boolean;
  /** The index after the token and any apostrophes that follow it. */
  endIndex: number;
}

const MAX_SYLLABLE_LENGTH = 6;
const SYLLABLES: ReadonlySet<string> = new Set(dictionary.syllables);
const SYLLABLE_PREFIXES: ReadonlySet<string> = new Set(
  dictionary.syllables.flatMap((syllable) =>
    [...syllable].map((_, index) => syllable.slice(0, index + 1)),
  ),
);

/** Maps the spellings of ü to the dictionary's, which has v only in lv and nv. */
function normalizeUmlaut(letters: string): string {
  return letters.replace(/^([jqxy])v/, '$1u').replace(/^([ln])ve$/, '$1ue');
}

function findTokensAt(input: string, startIndex: number): PinyinToken[] {
  const tokens: PinyinToken[] = [];
  const lastEnd = Math.min(input.length, startIndex + MAX_SYLLABLE_LENGTH);
  for (let end = startIndex + 1; end <= lastEnd; end += 1) {
    const typedLetters = input.slice(startIndex, end);
    const letters = typedLetters.includes('v') ? normalizeUmlaut(typedLetters) : typedLetters;
    if (!SYLLABLE_PREFIXES.has(letters)) break;
    let endIndex = end;
    while (input[endIndex] === "'") endIndex += 1;
    tokens.unshift({ letters, isComplete: SYLLABLES.has(letters), endIndex });
  }
  return tokens;
}

/**
 * Returns the tokens that start at each index of the lower-case `input`, longest first. It keeps
 * every segmentation with the fewest incomplete syllables, so `xian` yields both xian and xi'an.
 */
export function tokenizePinyin(input: string): PinyinToken[][] {
  const tokensByIndex: PinyinToken[][] = new Array(input.length);
  const penalties = new Array<number>(input.length + 1).fill(0);
  const getPenalty = (token: PinyinToken): number =>
    (token.isComplete ? 0 : 1) + (penalties[token.endIndex] ?? 0);
  for (let index = input.length - 1; index >= 0; index -= 1) {
    const tokens = findTokensAt(input, index);
    // A letter that starts no syllable, such as i, outweighs any number of incomplete ones.
    const deadEndPenalty = input.length * (input.length - index + 1);
    const lowestPenalty = Math.min(deadEndPenalty, ...tokens.map(getPenalty));
    penalties[index] = lowestPenalty;
    tokensByIndex[index] = tokens.filter((token) => getPenalty(token) === lowestPenalty);
  }
  return tokensByIndex;
}
