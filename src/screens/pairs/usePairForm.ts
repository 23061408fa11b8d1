import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SourceLanguage } from '@/constants/languages';
import { useRuntime } from '@/contexts/runtime';
import { selectProLimits } from '@/contexts/runtimeSelectors';
import { getNextPosition } from '@/domain/lists/ordering';
import { swapLanguages, type PairLanguages, type PairSide } from '@/domain/pairs/languagePair';
import { validatePairDraft, type PairDraft } from '@/domain/pairs/pairDraft';

interface PairFormState {
  draft: PairDraft;
  /** The side whose language picker is open. */
  pickerSide?: PairSide;
  error?: string;
}

export interface PairForm {
  /** Null while the form is closed. */
  state: PairFormState | null;
  openForm(draft: PairDraft): void;
  closeForm(): void;
  setPickerSide(side: PairSide | undefined): void;
  selectLanguage(language: SourceLanguage): void;
  canSwap: boolean;
  swapDraft(): void;
  saveDraft(): void;
}

interface PairFormCallbacks {
  onSaved(languages: PairLanguages): void;
  /** Pro can lapse while the form is open. */
  onLimitReached(): void;
}

export function usePairForm({ onSaved, onLimitReached }: PairFormCallbacks): PairForm {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [state, setState] = useState<PairFormState | null>(null);

  const draft = state?.draft;
  const swappedLanguages =
    draft?.targetLang && swapLanguages({ ...draft, targetLang: draft.targetLang });

  function changeDraft(changes: Partial<PairDraft>): void {
    if (draft) setState({ draft: { ...draft, ...changes } });
  }

  function selectLanguage(language: SourceLanguage): void {
    if (state?.pickerSide === 'source') changeDraft({ sourceLang: language });
    else if (language !== 'auto') changeDraft({ targetLang: language });
  }

  function saveDraft(): void {
    if (!draft) return;
    const { stores, services } = runtime;
    const pairs = stores.pairs.getState();
    const validation = validatePairDraft(draft, pairs);
    if ('error' in validation) {
      setState({ draft, error: t(`pairs.error.${validation.error}`) });
      return;
    }

    const savedPair = pairs.find((pair) => pair.id === draft.id);
    const index = savedPair ? pairs.indexOf(savedPair) : pairs.length;
    if (index >= selectProLimits(runtime).maxPairCount) {
      onLimitReached();
      return;
    }

    const record = savedPair ?? {
      id: services.crypto.createId(),
      position: getNextPosition(pairs),
      createdAt: services.clock.getNow().toISOString(),
    };
    try {
      stores.pairs.saveRecords([{ ...record, ...validation.languages }]);
    } catch {
      setState({ draft, error: t('common.saveFailed') });
      return;
    }
    setState(null);
    onSaved(validation.languages);
  }

  return {
    state,
    openForm: (initialDraft) => setState({ draft: initialDraft }),
    closeForm: () => setState(null),
    setPickerSide: (pickerSide) => setState((current) => current && { ...current, pickerSide }),
    selectLanguage,
    canSwap: Boolean(swappedLanguages),
    swapDraft: () => changeDraft({ ...swappedLanguages }),
    saveDraft,
  };
}
