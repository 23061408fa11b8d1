import { createStore } from 'zustand/vanilla';

import { BUILT_IN_LANGUAGE, LANGUAGE_CODES, type LanguageCode } from '@/constants/languages';
import { MODEL_DOWNLOAD_TIMEOUT_MS } from '@/constants/limits';
import type {
  LanguageModel,
  LanguageModels,
  ModelError,
  ModelState,
} from '@/domain/models/languageModel';
import type { ReadonlyStore } from '@/persistence/readonlyStore';
import type { Services } from '@/services/services';

export interface ModelsState {
  /** Whether the engine has listed its models. Until `ready`, only English is known. */
  status: 'loading' | 'ready' | 'failed';
  models: LanguageModels;
}

export interface ModelManager extends ReadonlyStore<ModelsState> {
  /** Reconciles the states with the engine. Never rejects. */
  refreshModels(): Promise<void>;
  /** Does not check the network; screens download through `useModelDownload`. */
  startDownload(languageCode: LanguageCode): void;
  /** Rejects if the engine cannot delete the model. */
  removeModel(languageCode: LanguageCode): Promise<void>;
}

/** The states are not stored: the engine's files are the record, so none outlives its download. */
export function createModelManager({ translator, network, clock }: Services): ModelManager {
  function createModel(
    langCode: LanguageCode,
    state: ModelState,
    lastError: ModelError | null = null,
  ): LanguageModel {
    const sizeMB = langCode === BUILT_IN_LANGUAGE ? 0 : translator.modelSizeMB;
    return { langCode, state, sizeMB, lastError, updatedAt: clock.getNow().toISOString() };
  }

  function mapModels(getModel: (languageCode: LanguageCode) => LanguageModel): LanguageModels {
    return Object.fromEntries(
      LANGUAGE_CODES.map((code) => [code, getModel(code)]),
    ) as LanguageModels;
  }

  const { setState, ...store } = createStore<ModelsState>(() => ({
    status: 'loading',
    models: mapModels((code) =>
      createModel(code, code === BUILT_IN_LANGUAGE ? 'downloaded' : 'notDownloaded'),
    ),
  }));

  function getModel(languageCode: LanguageCode): LanguageModel {
    return store.getState().models[languageCode];
  }

  function setModel(model: LanguageModel): void {
    setState(({ models }) => ({ models: { ...models, [model.langCode]: model } }));
  }

  async function refreshModels(): Promise<void> {
    const modelsAtRequest = store.getState().models;
    try {
      const downloaded = new Set([
        BUILT_IN_LANGUAGE,
        ...(await translator.getDownloadedLanguages()),
      ]);
      const models = mapModels((code) => {
        const model = getModel(code);
        const isNewerThanList = model !== modelsAtRequest[code];
        if (isNewerThanList || downloaded.has(code) === (model.state === 'downloaded'))
          return model;
        return createModel(code, downloaded.has(code) ? 'downloaded' : 'notDownloaded');
      });
      const hasChanged = LANGUAGE_CODES.some((code) => models[code] !== getModel(code));
      if (hasChanged || store.getState().status !== 'ready') setState({ status: 'ready', models });
    } catch {
      if (store.getState().status !== 'ready') setState({ status: 'failed' });
    }
  }

  function startDownload(languageCode: LanguageCode): void {
    if (['downloading', 'downloaded'].includes(getModel(languageCode).state)) return;
    const attempt = createModel(languageCode, 'downloading');
    setModel(attempt);

    // The engine waits for a lost connection indefinitely, so these two end the attempt for it.
    const timer = setTimeout(() => failAttempt('timeout'), MODEL_DOWNLOAD_TIMEOUT_MS);
    const unsubscribe = network.onStateChange((networkState) => {
      if (networkState === 'offline') failAttempt('connectionLost');
    });

    function stopWatching(): void {
      clearTimeout(timer);
      unsubscribe();
    }

    function failAttempt(error: ModelError): void {
      stopWatching();
      if (getModel(languageCode) === attempt) setModel(createModel(languageCode, 'failed', error));
    }

    translator.download(languageCode).then(
      () => {
        stopWatching();
        setModel(createModel(languageCode, 'downloaded'));
      },
      () => failAttempt('downloadFailed'),
    );
  }

  async function removeModel(languageCode: LanguageCode): Promise<void> {
    await translator.remove(languageCode);
    setModel(createModel(languageCode, 'notDownloaded'));
  }

  return { ...store, refreshModels, startDownload, removeModel };
}
