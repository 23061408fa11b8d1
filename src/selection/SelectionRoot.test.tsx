import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime } from '@test/support/advanceTime';
import { pressControl } from '@test/support/pressControl';
import { renderSelection } from '@test/support/renderSelection';

import { createFakeRuntime } from '../../dev/scenario';

jest.useFakeTimers();

const ENGLISH_SELECTION = { text: 'good morning', isEditable: true };

function openSheet(scenario = {}, selection = {}) {
  return renderSelection(createFakeRuntime(scenario), { ...ENGLISH_SELECTION, ...selection });
}

async function selectLanguage(name) {
  fireEvent.changeText(screen.getByLabelText('Search 59 languages'), name);
  await pressControl(new RegExp(`^${name}, `), 'radio');
}

describe('actions', () => {
  test('offers no Replace for read-only text', async () => {
    await openSheet({}, { isEditable: false });

    expect(screen.queryByRole('button', { name: 'Replace' })).toBeNull();
  });

  test('disables Replace while the translation is pending', async () => {
    const { translator } = await openSheet();
    translator.delayMs = 1000;

    await pressControl('Swap languages');

    expect(screen.getByRole('button', { name: 'Replace' })).toBeDisabled();
  });

  test('Replace keeps the whitespace around the selection', async () => {
    const { selectionHost } = await openSheet({}, { text: ' good morning\r\n' });

    await pressControl('Replace');

    expect(selectionHost.getSelection().text).toBe(' [es] good morning\r\n');
  });

  test('Copy writes the translation and confirms it', async () => {
    const { clipboard } = await openSheet();

    await pressControl('Copy');

    expect(clipboard.text).toBe('[es] good morning');
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });

  test('Copy reports a clipboard failure', async () => {
    const { clipboard } = await openSheet();
    clipboard.writeText = () => Promise.reject(new Error('Clipboard unavailable'));

    await pressControl('Copy');

    expect(screen.getByText('Couldn’t copy')).toBeOnTheScreen();
  });

  test('Back closes the picker before the sheet', async () => {
    const { selectionHost } = await openSheet();
    await pressControl('Translate to Spanish');

    act(() => selectionHost.pressBack());
    expect(screen.getByText('[es] good morning')).toBeOnTheScreen();
    expect(selectionHost.store.getState().isSheetOpen).toBe(true);

    act(() => selectionHost.pressBack());
    expect(selectionHost.store.getState().isSheetOpen).toBe(false);
  });

  test('announces the translation', async () => {
    await openSheet({}, { text: 'thank you' });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Translation: [es] thank you',
    );
  });
});

