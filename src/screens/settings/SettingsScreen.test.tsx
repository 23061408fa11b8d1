import { act } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { pressControl } from '@test/support/pressControl';
import { renderHostApp } from '@test/support/renderHostApp';

test('the checklist offers a step again when the system reports it undone', async () => {
  const { services } = await renderHostApp('/settings');

  act(() => services.keyboardSetup.setStatus({ isSelected: false }));

  expect(screen.getByRole('button', { name: 'Switch' })).toBeEnabled();
});

test('shows the app version', async () => {
  const { services } = await renderHostApp('/settings');

  expect(screen.getByText(`Version ${services.device.appVersion}`)).toBeOnTheScreen();
});

test('the help has the attribution of the engine', async () => {
  await renderHostApp('/settings');

  await pressControl(/^How to use Sotto/);

  expect(screen.getByText('Powered by Google Translate')).toBeOnTheScreen();
});

test.each([
  [/^Keyboard/, '/keyboard-settings'],
  [/^Sotto Pro/, '/upgrade'],
  [/^Privacy/, '/privacy'],
  [/^Licenses/, '/licenses'],
])('%s opens %s', async (label, pathname) => {
  await renderHostApp('/settings');

  await pressControl(label);

  expect(screen).toHavePathname(pathname);
});
