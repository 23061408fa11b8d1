import { useServices } from '@/contexts/runtime';
import { useProLimits } from '@/hooks/useProLimits';

import { useSetupSteps, type SetupStep } from '../setup/useSetupSteps';

interface SettingsViewModel {
  setupSteps: SetupStep[];
  isPro: boolean;
  appVersion: string;
}

export function useSettingsViewModel(): SettingsViewModel {
  return {
    setupSteps: useSetupSteps(),
    isPro: useProLimits().isPro,
    appVersion: useServices().device.appVersion,
  };
}
