import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useTheme } from '@/contexts/theme';
import type { ColorToken } from '@/styles/colors';

interface KeyLabelProps {
  label: string;
  fontSize: number;
  color?: ColorToken;
  isBold?: boolean;
}

/** Uses the system font, which covers every script. */
export function KeyLabel({
  label,
  fontSize,
  color = 'foreground',
  isBold = false,
}: KeyLabelProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      cssInterop={false}
      allowFontScaling={false}
      style={[styles.label, { fontSize, color: colors[color], fontWeight: isBold ? '600' : '400' }]}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep a glyph that is wider than its key from becoming an ellipsis.
  label: { marginHorizontal: -16, alignSelf: 'stretch', textAlign: 'center', userSelect: 'none' },
});
