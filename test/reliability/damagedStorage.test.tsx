import { screen } from '@testing-library/react-native';

import { createRuntime } from '@/contexts/createRuntime';

import { createFakeRuntime } from '../../dev/scenario';
import { pressControl } from '../support/pressControl';
import { renderHostApp } from '../support/renderHostApp';
import { pressKey, renderKeyboard, typeText } from '../support/renderKeyboard';
import { renderSelection } from '../support/renderSelection';

/** Starts a new process on the files of a phone in use, after `damageStorage` has changed them. */
function restartRuntime(damageStorage) {
  const { services, stores } = createFakeRuntime({ phrases: [{ text: 'Hello', category: '' }] });
  stores.phraseTranslations.saveRecords([
    { phraseId: 'phrase-0', targetLang: 'es', text: 'Hola', sourceHash: 'hash' },
  ]);
  damageStorage(services.storage);
  return { ...createRuntime(services), services };
}

function overwriteEveryValue(corruptValue: string) {
  return ({ files }) => {
    for (const { entries } of files.values()) {
      for (const key of entries.keys()) entries.set(key, corruptValue);
    }
  };
}

jest.useFakeTimers();

describe.each([
  ['truncated JSON in every store', overwriteEveryValue('{"id":')],
  ['null in every store', overwriteEveryValue('null')],
  [
    'wrongly typed fields in every store',
    overwriteEveryValue('{"id":7,"state":[],"usedCount":"x","themeId":{},"layoutByLang":3}'),
  ],
  ['a storage whose writes fail', (storage) => Object.assign(storage, { isFailing: true })],
])('with %s', (_name, damageStorage) => {
  test('the keyboard translates in Live and inserts', async () => {
    const { inputMethod } = await renderKeyboard(restartRuntime(damageStorage));
    await pressControl('Live', 'tab');
    await typeText('hi');
    await pressKey('action');

    expect(inputMethod.getFieldText()).toBe('[es] Hi');
  });

  test('the keyboard opens every panel and direct typing', async () => {
    const { crashReporter } = await renderKeyboard(restartRuntime(damageStorage));
    for (const name of ['Emoji', 'Phrases', /^Languages:/]) await pressControl(name);
    await pressControl('Compose', 'tab');
    await pressControl('Compose', 'tab');

    expect(crashReporter.errors).toEqual([]);
  });

  test('the Selection sheet translates', async () => {
    await renderSelection(restartRuntime(damageStorage), { text: 'see you', isEditable: true });

    expect(screen.getByText('[es] see you')).toBeOnTheScreen();
  });

  test.each(['/', '/pairs', '/phrases', '/themes', '/upgrade'])(
    'the host app starts at %s',
    async (route) => {
      const { services } = await renderHostApp(route, restartRuntime(damageStorage));

      expect(screen.getAllByRole('button')).not.toEqual([]);
      expect(services.crashReporter.errors).toEqual([]);
    },
  );
});
