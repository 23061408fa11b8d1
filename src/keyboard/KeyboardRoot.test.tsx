import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { colors } from '@/styles/colors';
import { advanceTime } from '@test/support/advanceTime';
import { pressControl } from '@test/support/pressControl';
import {
  getMainAction,
  pressKey,
  pressMainAction,
  renderKeyboard,
  simulate,
  typeText,
} from '@test/support/renderKeyboard';

import type { FakeServices } from '../../dev/fakes/createFakeServices';

function getBoxText() {
  return screen.getByTestId('box-text').props.accessibilityLabel;
}

async function dictateText({ recognizer }: FakeServices, text: string) {
  await pressControl('Dictate');
  await simulate(() => recognizer.emitEvent({ type: 'partial', text }));
  await advanceTime(0);
  fireEvent.press(screen.getAllByRole('button', { name: 'Stop listening' })[0]);
  await advanceTime();
}

describe('Compose', () => {
  test('disables Translate and turns the counter red over 2,000 characters', async () => {
    await dictateText(await renderKeyboard(), 'a'.repeat(2001));

    expect(getMainAction()).toBeDisabled();
    expect(screen.getByText('2,001/2,000')).toHaveStyle({ color: colors.danger });
  });

  test('counts an emoji as one character', async () => {
    await dictateText(await renderKeyboard(), 'hi 👨‍👩‍👧');

    expect(screen.getByText('4/2,000')).toBeOnTheScreen();
  });

  test('keeps the draft under the banner of a failing engine', async () => {
    const { translator } = await renderKeyboard();
    translator.isFailing = true;
    await typeText('hi');
    await pressMainAction('Translate');

    expect(screen.getByText('Couldn’t translate')).toBeOnTheScreen();
    expect(getBoxText()).toBe('Text to translate: Hi');
  });

  test('shows a pending state while the engine is slow', async () => {
    const { translator } = await renderKeyboard();
    translator.delayMs = 5000;
    await typeText('hi');
    await pressMainAction('Translate');

    expect(getMainAction()).toBeBusy();
  });

  test('inserts the original text from under a banner', async () => {
    const { inputMethod } = await renderKeyboard({ downloadedLanguages: [] });
    await typeText('hi');
    await pressMainAction('Translate');
    await pressControl('Insert original');

    expect(inputMethod.getFieldText()).toBe('Hi');
  });

  test('warns on the chip as soon as a model is missing', async () => {
    await renderKeyboard({ downloadedLanguages: [] });

    expect(screen.getByRole('button', { name: /A model is missing/ })).toBeOnTheScreen();
  });

  test('shows the back-translation under the preview', async () => {
    await renderKeyboard();
    await typeText('hi');
    await pressMainAction('Translate');

    expect(screen.getByTestId('back-translation')).toHaveTextContent('[en] [es] Hi');
  });

  test('shows a warning with a result that equals the source', async () => {
    const { translator } = await renderKeyboard();
    translator.transformText = (text) => text;
    await typeText('see you at the station');
    await pressMainAction('Translate');

    expect(screen.getByText('Some text wasn’t translated')).toBeOnTheScreen();
  });

  test('announces the result', async () => {
    await renderKeyboard();
    await typeText('hi');
    await pressMainAction('Translate');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('[es] Hi');
  });

  test('moves the caret to a tapped word', async () => {
    await renderKeyboard();
    await typeText('cat runs');
    fireEvent.press(screen.getAllByText('Cat', { includeHiddenElements: true }).at(-1));
    await typeText('s');

    expect(getBoxText()).toBe('Text to translate: Cats runs');
  });
});

describe('Live', () => {
  test('dims the previous preview while the next is pending', async () => {
    await renderKeyboard();
    await pressControl('Live', 'tab');
    await typeText('hi');
    await advanceTime(400);
    await typeText('m');

    expect(screen.getByText('[es] Hi')).toHaveStyle({ color: colors.muted });
  });

  test('"Use Compose" keeps the draft', async () => {
    await renderKeyboard({ usedLiveCount: 20 });
    await typeText('hi');
    await pressControl('Live', 'tab');
    await pressControl('Use Compose');

    expect(getBoxText()).toBe('Text to translate: Hi');
  });
});

