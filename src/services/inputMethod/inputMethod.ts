import type { CapsMode, EditorAction, FieldType } from '@/domain/typing/field';

import type { Subscribe } from '../subscription';

/** Offsets in UTF-16 code units; -1 if the field does not report them. */
export interface SelectionRange {
  selectionStart: number;
  selectionEnd: number;
}

export interface InputSession extends SelectionRange {
  /** Changes for each new field and after each hide. Rotation and restarts keep it. */
  sessionId: number;
  fieldType: FieldType;
  editorAction: EditorAction;
  /** False if the field asks for no suggestions. */
  allowsSuggestions: boolean;
  /** The orientation of the screen. Rotation reports a restart with the new value. */
  isLandscape: boolean;
  /** True if this session was started before: after rotation, or when the app reset its field. */
  isRestart: boolean;
}

export interface SelectionChange extends SelectionRange {
  sessionId: number;
  /** The end offset of the composing text, or -1 if the field has none. */
  composingEnd: number;
}

/**
 * The keyboard's connection to the focused field. No method returns the field's text.
 * An edit whose `sessionId` is not the current one is dropped.
 */
export interface InputMethod {
  /** Null while the keyboard is hidden. The first `onInputStart` can precede the React root. */
  getCurrentSession(): InputSession | null;
  onInputStart: Subscribe<InputSession>;
  /** Also reports the keyboard's own edits, possibly late or merged. */
  onSelectionChange: Subscribe<SelectionChange>;
  onKeyboardHide: Subscribe;

  /** Replaces the composing text, or else the selection, with `text`. */
  commitText(sessionId: number, text: string): void;
  setComposingText(sessionId: number, text: string): void;
  finishComposingText(sessionId: number): void;
  /** Deletes the selection, or else one grapheme before the cursor. */
  deleteBackward(sessionId: number): void;
  /** Replaces the `length` UTF-16 code units before the cursor with `text`, as one edit. */
  replaceBeforeCursor(sessionId: number, length: number, text: string): void;
  /** Moves by `stepCount` graphemes on screen: left if negative, right if positive. */
  moveCursor(sessionId: number, stepCount: number): void;
  /** Runs the session's `editorAction`. */
  performEditorAction(sessionId: number): void;
  /** Answers after all earlier edits have been applied. */
  getCursorCapsMode(sessionId: number): Promise<CapsMode>;

  /** Also tells the service that the React root has rendered. `height` is in dp. */
  setKeyboardHeight(height: number, backgroundColor: string): void;
  performHapticFeedback(): void;
  switchKeyboard(): void;
  /** Opens the host app at a route such as `/models?language=es`. */
  openAppRoute(route: string): void;
  openAppSettings(): void;
}
