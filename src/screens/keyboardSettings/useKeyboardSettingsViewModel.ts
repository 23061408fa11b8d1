import { useState } from 'react';
import { useStore } from 'zustand';

import type { LanguageCode } from '@/constants/languages';
import { useRuntime } from '@/contexts/runtime';
import type { KeyboardLayout } from '@/domain/layouts/keyboardLayout';
import { getLayout, getLayoutOptions } from '@/domain/layouts/layoutRegistry';
import { getDownloadedLanguages } from '@/domain/models/languageModel';
import { getPairLanguageCodes } from '@/domain/pairs/languagePair';
import { useLanguageSearch } from '@/hooks/useLanguageSearch';
import { useModels } from '@/hooks/useModels';
import { useSaveSettings } from '@/hooks/useSaveSettings';
import { useSettings } from '@/hooks/useSettings';
import type { Settings } from '@/persistence/settingsSchema';

interface KeyboardSettingsViewModel {
  settings: Settings;
  /** The chosen layout of each listed language that has several. The user's languages come first. */
  layouts: KeyboardLayout[];
  hasHiddenLayouts: boolean;
  /** Not null while the layout sheet is open. */
  editedLayout: KeyboardLayout | null;
  saveSettings(changes: Partial<Settings>): void;
  showAllLayouts(): void;
  openLayoutSheet(languageCode: LanguageCode): void;
  closeLayoutSheet(): void;
  saveLayout(layout: KeyboardLayout): void;
}

export function useKeyboardSettingsViewModel(): KeyboardSettingsViewModel {
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const pairs = useStore(useRuntime().stores.pairs);
  const { models } = useModels();
  const [showsAllLayouts, setShowsAllLayouts] = useState(false);
  const [editedLanguage, setEditedLanguage] = useState<LanguageCode | null>(null);

  const usedLanguages = new Set([
    ...pairs.flatMap(getPairLanguageCodes),
    ...getDownloadedLanguages(models),
  ]);
  const languages = useLanguageSearch('').filter((code) => getLayoutOptions(code).length > 1);
  const otherLanguages = languages.filter((code) => !usedLanguages.has(code));
  const listedLanguages = [
    ...languages.filter((code) => usedLanguages.has(code)),
    ...(showsAllLayouts ? otherLanguages : []),
  ];

  function getChosenLayout(languageCode: LanguageCode): KeyboardLayout {
    return getLayout(languageCode, settings.layoutByLang[languageCode]);
  }

  return {
    settings,
    layouts: listedLanguages.map(getChosenLayout),
    hasHiddenLayouts: listedLanguages.length < languages.length,
    editedLayout: editedLanguage && getChosenLayout(editedLanguage),
    saveSettings,
    showAllLayouts: () => setShowsAllLayouts(true),
    openLayoutSheet: setEditedLanguage,
    closeLayoutSheet: () => setEditedLanguage(null),
    saveLayout({ languageCode, id }) {
      saveSettings({ layoutByLang: { ...settings.layoutByLang, [languageCode]: id } });
      setEditedLanguage(null);
    },
  };
}
