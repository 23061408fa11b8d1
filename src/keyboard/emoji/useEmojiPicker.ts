import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/runtime';
import type { Emoji } from '@/domain/emoji/emoji';
import { getEmojiCatalog } from '@/domain/emoji/emojiCatalog';
import { recordRecentEmoji, type EmojiChoice } from '@/domain/emoji/emojiHistory';
import { getEmojiNames } from '@/domain/emoji/emojiKeywords';
import { useUiLanguage } from '@/hooks/useUiLanguage';

const SKIN_TONE_IDS = ['light', 'mediumLight', 'medium', 'mediumDark', 'dark'] as const;

export interface EmojiPicker {
  /** The emoji that this phone can draw. */
  catalog: readonly Emoji[];
  getLabel(choice: EmojiChoice): string;
  pickEmoji(choice: EmojiChoice): void;
}

/** What the panel and the search results share. The result is stable, so a pick re-renders no cell. */
export function useEmojiPicker(onPickEmoji: (emoji: string) => void): EmojiPicker {
  const { device } = useServices();
  const { t } = useTranslation();
  const uiLanguage = useUiLanguage();
  const onPickEmojiRef = useRef(onPickEmoji);
  useLayoutEffect(() => {
    onPickEmojiRef.current = onPickEmoji;
  });

  const pickEmoji = useCallback((choice: EmojiChoice) => {
    onPickEmojiRef.current(choice.text);
    recordRecentEmoji(choice);
  }, []);

  return useMemo(() => {
    const names = getEmojiNames(uiLanguage);
    const getLabel = ({ emoji, text }: EmojiChoice): string => {
      const name = names[emoji.recordIndex] ?? text;
      const skinToneId = SKIN_TONE_IDS[emoji.skinVariants.indexOf(text)];
      if (skinToneId === undefined) return name;
      return t('emoji.nameWithSkinTone', { name, skinTone: t(`emoji.skinTones.${skinToneId}`) });
    };
    return { catalog: getEmojiCatalog(device.getEmojiVersion()), getLabel, pickEmoji };
  }, [device, pickEmoji, t, uiLanguage]);
}
