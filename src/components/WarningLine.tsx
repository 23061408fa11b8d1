import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** A translation's warning, shown beside the result. */
export function WarningLine({ warning }: { warning: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="warning" size={13} color="warning" />
      <AppText variant="secondary" color="warning" className="shrink">
        {warning}
      </AppText>
    </View>
  );
}
