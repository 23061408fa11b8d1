import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';

import { useKeyboardState, useSession } from '../session/sessionContext';

const TABS = ['compose', 'receive', 'live'] as const;
/** Below this width, as on a 320 dp phone, the labels need a smaller size to fit. */
const MIN_REGULAR_WIDTH = 176;

export function ModeTabs(): ReactElement {
  const { t } = useTranslation();
  const { navigation } = useSession();
  const { mode, input } = useKeyboardState();
  const [isNarrow, setIsNarrow] = useState(false);

  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => setIsNarrow(nativeEvent.layout.width < MIN_REGULAR_WIDTH)}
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
            className={`h-[30px] justify-center rounded-full px-0.5 ${tab === mode ? 'bg-primary' : ''}`}
          >
            <AppText
              variant="tab"
              color={tab === mode ? 'onPrimary' : 'muted'}
              className="text-center"
              style={isNarrow && { fontSize: 10.5 }}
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
