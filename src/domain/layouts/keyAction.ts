export type KeyPage = 'letters' | 'symbols' | 'moreSymbols';

export type ShiftState = 'off' | 'on' | 'locked';

/** What a key or a gesture asks the keyboard to do. */
export type KeyAction =
  /** Carries both forms, because Shift can change between a render and the next touch. */
  | { type: 'text'; text: string; shiftedText: string }
  | { type: 'space' }
  | { type: 'backspace' }
  | { type: 'shift' }
  | { type: 'capsLock' }
  | { type: 'action' }
  | { type: 'page'; page: KeyPage }
  | { type: 'toggleLatin' }
  | { type: 'switchKeyboard' }
  /** `stepCount` is in graphemes on screen: left if negative, right if positive. */
  | { type: 'moveCursor'; stepCount: number };

/** A space or an apostrophe is usually followed by a letter, so it returns to the letter page. */
export function getNextPage(page: KeyPage, action: KeyAction): KeyPage {
  if (action.type === 'page') return action.page;
  const isApostrophe = action.type === 'text' && action.text === "'";
  return isApostrophe || action.type === 'space' ? 'letters' : page;
}
