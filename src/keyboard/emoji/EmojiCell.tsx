import type { ReactElement } from 'react';
import { Pressable, Text, View, type PressableProps } from 'react-native';

import type { EmojiChoice } from '@/domain/emoji/emojiHistory';
import { LONG_PRESS_MS } from '@/domain/layouts/touch/touchTracker';

import type { EmojiPicker } from './useEmojiPicker';

interface EmojiCellProps extends Omit<PressableProps, 'children' | 'style'> {
  choice: EmojiChoice;
  picker: EmojiPicker;
  width: number;
  isSelected?: boolean;
}

/** Fills the height of its row. A corner dot marks a cell that has a long-press action. */
export function EmojiCell({
  choice,
  picker,
  width,
  isSelected = false,
  ...pressableProps
}: EmojiCellProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={picker.getLabel(choice)}
      className={`h-full items-center justify-center rounded-lg active:bg-letter-key ${isSelected ? 'bg-primary' : ''}`}
      style={{ width }}
      delayLongPress={LONG_PRESS_MS}
      onPress={() => picker.pickEmoji(choice)}
      {...pressableProps}
    >
      {/* Android draws emoji with the alpha of the text color, and its default color is translucent. */}
      <Text allowFontScaling={false} className="text-[26px] leading-[34px] text-foreground">
        {choice.text}
      </Text>
      {pressableProps.onLongPress && (
        <View className="absolute bottom-1 end-1 h-[3px] w-[3px] rounded-full bg-muted" />
      )}
    </Pressable>
  );
}
