import { createMMKV, type Configuration } from 'react-native-mmkv';
import type { KeyValueStore, ReplicatedStorage } from '../../services/keyValueStore';

function createMmkvStore(configuration: Configuration): KeyValueStore {
  const instance = createMMKV(configuration);
  return {
    getString: (key) => instance.getString(key),
    setString: (key, value) => instance.set(key, value),
    removeKey(key) {
      // `remove` returns false for a failed write and for an absent key alike.
      if (!instance.remove(key) && instance.contains(key)) {
        throw new Error(`Failed to remove key "${key}" from MMKV instance "${configuration.id}"`);
      }
    },
    listKeys: () => instance.getAllKeys(),
    getSizeBytes: () => instance.byteSize,
    trimFile: () => instance.trim(),
  };
}

/**
 * On a checksum error the primary discards its contents, so a value that it returns is intact and
 * wins a tie. The replica recovers what it can, which matters only when both files are damaged.
 * Android's backup rules name the primary's files by this id.
 */
export function createMmkvStorage(): ReplicatedStorage {
  return {
    primary: createMmkvStore({ id: 'primary', recoveryStrategy: 'discard-on-error' }),
    replica: createMmkvStore({ id: 'replica', recoveryStrategy: 'recover-on-error' }),
  };
}
