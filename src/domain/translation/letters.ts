import type { LanguageCode } from '@/constants/languages';

const LETTER_PATTERN = /\p{L}/u;
/** "ß" is excluded because German text in capitals often keeps it. */
const NON_CAPITAL_LETTER_PATTERN = /(?!ß)[\p{Ll}\p{Lo}]/u;
const TWO_CAPITALS_PATTERN = /\p{Lu}\P{Lu}*\p{Lu}/u;
const ENGLISH_PRONOUN_PATTERN = /(?<=\s)i(?![\p{L}\p{N}])/gu;

export function hasLetters(text: string): boolean {
  return LETTER_PATTERN.test(text);
}

/** A single capital, such as "I", is ordinary sentence case. */
export function isAllCapitals(text: string): boolean {
  return !NON_CAPITAL_LETTER_PATTERN.test(text) && TWO_CAPITALS_PATTERN.test(text);
}

export function convertToSentenceCase(text: string, languageCode: LanguageCode): string {
  const sentence = text
    .toLocaleLowerCase(languageCode)
    .replace(LETTER_PATTERN, (letter) => letter.toLocaleUpperCase(languageCode));
  return languageCode === 'en' ? sentence.replace(ENGLISH_PRONOUN_PATTERN, 'I') : sentence;
}
