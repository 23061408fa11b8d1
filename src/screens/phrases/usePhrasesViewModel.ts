import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { LanguageCode } from '@/constants/languages';
import type { PhraseTranslator } from '@/contexts/phraseTranslator';
import { useRuntime } from '@/contexts/runtime';
import { selectDefaultLanguages } from '@/contexts/runtimeSelectors';
import {
  createPhraseListItems,
  movePhrase,
  type PhraseListItem,
} from '@/domain/phrases/phraseList';
import { useGuardedSave } from '@/hooks/useGuardedSave';
import { usePhraseTranslator } from '@/hooks/usePhraseTranslation';
import { useProLimits } from '@/hooks/useProLimits';
import { useRuntimeValue } from '@/hooks/useRuntimeValue';

import { addPhrases } from './addPhrases';
import { getStarterPhrases } from './starterPhrases';
import { usePhraseEditor, type PhraseEditor } from './usePhraseEditor';

interface PhrasesViewModel {
  items: PhraseListItem[];
  /** The named categories, which the form suggests. */
  categories: string[];
  translatesPhrases: boolean;
  /** Both are null unless phrases are being translated. */
  targetLang: LanguageCode | null;
  phraseTranslator: PhraseTranslator | null;
  editor: PhraseEditor;
  moveItem(fromIndex: number, toIndex: number): void;
  addStarterSet(): void;
}

export function usePhrasesViewModel(): PhrasesViewModel {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { stores } = runtime;
  const phrases = useStore(stores.phrases);
  const languages = useRuntimeValue(selectDefaultLanguages);
  const { translatesPhrases } = useProLimits();
  const phraseTranslator = usePhraseTranslator(languages);
  const runGuardedSave = useGuardedSave();
  const editor = usePhraseEditor();

  const items = useMemo(() => createPhraseListItems(phrases), [phrases]);
  const categories = useMemo(
    () => items.flatMap((item) => (item.kind === 'header' && item.category) || []),
    [items],
  );

  const moveItem = useCallback(
    (fromIndex: number, toIndex: number): void => {
      runGuardedSave(() => stores.phrases.replaceRecords(movePhrase(items, fromIndex, toIndex)));
    },
    [stores, items, runGuardedSave],
  );

  function addStarterSet(): void {
    // The store is read again, so that a double tap adds the set once.
    if (stores.phrases.getState().length > 0) return;
    runGuardedSave(() => addPhrases(runtime, getStarterPhrases(t)));
  }

  return {
    items,
    categories,
    translatesPhrases,
    targetLang: translatesPhrases && languages ? languages.targetLang : null,
    phraseTranslator,
    editor,
    moveItem,
    addStarterSet,
  };
}
