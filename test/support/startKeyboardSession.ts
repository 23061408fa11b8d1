import type { KeyAction } from '@/domain/layouts/keyAction';
import { createTranslationTask } from '@/domain/translation/translationTask';
import { createKeyboardSession } from '@/keyboard/session/keyboardSession';

import type { FieldOptions } from '../../dev/fakes/fakeInputMethod';
import { createFakeRuntime, type Scenario } from '../../dev/scenario';

const KEY_INTERVAL_MS = 20;

/** These characters stand for keys in the text that `typeKeys` takes. */
const SPECIAL_KEYS: Record<string, KeyAction> = {
  ' ': { type: 'space' },
  '⌫': { type: 'backspace' },
  '⇧': { type: 'shift' },
  '⇪': { type: 'capsLock' },
  '⏎': { type: 'action' },
  '←': { type: 'moveCursor', stepCount: -1 },
  '→': { type: 'moveCursor', stepCount: 1 },
};

export function createKeyAction(key: string): KeyAction {
  return SPECIAL_KEYS[key] ?? { type: 'text', text: key, shiftedText: key.toUpperCase() };
}

/** Starts the keyboard's behavior without its views. It switches Jest to fake timers. */
export async function startKeyboardSession(scenario: Scenario = {}, field: FieldOptions = {}) {
  jest.useFakeTimers();
  const runtime = createFakeRuntime(scenario);
  const { services } = runtime;
  const session = createKeyboardSession(runtime, {
    translationTask: createTranslationTask(services.translator),
    backTranslationTask: createTranslationTask(services.translator),
  });
  session.connectSession();
  services.inputMethod.focusField(field);
  await jest.advanceTimersByTimeAsync(0);

  return {
    ...services,
    runtime,
    session,
    getDraft: () => session.targets.draftBox.getText(),
    async typeKeys(keys: string) {
      for (const key of keys) {
        session.keys.handleKeyAction(createKeyAction(key));
        await jest.advanceTimersByTimeAsync(KEY_INTERVAL_MS);
      }
    },
  };
}
