import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Spinner } from '@/components/Spinner';

/** As high as a one-line result, so that the sheet keeps its height when the result arrives. */
export function PendingCard({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <View
      aria-live="polite"
      className="min-h-[76px] flex-row items-center gap-3 rounded-2xl bg-tint px-4 py-3.5"
    >
      <Spinner aria-hidden color="link" />
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="secondary" color="link">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}
