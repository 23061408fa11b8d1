import { isPasswordField } from '@/domain/typing/field';
import type { InputSession, SelectionChange } from '@/services/inputMethod/inputMethod';
import type { Unsubscribe } from '@/services/subscription';

import type { Dictation } from '../voice/dictation';
import { createHostField } from './hostField';
import { CLOSED_VIEWS, INITIAL_KEYBOARD_STATE } from './keyboardState';
import type { SessionCore } from './sessionCore';

/** Follows the focused field. All message text ends at a hide or at the next field. */
export function followInputMethod(core: SessionCore, dictation: Dictation): Unsubscribe {
  const { runtime, store, targets, typing } = core;
  const { inputMethod, recognizer } = runtime.services;

  /** The new field object knows none of the text that was typed into the previous one. */
  function bindHostField(input: InputSession): void {
    if (typing.getTarget() === targets.hostField) typing.abandonWord();
    targets.hostField = createHostField(inputMethod, input);
  }

  function clearMessageText(): void {
    dictation.cancelDictation();
    typing.abandonWord();
    for (const box of [targets.draftBox, targets.receiveBox, targets.queryBox]) box.setText('');
    core.translationTask.clearTranslation();
    core.backTranslationTask.clearTranslation();
    typing.clearHistory();
  }

  function startField(input: InputSession): void {
    const { fieldType } = input;
    const { messageFieldMode } = runtime.stores.settings.getState();
    clearMessageText();
    bindHostField(input);
    store.setState({
      ...CLOSED_VIEWS,
      input,
      mode: fieldType === 'message' ? messageFieldMode : 'direct',
      usesLatinLayout: isPasswordField(fieldType) || fieldType === 'email' || fieldType === 'url',
      messageLanguages: null,
      microphonePermission: recognizer.getPermissionStatus(),
    });
    typing.resetKeys();
    void runtime.modelManager.refreshModels();
    void runtime.entitlementManager.verifyStaleEntitlement();
  }

  function handleInputStart(input: InputSession): void {
    const previous = store.getState().input;
    // A restart that changes the type, as "show password" does, must apply that type's rules.
    const isSameField =
      input.sessionId === previous.sessionId && input.fieldType === previous.fieldType;
    if (!isSameField) return startField(input);
    bindHostField(input);
    store.setState({ input });
  }

  function handleSelectionChange(change: SelectionChange): void {
    const isExternal = targets.hostField.handleSelectionChange(change);
    if (typing.getTarget() !== targets.hostField) return;
    if (isExternal) typing.abandonWord();
    else typing.refreshCapsMode();
  }

  function handleHide(): void {
    const { sessionId } = INITIAL_KEYBOARD_STATE.input;
    const input = { ...store.getState().input, sessionId };
    clearMessageText();
    bindHostField(input);
    store.setState(({ mode }) => ({
      ...CLOSED_VIEWS,
      input,
      // Keeping the height of the mode avoids a jump while the keyboard slides away.
      mode: mode === 'direct' ? mode : 'compose',
      messageLanguages: null,
    }));
  }

  // Before the subscriptions, so that a start that throws leaves no listener behind.
  const currentInput = inputMethod.getCurrentSession();
  if (currentInput) startField(currentInput);
  const subscriptions = [
    inputMethod.onInputStart(handleInputStart),
    inputMethod.onSelectionChange(handleSelectionChange),
    inputMethod.onKeyboardHide(handleHide),
  ];

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    handleHide();
  };
}
