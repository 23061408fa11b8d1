import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type TextInputProps } from 'react-native';
import type { TextInput } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/FieldError';
import { useTheme } from '@/contexts/theme';
import { createInputStyle } from '@/styles/inputStyle';

const MULTILINE_STYLE = { minHeight: 68, maxHeight: 112, paddingVertical: 0, marginVertical: 12 };

interface FormFieldProps extends TextInputProps {
  ref?: Ref<TextInput | undefined>;
  label: string;
  /** Shown opposite the label. */
  counter?: ReactNode;
  error: string | undefined;
}

export function FormField({ label, counter, error, ...inputProps }: FormFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-accent' : 'border-card';

  return (
    <View>
      <View className="flex-row justify-between px-1 pb-2">
        <AppText variant="label" color="muted">
          {label}
        </AppText>
        {counter}
      </View>
      <View
        className={`flex-row rounded-2xl border bg-card px-4 ${error ? 'border-danger' : validBorderClass}`}
      >
        <BottomSheetTextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          style={[createInputStyle(colors), inputProps.multiline && MULTILINE_STYLE]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
