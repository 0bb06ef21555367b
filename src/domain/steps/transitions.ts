import type { ChangeContext } from '../changeContext';
import { formatNameList } from '../format/quantities';
import { findCurrentRecord, findStep } from '../model/lookups';
import type { Project, Step } from '../model/project';
import { createFailure, createSuccess, type Result } from '../result';
import { createBaseline } from '../schedule/baseline';
import { getSchedule } from '../schedule/getSchedule';
import { getSpentHours } from '../schedule/spentHours';
import type { Instant } from '../time';
import { createRunRecord } from './runRecords';
import { patchStep, patchSteps, STEP_DELETED_FAILURE } from './stepPatches';
import { getOpenPredecessors, getSuccessorsThroughDelays, isStepDone } from './stepProgress';

/** Idempotent. Neither "Not before" nor a future project start blocks it. */
export function startStep(
  project: Project,
  stepId: string,
  { now }: ChangeContext,
): Result<Project> {
  const step = findStep(project, stepId);
  if (!step) return STEP_DELETED_FAILURE;
  if (step.kind === 'delay') return createFailure('A wait starts by itself.');
  if (step.startedAt !== null) return createSuccess(project);

  const openPredecessors = getOpenPredecessors(project, getSchedule(project, now), step);
  if (openPredecessors.length > 0) {
    const titles = formatNameList(openPredecessors.map(({ title }) => title));
    return createFailure(`${step.title} still waits for ${titles}.`);
  }
  return createSuccess({
    ...patchStep(project, stepId, { startedAt: now }),
    baseline: project.baseline ?? createBaseline(project, now),
  });
}

/** Idempotent. A work step gets a run record; a delay step ends early and gets none. */
export function finishStep(
  project: Project,
  stepId: string,
  context: ChangeContext,
): Result<Project> {
  const entry = getSchedule(project, context.now).stepsById.get(stepId);
  if (!entry) return STEP_DELETED_FAILURE;
  const { step, status } = entry;
  if (status === 'done') return createSuccess(project);
  if (status !== 'in_progress') return createFailure(`${step.title} hasn’t started yet.`);

  const { startedAt } = step;
  const isDelayStep = startedAt === null;
  if (isDelayStep) return createSuccess(patchStep(project, stepId, { finishedAt: context.now }));

  // The clock may have been set backwards since the Start or the Reopen.
  const finishedAt = Math.max(context.now, step.resumption?.resumedAt ?? startedAt);
  const record = createRunRecord(project, { ...step, startedAt, finishedAt }, context);
  return createSuccess({
    ...patchStep(project, stepId, { finishedAt }),
    runRecords: [...project.runRecords, record],
  });
}

/** Removes the step's current record. Its late reason stays with the step as a comment. */
function withdrawRecord(project: Project, stepId: string, context: ChangeContext): Project {
  const record = findCurrentRecord(project, stepId);
  if (!record) return project;
  const runRecords = project.runRecords.filter((otherRecord) => otherRecord !== record);
  if (record.lateReason === null) return { ...project, runRecords };

  const comment = {
    id: context.createId(),
    stepId,
    authorId: record.assigneeId,
    authorName: record.assigneeName,
    text: `Held up: ${record.lateReason}`,
    createdAt: record.finishedAt,
  };
  return { ...project, runRecords, comments: [...project.comments, comment] };
}

function createResumption(project: Project, step: Step, finishedAt: Instant, now: Instant) {
  if (step.kind === 'delay') return null;
  return {
    resumedAt: Math.max(now, finishedAt),
    priorHours: getSpentHours(project.calendar, step, finishedAt),
  };
}

/** Idempotent. Resets the delay steps that follow, and is refused once work after it has begun. */
export function reopenStep(
  project: Project,
  stepId: string,
  context: ChangeContext,
): Result<Project> {
  const step = findStep(project, stepId);
  if (!step) return STEP_DELETED_FAILURE;
  if (!isStepDone(getSchedule(project, context.now), stepId)) return createSuccess(project);

  const successors = getSuccessorsThroughDelays(project, stepId);
  const startedSuccessor = successors.find(({ startedAt }) => startedAt !== null);
  if (startedSuccessor) {
    const state = startedSuccessor.finishedAt === null ? 'has already started' : 'is already done';
    return createFailure(`Can’t reopen ${step.title}: ${startedSuccessor.title} ${state}.`);
  }

  const resumption =
    step.finishedAt === null ? null : createResumption(project, step, step.finishedAt, context.now);
  const reopenedProject = patchSteps(project, (otherStep) => {
    if (otherStep === step) return { finishedAt: null, resumption };
    const isEndedDelay = otherStep.finishedAt !== null && successors.includes(otherStep);
    return isEndedDelay ? { finishedAt: null } : undefined;
  });
  if (step.kind === 'delay' && isStepDone(getSchedule(reopenedProject, context.now), stepId)) {
    return createFailure('This wait has run its full time. Edit it to make it longer.');
  }
  return createSuccess(withdrawRecord(reopenedProject, stepId, context));
}
