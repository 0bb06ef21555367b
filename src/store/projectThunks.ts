import type { ChangeContext } from '../domain/changeContext';
import type { Project } from '../domain/model/project';
import type { ProjectEvent } from '../domain/model/projectEvent';
import { createFailure, createSuccess, type Result } from '../domain/result';
import type { Services } from '../services/services';
import { projectChanged } from './projectsSlice';
import { selectProject } from './selectors';
import type { AppThunk } from './types';

/** A domain function bound to its arguments. It returns the same project to signal no change. */
export type ProjectUpdater = (project: Project, context: ChangeContext) => Result<Project>;

export interface ProjectChange {
  previous: Project;
  current: Project;
}

function createChangeContext(services: Services): ChangeContext {
  return { now: services.clock.getNow(), createId: services.createId };
}

export function addProject(build: (context: ChangeContext) => Project): AppThunk<Project> {
  return (dispatch, _getState, services) => {
    const project = build(createChangeContext(services));
    dispatch(projectChanged({ project }));
    return project;
  };
}

/** The single write path for an existing project. */
export function updateProject(
  projectId: string,
  update: ProjectUpdater,
  event?: ProjectEvent,
): AppThunk<Result<ProjectChange>> {
  return (dispatch, getState, services) => {
    const previous = selectProject(getState(), projectId);
    if (!previous) return createFailure('This project was deleted.');

    const context = createChangeContext(services);
    const result = update(previous, context);
    if (!result.ok) return result;
    if (result.value === previous) return createSuccess({ previous, current: previous });

    const current = { ...result.value, updatedAt: context.now };
    dispatch(projectChanged({ project: current, event }));
    return createSuccess({ previous, current });
  };
}

/** Restores the previous document, unless the project has changed again since. */
export function undoProjectChange({ previous, current }: ProjectChange) {
  return updateProject(current.id, (project) =>
    project === current
      ? createSuccess(previous)
      : createFailure('The project has changed since, so this can no longer be undone.'),
  );
}
