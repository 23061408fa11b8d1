import { startKeyboardSession } from '@test/support/startKeyboardSession';

import type { Scenario } from '../../../dev/scenario';

const DIRECT: Scenario = { settings: { messageFieldMode: 'direct' } };
const KOREAN: Scenario = { ...DIRECT, pairs: [['ko', 'en']] };

async function waitForEvents() {
  await jest.advanceTimersByTimeAsync(200);
}

describe.each([
  ['an empty field', ''],
  ['a field with text', 'old'],
])('after Backspace is held past the start of %s', (_name, text) => {
  async function startCleared() {
    const keyboard = await startKeyboardSession(DIRECT, { text });
    keyboard.inputMethod.selectionDelayMs = 50;
    await keyboard.typeKeys('⌫'.repeat(12));
    await waitForEvents();
    return keyboard;
  }

  test('Send ends the composing word', async () => {
    const { inputMethod, typeKeys } = await startCleared();
    await typeKeys('hi');
    await waitForEvents();
    inputMethod.sendMessage();
    await waitForEvents();
    await typeKeys('ok');

    expect(inputMethod.getFieldText()).toBe('Ok');
  });

  test('a tap ends the composing word', async () => {
    const { inputMethod, typeKeys } = await startCleared();
    await typeKeys('cat');
    await waitForEvents();
    inputMethod.tapField(1);
    await waitForEvents();
    await typeKeys('o');

    expect(inputMethod.getFieldText()).toBe('Coat');
  });

  test('the first word is corrected', async () => {
    const { inputMethod, typeKeys } = await startCleared();
    await typeKeys('teh ');

    expect(inputMethod.getFieldText()).toBe('The ');
  });
});

describe('when the field merges selection events', () => {
  test('a syllable keeps composing', async () => {
    const { inputMethod, typeKeys } = await startKeyboardSession(KOREAN, { text: 'abc' });
    inputMethod.selectionDelayMs = 70;
    inputMethod.mergesSelectionEvents = true;
    await typeKeys('⌫⌫ㅇㅏㄴㄴㅕㅇ ㅎㅏㅅㅔㅇㅛ');

    expect(inputMethod.getFieldText()).toBe('a안녕 하세요');
  });

  test('a tap inside the word that was just typed ends it', async () => {
    const { inputMethod, typeKeys } = await startKeyboardSession(DIRECT);
    inputMethod.selectionDelayMs = 150;
    inputMethod.mergesSelectionEvents = true;
    await typeKeys('cat');
    inputMethod.tapField(1);
    await waitForEvents();
    await typeKeys('o');

    expect(inputMethod.getFieldText()).toBe('Coat');
  });

  test.each([
    ['several deletions', 'long old text', '⌫⌫⌫⌫hi'],
    ['a retyped letter', '', 'a⌫i'],
  ])('Send after %s ends the composing word', async (_name, text, keys) => {
    const { inputMethod, typeKeys } = await startKeyboardSession(DIRECT, { text });
    inputMethod.selectionDelayMs = 150;
    inputMethod.mergesSelectionEvents = true;
    await typeKeys(keys);
    await waitForEvents();
    inputMethod.sendMessage();
    await waitForEvents();
    await typeKeys('ok');

    expect(inputMethod.getFieldText()).toBe('Ok');
  });
});

test('a syllable keeps composing in a field that reports no selection', async () => {
  const { inputMethod, typeKeys } = await startKeyboardSession(KOREAN);
  inputMethod.selectionDelayMs = 60_000;
  await typeKeys('ㅇㅏㄴㄴㅕㅇ ㅎㅏㅅㅔㅇㅛ');

  expect(inputMethod.getFieldText()).toBe('안녕 하세요');
});

describe.each([
  ['forward', 2, 6],
  ['backward', 6, 2],
])('with a %s selection', (_name, selectionStart, selectionEnd) => {
  async function startSelected() {
    const { session, inputMethod } = await startKeyboardSession(DIRECT, { text: 'a long day' });
    const { hostField } = session.targets;
    const { sessionId } = inputMethod.getCurrentSession();
    const reportSelection = (start: number, end = start) =>
      hostField.handleSelectionChange({
        sessionId,
        selectionStart: start,
        selectionEnd: end,
        composingEnd: -1,
      });
    reportSelection(selectionStart, selectionEnd);
    return { hostField, reportSelection };
  }

  test('the echo of a replacement is not an external change', async () => {
    const { hostField, reportSelection } = await startSelected();
    hostField.commitText('big');

    expect(reportSelection(5)).toBe(false);
  });

  test('the echo of a deletion is not an external change', async () => {
    const { hostField, reportSelection } = await startSelected();
    hostField.deleteBackward();

    expect(reportSelection(2)).toBe(false);
  });
});
