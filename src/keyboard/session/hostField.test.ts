import { startKeyboardSession } from '@test/support/startKeyboardSession';

import type { Scenario } from '../../../dev/scenario';

const DIRECT: Scenario = { settings: { messageFieldMode: 'direct' } };

test('starts a new word after the app sends the message', async () => {
  const { inputMethod, typeKeys } = await startKeyboardSession(DIRECT);
  await typeKeys('hi');
  inputMethod.sendMessage();
  await jest.advanceTimersByTimeAsync(50);
  await typeKeys('ok');

  expect(inputMethod.getFieldText()).toBe('Ok');
});

test('types at the cursor after a tap in the field', async () => {
  const { inputMethod, typeKeys } = await startKeyboardSession(DIRECT);
  await typeKeys('cat');
  inputMethod.tapField(1);
  await jest.advanceTimersByTimeAsync(50);
  await typeKeys('o');

  expect(inputMethod.getFieldText()).toBe('Coat');
});

test('keeps composing when selection events arrive several keys late', async () => {
  const { inputMethod, typeKeys } = await startKeyboardSession({
    ...DIRECT,
    pairs: [['ko', 'en']],
  });
  inputMethod.selectionDelayMs = 90;
  await typeKeys('ㅇㅏㄴㄴㅕㅇ ㅎㅏㅅㅔㅇㅛ⌫ㅛ');

  expect(inputMethod.getFieldText()).toBe('안녕 하세요');
});

test('does not correct letters that may continue a word of the field', async () => {
  const { inputMethod, typeKeys } = await startKeyboardSession(DIRECT, { text: 'Ga' });
  await typeKeys('teh ');

  expect(inputMethod.getFieldText()).toBe('Gateh ');
});

test('does not repeat the composing word after a rotation', async () => {
  const { inputMethod, typeKeys } = await startKeyboardSession(DIRECT);
  await typeKeys('hel');
  inputMethod.setOrientation(true);
  await typeKeys('lo');

  expect(inputMethod.getFieldText()).toBe('Hello');
});

test('does not carry the composing word into the next field', async () => {
  const { inputMethod, typeKeys } = await startKeyboardSession({}, { fieldType: 'text' });
  await typeKeys('ana');
  inputMethod.focusField({ fieldType: 'password' });
  await typeKeys('pw');

  expect(inputMethod.getFieldText()).toBe('pw');
});

test('commits a half-typed word when a tab is selected', async () => {
  const { inputMethod, session, typeKeys } = await startKeyboardSession(DIRECT);
  await typeKeys('hel');
  session.navigation.pressTab('compose');

  expect(inputMethod.store.getState().field).toMatchObject({ text: 'Hel', composingRange: null });
});

test('uses no composer in a password field, even on the native layout', async () => {
  const { inputMethod, session, typeKeys } = await startKeyboardSession(
    { pairs: [['vi', 'en']] },
    { fieldType: 'password' },
  );
  session.keys.handleKeyAction({ type: 'toggleLatin' });
  await typeKeys('⇧teest1');

  expect(inputMethod.getFieldText()).toBe('Teest1');
});

test.each([
  { fieldType: 'password' },
  { fieldType: 'email' },
  { fieldType: 'url' },
  { fieldType: 'raw' },
  { fieldType: 'text', allowsSuggestions: false },
] as const)('corrects nothing in the field %o', async (field) => {
  const { inputMethod, typeKeys } = await startKeyboardSession(
    { settings: { hasAutoCapitalization: false } },
    field,
  );
  await typeKeys('see teh ');

  expect(inputMethod.getFieldText()).toBe('see teh ');
});

test('remembers nothing that was typed into a password field', async () => {
  const { session, typeKeys } = await startKeyboardSession({}, { fieldType: 'password' });
  await typeKeys('secret');

  expect(session.targets.hostField.getKnownText()).toBe('');
});

test('adds a line and sends nothing in a field whose action is a newline', async () => {
  const { inputMethod, typeKeys } = await startKeyboardSession(DIRECT, { editorAction: 'newline' });
  await typeKeys('hi⏎bye');

  expect(inputMethod.store.getState()).toMatchObject({
    field: { text: 'Hi\nBye' },
    sentMessages: [],
  });
});

test('sends the composing word with the message', async () => {
  const { inputMethod, typeKeys } = await startKeyboardSession(DIRECT);
  await typeKeys('hi⏎');

  expect(inputMethod.store.getState().sentMessages).toEqual(['Hi']);
});
