import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LanguageCode } from '@/constants/languages';
import { hasSameLanguages, type PairLanguages } from '@/domain/pairs/languagePair';

import { getDefaultLanguages, resolveLanguages, type TranslationRequest } from './direction';
import { createSentenceCache } from './sentenceCache';
import {
  translateMessage,
  type MessageTranslator,
  type TranslatedMessage,
} from './translateMessage';
import { getTranslationFailure, type TranslationFailure } from './translationError';

/** Allows for loading both models and translating the longest message on a slow phone. */
export const TRANSLATION_TIMEOUT_MS = 30_000;

export interface TranslationOutcome extends TranslatedMessage {
  targetLang: LanguageCode;
}

interface RequestState {
  request: TranslationRequest;
  /** The pair in the direction that it runs, which can change while the request is pending. */
  languages: PairLanguages;
}

export type TranslationState =
  | { status: 'idle' }
  | (RequestState & { status: 'pending'; previousOutcome: TranslationOutcome | null })
  | (RequestState & { status: 'success'; outcome: TranslationOutcome })
  | (RequestState & { status: 'error'; failure: TranslationFailure });

export interface TranslationTask {
  store: StoreApi<TranslationState>;
  /** Never rejects. Resolves to null on failure, or as soon as it is superseded or reset. */
  startTranslation(request: TranslationRequest): Promise<TranslationOutcome | null>;
  /** Returns to idle and discards the result in flight. Keeps the sentence cache. */
  resetTranslation(): void;
  /** Resets and also drops the sentence cache, so that no message text remains. */
  clearTranslation(): void;
}

export function getLatestOutcome(state: TranslationState): TranslationOutcome | null {
  if (state.status === 'success') return state.outcome;
  return state.status === 'pending' ? state.previousOutcome : null;
}

/** Owns the state of one translation at a time: only the latest request can change it. */
export function createTranslationTask(translator: MessageTranslator): TranslationTask {
  const store = createStore<TranslationState>(() => ({ status: 'idle' }));
  let cache = createSentenceCache();
  let cancelActiveRequest: (() => void) | null = null;

  function startTranslation(request: TranslationRequest): Promise<TranslationOutcome | null> {
    cancelActiveRequest?.();
    const previousOutcome = getLatestOutcome(store.getState());
    let languages = getDefaultLanguages(request);

    return new Promise((resolve) => {
      const timeoutId = setTimeout(failRequest, TRANSLATION_TIMEOUT_MS);
      const isActive = (): boolean => cancelActiveRequest === endRequest;

      function endRequest(outcome: TranslationOutcome | null = null): void {
        clearTimeout(timeoutId);
        cancelActiveRequest = null;
        resolve(outcome);
      }

      function failRequest(error?: unknown): void {
        if (!isActive()) return;
        endRequest();
        const failure = getTranslationFailure(error);
        store.setState({ status: 'error', request, languages, failure }, true);
      }

      function setPending(): void {
        store.setState({ status: 'pending', request, languages, previousOutcome }, true);
      }

      async function runRequest(): Promise<void> {
        const resolvedLanguages = await resolveLanguages(request, translator);
        if (!isActive()) return;
        if (!hasSameLanguages(resolvedLanguages, languages)) {
          languages = resolvedLanguages;
          setPending();
        }

        const { text } = request;
        const message = await translateMessage({ text, ...languages, translator, cache });
        if (!isActive()) return;
        const outcome = { ...languages, ...message };
        endRequest(outcome);
        store.setState({ status: 'success', request, languages, outcome }, true);
      }

      cancelActiveRequest = endRequest;
      setPending();
      runRequest().catch(failRequest);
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
