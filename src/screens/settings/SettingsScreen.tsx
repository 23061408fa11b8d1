import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LinkRow } from '@/components/LinkRow';
import { ProRow } from '@/components/ProRow';
import { SectionTitle } from '@/components/SectionTitle';
import { SetupChecklist } from '@/components/SetupChecklist';
import { TabScreen } from '@/components/TabScreen';

import { useSettingsViewModel } from './useSettingsViewModel';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { checklist, isPro, appVersion } = useSettingsViewModel();

  return (
    <TabScreen title={t('settings.title')}>
      <Card>
        <LinkRow
          icon="keypad-outline"
          title={t('settings.keyboard.title')}
          subtitle={t('settings.keyboardSummary')}
          onPress={() => router.navigate('/keyboard-settings')}
        />
        <LinkRow
          icon="help-circle-outline"
          title={t('settings.help.title')}
          subtitle={t('settings.helpSummary')}
          onPress={() => router.navigate('/help')}
        />
        <ProRow isPro={isPro} />
      </Card>

      <SectionTitle>{t('settings.sections.setup')}</SectionTitle>
      <SetupChecklist {...checklist} />

      <SectionTitle>{t('settings.sections.about')}</SectionTitle>
      <Card>
        <LinkRow
          icon="shield-checkmark-outline"
          title={t('privacy.title')}
          onPress={() => router.navigate('/privacy')}
        />
        <LinkRow
          icon="document-text-outline"
          title={t('settings.licenses.title')}
          onPress={() => router.navigate('/licenses')}
        />
      </Card>
      <AppText variant="secondary" className="pt-4 text-center">
        {t('settings.version', { version: appVersion })}
      </AppText>
    </TabScreen>
  );
}
