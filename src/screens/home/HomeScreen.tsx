import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Logo } from '@/components/Logo';
import { Notice } from '@/components/Notice';
import { ProRow } from '@/components/ProRow';
import { TabScreen } from '@/components/TabScreen';
import { TileGrid } from '@/components/TileGrid';

import { LinkTile } from './LinkTile';
import { PairCard } from './PairCard';
import { TestField } from './TestField';
import { useHomeViewModel } from './useHomeViewModel';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const home = useHomeViewModel();

  return (
    <TabScreen
      title={t('common.appName')}
      logo={<Logo size={32} />}
      headerAction={
        <Button
          size="small"
          icon="sparkles"
          variant={home.isPro ? 'primary' : 'secondary'}
          label={t(home.isPro ? 'home.proBadge' : 'common.upgrade')}
          onPress={() => router.navigate('/upgrade')}
        />
      }
    >
      <View className="gap-3">
        <PairCard
          pair={home.activePair}
          remainingLiveCount={home.remainingLiveCount}
          canSwap={home.canSwap}
          onSwap={home.swapActivePair}
        />
        {home.notices.map((notice) => (
          <Notice key={notice.icon} {...notice} />
        ))}
        <TestField text={home.testText} onChangeText={home.setTestText} />
        <TileGrid minTileWidth={160} columnCounts={[3, 2]}>
          {home.links.map((link) => (
            <LinkTile key={link.icon} {...link} />
          ))}
        </TileGrid>
        <Card>
          <ProRow isPro={home.isPro} />
        </Card>
      </View>
    </TabScreen>
  );
}
