import { createNativeModuleStub } from '@test/support/createNativeModuleStub';

import { createAndroidInputMethod } from './androidInputMethod';

// The literals are the values in Android's reference for InputType, EditorInfo and KeyEvent.
const MULTI_LINE_TEXT = 0x20001;
const ACTION_SEND = 4;
const NO_ENTER_ACTION = 0x40000000;
const SESSION_ID = 7;

function createInputMethod(editorInfo, activeCapsModes = 0) {
  const session = {
    sessionId: SESSION_ID,
    isRestart: false,
    isLandscape: false,
    packageName: 'com.example.chat',
    inputType: 0x1,
    imeOptions: 0,
    customActionId: null,
    selectionStart: 0,
    selectionEnd: 0,
    ...editorInfo,
  };
  const nativeModule = createNativeModuleStub({
    getCurrentSession: () => session,
    getCursorCapsMode: jest.fn(async () => activeCapsModes),
    commitText: jest.fn(),
    sendKey: jest.fn(),
    performEditorAction: jest.fn(),
    openAppUrl: jest.fn(),
  });
  return { session, nativeModule, inputMethod: createAndroidInputMethod(nativeModule) };
}

function getSession(editorInfo) {
  return createInputMethod(editorInfo).inputMethod.getCurrentSession();
}

describe('fieldType', () => {
  test.each([
    ['raw', 0x0],
    ['text', 0x1],
    ['message', MULTI_LINE_TEXT],
    ['url', 0x11],
    ['email', 0x21],
    ['email', 0xd1],
    ['password', 0x81],
    ['password', 0x91],
    ['password', 0xe1],
    ['password', 0x20081],
    ['password', 0x80090],
    ['number', 0x2],
    ['number', 0x2002],
    ['numberPassword', 0x12],
    ['phone', 0x3],
    ['date', 0x14],
  ])('is %s for inputType %d', (expected, inputType) => {
    expect(getSession({ inputType }).fieldType).toBe(expected);
  });

  test('is message for a single line with a send action', () => {
    expect(getSession({ imeOptions: ACTION_SEND }).fieldType).toBe('message');
  });

  test("is text for Sotto's own multi-line field", () => {
    const editorInfo = { packageName: 'app.sotto.keyboard', inputType: MULTI_LINE_TEXT };

    expect(getSession(editorInfo).fieldType).toBe('text');
  });

  test("is message for Sotto's own field with a send action", () => {
    const editorInfo = { packageName: 'app.sotto.keyboard', imeOptions: ACTION_SEND };

    expect(getSession(editorInfo).fieldType).toBe('message');
  });
});

describe('editor action', () => {
  test.each([
    ['newline', 0],
    ['newline', 1],
    ['go', 2],
    ['search', 0x2000003],
    ['send', 4],
    ['next', 5],
    ['done', 6],
    ['previous', 7],
    ['newline', ACTION_SEND | NO_ENTER_ACTION],
  ])('is %s for imeOptions %d', (expected, imeOptions) => {
    expect(getSession({ imeOptions }).editorAction).toBe(expected);
  });

  test('commits a newline and sends nothing in a multi-line field with IME_FLAG_NO_ENTER_ACTION', () => {
    const { nativeModule, inputMethod } = createInputMethod({
      inputType: MULTI_LINE_TEXT,
      imeOptions: ACTION_SEND | NO_ENTER_ACTION,
    });

    inputMethod.performEditorAction(SESSION_ID);

    expect(nativeModule.commitText).toHaveBeenCalledWith(SESSION_ID, '\n');
    expect(nativeModule.performEditorAction).not.toHaveBeenCalled();
  });

  test('sends the Enter key to a TYPE_NULL field', () => {
    const { nativeModule, inputMethod } = createInputMethod({ inputType: 0, imeOptions: 6 });

    inputMethod.performEditorAction(SESSION_ID);

    expect(nativeModule.sendKey).toHaveBeenCalledWith(SESSION_ID, 66, 1);
  });

  test.each([
    [null, ACTION_SEND],
    [101, 101],
  ])('with customActionId %s sends action %d', (customActionId, expected) => {
    const { nativeModule, inputMethod } = createInputMethod({
      imeOptions: ACTION_SEND,
      customActionId,
    });

    inputMethod.performEditorAction(SESSION_ID);

    expect(nativeModule.performEditorAction).toHaveBeenCalledWith(SESSION_ID, expected);
  });

  test('is dropped for an earlier session', () => {
    const { nativeModule, inputMethod } = createInputMethod({ imeOptions: ACTION_SEND });

    inputMethod.performEditorAction(SESSION_ID - 1);

    expect(nativeModule.performEditorAction).not.toHaveBeenCalled();
  });
});

describe('getCursorCapsMode', () => {
  test.each([
    ['none', 0x4001, 0],
    ['sentence', 0x4001, 0x4000],
    ['sentence', 0x4001, 0x2000],
    ['word', 0x2001, 0x2000],
    ['characters', 0x1001, 0x1000],
  ])('is %s for inputType %d and active modes %d', async (expected, inputType, activeModes) => {
    const { inputMethod } = createInputMethod({ inputType }, activeModes);

    expect(await inputMethod.getCursorCapsMode(SESSION_ID)).toBe(expected);
  });

  test('does not take the flags of a number field for caps modes', async () => {
    const { nativeModule, inputMethod } = createInputMethod({ inputType: 0x3002 });

    await inputMethod.getCursorCapsMode(SESSION_ID);

    expect(nativeModule.getCursorCapsMode).toHaveBeenCalledWith(SESSION_ID, 0);
  });
});

test('turns suggestions off for TYPE_TEXT_FLAG_NO_SUGGESTIONS', () => {
  expect(getSession({ inputType: 0x80001 }).allowsSuggestions).toBe(false);
});

test('reports a mapped session to onInputStart', () => {
  const { session, nativeModule, inputMethod } = createInputMethod({ inputType: 0x81 });
  const listener = jest.fn();
  inputMethod.onInputStart(listener);

  nativeModule.emit('onInputStart', session);

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ fieldType: 'password' }));
});

test.each([
  [-3, 21, 3],
  [2, 22, 2],
])('moveCursor by %d presses key %d %d times', (stepCount, keyCode, pressCount) => {
  const { nativeModule, inputMethod } = createInputMethod({});

  inputMethod.moveCursor(SESSION_ID, stepCount);

  expect(nativeModule.sendKey).toHaveBeenCalledWith(SESSION_ID, keyCode, pressCount);
});

test("opens a route through the app's URL scheme", () => {
  const { nativeModule, inputMethod } = createInputMethod({});

  inputMethod.openAppRoute('/models?language=es');

  expect(nativeModule.openAppUrl).toHaveBeenCalledWith('sotto:///models?language=es');
});
