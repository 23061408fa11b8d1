import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { LanguageTile } from '@/components/LanguageTile';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Spinner } from '@/components/Spinner';
import { BUILT_IN_LANGUAGE, type LanguageCode } from '@/constants/languages';
import type { LanguageModel } from '@/domain/models/languageModel';
import { useLanguageNames } from '@/hooks/useLanguageNames';

interface ModelRowProps {
  model: LanguageModel;
  /** True if the screen was opened for this language. */
  isRequested: boolean;
  isOffline: boolean;
  onDownload(languages: LanguageCode[]): void;
  onDelete(language: LanguageCode): void;
}

function ModelAction({
  model: { langCode, state },
  isRequested,
  isOffline,
  onDownload,
  onDelete,
}: ModelRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguageNames().getLanguageName(langCode);
  const downloadLabel = t('models.downloadLanguage', { language });
  const downloadProps = { disabled: isOffline, onPress: () => onDownload([langCode]) };

  if (langCode === BUILT_IN_LANGUAGE) return <Icon name="checkmark-circle" color="success" />;
  switch (state) {
    case 'downloading':
      return <Spinner aria-label={t('models.downloading')} />;
    case 'downloaded':
      return (
        <IconButton
          icon="trash-outline"
          color="muted"
          className="-me-[11px]"
          label={t('models.deleteLanguage', { language })}
          onPress={() => onDelete(langCode)}
        />
      );
    case 'failed':
      return (
        <Button
          {...downloadProps}
          variant="secondary"
          size="small"
          label={t('common.retry')}
          aria-label={t('models.retryLanguage', { language })}
        />
      );
    case 'notDownloaded':
      return isRequested ? (
        <Button
          {...downloadProps}
          size="small"
          label={t('common.download')}
          aria-label={downloadLabel}
        />
      ) : (
        <IconButton
          {...downloadProps}
          icon="cloud-download-outline"
          color="link"
          className="-me-[11px]"
          label={downloadLabel}
        />
      );
  }
}

export const ModelRow = memo(function ModelRow(props: ModelRowProps): ReactElement {
  const { t } = useTranslation();
  const { getLanguageName, getNativeName } = useLanguageNames();
  const { langCode, state, sizeMB, lastError } = props.model;

  function describeState(): Pick<ListRowProps, 'subtitle' | 'subtitleColor'> {
    if (langCode === BUILT_IN_LANGUAGE) return { subtitle: t('models.builtIn') };
    if (state === 'downloading') return { subtitle: t('models.downloading') };
    if (lastError) return { subtitle: t(`models.error.${lastError}`), subtitleColor: 'danger' };
    if (state === 'downloaded' && props.isRequested) {
      return { subtitle: t('models.ready'), subtitleColor: 'success' };
    }
    const nativeName = getNativeName(langCode);
    return { subtitle: t('models.nameAndSize', { nativeName, sizeMB }) };
  }

  return (
    <ListRow
      {...describeState()}
      title={getLanguageName(langCode)}
      leading={<LanguageTile language={langCode} />}
      trailing={
        <View className="max-w-[45%]">
          <ModelAction {...props} />
        </View>
      }
    />
  );
});
