import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { LanguageCode } from '@/constants/languages';
import { MAX_MESSAGE_LENGTH } from '@/constants/limits';
import { useServices } from '@/contexts/runtime';
import type { TranslationFailure } from '@/domain/translation/translationError';
import type { TranslationWarning } from '@/domain/translation/warnings';

import { useLanguageNames } from './useLanguageNames';

/** Each string fits one line of a keyboard banner. */
interface FailureDescription {
  title: string;
  detail: string;
}

export interface TranslationMessages {
  describeFailure(failure: TranslationFailure): FailureDescription;
  describeWarning(warning: TranslationWarning): string;
  /** The engine's terms require it beside each result. */
  attribution: string;
}

export function useTranslationMessages(): TranslationMessages {
  const { t } = useTranslation();
  const { translator } = useServices();
  const { getLanguageName } = useLanguageNames();

  return useMemo(() => {
    function describeModels(languages: LanguageCode[]): string {
      const [first = '', second] = languages.map(getLanguageName);
      const size = languages.length * translator.modelSizeMB;
      return second
        ? t('translation.modelMissing.detailBoth', { first, second, size })
        : t('translation.modelMissing.detail', { language: first, size });
    }

    function getFailureDetail(failure: TranslationFailure): string {
      switch (failure.code) {
        case 'modelMissing':
          return describeModels(failure.languages);
        case 'detectUndetermined':
          return t(`translation.detectUndetermined.${failure.reason}`);
        case 'downloadFailed':
          return t('translation.downloadFailed.detail', {
            language: getLanguageName(failure.language),
          });
        case 'textTooLong':
          return t('translation.textTooLong.detail', { limit: MAX_MESSAGE_LENGTH });
        case 'engineFailed':
          return t('translation.engineFailed.detail');
      }
    }

    return {
      describeFailure: (failure) => ({
        title: t(`translation.${failure.code}.title`),
        detail: getFailureDetail(failure),
      }),
      describeWarning: (warning) => t(`translation.warning.${warning}`),
      attribution: t('translation.attribution', { engine: translator.attribution }),
    };
  }, [t, translator, getLanguageName]);
}
