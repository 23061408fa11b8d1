export interface KeyValueInstance {
  getString(key: string): string | undefined;
  /** Throws if the value cannot be written. An overwritten value can remain in the file. */
  setString(key: string, value: string): void;
  getAllKeys(): string[];
}

export interface KeyValueStorage {
  /** Opens the file named `instanceId`, and creates it if necessary. */
  openInstance(instanceId: string): KeyValueInstance;
  /** Erases the file, if it exists. An instance opened before this call must not be used again. */
  deleteInstance(instanceId: string): void;
}
