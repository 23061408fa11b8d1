import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';

import { PLAIN_BAR_HEIGHT } from '../keyboardMetrics';

export function PrivateFieldBar(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className="flex-row items-center justify-center gap-2 px-3"
      style={{ height: PLAIN_BAR_HEIGHT }}
    >
      <Icon name="lock-closed" size={13} color="muted" />
      <AppText variant="secondary" numberOfLines={1} className="shrink">
        {t('keyboard.topBar.privateField')}
      </AppText>
    </View>
  );
}
