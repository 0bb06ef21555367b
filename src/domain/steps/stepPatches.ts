import { mapPreservingIdentity } from '../collections';
import type { Project, Step } from '../model/project';
import { createFailure } from '../result';

export const STEP_DELETED_FAILURE = createFailure('This step was deleted.');

/** Merges each defined patch into its step. Every other step keeps its identity. */
export function patchSteps(
  project: Project,
  getPatch: (step: Step) => Partial<Step> | undefined,
): Project {
  const steps = mapPreservingIdentity(project.steps, (step) => {
    const patch = getPatch(step);
    return patch ? { ...step, ...patch } : step;
  });
  return steps === project.steps ? project : { ...project, steps };
}

export function patchStep(project: Project, stepId: string, patch: Partial<Step>): Project {
  return patchSteps(project, (step) => (step.id === stepId ? patch : undefined));
}
