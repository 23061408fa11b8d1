import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useSettings } from '@/hooks/useSettings';
import { colors } from '@/styles/colors';

import { BottomBar } from './BottomBar';

const SCREEN_OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: colors.background } };

/** Only the tabs require setup, so the keyboard's deep links work before it is finished. */
export function TabsLayout(): ReactElement {
  const { onboardingDone } = useSettings();
  if (!onboardingDone) return <Redirect href="/setup" />;

  return (
    <Tabs screenOptions={SCREEN_OPTIONS} tabBar={(barProps) => <BottomBar {...barProps} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
