import { selectRemainingLiveCount } from '@/contexts/runtimeSelectors';
import { createKeyAction, startKeyboardSession } from '@test/support/startKeyboardSession';

import type { Scenario } from '../../../dev/scenario';

const AUTO_DETECT: Scenario = { pairs: [['auto', 'es']] };

describe('dictation', () => {
  async function startDictating(text: string, scenario: Scenario = {}) {
    const keyboard = await startKeyboardSession(scenario);
    keyboard.session.voice.toggleDictation();
    keyboard.recognizer.emitEvent({ type: 'partial', text });
    return keyboard;
  }

  test('that a change of mode ends stays in the box that it was meant for', async () => {
    const { session, getDraft } = await startDictating('see you');
    session.navigation.pressTab('receive');

    expect([getDraft(), session.targets.receiveBox.getText()]).toEqual(['see you', '']);
  });

  test('that the selected tab ends stays visible', async () => {
    const { session, recognizer } = await startDictating('see you');
    session.navigation.pressTab('compose');

    expect([session.store.getState().mode, recognizer.isListening]).toEqual(['compose', false]);
  });

  test('that a panel ends before any speech leaves no banner', async () => {
    const { session } = await startDictating('');
    session.navigation.togglePanel('emoji');

    expect(session.store.getState().banner).toBeNull();
  });

  test('that a panel ends does not replace the panel with the source picker', async () => {
    const { session } = await startDictating('ciao', AUTO_DETECT);
    session.navigation.togglePanel('emoji');
    await jest.advanceTimersByTimeAsync(0);

    expect(session.store.getState().panel).toEqual({ type: 'emoji' });
  });

  test('ends when a swap changes the language that it listens in', async () => {
    const { session, recognizer, getDraft } = await startDictating('see you');
    session.languages.swapDirection();

    expect([recognizer.isListening, getDraft()]).toEqual([false, 'see you']);
  });

  test('follows the whole draft, as its panel shows, wherever the caret is', async () => {
    const { session, recognizer, typeKeys, getDraft } = await startKeyboardSession();
    await typeKeys('hello←←');
    session.voice.toggleDictation();
    recognizer.emitEvent({ type: 'partial', text: 'there' });
    session.voice.toggleDictation();

    expect(getDraft()).toBe('Hello there');
  });
});

describe('the action key', () => {
  test.each(['compose', 'live'] as const)(
    'in %s shows a result that a banner hides, and does not insert it',
    async (mode) => {
      const { session, inputMethod, recognizer, typeKeys } = await startKeyboardSession();
      recognizer.permission = 'denied';
      await typeKeys('hi⏎');
      session.navigation.selectMode(mode);
      session.voice.toggleDictation();
      await typeKeys('⏎');

      expect([inputMethod.getFieldText(), session.store.getState().banner]).toEqual(['', null]);
    },
  );

  test('in Live asks for a language that was not identified', async () => {
    const { session, typeKeys } = await startKeyboardSession(AUTO_DETECT);
    session.navigation.pressTab('live');
    await typeKeys('ciao');
    await jest.advanceTimersByTimeAsync(400);
    await typeKeys('⏎');

    expect(session.store.getState().panel?.type).toBe('messageLanguage');
  });

  test('in Live asks for languages if there are none', async () => {
    const { session, typeKeys } = await startKeyboardSession({ isFreshInstall: true });
    session.navigation.pressTab('live');
    await typeKeys('hi⏎');

    expect(session.store.getState().panel?.type).toBe('sourceLanguage');
  });

  test('acts on the field when the box holds only spaces', async () => {
    const { inputMethod, typeKeys } = await startKeyboardSession();
    await typeKeys(' ⏎');

    expect(inputMethod.performedActions).toEqual(['send']);
  });

  test('is not lost in the same frame as the space that picks a candidate', async () => {
    const { session, inputMethod, typeKeys } = await startKeyboardSession(
      { pairs: [['zh', 'en']] },
      { fieldType: 'text' },
    );
    await typeKeys('nihao');
    for (const key of ' ⏎') session.keys.handleKeyAction(createKeyAction(key));

    expect(inputMethod.performedActions).toEqual(['done']);
  });

  test('in Live waits for a pending translation without starting it again', async () => {
    const { session, inputMethod, translator, typeKeys } = await startKeyboardSession();
    translator.delayMs = 1000;
    session.navigation.pressTab('live');
    await typeKeys('hi');
    await jest.advanceTimersByTimeAsync(1200);
    await typeKeys('⏎');
    await jest.advanceTimersByTimeAsync(200);

    expect(inputMethod.getFieldText()).toBe('[es] Hi');
  });
});

describe.each([
  ['the date changes', ({ clock }) => clock.advanceDays(1), 19],
  ['Pro becomes active', ({ billing }) => billing.setState('active'), Infinity],
])('when %s under the limit view', (_name, liftLimit, expectedCount) => {
  async function startLifted() {
    const keyboard = await startKeyboardSession({ usedLiveCount: 20 });
    await keyboard.typeKeys('hi');
    keyboard.session.navigation.pressTab('live');
    liftLimit(keyboard);
    await jest.advanceTimersByTimeAsync(0);
    return keyboard;
  }

  test('Live translates the draft', async () => {
    const { session } = await startLifted();

    expect(session.translation.getCurrentOutcome()?.text).toBe('[es] Hi');
  });

  test(`${expectedCount} activations remain`, async () => {
    expect(selectRemainingLiveCount((await startLifted()).runtime)).toBe(expectedCount);
  });
});

test('when Pro lapses in Live, only the next activation meets the limit', async () => {
  const { session, billing } = await startKeyboardSession({
    purchaseState: 'active',
    usedLiveCount: 20,
  });
  session.navigation.pressTab('live');
  billing.setState('expired');
  await jest.advanceTimersByTimeAsync(0);
  expect(session.store.getState().isLiveBlocked).toBe(false);

  session.navigation.pressTab('compose');
  session.navigation.pressTab('live');
  expect(session.store.getState().isLiveBlocked).toBe(true);
});

test('a model that arrives under the "Model missing" banner translates the draft', async () => {
  const { runtime, session, typeKeys } = await startKeyboardSession({ downloadedLanguages: [] });
  await typeKeys('hi⏎');
  runtime.modelManager.startDownload('es');
  await jest.advanceTimersByTimeAsync(0);

  expect(session.translation.getCurrentOutcome()?.text).toBe('[es] Hi');
});

test('a tab takes effect although the half-typed word cannot be committed', async () => {
  const { session, inputMethod, crashReporter, typeKeys, getDraft } = await startKeyboardSession(
    {},
    { fieldType: 'text' },
  );
  await typeKeys('hel');
  jest.spyOn(inputMethod, 'commitText').mockImplementationOnce(() => {
    throw new Error('commitText failed');
  });
  session.navigation.pressTab('compose');
  await typeKeys('hi');

  expect([getDraft(), crashReporter.errors.length]).toEqual(['Hi', 1]);
});

test.each(['direct', 'compose', 'live', 'receive'] as const)(
  'in %s, an emoji search keeps its query out of the message',
  async (mode) => {
    const { session, inputMethod, typeKeys, getDraft } = await startKeyboardSession();
    session.navigation.selectMode(mode);
    await typeKeys('hi');
    session.navigation.togglePanel('emoji');
    session.navigation.startEditing();
    await typeKeys('cat');
    session.message.insertEmoji('🐱');

    const texts = [inputMethod.getFieldText(), getDraft(), session.targets.receiveBox.getText()];
    expect(texts.join('')).toBe('Hi🐱');
  },
);
