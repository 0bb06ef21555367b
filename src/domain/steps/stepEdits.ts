import type { ChangeContext } from '../changeContext';
import { createStep } from '../model/factories';
import { findStep } from '../model/lookups';
import type { Project } from '../model/project';
import { createFailure, type Result } from '../result';
import { getSchedule } from '../schedule/getSchedule';
import { replaceSteps } from './replaceSteps';
import { getLockedFields, validateEstimateRange, type StepInput } from './stepInput';
import { patchStep, patchSteps, STEP_DELETED_FAILURE } from './stepPatches';
import { hasRecordedProgress, isStepDone } from './stepProgress';

/** The new step is the last of `project.steps`. */
export function addStep(
  project: Project,
  input: StepInput,
  context: ChangeContext,
): Result<Project> {
  const step = createStep({ ...input, id: context.createId() });
  return replaceSteps(project, [...project.steps, step], context);
}

export function updateStep(
  project: Project,
  stepId: string,
  input: Partial<StepInput>,
  context: ChangeContext,
): Result<Project> {
  const step = findStep(project, stepId);
  if (!step) return STEP_DELETED_FAILURE;
  const validEstimate = validateEstimateRange(input.estHours ?? step.estHours);
  if (!validEstimate.ok) return validEstimate;

  const lockedFields = getLockedFields(project, step, context.now);
  for (const field of ['kind', 'estHours'] as const) {
    const lockReason = lockedFields[field];
    const isChanged = input[field] !== undefined && input[field] !== step[field];
    if (lockReason && isChanged) return createFailure(lockReason);
  }
  return replaceSteps(project, patchStep(project, stepId, input).steps, context);
}

/** The step's successors inherit its predecessors; a started successor only the done ones. */
export function deleteStep(
  project: Project,
  stepId: string,
  context: ChangeContext,
): Result<Project> {
  const deletedStep = findStep(project, stepId);
  if (!deletedStep) return STEP_DELETED_FAILURE;

  const schedule = getSchedule(project, context.now);
  const { steps } = patchSteps(project, (step) => {
    if (!step.predecessorIds.includes(stepId)) return undefined;
    const inheritedIds = hasRecordedProgress(project, step)
      ? deletedStep.predecessorIds.filter((id) => isStepDone(schedule, id))
      : deletedStep.predecessorIds;
    const linkedIds = step.predecessorIds.flatMap((id) => (id === stepId ? inheritedIds : id));
    return { predecessorIds: [...new Set(linkedIds)] };
  });
  const remainingSteps = steps.filter((step) => step !== deletedStep);
  return replaceSteps(project, remainingSteps, context);
}
