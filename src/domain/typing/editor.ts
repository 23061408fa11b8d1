import type { Composer } from '../composers/composer';
import { getComposer } from '../composers/getComposer';
import type { KeyboardLayout } from '../layouts/keyboardLayout';
import { SUGGESTION_COUNT } from '../spelling/speller';
import { getWordSeparator } from '../text/wordSpacing';
import { createComposition, type Composition } from './composition';
import type { TextTarget } from './textTarget';
import { createWordChecker } from './wordChecker';
import { endsWithWordAndSpace, getTypedWord, wordComposer } from './wordContext';

export interface EditorOptions {
  target: TextTarget;
  layout: KeyboardLayout;
  allowsComposer: boolean;
  hasSuggestions: boolean;
  hasAutocorrect: boolean;
  hasDoubleSpacePeriod: boolean;
}

export interface WordSuggestions {
  /** Best first. */
  words: string[];
  /** True if a space will replace the typed word with the first one. */
  willAutocorrect: boolean;
}

/** Turns keys into edits of one `TextTarget`. */
export interface Editor {
  composition: Composition;
  typeText(text: string): void;
  typeSpace(): void;
  deleteBackward(): void;
  getWordSuggestions(): WordSuggestions;
  pickSuggestion(word: string): void;
  /** Makes the next key independent of the previous one. */
  forgetLastEdit(): void;
}

/** The edit that the next key can revise. */
type LastEdit =
  | { type: 'space' }
  | { type: 'suggestion' }
  | { type: 'autocorrection'; typed: string; correction: string; separator: string };

const WORD_END_PATTERN = /^[ .,!?:;)"”»…،؟؛।]$/;
/** After a period or a colon, these show that the word was the start of a link or an address. */
const LINK_CONTINUATION_PATTERN = /^[\p{L}\p{N}/]/u;

export function createEditor(options: EditorOptions): Editor {
  const { target, layout, hasSuggestions, hasAutocorrect } = options;
  const checksSpelling = !layout.composerId && (hasSuggestions || hasAutocorrect);
  const checkWord = createWordChecker(layout);
  const composition = createComposition(target, selectComposer);
  let lastEdit: LastEdit | null = null;

  function selectComposer(): Composer | null {
    if (layout.composerId && options.allowsComposer) return getComposer(layout.composerId);
    return checksSpelling ? wordComposer : null;
  }

  function takeLastEdit(): LastEdit | null {
    const edit = lastEdit;
    lastEdit = null;
    return edit;
  }

  /** Only a word typed in one go is corrected. One that the user went back to is deliberate. */
  function getAutocorrection(): string | null {
    const word = checksSpelling && hasAutocorrect ? getTypedWord(target.getKnownText()) : null;
    if (!word?.isWhole || word.text !== composition.getInput()) return null;
    return checkWord(word).autocorrection;
  }

  function endWord(separator: string): void {
    const typed = composition.getInput();
    const correction = WORD_END_PATTERN.test(separator) ? getAutocorrection() : null;
    if (correction === null) {
      composition.commitBestText();
      target.commitText(separator);
    } else {
      composition.commitCandidate({ text: correction + separator, remainingInput: '' });
      lastEdit = { type: 'autocorrection', typed, correction, separator };
    }
  }

  /** French keeps the space before `!` and `?`. */
  function isAttachedPunctuation(text: string): boolean {
    return (layout.languageCode === 'fr' ? /^[.,]$/ : /^[.,!?،؟।]$/).test(text);
  }

  function typeText(text: string): void {
    const edit = takeLastEdit();
    if (edit?.type === 'suggestion' && isAttachedPunctuation(text)) {
      target.replaceBeforeCursor(1, `${text} `);
      lastEdit = edit;
      return;
    }
    if (
      edit?.type === 'autocorrection' &&
      /[.:]/.test(edit.separator) &&
      LINK_CONTINUATION_PATTERN.test(text)
    ) {
      target.replaceBeforeCursor(edit.correction.length + 1, edit.typed + edit.separator);
    }
    if (!composition.addKey(text)) endWord(text);
  }

  function typeSpace(): void {
    const edit = takeLastEdit();
    const [candidate] = composition.getCandidates(1);
    if (candidate) return composition.commitCandidate(candidate);

    const followsOwnSpace = edit !== null && endsWithWordAndSpace(target.getKnownText());
    if (edit?.type === 'suggestion') {
      // The suggestion brought its own space.
      lastEdit = { type: 'space' };
    } else if (followsOwnSpace && options.hasDoubleSpacePeriod) {
      target.replaceBeforeCursor(1, layout.fullStop + getWordSeparator(layout.languageCode));
    } else {
      lastEdit = { type: 'space' };
      endWord(' ');
    }
  }

  function deleteBackward(): void {
    const edit = takeLastEdit();
    if (edit?.type === 'autocorrection') {
      target.replaceBeforeCursor(edit.correction.length + edit.separator.length, edit.typed);
    } else if (composition.getInput() === '') {
      target.deleteBackward();
    } else {
      composition.deleteLastKey();
    }
  }

  function getWordSuggestions(): WordSuggestions {
    const word = checksSpelling ? getTypedWord(target.getKnownText()) : null;
    const correction = getAutocorrection();
    if (!word || !hasSuggestions) return { words: [], willAutocorrect: false };

    // The typed word stands beside a pending correction, so that one tap keeps it.
    const leadingWords = correction === null ? [] : [correction, word.text];
    const words = [...new Set([...leadingWords, ...checkWord(word).suggestions])];
    return { words: words.slice(0, SUGGESTION_COUNT), willAutocorrect: correction !== null };
  }

  function pickSuggestion(suggestion: string): void {
    const word = getTypedWord(target.getKnownText());
    if (!word) return;
    composition.abandonInput();
    const addsSpace = !WORD_END_PATTERN.test(target.getNextCharacter());
    target.replaceBeforeCursor(word.text.length, addsSpace ? `${suggestion} ` : suggestion);
    lastEdit = addsSpace ? { type: 'suggestion' } : null;
  }

  return {
    composition,
    typeText,
    typeSpace,
    deleteBackward,
    getWordSuggestions,
    pickSuggestion,
    forgetLastEdit: takeLastEdit,
  };
}