describe('languages', () => {
  test.each([
    ['good morning', false, '[es] good morning'],
    ['buenos días', true, '[en] buenos días'],
    ['zzz', true, '[es] zzz'],
    ['zzz', false, '[en] zzz'],
  ])('translates %j with isEditable %s as %j', async (text, isEditable, expected) => {
    await openSheet({}, { text, isEditable });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('Swap overrides the identified direction', async () => {
    await openSheet({}, { text: 'buenos días' });

    await pressControl('Swap languages');

    expect(screen.getByText('[es] buenos días')).toBeOnTheScreen();
  });

  test('Swap uses the identified language of an auto source', async () => {
    await openSheet({ pairs: [['auto', 'es']] });

    await pressControl('Swap languages');

    expect(screen.getByText('[en] good morning')).toBeOnTheScreen();
  });

  test('a chosen language leaves the saved pairs unchanged', async () => {
    const runtime = createFakeRuntime({ downloadedLanguages: ['es', 'fr'] });
    await renderSelection(runtime, ENGLISH_SELECTION);

    await pressControl('Translate to Spanish');
    await selectLanguage('French');

    expect(screen.getByText('[fr] good morning')).toBeOnTheScreen();
    expect(runtime.stores.pairs.getState()).toMatchObject([{ targetLang: 'es' }]);
  });

  test('choosing the language of the other side swaps the pair', async () => {
    await openSheet();

    await pressControl('Translate to Spanish');
    await selectLanguage('English');

    expect(screen.getByRole('button', { name: 'Translate from Spanish' })).toBeOnTheScreen();
  });

  test('translates with another saved pair', async () => {
    const pairs = [
      ['en', 'es'],
      ['fr', 'en'],
    ];
    await openSheet({ pairs, purchaseState: 'active', downloadedLanguages: ['es', 'fr'] });

    await pressControl('Translate to Spanish');
    await pressControl('French to English', 'radio');

    expect(screen.getByText('[fr] good morning')).toBeOnTheScreen();
  });

  test('asks for the source of undetermined text', async () => {
    await openSheet({ pairs: [['auto', 'en']] }, { text: 'hola' });
    expect(screen.getByText('Sotto couldn’t recognize it')).toBeOnTheScreen();

    await selectLanguage('Spanish');

    expect(screen.getByText('[en] hola')).toBeOnTheScreen();
  });

  test('gives the reason for an unsupported language in the source picker', async () => {
    const runtime = createFakeRuntime({ pairs: [['auto', 'en']] });
    runtime.services.translator.detection = { languageCode: 'ne', confidence: 0.9 };

    await renderSelection(runtime, { text: 'सुप्रभात', isEditable: false });

    expect(screen.getByRole('heading', { name: 'Translate from' })).toBeOnTheScreen();
    expect(screen.getByText('It looks like an unsupported one')).toBeOnTheScreen();
  });

  test('disables Swap while no language is identified', async () => {
    await openSheet({ pairs: [['auto', 'en']] }, { text: 'hola' });

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Swap languages' })).toBeDisabled();
  });

  test('asks for another target if the chosen source equals the target', async () => {
    await openSheet({ pairs: [['auto', 'en']] });

    await selectLanguage('English');
    await selectLanguage('Spanish');

    expect(screen.getByText('[es] good morning')).toBeOnTheScreen();
  });

  test('asks for a language on a fresh install', async () => {
    await openSheet({ isFreshInstall: true });

    await pressControl('Choose language');
    await selectLanguage('German');
    await pressControl('Download');

    expect(screen.getByText('[de] good morning')).toBeOnTheScreen();
  });
});

describe('missing model', () => {
  test('translates after the download', async () => {
    await openSheet({ downloadedLanguages: [] });
    expect(screen.getByText('Spanish · about 30 MB')).toBeOnTheScreen();

    await pressControl('Download');

    expect(screen.getByText('[es] good morning')).toBeOnTheScreen();
  });

  test('names both missing models with their total size', async () => {
    await openSheet({ pairs: [['fr', 'de']] });

    expect(screen.getByText('French and German · about 60 MB')).toBeOnTheScreen();
  });

  test('asks before a download on mobile data', async () => {
    const { translator } = await openSheet({ downloadedLanguages: [], networkState: 'metered' });

    await pressControl('Download');
    expect(screen.getByText('Download on mobile data?')).toBeOnTheScreen();
    expect(translator.downloadedLanguages.has('es')).toBe(false);

    await pressControl('Download');
    expect(screen.getByText('[es] good morning')).toBeOnTheScreen();
  });

  test('disables Download while offline', async () => {
    await openSheet({ downloadedLanguages: [], networkState: 'offline' });

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
  });

  test('offers Retry after a failed download', async () => {
    const { translator } = await openSheet({ downloadedLanguages: [] });
    translator.isFailing = true;
    await pressControl('Download');
    translator.isFailing = false;

    await pressControl('Retry');

    expect(screen.getByText('[es] good morning')).toBeOnTheScreen();
  });

  test('downloads a model that disappeared while the sheet was open', async () => {
    const { translator } = await openSheet();
    translator.downloadedLanguages.delete('es');
    await pressControl('Swap languages');

    await pressControl('Download');

    expect(screen.getByText('[en] good morning')).toBeOnTheScreen();
  });
});

describe('bad input', () => {
  test.each(['', ' \r\n'])('explains that the share %j has no text', async (text) => {
    await openSheet({}, { text });

    expect(screen.getByText('No text to translate')).toBeOnTheScreen();
  });

  test('refuses a 1 MB share without rendering or translating it', async () => {
    const { translator } = await openSheet({}, { text: 'word '.repeat(200_000) });

    expect(screen.getByText(/up to 2,000 characters/)).toBeOnTheScreen();
    expect(screen.queryByText(/word word/)).toBeNull();
    expect(translator.translatedTexts).toEqual([]);
  });

  test('offers Retry after an engine failure', async () => {
    const runtime = createFakeRuntime();
    runtime.services.translator.isFailing = true;
    await renderSelection(runtime, ENGLISH_SELECTION);
    runtime.services.translator.isFailing = false;

    await pressControl('Retry');

    expect(screen.getByText('[es] good morning')).toBeOnTheScreen();
  });

  test('ignores a result that arrives after the languages changed', async () => {
    const runtime = createFakeRuntime();
    runtime.services.translator.delayMs = 1000;
    await renderSelection(runtime, ENGLISH_SELECTION);
    runtime.services.translator.delayMs = 0;

    await pressControl('Swap languages');
    await advanceTime(1000);

    expect(screen.getByText('[en] good morning')).toBeOnTheScreen();
  });

  test('shows a warning beside a result whose digits changed', async () => {
    const runtime = createFakeRuntime();
    runtime.services.translator.transformText = () => 'Son 283,8 €';

    await renderSelection(runtime, { text: 'It is 283,82 €', isEditable: true });

    expect(screen.getByText('Check the numbers: they changed')).toBeOnTheScreen();
  });
});
