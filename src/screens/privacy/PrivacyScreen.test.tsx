import { screen } from 'expo-router/testing-library';

import { DEFAULT_SETTINGS } from '@/persistence/settingsSchema';
import { pressControl } from '@test/support/pressControl';
import { renderHostApp } from '@test/support/renderHostApp';

async function openClearSheet() {
  const runtime = await renderHostApp('/privacy', {
    purchaseState: 'active',
    usedLiveCount: 4,
    phrases: [{ text: 'On my way', category: 'Travel' }],
    settings: { themeId: 'ocean', hasNumberRow: true, allowsOnlineRecognizer: true },
  });
  runtime.stores.phraseTranslations.saveRecords([
    { phraseId: 'phrase-0', targetLang: 'es', text: 'Voy en camino', sourceHash: 'hash' },
  ]);
  await pressControl('Clear phrase cache and settings');
  return runtime;
}

test('Clear erases the phrase translations from the disk', async () => {
  const { services } = await openClearSheet();

  await pressControl('Clear');

  expect(services.storage.readDiskContent()).not.toContain('Voy en camino');
});

test('Clear resets every setting except onboardingDone', async () => {
  const { stores } = await openClearSheet();

  await pressControl('Clear');

  expect(stores.settings.getState()).toEqual({ ...DEFAULT_SETTINGS, onboardingDone: true });
});

test('Clear keeps the phrases, pairs, models, entitlement and quota', async () => {
  const { stores, modelManager } = await openClearSheet();
  const keptStores = [
    stores.phrases,
    stores.pairs,
    stores.entitlement,
    stores.liveQuota,
    modelManager,
  ];
  const expectedStates = keptStores.map((store) => store.getState());

  await pressControl('Clear');

  expect(keptStores.map((store) => store.getState())).toEqual(expectedStates);
});

test('Cancel clears nothing', async () => {
  const { stores } = await openClearSheet();

  await pressControl('Cancel');

  expect(stores.phraseTranslations.getState()).toHaveLength(1);
  expect(stores.settings.getState().themeId).toBe('ocean');
});

test('shows a message if the write fails', async () => {
  const { services } = await openClearSheet();
  services.storage.isFailing = true;

  await pressControl('Clear');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
});

test('discloses that the online recognizer is allowed', async () => {
  await renderHostApp('/privacy', { settings: { allowsOnlineRecognizer: true } });

  expect(screen.getByText('Online voice recognition: on')).toBeOnTheScreen();
});
