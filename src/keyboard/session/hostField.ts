import { getLastGrapheme } from '@/domain/text/graphemes';
import { isSensitiveField } from '@/domain/typing/field';
import { KNOWN_TEXT_LENGTH, START_OF_TEXT, type TextTarget } from '@/domain/typing/textTarget';
import type {
  InputMethod,
  InputSession,
  SelectionChange,
} from '@/services/inputMethod/inputMethod';

import { createSelectionTracker } from './selectionTracker';

/** The focused field of another app, for one session. Its text is never read. */
export interface HostField extends TextTarget {
  performEditorAction(): void;
  /** Returns true if the user or the app caused `change`, which ends the composing word. */
  handleSelectionChange(change: SelectionChange): boolean;
}

export function createHostField(inputMethod: InputMethod, session: InputSession): HostField {
  const { sessionId, fieldType, editorAction } = session;
  const tracker = createSelectionTracker(session);
  let knownText = '';
  let composingLength = 0;

  function setKnownText(text: string): void {
    knownText = isSensitiveField(fieldType) ? '' : text.slice(-KNOWN_TEXT_LENGTH);
  }

  function forgetKnownText(): void {
    setKnownText(tracker.isAtStart() ? START_OF_TEXT : '');
    composingLength = 0;
  }

  function recordEdit(removedLength: number, text: string, leavesComposingText = false): void {
    tracker.expectMove({ distance: text.length - removedLength, leavesComposingText });
    setKnownText(knownText.slice(0, Math.max(0, knownText.length - removedLength)) + text);
    composingLength = leavesComposingText ? text.length : 0;
  }

  forgetKnownText();

  return {
    getKnownText: () => knownText,
    getNextCharacter: () => '',
    commitText(text) {
      inputMethod.commitText(sessionId, text);
      recordEdit(composingLength, text);
    },
    setComposingText(text) {
      inputMethod.setComposingText(sessionId, text);
      recordEdit(composingLength, text, true);
    },
    finishComposingText() {
      inputMethod.finishComposingText(sessionId);
      composingLength = 0;
    },
    replaceBeforeCursor(length, text) {
      inputMethod.replaceBeforeCursor(sessionId, length, text);
      recordEdit(length, text);
    },
    deleteBackward() {
      inputMethod.deleteBackward(sessionId);
      // Editors delete a cluster of several code points whole or in part, each by its own rule.
      const isPredictable = knownText.length > 1 && getLastGrapheme(knownText).length === 1;
      if (isPredictable) return recordEdit(1, '');
      tracker.expectMove({ distance: null, leavesComposingText: false });
      forgetKnownText();
    },
    moveCursor(stepCount) {
      inputMethod.moveCursor(sessionId, stepCount);
      setKnownText('');
    },
    performEditorAction() {
      inputMethod.performEditorAction(sessionId);
      if (editorAction === 'newline') recordEdit(0, '\n');
      else setKnownText('');
    },
    requestCapsMode(onAnswer) {
      inputMethod.getCursorCapsMode(sessionId).then(onAnswer, () => onAnswer('none'));
    },
    handleSelectionChange(change) {
      if (change.sessionId !== sessionId) return false;
      const isOwnChange = tracker.isOwnChange(change, composingLength > 0);
      const isAtUnknownStart = knownText === '' && tracker.isAtStart();
      if (!isOwnChange || isAtUnknownStart) forgetKnownText();
      return !isOwnChange;
    },
  };
}
