import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { KeyboardRoot } from '@/keyboard/KeyboardRoot';

import type { FieldOptions } from '../../dev/fakes/fakeInputMethod';
import { createFakeRuntime, type FakeRuntime, type Scenario } from '../../dev/scenario';
import { advanceTime } from './advanceTime';

/** Shows the real keyboard root under a chat's message field. It switches Jest to fake timers. */
export async function renderKeyboard(
  scenarioOrRuntime: Scenario | FakeRuntime = {},
  field: FieldOptions = {},
) {
  jest.useFakeTimers();
  const runtime =
    'services' in scenarioOrRuntime ? scenarioOrRuntime : createFakeRuntime(scenarioOrRuntime);
  runtime.services.inputMethod.focusField(field);
  render(<KeyboardRoot runtime={runtime} />);
  await advanceTime();
  return runtime.services;
}

/** Runs `event`, which stands for the user or the system acting outside the keyboard. */
export async function simulate(event: () => void) {
  act(event);
  await advanceTime();
}

const KEY_INTERVAL_MS = 20;

/** Activates the key as a screen reader does, because Jest lays nothing out to touch. */
export async function pressKey(keyId: string) {
  fireEvent(screen.getByTestId(`key-${keyId}`), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await advanceTime(KEY_INTERVAL_MS);
}

/** `text` holds the unshifted keys of the current page, and spaces. */
export async function typeText(text: string) {
  for (const character of text) await pressKey(character === ' ' ? 'space' : character);
}

/** The button beside the preview. The action key carries the same label. */
export function getMainAction() {
  return screen.getByTestId('main-action');
}

export async function pressMainAction(label: string) {
  expect(getMainAction()).toHaveTextContent(label, { exact: false });
  fireEvent.press(getMainAction());
  await advanceTime();
}
