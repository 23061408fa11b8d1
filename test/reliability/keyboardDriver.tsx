import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/fakes/createFakeServices';
import type { Scenario } from '../../dev/scenario';
import { advanceTime } from '../support/advanceTime';
import { renderKeyboard } from '../support/renderKeyboard';
import { createKeyAction, startKeyboardSession } from '../support/startKeyboardSession';

export type Tab = 'compose' | 'receive' | 'live';
export type Panel = 'emoji' | 'phrases' | 'pairs';
export type Control = Tab | Panel | 'microphone' | 'paste' | 'clear';

/** A text is undefined while the driver cannot see it. */
export interface KeyboardView {
  draft: string | undefined;
  receivedText: string | undefined;
  hasTranslation: boolean;
  isLiveBlocked: boolean;
}

/** Operates the keyboard, either as a session without views or through the real root. */
export interface KeyboardDriver {
  services: FakeServices;
  /** `key` is a letter, a space, `⌫` or `⏎`. */
  pressKey(key: string): void;
  pressControl(control: Control): void;
  swapDirection(): void;
  /** Runs an event of the system or of the focused app. */
  runEvent(event: () => void): void;
  advanceTime(durationMs: number): Promise<void>;
  readView(): KeyboardView;
}

export async function createSessionDriver(scenario: Scenario): Promise<KeyboardDriver> {
  const { runtime, session } = await startKeyboardSession(scenario);
  const { navigation, message, targets } = session;
  const controls: Record<Control, () => void> = {
    compose: () => navigation.pressTab('compose'),
    receive: () => navigation.pressTab('receive'),
    live: () => navigation.pressTab('live'),
    emoji: () => navigation.togglePanel('emoji'),
    phrases: () => navigation.togglePanel('phrases'),
    pairs: () => navigation.togglePanel('pairs'),
    microphone: session.voice.toggleDictation,
    paste: message.pasteFromClipboard,
    clear: message.clearBox,
  };

  return {
    services: runtime.services,
    pressKey: (key) => session.keys.handleKeyAction(createKeyAction(key)),
    pressControl: (control) => controls[control](),
    swapDirection: session.languages.swapDirection,
    runEvent: (event) => event(),
    advanceTime: jest.advanceTimersByTimeAsync,
    readView: () => ({
      draft: targets.draftBox.getText(),
      receivedText: targets.receiveBox.getText(),
      hasTranslation: session.translationTask.store.getState().status !== 'idle',
      isLiveBlocked: session.store.getState().isLiveBlocked,
    }),
  };
}

const KEY_IDS = { ' ': 'space', '⌫': 'backspace', '⏎': 'action' };
const CONTROL_LABELS: Record<Control, RegExp> = {
  compose: /^Compose$/,
  receive: /^Receive$/,
  live: /^Live$/,
  emoji: /^Emoji$/,
  phrases: /^Phrases$/,
  pairs: /^Languages:/,
  microphone: /^(Dictate|Stop listening)/,
  paste: /^Paste$/,
  clear: /^Clear$/,
};

function readRootView(): KeyboardView {
  const boxLabel = screen.queryByTestId('box-text')?.props.accessibilityLabel;
  const receivedText = screen.queryByTestId('received-text')?.children.join('');
  return {
    draft: boxLabel?.replace(/^Text to translate(: )?/, ''),
    receivedText: receivedText?.replace(/^Copy a message.*/, ''),
    hasTranslation: screen.queryByTestId('preview-text') !== null,
    isLiveBlocked: screen.queryByText('Daily Live limit reached') !== null,
  };
}

export async function createRootDriver(scenario: Scenario): Promise<KeyboardDriver> {
  return {
    services: await renderKeyboard(scenario),
    pressKey(key) {
      fireEvent(screen.getByTestId(`key-${KEY_IDS[key] ?? key}`), 'accessibilityAction', {
        nativeEvent: { actionName: 'activate' },
      });
    },
    pressControl(control) {
      const [element] = screen.getAllByLabelText(CONTROL_LABELS[control]);
      fireEvent.press(element);
    },
    swapDirection: () => fireEvent(screen.getByTestId('pair-chip'), 'longPress'),
    runEvent: (event) => act(event),
    advanceTime,
    readView: readRootView,
  };
}
