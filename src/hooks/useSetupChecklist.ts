import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BUILT_IN_LANGUAGE, type LanguageCode } from '@/constants/languages';
import { useServices } from '@/contexts/runtime';
import { useShowToast } from '@/contexts/toast';
import type { LanguageModels } from '@/domain/models/languageModel';

import { useKeyboardSetup } from './useKeyboardSetup';
import { useLanguageNames } from './useLanguageNames';
import { useModelDownload, type ModelDownload } from './useModelDownload';
import { useModels } from './useModels';

/** A `blocked` step cannot be started: it needs the previous step or a connection. */
type SetupStepState = 'blocked' | 'available' | 'inProgress' | 'failed' | 'done';

export interface SetupStep {
  id: 'enable' | 'select' | 'download';
  state: SetupStepState;
  hint: string;
  startStep(): void;
}

export interface SetupChecklistState {
  steps: SetupStep[];
  download: ModelDownload;
  isPickerOpen: boolean;
  closePicker(): void;
  downloadLanguage(languageCode: LanguageCode): void;
}

function getDownloadStepState(models: LanguageModels, isOffline: boolean): SetupStepState {
  const modelStates = Object.values(models)
    .filter((model) => model.langCode !== BUILT_IN_LANGUAGE)
    .map((model) => model.state);
  if (modelStates.includes('downloaded')) return 'done';
  if (modelStates.includes('downloading')) return 'inProgress';
  if (isOffline) return 'blocked';
  return modelStates.includes('failed') ? 'failed' : 'available';
}

/** Each step's state comes from the system or the engine; none is stored. */
export function useSetupChecklist(): SetupChecklistState {
  const { t } = useTranslation();
  const { translator } = useServices();
  const { getLanguageName } = useLanguageNames();
  const showToast = useShowToast();
  const { isEnabled, isSelected, openKeyboardSettings, openKeyboardPicker } = useKeyboardSetup();
  const { models } = useModels();
  const download = useModelDownload();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const unselectedState = isEnabled ? 'available' : 'blocked';
  const steps: SetupStep[] = [
    {
      id: 'enable',
      state: isEnabled ? 'done' : 'available',
      hint: t('setup.enable.hint'),
      startStep: openKeyboardSettings,
    },
    {
      id: 'select',
      state: isSelected ? 'done' : unselectedState,
      hint: t('setup.select.hint'),
      startStep: openKeyboardPicker,
    },
    {
      id: 'download',
      state: getDownloadStepState(models, download.isOffline),
      hint: download.isOffline
        ? t('common.noConnection')
        : t('setup.download.hint', { sizeMB: translator.modelSizeMB }),
      startStep: () => setIsPickerOpen(true),
    },
  ];

  function downloadLanguage(languageCode: LanguageCode): void {
    if (languageCode === BUILT_IN_LANGUAGE) {
      const language = getLanguageName(languageCode);
      showToast({ message: t('setup.download.builtIn', { language }) });
    } else {
      setIsPickerOpen(false);
      void download.requestDownload([languageCode]);
    }
  }

  return {
    steps,
    download,
    isPickerOpen,
    closePicker: () => setIsPickerOpen(false),
    downloadLanguage,
  };
}
