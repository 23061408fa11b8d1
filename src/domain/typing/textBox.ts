import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { countGraphemes, getLastGrapheme } from '../text/graphemes';
import { getTextDirection } from '../text/textDirection';
import { KNOWN_TEXT_LENGTH, START_OF_TEXT, type TextTarget } from './textTarget';
import { isSentenceStart } from './wordContext';

export interface TextBoxState {
  text: string;
  /** In UTF-16 code units. */
  cursor: number;
  /** The composing text ends at the cursor. */
  composingLength: number;
  graphemeCount: number;
}

/** A text field inside the keyboard, where a native one would receive no input. */
export interface TextBox extends TextTarget {
  store: StoreApi<TextBoxState>;
  getText(): string;
  /** Replaces the whole text and puts the cursor at its end. */
  setText(text: string): void;
  setCursor(cursor: number): void;
}

/** An edit can only merge or split the graphemes within this many code units of it. */
const GRAPHEME_CONTEXT_LENGTH = 16;

function createState(text: string): TextBoxState {
  return { text, cursor: text.length, composingLength: 0, graphemeCount: countGraphemes(text) };
}

/** Recounts only around the edit, so that a keystroke costs the same in a long text. */
function replaceText(state: TextBoxState, length: number, replacement: string): TextBoxState {
  const start = Math.max(0, state.cursor - length);
  const before = state.text.slice(0, start);
  const after = state.text.slice(state.cursor);
  const countInContext = (text: string): number =>
    countGraphemes(
      before.slice(-GRAPHEME_CONTEXT_LENGTH) + text + after.slice(0, GRAPHEME_CONTEXT_LENGTH),
    );
  const removed = state.text.slice(start, state.cursor);

  return {
    text: before + replacement + after,
    cursor: start + replacement.length,
    composingLength: 0,
    graphemeCount: state.graphemeCount + countInContext(replacement) - countInContext(removed),
  };
}

/** Moves `offset` by `stepCount` graphemes in reading order. */
function stepOffset(text: string, offset: number, stepCount: number): number {
  let result = offset;
  for (let step = 0; step < Math.abs(stepCount); step += 1) {
    if (stepCount < 0) result -= getLastGrapheme(text.slice(0, result)).length;
    else result += splitGraphemes(text.slice(result)).next().value?.length ?? 0;
  }
  return result;
}

export function createTextBox(): TextBox {
  const store = createStore<TextBoxState>(() => createState(''));

  function replaceBeforeCursor(length: number, text: string): void {
    store.setState((state) => replaceText(state, length, text));
  }

  function setCursor(cursor: number): void {
    store.setState({ cursor, composingLength: 0 });
  }

  function getKnownText(): string {
    const { text, cursor } = store.getState();
    if (cursor < KNOWN_TEXT_LENGTH) return START_OF_TEXT + text.slice(0, cursor);
    return text.slice(cursor - KNOWN_TEXT_LENGTH, cursor);
  }

  return {
    store,
    getText: () => store.getState().text,
    setText: (text) => store.setState(createState(text)),
    setCursor,
    getKnownText,
    getNextCharacter: () => store.getState().text.charAt(store.getState().cursor),
    replaceBeforeCursor,
    commitText: (text) => replaceBeforeCursor(store.getState().composingLength, text),
    setComposingText(text) {
      store.setState((state) => ({
        ...replaceText(state, state.composingLength, text),
        composingLength: text.length,
      }));
    },
    finishComposingText: () => store.setState({ composingLength: 0 }),
    deleteBackward() {
      const { text, cursor } = store.getState();
      replaceBeforeCursor(cursor - stepOffset(text, cursor, -1), '');
    },
    moveCursor(stepCount) {
      const { text, cursor } = store.getState();
      setCursor(
        stepOffset(text, cursor, getTextDirection(text) === 'rtl' ? -stepCount : stepCount),
      );
    },
    requestCapsMode: (onAnswer) => onAnswer(isSentenceStart(getKnownText()) ? 'sentence' : 'none'),
  };
}
