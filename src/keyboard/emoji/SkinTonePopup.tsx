import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { EMOJI_CELL_SIZE } from '@/domain/emoji/emojiGrid';
import type { EmojiChoice } from '@/domain/emoji/emojiHistory';
import { clamp } from '@/domain/layouts/touch/gridGeometry';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { EmojiCell } from './EmojiCell';
import type { SkinToneTarget } from './useEmojiPanelViewModel';
import type { EmojiPicker } from './useEmojiPicker';

const POPUP_PADDING = 4;
const POPUP_HEIGHT = EMOJI_CELL_SIZE + 2 * POPUP_PADDING;

interface SkinTonePopupProps {
  target: SkinToneTarget;
  panelWidth: number;
  picker: EmojiPicker;
  onPick(choice: EmojiChoice): void;
  onClose(): void;
}

/** Opens above the long-pressed cell, inside the panel. A tap anywhere else closes it. */
export function SkinTonePopup({
  target,
  panelWidth,
  picker,
  onPick,
  onClose,
}: SkinTonePopupProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('emoji.chooseSkinTone'));
  const { emoji } = target.choice;
  const choices = [emoji.text, ...emoji.skinVariants].map((text) => ({ emoji, text }));
  const popupWidth = choices.length * EMOJI_CELL_SIZE + 2 * POPUP_PADDING;
  const position = {
    start: clamp(target.centerOffset - popupWidth / 2, 0, panelWidth - popupWidth),
    top: Math.max(0, target.topOffset - POPUP_HEIGHT),
  };
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('emoji.closeSkinTones')}
        className="absolute inset-0 bg-background opacity-60"
        onPress={onClose}
      />
      <View
        className="absolute flex-row rounded-xl bg-letter-key"
        style={{ ...position, height: POPUP_HEIGHT, padding: POPUP_PADDING }}
      >
        {choices.map((choice) => (
          <EmojiCell
            key={choice.text}
            choice={choice}
            picker={picker}
            width={EMOJI_CELL_SIZE}
            isSelected={choice.text === target.choice.text}
            onPress={() => onPick(choice)}
          />
        ))}
      </View>
    </>
  );
}
