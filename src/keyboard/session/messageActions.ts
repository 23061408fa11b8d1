import type { LanguageCode } from '@/constants/languages';
import { MAX_MESSAGE_LENGTH } from '@/constants/limits';
import { exceedsLength } from '@/domain/text/graphemes';
import { getWordSeparator } from '@/domain/text/wordSpacing';
import type { TextTarget } from '@/domain/typing/textTarget';

import { getContentTarget, getMessageBox, type SessionCore } from './sessionCore';
import { getInputLanguage, getPairLanguages } from './sessionLanguages';
import type { TranslationActions } from './translationActions';

/** Moves whole texts between the boxes, the clipboard and the host field. */
export interface MessageActions {
  /** Never rejects. */
  insertTranslation(): Promise<void>;
  insertOriginal(): void;
  insertPhrase(text: string): void;
  insertEmoji(emoji: string): void;
  appendDictation(text: string): void;
  clearBox(): void;
  pasteFromClipboard(): Promise<void>;
  /** Resolves to false if nothing was copied. */
  copyTranslation(): Promise<boolean>;
  /** True directly after an insert, when a second tap must not send the message. */
  hasJustInserted(): boolean;
}

const DOUBLE_TAP_INTERVAL_MS = 400;

export function createMessageActions(
  core: SessionCore,
  translation: TranslationActions,
): MessageActions {
  const { runtime, store, targets, typing } = core;
  const { clipboard, clock, crashReporter } = runtime.services;
  let lastInsertTimeMs = -Infinity;

  /** Adds a space if `text` would otherwise join a word that the keyboard typed before it. */
  function appendText(target: TextTarget, text: string, languageCode: LanguageCode): void {
    typing.finishWord(() => {
      const followsWord = /\S$/.test(target.getKnownText()) && /^\S/.test(text);
      target.commitText((followsWord ? getWordSeparator(languageCode) : '') + text);
    });
  }

  function clearBox(): void {
    typing.finishWord(() => getMessageBox(core).setText(''));
    typing.clearHistory();
    store.setState({ banner: null, messageLanguages: null });
  }

  function insertDraft(text: string, languageCode: LanguageCode): void {
    appendText(targets.hostField, text, languageCode);
    clearBox();
    lastInsertTimeMs = clock.getNow().getTime();
  }

  async function insertTranslation(): Promise<void> {
    typing.finishWord();
    const outcome = translation.getCurrentOutcome() ?? (await translation.waitForOutcome());
    // Two taps can wait for one outcome. The first clears the box, so it is no longer current.
    if (outcome && outcome === translation.getCurrentOutcome()) {
      insertDraft(outcome.text, outcome.targetLang);
    }
  }

  async function pasteFromClipboard(): Promise<void> {
    const { sessionId } = store.getState().input;
    const text = await clipboard.readText().catch(() => null);
    const { input, mode } = store.getState();
    if (input.sessionId !== sessionId || mode !== 'receive') return;

    if (text === null) return store.setState({ banner: 'clipboardFailed' });
    if (exceedsLength(text, MAX_MESSAGE_LENGTH)) return store.setState({ banner: 'pasteTooLong' });
    if (text.trim() === '') return store.setState({ banner: 'clipboardEmpty' });
    // A direction that was chosen for the empty box is meant for this text.
    if (targets.receiveBox.getText() !== '') clearBox();
    targets.receiveBox.setText(text);
    translation.translateBox();
  }

  async function copyTranslation(): Promise<boolean> {
    const outcome = translation.getCurrentOutcome();
    if (!outcome) return false;
    try {
      await clipboard.writeText(outcome.text);
      store.setState({ banner: null });
      return true;
    } catch {
      store.setState({ banner: 'clipboardFailed' });
      return false;
    }
  }

  return {
    clearBox,
    pasteFromClipboard,
    copyTranslation,
    insertTranslation: () => insertTranslation().catch((error) => crashReporter.notify(error)),
    insertOriginal() {
      typing.finishWord();
      insertDraft(targets.draftBox.getText(), getInputLanguage(runtime, store.getState()));
    },
    insertPhrase(text) {
      const languages = getPairLanguages(runtime, store.getState());
      appendText(targets.hostField, text, languages?.targetLang ?? 'en');
    },
    insertEmoji: (emoji) => typing.finishWord(() => getContentTarget(core).commitText(emoji)),
    appendDictation(text) {
      const box = getMessageBox(core);
      typing.finishWord(() => box.setCursor(box.getText().length));
      appendText(box, text, getInputLanguage(runtime, store.getState()));
    },
    hasJustInserted: () =>
      Math.abs(clock.getNow().getTime() - lastInsertTimeMs) < DOUBLE_TAP_INTERVAL_MS,
  };
}
