import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type PressableProps } from 'react-native';

import { AppText } from '@/components/AppText';
import type { EmojiGridRow } from '@/domain/emoji/emojiGrid';
import type { EmojiChoice } from '@/domain/emoji/emojiHistory';

import { EmojiCell } from './EmojiCell';
import type { EmojiPicker } from './useEmojiPicker';

interface EmojiRowProps {
  row: EmojiGridRow;
  cellWidth: number;
  picker: EmojiPicker;
  onOpenSkinTones(choice: EmojiChoice, row: EmojiGridRow): void;
}

export const EmojiRow = memo(function EmojiRow({
  row,
  cellWidth,
  picker,
  onOpenSkinTones,
}: EmojiRowProps): ReactElement {
  const { t } = useTranslation();

  if (row.choices.length === 0) {
    return (
      <View className="flex-row items-end px-2 pb-0.5" style={{ height: row.height }}>
        <AppText role="heading" variant="label" color="muted" numberOfLines={1}>
          {t(`emoji.sections.${row.sectionId}`)}
        </AppText>
      </View>
    );
  }

  const getSkinToneProps = (choice: EmojiChoice): Omit<PressableProps, 'children' | 'style'> => ({
    onLongPress: () => onOpenSkinTones(choice, row),
    accessibilityActions: [{ name: 'longpress', label: t('emoji.chooseSkinTone') }],
    onAccessibilityAction: () => onOpenSkinTones(choice, row),
  });

  return (
    <View className="flex-row" style={{ height: row.height }}>
      {row.choices.map((choice) => (
        <EmojiCell
          key={choice.text}
          choice={choice}
          picker={picker}
          width={cellWidth}
          {...(choice.emoji.skinVariants.length > 0 && getSkinToneProps(choice))}
        />
      ))}
    </View>
  );
});