describe('Receive', () => {
  async function pasteText(text: string) {
    const services = await renderKeyboard();
    services.clipboard.text = text;
    await pressControl('Receive', 'tab');
    await pressControl('Paste');
    return services;
  }

  test('reads the clipboard once for each tap on Paste', async () => {
    const { clipboard } = await pasteText('Muchas gracias');

    expect(clipboard.readCount).toBe(1);
  });

  test('copies the translation and inserts nothing', async () => {
    const { clipboard, inputMethod } = await pasteText('Muchas gracias');
    await pressControl('Copy translation');

    expect([clipboard.text, inputMethod.getFieldText()]).toEqual(['[en] Muchas gracias', '']);
  });

  test('explains an empty clipboard', async () => {
    await pasteText(' \n');

    expect(screen.getByText('Nothing to paste')).toBeOnTheScreen();
  });

  test('refuses a 1 MB paste and keeps the previous text', async () => {
    const { clipboard } = await pasteText('Muchas gracias');
    clipboard.text = 'palabra '.repeat(131_072);
    await pressControl('Paste');

    expect(screen.getByText('The limit is 2,000 characters')).toBeOnTheScreen();
    expect(screen.getByTestId('received-text')).toHaveTextContent('Muchas gracias');
  });

  test('translates again after an edit', async () => {
    await pasteText('Muchas gracias');
    await pressControl('Edit the text');
    await typeText(' amigo');
    await advanceTime(400);

    expect(screen.getByText('[en] Muchas gracias amigo')).toBeOnTheScreen();
  });
});

describe('voice', () => {
  test('asks for the permission at the first tap, and does not record by itself afterwards', async () => {
    const { recognizer, inputMethod } = await renderKeyboard();
    recognizer.permission = 'undetermined';
    await pressControl('Dictate');
    await simulate(() => inputMethod.focusField());

    expect(recognizer).toMatchObject({ permission: 'granted', isListening: false });
  });

  test('offers "Insert original" before a prompt that would clear the draft', async () => {
    const { recognizer } = await renderKeyboard();
    recognizer.permission = 'undetermined';
    await typeText('hi');
    await pressControl('Dictate');

    expect(screen.getByRole('button', { name: 'Insert original' })).toBeOnTheScreen();
    expect(recognizer.permission).toBe('undetermined');
  });

  test('links to Voice settings when no recognizer is available', async () => {
    const { recognizer, inputMethod } = await renderKeyboard();
    recognizer.isAvailable = false;
    await pressControl('Dictate');
    await pressControl('Voice settings');

    expect(inputMethod.openedRoutes).toEqual(['/voice']);
  });

  test('uses only the on-device recognizer by default', async () => {
    const { recognizer } = await renderKeyboard();
    await pressControl('Dictate');

    expect(recognizer.lastOptions?.allowsOnlineRecognizer).toBe(false);
  });

  test('opens Compose from direct typing', async () => {
    await renderKeyboard({}, { fieldType: 'text' });
    await pressControl('Dictate');

    expect(screen.getByRole('tab', { name: 'Compose' })).toBeSelected();
  });

  test('stops the microphone when the keyboard hides', async () => {
    const { recognizer, inputMethod } = await renderKeyboard();
    await pressControl('Dictate');
    await simulate(() => inputMethod.hideKeyboard());

    expect(recognizer.isListening).toBe(false);
  });
});

describe('fields', () => {
  test.each(['password', 'numberPassword', 'number', 'phone', 'date'] as const)(
    'a %s field offers no translation, voice or phrases',
    async (fieldType) => {
      await renderKeyboard({}, { fieldType });

      expect(screen.queryAllByRole('tab')).toEqual([]);
      expect(screen.queryByRole('button', { name: /Dictate|Phrases/ })).toBeNull();
    },
  );

  test('a password field opens on the Latin layout', async () => {
    await renderKeyboard({ pairs: [['ru', 'en']] }, { fieldType: 'password' });

    expect(screen.getByTestId('key-q')).toBeOnTheScreen();
  });

  test('Shift on the Turkish layout types a dotted capital I', async () => {
    const { inputMethod } = await renderKeyboard(
      { pairs: [['tr', 'en']] },
      { fieldType: 'password' },
    );
    await pressKey('shift');
    await pressKey('i');

    expect(inputMethod.getFieldText()).toBe('İ');
  });

  test('the globe key switches keyboards', async () => {
    const { inputMethod } = await renderKeyboard();
    await pressKey('globe');

    expect(inputMethod.keyboardSwitchCount).toBe(1);
  });
});
