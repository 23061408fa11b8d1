import type { KeyValueStorage } from '@/services/storage/keyValueStorage';
import { createPhrase } from '@test/support/createPhrase';

import { FakeStorage } from '../../dev/fakes/fakeStorage';
import { deletePhrase, updatePhrase } from './phraseWrites';
import { createStores, type Stores } from './stores';

const PHRASES = ['First', 'Secret', 'Third', 'Fourth'].map((text, index) =>
  createPhrase(text, index),
);
const [, SECRET_PHRASE] = PHRASES;

function createSeededStorage(previousReplacementCount = 0) {
  const storage = new FakeStorage();
  const { phrases, phraseTranslations } = createStores(storage);
  phrases.saveRecords(PHRASES);
  for (const targetLang of ['es', 'fr'] as const) {
    phraseTranslations.saveRecords(
      PHRASES.map(({ id, text }) => ({
        phraseId: id,
        targetLang,
        text: `[${targetLang}] ${text}`,
        sourceHash: 'hash',
      })),
    );
  }
  for (let count = 0; count < previousReplacementCount; count += 1) phrases.replaceRecords(PHRASES);
  return storage;
}

function readTexts(storage: FakeStorage) {
  return createStores(storage)
    .phrases.getState()
    .map((phrase) => phrase.text);
}

/** Returns false if the process ended after `writeLimit` writes and deletions, before `write` did. */
function runUntilCrash(disk: FakeStorage, writeLimit: number, write: (stores: Stores) => void) {
  let remainingCount = Infinity;
  function countWrite() {
    remainingCount -= 1;
    if (remainingCount < 0) throw new Error(`The process ended after ${writeLimit} writes`);
  }
  const storage: KeyValueStorage = {
    openInstance(instanceId) {
      const instance = disk.openInstance(instanceId);
      return {
        ...instance,
        setString(key, value) {
          countWrite();
          instance.setString(key, value);
        },
      };
    },
    deleteInstance(instanceId) {
      countWrite();
      disk.deleteInstance(instanceId);
    },
  };

  const stores = createStores(storage);
  remainingCount = writeLimit;
  try {
    write(stores);
    return true;
  } catch {
    return false;
  }
}

/** The disk after a crash at each write of `write`, and last after its completion. */
function collectCrashedDisks(createDisk: () => FakeStorage, write: (stores: Stores) => void) {
  const disks: FakeStorage[] = [];
  for (let isComplete = false; !isComplete;) {
    const disk = createDisk();
    isComplete = runUntilCrash(disk, disks.length, write);
    disks.push(disk);
  }
  return disks;
}

describe.each([
  {
    name: 'deletePhrase',
    write: (stores: Stores) => deletePhrase(stores, SECRET_PHRASE.id),
    expectedTexts: ['First', 'Third', 'Fourth'],
  },
  {
    name: 'updatePhrase',
    write: (stores: Stores) => updatePhrase(stores, { ...SECRET_PHRASE, text: 'Edited' }),
    expectedTexts: ['First', 'Edited', 'Third', 'Fourth'],
  },
])('$name', ({ write, expectedTexts }) => {
  test('erases the previous text and its translations from the files', () => {
    const storage = createSeededStorage();

    write(createStores(storage));

    expect(storage.readDiskContent()).not.toContain('Secret');
  });

  test('keeps the translations of the other phrases', () => {
    const storage = createSeededStorage();

    write(createStores(storage));

    expect(createStores(storage).phraseTranslations.getState()).toHaveLength(6);
  });

  test.each([0, 1, 2])(
    'a crash at any write leaves the old or the new list, after %i earlier replacements',
    (replacementCount) => {
      const disks = collectCrashedDisks(() => createSeededStorage(replacementCount), write);

      const outcomes = new Set(disks.map((disk) => readTexts(disk).join()));

      expect([...outcomes]).toEqual(['First,Secret,Third,Fourth', expectedTexts.join()]);
    },
  );

  test('the start after a crash erases the text if the change took effect', () => {
    const disks = collectCrashedDisks(createSeededStorage, write);

    const changedDisks = disks.filter((disk) => !readTexts(disk).includes('Secret'));

    expect(changedDisks.length).toBeGreaterThan(1);
    changedDisks.forEach((disk) => expect(disk.readDiskContent()).not.toContain('Secret'));
  });

  test('a crash at any write loses no phrase although the revision was unreadable', () => {
    function createDamagedStorage() {
      const storage = createSeededStorage(1);
      storage.openInstance('phrases-b').setString('#revision', 'damaged');
      return storage;
    }

    for (const disk of collectCrashedDisks(createDamagedStorage, write)) {
      expect(readTexts(disk)).toEqual(expect.arrayContaining(['First', 'Third', 'Fourth']));
    }
  });
});

test('changing only the category keeps the translations', () => {
  const stores = createStores(createSeededStorage());

  updatePhrase(stores, { ...SECRET_PHRASE, category: 'Work' });

  expect(stores.phraseTranslations.getState()).toHaveLength(8);
});

test('a phrase added after a deletion is there at the next start', () => {
  const storage = createSeededStorage();
  const stores = createStores(storage);
  deletePhrase(stores, SECRET_PHRASE.id);

  stores.phrases.saveRecords([createPhrase('Fifth', 4)]);

  expect(readTexts(storage)).toEqual(['First', 'Third', 'Fourth', 'Fifth']);
});
