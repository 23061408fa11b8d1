import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { PhraseTranslator } from '@/contexts/phraseTranslator';
import { useRuntime } from '@/contexts/runtime';
import type { PairLanguages } from '@/domain/pairs/languagePair';
import { groupPhrases } from '@/domain/phrases/categories';
import type { Phrase } from '@/domain/phrases/phrase';
import { usePhraseTranslator } from '@/hooks/usePhraseTranslation';

export interface PhrasesPanelViewModel {
  categories: string[];
  /** Null while all categories are shown. */
  selectedCategory: string | null;
  selectCategory(category: string | null): void;
  phrases: Phrase[];
  phraseTranslator: PhraseTranslator | null;
}

export function usePhrasesPanelViewModel(languages: PairLanguages | null): PhrasesPanelViewModel {
  const allPhrases = useStore(useRuntime().stores.phrases);
  const phraseTranslator = usePhraseTranslator(languages);
  const [requestedCategory, selectCategory] = useState<string | null>(null);

  const groups = useMemo(() => groupPhrases(allPhrases), [allPhrases]);
  const selectedGroup = groups.find((group) => group.category === requestedCategory);
  const phrases = useMemo(
    () => selectedGroup?.phrases ?? groups.flatMap((group) => group.phrases),
    [groups, selectedGroup],
  );

  return {
    categories: groups.map((group) => group.category),
    selectedCategory: selectedGroup?.category ?? null,
    selectCategory,
    phrases,
    phraseTranslator,
  };
}
