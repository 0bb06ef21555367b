import type { ReplicatedStorage } from '../services/keyValueStore';
import { MARKER_KEY_PREFIX } from './keys';
import { hasMarker, removeMarker, setMarker } from './markers';
import { listKeys, removeCopies, trimStorage } from './replication';

/**
 * The synchronous half of Delete all data, if one is pending. It hands the API keys and the files
 * over to other markers, so that finishing those later cannot erase a project created since.
 */
export function erasePendingDocuments(storage: ReplicatedStorage): void {
  if (!hasMarker(storage, 'erasingDocuments')) return;
  for (const key of listKeys(storage)) {
    if (!key.startsWith(MARKER_KEY_PREFIX)) removeCopies(storage, key);
  }
  removeMarker(storage, 'installed');
  setMarker(storage, 'erasingFiles');
  removeMarker(storage, 'erasingDocuments');
  trimStorage(storage);
}
