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
