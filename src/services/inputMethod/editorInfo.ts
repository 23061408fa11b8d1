import type { NativeInputSession } from '@modules/input-method/inputMethodModule';

import { APP_ID } from '@/constants/appIdentity';
import type { CapsMode, EditorAction, FieldType } from '@/domain/typing/field';

import { IME_OPTIONS, INPUT_TYPE } from './androidConstants';
import type { InputSession } from './inputMethod';

const FIELD_TYPE_BY_TEXT_VARIATION: Readonly<Record<number, FieldType>> = {
  [INPUT_TYPE.textUri]: 'url',
  [INPUT_TYPE.textEmail]: 'email',
  [INPUT_TYPE.textWebEmail]: 'email',
  [INPUT_TYPE.textPassword]: 'password',
  [INPUT_TYPE.textVisiblePassword]: 'password',
  [INPUT_TYPE.textWebPassword]: 'password',
};

const EDITOR_ACTION_BY_ID: Readonly<Record<number, EditorAction>> = {
  [IME_OPTIONS.actionGo]: 'go',
  [IME_OPTIONS.actionSearch]: 'search',
  [IME_OPTIONS.actionSend]: 'send',
  [IME_OPTIONS.actionNext]: 'next',
  [IME_OPTIONS.actionDone]: 'done',
  [IME_OPTIONS.actionPrevious]: 'previous',
};

const CAPS_FLAGS = INPUT_TYPE.capCharacters | INPUT_TYPE.capWords | INPUT_TYPE.capSentences;

function hasFlag(bits: number, flag: number): boolean {
  return (bits & flag) !== 0;
}

// The other classes give their own meanings to the bits of the text flags.
function getTextFlags({ inputType }: NativeInputSession): number {
  return (inputType & INPUT_TYPE.classMask) <= INPUT_TYPE.classText ? inputType : 0;
}

export function isMultiLineField(session: NativeInputSession): boolean {
  return hasFlag(getTextFlags(session), INPUT_TYPE.multiLine);
}

function isMessageField(session: NativeInputSession): boolean {
  const hasSendAction = (session.imeOptions & IME_OPTIONS.actionMask) === IME_OPTIONS.actionSend;
  // Sotto's phrase editor is multi-line too, but only Home's test field imitates a chat.
  return hasSendAction || (session.packageName !== APP_ID && isMultiLineField(session));
}

function getFieldType(session: NativeInputSession): FieldType {
  if (session.inputType === INPUT_TYPE.null) return 'raw';

  const variation = session.inputType & INPUT_TYPE.variationMask;
  switch (session.inputType & INPUT_TYPE.classMask) {
    case INPUT_TYPE.classNumber:
      return variation === INPUT_TYPE.numberPassword ? 'numberPassword' : 'number';
    case INPUT_TYPE.classPhone:
      return 'phone';
    case INPUT_TYPE.classDateTime:
      return 'date';
    default:
      return (
        FIELD_TYPE_BY_TEXT_VARIATION[variation] ?? (isMessageField(session) ? 'message' : 'text')
      );
  }
}

/** Returns the id that the action key sends to the field, or null if the key is a plain Enter. */
export function getActionId(session: NativeInputSession): number | null {
  const { inputType, imeOptions, customActionId } = session;
  if (inputType === INPUT_TYPE.null || hasFlag(imeOptions, IME_OPTIONS.noEnterAction)) return null;

  const actionId = imeOptions & IME_OPTIONS.actionMask;
  return customActionId ?? (actionId in EDITOR_ACTION_BY_ID ? actionId : null);
}

function getEditorAction(session: NativeInputSession): EditorAction {
  if (getActionId(session) === null) return 'newline';
  return EDITOR_ACTION_BY_ID[session.imeOptions & IME_OPTIONS.actionMask] ?? 'done';
}

export function toInputSession(session: NativeInputSession): InputSession {
  return {
    sessionId: session.sessionId,
    isRestart: session.isRestart,
    isLandscape: session.isLandscape,
    selectionStart: session.selectionStart,
    selectionEnd: session.selectionEnd,
    fieldType: getFieldType(session),
    editorAction: getEditorAction(session),
    allowsSuggestions: !hasFlag(getTextFlags(session), INPUT_TYPE.noSuggestions),
  };
}

export function getRequestedCapsModes(session: NativeInputSession): number {
  return getTextFlags(session) & CAPS_FLAGS;
}

export function toCapsMode(requestedModes: number, activeModes: number): CapsMode {
  if (activeModes === 0) return 'none';
  if (hasFlag(activeModes, INPUT_TYPE.capCharacters)) return 'characters';
  // An editor can report the word mode at the start of a paragraph although it was not requested.
  return hasFlag(requestedModes, INPUT_TYPE.capWords) ? 'word' : 'sentence';
}
