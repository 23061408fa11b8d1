import { useWindowDimensions } from 'react-native';

/** From this font scale, a button beside a text leaves too little width for whole words. */
const MIN_LARGE_FONT_SCALE = 1.3;

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
