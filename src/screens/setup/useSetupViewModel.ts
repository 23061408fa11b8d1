import { router } from 'expo-router';

import { useRuntime } from '@/contexts/runtime';
import { useSetupChecklist, type SetupChecklistState } from '@/hooks/useSetupChecklist';

interface SetupViewModel {
  checklist: SetupChecklistState;
  isComplete: boolean;
  finishSetup(): void;
}

export function useSetupViewModel(): SetupViewModel {
  const { settings } = useRuntime().stores;
  const checklist = useSetupChecklist();

  return {
    checklist,
    isComplete: checklist.steps.every((step) => step.state === 'done'),
    finishSetup() {
      // A full disk must not keep the user out of the app.
      settings.applyChanges({ onboardingDone: true });
      router.dismissTo('/');
    },
  };
}
