import type { KeyValueInstance, KeyValueStorage } from '@/services/storage/keyValueStorage';

interface FakeFile {
  entries: Map<string, string>;
  /** Like MMKV's append-only file, it keeps overwritten values until the file is deleted. */
  log: string[];
}

export class FakeStorage implements KeyValueStorage {
  readonly files = new Map<string, FakeFile>();
  /** Every key and value ever written, including those of deleted files. */
  readonly writeHistory: string[] = [];
  /** Makes every write throw, as on a full disk. */
  isFailing = false;

  openInstance(instanceId: string): KeyValueInstance {
    const file: FakeFile = this.files.get(instanceId) ?? { entries: new Map(), log: [] };
    this.files.set(instanceId, file);
    return {
      getString: (key) => file.entries.get(key),
      getAllKeys: () => [...file.entries.keys()],
      setString: (key, value) => {
        if (this.isFailing) throw new Error(`Cannot write key ${key} of instance ${instanceId}`);
        file.entries.set(key, value);
        file.log.push(key, value);
        this.writeHistory.push(key, value);
      },
    };
  }

  deleteInstance(instanceId: string): void {
    this.files.delete(instanceId);
  }

  /** Everything that an inspection of the files would find. */
  readDiskContent(): string {
    return [...this.files.values()].flatMap((file) => file.log).join('\n');
  }
}
