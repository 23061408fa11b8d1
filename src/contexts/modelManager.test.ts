import { MODEL_DOWNLOAD_TIMEOUT_MS } from '@/constants/limits';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createModelManager } from './modelManager';

const DOWNLOAD_DURATION_MS = 1000;

function createManager() {
  const services = createFakeServices();
  services.translator.downloadDelayMs = DOWNLOAD_DURATION_MS;
  const manager = createModelManager(services);
  return { ...services, manager, getSpanish: () => manager.getState().models.es };
}

beforeEach(() => jest.useFakeTimers());

test('refreshModels adopts the models that the engine has', async () => {
  const { manager, translator, getSpanish } = createManager();
  translator.downloadedLanguages.add('es');

  await manager.refreshModels();

  expect([manager.getState().status, getSpanish().state]).toEqual(['ready', 'downloaded']);
});

test('refreshModels notices a model that the engine has lost', async () => {
  const { manager, translator, getSpanish } = createManager();
  translator.downloadedLanguages.add('es');
  await manager.refreshModels();
  translator.downloadedLanguages.delete('es');

  await manager.refreshModels();

  expect(getSpanish().state).toBe('notDownloaded');
});

test('refreshModels fails the status if the engine cannot list its models', async () => {
  const { manager, translator } = createManager();
  jest.spyOn(translator, 'getDownloadedLanguages').mockRejectedValue(new Error('unavailable'));

  await manager.refreshModels();

  expect(manager.getState().status).toBe('failed');
});

test('refreshModels keeps a running download', async () => {
  const { manager, getSpanish } = createManager();
  manager.startDownload('es');

  await manager.refreshModels();

  expect(getSpanish().state).toBe('downloading');
});

test('a list requested before a download finished does not undo it', async () => {
  const { manager, translator, getSpanish } = createManager();
  jest
    .spyOn(translator, 'getDownloadedLanguages')
    .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 2 * DOWNLOAD_DURATION_MS, [])));
  manager.startDownload('es');
  void manager.refreshModels();

  await jest.runAllTimersAsync();

  expect(getSpanish().state).toBe('downloaded');
});

test('a second request during a download does not reach the engine', () => {
  const { manager, translator } = createManager();
  const download = jest.spyOn(translator, 'download');

  manager.startDownload('es');
  manager.startDownload('es');

  expect(download).toHaveBeenCalledTimes(1);
});

test('a download that the engine rejects fails', async () => {
  const { manager, translator, getSpanish } = createManager();
  translator.isFailing = true;

  manager.startDownload('es');
  await jest.runAllTimersAsync();

  expect(getSpanish()).toMatchObject({ state: 'failed', lastError: 'downloadFailed' });
});

test('a download fails when the network drops', () => {
  const { manager, network, getSpanish } = createManager();
  manager.startDownload('es');

  network.setState('offline');

  expect(getSpanish()).toMatchObject({ state: 'failed', lastError: 'connectionLost' });
});

test('a download fails at the timeout', async () => {
  const { manager, translator, getSpanish } = createManager();
  translator.downloadDelayMs = 2 * MODEL_DOWNLOAD_TIMEOUT_MS;
  manager.startDownload('es');

  await jest.advanceTimersByTimeAsync(MODEL_DOWNLOAD_TIMEOUT_MS);

  expect(getSpanish()).toMatchObject({ state: 'failed', lastError: 'timeout' });
});

test('a download that the engine finishes after the timeout counts', async () => {
  const { manager, translator, getSpanish } = createManager();
  translator.downloadDelayMs = 2 * MODEL_DOWNLOAD_TIMEOUT_MS;
  manager.startDownload('es');

  await jest.runAllTimersAsync();

  expect(getSpanish()).toMatchObject({ state: 'downloaded', lastError: null });
});

test('the late rejection of an abandoned attempt does not fail its retry', async () => {
  const { manager, translator, network, getSpanish } = createManager();
  translator.isFailing = true;
  manager.startDownload('es');
  network.setState('offline');
  translator.downloadDelayMs = 2 * DOWNLOAD_DURATION_MS;
  manager.startDownload('es');

  await jest.advanceTimersByTimeAsync(DOWNLOAD_DURATION_MS);

  expect(getSpanish().state).toBe('downloading');
});
