import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { PhraseFailureNotice } from '@/components/PhraseFailureNotice';
import { getModelsRoute } from '@/domain/models/modelsRoute';
import type { PairLanguages } from '@/domain/pairs/languagePair';
import { useTranslationMessages } from '@/hooks/useTranslationMessages';

import { CategoryChips } from './CategoryChips';
import { PhraseButton } from './PhraseButton';
import { usePhrasesPanelViewModel } from './usePhrasesPanelViewModel';

/** Below this height, a row of chips above the list would leave room for only one phrase. */
const MIN_STACKED_LAYOUT_HEIGHT = 210;
const MIN_ILLUSTRATED_HEIGHT = 300;

interface EmptyStateProps {
  hasIllustration: boolean;
  onAddPhrases(): void;
}

function EmptyState({ hasIllustration, onAddPhrases }: EmptyStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      contentContainerClassName="grow items-center justify-center gap-1 px-6"
      keyboardShouldPersistTaps="always"
    >
      {hasIllustration && (
        <View className="mb-2">
          <IconTile isLarge icon="chatbox-ellipses-outline" />
        </View>
      )}
      <AppText role="heading" variant="heading" className="text-center">
        {t('phrases.empty.title')}
      </AppText>
      <AppText variant="secondary" className="text-center">
        {t('phrases.panel.emptyMessage')}
      </AppText>
      <Button
        size="small"
        icon="add"
        label={t('phrases.panel.addPhrases')}
        onPress={onAddPhrases}
      />
    </ScrollView>
  );
}

export interface PhrasesPanelProps {
  languages: PairLanguages | null;
  onInsertText(text: string): void;
  onOpenRoute(route: string): void;
  footer: ReactNode;
}

export function PhrasesPanel({
  languages,
  onInsertText,
  onOpenRoute,
  footer,
}: PhrasesPanelProps): ReactElement {
  const { t } = useTranslation();
  const { attribution } = useTranslationMessages();
  const { categories, selectedCategory, selectCategory, phrases, phraseTranslator } =
    usePhrasesPanelViewModel(languages);
  const [height, setHeight] = useState(MIN_STACKED_LAYOUT_HEIGHT);
  const hasSidebar = height < MIN_STACKED_LAYOUT_HEIGHT;

  function openPhrasesScreen(): void {
    onOpenRoute('/phrases');
  }

  return (
    <View className="flex-1" onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {phrases.length === 0 ? (
        <EmptyState
          hasIllustration={height >= MIN_ILLUSTRATED_HEIGHT}
          onAddPhrases={openPhrasesScreen}
        />
      ) : (
        <View className={`flex-1 px-1.5 ${hasSidebar ? 'flex-row gap-1.5' : ''}`}>
          <View className={`flex-row ${hasSidebar ? 'w-44' : ''}`}>
            <CategoryChips
              categories={categories}
              selectedCategory={selectedCategory}
              onSelectCategory={selectCategory}
              isVertical={hasSidebar}
            />
            <IconButton
              icon="create-outline"
              iconSize={20}
              color="muted"
              label={t('phrases.panel.manage')}
              onPress={openPhrasesScreen}
            />
          </View>
          <View className="flex-1 overflow-hidden rounded-2xl bg-card">
            <FlatList
              // Each category starts at the top of its list.
              key={JSON.stringify(selectedCategory)}
              data={phrases}
              keyExtractor={(phrase) => phrase.id}
              initialNumToRender={6}
              windowSize={7}
              keyboardShouldPersistTaps="always"
              ItemSeparatorComponent={Divider}
              ListHeaderComponent={
                phraseTranslator && (
                  <PhraseFailureNotice
                    phraseTranslator={phraseTranslator}
                    className="border-b border-border px-4 py-1.5"
                    onOpenModels={(missing) => onOpenRoute(getModelsRoute(missing))}
                  />
                )
              }
              renderItem={({ item: phrase }) => (
                <PhraseButton
                  phrase={phrase}
                  phraseTranslator={phraseTranslator}
                  onInsertText={onInsertText}
                />
              )}
            />
            {phraseTranslator && (
              <AppText variant="caption" numberOfLines={1} className="shrink-0 self-end px-4 py-1">
                {attribution}
              </AppText>
            )}
          </View>
        </View>
      )}
      {footer}
    </View>
  );
}
