import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { selectKeyboardMetrics } from '../keyboardMetrics';
import { useSessionValue } from '../session/sessionContext';

interface TwoRowCardProps {
  boxRow: ReactNode;
  previewRow: ReactNode;
}

/** Stacks the box on the preview, or in landscape puts them side by side. */
export function TwoRowCard({ boxRow, previewRow }: TwoRowCardProps): ReactElement {
  const { isLandscape, cardHeight } = useSessionValue(selectKeyboardMetrics);

  return (
    <View
      className={`mx-1.5 rounded-2xl bg-card ${isLandscape ? 'flex-row' : ''}`}
      style={{ minHeight: cardHeight }}
    >
      <View className={`min-h-11 flex-row items-center ps-3 ${isLandscape ? 'flex-[2]' : ''}`}>
        {boxRow}
      </View>
      <View className={`bg-border ${isLandscape ? 'my-2 w-px' : 'mx-3 h-px'}`} />
      <View
        className={`flex-row items-center gap-2 pe-2 ps-3 ${isLandscape ? 'flex-[3]' : 'min-h-[61px]'}`}
      >
        {previewRow}
      </View>
    </View>
  );
}
