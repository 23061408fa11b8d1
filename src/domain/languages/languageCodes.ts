import { LANGUAGE_CODES, type LanguageCode } from '@/constants/languages';

/** Codes that Android or an engine uses for a language that Sotto lists under another code. */
const LANGUAGE_ALIASES: Readonly<Record<string, LanguageCode>> = {
  fil: 'tl',
  in: 'id',
  iw: 'he',
  nb: 'no',
  nn: 'no',
};

/** Returns the supported language of a BCP 47 tag such as `pt-BR`, or null if there is none. */
export function parseLanguageTag(languageTag: string): LanguageCode | null {
  const [primarySubtag = ''] = languageTag.toLowerCase().split(/[-_]/);
  const candidate = LANGUAGE_ALIASES[primarySubtag] ?? primarySubtag;
  return LANGUAGE_CODES.find((languageCode) => languageCode === candidate) ?? null;
}

/** Returns the first of the phone's languages that is in `supportedLanguages`, or else English. */
export function selectPreferredLanguage<Language extends LanguageCode>(
  languageTags: readonly string[],
  supportedLanguages: readonly Language[],
): Language | 'en' {
  const matches = languageTags
    .map(parseLanguageTag)
    .map((languageCode) => supportedLanguages.find((supported) => supported === languageCode));
  return matches.find((languageCode) => languageCode !== undefined) ?? 'en';
}
