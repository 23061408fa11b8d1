import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import type { LanguageCode } from '@/constants/languages';
import { useRuntime } from '@/contexts/runtime';
import {
  selectActivePair,
  selectDefaultLanguages,
  selectPhoneLanguage,
} from '@/contexts/runtimeSelectors';
import { assignPositions, moveItem } from '@/domain/lists/ordering';
import { getModelReadiness, type ModelReadiness } from '@/domain/models/languageModel';
import {
  getPairLanguageCodes,
  getUsablePairs,
  type LanguagePair,
  type PairLanguages,
} from '@/domain/pairs/languagePair';
import { useGuardedSave } from '@/hooks/useGuardedSave';
import { useModelDownload, type ModelDownload } from '@/hooks/useModelDownload';
import { useModels } from '@/hooks/useModels';
import { useProLimits } from '@/hooks/useProLimits';
import { useRuntimeValue } from '@/hooks/useRuntimeValue';
import { useSaveSettings } from '@/hooks/useSaveSettings';

import { usePairForm, type PairForm } from './usePairForm';

export interface PairItem {
  pair: LanguagePair;
  isActive: boolean;
  /** True for the pairs past the free limit, which can only be deleted. */
  isLocked: boolean;
  readiness: ModelReadiness;
}

export type PairQuestion =
  | { kind: 'upsell' }
  | { kind: 'delete'; pair: LanguagePair }
  | { kind: 'download'; languages: LanguageCode[]; sizeMB: number };

export interface PairsViewModel {
  items: PairItem[];
  canReorder: boolean;
  needsVerification: boolean;
  form: PairForm;
  download: ModelDownload;
  question: PairQuestion | null;
  acceptQuestion(): void;
  dismissQuestion(): void;
  addPair(): void;
  selectPair(item: PairItem): void;
  requestDeletion(pairId: string): void;
  movePair(fromIndex: number, toIndex: number): void;
  openUpgrade(): void;
}

function openUpgrade(): void {
  router.navigate('/upgrade');
}

export function usePairsViewModel(): PairsViewModel {
  const runtime = useRuntime();
  const { stores, services } = runtime;
  const { add: addParameter } = useLocalSearchParams();
  const pairs = useStore(stores.pairs);
  const activePair = useRuntimeValue(selectActivePair);
  const limits = useProLimits();
  const { models } = useModels();
  const download = useModelDownload();
  const runGuardedSave = useGuardedSave();
  const saveSettings = useSaveSettings();
  const [question, setQuestion] = useState<PairQuestion | null>(null);
  const form = usePairForm({ onSaved: offerDownload, onLimitReached: showUpsell });
  const usablePairCount = getUsablePairs(pairs, limits).length;

  function showUpsell(): void {
    setQuestion({ kind: 'upsell' });
  }

  function offerDownload(pair: PairLanguages): void {
    const languages = getPairLanguageCodes(pair).filter((code) =>
      ['notDownloaded', 'failed'].includes(models[code].state),
    );
    const sizeMB = languages.length * services.translator.modelSizeMB;
    if (languages.length > 0) setQuestion({ kind: 'download', languages, sizeMB });
  }

  function addPair(): void {
    if (pairs.length >= limits.maxPairCount) {
      showUpsell();
      return;
    }
    // Only the first pair has a likely target: the language that was downloaded during setup.
    const targetLang = activePair ? null : (selectDefaultLanguages(runtime)?.targetLang ?? null);
    form.openForm({ id: null, sourceLang: selectPhoneLanguage(runtime), targetLang });
  }

  const handleAddParameter = useEffectEvent(() => {
    router.setParams({ add: undefined });
    addPair();
  });
  useEffect(() => {
    if (addParameter !== '1') return;
    // The navigator accepts `setParams` only after its own first effects have run.
    const frame = requestAnimationFrame(() => handleAddParameter());
    return () => cancelAnimationFrame(frame);
  }, [addParameter]);

  function selectPair({ pair, isActive, isLocked }: PairItem): void {
    if (isLocked) {
      showUpsell();
      return;
    }
    if (!isActive) saveSettings({ activePairId: pair.id });
    offerDownload(pair);
  }

  function movePair(fromIndex: number, toIndex: number): void {
    runGuardedSave(() => {
      // Without a stored id the first pair is active, and reordering must not change which it is.
      stores.settings.saveChanges({ activePairId: activePair?.id ?? null });
      stores.pairs.replaceRecords(assignPositions(moveItem(pairs, fromIndex, toIndex)));
    });
  }

  function deletePair({ id }: LanguagePair): void {
    const otherPairs = assignPositions(pairs.filter((pair) => pair.id !== id));
    if (runGuardedSave(() => stores.pairs.replaceRecords(otherPairs))) form.closeForm();
  }

  function acceptQuestion(): void {
    setQuestion(null);
    if (question?.kind === 'upsell') openUpgrade();
    if (question?.kind === 'delete') deletePair(question.pair);
    if (question?.kind === 'download') void download.requestDownload(question.languages);
  }

  return {
    items: pairs.map((pair, index) => ({
      pair,
      isActive: pair.id === activePair?.id,
      isLocked: index >= usablePairCount,
      readiness: getModelReadiness(models, getPairLanguageCodes(pair)),
    })),
    canReorder: usablePairCount > 1,
    needsVerification: limits.needsVerification,
    form,
    download,
    question,
    acceptQuestion,
    dismissQuestion: () => setQuestion(null),
    addPair,
    selectPair,
    requestDeletion(pairId) {
      const pair = pairs.find(({ id }) => id === pairId);
      if (pair) setQuestion({ kind: 'delete', pair });
    },
    movePair,
    openUpgrade,
  };
}
