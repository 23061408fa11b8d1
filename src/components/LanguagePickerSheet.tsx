import { BottomSheetFlatList, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { SourceLanguage } from '@/constants/languages';

import { LanguageList } from './LanguageList';
import { LanguageSearchField } from './LanguageSearchField';
import { Sheet } from './Sheet';
import { SheetHeader } from './SheetHeader';

interface LanguageChoiceProps {
  selectedLanguage: SourceLanguage | null;
  includesAutoDetect: boolean;
  onSelectLanguage(language: SourceLanguage): void;
}

/** `query` lives inside the sheet's portal, so that the field does not lag behind the typing. */
function SearchableLanguageList(choiceProps: LanguageChoiceProps): ReactElement {
  const [query, setQuery] = useState('');
  return (
    <View className="flex-1 gap-3">
      <LanguageSearchField
        query={query}
        onChangeQuery={setQuery}
        InputComponent={BottomSheetTextInput}
      />
      <LanguageList {...choiceProps} query={query} ListComponent={BottomSheetFlatList} />
    </View>
  );
}

interface LanguagePickerSheetProps extends LanguageChoiceProps {
  title: string;
  onClose(): void;
}

export function LanguagePickerSheet({
  title,
  onClose,
  ...choiceProps
}: LanguagePickerSheetProps): ReactElement {
  return (
    <Sheet isOpen hasList onClose={onClose}>
      <SheetHeader title={title} onClose={onClose} />
      <SearchableLanguageList {...choiceProps} />
    </Sheet>
  );
}
