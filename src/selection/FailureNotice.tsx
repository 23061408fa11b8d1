import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import type { TranslationFailure } from '@/domain/translation/translationError';
import { useTranslationMessages } from '@/hooks/useTranslationMessages';

import { ModelDownloadNotice } from './ModelDownloadNotice';
import type { SelectionViewModel } from './useSelectionViewModel';

interface FailureNoticeProps {
  failure: TranslationFailure;
  viewModel: SelectionViewModel;
}

export function FailureNotice({ failure, viewModel }: FailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  const description = useTranslationMessages().describeFailure(failure);

  switch (failure.code) {
    case 'modelMissing':
      return <ModelDownloadNotice languages={failure.languages} />;
    case 'detectUndetermined':
      return (
        <Notice
          {...description}
          icon="help-circle-outline"
          action={{ label: t('selection.choose'), onPress: () => viewModel.openPicker('source') }}
        />
      );
    default:
      return (
        <Notice
          {...description}
          icon="alert-circle-outline"
          iconColor="danger"
          action={{ label: t('common.retry'), onPress: viewModel.retryTranslation }}
        />
      );
  }
}
