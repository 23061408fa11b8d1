import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createPhraseTranslator,
  getResultKey,
  type PhraseTranslator,
} from '@/contexts/phraseTranslator';
import { useRuntime } from '@/contexts/runtime';
import type { PairLanguages } from '@/domain/pairs/languagePair';
import type { Phrase } from '@/domain/phrases/phrase';
import type { PhraseResult } from '@/domain/phrases/translatePhrase';

import { useProLimits } from './useProLimits';
import { useTranslationMessages } from './useTranslationMessages';

export interface PhraseTranslationState {
  isPending: boolean;
  translatedText?: string;
  /** Why the phrase is not translated, or what to check in its translation. */
  note?: string;
}

/** Returns null if phrases are not translated: on the free plan, or without `languages`. */
export function usePhraseTranslator(languages: PairLanguages | null): PhraseTranslator | null {
  const runtime = useRuntime();
  const { translatesPhrases } = useProLimits();
  const { sourceLang, targetLang } = languages ?? {};

  const phraseTranslator = useMemo(
    () =>
      translatesPhrases && sourceLang && targetLang
        ? createPhraseTranslator(runtime, { sourceLang, targetLang })
        : null,
    [runtime, translatesPhrases, sourceLang, targetLang],
  );

  useEffect(() => {
    if (phraseTranslator) return runtime.modelManager.subscribe(phraseTranslator.clearFailures);
  }, [runtime, phraseTranslator]);

  return phraseTranslator;
}

function subscribeToNothing(): () => void {
  return () => undefined;
}

/** Each row requests its own phrase, so a virtualized list translates only what it renders. */
export function usePhraseTranslation(
  phraseTranslator: PhraseTranslator | null,
  phrase: Phrase,
): PhraseTranslationState {
  const { t } = useTranslation();
  const { describeFailure, describeWarning } = useTranslationMessages();
  const result: PhraseResult | undefined = useSyncExternalStore(
    phraseTranslator?.subscribe ?? subscribeToNothing,
    () => phraseTranslator?.getState().get(getResultKey(phrase)),
  );

  useEffect(() => {
    if (!result) return phraseTranslator?.requestTranslation(phrase);
  }, [phraseTranslator, phrase, result]);

  if (!result) return { isPending: phraseTranslator !== null };
  if (result.status === 'translated') {
    const note = result.warning && describeWarning(result.warning);
    return { isPending: false, translatedText: result.text, note };
  }
  const { title, detail } = describeFailure(result.failure);
  const reason = result.failure.code === 'detectUndetermined' ? detail : title;
  return { isPending: false, note: t('phrases.untranslated', { reason }) };
}
