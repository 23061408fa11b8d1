import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { useStore } from 'zustand';

import { getKeyAction, getKeyId, getTextAction, type Key } from '@/domain/layouts/key';
import type { KeyAction } from '@/domain/layouts/keyAction';
import type { TouchTracker } from '@/domain/layouts/touch/touchTracker';

import { getSpokenText, type KeyAppearance } from './keyAppearance';
import { KeyFace } from './KeyFace';

interface GridKeyProps extends KeyAppearance {
  gridKey: Key;
  rowHeight: number;
  fontSize: number | undefined;
  tracker: TouchTracker;
}

interface ScreenReaderAction {
  name: string;
  label?: string;
  keyAction: KeyAction;
}

/** In dp. */
const HORIZONTAL_GAP = 4.5;
/** The share of the row's height that is the gap above a key, and again below it. */
const VERTICAL_GAP_RATIO = 0.078;

/** A screen reader cannot long-press and slide, so each long-press result is an action. */
function getScreenReaderActions(key: Key, t: TFunction): ScreenReaderAction[] {
  const actions: ScreenReaderAction[] = [{ name: 'activate', keyAction: getKeyAction(key) }];
  if (key.type === 'text') {
    return actions.concat(
      key.alternates.map((alternate) => ({
        name: alternate.text,
        label: getSpokenText(alternate.text, t),
        keyAction: getTextAction(alternate),
      })),
    );
  }
  return key.id === 'shift'
    ? [...actions, { name: 'capsLock', label: t('keys.capsLock'), keyAction: { type: 'capsLock' } }]
    : actions;
}

/** Displays one key and exposes it to screen readers. Touches go to the grid instead. */
export const GridKey = memo(function GridKey({
  gridKey,
  rowHeight,
  tracker,
  accessibilityLabel,
  ...faceProps
}: GridKeyProps): ReactElement {
  const { t } = useTranslation();
  const isPressed = useStore(tracker.feedback, ({ pressedKey }) => pressedKey === gridKey);
  const actions = getScreenReaderActions(gridKey, t);

  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const action = actions.find(({ name }) => name === nativeEvent.actionName);
    if (action) tracker.activateKey(action.keyAction);
  };

  return (
    <View
      // It has no classes, and NativeWind would process its `style` at each press.
      cssInterop={false}
      testID={`key-${getKeyId(gridKey)}`}
      accessible
      role="button"
      aria-label={accessibilityLabel}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={handleAccessibilityAction}
      style={{
        position: 'absolute',
        left: `${gridKey.left * 100}%`,
        width: `${gridKey.width * 100}%`,
        top: gridKey.rowIndex * rowHeight,
        height: rowHeight,
        paddingHorizontal: HORIZONTAL_GAP / 2,
        paddingVertical: rowHeight * VERTICAL_GAP_RATIO,
      }}
    >
      <KeyFace
        {...faceProps}
        isPressed={isPressed}
        hint={gridKey.type === 'text' ? gridKey.hint : undefined}
      />
    </View>
  );
});
