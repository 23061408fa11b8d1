import { screen } from '@testing-library/react-native';

import { createFakeRuntime } from '../../dev/scenario';
import { pressControl } from '../support/pressControl';
import { renderHostApp } from '../support/renderHostApp';
import { pressKey, renderKeyboard, simulate, typeText } from '../support/renderKeyboard';
import { renderSelection } from '../support/renderSelection';

const FAILURE = new Error('The service failed');

function throwFailure(): never {
  throw FAILURE;
}

jest.useFakeTimers();
// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

describe('after a failure in a keyboard panel', () => {
  async function crashEmojiPanel() {
    const services = await renderKeyboard();
    await typeText('hi');
    jest.spyOn(services.device, 'getEmojiVersion').mockImplementation(throwFailure);
    await pressControl('Emoji');
    return services;
  }

  test('the keys type into the field', async () => {
    const { inputMethod } = await crashEmojiPanel();
    await typeText('ok');

    expect(inputMethod.getFieldText()).toBe('Ok');
  });

  test('the globe key switches keyboards', async () => {
    const { inputMethod } = await crashEmojiPanel();
    await pressKey('globe');

    expect(inputMethod.keyboardSwitchCount).toBe(1);
  });

  test('the failure is reported once', async () => {
    expect((await crashEmojiPanel()).crashReporter.errors).toEqual([FAILURE]);
  });

  test('"Try again" brings back the draft', async () => {
    await crashEmojiPanel();
    await pressControl('Try again');
    await pressControl('Compose', 'tab');

    expect(screen.getByLabelText('Text to translate: Hi')).toBeOnTheScreen();
  });

  test('the next field gets the whole keyboard, in the remembered mode', async () => {
    const { inputMethod } = await crashEmojiPanel();
    await simulate(() => inputMethod.focusField());

    expect(screen.getByRole('tab', { name: 'Compose' })).toBeSelected();
  });
});

describe('after a failure in the start of the keyboard session', () => {
  async function crashSession() {
    const runtime = createFakeRuntime();
    jest.spyOn(runtime.services.recognizer, 'getPermissionStatus').mockImplementation(throwFailure);
    return renderKeyboard(runtime);
  }

  test('a button switches keyboards', async () => {
    const { inputMethod } = await crashSession();
    await pressControl(/keyboard/i);

    expect(inputMethod.keyboardSwitchCount).toBe(1);
  });

  test('the failure is reported once', async () => {
    expect((await crashSession()).crashReporter.errors).toEqual([FAILURE]);
  });

  test('the failed session no longer follows the fields', async () => {
    const { inputMethod } = await crashSession();

    expect(() => inputMethod.focusField()).not.toThrow();
  });

  test('"Try again" starts the keyboard', async () => {
    const { recognizer } = await crashSession();
    jest.mocked(recognizer.getPermissionStatus).mockRestore();
    await pressControl('Try again');

    expect(screen.getByRole('tab', { name: 'Compose' })).toBeSelected();
  });
});

test('after a failure in a key press, the next key types', async () => {
  const { inputMethod, crashReporter } = await renderKeyboard({}, { fieldType: 'password' });
  jest.spyOn(inputMethod, 'commitText').mockImplementationOnce(throwFailure);
  await typeText('ab');

  expect([inputMethod.getFieldText(), crashReporter.errors]).toEqual(['b', [FAILURE]]);
});

test('a failure in Insert is reported and keeps the draft', async () => {
  const { inputMethod, crashReporter } = await renderKeyboard();
  await typeText('hi');
  await pressKey('action');
  jest.spyOn(inputMethod, 'commitText').mockImplementationOnce(throwFailure);
  await pressKey('action');

  expect(crashReporter.errors).toEqual([FAILURE]);
  expect(screen.getByLabelText('Text to translate: Hi')).toBeOnTheScreen();
});

describe('after a failure in a screen of the host app', () => {
  async function crashHome() {
    const runtime = createFakeRuntime();
    jest.spyOn(runtime.services.keyboardSetup, 'getStatus').mockImplementation(throwFailure);
    return (await renderHostApp('/', runtime)).services;
  }

  test('the failure is reported once', async () => {
    expect((await crashHome()).crashReporter.errors).toEqual([FAILURE]);
  });

  test('"Try again" brings back the app', async () => {
    const { keyboardSetup } = await crashHome();
    jest.mocked(keyboardSetup.getStatus).mockRestore();
    await pressControl('Try again');

    expect(screen.getByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('after a failure in the Selection sheet', () => {
  const SELECTION = { text: 'good morning', isEditable: true };

  async function crashSheet() {
    const runtime = createFakeRuntime();
    jest.spyOn(runtime.services.selectionHost, 'getSelection').mockImplementation(throwFailure);
    await renderSelection(runtime, SELECTION);
    return runtime;
  }

  test('the sheet closes and leaves the text as it was', async () => {
    const { selectionHost } = (await crashSheet()).services;

    expect(selectionHost.store.getState()).toEqual({ ...SELECTION, isSheetOpen: false });
  });

  test('the failure is reported once', async () => {
    expect((await crashSheet()).services.crashReporter.errors).toEqual([FAILURE]);
  });

  test('the next sheet translates', async () => {
    const runtime = await crashSheet();
    screen.unmount();
    jest.mocked(runtime.services.selectionHost.getSelection).mockRestore();
    await renderSelection(runtime, SELECTION);

    expect(screen.getByText('[es] good morning')).toBeOnTheScreen();
  });
});
