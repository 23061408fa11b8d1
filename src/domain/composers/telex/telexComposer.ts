import type { Composer } from '../composer';
import { applyTelexKey, TONE_MARKS, type TelexState } from './applyTelexKey';
import { getToneIndex, isValidSyllable } from './vietnameseSyllable';

/** No syllable needs this many keys. The limit bounds the work for each key. */
const MAX_INPUT_LENGTH = 24;
const VOWEL_MARK = /[ăâêôơư]/;
/** Before another letter, a horn on either vowel of uo stands for both. */
const SINGLE_HORN_PAIR = /(?:ưo|(?<!q)uơ)(?=.)/;
/** A syllable that ends in a stop consonant takes only the acute accent or the dot below. */
const STOP_CODA = /(?:[ckpt]|ch)$/;
const NON_STOP_TONE_MARK = /[\u0300\u0303\u0309]/;
const MARK_KEYS: Readonly<Record<string, string>> = {
  ă: 'w',
  â: 'a',
  đ: 'd',
  ê: 'e',
  ô: 'o',
  ơ: 'w',
  ư: 'w',
};

function composeWord(input: string): string {
  const lowerCaseInput = input.toLowerCase();
  const capitalFlags: boolean[] = [];
  let state: TelexState = { letters: '', toneMark: '' };
  [...lowerCaseInput].forEach((key, keyIndex) => {
    state = applyTelexKey(state, key, lowerCaseInput.slice(0, keyIndex));
    if (state.letters.length > capitalFlags.length) capitalFlags.push(input[keyIndex] !== key);
  });

  const letters = state.letters.replace(SINGLE_HORN_PAIR, 'ươ');
  const hasMarks = state.toneMark !== '' || VOWEL_MARK.test(letters);
  const hasInvalidTone = STOP_CODA.test(letters) && NON_STOP_TONE_MARK.test(state.toneMark);
  // A foreign word such as "google" or "text" keeps the keys that were read as marks.
  if (hasInvalidTone || (hasMarks && !isValidSyllable(letters))) return input;

  const toneIndex = getToneIndex(letters);
  return [...letters]
    .map((letter, index) => (capitalFlags[index] ? letter.toUpperCase() : letter))
    .map((letter, index) => (index === toneIndex ? letter + state.toneMark : letter))
    .join('')
    .normalize('NFC');
}

/** Returns an input that composes to `word`. */
function convertWordToKeys(word: string): string {
  const decomposedWord = word.normalize('NFD');
  const [toneKey = '', toneMark = ''] =
    Object.entries(TONE_MARKS).find(([, mark]) => decomposedWord.includes(mark)) ?? [];
  let input = '';
  [...decomposedWord.replace(toneMark, '').normalize('NFC')].forEach((letter) => {
    const baseKey = letter.normalize('NFD').charAt(0).replace('đ', 'd').replace('Đ', 'D');
    const markKey = MARK_KEYS[letter.toLowerCase()];
    // A plain letter that would be read as a mark is typed twice, which undoes the mark.
    const isLiteral = composeWord(input + baseKey) === composeWord(input) + baseKey;
    input += baseKey + (markKey ?? (isLiteral ? '' : baseKey));
  });
  return input + toneKey;
}

export const telexComposer: Composer = {
  acceptsKey: (input, key) => input.length < MAX_INPUT_LENGTH && /^[a-z]$/i.test(key),
  getComposingText: composeWord,
  getCommitText: composeWord,
  // Backspace removes the last visible letter with its marks, as in any other text.
  deleteLastKey: (input) => convertWordToKeys(composeWord(input).slice(0, -1)),
};
