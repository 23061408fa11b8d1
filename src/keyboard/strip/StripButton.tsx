import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { ColorToken } from '@/styles/colors';

interface StripButtonProps {
  /** Without it, the slot stays empty. */
  label: string | undefined;
  isEmphasized?: boolean;
  hasDivider?: boolean;
  color?: ColorToken;
  onPress(label: string): void;
}

export function StripButton({
  label,
  isEmphasized = false,
  hasDivider = false,
  color = isEmphasized ? 'foreground' : 'muted',
  onPress,
}: StripButtonProps): ReactElement {
  return (
    <View className="flex-1 flex-row items-center self-stretch">
      {hasDivider && <View className="h-[18px] w-px bg-border" />}
      {label !== undefined && (
        <Pressable
          role="button"
          className="flex-1 justify-center self-stretch rounded-lg px-1 active:bg-border"
          onPress={() => onPress(label)}
        >
          <AppText
            variant={isEmphasized ? 'result' : 'message'}
            color={color}
            className="text-center"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}
