import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Candidate } from '../composers/composer';
import { getNextPage, type KeyAction, type KeyPage } from '../layouts/keyAction';
import { createEditor, type Editor, type EditorOptions, type WordSuggestions } from './editor';
import { getShiftState, releaseShift, toggleShift, type Shift } from './shift';
import type { TextTarget } from './textTarget';

export interface TypingOptions extends EditorOptions {
  hasAutoCapitalization: boolean;
}

export interface TypingState extends Shift, WordSuggestions {
  page: KeyPage;
  candidates: Candidate[];
}

/** The actions that do not depend on the keyboard's mode. */
export type TypingAction = Exclude<
  KeyAction,
  { type: 'action' | 'toggleLatin' | 'switchKeyboard' }
>;

/** Holds Shift, the key page and the strip for whichever target receives the keys. */
export interface TypingController {
  store: StoreApi<TypingState>;
  getTarget(): TextTarget;
  /** Commits the composition to the previous target first, if `options` differ. */
  setOptions(options: TypingOptions): void;
  handleAction(action: TypingAction): void;
  pickSuggestion(word: string): void;
  pickCandidate(candidate: Candidate): void;
  /** Ends the composing word, then runs `edit`, which may change the target directly. */
  finishWord(edit?: () => void): void;
  /** Commits keys that await conversion as they are. Returns false if there are none. */
  confirmUnconvertedInput(): boolean;
  /** Forgets the composing word without changing any text, after a move that no key caused. */
  abandonWord(): void;
  /** Drops the last word that was checked, so that no typed text remains in memory. */
  clearHistory(): void;
  refreshCapsMode(): void;
  /** Returns to the letters with Shift released, for a new field. */
  resetKeys(): void;
}

const MAX_CANDIDATE_COUNT = 60;
const NO_SUGGESTIONS = { words: [], candidates: [], willAutocorrect: false };
const INITIAL_KEYS = { page: 'letters', manualShift: null } as const;

export function createTypingController(
  initialOptions: TypingOptions,
  onError: (error: unknown) => void,
): TypingController {
  const store = createStore<TypingState>(() => ({
    ...INITIAL_KEYS,
    ...NO_SUGGESTIONS,
    capsMode: 'none',
  }));
  let options = initialOptions;
  let editor: Editor = createEditor(options);
  let editCount = 0;
  let suggestionTimer: ReturnType<typeof setTimeout> | undefined;

  function updateSuggestions(): void {
    try {
      const candidates = editor.composition.getCandidates(MAX_CANDIDATE_COUNT);
      store.setState({ ...editor.getWordSuggestions(), candidates });
    } catch (error) {
      onError(error);
    }
  }

  function refreshCapsMode(): void {
    if (!options.hasAutoCapitalization) return store.setState({ capsMode: 'none' });
    if (editor.composition.getInput() !== '') return;
    const editCountAtRequest = editCount;
    options.target.requestCapsMode((capsMode) => {
      if (editCount === editCountAtRequest) store.setState({ capsMode });
    });
  }

  /** Suggestions are computed after the edit has been delivered, so they never delay it. */
  function applyEdit(edit: () => void): void {
    editCount += 1;
    edit();
    refreshCapsMode();
    clearTimeout(suggestionTimer);
    suggestionTimer = setTimeout(updateSuggestions, 0);
  }

  function applyKey(edit: () => void): void {
    applyEdit(() => {
      edit();
      store.setState(releaseShift);
    });
  }

  function endWord(edit: () => void): void {
    editor.forgetLastEdit();
    store.setState(NO_SUGGESTIONS);
    applyEdit(edit);
  }

  /** Tabs, timers and field changes all end the word, and a failure must not stop them. */
  function commitWord(): void {
    try {
      editor.composition.commitBestText();
    } catch (error) {
      onError(error);
      editor.composition.abandonInput();
    }
  }

  function finishWord(edit?: () => void): void {
    endWord(() => {
      commitWord();
      edit?.();
    });
  }

  function updatePage(action: TypingAction): void {
    const page = getNextPage(store.getState().page, action);
    if (page !== store.getState().page) store.setState({ page });
  }

  function handleAction(action: TypingAction): void {
    switch (action.type) {
      case 'text': {
        const isShifted = getShiftState(store.getState()) !== 'off';
        applyKey(() => editor.typeText(isShifted ? action.shiftedText : action.text));
        return updatePage(action);
      }
      case 'space':
        applyKey(editor.typeSpace);
        return updatePage(action);
      case 'backspace':
        return applyEdit(editor.deleteBackward);
      case 'moveCursor':
        return finishWord(() => options.target.moveCursor(action.stepCount));
      case 'shift':
        return store.setState(toggleShift);
      case 'capsLock':
        return store.setState({ manualShift: 'locked' });
      case 'page':
        return updatePage(action);
    }
  }

  return {
    store,
    handleAction,
    finishWord,
    refreshCapsMode,
    getTarget: () => options.target,
    setOptions(newOptions) {
      if (shallow(options, newOptions)) return;
      finishWord(() => {
        options = newOptions;
        editor = createEditor(options);
      });
    },
    pickSuggestion: (word) => applyKey(() => editor.pickSuggestion(word)),
    pickCandidate: (candidate) => endWord(() => editor.composition.commitCandidate(candidate)),
    confirmUnconvertedInput() {
      if (editor.composition.getCandidates(1).length === 0) return false;
      endWord(editor.composition.commitInput);
      return true;
    },
    abandonWord: () => endWord(editor.composition.abandonInput),
    clearHistory() {
      editor = createEditor(options);
    },
    resetKeys: () => store.setState(INITIAL_KEYS),
  };
}
