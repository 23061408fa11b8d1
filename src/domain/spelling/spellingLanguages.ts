import type { LanguageCode } from '@/constants/languages';

// prettier-ignore
export const SUGGESTION_LANGUAGES = [
  'af', 'ar', 'bg', 'ca', 'cs', 'da', 'de', 'el', 'en', 'eo', 'es', 'et', 'fa', 'fi', 'fr', 'he',
  'hu', 'id', 'it', 'lt', 'lv', 'mk', 'nl', 'no', 'pl', 'pt', 'ro', 'ru', 'sk', 'sl', 'sq', 'sv',
  'tr', 'uk',
] as const satisfies readonly LanguageCode[];

export type SuggestionLanguage = (typeof SUGGESTION_LANGUAGES)[number];

/** Their word lists are large enough that an unknown word is rarely a correct one. */
// prettier-ignore
export const AUTOCORRECT_LANGUAGES = [
  'de', 'en', 'es', 'fr', 'nl', 'pt',
] as const satisfies readonly SuggestionLanguage[];

export function hasSuggestions(languageCode: LanguageCode): languageCode is SuggestionLanguage {
  return SUGGESTION_LANGUAGES.some((code) => code === languageCode);
}

export function hasAutocorrect(languageCode: LanguageCode): boolean {
  return AUTOCORRECT_LANGUAGES.some((code) => code === languageCode);
}
