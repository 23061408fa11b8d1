import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { HeroScreen } from '@/components/HeroScreen';
import { IconButton } from '@/components/IconButton';
import { Logo } from '@/components/Logo';
import { navigateBack } from '@/components/Screen';

import { BenefitList } from './BenefitList';
import { PurchaseActions } from './PurchaseActions';
import { useUpgradeViewModel } from './useUpgradeViewModel';

export function UpgradeScreen(): ReactElement {
  const { t } = useTranslation();
  const upgrade = useUpgradeViewModel();

  return (
    <HeroScreen footer={<PurchaseActions upgrade={upgrade} />}>
      <IconButton
        icon="close"
        iconSize={24}
        label={t('common.close')}
        className="-ms-3 mt-2"
        onPress={navigateBack}
      />
      <View className="gap-3 pb-3 pt-1">
        <Logo size={52} />
        <AppText role="heading" variant="hero" maxFontSizeMultiplier={1.3}>
          {t('upgrade.title')}
        </AppText>
      </View>
      <BenefitList isUnlocked={upgrade.status === 'active'} />
    </HeroScreen>
  );
}
