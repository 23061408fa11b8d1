import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';

import { TOP_BAR_HEIGHT } from '../keyboardMetrics';
import { useKeyboardState, useSession } from '../session/sessionContext';
import { useMicrophoneButton } from '../voice/useMicrophoneButton';
import { ModeTabs } from './ModeTabs';
import { PairChip } from './PairChip';

const PANEL_ICONS = { emoji: 'happy', phrases: 'chatbox-ellipses' } as const;

/** `children` fills the space between the tabs and the buttons, which only landscape has. */
export function TopBar({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { navigation } = useSession();
  const { panel } = useKeyboardState();
  const microphoneButton = useMicrophoneButton();

  return (
    <View className="flex-row items-center pe-0.5 ps-1.5 pt-0.5" style={{ height: TOP_BAR_HEIGHT }}>
      <PairChip />
      <ModeTabs />
      <View className="flex-1">{children}</View>
      <IconButton isNarrow iconSize={21} {...microphoneButton} />
      {(['emoji', 'phrases'] as const).map((type) => (
        <IconButton
          key={type}
          isNarrow
          iconSize={21}
          icon={panel?.type === type ? PANEL_ICONS[type] : `${PANEL_ICONS[type]}-outline`}
          color={panel?.type === type ? 'accent' : 'muted'}
          label={t(`keyboard.topBar.${type}`)}
          aria-expanded={panel?.type === type}
          onPress={() => navigation.togglePanel(type)}
        />
      ))}
    </View>
  );
}
