import { toKatakana } from 'wanakana';

import type { Candidate, Composer } from '../composer';
import { selectCandidates } from '../conversion/selectCandidates';
import { convertKana, findKanaWords } from './convertKana';
import { convertFinishedRomaji, convertRomaji } from './convertRomaji';

/** Bounds the time of one lookup. Later kana stay in `remainingInput`. */
const MAX_KANA_COUNT = 32;

function getCandidates(input: string, maxCount: number): Candidate[] {
  if (input === '') return [];
  const kana = convertFinishedRomaji(input);
  const words = [
    ...convertKana(kana.slice(0, MAX_KANA_COUNT)).slice(0, 3),
    { text: kana, endIndex: kana.length },
    { text: toKatakana(kana), endIndex: kana.length },
    ...findKanaWords(kana, 0, maxCount).sort((first, second) => second.endIndex - first.endIndex),
  ];
  return selectCandidates(
    words.map(({ text, endIndex }) => ({ text, remainingInput: kana.slice(endIndex) })),
    maxCount,
  );
}

/** After a Backspace or a partial selection, the input holds kana in place of their keys. */
export const romajiComposer: Composer = {
  acceptsKey: (_input, key) => /^[a-zー]$/i.test(key),
  getComposingText: convertRomaji,
  getCommitText: convertFinishedRomaji,
  deleteLastKey: (input) => convertRomaji(input).slice(0, -1),
  getCandidates,
};
