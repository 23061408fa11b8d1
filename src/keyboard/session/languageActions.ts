import type { SourceLanguage } from '@/constants/languages';
import { swapLanguages, type PairLanguages } from '@/domain/pairs/languagePair';
import { getDefaultLanguages } from '@/domain/translation/direction';

import type { SessionCore } from './sessionCore';
import { createRequest, getPairLanguages } from './sessionLanguages';
import type { TranslationActions } from './translationActions';

/** What the pair chip and its panels do. */
export interface LanguageActions {
  /** The direction in which the current mode translates. Null if the user must choose. */
  getShownLanguages(): PairLanguages | null;
  /** Null while the source is Auto-detect and no language has been identified. */
  getSwappedLanguages(): PairLanguages | null;
  swapDirection(): void;
  selectSavedPair(pairId: string): void;
  /** Answers the open language panel. */
  pickLanguage(language: SourceLanguage): void;
}

const CLOSED_PANEL = { panel: null, isEditing: false } as const;

export function createLanguageActions(
  { runtime, store, translationTask }: SessionCore,
  translation: TranslationActions,
): LanguageActions {
  function getShownLanguages(): PairLanguages | null {
    const state = store.getState();
    const request = createRequest(runtime, state, '');
    const result = translationTask.store.getState();
    if (state.mode === 'receive' && result.status !== 'idle') return result.languages;
    return request && getDefaultLanguages(request);
  }

  function getSwappedLanguages(): PairLanguages | null {
    const languages = getShownLanguages();
    const result = translationTask.store.getState();
    const identifiedLanguage = result.status === 'success' ? result.outcome.sourceLang : undefined;
    return languages && swapLanguages(languages, identifiedLanguage);
  }

  function chooseLanguages(chosenLanguages: PairLanguages | null): void {
    store.setState({ ...CLOSED_PANEL, chosenLanguages, messageLanguages: null });
  }

  function pickSource(sourceLang: SourceLanguage): void {
    const targetLang = getPairLanguages(runtime, store.getState())?.targetLang;
    // The source applies at once, so that the user can leave without choosing the target again.
    if (targetLang && targetLang !== sourceLang) chooseLanguages({ sourceLang, targetLang });
    store.setState({ panel: { type: 'targetLanguage', sourceLang }, isEditing: false });
  }

  return {
    getShownLanguages,
    getSwappedLanguages,
    swapDirection() {
      const languages = getSwappedLanguages();
      if (!languages) return;
      if (store.getState().mode !== 'receive') return chooseLanguages(languages);
      store.setState({ ...CLOSED_PANEL, messageLanguages: languages });
    },
    selectSavedPair(activePairId) {
      runtime.stores.settings.applyChanges({ activePairId });
      chooseLanguages(null);
    },
    pickLanguage(language) {
      const { panel } = store.getState();
      if (panel?.type === 'sourceLanguage') {
        pickSource(language);
      } else if (panel?.type === 'targetLanguage' && language !== 'auto') {
        chooseLanguages({ sourceLang: panel.sourceLang, targetLang: language });
      } else if (panel?.type === 'messageLanguage') {
        const messageLanguages = { sourceLang: language, targetLang: panel.targetLang };
        store.setState({ ...CLOSED_PANEL, messageLanguages });
        translation.translateBox();
      }
    },
  };
}
