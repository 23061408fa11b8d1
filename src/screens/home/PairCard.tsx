import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import type { LanguagePair } from '@/domain/pairs/languagePair';
import { useLanguageNames } from '@/hooks/useLanguageNames';

import { LiveQuotaMeter } from './LiveQuotaMeter';

const GRADIENT_COLORS = ['#4D3FC9', '#2E2862'] as const;

interface ActivePairProps {
  pair: LanguagePair;
  canSwap: boolean;
  onSwap(): void;
}

function ActivePair({ pair, canSwap, onSwap }: ActivePairProps): ReactElement {
  const { t } = useTranslation();
  const { getLanguageName, getPairLabel } = useLanguageNames();
  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        aria-label={`${t('home.pair.title')}, ${getPairLabel(pair)}`}
        className="flex-1 gap-1.5 active:opacity-70"
        onPress={() => router.navigate('/pairs')}
      >
        <AppText variant="secondary" color="foreground" className="opacity-85">
          {t('home.pair.title')}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-2.5">
          <AppText variant="heading">{getLanguageName(pair.sourceLang)}</AppText>
          <Icon name="arrow-forward" size={18} />
          <AppText variant="heading">{getLanguageName(pair.targetLang)}</AppText>
        </View>
      </Pressable>
      <IconButton
        icon="swap-horizontal"
        iconSize={20}
        label={t('home.pair.swap')}
        className="bg-white/20"
        disabled={!canSwap}
        onPress={onSwap}
      />
    </View>
  );
}

function EmptyPair(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 gap-1.5">
        <AppText variant="heading">{t('home.pair.emptyTitle')}</AppText>
        <AppText variant="secondary" color="foreground" className="opacity-85">
          {t('home.pair.emptyMessage')}
        </AppText>
      </View>
      <IconButton
        icon="add"
        iconSize={24}
        color="primary"
        label={t('home.pair.add')}
        className="bg-foreground"
        onPress={() => router.navigate('/pairs?add=1')}
      />
    </View>
  );
}

interface PairCardProps extends Omit<ActivePairProps, 'pair'> {
  pair: LanguagePair | null;
  remainingLiveCount: number;
}

export function PairCard({ pair, remainingLiveCount, ...swapProps }: PairCardProps): ReactElement {
  return (
    <LinearGradient
      colors={GRADIENT_COLORS}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: 16, padding: 16, gap: 18 }}
    >
      {pair ? <ActivePair pair={pair} {...swapProps} /> : <EmptyPair />}
      <LiveQuotaMeter remainingCount={remainingLiveCount} />
    </LinearGradient>
  );
}
