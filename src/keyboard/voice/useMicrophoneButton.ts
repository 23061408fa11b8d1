import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { IconButtonProps } from '@/components/IconButton';

import { useKeyboardState, useSession } from '../session/sessionContext';

/** Without the permission, the button records nothing and leads to "Grant permission". */
export function useMicrophoneButton(): IconButtonProps {
  const { t } = useTranslation();
  const { dictation, toggleDictation: onPress } = useSession().voice;
  const { microphonePermission } = useKeyboardState();
  const isListening = useStore(dictation.store, (state) => state.isListening);

  if (isListening) {
    return { icon: 'mic', color: 'accent', label: t('keyboard.topBar.stopDictation'), onPress };
  }
  if (microphonePermission === 'denied') {
    const label = t('keyboard.topBar.microphoneOff');
    return { icon: 'mic-off-outline', color: 'muted', label, onPress };
  }
  return { icon: 'mic-outline', color: 'muted', label: t('keyboard.topBar.dictate'), onPress };
}
