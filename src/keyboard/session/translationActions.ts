import { shallow } from 'zustand/vanilla/shallow';

import { LIVE_DEBOUNCE_MS, MAX_MESSAGE_LENGTH } from '@/constants/limits';
import { selectPhoneLanguage } from '@/contexts/runtimeSelectors';
import { getMissingLanguages } from '@/domain/models/languageModel';
import { getDefaultLanguages, type TranslationRequest } from '@/domain/translation/direction';
import type { TranslationOutcome } from '@/domain/translation/translationTask';

import { getMessageBox, type SessionCore } from './sessionCore';
import { createRequest } from './sessionLanguages';

/** Keeps the translation in step with the text of the current mode's box. */
export interface TranslationActions {
  /** Translates now. It opens a picker if the user must choose a language first. */
  translateBox(): void;
  /** Opens the picker if the last translation could not identify its language. */
  askForMessageLanguage(): void;
  /** The translation of exactly the current text and languages, if it is ready. */
  getCurrentOutcome(): TranslationOutcome | null;
  /** Resolves to null if the translation fails, or the text or the languages change first. */
  waitForOutcome(): Promise<TranslationOutcome | null>;
  /** Call it after a change of the text. */
  handleTextChange(): void;
  /** Call it after a change of the mode or the languages. */
  restartTranslation(): void;
  /** Call it after a change of the models. */
  retryAfterDownload(): void;
}

export function createTranslationActions(core: SessionCore): TranslationActions {
  const { runtime, store, translationTask, backTranslationTask } = core;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let latestRun = Promise.resolve();

  function getCurrentRequest(): TranslationRequest | null {
    return createRequest(runtime, store.getState(), getMessageBox(core).getText());
  }

  function isTranslatable(): boolean {
    const { text, graphemeCount } = getMessageBox(core).store.getState();
    return text.trim() !== '' && graphemeCount <= MAX_MESSAGE_LENGTH;
  }

  function translatesAutomatically(): boolean {
    const { mode, isLiveBlocked } = store.getState();
    return mode === 'receive' || (mode === 'live' && !isLiveBlocked);
  }

  function getCurrentOutcome(): TranslationOutcome | null {
    const state = translationTask.store.getState();
    const isCurrent = state.status === 'success' && shallow(state.request, getCurrentRequest());
    return isCurrent ? state.outcome : null;
  }

  function startBackTranslation({ text, sourceLang, targetLang }: TranslationOutcome): void {
    if (store.getState().mode === 'receive' || sourceLang === 'auto') return;
    if (!runtime.stores.settings.getState().hasBackTranslation) return;
    void backTranslationTask.startTranslation({
      text,
      sourceLang: targetLang,
      targetLang: sourceLang,
      direction: 'fixed',
    });
  }

  async function sendRequest(request: TranslationRequest): Promise<void> {
    const outcome = await translationTask.startTranslation(request);
    if (outcome) return startBackTranslation(outcome);

    const state = translationTask.store.getState();
    // A model can disappear outside Sotto, and the pair chip must then show its warning.
    if (state.status === 'error' && state.failure.code === 'modelMissing') {
      await runtime.modelManager.refreshModels();
    }
  }

  /** Joins a pending translation of the same request, which a restart would only delay. */
  async function runTranslation(): Promise<void> {
    clearTimeout(debounceTimer);
    const request = getCurrentRequest();
    if (!request || !isTranslatable()) return;

    const state = translationTask.store.getState();
    const isPending = state.status === 'pending' && shallow(state.request, request);
    if (!isPending) latestRun = sendRequest(request);
    await latestRun;
  }

  function askForMessageLanguage(): void {
    const state = translationTask.store.getState();
    if (state.status !== 'error' || state.failure.code !== 'detectUndetermined') return;
    // The user has moved on to a panel. The banner asks again afterwards.
    if (store.getState().panel) return;
    const { reason } = state.failure;
    const { targetLang } = state.request;
    store.setState({ panel: { type: 'messageLanguage', reason, targetLang }, isEditing: false });
  }

  function discardTranslation(): void {
    clearTimeout(debounceTimer);
    for (const task of [translationTask, backTranslationTask]) {
      // The sentence caches hold message text, so they end with the text in the box.
      if (getMessageBox(core).getText() === '') task.clearTranslation();
      else task.resetTranslation();
    }
  }

  function loadModels(): void {
    const request = getCurrentRequest();
    if (!request || store.getState().mode === 'direct') return;
    const { sourceLang, targetLang } = getDefaultLanguages(request);
    const source = sourceLang === 'auto' ? selectPhoneLanguage(runtime) : sourceLang;
    if (source === targetLang) return;
    // A missing model is reported by the first translation.
    runtime.services.translator.loadModels(source, targetLang).catch(() => undefined);
  }

  return {
    getCurrentOutcome,
    askForMessageLanguage,
    translateBox() {
      core.typing.finishWord();
      store.setState({ banner: null });
      if (getCurrentRequest()) void runTranslation().then(askForMessageLanguage);
      else store.setState({ panel: { type: 'sourceLanguage' }, isEditing: false });
    },
    async waitForOutcome() {
      const request = getCurrentRequest();
      await runTranslation();
      return shallow(request, getCurrentRequest()) ? getCurrentOutcome() : null;
    },
    handleTextChange() {
      if (!translatesAutomatically() || !isTranslatable()) return discardTranslation();
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(() => void runTranslation(), LIVE_DEBOUNCE_MS);
    },
    retryAfterDownload() {
      const state = translationTask.store.getState();
      if (state.status !== 'error' || state.failure.code !== 'modelMissing') return;
      const { models } = runtime.modelManager.getState();
      if (getMissingLanguages(models, state.failure.languages).length === 0) void runTranslation();
    },
    restartTranslation() {
      discardTranslation();
      loadModels();
      if (translatesAutomatically()) void runTranslation();
    },
  };
}
