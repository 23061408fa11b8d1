import {
  LANGUAGE_CODES,
  RIGHT_TO_LEFT_LANGUAGES,
  type LanguageCode,
  type UiLanguage,
} from '@/constants/languages';
import languageNames from '@/generated/languageNames.json';

import { normalizeSearchText } from '../text/searchText';

export function getNativeLanguageName(languageCode: LanguageCode): string {
  return languageNames.native[languageCode];
}

/**
 * The native name for a line of UI text. A name in the opposite direction gets the UI's direction
 * mark on both sides, so that it neither aligns the line nor reorders the text beside it.
 */
export function getInlineNativeName(languageCode: LanguageCode, uiLanguage: UiLanguage): string {
  const name = getNativeLanguageName(languageCode);
  const isUiRightToLeft = RIGHT_TO_LEFT_LANGUAGES.includes(uiLanguage);
  if (RIGHT_TO_LEFT_LANGUAGES.includes(languageCode) === isUiRightToLeft) return name;
  const directionMark = isUiRightToLeft ? '\u200F' : '\u200E';
  return directionMark + name + directionMark;
}

export function getLocalizedLanguageName(
  languageCode: LanguageCode,
  uiLanguage: UiLanguage,
): string {
  return languageNames.localized[uiLanguage][languageCode];
}

/**
 * Matches `query` against each language's code and its localized, native and English names.
 * Names that start with `query` come first; otherwise the order is alphabetical.
 */
export function searchLanguages(query: string, uiLanguage: UiLanguage): LanguageCode[] {
  const normalizedQuery = normalizeSearchText(query);
  const collator = new Intl.Collator(uiLanguage);

  return LANGUAGE_CODES.map((languageCode) => {
    const name = getLocalizedLanguageName(languageCode, uiLanguage);
    const terms = [
      name,
      getNativeLanguageName(languageCode),
      getLocalizedLanguageName(languageCode, 'en'),
      languageCode,
    ].map(normalizeSearchText);
    const isPrefixMatch = terms.some((term) => term.startsWith(normalizedQuery));
    return { languageCode, name, terms, rank: isPrefixMatch ? 0 : 1 };
  })
    .filter(({ terms }) => terms.some((term) => term.includes(normalizedQuery)))
    .sort((first, second) => first.rank - second.rank || collator.compare(first.name, second.name))
    .map(({ languageCode }) => languageCode);
}
