import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/theme';

interface HighlightProps {
  borderRadius: number;
  opacity: number;
}

/** Tints its parent towards the text color, which is visible in light and dark themes alike. */
export function Highlight(style: HighlightProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      cssInterop={false}
      style={{ position: 'absolute', inset: 0, backgroundColor: colors.foreground, ...style }}
    />
  );
}
