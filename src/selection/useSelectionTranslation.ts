import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime';
import { selectDefaultLanguages } from '@/contexts/runtimeSelectors';
import { getMissingLanguages } from '@/domain/models/languageModel';
import type { PairLanguages } from '@/domain/pairs/languagePair';
import type { TranslationDirection } from '@/domain/translation/direction';
import type { TranslationState } from '@/domain/translation/translationTask';
import { useRuntimeValue } from '@/hooks/useRuntimeValue';
import { useTranslationTask } from '@/hooks/useTranslationTask';
import type { Selection } from '@/services/selectionHost/selectionHost';

interface LanguageChoice {
  languages: PairLanguages;
  direction: TranslationDirection;
}

export interface SelectionTranslation {
  hasLanguages: boolean;
  state: TranslationState;
  /** Translates in exactly this direction. */
  setFixedLanguages(languages: PairLanguages): void;
  /** Translates in the direction that the text calls for. */
  setPair(languages: PairLanguages): void;
  retryTranslation(): void;
}

function useRetryAfterDownload(state: TranslationState, retryTranslation: () => void): void {
  const { modelManager } = useRuntime();

  useEffect(() => {
    if (state.status !== 'error' || state.failure.code !== 'modelMissing') return;
    const { languages } = state.failure;
    // The manager may still list a model that the engine has lost, and would not download it.
    void modelManager.refreshModels();
    return modelManager.subscribe(({ models }) => {
      if (getMissingLanguages(models, languages).length === 0) retryTranslation();
    });
  }, [modelManager, state, retryTranslation]);
}

/** Translates the selection whenever its languages change. No choice here is saved. */
export function useSelectionTranslation({ text, isEditable }: Selection): SelectionTranslation {
  const task = useTranslationTask();
  const state = useStore(task.store);
  const defaultLanguages = useRuntimeValue(selectDefaultLanguages);
  const [choice, setChoice] = useState<LanguageChoice | null>(null);

  // Editable text is usually the user's own, and read-only text is usually someone else's.
  const pairDirection = isEditable ? 'detectOrForward' : 'detectOrReverse';
  const languages = choice?.languages ?? defaultLanguages;
  const direction = choice?.direction ?? pairDirection;
  const request = useMemo(() => {
    if (!languages) return null;
    return { text, sourceLang: languages.sourceLang, targetLang: languages.targetLang, direction };
  }, [text, languages, direction]);

  const startTranslation = useCallback(() => {
    if (request) void task.startTranslation(request);
  }, [task, request]);

  useEffect(startTranslation, [startTranslation]);
  useRetryAfterDownload(state, startTranslation);

  return {
    hasLanguages: request !== null,
    state,
    setFixedLanguages: (newLanguages) => setChoice({ languages: newLanguages, direction: 'fixed' }),
    setPair: (newLanguages) => setChoice({ languages: newLanguages, direction: pairDirection }),
    retryTranslation: startTranslation,
  };
}
