import type { KeyboardDriver } from './keyboardDriver';
import type { KeyboardModel } from './keyboardModel';

/** Longer than the delay of a selection event, and than a double tap on the action key. */
const REACTION_TIME_MS = 500;

export interface ActionContext {
  model: KeyboardModel;
  driver: KeyboardDriver;
  /** Returns a random one of `options`. */
  pickOption<Option>(options: readonly Option[]): Option;
  /** Advances the time, then checks the invariants. */
  passTime(durationMs: number): Promise<void>;
}

export interface RandomAction {
  weight: number;
  /** An action is possible only while its control is on screen. */
  isPossible?(model: KeyboardModel): boolean;
  /** Applies the action to the keyboard and to the model. */
  runAction(context: ActionContext): void | Promise<void>;
}

export const USER_ACTIONS: Record<string, RandomAction> = {
  typeKey: {
    weight: 60,
    isPossible: (model) => model.hasKeys,
    runAction({ model, driver, pickOption }) {
      // A second space would type a period, which the model does not describe.
      const key = pickOption([...'aeinost⌫⌫', model.typedText.endsWith(' ') ? '⌫' : ' ']);
      driver.pressKey(key);
      model.typedText = key === '⌫' ? model.typedText.slice(0, -1) : model.typedText + key;
    },
  },
  pressActionKeyWithDraft: {
    weight: 45,
    isPossible: (model) => model.hasKeys && model.mode !== 'direct' && /\S/.test(model.typedText),
    runAction({ model, driver }) {
      driver.pressKey('⏎');
      model.requestedDraft = model.boxes.draft;
    },
  },
  pressActionKeyOnField: {
    weight: 2,
    isPossible: (model) => model.hasKeys && (model.mode === 'direct' || model.typedText === ''),
    async runAction({ model, driver, passTime }) {
      await passTime(REACTION_TIME_MS);
      driver.pressKey('⏎');
      if (model.fieldType === 'message') model.setFieldText('');
      await passTime(REACTION_TIME_MS);
    },
  },
  pressTab: {
    weight: 10,
    isPossible: (model) => model.hasTopBar,
    runAction({ model, driver, pickOption }) {
      const tab = pickOption(['compose', 'live', 'live', 'live', 'receive'] as const);
      driver.pressControl(tab);
      model.pressTab(tab);
    },
  },
  // Keeps most of a run in the modes that can insert a translation.
  returnToDraft: {
    weight: 25,
    isPossible: (model) => model.hasTopBar && !(model.hasKeys && model.mode !== 'direct'),
    runAction({ model, driver }) {
      driver.pressControl('compose');
      model.pressTab('compose');
    },
  },
  togglePanel: {
    weight: 2,
    isPossible: (model) => model.hasTopBar,
    runAction({ model, driver, pickOption }) {
      const panel = model.panel ?? pickOption(['emoji', 'phrases', 'pairs'] as const);
      driver.pressControl(panel);
      model.togglePanel(panel);
    },
  },
  swapDirection: {
    weight: 1,
    isPossible: (model) => model.hasTopBar && model.mode !== 'receive',
    runAction({ model, driver }) {
      driver.swapDirection();
      model.isSwapped = !model.isSwapped;
      model.panel = null;
    },
  },
  clearBox: {
    weight: 2,
    isPossible: (model) =>
      model.isUncovered && model.mode !== 'direct' && model.boxes[model.activeBox] !== '',
    runAction({ model, driver }) {
      driver.pressControl('clear');
      model.boxes[model.activeBox] = '';
    },
  },
  pasteText: {
    weight: 25,
    isPossible: (model) => model.isUncovered && model.mode === 'receive',
    runAction({ model, driver, pickOption }) {
      const text = pickOption(['muchas gracias', 'see you', '', 'a'.repeat(2001)]);
      driver.services.clipboard.text = text;
      driver.pressControl('paste');
      model.pasteCount += 1;
      if (text !== '' && text.length <= 2000) model.boxes.receivedText = text;
    },
  },
  pressMicrophone: {
    weight: 3,
    isPossible: (model) => model.hasTopBar,
    runAction({ model, driver, pickOption }) {
      const permission = pickOption(['granted', 'granted', 'denied'] as const);
      driver.services.recognizer.permission = permission;
      driver.pressControl('microphone');
      model.pressMicrophone(permission === 'granted');
    },
  },
  speakWord: {
    weight: 20,
    isPossible: (model) => model.recording !== null,
    runAction({ model: { recording }, driver, pickOption }) {
      const text = `${recording.transcript} ${pickOption(['one', 'two', 'three'])}`.trim();
      driver.runEvent(() => driver.services.recognizer.emitEvent({ type: 'partial', text }));
      recording.transcript = text;
    },
  },
  tapOrSendInField: {
    weight: 4,
    isPossible: (model) => model.fieldType !== null,
    async runAction({ model, driver, pickOption, passTime }) {
      const { inputMethod } = driver.services;
      await passTime(REACTION_TIME_MS);
      const text = inputMethod.getFieldText();
      if (pickOption([true, false])) {
        const cursor = pickOption([...Array(text.length + 1).keys()]);
        driver.runEvent(() => inputMethod.tapField(cursor));
        model.setFieldText(text, cursor);
      } else {
        driver.runEvent(() => inputMethod.sendMessage());
        model.setFieldText('');
      }
      await passTime(REACTION_TIME_MS);
    },
  },
};

export const SYSTEM_ACTIONS: Record<string, RandomAction> = {
  focusField: {
    weight: 3,
    runAction({ model, driver, pickOption }) {
      const fieldType = pickOption(['message', 'message', 'message', 'text', 'password'] as const);
      const text = pickOption(['', 'old text']);
      driver.runEvent(() => driver.services.inputMethod.focusField({ fieldType, text }));
      model.startField(fieldType);
      model.setFieldText(text);
    },
  },
  hideKeyboard: {
    weight: 1,
    runAction({ model, driver }) {
      driver.runEvent(() => driver.services.inputMethod.hideKeyboard());
      model.startField(null);
    },
  },
  rotateScreen: {
    weight: 2,
    runAction({ driver, pickOption }) {
      driver.runEvent(() => driver.services.inputMethod.setOrientation(pickOption([true, false])));
    },
  },
  changeEngine: {
    weight: 2,
    runAction({ driver, pickOption }) {
      driver.services.translator.delayMs = pickOption([0, 0, 0, 30, 30, 300, 300, 1500, 40_000]);
      driver.services.translator.isFailing = pickOption([false, false, false, true]);
    },
  },
  changePro: {
    weight: 1,
    runAction({ model, driver, pickOption }) {
      const state = pickOption(['active', 'pending', 'expired', 'expired'] as const);
      driver.runEvent(() => driver.services.billing.setState(state));
      if (model.isPro !== (state === 'active')) model.isSwapped = false;
      model.isPro = state === 'active';
      model.activateLive();
    },
  },
  advanceDate: {
    weight: 1,
    // An unused quota would rarely reach its limit if the date could change at any time.
    isPossible: (model) => model.isLiveBlocked || model.isPro,
    runAction({ model, driver }) {
      const { clock, billing } = driver.services;
      driver.runEvent(() => {
        clock.advanceDays(1);
        billing.setState(billing.state);
      });
      model.usedLiveCount = 0;
      model.activateLive();
    },
  },
  passTime: {
    weight: 5,
    runAction: ({ pickOption, passTime }) => passTime(pickOption([400, 400, 2000, 16_000])),
  },
};
