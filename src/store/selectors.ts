import { memoizeByIdentity } from '../domain/memoize';
import type { Project } from '../domain/model/project';
import type { RootState } from './types';

export const selectNow = (state: RootState) => state.clock.now;
export const selectSettings = (state: RootState) => state.settings;
export const selectProjects = (state: RootState) => state.projects.items;

export function selectProject(state: RootState, projectId: string): Project | undefined {
  const index = state.projects.indexById[projectId];
  return index === undefined ? undefined : state.projects.items[index];
}

const partitionProjects = memoizeByIdentity((projects: readonly Project[]) => {
  const sortedProjects = [...projects].sort((first, second) => second.updatedAt - first.updatedAt);
  return {
    activeProjects: sortedProjects.filter(({ isArchived }) => !isArchived),
    archivedProjects: sortedProjects.filter(({ isArchived }) => isArchived),
  };
});

/** Most recently changed first. Its cost grows with the project count: see `useFocusedSelector`. */
export function selectProjectLists(state: RootState) {
  return partitionProjects(state.projects.items);
}
