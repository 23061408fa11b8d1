import { KEYWORD_LANGUAGES, RECORD_SEPARATOR, TERM_SEPARATOR, type KeywordLanguage } from './emoji';

const KEYWORD_LOADERS: Readonly<Record<KeywordLanguage, () => { records: string }>> = {
  en: () => require('@/generated/emoji/keywords/en.json'),
  es: () => require('@/generated/emoji/keywords/es.json'),
  pt: () => require('@/generated/emoji/keywords/pt.json'),
  fr: () => require('@/generated/emoji/keywords/fr.json'),
  de: () => require('@/generated/emoji/keywords/de.json'),
  ru: () => require('@/generated/emoji/keywords/ru.json'),
  ar: () => require('@/generated/emoji/keywords/ar.json'),
  hi: () => require('@/generated/emoji/keywords/hi.json'),
  id: () => require('@/generated/emoji/keywords/id.json'),
  ja: () => require('@/generated/emoji/keywords/ja.json'),
  zh: () => require('@/generated/emoji/keywords/zh.json'),
};

/** Returns `languageCode` if its keywords are bundled, and English otherwise. */
export function getKeywordLanguage(languageCode: string): KeywordLanguage {
  return KEYWORD_LANGUAGES.find((language) => language === languageCode) ?? 'en';
}

export function loadKeywordRecords(language: KeywordLanguage): string {
  return KEYWORD_LOADERS[language]().records;
}

/** Returns the names of all emoji by `recordIndex`, in `languageCode` or else in English. */
export function getEmojiNames(languageCode: string): string[] {
  return loadKeywordRecords(getKeywordLanguage(languageCode))
    .split(RECORD_SEPARATOR)
    .map((record) => record.slice(0, record.indexOf(TERM_SEPARATOR)));
}
