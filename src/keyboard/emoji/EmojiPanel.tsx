import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { EmojiRow } from './EmojiRow';
import { EmojiTabBar } from './EmojiTabBar';
import { SkinTonePopup } from './SkinTonePopup';
import { useEmojiPanelViewModel } from './useEmojiPanelViewModel';

/** The number of rows that fill the tallest panel. */
const INITIAL_ROW_COUNT = 6;
/** In viewport heights. The viewport is low, so a fling needs several ready. */
const RENDER_WINDOW_SIZE = 9;

interface EmojiPanelProps {
  onPickEmoji(emoji: string): void;
  onOpenSearch(): void;
  /** The row of keys under the grid. */
  footer: ReactNode;
}

export function EmojiPanel({ onPickEmoji, onOpenSearch, footer }: EmojiPanelProps): ReactElement {
  const { listRef, rows, picker, width, skinToneTarget, ...viewModel } =
    useEmojiPanelViewModel(onPickEmoji);
  return (
    <View className="flex-1">
      <View testID="emoji-panel" className="mx-1 flex-1" onLayout={viewModel.handleLayout}>
        {rows.length > 0 && (
          <View className="flex-1" aria-hidden={skinToneTarget !== null}>
            <EmojiTabBar
              width={width}
              sections={viewModel.sections}
              selectedSectionId={viewModel.selectedSectionId}
              onSelectSection={viewModel.selectSection}
              onOpenSearch={onOpenSearch}
            />
            <FlatList
              ref={listRef}
              testID="emoji-grid"
              data={rows}
              getItemLayout={(_, index) => ({
                index,
                length: rows[index]?.height ?? 0,
                offset: rows[index]?.offset ?? 0,
              })}
              renderItem={({ item }) => (
                <EmojiRow
                  row={item}
                  cellWidth={viewModel.cellWidth}
                  picker={picker}
                  onOpenSkinTones={viewModel.openSkinTones}
                />
              )}
              initialNumToRender={INITIAL_ROW_COUNT}
              maxToRenderPerBatch={INITIAL_ROW_COUNT}
              windowSize={RENDER_WINDOW_SIZE}
              showsVerticalScrollIndicator={false}
              keyboardShouldPersistTaps="always"
              scrollEventThrottle={16}
              onScroll={viewModel.handleScroll}
            />
          </View>
        )}
        {skinToneTarget && (
          <SkinTonePopup
            target={skinToneTarget}
            panelWidth={width}
            picker={picker}
            onPick={viewModel.pickSkinTone}
            onClose={viewModel.closeSkinTones}
          />
        )}
      </View>
      {footer}
    </View>
  );
}
