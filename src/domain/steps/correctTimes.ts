import type { ChangeContext } from '../changeContext';
import { findStep } from '../model/lookups';
import type { Project, Step } from '../model/project';
import { createFailure, createSuccess, type FieldErrors, type Result } from '../result';
import { getSpentHours } from '../schedule/spentHours';
import type { Instant } from '../time';
import { combineFieldResults } from '../validation';
import { preserveElapsedDelays } from './elapsedDelays';
import { findBlockingPredecessor } from './rework';
import { getRecordTimes, isFinishedWorkStep } from './runRecords';
import { patchStep, STEP_DELETED_FAILURE } from './stepPatches';
import { getSuccessorsThroughDelays } from './stepProgress';

export interface StepTimes {
  startedAt: Instant;
  /** Null exactly when the step is in progress. */
  finishedAt: Instant | null;
}

function validateStart(project: Project, step: Step, startedAt: Instant, now: Instant) {
  if (startedAt > now) return createFailure('The start can’t be in the future.');
  const reworkedStep = findBlockingPredecessor(project, step, startedAt);
  return reworkedStep
    ? createFailure(`Choose a start from before ${reworkedStep.title} was sent back.`)
    : createSuccess(startedAt);
}

function validateFinish(step: Step, { startedAt, finishedAt }: StepTimes, now: Instant) {
  if (step.finishedAt === null) {
    return finishedAt === null ? createSuccess(null) : createFailure('Finish the step first.');
  }
  if (finishedAt === null) return createFailure('Choose when the step was finished.');
  if (finishedAt > now) return createFailure('The finish can’t be in the future.');
  if (finishedAt < startedAt) return createFailure('The finish can’t be before the start.');
  return createSuccess(finishedAt);
}

export function validateStepTimes(
  project: Project,
  step: Step,
  times: StepTimes,
  now: Instant,
): Result<StepTimes, FieldErrors<keyof StepTimes>> {
  return combineFieldResults<StepTimes>({
    startedAt: validateStart(project, step, times.startedAt, now),
    finishedAt: validateFinish(step, times, now),
  });
}

/** Fits a Reopen to the corrected times, so the hours that the step stood done stay excluded. */
function correctResumption(project: Project, step: Step, times: StepTimes): Step['resumption'] {
  const { resumption } = step;
  if (!resumption || times.startedAt >= resumption.resumedAt) return null;

  function getUninterruptedHours(startedAt: Instant | null, finishedAt: Instant): number {
    const uninterruptedStep = { ...step, startedAt, finishedAt, resumption: null };
    return getSpentHours(project.calendar, uninterruptedStep, finishedAt);
  }

  const addedHours =
    getUninterruptedHours(times.startedAt, resumption.resumedAt) -
    getUninterruptedHours(step.startedAt, resumption.resumedAt);
  const resumedAt = Math.min(resumption.resumedAt, times.finishedAt ?? Infinity);
  const priorHours = Math.min(
    Math.max(0, resumption.priorHours + addedHours),
    getUninterruptedHours(times.startedAt, resumedAt),
  );
  return { resumedAt, priorHours };
}

/** Updates the step's current record, and the queue time in those of its successors. */
function updateRecordTimes(project: Project, stepId: string, now: Instant): Project {
  const successors = getSuccessorsThroughDelays(project, stepId);
  const runRecords = project.runRecords.map((record) => {
    const isCurrent = record.rework === null;
    const step = record.stepId === null ? undefined : findStep(project, record.stepId);
    if (!isCurrent || !step || !isFinishedWorkStep(step)) return record;
    if (step.id === stepId) return { ...record, ...getRecordTimes(project, step, now) };
    if (!successors.includes(step)) return record;
    return { ...record, queueHours: getRecordTimes(project, step, now).queueHours };
  });
  return { ...project, runRecords };
}

export function correctStepTimes(
  project: Project,
  stepId: string,
  times: StepTimes,
  { now }: ChangeContext,
): Result<Project> {
  const step = findStep(project, stepId);
  if (!step) return STEP_DELETED_FAILURE;
  if (step.startedAt === null) return createFailure('Only started work has times to correct.');
  const { startedAt, finishedAt } = times;
  if (startedAt === step.startedAt && finishedAt === step.finishedAt) return createSuccess(project);

  const validTimes = validateStepTimes(project, step, times, now);
  if (!validTimes.ok) return createFailure(Object.values(validTimes.error).join(' '));

  const resumption = correctResumption(project, step, times);
  const correctedProject = patchStep(project, stepId, { startedAt, finishedAt, resumption });
  return createSuccess(
    updateRecordTimes(preserveElapsedDelays(project, correctedProject, now), stepId, now),
  );
}
