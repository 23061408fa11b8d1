import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';

export const BOTTOM_BAR_MIN_HEIGHT = 60;

const TABS = [
  { routeName: 'index', icon: 'home', labelKey: 'home.tab' },
  { routeName: 'settings', icon: 'settings', labelKey: 'settings.title' },
] as const;

/** Unlike the default bar, it has no fixed height, so large text is not clipped. */
export function BottomBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t-2 border-accent bg-surface"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {TABS.map(({ routeName, icon, labelKey }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'link' : 'muted';
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            style={{ minHeight: BOTTOM_BAR_MIN_HEIGHT }}
            className="flex-1 items-center justify-center gap-0.5 py-1.5 active:bg-card"
            onPress={() => navigation.navigate(routeName)}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            <AppText variant="secondary" color={color} maxFontSizeMultiplier={1.5}>
              {t(labelKey)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
