import { createMMKV, deleteMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from './keyValueStorage';

export const mmkvStorage: KeyValueStorage = {
  openInstance(instanceId) {
    // By default MMKV discards a whole file when one record is corrupt.
    const instance = createMMKV({ id: instanceId, recoveryStrategy: 'recover-on-error' });
    return {
      getString: (key) => instance.getString(key),
      setString: (key, value) => instance.set(key, value),
      getAllKeys: () => instance.getAllKeys(),
    };
  },
  deleteInstance(instanceId) {
    deleteMMKV(instanceId);
  },
};
