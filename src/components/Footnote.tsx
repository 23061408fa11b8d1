import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** A remark under a card. */
export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <View className="flex-row gap-2.5 px-1 pt-3">
      <Icon name="information-circle-outline" size={18} color="muted" />
      <AppText variant="secondary" className="flex-1">
        {children}
      </AppText>
    </View>
  );
}
