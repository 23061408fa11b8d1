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
  const rowClasses = `flex-row items-center ps-3 ${isLandscape ? 'flex-1' : ''}`;

  return (
    <View
      className={`mx-1.5 rounded-2xl bg-card ${isLandscape ? 'flex-row' : ''}`}
      style={{ minHeight: cardHeight }}
    >
      <View className={`min-h-11 ${rowClasses}`}>{boxRow}</View>
      <View className={`bg-border ${isLandscape ? 'my-2 w-px' : 'mx-3 h-px'}`} />
      <View className={`gap-2 pe-2 ${isLandscape ? '' : 'min-h-[61px]'} ${rowClasses}`}>
        {previewRow}
      </View>
    </View>
  );
}
