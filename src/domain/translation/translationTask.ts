import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LanguageCode } from '@/constants/languages';

import { resolveLanguages, type TranslationRequest } from './direction';
import { createSentenceCache, type SentenceCache } from './sentenceCache';
import {
  translateMessage,
  type MessageTranslator,
  type TranslatedMessage,
} from './translateMessage';
import { getTranslationFailure, type TranslationFailure } from './translationError';

export type { TranslationRequest };

/** Allows for loading both models and translating the longest message on a slow phone. */
export const TRANSLATION_TIMEOUT_MS = 30_000;

export interface TranslationOutcome extends TranslatedMessage {
  targetLang: LanguageCode;
}

export type TranslationState =
  | { status: 'idle' }
  | { status: 'pending'; request: TranslationRequest; previousOutcome: TranslationOutcome | null }
  | { status: 'success'; request: TranslationRequest; outcome: TranslationOutcome }
  | { status: 'error'; request: TranslationRequest; failure: TranslationFailure };

export interface TranslationTask {
  store: StoreApi<TranslationState>;
  /** Never rejects. Resolves to null on failure, or as soon as it is superseded or reset. */
  startTranslation(request: TranslationRequest): Promise<TranslationOutcome | null>;
  /** Returns to idle and discards the result in flight. Keeps the sentence cache. */
  resetTranslation(): void;
  /** Resets and also drops the sentence cache, so that no message text remains. */
  clearTranslation(): void;
}

function getLatestOutcome(state: TranslationState): TranslationOutcome | null {
  if (state.status === 'success') return state.outcome;
  return state.status === 'pending' ? state.previousOutcome : null;
}

async function runRequest(
  request: TranslationRequest,
  translator: MessageTranslator,
  cache: SentenceCache,
): Promise<TranslationState> {
  try {
    const languages = await resolveLanguages(request, translator);
    const message = await translateMessage({ text: request.text, ...languages, translator, cache });
    return { status: 'success', request, outcome: { ...languages, ...message } };
  } catch (error) {
    return { status: 'error', request, failure: getTranslationFailure(error) };
  }
}

/** Owns the state of one translation at a time: only the latest request can change it. */
export function createTranslationTask(translator: MessageTranslator): TranslationTask {
  const store = createStore<TranslationState>(() => ({ status: 'idle' }));
  let cache = createSentenceCache();
  let cancelActiveRequest: (() => void) | null = null;

  function startTranslation(request: TranslationRequest): Promise<TranslationOutcome | null> {
    cancelActiveRequest?.();

    return new Promise((resolve) => {
      const timeoutId = setTimeout(
        () => settleRequest({ status: 'error', request, failure: { code: 'engineFailed' } }),
        TRANSLATION_TIMEOUT_MS,
      );

      function endRequest(outcome: TranslationOutcome | null = null): void {
        clearTimeout(timeoutId);
        cancelActiveRequest = null;
        resolve(outcome);
      }

      function settleRequest(state: TranslationState): void {
        if (cancelActiveRequest !== endRequest) return;
        endRequest(getLatestOutcome(state));
        store.setState(state, true);
      }

      cancelActiveRequest = endRequest;
      void runRequest(request, translator, cache).then(settleRequest);
      const previousOutcome = getLatestOutcome(store.getState());
      store.setState({ status: 'pending', request, previousOutcome }, true);
    });
  }

  function resetTranslation(): void {
    cancelActiveRequest?.();
    if (store.getState().status !== 'idle') store.setState({ status: 'idle' }, true);
  }

  function clearTranslation(): void {
    // Replaced, not emptied: a request still in the engine writes only to the discarded cache.
    cache = createSentenceCache();
    resetTranslation();
  }

  return { store, startTranslation, resetTranslation, clearTranslation };
}
