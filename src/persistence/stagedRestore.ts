import type { Project } from '../domain/model/project';
import type { ReplicatedStorage } from '../services/keyValueStore';
import { serializeProject } from './envelope';
import { extractProjectIds, getProjectKey, getStagedKey, STAGED_KEY_PREFIX } from './keys';
import { hasMarker, removeMarker, setMarker } from './markers';
import { listKeys, readCopies, removeCopies, writeCopies } from './replication';
import { selectLatestCopy } from './selectLatestCopy';

function listStagedIds(storage: ReplicatedStorage): string[] {
  return extractProjectIds(listKeys(storage), STAGED_KEY_PREFIX);
}

/** The staged copies of a committed restore, by project id. Uncommitted ones do not count. */
export function readCommittedCopies(storage: ReplicatedStorage): Map<string, string[]> {
  const ids = hasMarker(storage, 'restoreCommitted') ? listStagedIds(storage) : [];
  return new Map(ids.map((id) => [id, readCopies(storage, getStagedKey(id))]));
}

/** Returns whether the staged copies are no longer needed. */
function applyStagedProject(storage: ReplicatedStorage, id: string, stagedCopies: string[]) {
  const key = getProjectKey(id);
  // The stored copy wins when the project was changed after a restore that filled the disk.
  const latest = selectLatestCopy([...readCopies(storage, key), ...stagedCopies], () => null);
  return !latest.ok || writeCopies(storage, key, latest.value.text) === 'replicated';
}

/**
 * Applies a committed restore or discards an uncommitted one. Returns false when the disk is full;
 * committed projects then load from their staged keys.
 */
export function resolveStagedRestore(storage: ReplicatedStorage): boolean {
  for (const [id, stagedCopies] of readCommittedCopies(storage)) {
    if (!applyStagedProject(storage, id, stagedCopies)) return false;
  }
  return (
    removeMarker(storage, 'restoreCommitted') &&
    listStagedIds(storage).every((id) => removeCopies(storage, getStagedKey(id)))
  );
}

function stageProject(storage: ReplicatedStorage, project: Project): boolean {
  const text = serializeProject(project, readCopies(storage, getProjectKey(project.id)));
  return writeCopies(storage, getStagedKey(project.id), text) === 'replicated';
}

/** Stores all of `projects` and returns true, or stores none. The marker is the commit point. */
export function commitRestore(storage: ReplicatedStorage, projects: readonly Project[]): boolean {
  if (!resolveStagedRestore(storage)) return false;
  const isCommitted =
    projects.every((project) => stageProject(storage, project)) &&
    setMarker(storage, 'restoreCommitted');
  resolveStagedRestore(storage);
  return isCommitted;
}
