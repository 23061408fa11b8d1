import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { EmojiRow } from './EmojiRow';
import { EmojiTabBar } from './EmojiTabBar';
import { SkinTonePopup } from './SkinTonePopup';
import { PANEL_PADDING, useEmojiPanelViewModel } from './useEmojiPanelViewModel';

/** The number of rows that fill the tallest panel. */
const INITIAL_ROW_COUNT = 6;
/** In viewport heights. The viewport is low, so a fling needs several ready. */
const RENDER_WINDOW_SIZE = 9;
const COMPACT_TAB_BAR_SHARE = 0.62;

interface EmojiPanelProps {
  onPickEmoji(emoji: string): void;
  onOpenSearch(): void;
  /** The row of keys under the grid. */
  footer: ReactNode;
}

export function EmojiPanel({ onPickEmoji, onOpenSearch, footer }: EmojiPanelProps): ReactElement {
  const { listRef, rows, picker, width, isCompact, skinToneTarget, ...viewModel } =
    useEmojiPanelViewModel(onPickEmoji);
  const tabBar = rows.length > 0 && (
    <EmojiTabBar
      width={isCompact ? width * COMPACT_TAB_BAR_SHARE : width}
      sections={viewModel.sections}
      selectedSectionId={viewModel.selectedSectionId}
      onSelectSection={viewModel.selectSection}
      onOpenSearch={onOpenSearch}
    />
  );

  return (
    <View testID="emoji-panel" className="flex-1" onLayout={viewModel.handleLayout}>
      <View className="flex-1" aria-hidden={skinToneTarget !== null}>
        <View className="flex-1" style={{ paddingHorizontal: PANEL_PADDING }}>
          {!isCompact && tabBar}
          {rows.length > 0 && (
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
          )}
        </View>
        <View className="flex-row items-center">
          {isCompact && <View style={{ paddingStart: PANEL_PADDING }}>{tabBar}</View>}
          <View className="flex-1">{footer}</View>
        </View>
      </View>
      {skinToneTarget && (
        <SkinTonePopup
          target={skinToneTarget}
          panelWidth={width + 2 * PANEL_PADDING}
          picker={picker}
          onPick={viewModel.pickSkinTone}
          onClose={viewModel.closeSkinTones}
        />
      )}
    </View>
  );
}
