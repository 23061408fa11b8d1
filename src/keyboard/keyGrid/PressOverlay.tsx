import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useTheme } from '@/contexts/theme';
import type { KeyText } from '@/domain/layouts/key';
import { POPUP_PADDING } from '@/domain/layouts/touch/alternatesPopup';
import { clamp, getKeyBounds, type GridSize } from '@/domain/layouts/touch/gridGeometry';
import type { TouchTracker } from '@/domain/layouts/touch/touchTracker';

import { PLAIN_BAR_HEIGHT, TOP_BAR_HEIGHT } from '../keyboardMetrics';
import { Highlight } from './Highlight';
import { KeyLabel } from './KeyLabel';
import { getLabelFontSize } from './labelSize';

interface PressOverlayProps {
  tracker: TouchTracker;
  size: GridSize;
  rowCount: number;
  labelScale: number;
  isShifted: boolean;
  showsKeyPreviews: boolean;
  /** True if only the low bar of a sensitive field is above the grid. */
  isUnderPlainBar: boolean;
}

// Lengths are in dp.
const CELL_HEIGHT = 40;
const OVERLAY_HEIGHT = CELL_HEIGHT + 2 * POPUP_PADDING;
const OVERLAY_RADIUS = 12;
const PREVIEW_CELL_WIDTH = 38;
const PREVIEW_LABEL_SCALE = 1.25;

/**
 * Displays the key preview or the long-press popup above the pressed key. It mounts at each press,
 * so it and its parts use plain styles: NativeWind would resolve their classes every time.
 */
export function PressOverlay({
  tracker,
  size,
  rowCount,
  labelScale,
  isShifted,
  showsKeyPreviews,
  isUnderPlainBar,
}: PressOverlayProps): ReactElement | null {
  const { colors } = useTheme();
  const { pressedKey, popup } = useStore(tracker.feedback);
  if (pressedKey?.type !== 'text' || (!popup && !showsKeyPreviews)) return null;

  const keyBounds = getKeyBounds(pressedKey, rowCount, size);
  const cells: KeyText[] = popup?.cells ?? [pressedKey];
  const cellWidth = popup?.cellWidth ?? PREVIEW_CELL_WIDTH;
  const cellsLeft = popup?.left ?? keyBounds.left + (keyBounds.width - cellWidth) / 2;
  // The keyboard's window clips anything above the bar.
  const maxOverhang = isUnderPlainBar ? PLAIN_BAR_HEIGHT : TOP_BAR_HEIGHT;
  const width = cells.length * cellWidth + 2 * POPUP_PADDING;

  return (
    <View
      testID={popup ? 'alternates-popup' : 'preview-popup'}
      aria-hidden
      cssInterop={false}
      style={{
        position: 'absolute',
        flexDirection: 'row',
        borderRadius: OVERLAY_RADIUS,
        backgroundColor: colors.letterKey,
        left: clamp(cellsLeft - POPUP_PADDING, 0, size.width - width),
        top: Math.max(-maxOverhang, keyBounds.top - OVERLAY_HEIGHT),
        height: OVERLAY_HEIGHT,
        padding: POPUP_PADDING,
        boxShadow: '0 3px 12px rgba(0, 0, 0, 0.4)',
      }}
    >
      <Highlight borderRadius={OVERLAY_RADIUS} opacity={0.1} />
      {cells.map((cell, index) => {
        const label = isShifted ? cell.shiftedLabel : cell.label;
        const isSelected = index === popup?.selectedIndex;
        const fontSize = getLabelFontSize({
          label,
          keyWidth: cellWidth,
          rowHeight: CELL_HEIGHT,
          labelScale,
        });
        return (
          <View
            key={cell.text}
            cssInterop={false}
            style={{
              width: cellWidth,
              justifyContent: 'center',
              borderRadius: 8,
              backgroundColor: isSelected ? colors.primary : undefined,
            }}
          >
            <KeyLabel
              label={label}
              fontSize={popup ? fontSize : fontSize * PREVIEW_LABEL_SCALE}
              color={isSelected ? 'onPrimary' : 'foreground'}
            />
          </View>
        );
      })}
    </View>
  );
}
