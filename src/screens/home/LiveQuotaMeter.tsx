import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FREE_LIVE_COUNT_PER_DAY } from '@/constants/limits';

/** `remainingCount` is `Infinity` for Pro. */
export function LiveQuotaMeter({ remainingCount }: { remainingCount: number }): ReactElement {
  const { t } = useTranslation();
  const isLimited = Number.isFinite(remainingCount);
  const remainingText = isLimited
    ? t('home.live.remaining', { remaining: remainingCount, total: FREE_LIVE_COUNT_PER_DAY })
    : t('home.live.unlimited');

  return (
    <View accessible className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="secondary" color="foreground" className="opacity-85">
          {t('home.live.title')}
        </AppText>
        <AppText variant="label">{remainingText}</AppText>
      </View>
      {isLimited && (
        <View className="h-1.5 overflow-hidden rounded-full bg-white/20">
          <View
            className="h-full rounded-full bg-foreground"
            style={{ width: `${(100 * remainingCount) / FREE_LIVE_COUNT_PER_DAY}%` }}
          />
        </View>
      )}
    </View>
  );
}
