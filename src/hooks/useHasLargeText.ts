import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { MaxFontScaleContext } from '@/components/AppText';

/** From this font scale, a button beside a text leaves too little width for whole words. */
const MIN_LARGE_FONT_SCALE = 1.3;

export function useHasLargeText(): boolean {
  const maxFontScale = useContext(MaxFontScaleContext) || Infinity;
  return Math.min(useWindowDimensions().fontScale, maxFontScale) >= MIN_LARGE_FONT_SCALE;
}
