import type { LanguageCode } from '@/constants/languages';

import { parseLanguageTag } from '../languages/languageCodes';

/** The Models screen, opened at `languages`. */
export function getModelsRoute(languages: readonly LanguageCode[]): `/models?language=${string}` {
  return `/models?language=${languages.join(',')}`;
}

/** Reads the route's `language` parameter, and ignores the unsupported tags. */
export function parseLanguageList(languageList: string): LanguageCode[] {
  return languageList.split(',').flatMap((tag) => parseLanguageTag(tag.trim()) ?? []);
}
