import { createStore } from 'zustand/vanilla';

import type { CapsMode, EditorAction } from '@/domain/typing/field';
import type {
  InputMethod,
  InputSession,
  SelectionChange,
} from '@/services/inputMethod/inputMethod';
import { createEmitter } from '@test/fakes/emitter';

import * as textField from './fakeTextField';
import type { TextFieldState } from './fakeTextField';

export type FieldOptions = Partial<
  Pick<InputSession, 'fieldType' | 'editorAction' | 'allowsSuggestions'>
> & { text?: string };

interface HostAppState {
  session: InputSession | null;
  field: TextFieldState;
  sentMessages: string[];
  keyboardHeight: number;
}

/** Plays both the input-method service and the app whose field has the focus. */
export class FakeInputMethod implements InputMethod {
  readonly store = createStore<HostAppState>(() => ({
    session: null,
    field: textField.EMPTY_TEXT_FIELD,
    sentMessages: [],
    keyboardHeight: 0,
  }));
  readonly performedActions: EditorAction[] = [];
  readonly openedRoutes: string[] = [];
  readonly routeEvents = createEmitter<string>();
  hapticCount = 0;
  keyboardSwitchCount = 0;
  appSettingsOpenCount = 0;
  /** Android reports a selection some time after the edit that caused it. */
  selectionDelayMs = 5;
  /** Drops a report that a later one supersedes before its delivery, as a busy app does. */
  mergesSelectionEvents = false;

  private lastSessionId = 0;
  private isLandscape = false;
  private selectionTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly startEvents = createEmitter<InputSession>();
  private readonly selectionEvents = createEmitter<SelectionChange>();
  private readonly hideEvents = createEmitter();
  readonly onInputStart = this.startEvents.subscribe;
  readonly onSelectionChange = this.selectionEvents.subscribe;
  readonly onKeyboardHide = this.hideEvents.subscribe;

  // What the user and the focused app do.

  focusField({ text = '', ...options }: FieldOptions = {}): void {
    this.lastSessionId += 1;
    this.store.setState({ field: { text, cursor: text.length, composingRange: null } });
    const fieldType = options.fieldType ?? 'message';
    this.startSession({
      sessionId: this.lastSessionId,
      fieldType,
      editorAction: fieldType === 'message' ? 'send' : 'done',
      allowsSuggestions: true,
      isRestart: false,
      ...options,
    });
  }

  setOrientation(isLandscape: boolean): void {
    this.isLandscape = isLandscape;
    const session = this.getCurrentSession();
    if (!session) return;
    this.store.setState(({ field }) => ({ field: { ...field, composingRange: null } }));
    this.startSession({ ...session, isRestart: true });
  }

  hideKeyboard(): void {
    if (!this.getCurrentSession()) return;
    this.store.setState(({ field }) => ({
      session: null,
      field: { ...field, composingRange: null },
    }));
    this.hideEvents.emit();
  }

  tapField(cursor: number): void {
    this.setField({ ...this.store.getState().field, cursor });
  }

  sendMessage(): void {
    const { field, sentMessages } = this.store.getState();
    if (field.text) this.store.setState({ sentMessages: [...sentMessages, field.text] });
    this.setField(textField.EMPTY_TEXT_FIELD);
  }

  getFieldText(): string {
    return this.store.getState().field.text;
  }

  // What the keyboard does.

  getCurrentSession(): InputSession | null {
    return this.store.getState().session;
  }

  commitText(sessionId: number, text: string): void {
    this.editField(sessionId, (field) => textField.commitText(field, text));
  }

  setComposingText(sessionId: number, text: string): void {
    this.editField(sessionId, (field) => textField.setComposingText(field, text));
  }

  finishComposingText(sessionId: number): void {
    this.editField(sessionId, (field) => ({ ...field, composingRange: null }));
  }

  deleteBackward(sessionId: number): void {
    this.editField(sessionId, textField.deleteBackward);
  }

  replaceBeforeCursor(sessionId: number, length: number, text: string): void {
    this.editField(sessionId, (field) =>
      textField.replaceRange(field, Math.max(0, field.cursor - length), field.cursor, text),
    );
  }

  moveCursor(sessionId: number, stepCount: number): void {
    this.editField(sessionId, (field) => textField.moveCursor(field, stepCount));
  }

  performEditorAction(sessionId: number): void {
    const session = this.getCurrentSession();
    if (session?.sessionId !== sessionId) return;
    this.performedActions.push(session.editorAction);
    if (session.editorAction === 'newline') this.commitText(sessionId, '\n');
    if (session.editorAction === 'send') this.sendMessage();
  }

  async getCursorCapsMode(): Promise<CapsMode> {
    const { session, field } = this.store.getState();
    const capitalizesSentences = session?.fieldType === 'message' || session?.fieldType === 'text';
    const isSentenceStart = /(^|\n|[.!?] ) *$/.test(field.text.slice(0, field.cursor));
    return capitalizesSentences && isSentenceStart ? 'sentence' : 'none';
  }

  setKeyboardHeight(keyboardHeight: number): void {
    this.store.setState({ keyboardHeight });
  }

  performHapticFeedback(): void {
    this.hapticCount += 1;
  }

  switchKeyboard(): void {
    this.keyboardSwitchCount += 1;
    this.hideKeyboard();
  }

  openAppRoute(route: string): void {
    this.openedRoutes.push(route);
    this.hideKeyboard();
    this.routeEvents.emit(route);
  }

  openAppSettings(): void {
    this.appSettingsOpenCount += 1;
    this.hideKeyboard();
  }

  private startSession(
    options: Omit<InputSession, 'selectionStart' | 'selectionEnd' | 'isLandscape'>,
  ): void {
    const { cursor } = this.store.getState().field;
    const session = {
      ...options,
      selectionStart: cursor,
      selectionEnd: cursor,
      isLandscape: this.isLandscape,
    };
    this.store.setState({ session });
    this.startEvents.emit(session);
  }

  private editField(sessionId: number, edit: (field: TextFieldState) => TextFieldState): void {
    if (this.getCurrentSession()?.sessionId !== sessionId) return;
    this.setField(edit(this.store.getState().field));
  }

  private setField(field: TextFieldState): void {
    const { session, field: previous } = this.store.getState();
    this.store.setState({ field });
    const hasMoved =
      field.cursor !== previous.cursor ||
      field.composingRange?.end !== previous.composingRange?.end;
    if (!session || !hasMoved) return;

    const change: SelectionChange = {
      sessionId: session.sessionId,
      selectionStart: field.cursor,
      selectionEnd: field.cursor,
      composingEnd: field.composingRange?.end ?? -1,
    };
    if (this.mergesSelectionEvents) clearTimeout(this.selectionTimer);
    this.selectionTimer = setTimeout(
      () => this.selectionEvents.emit(change),
      this.selectionDelayMs,
    );
  }
}
