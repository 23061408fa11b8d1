import { act, fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { pressControl, waitForSheet } from '@test/support/pressControl';
import { renderHostApp } from '@test/support/renderHostApp';

describe('active pair', () => {
  test('Swap edits the saved pair', async () => {
    const { stores } = await renderHostApp('/');

    await pressControl('Swap languages');

    expect(stores.pairs.getState()).toMatchObject([
      { id: 'pair-0', sourceLang: 'es', targetLang: 'en' },
    ]);
  });

  test('Swap refuses a duplicate with a message', async () => {
    await renderHostApp('/', {
      purchaseState: 'active',
      pairs: [
        ['en', 'es'],
        ['es', 'en'],
      ],
    });

    await pressControl('Swap languages');

    expect(screen.getByText('Spanish → English is already saved.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Active pair, English to Spanish')).toBeOnTheScreen();
  });

  test('Swap is disabled for Auto-detect', async () => {
    await renderHostApp('/', { pairs: [['auto', 'es']] });

    expect(screen.getByRole('button', { name: 'Swap languages' })).toBeDisabled();
  });

  test('Swap shows a message if the write fails', async () => {
    const { services } = await renderHostApp('/');
    services.storage.isFailing = true;

    await pressControl('Swap languages');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  });

  test('the empty state opens the pair form', async () => {
    await renderHostApp('/', { pairs: [] });

    await pressControl('Add a pair');
    await waitForSheet();

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});

describe('Live quota', () => {
  test('shows the remaining count', async () => {
    await renderHostApp('/', { usedLiveCount: 3 });

    expect(screen.getByText('17 of 20')).toBeOnTheScreen();
  });

  test('resets on the next day', async () => {
    const { services } = await renderHostApp('/', { usedLiveCount: 20 });

    await act(async () => services.clock.advanceDays(1));

    expect(screen.getByText('20 of 20')).toBeOnTheScreen();
  });

  test('is unlimited beside the Pro badge', async () => {
    await renderHostApp('/', { purchaseState: 'active' });

    expect(screen.getByText('Unlimited')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pro' })).toBeOnTheScreen();
  });
});

describe('notices', () => {
  test.each([
    [{ isEnabled: false }, 'Sotto is turned off', 'Enable'],
    [{ isSelected: false }, 'Sotto isn’t your keyboard', 'Switch'],
  ])('status %j shows "%s" until the user presses %s', async (status, title, actionLabel) => {
    const { services } = await renderHostApp('/');

    act(() => services.keyboardSetup.setStatus(status));
    expect(screen.getByText(title)).toBeOnTheScreen();

    await pressControl(actionLabel);
    expect(screen.queryByText(title)).toBeNull();
  });

  test('asks to connect after 7 days offline', async () => {
    const { services } = await renderHostApp('/', {
      purchaseState: 'active',
      networkState: 'offline',
    });

    await act(async () => services.clock.advanceDays(8));

    expect(screen.getByText('Connect to verify Pro')).toBeOnTheScreen();
  });

  test('links the missing models to their download', async () => {
    await renderHostApp('/', { pairs: [['fr', 'de']] });

    await pressControl('Download');

    expect(screen).toHavePathname('/models');
    expect(screen).toHaveSearchParams({ language: 'fr,de' });
  });

  test('without a pair, names the missing model of the phone’s language', async () => {
    await renderHostApp('/', { pairs: [], languageTag: 'pl-PL' });

    expect(screen.getByText('Polish · about 30 MB')).toBeOnTheScreen();
  });

  test('shows a download in progress in place of the missing model', async () => {
    const { services, modelManager } = await renderHostApp('/', { downloadedLanguages: [] });
    services.translator.downloadDelayMs = 60_000;

    act(() => modelManager.startDownload('es'));

    expect(screen.getByText('Downloading model…')).toBeOnTheScreen();
  });
});

describe('test field', () => {
  function getTestField() {
    return screen.getByLabelText('Try the keyboard here');
  }

  test('is a message field without autofill', async () => {
    await renderHostApp('/');

    expect(getTestField().props).toMatchObject({
      enterKeyHint: 'send',
      importantForAutofill: 'no',
    });
  });

  test('is cleared when Home loses focus', async () => {
    await renderHostApp('/');
    fireEvent.changeText(getTestField(), 'private note');

    await pressControl(/^Themes/);
    await pressControl('Back');

    expect(getTestField()).toHaveDisplayValue('');
  });

  test('never stores its text', async () => {
    const { services } = await renderHostApp('/');

    fireEvent.changeText(getTestField(), 'private note');
    await pressControl('Swap languages');

    expect(services.storage.writeHistory.join()).not.toContain('private note');
  });
});

test.each([
  ['Pairs, 1 saved', '/pairs'],
  ['Models, 2 on phone', '/models'],
  ['Phrases, 0 saved', '/phrases'],
  ['Themes, Midnight', '/themes'],
  ['Voice, Up to 15 s', '/voice'],
  ['Privacy, On device', '/privacy'],
  ['Upgrade', '/upgrade'],
])('"%s" opens %s', async (label, pathname) => {
  await renderHostApp('/');

  await pressControl(label);

  expect(screen).toHavePathname(pathname);
});
