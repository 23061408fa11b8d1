import type { LanguageCode } from '@/constants/languages';

/** The ranges of Thai, kana and Han, which put no spaces between words, for a character class. */
export const UNSPACED_LETTER_RANGES = '\\u0E00-\\u0E7F\\u3040-\\u30FF\\u3400-\\u9FFF';

/** Chinese and Japanese put no space between words or sentences. */
export function getWordSeparator(languageCode: LanguageCode): string {
  return languageCode === 'zh' || languageCode === 'ja' ? '' : ' ';
}
