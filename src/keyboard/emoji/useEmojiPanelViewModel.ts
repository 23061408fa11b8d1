import { useCallback, useMemo, useRef, useState, type RefObject } from 'react';
import type {
  FlatList,
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from 'react-native';
import { useStore } from 'zustand';

import {
  createEmojiGridLayout,
  EMOJI_CELL_SIZE,
  getSectionIdAt,
  type EmojiGridLayout,
  type EmojiGridRow,
  type EmojiGridSection,
  type EmojiSectionId,
} from '@/domain/emoji/emojiGrid';
import {
  choosePreferredVariants,
  emojiHistoryStore,
  setPreferredVariant,
  type EmojiChoice,
} from '@/domain/emoji/emojiHistory';

import { TAB_BAR_HEIGHT } from './EmojiTabBar';
import { useEmojiPicker, type EmojiPicker } from './useEmojiPicker';

export const PANEL_PADDING = 4;
const MAX_COMPACT_HEIGHT = 200;
const MIN_COMPACT_WIDTH = 540;

/** The long-pressed cell. Its position is relative to the panel. */
export interface SkinToneTarget {
  choice: EmojiChoice;
  centerOffset: number;
  topOffset: number;
}

interface EmojiPanelViewModel extends EmojiGridLayout {
  picker: EmojiPicker;
  listRef: RefObject<FlatList<EmojiGridRow> | null>;
  /** The width of the grid, which is 0 until the first layout. */
  width: number;
  /** In a low and wide panel, the tabs share the footer's row. */
  isCompact: boolean;
  cellWidth: number;
  selectedSectionId: EmojiSectionId | undefined;
  skinToneTarget: SkinToneTarget | null;
  handleLayout(event: LayoutChangeEvent): void;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  selectSection(section: EmojiGridSection): void;
  openSkinTones(choice: EmojiChoice, row: EmojiGridRow): void;
  closeSkinTones(): void;
  pickSkinTone(choice: EmojiChoice): void;
}

export function useEmojiPanelViewModel(onPickEmoji: (emoji: string) => void): EmojiPanelViewModel {
  const picker = useEmojiPicker(onPickEmoji);
  const listRef = useRef<FlatList<EmojiGridRow>>(null);
  const scrollOffsetRef = useRef(0);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [scrolledSectionId, setScrolledSectionId] = useState<EmojiSectionId>();
  const [skinToneTarget, setSkinToneTarget] = useState<SkinToneTarget | null>(null);
  // Read once for each opening, so that a pick does not move the grid under the finger.
  const [recentChoices] = useState(() => emojiHistoryStore.getState().recentChoices);
  const preferredVariants = useStore(emojiHistoryStore, (history) => history.preferredVariants);

  const width = Math.max(0, size.width - 2 * PANEL_PADDING);
  const isCompact = size.height <= MAX_COMPACT_HEIGHT && width >= MIN_COMPACT_WIDTH;
  const gridTop = isCompact ? 0 : TAB_BAR_HEIGHT;
  const columnCount = Math.floor(width / EMOJI_CELL_SIZE);
  const cellWidth = width / Math.max(1, columnCount);
  const { rows, sections } = useMemo((): EmojiGridLayout => {
    if (columnCount === 0) return { rows: [], sections: [] };
    const catalogChoices = choosePreferredVariants(picker.catalog, preferredVariants);
    return createEmojiGridLayout(recentChoices, catalogChoices, columnCount);
  }, [columnCount, picker, preferredVariants, recentChoices]);

  const openSkinTones = useCallback(
    (choice: EmojiChoice, row: EmojiGridRow) =>
      setSkinToneTarget({
        choice,
        centerOffset: PANEL_PADDING + (row.choices.indexOf(choice) + 0.5) * cellWidth,
        topOffset: gridTop + row.offset - scrollOffsetRef.current,
      }),
    [cellWidth, gridTop],
  );

  return {
    picker,
    listRef,
    rows,
    sections,
    width,
    isCompact,
    cellWidth,
    selectedSectionId: scrolledSectionId ?? sections[0]?.id,
    skinToneTarget,
    openSkinTones,
    handleLayout: (event) => setSize(event.nativeEvent.layout),
    handleScroll: (event) => {
      scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      setScrolledSectionId(getSectionIdAt(sections, scrollOffsetRef.current));
    },
    selectSection: ({ id, offset }) => {
      setScrolledSectionId(id);
      listRef.current?.scrollToOffset({ offset, animated: false });
    },
    closeSkinTones: () => setSkinToneTarget(null),
    pickSkinTone: (choice) => {
      picker.pickEmoji(choice);
      setPreferredVariant(choice);
      setSkinToneTarget(null);
    },
  };
}
