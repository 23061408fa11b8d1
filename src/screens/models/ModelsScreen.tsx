import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { LanguageSearchField } from '@/components/LanguageSearchField';
import { MobileDataSheet } from '@/components/MobileDataSheet';
import { Notice } from '@/components/Notice';
import { PromptSheet } from '@/components/PromptSheet';
import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';
import { useLanguageNames } from '@/hooks/useLanguageNames';

import { ModelList } from './ModelList';
import { useModelsViewModel } from './useModelsViewModel';

export function ModelsScreen(): ReactElement {
  const { t } = useTranslation();
  const { getLanguageName } = useLanguageNames();
  const viewModel = useModelsViewModel();
  const { status, pendingDeletion } = viewModel;

  return (
    <Screen hasList title={t('models.title')}>
      {status === 'loading' && <Spinner size="large" className="flex-1 pb-24" />}
      {status === 'failed' && (
        <EmptyState
          illustration={<IconTile isLarge icon="alert-circle-outline" />}
          title={t('models.loadFailedTitle')}
          message={t('models.loadFailedMessage')}
          primaryAction={{ label: t('common.tryAgain'), onPress: viewModel.refreshModels }}
        />
      )}
      {status === 'ready' && (
        <View className="flex-1 gap-2">
          <LanguageSearchField query={viewModel.query} onChangeQuery={viewModel.setQuery} />
          {viewModel.download.isOffline && (
            <Notice
              icon="cloud-offline-outline"
              title={t('common.noConnection')}
              detail={t('models.offlineDetail')}
            />
          )}
          <ModelList viewModel={viewModel} />
        </View>
      )}
      <MobileDataSheet download={viewModel.download} />
      {pendingDeletion && (
        <PromptSheet
          isOpen
          onClose={viewModel.cancelDeletion}
          icon="trash-outline"
          title={t('models.deleteTitle', { language: getLanguageName(pendingDeletion.language) })}
          message={
            pendingDeletion.pairCount > 0
              ? t('models.deleteMessage', { count: pendingDeletion.pairCount })
              : t('models.deleteOfflineMessage')
          }
          action={{
            label: t('common.delete'),
            variant: 'danger',
            onPress: viewModel.confirmDeletion,
          }}
        />
      )}
    </Screen>
  );
}
