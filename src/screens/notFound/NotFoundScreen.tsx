import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Prompt } from '@/components/Prompt';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerClassName="grow justify-center p-8">
      <Prompt
        illustration={<IconTile isLarge icon="compass-outline" />}
        title={t('home.notFound.title')}
        message={t('home.notFound.message')}
        primaryAction={{ label: t('home.notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </ScrollView>
  );
}
