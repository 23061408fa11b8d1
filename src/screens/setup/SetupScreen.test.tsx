import { screen } from 'expo-router/testing-library';

import { pressControl } from '@test/support/pressControl';
import { renderHostApp } from '@test/support/renderHostApp';

async function chooseLanguage(name: string) {
  await pressControl('Choose');
  await pressControl(new RegExp(`^${name}`), 'radio');
}

test('does not tick a step that the user left unfinished', async () => {
  const { services } = await renderHostApp('/setup', { isFreshInstall: true });
  services.keyboardSetup.isUserAccepting = false;

  await pressControl('Enable');

  expect(screen.queryByText('Done')).toBeNull();
});

test('disables Switch until the keyboard is enabled', async () => {
  await renderHostApp('/setup', { isFreshInstall: true });

  expect(screen.getByRole('button', { name: 'Switch' })).toBeDisabled();
});

test('disables Continue while a step is unfinished', async () => {
  await renderHostApp('/setup', { downloadedLanguages: [] });

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('shows a message if the system settings do not open', async () => {
  const { services } = await renderHostApp('/setup', { isFreshInstall: true });
  services.keyboardSetup.openKeyboardSettings = () => Promise.reject(new Error('No activity'));

  await pressControl('Enable');

  expect(screen.getByText(/Couldn’t open Android’s settings/)).toBeOnTheScreen();
});

test.each(['English, On this phone', 'Afrikaans', 'Albanian, Shqip'])(
  'the picker adds a native name only if it differs, as in "%s"',
  async (label) => {
    await renderHostApp('/setup', { isFreshInstall: true });

    await pressControl('Choose');

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  },
);

test('shows a download in progress', async () => {
  const { services } = await renderHostApp('/setup', { isFreshInstall: true });
  services.translator.downloadDelayMs = 60_000;

  await chooseLanguage('Arabic');

  expect(screen.getByText('Downloading…')).toBeOnTheScreen();
});

test('shows a failed download', async () => {
  const { services } = await renderHostApp('/setup', { isFreshInstall: true });
  services.translator.isFailing = true;

  await chooseLanguage('Arabic');

  expect(screen.getByText('Download failed')).toBeOnTheScreen();
});

test('asks before a download on a metered network', async () => {
  await renderHostApp('/setup', { isFreshInstall: true, networkState: 'metered' });

  await chooseLanguage('Arabic');

  expect(screen.getByText('Download on mobile data?')).toBeOnTheScreen();
});

test('explains that the built-in language needs no download', async () => {
  await renderHostApp('/setup', { isFreshInstall: true });

  await chooseLanguage('English');

  expect(screen.getByText(/English is built in/)).toBeOnTheScreen();
});

test('disables the download offline, with the reason', async () => {
  await renderHostApp('/setup', { isFreshInstall: true, networkState: 'offline' });

  expect(screen.getByRole('button', { name: 'Choose' })).toBeDisabled();
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('Finish later stores onboardingDone', async () => {
  const { services } = await renderHostApp('/', { isFreshInstall: true });

  await pressControl('Finish later');

  expect(services.storage.readDiskContent()).toContain('"onboardingDone":true');
});

test('Finish later opens Home even if the write fails', async () => {
  const { services } = await renderHostApp('/', { isFreshInstall: true });
  services.storage.isFailing = true;

  await pressControl('Finish later');

  expect(screen).toHavePathname('/');
});
