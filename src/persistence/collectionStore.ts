import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import { openErasableInstance, type Entry } from './erasableInstance';
import { parseStoredJson, type Schema } from './parseStoredJson';
import type { ReadonlyStore } from './readonlyStore';

export interface CollectionStore<Item> extends ReadonlyStore<readonly Item[]> {
  /** Adds records, or overwrites those with the same key. Throws if the write fails. */
  saveRecords(records: readonly Item[]): void;
  /**
   * Replaces all records at once and erases the previous ones from the disk. Use it to delete a
   * record or to change its text. Throws if the write fails, and leaves the state unchanged.
   */
  replaceRecords(records: readonly Item[]): void;
}

export interface CollectionDefinition<Item> {
  name: string;
  schema: Schema<Item>;
  getKey(record: Item): string;
  compareRecords?(first: Item, second: Item): number;
}

/** Each record is its own entry, so an invalid one is skipped without affecting the others. */
export function createCollectionStore<Item>(
  storage: KeyValueStorage,
  { name, schema, getKey, compareRecords }: CollectionDefinition<Item>,
): CollectionStore<Item> {
  const instance = openErasableInstance(storage, name);

  function sortRecords(records: readonly Item[]): readonly Item[] {
    return compareRecords ? [...records].sort(compareRecords) : records;
  }

  function serializeRecords(records: readonly Item[]): Entry[] {
    return records.map((record) => [getKey(record), JSON.stringify(record)]);
  }

  const { setState, ...store } = createStore<readonly Item[]>(() =>
    sortRecords(instance.readValues().flatMap((json) => parseStoredJson(json, schema) ?? [])),
  );

  return {
    ...store,

    saveRecords(records) {
      instance.writeEntries(serializeRecords(records));
      const savedKeys = new Set(records.map(getKey));
      const otherRecords = store.getState().filter((record) => !savedKeys.has(getKey(record)));
      setState(sortRecords([...otherRecords, ...records]), true);
    },

    replaceRecords(records) {
      instance.replaceEntries(serializeRecords(records));
      setState(sortRecords(records), true);
    },
  };
}
