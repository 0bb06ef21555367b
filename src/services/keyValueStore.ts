export interface KeyValueStore {
  getString(key: string): string | undefined;
  /** Throws when the value cannot be written; the previous value then survives. */
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  listKeys(): string[];
  /** The space that the keys and values take. */
  getSizeBytes(): number;
  /** Returns unused space in the backing file to the system. */
  trimFile(): void;
}

export interface ReplicatedStorage {
  primary: KeyValueStore;
  replica: KeyValueStore;
}
