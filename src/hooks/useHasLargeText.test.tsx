import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { MaxFontScaleContext } from '@/components/AppText';

import { useHasLargeText } from './useHasLargeText';

test.each([
  [1, 0, false],
  [2, 0, true],
  [2, 1.2, false],
])('fontScale %d with the limit %d returns %s', (fontScale, maxFontScale, expected) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  const { result } = renderHook(useHasLargeText, {
    wrapper: ({ children }) => (
      <MaxFontScaleContext value={maxFontScale}>{children}</MaxFontScaleContext>
    ),
  });

  expect(result.current).toBe(expected);
});
