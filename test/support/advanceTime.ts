import { act } from '@testing-library/react-native';

/** Runs Jest's fake timers for `durationMs`, with the promises and renders that they cause. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
