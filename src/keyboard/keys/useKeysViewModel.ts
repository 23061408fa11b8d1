import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { getNativeLanguageName } from '@/domain/languages/languageNames';
import { getLayout } from '@/domain/layouts/layoutRegistry';
import { isPasswordField } from '@/domain/typing/field';
import { getShiftState } from '@/domain/typing/shift';
import { useSettings } from '@/hooks/useSettings';

import { selectKeyboardMetrics } from '../keyboardMetrics';
import type { KeyGridProps } from '../keyGrid/KeyGrid';
import type { ActionKeyRole } from '../session/keyActions';
import {
  useKeyboardState,
  useSession,
  useSessionValue,
  useTypingValue,
} from '../session/sessionContext';
import { getActiveLayout, getNativeLayout } from '../session/sessionLanguages';

const ACTION_ICONS: Record<ActionKeyRole, IconName> = {
  translate: 'language',
  insert: 'arrow-up',
  confirm: 'checkmark',
  lineBreak: 'return-down-back',
  stopEditing: 'checkmark',
  newline: 'return-down-back',
  send: 'send',
  search: 'search',
  go: 'arrow-forward',
  next: 'chevron-forward',
  previous: 'chevron-back',
  done: 'checkmark',
};

export function useKeysViewModel(): KeyGridProps {
  const { t } = useTranslation();
  const { keys } = useSession();
  const { input, mode, isEditing } = useKeyboardState();
  const { hasNumberRow, hasKeyPreviews } = useSettings();
  const { gridHeight } = useSessionValue(selectKeyboardMetrics);
  const { layout, nativeLayout } = useSessionValue(({ runtime, store }) => ({
    layout: getActiveLayout(runtime, store.getState()),
    nativeLayout: getNativeLayout(runtime, store.getState()),
  }));
  const { page, shiftState, actionRole } = useTypingValue(({ typing }) => ({
    page: typing.store.getState().page,
    shiftState: getShiftState(typing.store.getState()),
    actionRole: keys.getActionKeyRole(),
  }));
  const otherLayout = layout === nativeLayout ? getLayout('en') : nativeLayout;

  return {
    sessionId: input.sessionId,
    layout,
    fieldType: mode === 'direct' && !isEditing ? input.fieldType : 'message',
    page,
    shiftState,
    hasNumberRow,
    showsKeyPreviews: hasKeyPreviews && !isPasswordField(input.fieldType),
    latinToggleLabel: nativeLayout.isLatin ? null : otherLayout.scriptLabel,
    spaceLabel: getNativeLanguageName(layout.languageCode),
    actionIcon: ACTION_ICONS[actionRole],
    actionLabel: t(`keyboard.actions.${actionRole}`),
    height: gridHeight,
    onKeyDown: keys.handleKeyDown,
    onKeyAction: keys.handleKeyAction,
  };
}
