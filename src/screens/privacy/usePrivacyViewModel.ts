import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExplanationSection } from '@/components/ExplanationSections';
import { useRuntime } from '@/contexts/runtime';
import { useShowToast } from '@/contexts/toast';
import { useGuardedSave } from '@/hooks/useGuardedSave';
import { useSettings } from '@/hooks/useSettings';
import { DEFAULT_SETTINGS } from '@/persistence/settingsSchema';

const FACT_ICONS = {
  ownText: 'create-outline',
  chats: 'eye-off-outline',
  clipboard: 'clipboard-outline',
  passwords: 'lock-closed-outline',
  savedItems: 'phone-portrait-outline',
  proStatus: 'sparkles-outline',
  downloads: 'cloud-download-outline',
  purchases: 'card-outline',
  crashReports: 'bug-outline',
  onlineVoiceOff: 'mic-off-outline',
  onlineVoiceOn: 'mic-outline',
} as const;

type Fact = keyof typeof FACT_ICONS;

interface PrivacyViewModel {
  sections: ExplanationSection[];
  isConfirmingClear: boolean;
  requestClear(): void;
  cancelClear(): void;
  confirmClear(): void;
}

export function usePrivacyViewModel(): PrivacyViewModel {
  const { t } = useTranslation();
  const { stores } = useRuntime();
  const { onboardingDone, allowsOnlineRecognizer } = useSettings();
  const showToast = useShowToast();
  const runGuardedSave = useGuardedSave();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  function createSection(
    id: 'processed' | 'stored' | 'network',
    facts: Fact[],
  ): ExplanationSection {
    return {
      title: t(`privacy.sections.${id}`),
      explanations: facts.map((fact) => ({
        icon: FACT_ICONS[fact],
        title: t(`privacy.facts.${fact}.title`),
        detail: t(`privacy.facts.${fact}.detail`),
      })),
    };
  }

  function confirmClear(): void {
    setIsConfirmingClear(false);
    const isCleared = runGuardedSave(() => {
      stores.phraseTranslations.replaceRecords([]);
      stores.settings.saveChanges({ ...DEFAULT_SETTINGS, onboardingDone });
    });
    if (isCleared) showToast({ message: t('privacy.clear.done') });
  }

  const voiceFact = allowsOnlineRecognizer ? 'onlineVoiceOn' : 'onlineVoiceOff';
  return {
    sections: [
      createSection('processed', ['ownText', 'chats', 'clipboard', 'passwords']),
      createSection('stored', ['savedItems', 'proStatus']),
      createSection('network', ['downloads', 'purchases', 'crashReports', voiceFact]),
    ],
    isConfirmingClear,
    requestClear: () => setIsConfirmingClear(true),
    cancelClear: () => setIsConfirmingClear(false),
    confirmClear,
  };
}
