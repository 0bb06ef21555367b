import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Project } from '../domain/model/project';
import type { ProjectEvent } from '../domain/model/projectEvent';

export interface ProjectsState {
  items: readonly Project[];
  indexById: Readonly<Record<string, number>>;
}

/** Storage was read, restored or cleared. The payload is already stored. */
export const projectsLoaded = createAction<Project[]>('projects/loaded');
/** A project was created or changed. */
export const projectChanged = createAction<{ project: Project; event?: ProjectEvent }>(
  'projects/changed',
);
export const projectDeleted = createAction<string>('projects/deleted');

function createProjectsState(items: readonly Project[]): ProjectsState {
  return { items, indexById: Object.fromEntries(items.map(({ id }, index) => [id, index])) };
}

// A plain reducer over an array: Immer would visit every project on each change.
export function projectsReducer(
  state = createProjectsState([]),
  action: UnknownAction,
): ProjectsState {
  if (projectsLoaded.match(action)) return createProjectsState(action.payload);
  if (projectDeleted.match(action)) {
    return createProjectsState(state.items.filter(({ id }) => id !== action.payload));
  }
  if (projectChanged.match(action)) {
    const { project } = action.payload;
    const index = state.indexById[project.id];
    if (index === undefined) return createProjectsState([...state.items, project]);
    const items = state.items.slice();
    items[index] = project;
    return { items, indexById: state.indexById };
  }
  return state;
}
