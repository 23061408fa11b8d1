import { startKeyboardSession } from '@test/support/startKeyboardSession';

async function startLive() {
  const keyboard = await startKeyboardSession({ settings: { hasBackTranslation: false } });
  keyboard.session.navigation.pressTab('live');
  return keyboard;
}

describe('Compose', () => {
  test('the action key translates, then inserts', async () => {
    const { inputMethod, typeKeys } = await startKeyboardSession();
    await typeKeys('hi⏎⏎');

    expect(inputMethod.getFieldText()).toBe('[es] Hi');
  });

  test('a double tap on the action key does not send the inserted text', async () => {
    const { inputMethod, typeKeys } = await startKeyboardSession();
    await typeKeys('hi⏎⏎⏎');

    expect(inputMethod.performedActions).toEqual([]);
  });

  test('the action key acts on the field when the box is empty', async () => {
    const { inputMethod, typeKeys } = await startKeyboardSession();
    await typeKeys('⏎');

    expect(inputMethod.performedActions).toEqual(['send']);
  });

  test('Shift and the action key add a line to the box', async () => {
    const { typeKeys, getDraft } = await startKeyboardSession();
    await typeKeys('hi⇧⏎bye');

    expect(getDraft()).toBe('Hi\nBye');
  });

  test('an edit invalidates the preview', async () => {
    const { session, typeKeys } = await startKeyboardSession();
    await typeKeys('hi⏎m');

    expect(session.translationTask.store.getState().status).toBe('idle');
  });

  test('a double tap on Insert inserts once', async () => {
    const { session, inputMethod, typeKeys } = await startKeyboardSession();
    await typeKeys('hi⏎');
    await Promise.all([session.message.insertTranslation(), session.message.insertTranslation()]);

    expect(inputMethod.getFieldText()).toBe('[es] Hi');
  });

  test('a second insert is separated from the first by a space', async () => {
    const { inputMethod, typeKeys } = await startKeyboardSession();
    await typeKeys('hi⏎⏎bye⏎⏎');

    expect(inputMethod.getFieldText()).toBe('[es] Hi [es] Bye');
  });

  test('a result that arrives after Clear is discarded', async () => {
    const { session, translator, typeKeys } = await startKeyboardSession();
    translator.delayMs = 1000;
    await typeKeys('hi⏎');
    session.message.clearBox();
    await jest.advanceTimersByTimeAsync(2000);

    expect(session.translationTask.store.getState().status).toBe('idle');
  });

  test('a result that arrives after hiding is discarded', async () => {
    const { session, inputMethod, translator, typeKeys } = await startKeyboardSession();
    translator.delayMs = 1000;
    await typeKeys('hi⏎');
    inputMethod.hideKeyboard();
    await jest.advanceTimersByTimeAsync(2000);

    expect(session.translationTask.store.getState().status).toBe('idle');
  });

  test('a slow back-translation does not delay Insert', async () => {
    const { inputMethod, translator, typeKeys } = await startKeyboardSession();
    translator.transformText = (text, target) => {
      translator.delayMs = 5000;
      return `[${target}] ${text}`;
    };
    await typeKeys('hi⏎⏎');

    expect(inputMethod.getFieldText()).toBe('[es] Hi');
  });

  test('Translate converts pending pinyin first', async () => {
    const { session, typeKeys } = await startKeyboardSession({
      pairs: [['zh', 'en']],
      downloadedLanguages: ['zh'],
    });
    await typeKeys('nihao');
    session.translation.translateBox();
    await jest.advanceTimersByTimeAsync(0);

    expect(session.translation.getCurrentOutcome()?.text).toBe('[en] 你好');
  });

  test('a model deleted during use is marked as missing', async () => {
    const { runtime, translator, typeKeys } = await startKeyboardSession();
    translator.downloadedLanguages.delete('es');
    await typeKeys('hi⏎');

    expect(runtime.modelManager.getState().models.es.state).toBe('notDownloaded');
  });
});

describe('Live', () => {
  test('translates only after a pause of 400 ms', async () => {
    const { session, translator } = await startLive();
    session.targets.draftBox.setText('Hi');
    await jest.advanceTimersByTimeAsync(399);
    expect(translator.translatedTexts).toEqual([]);

    await jest.advanceTimersByTimeAsync(1);
    expect(translator.translatedTexts).toEqual(['Hi']);
  });

  test('sends only the changed sentence to the engine', async () => {
    const { translator, typeKeys } = await startLive();
    await typeKeys('hello there. ');
    await jest.advanceTimersByTimeAsync(400);
    await typeKeys('bye');
    await jest.advanceTimersByTimeAsync(400);

    expect(translator.translatedTexts).toEqual(['Hello there.', 'Bye']);
  });

  test('the sentence cache ends with the draft', async () => {
    const { translator, typeKeys } = await startLive();
    await typeKeys('hi⏎hi⏎');

    expect(translator.translatedTexts).toEqual(['Hi', 'Hi']);
  });

  test('Insert waits for the translation of the current text', async () => {
    const { inputMethod, translator, typeKeys } = await startLive();
    await typeKeys('hi');
    await jest.advanceTimersByTimeAsync(400);
    translator.delayMs = 1000;
    await typeKeys(' there⏎');
    await jest.advanceTimersByTimeAsync(1000);

    expect(inputMethod.getFieldText()).toBe('[es] Hi there');
  });

  test('typing on cancels an Insert that is waiting', async () => {
    const { inputMethod, translator, typeKeys } = await startLive();
    translator.delayMs = 100;
    await typeKeys('hi⏎m');
    await jest.advanceTimersByTimeAsync(2000);

    expect(inputMethod.getFieldText()).toBe('');
  });

  test('an undetermined language does not interrupt typing with the picker', async () => {
    const { session, typeKeys } = await startKeyboardSession({ pairs: [['auto', 'es']] });
    session.navigation.pressTab('live');
    await typeKeys('hm');
    await jest.advanceTimersByTimeAsync(400);

    expect(session.store.getState().panel).toBeNull();
  });
});
