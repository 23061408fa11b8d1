import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { LanguageCode } from '@/constants/languages';
import { getMissingLanguages, getModelReadiness } from '@/domain/models/languageModel';
import { useModelDownload } from '@/hooks/useModelDownload';
import { useModels } from '@/hooks/useModels';
import { useTranslationMessages } from '@/hooks/useTranslationMessages';

import { PendingCard } from './PendingCard';

/** Downloads the models in place, because leaving the sheet would lose the selection. */
export function ModelDownloadNotice({ languages }: { languages: LanguageCode[] }): ReactElement {
  const { t } = useTranslation();
  const { describeFailure } = useTranslationMessages();
  const { models } = useModels();
  const download = useModelDownload();

  const remainingLanguages = getMissingLanguages(models, languages);
  // The manager can lag behind the engine, which has just reported `languages` as missing.
  const missingLanguages = remainingLanguages.length > 0 ? remainingLanguages : languages;
  const description = describeFailure({ code: 'modelMissing', languages: missingLanguages });
  const failedLanguage = languages.find((language) => models[language].state === 'failed');
  const downloadAction = {
    label: t('common.download'),
    onPress: (): void => void download.requestDownload(missingLanguages),
  };

  if (getModelReadiness(models, missingLanguages) === 'downloading') {
    return <PendingCard title={t('selection.downloading')} detail={description.detail} />;
  }
  if (download.isOffline) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title={t('common.noConnection')}
        detail={description.detail}
        action={{ ...downloadAction, disabled: true }}
      />
    );
  }
  if (download.meteredSizeMB !== null) {
    return (
      <View className="rounded-2xl bg-card px-4 pb-1 pt-3">
        <Notice
          className=""
          icon="cellular-outline"
          title={t('common.mobileDataTitle')}
          detail={t('common.mobileDataMessage', { sizeMB: download.meteredSizeMB })}
        />
        <View className="flex-row flex-wrap justify-end gap-x-1 py-1">
          <Button
            variant="text"
            size="small"
            label={t('common.notNow')}
            onPress={download.cancelMeteredDownload}
          />
          <Button
            size="small"
            label={t('common.download')}
            onPress={download.confirmMeteredDownload}
          />
        </View>
      </View>
    );
  }
  if (failedLanguage) {
    return (
      <Notice
        {...describeFailure({ code: 'downloadFailed', language: failedLanguage })}
        icon="alert-circle-outline"
        iconColor="danger"
        action={{ ...downloadAction, label: t('common.retry') }}
      />
    );
  }
  return <Notice {...description} icon="cloud-download-outline" action={downloadAction} />;
}
