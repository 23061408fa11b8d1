import { useStore } from 'zustand';

import { getUsablePairs, hasSameLanguages } from '@/domain/pairs/languagePair';
import { useLanguageNames } from '@/hooks/useLanguageNames';
import { useProLimits } from '@/hooks/useProLimits';

import { useKeyboardState, useSession, useSessionValue } from '../session/sessionContext';
import { getPairLanguages } from '../session/sessionLanguages';

interface PairRow {
  id: string;
  name: string;
  label: string;
  isSelected: boolean;
  isLocked: boolean;
}

export interface PairMenuViewModel {
  rows: PairRow[];
  canSwap: boolean;
  isLandscape: boolean;
  selectPair(pairId: string): void;
  swapDirection(): void;
  chooseLanguages(): void;
}

export function usePairMenuViewModel(): PairMenuViewModel {
  const { runtime, store, languages: languageActions, navigation } = useSession();
  const { getPairName, getPairLabel } = useLanguageNames();
  const pairs = useStore(runtime.stores.pairs);
  const usablePairCount = getUsablePairs(pairs, useProLimits()).length;
  const languages = useSessionValue(() => getPairLanguages(runtime, store.getState()));

  return {
    rows: pairs.map((pair, index) => ({
      id: pair.id,
      name: getPairName(pair),
      label: getPairLabel(pair),
      isSelected: languages !== null && hasSameLanguages(pair, languages),
      isLocked: index >= usablePairCount,
    })),
    canSwap: useSessionValue(languageActions.getSwappedLanguages) !== null,
    isLandscape: useKeyboardState().input.isLandscape,
    selectPair: languageActions.selectSavedPair,
    swapDirection: languageActions.swapDirection,
    chooseLanguages: () => navigation.openPanel({ type: 'sourceLanguage' }),
  };
}
