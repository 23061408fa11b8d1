import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EMOJI_CELL_SIZE } from '@/domain/emoji/emojiGrid';
import { choosePreferredVariants, emojiHistoryStore } from '@/domain/emoji/emojiHistory';
import { searchEmoji } from '@/domain/emoji/searchEmoji';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { EmojiCell } from './EmojiCell';
import { useEmojiPicker } from './useEmojiPicker';

/** Sizes the grid until the first layout event. */
const INITIAL_SIZE = { width: 352, height: EMOJI_CELL_SIZE };

interface EmojiSearchResultsProps {
  query: string;
  /** Its keywords are searched together with the English ones. */
  languageCode: string;
  onPickEmoji(emoji: string): void;
}

export function EmojiSearchResults({
  query,
  languageCode,
  onPickEmoji,
}: EmojiSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const picker = useEmojiPicker(onPickEmoji);
  // The typed letter appears first, and the results follow.
  const searchedQuery = useDeferredValue(query.trim());
  const choices = useMemo(
    () =>
      choosePreferredVariants(
        searchEmoji(picker.catalog, searchedQuery, languageCode),
        emojiHistoryStore.getState().preferredVariants,
      ),
    [languageCode, picker, searchedQuery],
  );
  const [size, setSize] = useState(INITIAL_SIZE);
  const columnCount = Math.max(2, Math.floor(size.width / EMOJI_CELL_SIZE));
  const emptyMessage = t(searchedQuery === '' ? 'emoji.searchHint' : 'emoji.noResults');
  useAnnouncement(choices.length === 0 ? emptyMessage : null);

  return (
    <View
      className="mx-1 flex-1 justify-center"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {choices.length === 0 ? (
        <AppText variant="secondary" className="px-2 text-center" numberOfLines={2}>
          {emptyMessage}
        </AppText>
      ) : (
        <FlatList
          // A new query starts at its best result.
          key={`${columnCount} ${searchedQuery}`}
          numColumns={columnCount}
          columnWrapperStyle={{ height: Math.min(EMOJI_CELL_SIZE, size.height) }}
          initialNumToRender={Math.ceil(size.height / EMOJI_CELL_SIZE)}
          data={choices}
          keyExtractor={(choice) => choice.text}
          renderItem={({ item }) => (
            <EmojiCell choice={item} picker={picker} width={size.width / columnCount} />
          )}
          windowSize={3}
          keyboardShouldPersistTaps="always"
        />
      )}
    </View>
  );
}
