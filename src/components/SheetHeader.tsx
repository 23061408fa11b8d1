import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetHeaderProps {
  title: string;
  onClose(): void;
}

export function SheetHeader({ title, onClose }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="-mt-1 flex-row items-center pb-1">
      <AppText role="heading" variant="heading" className="flex-1">
        {title}
      </AppText>
      <IconButton
        icon="close"
        color="muted"
        className="-me-2.5"
        label={t('common.close')}
        onPress={onClose}
      />
    </View>
  );
}
