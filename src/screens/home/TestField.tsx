import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { colors } from '@/styles/colors';
import { createInputStyle } from '@/styles/inputStyle';

interface TestFieldProps {
  text: string;
  onChangeText(text: string): void;
}

export function TestField({ text, onChangeText }: TestFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-[50px] flex-row items-center gap-3 rounded-2xl border border-border bg-card px-4">
      <Icon name="keypad-outline" size={20} color="muted" />
      <TextInput
        aria-label={t('home.testField')}
        placeholder={t('home.testField')}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        value={text}
        onChangeText={onChangeText}
        // The send action makes the keyboard treat this as a message field and open in Compose.
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={() => onChangeText('')}
        maxFontSizeMultiplier={1.6}
        autoComplete="off"
        importantForAutofill="no"
        style={createInputStyle(colors)}
      />
    </View>
  );
}
