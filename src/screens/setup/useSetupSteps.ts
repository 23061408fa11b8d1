import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BUILT_IN_LANGUAGE } from '@/constants/languages';
import { useServices } from '@/contexts/runtime';
import type { LanguageModels } from '@/domain/models/languageModel';
import { useKeyboardSetup } from '@/hooks/useKeyboardSetup';
import { useModels } from '@/hooks/useModels';

/** A `blocked` step cannot be started before the previous one is done. */
export type SetupStepState = 'blocked' | 'available' | 'inProgress' | 'failed' | 'done';

export interface SetupStep {
  id: 'enable' | 'select' | 'download';
  state: SetupStepState;
  hint: string;
  startStep(): void;
}

function getDownloadStepState(models: LanguageModels): SetupStepState {
  const modelStates = Object.values(models)
    .filter((model) => model.langCode !== BUILT_IN_LANGUAGE)
    .map((model) => model.state);
  if (modelStates.includes('downloaded')) return 'done';
  if (modelStates.includes('downloading')) return 'inProgress';
  return modelStates.includes('failed') ? 'failed' : 'available';
}

/** Each state comes from the system or the engine; none is stored. */
export function useSetupSteps(): SetupStep[] {
  const { t } = useTranslation();
  const { translator } = useServices();
  const { isEnabled, isSelected, openKeyboardSettings, openKeyboardPicker } = useKeyboardSetup();
  const { models } = useModels();
  const unselectedState = isEnabled ? 'available' : 'blocked';

  return [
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
      state: getDownloadStepState(models),
      hint: t('setup.download.hint', { sizeMB: translator.modelSizeMB }),
      startStep: () => router.navigate('/models'),
    },
  ];
}
