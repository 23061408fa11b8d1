import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

/** The list renders and measures about one batch of rows in this time. */
const SCROLL_DELAY_MS = 100;

interface ListScrollProps<Item> extends Pick<
  FlatListProps<Item>,
  'onScrollToIndexFailed' | 'onTouchStart'
> {
  ref: RefObject<FlatList<Item> | null>;
}

/** Returns the props that make a list scroll to each row that is added to `items`. */
export function useScrollToAddedRow<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): ListScrollProps<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const keys = items.map(getKey);
  const previousKeysRef = useRef(keys);

  function cancelScroll(): void {
    clearTimeout(timerRef.current);
  }

  function scheduleScroll(index: number): void {
    timerRef.current = setTimeout(
      () => listRef.current?.scrollToIndex({ index, viewPosition: 0.5 }),
      SCROLL_DELAY_MS,
    );
  }

  const handleRowCountChange = useEffectEvent(() => {
    const previousKeys = new Set(previousKeysRef.current);
    const addedIndex = keys.findLastIndex((key) => !previousKeys.has(key));
    if (addedIndex >= 0) scheduleScroll(addedIndex);
  });

  useEffect(() => {
    handleRowCountChange();
    return cancelScroll;
  }, [keys.length]);
  useEffect(() => {
    previousKeysRef.current = keys;
  });

  return {
    ref: listRef,
    onTouchStart: cancelScroll,
    // Rows differ in height, so the list reaches a distant index only by measuring those before it.
    onScrollToIndexFailed({ index, averageItemLength }) {
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      scheduleScroll(index);
    },
  };
}
