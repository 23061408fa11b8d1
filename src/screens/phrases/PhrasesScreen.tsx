import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useLanguageNames } from '@/hooks/useLanguageNames';
import { useTranslationMessages } from '@/hooks/useTranslationMessages';

import { PhraseEditorSheets } from './PhraseEditorSheets';
import { PhraseList } from './PhraseList';
import { usePhrasesViewModel } from './usePhrasesViewModel';

function ChatIllustration(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="mb-4 w-[216px] gap-2">
      <View className="self-start rounded-2xl rounded-es-md bg-card px-3 py-2">
        <AppText>{t('phrases.starter.onMyWay')}</AppText>
      </View>
      <View className="self-end rounded-2xl rounded-ee-md bg-primary px-3 py-2">
        <AppText color="onPrimary">{t('phrases.empty.sampleTranslation')}</AppText>
      </View>
    </View>
  );
}

export function PhrasesScreen(): ReactElement {
  const { t } = useTranslation();
  const { getLanguageName } = useLanguageNames();
  const { attribution } = useTranslationMessages();
  const viewModel = usePhrasesViewModel();
  const { items, targetLang, editor } = viewModel;
  const showsTranslations = targetLang !== null && items.length > 0;

  function addPhrase(): void {
    editor.openEditor(null);
  }

  return (
    <Screen
      hasList
      title={t('phrases.title')}
      subtitle={
        showsTranslations
          ? t('phrases.translatedInto', { language: getLanguageName(targetLang) })
          : undefined
      }
      headerAction={
        <IconButton isFilled icon="add" label={t('phrases.form.addTitle')} onPress={addPhrase} />
      }
    >
      {items.length === 0 ? (
        <EmptyState
          illustration={<ChatIllustration />}
          title={t('phrases.empty.title')}
          message={t('phrases.empty.message')}
          primaryAction={{ label: t('phrases.add'), onPress: addPhrase }}
          secondaryAction={{
            label: t('phrases.empty.addStarterSet'),
            onPress: viewModel.addStarterSet,
          }}
        />
      ) : (
        <PhraseList
          items={items}
          translatesPhrases={viewModel.translatesPhrases}
          phraseTranslator={viewModel.phraseTranslator}
          onEdit={editor.openEditor}
          onMoveItem={viewModel.moveItem}
        />
      )}
      {showsTranslations && (
        <AppText variant="caption" className="py-2 text-center">
          {attribution}
        </AppText>
      )}
      <PhraseEditorSheets editor={editor} categories={viewModel.categories} />
    </Screen>
  );
}
