import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { TranslationOutcome } from '@/domain/translation/translationTask';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLanguageNames } from '@/hooks/useLanguageNames';

import { useResultViewModel, type ResultViewModel } from '../draft/useResultViewModel';
import { useKeyboardState, useSession, useSessionValue } from '../session/sessionContext';

export interface ReceiveViewModel extends ResultViewModel {
  text: string;
  sourceName: string;
  targetName: string;
  isCopied: boolean;
  isLandscape: boolean;
  pasteText(): void;
  copyTranslation(): void;
  startEditing(): void;
}

export function useReceiveViewModel(): ReceiveViewModel {
  const { t } = useTranslation();
  const { targets, message, navigation, languages: languageActions } = useSession();
  const { getLanguageName } = useLanguageNames();
  const result = useResultViewModel();
  const languages = useSessionValue(languageActions.getShownLanguages);
  const text = useStore(targets.receiveBox.store, (state) => state.text);
  // A weak set, so that the copied message is not kept after its translation is gone.
  const [copiedOutcomes, setCopiedOutcomes] = useState(new WeakSet<TranslationOutcome>());
  const isCopied = result.outcome !== null && copiedOutcomes.has(result.outcome);
  useAnnouncement(isCopied ? t('keyboard.receive.copied') : null);

  async function copyTranslation(): Promise<void> {
    const { outcome } = result;
    if (outcome && (await message.copyTranslation())) setCopiedOutcomes(new WeakSet([outcome]));
  }

  return {
    ...result,
    text,
    sourceName: languages ? getLanguageName(languages.sourceLang) : '',
    targetName: languages ? getLanguageName(languages.targetLang) : '',
    isCopied,
    isLandscape: useKeyboardState().input.isLandscape,
    pasteText: () => void message.pasteFromClipboard(),
    copyTranslation: () => void copyTranslation(),
    startEditing: navigation.startEditing,
  };
}
