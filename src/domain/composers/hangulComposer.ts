import { assemble } from 'es-hangul';

import type { Composer } from './composer';

const COMPATIBILITY_JAMO = /^[ㄱ-ㅣ]$/;

function assembleSyllables(input: string): string {
  // `assemble` throws on an empty array.
  return input === '' ? '' : assemble([...input]);
}

export const hangulComposer: Composer = {
  acceptsKey: (_input, key) => COMPATIBILITY_JAMO.test(key),
  getComposingText: assembleSyllables,
  getCommitText: assembleSyllables,
  deleteLastKey: (input) => input.slice(0, -1),
};
