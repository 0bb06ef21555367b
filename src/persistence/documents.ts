import type { Project } from '../domain/model/project';
import type { Settings } from '../domain/model/settings';
import type { ReplicatedStorage } from '../services/keyValueStore';
import { parseEnvelope, serializeNextRevision, serializeProject } from './envelope';
import { getProjectKey, getStagedKey, SETTINGS_KEY } from './keys';
import { readCopies, removeCopies, writeCopies, type WriteOutcome } from './replication';

function saveDocument(storage: ReplicatedStorage, key: string, data: unknown): WriteOutcome {
  return writeCopies(storage, key, serializeNextRevision(data, readCopies(storage, key)));
}

export function saveProject(storage: ReplicatedStorage, project: Project): WriteOutcome {
  const key = getProjectKey(project.id);
  return writeCopies(storage, key, serializeProject(project, readCopies(storage, key)));
}

export function saveSettings(storage: ReplicatedStorage, settings: Settings): WriteOutcome {
  return saveDocument(storage, SETTINGS_KEY, settings);
}

/**
 * Returns whether the project now counts as deleted. Removing its key instead would let an
 * interruption leave one copy, from which launch would repair the other.
 */
export function saveTombstone(storage: ReplicatedStorage, projectId: string): boolean {
  return saveDocument(storage, getProjectKey(projectId), null) !== 'failed';
}

/** Has no effect once a restore has replaced the tombstone. */
export function removeTombstone(storage: ReplicatedStorage, projectId: string): void {
  const key = getProjectKey(projectId);
  const [text] = readCopies(storage, key);
  if (text === undefined || parseEnvelope(text)?.data !== null) return;
  if (removeCopies(storage, getStagedKey(projectId))) removeCopies(storage, key);
}
