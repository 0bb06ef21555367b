import type { Project } from '../domain/model/project';
import type { RootState } from './types';

export const selectNow = (state: RootState) => state.clock.now;
export const selectSettings = (state: RootState) => state.settings;
export const selectProjects = (state: RootState) => state.projects.items;

export function selectProject(state: RootState, projectId: string): Project | undefined {
  const index = state.projects.indexById[projectId];
  return index === undefined ? undefined : state.projects.items[index];
}
