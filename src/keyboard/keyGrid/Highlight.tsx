import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Tints its parent towards the text color, which is visible in light and dark themes alike. */
export function Highlight({ className }: { className: string }): ReactElement {
  return <View className={`absolute inset-0 bg-foreground ${className}`} />;
}
