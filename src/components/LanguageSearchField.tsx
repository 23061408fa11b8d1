import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { LANGUAGE_CODES } from '@/constants/languages';
import { useTheme } from '@/contexts/theme';
import { createInputStyle } from '@/styles/inputStyle';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface LanguageSearchFieldProps {
  query: string;
  onChangeQuery(query: string): void;
  /** A bottom sheet passes `BottomSheetTextInput`, which keeps the sheet above the keyboard. */
  InputComponent?: ComponentType<TextInputProps>;
}

export function LanguageSearchField({
  query,
  onChangeQuery,
  InputComponent = TextInput,
}: LanguageSearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('common.searchLanguages', { total: LANGUAGE_CODES.length });

  return (
    <View className="min-h-11 flex-row items-center gap-2.5 rounded-2xl bg-card ps-4">
      <Icon name="search-outline" size={18} color="muted" />
      <InputComponent
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        value={query}
        onChangeText={onChangeQuery}
        maxFontSizeMultiplier={1.6}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={createInputStyle(colors)}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}
