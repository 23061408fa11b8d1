import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/runtime';
import { useShowToast } from '@/contexts/toast';
import type { KeyboardStatus } from '@/services/keyboardSetup/keyboardSetup';

interface KeyboardSetupState extends KeyboardStatus {
  openKeyboardSettings(): void;
  openKeyboardPicker(): void;
}

/** What the system reports about Sotto's keyboard, and the system screens that change it. */
export function useKeyboardSetup(): KeyboardSetupState {
  const { t } = useTranslation();
  const { keyboardSetup } = useServices();
  const showToast = useShowToast();
  const { onStatusChange } = keyboardSetup;
  const isEnabled = useSyncExternalStore(onStatusChange, () => keyboardSetup.getStatus().isEnabled);
  const isSelected = useSyncExternalStore(
    onStatusChange,
    () => keyboardSetup.getStatus().isSelected,
  );

  return {
    isEnabled,
    isSelected: isEnabled && isSelected,
    openKeyboardSettings() {
      keyboardSetup
        .openKeyboardSettings()
        .catch(() => showToast({ message: t('setup.settingsUnavailable') }));
    },
    openKeyboardPicker: () => keyboardSetup.openKeyboardPicker(),
  };
}
