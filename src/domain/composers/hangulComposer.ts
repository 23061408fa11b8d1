import { assemble } from 'es-hangul';

import type { Composer } from './composer';

const COMPATIBILITY_JAMO = /^[ㄱ-ㅣ]$/;
const COMPOUND_VOWEL = 'ㅗ[ㅏㅐㅣ]|ㅜ[ㅓㅔㅣ]|ㅡㅣ';
/** `assemble` throws if a consonant follows a compound vowel that has no initial consonant. */
const BARE_VOWEL_OR_SYLLABLES = new RegExp(
  `${COMPOUND_VOWEL}|(?:[ㄱ-ㅎ]+(?:${COMPOUND_VOWEL}|[ㅏ-ㅣ])?)+`,
  'g',
);

function assembleSyllables(input: string): string {
  return input.replace(BARE_VOWEL_OR_SYLLABLES, (jamo) => assemble([...jamo]));
}

export const hangulComposer: Composer = {
  acceptsKey: (_input, key) => COMPATIBILITY_JAMO.test(key),
  getComposingText: assembleSyllables,
  getCommitText: assembleSyllables,
  deleteLastKey: (input) => input.slice(0, -1),
};
