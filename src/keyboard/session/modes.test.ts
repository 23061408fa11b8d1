import { selectRemainingLiveCount } from '@/contexts/runtimeSelectors';
import { startKeyboardSession } from '@test/support/startKeyboardSession';

describe('opening mode', () => {
  test.each([
    ['message', 'compose'],
    ['text', 'direct'],
    ['password', 'direct'],
  ] as const)('a %s field opens in %s', async (fieldType, expectedMode) => {
    const { session } = await startKeyboardSession({}, { fieldType });

    expect(session.store.getState().mode).toBe(expectedMode);
  });

  test('a message field reopens in direct typing if that was last used', async () => {
    const { session, inputMethod } = await startKeyboardSession();
    session.navigation.pressTab('compose');
    inputMethod.focusField();

    expect(session.store.getState().mode).toBe('direct');
  });

  test('the keyboard never reopens in Live', async () => {
    const { session, inputMethod } = await startKeyboardSession();
    session.navigation.pressTab('live');
    inputMethod.hideKeyboard();
    inputMethod.focusField();

    expect(session.store.getState().mode).toBe('compose');
  });
});

describe('draft', () => {
  test('ends when the keyboard hides', async () => {
    const { inputMethod, typeKeys, getDraft } = await startKeyboardSession();
    await typeKeys('hi');
    inputMethod.hideKeyboard();

    expect(getDraft()).toBe('');
  });

  test('ends at the next field, with no hide between', async () => {
    const { inputMethod, typeKeys, getDraft } = await startKeyboardSession();
    await typeKeys('hi');
    inputMethod.focusField();

    expect(getDraft()).toBe('');
  });

  test('survives a rotation', async () => {
    const { inputMethod, typeKeys, getDraft } = await startKeyboardSession();
    await typeKeys('hel');
    inputMethod.setOrientation(true);
    await typeKeys('lo');

    expect(getDraft()).toBe('Hello');
  });

  test('survives a visit to every other mode', async () => {
    const { session, typeKeys, getDraft } = await startKeyboardSession();
    await typeKeys('hi');
    for (const mode of ['live', 'receive', 'direct', 'compose'] as const)
      session.navigation.selectMode(mode);

    expect(getDraft()).toBe('Hi');
  });
});

describe('Live quota', () => {
  test('counts an activation once, whatever happens during it', async () => {
    const { runtime, session, inputMethod, typeKeys } = await startKeyboardSession();
    session.navigation.pressTab('live');
    await typeKeys('hi there');
    inputMethod.setOrientation(true);
    session.navigation.togglePanel('emoji');
    session.navigation.pressTab('live');

    expect(selectRemainingLiveCount(runtime)).toBe(19);
  });

  test('lets the twentieth activation translate', async () => {
    const { session, typeKeys } = await startKeyboardSession({ usedLiveCount: 19 });
    session.navigation.pressTab('live');
    await typeKeys('hi');
    await jest.advanceTimersByTimeAsync(400);

    expect(session.translation.getCurrentOutcome()?.text).toBe('[es] Hi');
  });

  test('does not count a blocked attempt', async () => {
    const { runtime, session } = await startKeyboardSession({ usedLiveCount: 20 });
    session.navigation.pressTab('live');

    expect(runtime.stores.liveQuota.getState().usedCount).toBe(20);
  });

  test('does not translate the draft behind the limit view', async () => {
    const { session, translator, typeKeys } = await startKeyboardSession({ usedLiveCount: 20 });
    await typeKeys('hi');
    session.navigation.pressTab('live');
    await jest.advanceTimersByTimeAsync(1000);

    expect(translator.translatedTexts).toEqual([]);
  });

  test('still counts when the disk is full', async () => {
    const { runtime, session, storage } = await startKeyboardSession();
    storage.isFailing = true;
    session.navigation.pressTab('live');

    expect(selectRemainingLiveCount(runtime)).toBe(19);
  });
});

test('loads the models of the pair when a translating mode opens', async () => {
  const { session, translator } = await startKeyboardSession({}, { fieldType: 'text' });
  const loadModels = jest.spyOn(translator, 'loadModels');
  session.navigation.pressTab('compose');

  expect(loadModels).toHaveBeenCalledWith('en', 'es');
});

test('gives no haptic feedback when the setting is off', async () => {
  const { session, inputMethod } = await startKeyboardSession({ settings: { hasHaptics: false } });
  session.keys.handleKeyDown();

  expect(inputMethod.hapticCount).toBe(0);
});
