import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/styles/colors';
import type { Theme } from '@/styles/themes';

/** A width is in letter keys. A null token is an empty space. */
type PreviewKey = readonly [token: ColorToken | null, width: number];

function createLetterKeys(keyCount: number): PreviewKey[] {
  return Array.from({ length: keyCount }, () => ['letterKey', 1]);
}

// prettier-ignore
const KEY_ROWS: PreviewKey[][] = [
  createLetterKeys(10),
  [[null, 0.5], ...createLetterKeys(9), [null, 0.5]],
  [['functionKey', 1.5], ...createLetterKeys(7), ['functionKey', 1.5]],
  [['functionKey', 2], ['letterKey', 6], ['primary', 2]],
];

/** A miniature keyboard in the theme's own colors. */
export function ThemePreview({ theme: { colors, gradient } }: { theme: Theme }): ReactElement {
  return (
    <LinearGradient
      colors={gradient ?? [colors.background, colors.background]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      // The key order never mirrors.
      style={{
        direction: 'ltr',
        aspectRatio: 1.68,
        gap: 4,
        paddingVertical: 9,
        paddingHorizontal: 6,
      }}
    >
      {KEY_ROWS.map((keys, rowIndex) => (
        <View key={rowIndex} className="flex-1 flex-row">
          {keys.map(([token, width], keyIndex) => (
            <View key={keyIndex} style={{ flex: width }}>
              {token && (
                <View
                  className="mx-[1.25px] flex-1 rounded-[3px]"
                  style={{ backgroundColor: colors[token] }}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </LinearGradient>
  );
}
