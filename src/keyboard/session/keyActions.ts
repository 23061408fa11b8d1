import type { KeyAction } from '@/domain/layouts/keyAction';
import type { EditorAction } from '@/domain/typing/field';
import { isShiftTapped } from '@/domain/typing/shift';

import type { MessageActions } from './messageActions';
import type { NavigationActions } from './navigationActions';
import type { SessionCore } from './sessionCore';
import type { TranslationActions } from './translationActions';

/** What the action key does next: one of the host field's actions, or one of the keyboard's. */
export type ActionKeyRole =
  EditorAction | 'confirm' | 'lineBreak' | 'stopEditing' | 'translate' | 'insert';

export interface KeyActions {
  getActionKeyRole(): ActionKeyRole;
  handleKeyDown(): void;
  handleKeyAction(action: KeyAction): void;
}

interface KeyActionDependencies {
  translation: TranslationActions;
  message: MessageActions;
  navigation: NavigationActions;
}

export function createKeyActions(
  { runtime, store, targets, typing }: SessionCore,
  { translation, message, navigation }: KeyActionDependencies,
): KeyActions {
  const { inputMethod, crashReporter } = runtime.services;

  function getActionKeyRole(): ActionKeyRole {
    const { mode, panel, isEditing, input } = store.getState();
    const typingState = typing.store.getState();
    if (typingState.candidates.length > 0) return 'confirm';
    if (mode !== 'direct' && !panel && isShiftTapped(typingState)) return 'lineBreak';
    if (isEditing) return 'stopEditing';
    if (mode === 'direct' || targets.draftBox.getText() === '') return input.editorAction;
    return mode === 'live' || translation.getCurrentOutcome() ? 'insert' : 'translate';
  }

  function pressActionKey(): void {
    if (typing.confirmUnconvertedInput()) return;
    switch (getActionKeyRole()) {
      case 'confirm':
        return;
      case 'lineBreak':
        return typing.handleAction({ type: 'text', text: '\n', shiftedText: '\n' });
      case 'stopEditing':
        return navigation.stopEditing();
      case 'translate':
        return translation.translateBox();
      case 'insert':
        return void message.insertTranslation();
      default:
        if (!message.hasJustInserted()) typing.finishWord(targets.hostField.performEditorAction);
    }
  }

  function runKeyAction(action: KeyAction): void {
    switch (action.type) {
      case 'action':
        return pressActionKey();
      case 'toggleLatin':
        typing.resetKeys();
        return store.setState(({ usesLatinLayout }) => ({ usesLatinLayout: !usesLatinLayout }));
      case 'switchKeyboard':
        typing.finishWord();
        return inputMethod.switchKeyboard();
      default:
        return typing.handleAction(action);
    }
  }

  return {
    getActionKeyRole,
    handleKeyDown() {
      if (runtime.stores.settings.getState().hasHaptics) inputMethod.performHapticFeedback();
    },
    handleKeyAction(action) {
      // No error boundary covers a touch handler, and an uncaught error would end all three roots.
      try {
        runKeyAction(action);
      } catch (error) {
        crashReporter.notify(error);
        typing.abandonWord();
      }
    },
  };
}
