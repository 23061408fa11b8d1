// prettier-ignore
export const LANGUAGE_CODES = [
  'af', 'sq', 'ar', 'be', 'bg', 'bn', 'ca', 'zh', 'hr', 'cs', 'da', 'nl', 'en', 'eo', 'et',
  'fi', 'fr', 'gl', 'ka', 'de', 'el', 'gu', 'ht', 'he', 'hi', 'hu', 'is', 'id', 'ga', 'it',
  'ja', 'kn', 'ko', 'lt', 'lv', 'mk', 'mr', 'ms', 'mt', 'no', 'fa', 'pl', 'pt', 'ro', 'ru',
  'sk', 'sl', 'es', 'sv', 'sw', 'tl', 'ta', 'te', 'th', 'tr', 'uk', 'ur', 'vi', 'cy',
] as const;

export type LanguageCode = (typeof LANGUAGE_CODES)[number];

/** `auto` identifies the language of each text. */
export type SourceLanguage = LanguageCode | 'auto';

/** The engine ships with this language, so it is never downloaded or deleted. */
export const BUILT_IN_LANGUAGE = 'en' satisfies LanguageCode;

export const RIGHT_TO_LEFT_LANGUAGES: readonly LanguageCode[] = ['ar', 'fa', 'he', 'ur'];

/** The languages that have a string catalog in `src/locales`. */
// prettier-ignore
export const UI_LANGUAGES = [
  'en', 'es', 'pt', 'fr', 'de', 'ru', 'ar', 'hi', 'id', 'ja', 'zh',
] as const satisfies readonly LanguageCode[];

export type UiLanguage = (typeof UI_LANGUAGES)[number];
