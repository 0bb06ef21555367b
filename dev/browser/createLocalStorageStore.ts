import type { KeyValueStore } from '../../src/services/keyValueStore';

/** `name` prefixes the keys, so that several stores can share `localStorage`. */
export function createLocalStorageStore(name: string): KeyValueStore {
  const prefix = `${name}:`;
  const listEntries = () =>
    Object.entries<string>(localStorage).filter(([key]) => key.startsWith(prefix));
  return {
    getString: (key) => localStorage.getItem(prefix + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(prefix + key, value),
    removeKey: (key) => localStorage.removeItem(prefix + key),
    listKeys: () => listEntries().map(([key]) => key.slice(prefix.length)),
    getSizeBytes: () => listEntries().reduce((total, [, text]) => total + text.length, 0),
    trimFile() {
      // The browser manages the backing file.
    },
  };
}
