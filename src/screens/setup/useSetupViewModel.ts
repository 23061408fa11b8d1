import { router } from 'expo-router';

import { useRuntime } from '@/contexts/runtime';

import { useSetupSteps, type SetupStep } from './useSetupSteps';

interface SetupViewModel {
  steps: SetupStep[];
  isComplete: boolean;
  finishSetup(): void;
}

export function useSetupViewModel(): SetupViewModel {
  const { settings } = useRuntime().stores;
  const steps = useSetupSteps();

  return {
    steps,
    isComplete: steps.every((step) => step.state === 'done'),
    finishSetup() {
      // A full disk must not keep the user out of the app.
      settings.applyChanges({ onboardingDone: true });
      router.dismissTo('/');
    },
  };
}
