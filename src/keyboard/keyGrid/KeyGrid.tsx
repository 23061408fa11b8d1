import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/Icon';
import type { Key } from '@/domain/layouts/key';
import type { KeyAction, KeyPage, ShiftState } from '@/domain/layouts/keyAction';
import type { KeyboardLayout } from '@/domain/layouts/keyboardLayout';
import { createPageCache } from '@/domain/layouts/keyRows';
import { hasDigitPad } from '@/domain/layouts/padKeys';
import { isSensitiveField, type FieldType } from '@/domain/typing/field';

import { GridKey } from './GridKey';
import { getKeyAppearance } from './keyAppearance';
import { getLabelFontSize, getMinLetterWidth } from './labelSize';
import { PressOverlay } from './PressOverlay';
import { useGridResponder } from './useGridResponder';
import { useTouchTracker } from './useTouchTracker';

export interface KeyGridProps {
  /** A change cancels the press in progress. */
  sessionId: number;
  layout: KeyboardLayout;
  fieldType: FieldType;
  page: KeyPage;
  shiftState: ShiftState;
  hasNumberRow: boolean;
  showsKeyPreviews: boolean;
  /** The label of the key that emits `toggleLatin`. Null hides the key. */
  latinToggleLabel: string | null;
  spaceLabel: string;
  actionIcon: IconName;
  actionLabel: string;
  /** In dp. The rows share it equally. */
  height: number;
  onKeyDown(): void;
  onKeyAction(action: KeyAction): void;
}

/** Sizes the labels until the first layout event. */
const INITIAL_WIDTH = 360;

export const KeyGrid = memo(function KeyGrid(props: KeyGridProps): ReactElement {
  const { layout, fieldType, page, hasNumberRow, height, onKeyDown, onKeyAction } = props;
  const { t } = useTranslation();
  const [width, setWidth] = useState(INITIAL_WIDTH);

  const hasLatinKey = props.latinToggleLabel !== null;
  const getKeyRows = useMemo(
    () => createPageCache({ layout, fieldType, hasNumberRow, hasLatinKey }),
    [layout, fieldType, hasNumberRow, hasLatinKey],
  );
  const size = { width, height };
  const tracker = useTouchTracker(
    { getKeyRows, page, size, onKeyDown, onKeyAction },
    props.sessionId,
  );
  const responderProps = useGridResponder(tracker, setWidth);

  const rows = getKeyRows(page);
  const rowHeight = height / rows.length;
  const keys = rows.flat();
  const keyWidth = width * getMinLetterWidth(keys);
  const isPad = hasDigitPad(fieldType);
  const { labelScale, scriptLabel } = layout;

  const renderKey = (key: Key, index: number): ReactElement => {
    const appearance = getKeyAppearance(key, { ...props, scriptLabel, isPad }, t);
    const { label = '' } = appearance;
    const fontSize =
      key.type === 'text'
        ? getLabelFontSize({ label, keyWidth, rowHeight, labelScale })
        : undefined;
    return (
      <GridKey
        key={index}
        {...appearance}
        gridKey={key}
        rowHeight={rowHeight}
        fontSize={fontSize}
        tracker={tracker}
      />
    );
  };

  return (
    <View testID="key-grid" style={{ height, direction: 'ltr', zIndex: 1 }} {...responderProps}>
      {keys.map(renderKey)}
      <PressOverlay
        tracker={tracker}
        size={size}
        rowCount={rows.length}
        labelScale={labelScale}
        isShifted={props.shiftState !== 'off'}
        showsKeyPreviews={props.showsKeyPreviews && !isPad}
        isUnderPlainBar={isSensitiveField(fieldType)}
      />
      {/* The target of every pointer. It is a sibling of the keys because Android sends no hover
          events, which TalkBack explores with, to the children of a box-only view. */}
      <View collapsable={false} style={styles.touchTarget} />
    </View>
  );
});

const styles = StyleSheet.create({
  touchTarget: { position: 'absolute', inset: 0, pointerEvents: 'box-only' },
});
