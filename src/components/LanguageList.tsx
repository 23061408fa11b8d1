import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type FlatListProps } from 'react-native';

import type { SourceLanguage } from '@/constants/languages';
import { getMissingLanguages } from '@/domain/models/languageModel';
import { useLanguageNames } from '@/hooks/useLanguageNames';
import { useLanguageSearch } from '@/hooks/useLanguageSearch';
import { useModels } from '@/hooks/useModels';

import { AppText } from './AppText';
import { CardSegment } from './Card';
import { Icon } from './Icon';
import { LanguageTile } from './LanguageTile';
import { ListRow } from './ListRow';

interface LanguageListProps {
  query: string;
  selectedLanguage: SourceLanguage | null;
  includesAutoDetect: boolean;
  excludedLanguage?: SourceLanguage;
  onSelectLanguage(language: SourceLanguage): void;
  /** A bottom sheet passes its own list, which scrolls together with the sheet's gestures. */
  ListComponent?: ComponentType<FlatListProps<SourceLanguage>>;
}

/** The languages that match `query`, those on the phone first. Each root adds its search field. */
export function LanguageList({
  query,
  selectedLanguage,
  includesAutoDetect,
  excludedLanguage,
  onSelectLanguage,
  ListComponent = FlatList,
}: LanguageListProps): ReactElement {
  const { t } = useTranslation();
  const { getLanguageName, getNativeName } = useLanguageNames();
  const { models } = useModels();
  const matches = useLanguageSearch(query).filter((language) => language !== excludedLanguage);

  const missingLanguages = getMissingLanguages(models, matches);
  const downloadedLanguages = matches.filter((language) => !missingLanguages.includes(language));
  const languages: SourceLanguage[] = query.trim()
    ? matches
    : [
        ...(includesAutoDetect ? ['auto' as const] : []),
        ...downloadedLanguages,
        ...missingLanguages,
      ];

  function getSubtitle(language: SourceLanguage): string | undefined {
    if (language === 'auto') return t('common.autoDetectHint');
    const nativeName = getNativeName(language);
    const repeatsTitle = nativeName === getLanguageName(language);
    if (missingLanguages.includes(language)) return repeatsTitle ? undefined : nativeName;
    return repeatsTitle
      ? t('models.section.downloaded')
      : t('common.languageOnPhone', { nativeName });
  }

  return (
    <ListComponent
      data={languages}
      keyExtractor={(language) => language}
      keyboardShouldPersistTaps="always"
      ListEmptyComponent={
        <AppText variant="secondary" className="p-4 text-center">
          {t('common.noLanguageFound')}
        </AppText>
      }
      renderItem={({ item: language, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === languages.length - 1}>
          <ListRow
            role="radio"
            aria-checked={language === selectedLanguage}
            title={getLanguageName(language)}
            subtitle={getSubtitle(language)}
            leading={<LanguageTile language={language} />}
            trailing={
              language === selectedLanguage && <Icon name="checkmark-circle" color="accent" />
            }
            onPress={() => onSelectLanguage(language)}
          />
        </CardSegment>
      )}
    />
  );
}
