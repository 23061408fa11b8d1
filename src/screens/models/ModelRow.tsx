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
import { useHasLargeText } from '@/hooks/useHasLargeText';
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
  const hasLargeText = useHasLargeText();

  if (langCode === BUILT_IN_LANGUAGE) return <Icon name="checkmark-circle" color="success" />;
  if (state === 'downloading') return <Spinner aria-label={t('models.downloading')} />;
  if (state === 'downloaded') {
    return (
      <IconButton
        icon="trash-outline"
        color="muted"
        className="-me-[11px]"
        label={t('models.deleteLanguage', { language })}
        onPress={() => onDelete(langCode)}
      />
    );
  }

  const hasFailed = state === 'failed';
  const label = t(hasFailed ? 'models.retryLanguage' : 'models.downloadLanguage', { language });
  const downloadProps = { disabled: isOffline, onPress: () => onDownload([langCode]) };
  if ((hasFailed || isRequested) && !hasLargeText) {
    return (
      <Button
        {...downloadProps}
        size="small"
        variant={hasFailed ? 'secondary' : 'primary'}
        label={t(hasFailed ? 'common.retry' : 'common.download')}
        aria-label={label}
      />
    );
  }
  return (
    <IconButton
      {...downloadProps}
      isFilled={isRequested}
      icon={hasFailed ? 'refresh' : 'cloud-download-outline'}
      color="link"
      className={isRequested ? '' : '-me-[11px]'}
      label={label}
    />
  );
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
