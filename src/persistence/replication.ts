import type { KeyValueStore, ReplicatedStorage } from '../services/keyValueStore';

/** `unreplicated` means that only the primary holds the value. */
export type WriteOutcome = 'replicated' | 'unreplicated' | 'failed';

function writeCopy(instance: KeyValueStore, key: string, text: string): boolean {
  try {
    // A kill during a write can empty the instance, so a repair must not write to the intact one.
    if (instance.getString(key) !== text) instance.setString(key, text);
    return true;
  } catch {
    return false;
  }
}

export function writeCopies(storage: ReplicatedStorage, key: string, text: string): WriteOutcome {
  if (!writeCopy(storage.primary, key, text)) return 'failed';
  return writeCopy(storage.replica, key, text) ? 'replicated' : 'unreplicated';
}

/** The copies that exist, the primary's first. */
export function readCopies(storage: ReplicatedStorage, key: string): string[] {
  const copies = [storage.primary.getString(key), storage.replica.getString(key)];
  return copies.filter((text) => text !== undefined);
}

/**
 * Returns whether both copies are gone; a removal is a write and can fail on a full disk.
 * The replica's goes first: left alone, an outdated one would pass for the latest.
 */
export function removeCopies(storage: ReplicatedStorage, key: string): boolean {
  try {
    storage.replica.removeKey(key);
    storage.primary.removeKey(key);
    return true;
  } catch {
    return false;
  }
}

/** The keys of either instance. */
export function listKeys(storage: ReplicatedStorage): string[] {
  return [...new Set([...storage.primary.listKeys(), ...storage.replica.listKeys()])];
}

/** Compacts both files, which also drops the bytes of removed values. */
export function trimStorage(storage: ReplicatedStorage): void {
  storage.primary.trimFile();
  storage.replica.trimFile();
}
