import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Prompt } from '@/components/Prompt';
import { FREE_LIVE_COUNT_PER_DAY } from '@/constants/limits';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { useKeyboardState, useSession } from '../session/sessionContext';

export function LiveLimitPanel(): ReactElement {
  const { t } = useTranslation();
  const { runtime, navigation } = useSession();
  const { isLandscape } = useKeyboardState().input;
  useAnnouncement(t('keyboard.liveLimit.title'));

  return (
    <ScrollView
      contentContainerClassName="grow justify-center px-8"
      keyboardShouldPersistTaps="always"
    >
      <Prompt
        illustration={!isLandscape && <IconTile isLarge icon="flash" />}
        title={t('keyboard.liveLimit.title')}
        message={t('keyboard.liveLimit.message', { limit: FREE_LIVE_COUNT_PER_DAY })}
        primaryAction={{
          label: t('common.upgrade'),
          onPress: () => runtime.services.inputMethod.openAppRoute('/upgrade'),
        }}
        secondaryAction={{
          label: t('keyboard.liveLimit.useCompose'),
          onPress: () => navigation.selectMode('compose'),
        }}
      />
    </ScrollView>
  );
}
