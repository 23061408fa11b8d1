import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';

import type { HomeLink } from './useHomeLinks';

export function LinkTile({ href, icon, title, summary }: HomeLink): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${summary}`}
      className="min-h-[58px] grow flex-row items-center gap-2.5 rounded-2xl bg-card py-2 pe-1 ps-2.5 active:bg-border"
      onPress={() => router.navigate(href)}
    >
      <IconTile icon={icon} />
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="secondary">{summary}</AppText>
      </View>
    </Pressable>
  );
}
