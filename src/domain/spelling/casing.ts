export type Casing = 'lowercase' | 'capitalized' | 'uppercase' | 'mixed';

/** A single capital letter counts as capitalized, since it usually starts a longer word. */
export function detectCasing(word: string, locale: string): Casing {
  const lowercaseWord = word.toLocaleLowerCase(locale);
  if (word === lowercaseWord) return 'lowercase';
  if (word.slice(1) === lowercaseWord.slice(1)) return 'capitalized';
  return word === word.toLocaleUpperCase(locale) ? 'uppercase' : 'mixed';
}

export function capitalizeWord(word: string, locale: string): string {
  return word.charAt(0).toLocaleUpperCase(locale) + word.slice(1);
}

/** Adds the capitals of `casing` to `word`, which keeps those that it already has. */
export function applyCasing(word: string, casing: Casing, locale: string): string {
  if (casing === 'uppercase') return word.toLocaleUpperCase(locale);
  return casing === 'capitalized' ? capitalizeWord(word, locale) : word;
}
