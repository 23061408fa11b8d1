export interface Syllable {
  onset: string;
  nucleus: string;
  coda: string;
}

/** The u of qu, and the i of gi before another vowel, belong to the onset. */
const SYLLABLE_PARTS = /^(qu|gi(?=[aăâeêoôơuư])|[^aăâeêioôơuưy]*)([aăâeêioôơuưy]*)(.*)$/;
/** Includes z and the final k, which chat spelling (zậy) and place names (Đắk Lắk) use. */
const ONSET = /^(?:[bcdđghklmnpqrstvxz]|[cgknpt]h|gi|kr|ngh?|qu|tr)?$/;
const CODA = /^(?:[ckmnpt]|ch|n[gh])?$/;
/** Every vowel cluster, including the forms that it has before all its marks are typed. */
const NUCLEUS =
  /^(?:[aăâeêioôơuưy]|[aâ][uy]|a[io]|eo|[eê]u|i[au]|[iy][eê]u?|o[aăeo]|[oôơ]i|oa[ioy]|oeo|[uư][aiu]|u[âeêy]|u[aâ]y|[uư][oơ][iu]?|uôi?|uy[aeêu])?$/;
const MARKED_VOWEL = /[ăâêôơư][^ăâêôơư]*$/;

/** Splits `letters`, which are in lower case and have no tone mark. */
export function parseSyllable(letters: string): Syllable {
  const [, onset = '', nucleus = '', coda = ''] = SYLLABLE_PARTS.exec(letters) ?? [];
  return { onset, nucleus, coda };
}

/** Whether `letters` are a Vietnamese syllable or the start of one. */
export function isValidSyllable(letters: string): boolean {
  const { onset, nucleus, coda } = parseSyllable(letters);
  return ONSET.test(onset) && NUCLEUS.test(nucleus) && CODA.test(coda);
}

/** Returns the index of the letter that carries the tone, in the traditional style (hòa, thúy). */
export function getToneIndex(letters: string): number {
  const { onset, nucleus, coda } = parseSyllable(letters);
  const markedIndex = nucleus.search(MARKED_VOWEL);
  if (markedIndex >= 0) return onset.length + markedIndex;
  const distanceFromEnd = coda === '' && nucleus.length > 1 ? 2 : 1;
  return onset.length + nucleus.length - distanceFromEnd;
}
