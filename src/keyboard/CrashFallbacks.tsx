import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useServices } from '@/contexts/runtime';

import { Keys } from './keys/Keys';

export function PlainKeysFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        className="min-h-[82px] px-4"
        icon="alert-circle-outline"
        title={t('common.errorTitle')}
        detail={t('keyboard.crash.message')}
        action={{ label: t('common.tryAgain'), onPress: () => resetErrorBoundary() }}
      />
      <Keys />
    </>
  );
}

export function SwitchKeyboardFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { inputMethod } = useServices();
  return (
    <View className="gap-1 p-6">
      <Button
        icon="globe-outline"
        label={t('keys.globe')}
        onPress={() => inputMethod.switchKeyboard()}
      />
      <Button variant="text" label={t('common.tryAgain')} onPress={() => resetErrorBoundary()} />
    </View>
  );
}
