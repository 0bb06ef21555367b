import type { ChangeContext } from '../changeContext';
import { findStep } from '../model/lookups';
import type { Project, Step } from '../model/project';
import { createFailure, createSuccess, type Result } from '../result';
import { getSuccessorIds } from '../stepGraph';
import { replaceSteps } from './replaceSteps';
import { STEP_DELETED_FAILURE } from './stepPatches';
import { hasRecordedProgress } from './stepProgress';

/** A link whose `step` is listed above its `predecessor`. */
interface OrderConflict {
  step: Step;
  predecessor: Step;
}

/** Changes the map order and no link. `toIndex` is the step's index afterwards, and is clamped. */
export function moveStep(project: Project, stepId: string, toIndex: number): Result<Project> {
  const step = findStep(project, stepId);
  if (!step) return STEP_DELETED_FAILURE;
  const steps = project.steps.filter((otherStep) => otherStep !== step);
  steps.splice(Math.max(0, toIndex), 0, step);
  const isUnmoved = steps.indexOf(step) === project.steps.indexOf(step);
  return createSuccess(isUnmoved ? project : { ...project, steps });
}

/** The first out-of-order link to or from `stepId`. */
export function findOrderConflict(project: Project, stepId: string): OrderConflict | null {
  const index = project.steps.findIndex(({ id }) => id === stepId);
  const step = project.steps[index];
  if (!step) return null;

  const predecessor = project.steps.slice(index).find(({ id }) => step.predecessorIds.includes(id));
  if (predecessor) return { step, predecessor };
  const successor = project.steps
    .slice(0, index)
    .find(({ predecessorIds }) => predecessorIds.includes(stepId));
  return successor ? { step: successor, predecessor: step } : null;
}

/** Whether the steps form one linear chain in which no work has begun. */
export function canRelinkChain(project: Project): boolean {
  const { steps } = project;
  const rootCount = steps.filter(({ predecessorIds }) => predecessorIds.length === 0).length;
  // An acyclic graph with one root and no fork is a single path.
  const hasFork = steps.some(({ id }) => getSuccessorIds(steps, id).length > 1);
  return rootCount === 1 && !hasFork && !steps.some((step) => hasRecordedProgress(project, step));
}

/** Makes each step follow the one above it. */
export function relinkChain(project: Project, context: ChangeContext): Result<Project> {
  if (!canRelinkChain(project)) {
    return createFailure('Only a single chain of steps that hasn’t started can be relinked.');
  }
  const steps = project.steps.map((step, index) => {
    const predecessorId = project.steps[index - 1]?.id;
    if (step.predecessorIds[0] === predecessorId) return step;
    return { ...step, predecessorIds: predecessorId === undefined ? [] : [predecessorId] };
  });
  return replaceSteps(project, steps, context);
}
