import type { ReactElement } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { AppText } from './AppText';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  isSelected: boolean;
}

/** One option of a single choice. */
export function Chip({ label, isSelected, ...pressableProps }: ChipProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      className="min-h-11 justify-center active:opacity-70"
      {...pressableProps}
    >
      <View className={`rounded-full px-3.5 py-[7px] ${isSelected ? 'bg-primary' : 'bg-border'}`}>
        <AppText variant="label" color={isSelected ? 'onPrimary' : 'muted'} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
