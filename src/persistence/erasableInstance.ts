import type { KeyValueInstance, KeyValueStorage } from '@/services/storage/keyValueStorage';

export type Entry = readonly [key: string, value: string];

export interface ErasableInstance {
  readValues(): (string | undefined)[];
  /** Adds or overwrites entries. An overwritten value can remain in the file. */
  writeEntries(entries: readonly Entry[]): void;
  /** Replaces the whole content at once, and erases the previous content from the disk. */
  replaceEntries(entries: readonly Entry[]): void;
}

const REVISION_KEY = '#revision';

function readRevision(instance: KeyValueInstance): number {
  const revision = Number(instance.getString(REVISION_KEY));
  return Number.isSafeInteger(revision) && revision > 0 ? revision : 0;
}

function writeAll(instance: KeyValueInstance, entries: readonly Entry[]): void {
  entries.forEach(([key, value]) => instance.setString(key, value));
}

/**
 * MMKV keeps removed text in its file, so only deleting the file erases it. The content therefore
 * alternates between two files. A replacement fills the spare file, writes a higher revision into
 * it last, and then deletes the old file. After a crash, the higher revision is the complete one.
 */
export function openErasableInstance(storage: KeyValueStorage, name: string): ErasableInstance {
  let activeId = `${name}-a`;
  let spareId = `${name}-b`;

  function eraseActiveFile(): void {
    [activeId, spareId] = [spareId, activeId];
    storage.deleteInstance(spareId);
  }

  const first = storage.openInstance(activeId);
  const second = storage.openInstance(spareId);
  // The revisions are equal only if neither is readable. Then the fuller file holds the data.
  const comparison =
    readRevision(second) - readRevision(first) ||
    second.getAllKeys().length - first.getAllKeys().length;
  let active = comparison > 0 ? second : first;
  if (comparison > 0) eraseActiveFile();
  else storage.deleteInstance(spareId);

  return {
    readValues: () =>
      active
        .getAllKeys()
        .filter((key) => key !== REVISION_KEY)
        .map((key) => active.getString(key)),

    writeEntries(entries) {
      if (readRevision(active) === 0) active.setString(REVISION_KEY, '1');
      writeAll(active, entries);
    },

    replaceEntries(entries) {
      const spare = storage.openInstance(spareId);
      try {
        writeAll(spare, [...entries, [REVISION_KEY, String(readRevision(active) + 1)]]);
      } catch (error) {
        storage.deleteInstance(spareId);
        throw error;
      }
      active = spare;
      eraseActiveFile();
    },
  };
}
