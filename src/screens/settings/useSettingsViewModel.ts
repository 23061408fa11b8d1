import { useServices } from '@/contexts/runtime';
import { useProLimits } from '@/hooks/useProLimits';
import { useSetupChecklist, type SetupChecklistState } from '@/hooks/useSetupChecklist';

interface SettingsViewModel {
  checklist: SetupChecklistState;
  isPro: boolean;
  appVersion: string;
}

export function useSettingsViewModel(): SettingsViewModel {
  return {
    checklist: useSetupChecklist(),
    isPro: useProLimits().isPro,
    appVersion: useServices().device.appVersion,
  };
}
