import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { REPEAT_INTERVAL_MS } from '@/domain/layouts/touch/touchTracker';

import { PanelKey } from './PanelKey';

function renderKey() {
  const onPress = jest.fn();
  render(<PanelKey label="Del" accessibilityLabel="Delete" repeats onPress={onPress} />);
  return { onPress, key: screen.getByRole('button', { name: 'Delete' }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('calls onPress once for a tap', () => {
  const { onPress, key } = renderKey();
  fireEvent.press(key);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('repeats onPress from the long press until the release', () => {
  const { onPress, key } = renderKey();
  fireEvent(key, 'longPress');
  act(() => jest.advanceTimersByTime(3 * REPEAT_INTERVAL_MS));
  fireEvent(key, 'pressOut');
  act(() => jest.advanceTimersByTime(3 * REPEAT_INTERVAL_MS));

  expect(onPress).toHaveBeenCalledTimes(4);
});
