import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Button } from '@/components/Button';

import { CopyButton } from './CopyButton';
import { FailureNotice } from './FailureNotice';
import { LanguageBar } from './LanguageBar';
import { OriginalCard } from './OriginalCard';
import { PendingCard } from './PendingCard';
import { ResultCard } from './ResultCard';
import type { SelectionViewModel } from './useSelectionViewModel';

/** Only the texts scroll, so the languages and the actions stay in reach. */
export function TranslationView({ viewModel }: { viewModel: SelectionViewModel }): ReactElement {
  const { t } = useTranslation();
  const { selection, outcome, failure } = viewModel;

  return (
    <>
      <LanguageBar viewModel={viewModel} />
      <ScrollView>
        <View className="gap-3">
          <OriginalCard text={selection.text} />
          {outcome && <ResultCard outcome={outcome} />}
          {failure && <FailureNotice failure={failure} viewModel={viewModel} />}
          {!outcome && !failure && <PendingCard title={t('selection.translating')} />}
        </View>
      </ScrollView>
      <View className="mt-3 flex-row gap-2">
        <CopyButton
          key={outcome?.text}
          text={outcome?.text}
          variant={selection.isEditable ? 'secondary' : 'primary'}
        />
        {selection.isEditable && (
          <Button
            className="flex-1"
            icon="repeat-outline"
            label={t('selection.replace')}
            disabled={!outcome}
            onPress={viewModel.replaceSelection}
          />
        )}
      </View>
    </>
  );
}
