import { createStore } from 'zustand/vanilla';

import type { Emoji } from './emoji';

/** An emoji in the skin tone in which it is shown and inserted. */
export interface EmojiChoice {
  emoji: Emoji;
  text: string;
}

export interface EmojiHistory {
  /** Most recent first. */
  recentChoices: readonly EmojiChoice[];
  /** The skin tone that was last chosen, by the emoji's untoned text. */
  preferredVariants: Readonly<Record<string, string>>;
}

export const MAX_RECENT_COUNT = 24;

/** Picked emoji are part of a message, so the history is never persisted and ends with the process. */
export const emojiHistoryStore = createStore<EmojiHistory>(() => ({
  recentChoices: [],
  preferredVariants: {},
}));

export function recordRecentEmoji(choice: EmojiChoice): void {
  emojiHistoryStore.setState(({ recentChoices }) => ({
    recentChoices: [choice, ...recentChoices.filter(({ text }) => text !== choice.text)].slice(
      0,
      MAX_RECENT_COUNT,
    ),
  }));
}

export function setPreferredVariant({ emoji, text }: EmojiChoice): void {
  emojiHistoryStore.setState(({ preferredVariants }) => ({
    preferredVariants: { ...preferredVariants, [emoji.text]: text },
  }));
}

export function choosePreferredVariants(
  emojis: readonly Emoji[],
  preferredVariants: EmojiHistory['preferredVariants'],
): EmojiChoice[] {
  return emojis.map((emoji) => ({ emoji, text: preferredVariants[emoji.text] ?? emoji.text }));
}
