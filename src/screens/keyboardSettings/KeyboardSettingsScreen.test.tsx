import { screen } from 'expo-router/testing-library';

import { DEFAULT_SETTINGS } from '@/persistence/settingsSchema';
import { pressControl } from '@test/support/pressControl';
import { renderHostApp } from '@test/support/renderHostApp';

test.each([
  ['Auto-capitalization', 'hasAutoCapitalization'],
  ['Suggestions', 'hasSuggestions'],
  ['Autocorrect', 'hasAutocorrect'],
  ['Back-translation', 'hasBackTranslation'],
  ['Haptics', 'hasHaptics'],
  ['Key previews', 'hasKeyPreviews'],
  ['Number row', 'hasNumberRow'],
] as const)('"%s" toggles %s', async (title, key) => {
  const { stores } = await renderHostApp('/keyboard-settings');

  await pressControl(new RegExp(`^${title}`), 'switch');

  expect(stores.settings.getState()[key]).toBe(!DEFAULT_SETTINGS[key]);
});

test('saves the keyboard height', async () => {
  const { stores } = await renderHostApp('/keyboard-settings');

  await pressControl('Tall', 'radio');

  expect(stores.settings.getState().keyboardSize).toBe('tall');
});

test('saves a layout without changing those of other languages', async () => {
  const { stores } = await renderHostApp('/keyboard-settings', {
    settings: { layoutByLang: { fr: 'qwerty' } },
  });
  await pressControl('English, QWERTY');

  await pressControl('Dvorak', 'radio');

  expect(stores.settings.getState().layoutByLang).toEqual({ fr: 'qwerty', en: 'dvorak' });
});

test('lists unused languages only on request', async () => {
  await renderHostApp('/keyboard-settings');
  expect(screen.queryByText('French')).toBeNull();

  await pressControl('Show other languages');

  expect(screen.getByText('French')).toBeOnTheScreen();
});

test('omits a language that has one layout', async () => {
  await renderHostApp('/keyboard-settings', { pairs: [['ko', 'en']] });

  expect(screen.queryByText('Korean')).toBeNull();
});

test('shows a message if the write fails', async () => {
  const { services } = await renderHostApp('/keyboard-settings');
  services.storage.isFailing = true;

  await pressControl(/^Haptics/, 'switch');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
});
