import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { HeroScreen } from '@/components/HeroScreen';
import { Logo } from '@/components/Logo';
import { SetupChecklist } from '@/components/SetupChecklist';
import { LANGUAGE_CODES } from '@/constants/languages';

import { useSetupViewModel } from './useSetupViewModel';

export function SetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { checklist, isComplete, finishSetup } = useSetupViewModel();

  return (
    <HeroScreen
      footer={
        <View className="gap-1 pb-2">
          <Button label={t('setup.continue')} disabled={!isComplete} onPress={finishSetup} />
          {!isComplete && (
            <Button variant="text" label={t('setup.finishLater')} onPress={finishSetup} />
          )}
        </View>
      }
    >
      <View className="pb-5 pt-8">
        <Logo size={64} />
        <AppText role="heading" variant="hero" maxFontSizeMultiplier={1.3} className="mt-5">
          {t('setup.title', { total: LANGUAGE_CODES.length })}
        </AppText>
        <AppText color="muted" className="mt-3">
          {t('setup.subtitle')}
        </AppText>
      </View>
      <SetupChecklist {...checklist} />
      <Footnote>{t('setup.systemWarning')}</Footnote>
    </HeroScreen>
  );
}
