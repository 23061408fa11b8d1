import { startKeyboardSession } from '@test/support/startKeyboardSession';

import type { Scenario } from '../../../dev/scenario';
import { getInputLanguage } from './sessionLanguages';

async function receiveText(text: string, scenario: Scenario = {}) {
  const keyboard = await startKeyboardSession(scenario);
  keyboard.clipboard.text = text;
  keyboard.session.navigation.pressTab('receive');
  await keyboard.session.message.pasteFromClipboard();
  await jest.advanceTimersByTimeAsync(0);
  return { ...keyboard, getResult: () => keyboard.session.translation.getCurrentOutcome()?.text };
}

describe('pair chip', () => {
  test('a swap lasts into the next field', async () => {
    const { session, inputMethod } = await startKeyboardSession();
    session.languages.swapDirection();
    inputMethod.focusField();

    expect(session.languages.getShownLanguages()).toEqual({ sourceLang: 'es', targetLang: 'en' });
  });

  test('a swap does not edit the saved pair', async () => {
    const { session, runtime } = await startKeyboardSession();
    session.languages.swapDirection();

    expect(runtime.stores.pairs.getState()).toMatchObject([{ sourceLang: 'en', targetLang: 'es' }]);
  });

  test('a swap ends when the active pair changes', async () => {
    const { session, runtime } = await startKeyboardSession({
      purchaseState: 'active',
      pairs: [
        ['en', 'es'],
        ['en', 'fr'],
      ],
    });
    session.languages.swapDirection();
    runtime.stores.settings.saveChanges({ activePairId: 'pair-1' });

    expect(session.languages.getShownLanguages()).toEqual({ sourceLang: 'en', targetLang: 'fr' });
  });

  test('the layout follows the swapped source', async () => {
    const { session, runtime } = await startKeyboardSession({ pairs: [['en', 'ru']] });
    session.languages.swapDirection();

    expect(getInputLanguage(runtime, session.store.getState())).toBe('ru');
  });

  test('a free user can choose other languages', async () => {
    const { session } = await startKeyboardSession();
    session.navigation.openPanel({ type: 'sourceLanguage' });
    session.languages.pickLanguage('es');
    session.languages.pickLanguage('fr');

    expect(session.languages.getShownLanguages()).toEqual({ sourceLang: 'es', targetLang: 'fr' });
  });

  test('with no saved pair, it uses the phone language and a downloaded one', async () => {
    const { session } = await startKeyboardSession({
      pairs: [],
      languageTag: 'de-DE',
      downloadedLanguages: ['de', 'it'],
    });

    expect(session.languages.getShownLanguages()).toEqual({ sourceLang: 'de', targetLang: 'it' });
  });

  test('with no pair and no model, Translate asks for languages', async () => {
    const { session, typeKeys } = await startKeyboardSession({
      pairs: [],
      downloadedLanguages: [],
    });
    await typeKeys('hi⏎');

    expect(session.store.getState().panel).toEqual({ type: 'sourceLanguage' });
  });
});

describe('Auto-detect', () => {
  const scenario: Scenario = { pairs: [['auto', 'es']], downloadedLanguages: ['es', 'it'] };

  test('cannot be swapped before a language is identified', async () => {
    const { session } = await startKeyboardSession(scenario);

    expect(session.languages.getSwappedLanguages()).toBeNull();
  });

  test('swaps to the identified language', async () => {
    const { session, typeKeys } = await startKeyboardSession(scenario);
    await typeKeys('good morning⏎');

    expect(session.languages.getSwappedLanguages()).toEqual({ sourceLang: 'es', targetLang: 'en' });
  });

  test('opens the source picker below 0.5 confidence', async () => {
    const { session, translator, typeKeys } = await startKeyboardSession(scenario);
    translator.detection = { languageCode: 'it', confidence: 0.49 };
    await typeKeys('ciao⏎');

    expect(session.store.getState().panel).toMatchObject({
      type: 'messageLanguage',
      reason: 'lowConfidence',
    });
  });

  test('translates from the picked source', async () => {
    const { session, typeKeys } = await startKeyboardSession(scenario);
    await typeKeys('ciao⏎');
    session.languages.pickLanguage('it');
    await jest.advanceTimersByTimeAsync(0);

    expect(session.translation.getCurrentOutcome()?.sourceLang).toBe('it');
  });

  test('returns to Auto-detect for the next message', async () => {
    const { session, typeKeys } = await startKeyboardSession(scenario);
    await typeKeys('ciao⏎');
    session.languages.pickLanguage('it');
    session.message.clearBox();

    expect(session.languages.getShownLanguages()?.sourceLang).toBe('auto');
  });
});

describe('Receive', () => {
  test.each([
    ['the target language', 'Muchas gracias', '[en] Muchas gracias'],
    ['the source language', 'See you', '[es] See you'],
    ['an unknown language', 'Ciao', '[en] Ciao'],
  ])('chooses the direction for text in %s', async (_name, text, expectedResult) => {
    expect((await receiveText(text)).getResult()).toBe(expectedResult);
  });

  test('a swap overrides the identified direction', async () => {
    const { session, getResult } = await receiveText('Muchas gracias');
    session.languages.swapDirection();
    await jest.advanceTimersByTimeAsync(0);

    expect(getResult()).toBe('[es] Muchas gracias');
  });

  test('with Auto-detect, translates into the phone language', async () => {
    const scenario: Scenario = {
      pairs: [['auto', 'en']],
      languageTag: 'de',
      downloadedLanguages: ['de', 'es'],
    };

    expect((await receiveText('Muchas gracias', scenario)).getResult()).toBe('[de] Muchas gracias');
  });

  test('dictation listens in the target language', async () => {
    const { session, recognizer } = await receiveText('');
    session.voice.toggleDictation();

    expect(recognizer.lastOptions?.languageCode).toBe('es');
  });
});
