import { screen } from 'expo-router/testing-library';

import { selectKeyboardTheme } from '@/contexts/runtimeSelectors';
import { pressControl } from '@test/support/pressControl';
import { renderHostApp } from '@test/support/renderHostApp';

const LAPSED_PRO = { purchaseState: 'expired', settings: { themeId: 'aurora' } } as const;

test('applies a theme to the keyboard for Pro', async () => {
  const runtime = await renderHostApp('/themes', { purchaseState: 'active' });

  await pressControl('Sunset', 'radio');

  expect(selectKeyboardTheme(runtime).id).toBe('sunset');
});

test('a locked theme opens Upgrade without being stored', async () => {
  const { stores } = await renderHostApp('/themes');

  await pressControl('Sunset, needs Pro', 'radio');

  expect(screen).toHavePathname('/upgrade');
  expect(stores.settings.getState().themeId).toBe('midnight');
});

test('selects the default theme while Pro has lapsed', async () => {
  await renderHostApp('/themes', LAPSED_PRO);

  expect(screen.getByRole('radio', { name: 'Midnight' })).toBeChecked();
});

test('keeps the stored Pro theme when the fallback theme is pressed', async () => {
  const { stores } = await renderHostApp('/themes', LAPSED_PRO);

  await pressControl('Midnight', 'radio');

  expect(stores.settings.getState().themeId).toBe('aurora');
});

test('shows a message if the write fails', async () => {
  const { services } = await renderHostApp('/themes', { purchaseState: 'active' });
  services.storage.isFailing = true;

  await pressControl('Sunset', 'radio');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
});
