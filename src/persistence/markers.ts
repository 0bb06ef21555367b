import type { ReplicatedStorage } from '../services/keyValueStore';
import { MARKER_KEY_PREFIX } from './keys';
import { readCopies, removeCopies, writeCopies } from './replication';

type Marker =
  /** The keychain holds no API key from an earlier installation. */
  | 'installed'
  /** The staged projects of a restore are complete and count as stored. */
  | 'restoreCommitted'
  /** Delete all data has yet to remove the documents. */
  | 'erasingDocuments'
  /** Delete all data has yet to remove the files. */
  | 'erasingFiles';

/** Returns whether the marker is now set. */
export function setMarker(storage: ReplicatedStorage, marker: Marker): boolean {
  return writeCopies(storage, MARKER_KEY_PREFIX + marker, 'true') !== 'failed';
}

export function hasMarker(storage: ReplicatedStorage, marker: Marker): boolean {
  return readCopies(storage, MARKER_KEY_PREFIX + marker).length > 0;
}

/** Returns whether the marker is now absent. */
export function removeMarker(storage: ReplicatedStorage, marker: Marker): boolean {
  return removeCopies(storage, MARKER_KEY_PREFIX + marker);
}
