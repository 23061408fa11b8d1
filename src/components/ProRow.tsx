import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from './LinkRow';

/** The row through which Home and Settings open the Upgrade screen. */
export function ProRow({ isPro }: { isPro: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <LinkRow
      icon="sparkles"
      title={t('upgrade.title')}
      subtitle={t(isPro ? 'upgrade.activeSummary' : 'upgrade.summary')}
      onPress={() => router.navigate('/upgrade')}
    />
  );
}
