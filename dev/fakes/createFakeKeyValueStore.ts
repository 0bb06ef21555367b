import type { KeyValueStore } from '../../src/services/keyValueStore';

interface FakeKeyValueStore extends KeyValueStore {
  /** While the disk is full, `setString` throws and the previous value survives. */
  setDiskFull(isDiskFull: boolean): void;
  /** Truncates the value of `key` to half its length. */
  corruptValue(key: string): void;
  /** Loses every key, as MMKV does after a checksum error. */
  discardValues(): void;
  /** The hook runs before each write or removal. Throwing from it simulates the end of the process. */
  setWriteHook(hook: ((key: string) => void) | null): void;
}

export function createFakeKeyValueStore(): FakeKeyValueStore {
  const valuesByKey = new Map<string, string>();
  let isFull = false;
  let writeHook: ((key: string) => void) | null = null;

  return {
    getString: (key) => valuesByKey.get(key),
    setString(key, value) {
      writeHook?.(key);
      if (isFull) throw new Error(`Failed to set value for key "${key}"`);
      valuesByKey.set(key, value);
    },
    removeKey(key) {
      if (!valuesByKey.has(key)) return;
      writeHook?.(key);
      valuesByKey.delete(key);
    },
    listKeys: () => [...valuesByKey.keys()],
    getSizeBytes: () => [...valuesByKey.values()].reduce((total, text) => total + text.length, 0),
    trimFile() {
      // A Map holds no unused space.
    },

    setDiskFull(isDiskFull) {
      isFull = isDiskFull;
    },
    corruptValue(key) {
      const value = valuesByKey.get(key);
      if (value === undefined) throw new Error(`No value is stored for key "${key}"`);
      valuesByKey.set(key, value.slice(0, value.length / 2));
    },
    discardValues: () => valuesByKey.clear(),
    setWriteHook(hook) {
      writeHook = hook;
    },
  };
}
