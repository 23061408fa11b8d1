import { useEffect, useEffectEvent, useState } from 'react';

import type { LanguageCode, SourceLanguage } from '@/constants/languages';
import { MAX_MESSAGE_LENGTH } from '@/constants/limits';
import { useServices } from '@/contexts/runtime';
import { selectPhoneLanguage } from '@/contexts/runtimeSelectors';
import { swapLanguages, type PairLanguages, type PairSide } from '@/domain/pairs/languagePair';
import { exceedsLength } from '@/domain/text/graphemes';
import type { TranslationFailure } from '@/domain/translation/translationError';
import type { TranslationOutcome } from '@/domain/translation/translationTask';
import { useModels } from '@/hooks/useModels';
import { useRuntimeValue } from '@/hooks/useRuntimeValue';
import type { Selection } from '@/services/selectionHost/selectionHost';

import { applyLanguageChoice } from './languageChoice';
import { useSelectionTranslation } from './useSelectionTranslation';

/** Why the sheet has no translation to show. */
export type SelectionProblem = 'empty' | 'tooLong' | 'noLanguages';

export interface SelectionViewModel {
  selection: Selection;
  problem: SelectionProblem | null;
  languages: PairLanguages;
  /** The language that the text is translated from, once it is known. */
  textLanguage: LanguageCode | undefined;
  /** `outcome` and `failure` are both null while the translation is pending. */
  outcome: TranslationOutcome | null;
  failure: TranslationFailure | null;
  pickerSide: PairSide | null;
  canSwap: boolean;
  openPicker(side: PairSide): void;
  closePicker(): void;
  selectLanguage(side: PairSide, language: SourceLanguage): void;
  selectPair(pair: PairLanguages): void;
  swapDirection(): void;
  retryTranslation(): void;
  replaceSelection(): void;
  closeSheet(): void;
}

function findTextProblem(text: string): SelectionProblem | null {
  if (exceedsLength(text, MAX_MESSAGE_LENGTH)) return 'tooLong';
  return text.trim() === '' ? 'empty' : null;
}

export function useSelectionViewModel(): SelectionViewModel {
  const { selectionHost } = useServices();
  const [selection] = useState(() => selectionHost.getSelection());
  const [textProblem] = useState(() => findTextProblem(selection.text));
  const translation = useSelectionTranslation(selection);
  const phoneLanguage = useRuntimeValue(selectPhoneLanguage);
  const areModelsLoading = useModels().status === 'loading';
  const [openedSide, setOpenedSide] = useState<PairSide | null>(null);
  const [dismissedFailure, setDismissedFailure] = useState<TranslationFailure | null>(null);

  const { state } = translation;
  const outcome = state.status === 'success' ? state.outcome : null;
  const failure = state.status === 'error' ? state.failure : null;
  const languages: PairLanguages =
    state.status === 'idle' ? { sourceLang: 'auto', targetLang: phoneLanguage } : state.languages;
  const { sourceLang } = outcome ?? languages;
  const textLanguage = sourceLang === 'auto' ? undefined : sourceLang;
  const swappedLanguages = swapLanguages(languages, textLanguage);

  const needsLanguages = !translation.hasLanguages && !areModelsLoading;
  const needsSource =
    failure?.code === 'detectUndetermined' &&
    languages.sourceLang === 'auto' &&
    failure !== dismissedFailure;
  const pickerSide = openedSide ?? (needsSource ? 'source' : null);

  function closePicker(): void {
    setOpenedSide(null);
    setDismissedFailure(failure);
  }

  const handleBackPress = useEffectEvent(() => {
    if (pickerSide) closePicker();
    else selectionHost.closeSheet();
  });
  useEffect(() => selectionHost.onBackPress(() => handleBackPress()), [selectionHost]);

  return {
    selection,
    problem: textProblem ?? (needsLanguages ? 'noLanguages' : null),
    languages,
    textLanguage,
    outcome,
    failure,
    pickerSide,
    canSwap: swappedLanguages !== null,
    openPicker: setOpenedSide,
    closePicker,
    selectLanguage(side, language) {
      // A target equal to the identified language swaps, like one equal to a chosen source.
      const isSwap = side === 'target' && language === textLanguage;
      const currentLanguages = isSwap ? { ...languages, sourceLang } : languages;
      const chosenLanguages = applyLanguageChoice(currentLanguages, side, language);
      translation.setFixedLanguages(chosenLanguages);
      closePicker();
      if (chosenLanguages.sourceLang === chosenLanguages.targetLang) setOpenedSide('target');
    },
    selectPair(pair) {
      translation.setPair(pair);
      closePicker();
    },
    swapDirection() {
      if (swappedLanguages) translation.setFixedLanguages(swappedLanguages);
    },
    retryTranslation: translation.retryTranslation,
    replaceSelection() {
      if (outcome) selectionHost.replaceSelection(outcome.text);
    },
    closeSheet: () => selectionHost.closeSheet(),
  };
}
