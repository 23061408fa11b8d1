import { useMemo } from 'react';

import type { LanguageCode } from '@/constants/languages';
import { searchLanguages } from '@/domain/languages/languageNames';

import { useUiLanguage } from './useUiLanguage';

/** Returns all languages for an empty `query`. */
export function useLanguageSearch(query: string): LanguageCode[] {
  const uiLanguage = useUiLanguage();
  return useMemo(() => searchLanguages(query, uiLanguage), [query, uiLanguage]);
}
