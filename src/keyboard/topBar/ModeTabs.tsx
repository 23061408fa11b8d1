import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';

import { useKeyboardState, useSession } from '../session/sessionContext';

const TABS = ['compose', 'receive', 'live'] as const;

export function ModeTabs(): ReactElement {
  const { t } = useTranslation();
  const { navigation } = useSession();
  const { mode, input } = useKeyboardState();

  return (
    <View
      role="tablist"
      className={`me-0.5 ms-1 shrink flex-row px-0.5 ${input.isLandscape ? 'w-[210px]' : 'w-[260px]'}`}
    >
      <View className="absolute inset-x-0 top-[5px] h-[34px] rounded-full bg-card" />
      {TABS.map((tab) => (
        <Pressable
          key={tab}
          role="tab"
          aria-selected={tab === mode}
          aria-label={t(`keyboard.modes.${tab}`)}
          className="h-11 shrink grow justify-center active:opacity-70"
          onPress={() => navigation.pressTab(tab)}
        >
          <View
            className={`h-[30px] justify-center rounded-full px-1 ${tab === mode ? 'bg-primary' : ''}`}
          >
            <AppText
              variant="tab"
              color={tab === mode ? 'onPrimary' : 'muted'}
              className="text-center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`keyboard.modes.${tab}`)}
            </AppText>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
