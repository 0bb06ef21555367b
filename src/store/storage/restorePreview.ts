import type { Project } from '../../domain/model/project';
import { compareProject, type LocalCopyStatus } from '../../persistence/backup/compareProject';
import { selectProject } from '../selectors';
import type { RootState } from '../types';

export type { LocalCopyStatus };

export function selectLocalCopyStatus(state: RootState, restored: Project): LocalCopyStatus {
  const isUnreadable = state.storage.unreadableProjects.some(({ id }) => id === restored.id);
  return isUnreadable ? 'unreadable' : compareProject(selectProject(state, restored.id), restored);
}
