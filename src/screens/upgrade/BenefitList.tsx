import { secondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { FREE_LIVE_COUNT_PER_DAY, FREE_PAIR_COUNT, VOICE_MAX_SECONDS } from '@/constants/limits';
import { DEFAULT_THEME } from '@/styles/themes';

interface Benefit {
  icon: IconName;
  title: string;
  comparison: string;
}

export function BenefitList({ isUnlocked }: { isUnlocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const benefits: Benefit[] = [
    {
      icon: 'flash',
      title: t('upgrade.benefits.live'),
      comparison: t('upgrade.benefits.liveFree', { limit: FREE_LIVE_COUNT_PER_DAY }),
    },
    {
      icon: 'swap-horizontal',
      title: t('upgrade.benefits.pairs'),
      comparison: t('upgrade.benefits.pairsFree', { count: FREE_PAIR_COUNT }),
    },
    {
      icon: 'mic',
      title: t('upgrade.benefits.voice', { count: VOICE_MAX_SECONDS.max / secondsInMinute }),
      comparison: t('upgrade.benefits.voiceFree', { count: VOICE_MAX_SECONDS.free }),
    },
    {
      icon: 'chatbox-ellipses',
      title: t('upgrade.benefits.phrases'),
      comparison: t('upgrade.benefits.phrasesHint'),
    },
    {
      icon: 'color-palette',
      title: t('upgrade.benefits.themes'),
      comparison: t('upgrade.benefits.themesFree', { name: t(`themes.names.${DEFAULT_THEME.id}`) }),
    },
  ];

  return (
    <Card>
      {benefits.map(({ icon, title, comparison }) => (
        <ListRow
          key={icon}
          title={title}
          subtitle={isUnlocked ? undefined : comparison}
          leading={<IconTile icon={icon} />}
          trailing={isUnlocked && <Icon name="checkmark" color="success" />}
        />
      ))}
    </Card>
  );
}
