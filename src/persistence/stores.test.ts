import { FakeStorage } from '../../dev/fakes/fakeStorage';
import formatVersion1 from './fixtures/formatVersion1.json';
import { DEFAULT_SETTINGS } from './settingsSchema';
import { createStores, STORAGE_FORMAT_VERSION } from './stores';

const CORRUPT_VALUES = ['', '{"id":', 'null', '42', '"text"', '[]', '\u0000\uFFFD'];
const VALUE_STORES = ['settings', 'entitlement', 'liveQuota'] as const;
const COLLECTIONS = [
  ['pairs', 'pairs-a'],
  ['phrases', 'phrases-b'],
  ['phraseTranslations', 'phraseTranslations-a'],
] as const;

function loadFixture() {
  const storage = new FakeStorage();
  for (const [instanceId, entries] of Object.entries(formatVersion1)) {
    const instance = storage.openInstance(instanceId);
    Object.entries(entries).forEach(([key, value]) => instance.setString(key, value));
  }
  return storage;
}

function readStates(storage: FakeStorage) {
  const stores = Object.entries(createStores(storage));
  return Object.fromEntries(stores.map(([name, store]) => [name, store.getState()]));
}

function changeFields(storage: FakeStorage, instanceId: string, key: string, fields: object) {
  const instance = storage.openInstance(instanceId);
  instance.setString(key, JSON.stringify({ ...JSON.parse(instance.getString(key)!), ...fields }));
}

const fixtureStates = readStates(loadFixture());

describe('format version 1', () => {
  test.each(VALUE_STORES)('opens every field of %s', (name) => {
    expect(fixtureStates[name]).toMatchObject(JSON.parse(formatVersion1.app[name]));
  });

  test.each(COLLECTIONS)('opens every record of %s', (name, instanceId) => {
    const records = Object.entries(formatVersion1[instanceId])
      .filter(([key]) => key !== '#revision')
      .map(([, json]) => JSON.parse(json));

    expect(fixtureStates[name]).toEqual(records);
  });

  test('a fresh install records the format version', () => {
    const storage = new FakeStorage();

    createStores(storage);

    expect(JSON.parse(storage.openInstance('app').getString('format')!)).toEqual({
      version: STORAGE_FORMAT_VERSION,
    });
  });
});

describe.each(CORRUPT_VALUES)('the corrupt value %j', (corruptValue) => {
  test.each(VALUE_STORES)('resets only %s', (name) => {
    const storage = loadFixture();
    storage.openInstance('app').setString(name, corruptValue);

    expect(readStates(storage)).toEqual({
      ...fixtureStates,
      [name]: readStates(new FakeStorage())[name],
    });
  });

  test.each(COLLECTIONS)('is skipped in %s', (_, instanceId) => {
    const storage = loadFixture();
    storage.openInstance(instanceId).setString('damaged', corruptValue);

    expect(readStates(storage)).toEqual(fixtureStates);
  });

  test.each(COLLECTIONS)('as the revision of %s loses no record', (_, instanceId) => {
    const storage = loadFixture();
    storage.openInstance(instanceId).setString('#revision', corruptValue);

    expect(readStates(storage)).toEqual(fixtureStates);
  });

  test('as the format version loses no record', () => {
    const storage = loadFixture();
    storage.openInstance('app').setString('format', corruptValue);

    expect(readStates(storage)).toEqual(fixtureStates);
  });
});

describe('a wrongly typed field', () => {
  test('of the settings takes its default and keeps the other settings', () => {
    const storage = loadFixture();
    changeFields(storage, 'app', 'settings', { voiceMaxSeconds: 300, themeId: 7 });

    expect(readStates(storage).settings).toEqual({
      ...fixtureStates.settings,
      voiceMaxSeconds: DEFAULT_SETTINGS.voiceMaxSeconds,
      themeId: DEFAULT_SETTINGS.themeId,
    });
  });

  test('of a phrase keeps its text', () => {
    const storage = loadFixture();
    changeFields(storage, 'phrases-b', 'phrase-b', { position: 'x', category: 1, createdAt: 1 });

    expect(readStates(storage).phrases[1].text).toBe(fixtureStates.phrases[1].text);
  });

  test.each([{ targetLang: 'xx' }, { targetLang: 'en' }, { sourceLang: null }])(
    'drops only the pair with %j',
    (fields) => {
      const storage = loadFixture();
      changeFields(storage, 'pairs-a', 'pair-a', fields);

      expect(readStates(storage).pairs).toEqual([fixtureStates.pairs[1]]);
    },
  );
});

test('a negative revision loses no record', () => {
  const storage = loadFixture();
  storage.openInstance('phrases-b').setString('#revision', '-4');

  expect(readStates(storage)).toEqual(fixtureStates);
});

describe('on a full disk', () => {
  function openFullDisk() {
    const storage = loadFixture();
    storage.isFailing = true;
    return createStores(storage);
  }

  test('a fresh install starts', () => {
    const storage = new FakeStorage();
    storage.isFailing = true;

    expect(readStates(storage).settings).toEqual(DEFAULT_SETTINGS);
  });

  test('saveChanges throws and keeps the state', () => {
    const { settings } = openFullDisk();

    expect(() => settings.saveChanges({ themeId: 'paper' })).toThrow();
    expect(settings.getState()).toEqual(fixtureStates.settings);
  });

  test('applyChanges keeps the change in memory', () => {
    const { liveQuota } = openFullDisk();

    liveQuota.applyChanges({ usedCount: 8 });

    expect(liveQuota.getState().usedCount).toBe(8);
  });

  test.each(['saveRecords', 'replaceRecords'] as const)('%s throws and keeps the state', (name) => {
    const { phrases } = openFullDisk();

    expect(() => phrases[name]([{ ...fixtureStates.phrases[0], text: 'Hello' }])).toThrow();
    expect(phrases.getState()).toEqual(fixtureStates.phrases);
  });
});
