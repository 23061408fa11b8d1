import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptSheet } from '@/components/PromptSheet';
import { useLanguageNames } from '@/hooks/useLanguageNames';

import type { PairQuestion } from './usePairsViewModel';

interface PairQuestionSheetProps {
  question: PairQuestion;
  isOffline: boolean;
  onAccept(): void;
  onDismiss(): void;
}

export function PairQuestionSheet({
  question,
  isOffline,
  onAccept,
  onDismiss,
}: PairQuestionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getLanguageName, getPairName } = useLanguageNames();
  const sheetProps = { isOpen: true, onClose: onDismiss };

  switch (question.kind) {
    case 'upsell':
      return (
        <PromptSheet
          {...sheetProps}
          icon="swap-horizontal"
          title={t('pairs.upsell.title')}
          message={t('pairs.upsell.message')}
          action={{ label: t('pairs.upsell.action'), onPress: onAccept }}
          dismissLabel={t('common.notNow')}
        />
      );
    case 'delete':
      return (
        <PromptSheet
          {...sheetProps}
          icon="trash-outline"
          title={t('pairs.delete.title')}
          message={t('pairs.delete.message', { pair: getPairName(question.pair) })}
          action={{ label: t('common.delete'), variant: 'danger', onPress: onAccept }}
        />
      );
    case 'download': {
      const { languages, sizeMB } = question;
      const [first = '', second] = languages.map(getLanguageName);
      return (
        <PromptSheet
          {...sheetProps}
          icon={isOffline ? 'cloud-offline-outline' : 'cloud-download-outline'}
          title={
            second
              ? t('pairs.download.titleBoth', { first, second })
              : t('pairs.download.title', { language: first })
          }
          message={t(`pairs.download.${isOffline ? 'offlineMessage' : 'message'}`, { sizeMB })}
          action={{ label: t('common.download'), disabled: isOffline, onPress: onAccept }}
          dismissLabel={t('common.notNow')}
        />
      );
    }
  }
}
