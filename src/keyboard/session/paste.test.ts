import { startKeyboardSession } from '@test/support/startKeyboardSession';

async function startReceive() {
  const keyboard = await startKeyboardSession();
  const { session, clipboard } = keyboard;
  session.navigation.pressTab('receive');
  return {
    ...keyboard,
    getResult: () => session.translation.getCurrentOutcome()?.text,
    async pasteText(text: string) {
      clipboard.text = text;
      await session.message.pasteFromClipboard();
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

test.each([
  ['CRLF', 'Gracias.\r\n\r\nNos vemos.', '[en] Gracias.\r\n\r\n[en] Nos vemos.'],
  ['NFD accents', 'Hasta man\u0303ana', '[en] Hasta mañana'],
  ['odd spaces around it', '\u00a0\tGracias\u2003', '\u00a0\t[en] Gracias\u2003'],
])('translates text with %s', async (_name, text, expectedResult) => {
  const { pasteText, getResult } = await startReceive();
  await pasteText(text);

  expect(getResult()).toBe(expectedResult);
});

test.each([2000, 60_000, 500_000])(
  'refuses one grapheme with %i combining marks',
  async (markCount) => {
    const { session, pasteText } = await startReceive();
    await pasteText(`a${'\u0301'.repeat(markCount)}`);

    expect(session.store.getState().banner).toBe('pasteTooLong');
  },
);

test('Backspace deletes a pasted CRLF whole', async () => {
  const { session, pasteText, typeKeys } = await startReceive();
  await pasteText('Gracias\r\n');
  session.navigation.startEditing();
  await typeKeys('⌫');

  expect(session.targets.receiveBox.getText()).toBe('Gracias');
});

test('keeps a direction that was chosen for the empty box', async () => {
  const { session, pasteText, getResult } = await startReceive();
  session.languages.swapDirection();
  await pasteText('Ciao');

  expect(getResult()).toBe('[es] Ciao');
});

test('drops the direction that was chosen for the previous message', async () => {
  const { session, pasteText, getResult } = await startReceive();
  await pasteText('Ciao');
  session.languages.swapDirection();
  await pasteText('Muchas gracias');

  expect(getResult()).toBe('[en] Muchas gracias');
});

test('survives a rotation during the read', async () => {
  const { session, inputMethod, pasteText } = await startReceive();
  const paste = pasteText('Gracias');
  inputMethod.setOrientation(true);
  await paste;

  expect(session.targets.receiveBox.getText()).toBe('Gracias');
});

test('drops a read that ends in the next field', async () => {
  const { session, inputMethod, pasteText } = await startReceive();
  const paste = pasteText('Gracias');
  inputMethod.focusField();
  session.navigation.pressTab('receive');
  await paste;

  expect(session.targets.receiveBox.getText()).toBe('');
});

test('Copy shows the translation that a refused paste had hidden', async () => {
  const { session, pasteText } = await startReceive();
  await pasteText('Gracias');
  await pasteText('');
  await session.message.copyTranslation();

  expect(session.store.getState().banner).toBeNull();
});
