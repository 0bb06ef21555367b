import type { Project } from '../../domain/model/project';
import { compareProject, type LocalCopyStatus } from '../../persistence/backup/compareProject';
import { selectProject } from '../selectors';
import type { RootState } from '../types';

export type { LocalCopyStatus };

export function selectLocalCopyStatus(state: RootState, restored: Project): LocalCopyStatus {
  const isUnreadable = state.storage.unreadableProjects.some(({ id }) => id === restored.id);
  return isUnreadable ? 'unreadable' : compareProject(selectProject(state, restored.id), restored);
}

/** The names of the documents whose latest changes are not stored; "Settings" comes last. */
export function selectUnsavedNames(state: RootState): string[] {
  const { unsavedProjectIds, hasUnsavedSettings } = state.storage;
  const projectNames = unsavedProjectIds.flatMap((id) => selectProject(state, id)?.name ?? []);
  return hasUnsavedSettings ? [...projectNames, 'Settings'] : projectNames;
}
