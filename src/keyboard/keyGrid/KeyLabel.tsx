import type { ReactElement } from 'react';
import { Text } from 'react-native';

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
      style={{
        // The negative margins keep a glyph that is wider than its key from becoming an ellipsis.
        marginHorizontal: -16,
        alignSelf: 'stretch',
        textAlign: 'center',
        userSelect: 'none',
        fontSize,
        fontWeight: isBold ? '600' : '400',
        color: colors[color],
      }}
    >
      {label}
    </Text>
  );
}
