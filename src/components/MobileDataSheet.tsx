import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModelDownload } from '@/hooks/useModelDownload';

import { PromptSheet } from './PromptSheet';

/** The question that "Wi-Fi only" asks before a download on a metered network. */
export function MobileDataSheet({ download }: { download: ModelDownload }): ReactElement {
  const { t } = useTranslation();
  return (
    <PromptSheet
      isOpen={download.meteredSizeMB !== null}
      onClose={download.cancelMeteredDownload}
      icon="cellular-outline"
      title={t('common.mobileDataTitle')}
      message={t('common.mobileDataMessage', { sizeMB: download.meteredSizeMB })}
      action={{
        label: t('common.download'),
        disabled: download.isOffline,
        onPress: download.confirmMeteredDownload,
      }}
      dismissLabel={t('common.notNow')}
    />
  );
}
