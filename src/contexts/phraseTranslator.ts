import { createStore } from 'zustand/vanilla';

import type { PairLanguages } from '@/domain/pairs/languagePair';
import type { Phrase, PhraseTranslation } from '@/domain/phrases/phrase';
import {
  createTranslatedResult,
  translatePhrase,
  type PhraseResult,
} from '@/domain/phrases/translatePhrase';
import { getTranslationFailure } from '@/domain/translation/translationError';
import type { ReadonlyStore } from '@/persistence/readonlyStore';
import type { Unsubscribe } from '@/services/subscription';

import type { Runtime } from './createRuntime';

const MAX_BATCH_SIZE = 25;

/** Keyed by `getResultKey`. A phrase without an entry is pending. */
export type PhraseResults = ReadonlyMap<string, PhraseResult>;

export interface PhraseTranslator extends ReadonlyStore<PhraseResults> {
  /** Produces the result of `phrase`, unless the returned function is called before its turn. */
  requestTranslation(phrase: Phrase): Unsubscribe;
  /** Makes the failed phrases pending again. */
  clearFailures(): void;
}

/** The key contains the text, so an edited phrase never gets the result of its previous text. */
export function getResultKey({ id, text }: Phrase): string {
  return `${id}\n${text}`;
}

/** Translates the requested phrases into one language, one at a time, through the stored cache. */
export function createPhraseTranslator(
  { services, stores, modelManager }: Runtime,
  languages: PairLanguages,
): PhraseTranslator {
  const { targetLang } = languages;
  const { setState, ...store } = createStore<PhraseResults>(() => new Map());
  const unsavedTranslations = new Map<string, PhraseTranslation>();
  let queue = Promise.resolve();
  let queueLength = 0;

  function setResult(phrase: Phrase, result: PhraseResult): void {
    setState((results) => new Map(results).set(getResultKey(phrase), result), true);
  }

  function setFailure(phrase: Phrase, error: unknown): void {
    setResult(phrase, { status: 'failed', failure: getTranslationFailure(error) });
  }

  function saveBatch(): void {
    // The translation of a phrase that was deleted or edited meanwhile must not reach the disk.
    const translations = stores.phrases
      .getState()
      .flatMap((phrase) => unsavedTranslations.get(getResultKey(phrase)) ?? []);
    unsavedTranslations.clear();
    try {
      if (translations.length > 0) stores.phraseTranslations.saveRecords(translations);
    } catch {
      // On a full disk the results stay in memory, and are generated again next time.
    }
  }

  async function generateTranslation(phrase: Phrase, sourceHash: string): Promise<void> {
    const key = getResultKey(phrase);
    if (store.getState().has(key)) return;
    const modelsAtStart = modelManager.getState();
    try {
      const text = await translatePhrase(phrase.text, languages, services.translator);
      unsavedTranslations.set(key, { phraseId: phrase.id, targetLang, text, sourceHash });
      setResult(phrase, createTranslatedResult(phrase.text, text));
    } catch (error) {
      // The missing model may have arrived during the attempt.
      if (modelManager.getState() === modelsAtStart) setFailure(phrase, error);
      else await generateTranslation(phrase, sourceHash);
    }
  }

  function enqueueJob(runJob: () => Promise<void>): void {
    queueLength += 1;
    queue = queue.then(async () => {
      await runJob();
      queueLength -= 1;
      if (queueLength === 0 || unsavedTranslations.size >= MAX_BATCH_SIZE) saveBatch();
    });
  }

  function findCachedText(phrase: Phrase, sourceHash: string): string | undefined {
    return stores.phraseTranslations
      .getState()
      .find(
        (translation) =>
          translation.phraseId === phrase.id &&
          translation.targetLang === targetLang &&
          translation.sourceHash === sourceHash,
      )?.text;
  }

  function requestTranslation(phrase: Phrase): Unsubscribe {
    let isCancelled = false;

    function resolvePhrase(sourceHash: string): void {
      const cachedText = findCachedText(phrase, sourceHash);
      if (cachedText !== undefined) {
        setResult(phrase, createTranslatedResult(phrase.text, cachedText));
        return;
      }
      enqueueJob(async () => {
        if (!isCancelled) await generateTranslation(phrase, sourceHash);
      });
    }

    services.crypto
      .computeSha256(phrase.text)
      .then(resolvePhrase, (error: unknown) => setFailure(phrase, error));
    return () => {
      isCancelled = true;
    };
  }

  function clearFailures(): void {
    const entries = [...store.getState()].filter(([, result]) => result.status !== 'failed');
    setState(new Map(entries), true);
  }

  return { ...store, requestTranslation, clearFailures };
}
