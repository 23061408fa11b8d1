import type { KeyAction } from './keyAction';

/** A text in both Shift states, with the label that displays each. */
export interface KeyText {
  text: string;
  shiftedText: string;
  label: string;
  shiftedLabel: string;
}

export type FunctionKeyId =
  | 'space'
  | 'backspace'
  | 'shift'
  | 'action'
  | 'symbols'
  | 'moreSymbols'
  | 'letters'
  | 'latin'
  | 'globe';

export interface TextKey extends KeyText {
  type: 'text';
  /** True for punctuation beside the space bar or the digit pad, which has the function key color. */
  isSecondary: boolean;
  /** The small label in the corner. */
  hint?: string;
  /** In popup order. */
  alternates: KeyText[];
  /** The alternate that a long press selects before the pointer moves. */
  defaultAlternateIndex: number;
}

export interface FunctionKey {
  type: 'function';
  id: FunctionKeyId;
  action: KeyAction;
}

export type KeyContent = TextKey | FunctionKey;

/** `width` is a fraction of the grid's width. */
export type SizedKey = KeyContent & { width: number };

/** `left` is a fraction of the grid's width. */
export type Key = SizedKey & { left: number; rowIndex: number };

export type KeyRows = readonly (readonly Key[])[];

const FUNCTION_KEY_ACTIONS: Record<FunctionKeyId, KeyAction> = {
  space: { type: 'space' },
  backspace: { type: 'backspace' },
  shift: { type: 'shift' },
  action: { type: 'action' },
  symbols: { type: 'page', page: 'symbols' },
  moreSymbols: { type: 'page', page: 'moreSymbols' },
  letters: { type: 'page', page: 'letters' },
  latin: { type: 'toggleLatin' },
  globe: { type: 'switchKeyboard' },
};

export function createFunctionKey(id: FunctionKeyId): FunctionKey {
  return { type: 'function', id, action: FUNCTION_KEY_ACTIONS[id] };
}

export function createTextKey(keyText: KeyText, alternates: KeyText[] = []): TextKey {
  return { type: 'text', ...keyText, isSecondary: false, alternates, defaultAlternateIndex: 0 };
}

export function getKeyId(key: KeyContent): string {
  return key.type === 'text' ? key.text : key.id;
}

export function getTextAction({ text, shiftedText }: KeyText): KeyAction {
  return { type: 'text', text, shiftedText };
}

export function getKeyAction(key: KeyContent): KeyAction {
  return key.type === 'text' ? getTextAction(key) : key.action;
}
