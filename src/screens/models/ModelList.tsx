import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { Card, CardSegment } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Prompt } from '@/components/Prompt';
import { SectionTitle } from '@/components/SectionTitle';
import { ToggleRow } from '@/components/ToggleRow';
import type { ModelSection } from '@/domain/models/modelSections';

import { ModelRow } from './ModelRow';
import type { ModelsViewModel } from './useModelsViewModel';

const CONTENT_STYLE = { paddingBottom: 24 };

export function ModelList({ viewModel }: { viewModel: ModelsViewModel }): ReactElement {
  const { t } = useTranslation();
  const { query, sections, isWifiOnly, setWifiOnly, download, requestDeletion } = viewModel;
  const isSearching = query.trim() !== '';
  const hasRequestedLanguage = sections[0]?.kind === 'requested';

  function getSectionTitle({ kind, models }: ModelSection): string {
    const sizeMB = models.reduce((sum, model) => sum + model.sizeMB, 0);
    return kind === 'downloaded' && sizeMB > 0 && !isSearching
      ? t('models.section.downloadedWithSize', { sizeMB })
      : t(`models.section.${kind}`);
  }

  const wifiToggle = isSearching ? null : (
    <Card className={hasRequestedLanguage ? 'mt-3' : 'mt-1'}>
      <ToggleRow
        title={t('models.wifiOnly')}
        subtitle={t('models.wifiOnlyDetail')}
        isOn={isWifiOnly}
        onChange={setWifiOnly}
      />
    </Card>
  );

  return (
    <SectionList
      sections={sections.map((section) => ({
        ...section,
        key: section.kind,
        data: section.models,
      }))}
      keyExtractor={(model) => model.langCode}
      initialNumToRender={14}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={hasRequestedLanguage ? null : wifiToggle}
      ListEmptyComponent={
        <Prompt
          className="pt-10"
          illustration={<IconTile isLarge icon="search-outline" />}
          title={t('models.noResultTitle')}
          message={t('common.noLanguageFound')}
        />
      }
      renderSectionHeader={({ section }) => <SectionTitle>{getSectionTitle(section)}</SectionTitle>}
      // The requested language comes before the toggle, so that it is visible on a short screen.
      renderSectionFooter={({ section }) => (section.kind === 'requested' ? wifiToggle : null)}
      renderItem={({ item: model, index, section }) => (
        <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
          <ModelRow
            model={model}
            isRequested={section.kind === 'requested'}
            isOffline={download.isOffline}
            onDownload={download.requestDownload}
            onDelete={requestDeletion}
          />
        </CardSegment>
      )}
    />
  );
}
