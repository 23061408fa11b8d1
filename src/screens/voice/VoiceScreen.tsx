import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { LinkRow } from '@/components/LinkRow';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { ToggleRow } from '@/components/ToggleRow';
import { VOICE_MAX_SECONDS } from '@/constants/limits';

import { TimingRow } from './TimingRow';
import { useVoiceViewModel } from './useVoiceViewModel';

export function VoiceScreen(): ReactElement {
  const { t } = useTranslation();
  const voice = useVoiceViewModel();

  return (
    <Screen title={t('voice.title')} subtitle={t('voice.subtitle')}>
      <Card>
        {voice.timingSettings.map((setting) => (
          <TimingRow
            key={setting.key}
            setting={setting}
            isAdjustable={voice.canAdjustVoice}
            onChange={(value) => voice.saveTiming(setting.key, value)}
          />
        ))}
        {!voice.canAdjustVoice && (
          <LinkRow
            icon="sparkles"
            title={t('voice.upsell.title')}
            subtitle={t('voice.upsell.hint', { seconds: VOICE_MAX_SECONDS.max })}
            onPress={() => router.navigate('/upgrade')}
          />
        )}
      </Card>

      <SectionTitle>{t('voice.recognition')}</SectionTitle>
      <Card>
        <ToggleRow
          title={t('voice.online.title')}
          subtitle={t(voice.allowsOnlineRecognizer ? 'voice.online.on' : 'voice.online.off')}
          subtitleColor={voice.allowsOnlineRecognizer ? 'warning' : 'muted'}
          isOn={voice.allowsOnlineRecognizer}
          onChange={voice.saveOnlineRecognizer}
        />
      </Card>
      <Footnote>{t('voice.online.explanation')}</Footnote>
    </Screen>
  );
}
