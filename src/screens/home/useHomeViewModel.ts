import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NoticeProps } from '@/components/Notice';
import { useRuntime } from '@/contexts/runtime';
import { selectActivePair, selectRemainingLiveCount } from '@/contexts/runtimeSelectors';
import { useShowToast } from '@/contexts/toast';
import { hasSameLanguages, swapLanguages, type LanguagePair } from '@/domain/pairs/languagePair';
import { useGuardedSave } from '@/hooks/useGuardedSave';
import { useLanguageNames } from '@/hooks/useLanguageNames';
import { useProLimits } from '@/hooks/useProLimits';
import { useRuntimeValue } from '@/hooks/useRuntimeValue';

import { useHomeLinks, type HomeLink } from './useHomeLinks';
import { useHomeNotices } from './useHomeNotices';

interface HomeViewModel {
  isPro: boolean;
  activePair: LanguagePair | null;
  canSwap: boolean;
  remainingLiveCount: number;
  notices: NoticeProps[];
  links: HomeLink[];
  testText: string;
  setTestText(text: string): void;
  swapActivePair(): void;
}

export function useHomeViewModel(): HomeViewModel {
  const { t } = useTranslation();
  const { pairs } = useRuntime().stores;
  const { getPairName } = useLanguageNames();
  const showToast = useShowToast();
  const runGuardedSave = useGuardedSave();
  const activePair = useRuntimeValue(selectActivePair);
  const swappedLanguages = activePair && swapLanguages(activePair);
  const [testText, setTestText] = useState('');

  // Home stays mounted under other screens, and message text must not outlive its use.
  useFocusEffect(useCallback(() => () => setTestText(''), []));

  function swapActivePair(): void {
    if (!swappedLanguages) return;
    if (pairs.getState().some((pair) => hasSameLanguages(pair, swappedLanguages))) {
      showToast({ message: t('home.pair.duplicate', { pair: getPairName(swappedLanguages) }) });
    } else {
      runGuardedSave(() => pairs.saveRecords([{ ...activePair, ...swappedLanguages }]));
    }
  }

  return {
    isPro: useProLimits().isPro,
    activePair,
    canSwap: swappedLanguages !== null,
    remainingLiveCount: useRuntimeValue(selectRemainingLiveCount),
    notices: useHomeNotices(),
    links: useHomeLinks(),
    testText,
    setTestText,
    swapActivePair,
  };
}
