import type { KeyAction } from '@/domain/layouts/keyAction';
import type { EditorAction } from '@/domain/typing/field';
import { isShiftTapped } from '@/domain/typing/shift';

import type { MessageActions } from './messageActions';
import type { NavigationActions } from './navigationActions';
import type { SessionCore } from './sessionCore';
import { getPairLanguages } from './sessionLanguages';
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
  { runtime, store, targets, typing, translationTask }: SessionCore,
  { translation, message, navigation }: KeyActionDependencies,
): KeyActions {
  const { inputMethod, crashReporter } = runtime.services;

  function getDraftRole(): 'translate' | 'insert' {
    const state = store.getState();
    // A banner covers the preview, and the key must not insert what the user cannot see.
    if (state.banner || translationTask.store.getState().status === 'error') return 'translate';
    if (state.mode === 'live') return getPairLanguages(runtime, state) ? 'insert' : 'translate';
    return translation.getCurrentOutcome() ? 'insert' : 'translate';
  }

  function getRoleWithoutCandidates(): Exclude<ActionKeyRole, 'confirm'> {
    const { mode, panel, isEditing, input } = store.getState();
    if (mode !== 'direct' && !panel && isShiftTapped(typing.store.getState())) return 'lineBreak';
    if (isEditing) return 'stopEditing';
    const hasDraft = mode !== 'direct' && /\S/.test(targets.draftBox.getText());
    return hasDraft ? getDraftRole() : input.editorAction;
  }

  function pressActionKey(): void {
    if (typing.confirmUnconvertedInput()) return;
    switch (getRoleWithoutCandidates()) {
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
    getActionKeyRole: () =>
      typing.store.getState().candidates.length > 0 ? 'confirm' : getRoleWithoutCandidates(),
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
