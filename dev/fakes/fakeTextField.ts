import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { getLastGrapheme } from '@/domain/text/graphemes';

/** The state of an Android text field. Offsets are in UTF-16 code units. */
export interface TextFieldState {
  text: string;
  cursor: number;
  composingRange: { start: number; end: number } | null;
}

export const EMPTY_TEXT_FIELD: TextFieldState = { text: '', cursor: 0, composingRange: null };

export function replaceRange(
  { text }: TextFieldState,
  start: number,
  end: number,
  replacement: string,
): TextFieldState {
  return {
    text: text.slice(0, start) + replacement + text.slice(end),
    cursor: start + replacement.length,
    composingRange: null,
  };
}

export function commitText(field: TextFieldState, text: string): TextFieldState {
  const { start, end } = field.composingRange ?? { start: field.cursor, end: field.cursor };
  return replaceRange(field, start, end, text);
}

export function setComposingText(field: TextFieldState, text: string): TextFieldState {
  const next = commitText(field, text);
  const composingRange = text ? { start: next.cursor - text.length, end: next.cursor } : null;
  return { ...next, composingRange };
}

export function deleteBackward(field: TextFieldState): TextFieldState {
  const { length } = getLastGrapheme(field.text.slice(0, field.cursor));
  return replaceRange(field, field.cursor - length, field.cursor, '');
}

export function moveCursor(field: TextFieldState, stepCount: number): TextFieldState {
  const passedGraphemes =
    stepCount < 0
      ? [...splitGraphemes(field.text.slice(0, field.cursor))].slice(stepCount)
      : [...splitGraphemes(field.text.slice(field.cursor))].slice(0, stepCount);
  return {
    ...field,
    cursor: field.cursor + Math.sign(stepCount) * passedGraphemes.join('').length,
  };
}
