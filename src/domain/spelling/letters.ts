export const APOSTROPHE = "'";

/** Letters that people type as another letter and that have no Unicode decomposition. */
// prettier-ignore
const BASE_LETTERS: Record<string, string> = {
  ß: 's', æ: 'a', ø: 'o', œ: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ', ґ: 'г', ة: 'ه', ى: 'ي',
  ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ',
};

const VOWELS = 'aeiouyаеиоуыэюяієαεηιουω';

/** Consonants that sound alike, and so are confused in spelling. */
// prettier-ignore
const SIMILAR_CONSONANTS = [
  'csz', 'ckq', 'sx', 'cx', 'cst', 'gj', 'gk', 'gq', 'bp', 'bv', 'fv', 'vw', 'uw', 'dt', 'mn', 'lr',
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

export function areSimilarConsonants(firstLetter: string, secondLetter: string): boolean {
  return SIMILAR_CONSONANTS.some(
    (group) => group.includes(firstLetter) && group.includes(secondLetter),
  );
}
