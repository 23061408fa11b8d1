import { isValidSyllable, parseSyllable } from './vietnameseSyllable';

export interface TelexState {
  /** In lower case, with vowel marks and without the tone. */
  letters: string;
  /** A combining character, or empty for the level tone. */
  toneMark: string;
}

export const TONE_MARKS: Readonly<Record<string, string>> = {
  f: '\u0300',
  s: '\u0301',
  x: '\u0303',
  r: '\u0309',
  j: '\u0323',
};

/** For each mark key, the replacements in the nucleus. The first valid one applies. */
const VOWEL_RULES: Readonly<Record<string, readonly (readonly [RegExp, string])[]>> = {
  a: [[/[aă]/, 'â']],
  e: [[/e/, 'ê']],
  o: [
    [/ươ/, 'uô'],
    [/[oơ]/, 'ô'],
  ],
  w: [
    [/[uư][oô]|uơ/, 'ươ'],
    [/[aâ]/, 'ă'],
    [/[oô]/, 'ơ'],
    [/u/, 'ư'],
  ],
};

/** For each mark key, the letters that it produces. Repeating the key removes their marks. */
const MARKED_LETTERS: Readonly<Record<string, RegExp>> = {
  a: /â/g,
  d: /đ/g,
  e: /ê/g,
  o: /ô/g,
  w: /[ăơư]/g,
};

/** The only open syllables in which u has no horn before ơ, as in thuở and huơ. */
const HORNLESS_U_SYLLABLE = /^([kt]?h)u[oô]$/;

function removeMark(letter: string): string {
  return letter === 'đ' ? 'd' : letter.normalize('NFD').charAt(0);
}

/** Returns `letters` with the mark of `key`, or null if no letter can take that mark. */
function addMark(letters: string, key: string): string | null {
  if (key === 'd') return letters.startsWith('d') ? `đ${letters.slice(1)}` : null;
  if (key === 'w' && HORNLESS_U_SYLLABLE.test(letters)) return `${letters.slice(0, -1)}ơ`;
  const { onset, nucleus, coda } = parseSyllable(letters);
  if (key === 'w' && nucleus === '' && !onset.startsWith('q')) return `${letters}ư`;
  const markedForms = (VOWEL_RULES[key] ?? []).map(
    ([pattern, replacement]) => onset + nucleus.replace(pattern, replacement) + coda,
  );
  return markedForms.find((form) => form !== letters && isValidSyllable(form)) ?? null;
}

function applyLetterKey(letters: string, key: string, previousKeys: string): string {
  const markedLetters = addMark(letters, key);
  if (markedLetters !== null) return markedLetters;
  // A w that typed ư by itself leaves no u behind when it is repeated.
  if (key === 'w' && letters.endsWith('ư') && !previousKeys.includes('u')) {
    return `${letters.slice(0, -1)}w`;
  }
  const markedLetter = MARKED_LETTERS[key];
  return (markedLetter ? letters.replace(markedLetter, removeMark) : letters) + key;
}

/** Returns the state after the lower-case `key`. Keys are literal once the word is not Vietnamese. */
export function applyTelexKey(state: TelexState, key: string, previousKeys: string): TelexState {
  const { letters, toneMark } = state;
  if (!isValidSyllable(letters)) return { letters: letters + key, toneMark };
  if (key === 'z' && toneMark !== '') return { letters, toneMark: '' };
  const keyToneMark = TONE_MARKS[key];
  if (keyToneMark !== undefined && parseSyllable(letters).nucleus !== '') {
    return keyToneMark === toneMark
      ? { letters: letters + key, toneMark: '' }
      : { letters, toneMark: keyToneMark };
  }
  return { letters: applyLetterKey(letters, key, previousKeys), toneMark };
}
