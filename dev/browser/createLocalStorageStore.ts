import type { KeyValueStore } from '../../src/services/keyValueStore';

/** `name` prefixes the keys, so that several stores can share `localStorage`. */
export function createLocalStorageStore(name: string): KeyValueStore {
  const prefix = `${name}:`;
  return {
    getString: (key) => localStorage.getItem(prefix + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(prefix + key, value),
    removeKey: (key) => localStorage.removeItem(prefix + key),
    listKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    trimFile() {
      // The browser manages the backing file.
    },
  };
}
