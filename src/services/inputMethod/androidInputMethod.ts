import type {
  InputMethodModule,
  NativeInputSession,
} from '@modules/input-method/inputMethodModule';

import { APP_SCHEME } from '@/constants/appIdentity';

import { toUnsubscribe } from '../toUnsubscribe';
import { KEY_CODE } from './androidConstants';
import {
  getActionId,
  getRequestedCapsModes,
  isMultiLineField,
  toCapsMode,
  toInputSession,
} from './editorInfo';
import type { InputMethod } from './inputMethod';

export function createAndroidInputMethod(nativeModule: InputMethodModule): InputMethod {
  function findSession(sessionId: number): NativeInputSession | null {
    const session = nativeModule.getCurrentSession();
    return session?.sessionId === sessionId ? session : null;
  }

  return {
    getCurrentSession() {
      const session = nativeModule.getCurrentSession();
      return session ? toInputSession(session) : null;
    },
    onInputStart: (listener) =>
      toUnsubscribe(
        nativeModule.addListener('onInputStart', (session) => listener(toInputSession(session))),
      ),
    onSelectionChange: (listener) =>
      toUnsubscribe(nativeModule.addListener('onSelectionChange', listener)),
    onKeyboardHide: (listener) =>
      toUnsubscribe(nativeModule.addListener('onKeyboardHide', listener)),

    commitText: (sessionId, text) => nativeModule.commitText(sessionId, text),
    setComposingText: (sessionId, text) => nativeModule.setComposingText(sessionId, text),
    finishComposingText: (sessionId) => nativeModule.finishComposingText(sessionId),
    replaceBeforeCursor: (sessionId, length, text) =>
      nativeModule.replaceBeforeCursor(sessionId, length, text),
    // Key events let the editor find the grapheme boundaries, so the keyboard reads no text.
    deleteBackward: (sessionId) => nativeModule.sendKey(sessionId, KEY_CODE.backspace, 1),
    moveCursor(sessionId, stepCount) {
      const keyCode = stepCount < 0 ? KEY_CODE.left : KEY_CODE.right;
      nativeModule.sendKey(sessionId, keyCode, Math.abs(stepCount));
    },
    performEditorAction(sessionId) {
      const session = findSession(sessionId);
      if (!session) return;

      const actionId = getActionId(session);
      if (actionId !== null) {
        nativeModule.performEditorAction(sessionId, actionId);
      } else if (isMultiLineField(session)) {
        // Chat apps can treat an Enter key event as Send.
        nativeModule.commitText(sessionId, '\n');
      } else {
        nativeModule.sendKey(sessionId, KEY_CODE.enter, 1);
      }
    },
    async getCursorCapsMode(sessionId) {
      const session = findSession(sessionId);
      const requestedModes = session ? getRequestedCapsModes(session) : 0;
      const activeModes = await nativeModule.getCursorCapsMode(sessionId, requestedModes);
      return toCapsMode(requestedModes, activeModes);
    },

    setKeyboardHeight: (height, backgroundColor) =>
      nativeModule.setKeyboardHeight(height, backgroundColor),
    performHapticFeedback: () => nativeModule.performHapticFeedback(),
    switchKeyboard: () => nativeModule.switchKeyboard(),
    openAppRoute: (route) => nativeModule.openAppUrl(`${APP_SCHEME}://${route}`),
    openAppSettings: () => nativeModule.openAppSettings(),
  };
}
