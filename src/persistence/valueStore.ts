import { createStore } from 'zustand/vanilla';

import type { KeyValueInstance } from '@/services/storage/keyValueStorage';

import { parseStoredJson, type Schema } from './parseStoredJson';
import type { ReadonlyStore } from './readonlyStore';

export interface ValueStore<Value> extends ReadonlyStore<Value> {
  /** Throws if the write fails, and leaves the state unchanged. */
  saveChanges(changes: Partial<Value>): void;
  /** For state that must hold even on a full disk: it stays in memory if the write fails. */
  applyChanges(changes: Partial<Value>): void;
}

/** Stores one object under `key`. Each field of `schema` must have a `catch` default. */
export function createValueStore<Value extends object>(
  instance: KeyValueInstance,
  key: string,
  schema: Schema<Value>,
): ValueStore<Value> {
  const { setState, ...store } = createStore<Value>(
    () => parseStoredJson(instance.getString(key), schema) ?? schema.parse({}),
  );

  function saveChanges(changes: Partial<Value>): void {
    instance.setString(key, JSON.stringify({ ...store.getState(), ...changes }));
    setState(changes);
  }

  function applyChanges(changes: Partial<Value>): void {
    try {
      saveChanges(changes);
    } catch {
      setState(changes);
    }
  }

  return { ...store, saveChanges, applyChanges };
}
