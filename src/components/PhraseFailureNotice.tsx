import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { LanguageCode } from '@/constants/languages';
import type { PhraseResults, PhraseTranslator } from '@/contexts/phraseTranslator';
import type { TranslationFailure } from '@/domain/translation/translationError';
import { useTranslationMessages } from '@/hooks/useTranslationMessages';

import { Notice } from './Notice';

/** Editing the phrase is the only remedy for an unidentified language, so its row reports it. */
function findActionableFailure(results: PhraseResults): TranslationFailure | undefined {
  return [...results.values()]
    .flatMap((result) => (result.status === 'failed' ? [result.failure] : []))
    .find((failure) => failure.code !== 'detectUndetermined');
}

interface PhraseFailureNoticeProps {
  phraseTranslator: PhraseTranslator;
  onOpenModels(languages: LanguageCode[]): void;
  className?: string;
}

/** Offers Download or Retry while a phrase is untranslated for a reason that they resolve. */
export function PhraseFailureNotice({
  phraseTranslator,
  onOpenModels,
  className,
}: PhraseFailureNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { describeFailure } = useTranslationMessages();
  const failure = useStore(phraseTranslator, findActionableFailure);
  if (!failure) return null;

  const isModelMissing = failure.code === 'modelMissing';
  return (
    <Notice
      {...describeFailure(failure)}
      icon={isModelMissing ? 'cloud-download-outline' : 'alert-circle-outline'}
      className={className}
      action={
        isModelMissing
          ? { label: t('common.download'), onPress: () => onOpenModels(failure.languages) }
          : { label: t('common.retry'), onPress: phraseTranslator.clearFailures }
      }
    />
  );
}
