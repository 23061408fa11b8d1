import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createRuntime } from '@/contexts/createRuntime';
import { advanceTime } from '@test/support/advanceTime';
import { pressControl } from '@test/support/pressControl';
import { renderHostApp } from '@test/support/renderHostApp';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';

function searchLanguages(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search 59 languages'), query);
}

test('a running download is shown in its row', async () => {
  const { services } = await renderHostApp('/models');
  services.translator.downloadDelayMs = 1000;

  await pressControl('Download Arabic');

  expect(screen.getByText('Downloading…')).toBeOnTheScreen();
});

test('a finished download adds to the total size', async () => {
  await renderHostApp('/models');

  await pressControl('Download Arabic');

  expect(screen.getByText('On this phone · about 60 MB')).toBeOnTheScreen();
});

test('English is built in and cannot be deleted', async () => {
  await renderHostApp('/models');

  expect(screen.getByText('Built in')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Delete English')).toBeNull();
});

test('a download during which the network drops fails, and Retry completes it', async () => {
  const { services } = await renderHostApp('/models');
  services.translator.downloadDelayMs = 60_000;
  await pressControl('Download Arabic');

  act(() => services.network.setState('offline'));
  expect(screen.getByText('Connection lost')).toBeOnTheScreen();
  services.translator.downloadDelayMs = 0;
  act(() => services.network.setState('unmetered'));
  await pressControl('Retry Arabic');

  expect(screen.getByLabelText('Delete Arabic')).toBeOnTheScreen();
});

test('offline, Download is disabled with a note', async () => {
  await renderHostApp('/models', { networkState: 'offline' });

  expect(screen.getByLabelText('Download Arabic')).toBeDisabled();
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

describe('on a metered network', () => {
  test.each([
    ['Download', true],
    ['Not now', false],
  ])('the answer %s decides the download', async (answer, isDownloaded) => {
    const { services } = await renderHostApp('/models', { networkState: 'metered' });

    await pressControl('Download Arabic');
    await pressControl(answer);

    expect(services.translator.downloadedLanguages.has('ar')).toBe(isDownloaded);
  });

  test('the question disables Download when the network drops', async () => {
    const { services } = await renderHostApp('/models', { networkState: 'metered' });
    await pressControl('Download Arabic');

    await act(async () => services.network.setState('offline'));

    expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
  });

  test('there is no question with "Wi-Fi only" off', async () => {
    const { services } = await renderHostApp('/models', { networkState: 'metered' });

    await pressControl(/Wi-Fi only/, 'switch');
    await pressControl('Download Arabic');

    expect(services.translator.downloadedLanguages).toContain('ar');
  });
});

test('deleting a model that a pair uses asks first', async () => {
  const { services } = await renderHostApp('/models');

  await pressControl('Delete Spanish');
  expect(services.translator.downloadedLanguages).toContain('es');
  await pressControl('Delete');

  expect(services.translator.downloadedLanguages).not.toContain('es');
});

test('deleting an unused model offers Undo', async () => {
  const { services } = await renderHostApp('/models', { downloadedLanguages: ['de'] });

  await pressControl('Delete German');
  expect(services.translator.downloadedLanguages).not.toContain('de');
  await pressControl('Undo');

  expect(services.translator.downloadedLanguages).toContain('de');
});

test('deleting an unused model offline asks first', async () => {
  await renderHostApp('/models', { downloadedLanguages: ['de'], networkState: 'offline' });

  await pressControl('Delete German');

  expect(screen.getByText('You’ll need a connection to download it again.')).toBeOnTheScreen();
});

test('a failed deletion shows a message', async () => {
  const { services } = await renderHostApp('/models', { downloadedLanguages: ['de'] });
  jest.spyOn(services.translator, 'remove').mockRejectedValue(new Error('locked'));

  await pressControl('Delete German');

  expect(screen.getByText(/Couldn’t delete German/)).toBeOnTheScreen();
});

test('search finds a language by its native name', async () => {
  await renderHostApp('/models');

  searchLanguages('tieng viet');

  expect(screen.getByLabelText('Download Vietnamese')).toBeOnTheScreen();
});

test('a search without a match says so', async () => {
  await renderHostApp('/models');

  searchLanguages('klingon');

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

test('the languages of a link come first, even after a search', async () => {
  await renderHostApp('/models');
  searchLanguages('klingon');

  act(() => router.navigate('/models?language=vi,uk'));
  await advanceTime();

  const downloadButtons = screen.getAllByLabelText(/^Download /).slice(0, 2);
  expect(downloadButtons.map((button) => button.props.accessibilityLabel)).toEqual([
    'Download Ukrainian',
    'Download Vietnamese',
  ]);
});

describe('until the engine lists its models', () => {
  async function renderWithList(getDownloadedLanguages: () => Promise<never>) {
    const services = createFakeServices();
    const listSpy = jest
      .spyOn(services.translator, 'getDownloadedLanguages')
      .mockImplementation(getDownloadedLanguages);
    await renderHostApp('/models', { ...createRuntime(services), services });
    return listSpy;
  }

  test('a spinner replaces the list', async () => {
    await renderWithList(() => new Promise(() => undefined));

    expect(screen.getByLabelText('Loading…')).toBeOnTheScreen();
  });

  test('a failure offers to try again', async () => {
    const listSpy = await renderWithList(() => Promise.reject(new Error('unavailable')));
    listSpy.mockRestore();

    await pressControl('Try again');

    expect(screen.getByLabelText('Download Arabic')).toBeOnTheScreen();
  });
});
