import { useReducer, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import ReorderableList, {
  useIsActive,
  useReorderableDrag,
  type ReorderableListProps,
} from 'react-native-reorderable-list';

import { useScrollToAddedRow } from '@/hooks/useScrollToAddedRow';

import { CardSegment } from './Card';
import { Icon } from './Icon';

/** The list clips a scaled row, so the dragged row is marked by its color alone. */
const CELL_ANIMATIONS = { opacity: 1, transform: [] };
const CONTENT_STYLE = { paddingBottom: 24 };

interface SortableListProps<Item> extends Omit<ReorderableListProps<Item>, 'onReorder'> {
  keyExtractor(item: Item): string;
  onMoveItem(fromIndex: number, toIndex: number): void;
}

/** A virtualized list whose `SortableRow`s are reordered by their handles. */
export function SortableList<Item>({
  onMoveItem,
  ...listProps
}: SortableListProps<Item>): ReactElement {
  // Rows return to their slots only on a render, and a refused move does not change `data`.
  const [dropCount, countDrop] = useReducer((count: number) => count + 1, 0);
  const scrollProps = useScrollToAddedRow(listProps.data, listProps.keyExtractor);
  return (
    <ReorderableList
      shouldUpdateActiveItem
      cellAnimations={CELL_ANIMATIONS}
      contentContainerStyle={CONTENT_STYLE}
      showsVerticalScrollIndicator={false}
      windowSize={7}
      extraData={dropCount}
      onReorder={({ from, to }) => {
        countDrop();
        onMoveItem(from, to);
      }}
      {...scrollProps}
      {...listProps}
    />
  );
}

interface SortableRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

export function SortableRow({ isFirst, isLast, children }: SortableRowProps): ReactElement {
  const isDragged = useIsActive();
  return (
    <CardSegment isFirst={isFirst || isDragged} isLast={isLast || isDragged}>
      <View className={`flex-row items-center ${isDragged ? 'bg-tint' : ''}`}>{children}</View>
    </CardSegment>
  );
}

interface DragHandleProps {
  label: string;
  /** Moves the row by one index, for screen readers. */
  onMoveBy(offset: -1 | 1): void;
}

export function DragHandle({ label, onMoveBy }: DragHandleProps): ReactElement {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={[
        { name: 'moveUp', label: t('common.moveUp') },
        { name: 'moveDown', label: t('common.moveDown') },
      ]}
      className="min-h-11 w-11 items-center justify-center self-stretch pe-1"
      onAccessibilityAction={(event) =>
        onMoveBy(event.nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      onPressIn={startDrag}
    >
      <Icon name="reorder-two-outline" color="muted" />
    </Pressable>
  );
}
