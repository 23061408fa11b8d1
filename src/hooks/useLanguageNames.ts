import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { LanguageCode, SourceLanguage } from '@/constants/languages';
import { getInlineNativeName, getLocalizedLanguageName } from '@/domain/languages/languageNames';
import type { PairLanguages } from '@/domain/pairs/languagePair';

import { useUiLanguage } from './useUiLanguage';

export interface LanguageNames {
  /** The name in the UI language. */
  getLanguageName(language: SourceLanguage): string;
  /** The name in its own language, safe to interpolate into UI text. */
  getNativeName(language: LanguageCode): string;
  /** "English → Spanish", with the arrow in the reading direction. */
  getPairName(languages: PairLanguages): string;
  /** "English to Spanish", for screen readers. */
  getPairLabel(languages: PairLanguages): string;
}

export function useLanguageNames(): LanguageNames {
  const { t, i18n } = useTranslation();
  const uiLanguage = useUiLanguage();

  return useMemo(() => {
    const arrow = i18n.dir(uiLanguage) === 'rtl' ? '←' : '→';

    function getLanguageName(language: SourceLanguage): string {
      if (language === 'auto') return t('common.autoDetect');
      return getLocalizedLanguageName(language, uiLanguage);
    }

    return {
      getLanguageName,
      getNativeName: (language) => getInlineNativeName(language, uiLanguage),
      getPairName: ({ sourceLang, targetLang }) =>
        `${getLanguageName(sourceLang)} ${arrow} ${getLanguageName(targetLang)}`,
      getPairLabel: ({ sourceLang, targetLang }) =>
        t('common.pairLabel', {
          source: getLanguageName(sourceLang),
          target: getLanguageName(targetLang),
        }),
    };
  }, [t, i18n, uiLanguage]);
}
