import { BottomSheetFlatList, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { LanguageList } from '@/components/LanguageList';
import { LanguageSearchField } from '@/components/LanguageSearchField';
import { Notice } from '@/components/Notice';
import { useRuntime } from '@/contexts/runtime';
import { getUsablePairs, hasSameLanguages, type PairSide } from '@/domain/pairs/languagePair';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLanguageNames } from '@/hooks/useLanguageNames';
import { useProLimits } from '@/hooks/useProLimits';
import { useTranslationMessages } from '@/hooks/useTranslationMessages';

import type { SelectionViewModel } from './useSelectionViewModel';

function SavedPairs({ viewModel }: { viewModel: SelectionViewModel }): ReactElement | null {
  const { t } = useTranslation();
  const { getPairName, getPairLabel } = useLanguageNames();
  const pairs = getUsablePairs(useStore(useRuntime().stores.pairs), useProLimits());
  if (pairs.length === 0) return null;

  return (
    <View role="radiogroup" aria-label={t('selection.picker.savedPairs')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
      >
        <View className="flex-row gap-2">
          {pairs.map((pair) => (
            <Chip
              key={pair.id}
              label={getPairName(pair)}
              aria-label={getPairLabel(pair)}
              isSelected={hasSameLanguages(pair, viewModel.languages)}
              onPress={() => viewModel.selectPair(pair)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

interface LanguagePickerProps {
  side: PairSide;
  viewModel: SelectionViewModel;
}

export function LanguagePicker({ side, viewModel }: LanguagePickerProps): ReactElement {
  const { t } = useTranslation();
  const { describeFailure } = useTranslationMessages();
  const [query, setQuery] = useState('');
  const { languages, failure, problem } = viewModel;
  const title = t(`selection.picker.${side}`);
  const selectedLanguage = side === 'source' ? languages.sourceLang : languages.targetLang;
  const hasDetectionFailed = side === 'source' && failure?.code === 'detectUndetermined';
  useAnnouncement(title);

  return (
    <View className="flex-1 gap-2">
      <View className="-ms-2.5 flex-row items-center">
        <IconButton icon="chevron-back" label={t('common.back')} onPress={viewModel.closePicker} />
        <AppText role="heading" variant="heading" className="flex-1">
          {title}
        </AppText>
      </View>
      {query === '' && hasDetectionFailed && (
        <Notice icon="help-circle-outline" {...describeFailure(failure)} />
      )}
      {query === '' && <SavedPairs viewModel={viewModel} />}
      <LanguageSearchField
        query={query}
        onChangeQuery={setQuery}
        InputComponent={BottomSheetTextInput}
      />
      <LanguageList
        query={query}
        selectedLanguage={problem ? null : selectedLanguage}
        includesAutoDetect={side === 'source' && !hasDetectionFailed}
        onSelectLanguage={(language) => viewModel.selectLanguage(side, language)}
        ListComponent={BottomSheetFlatList}
      />
    </View>
  );
}
