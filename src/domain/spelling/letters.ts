export const APOSTROPHE = "'";

/** Letters that people type as another letter and that have no Unicode decomposition. */
// prettier-ignore
const BASE_LETTERS: Record<string, string> = {
  ß: 's', æ: 'a', ø: 'o', œ: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ', ґ: 'г', ة: 'ه', ى: 'ي',
  ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ',
};

const VOWELS = 'aeiouyаеиоуыэюяієαεηιουω';

/** Letters that spell the same sound in many words. */
const CONFUSED_LETTERS = ['ae', 'ao', 'ei', 'iy', 'ck', 'cs', 'sz', 'fv', 'mn', 'uw', 'ао', 'еи'];

/** Consonants that sound alike, and are confused less often. */
// prettier-ignore
const SIMILAR_CONSONANTS = [
  'cz', 'ckq', 'csx', 'cst', 'gj', 'gk', 'gq', 'bp', 'bv', 'vw', 'dt', 'lr',
  'бп', 'вф', 'гк', 'дт', 'жшщ', 'зс', 'ьъ',
];

/** Returns the lowercase `text` without its diacritics. */
export function stripDiacritics(text: string): string {
  return text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[^a-z]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Returns the lowercase `word` as it is typed in a hurry: no diacritics and no apostrophes. */
export function getBareSpelling(word: string): string {
  return stripDiacritics(word).replaceAll(APOSTROPHE, '');
}

export function isVowel(baseLetter: string): boolean {
  return baseLetter !== '' && VOWELS.includes(baseLetter);
}

function shareGroup(groups: readonly string[], firstLetter: string, secondLetter: string): boolean {
  return groups.some((group) => group.includes(firstLetter) && group.includes(secondLetter));
}

export function areOftenConfused(firstLetter: string, secondLetter: string): boolean {
  return shareGroup(CONFUSED_LETTERS, firstLetter, secondLetter);
}

export function areSimilarConsonants(firstLetter: string, secondLetter: string): boolean {
  return shareGroup(SIMILAR_CONSONANTS, firstLetter, secondLetter);
}
