import { mapPreservingIdentity } from '../collections';
import type { ChangeContext } from '../changeContext';
import { MAX_STEP_COUNT, STEP_LIMIT_MESSAGE } from '../limits';
import { findStep, findSteps } from '../model/lookups';
import type { Baseline, Project, RunRecord, Step } from '../model/project';
import { createFailure, createSuccess, type Result } from '../result';
import { getSchedule } from '../schedule/getSchedule';
import { sortTopologically } from '../stepGraph';
import type { Instant } from '../time';
import { preserveElapsedDelays } from './elapsedDelays';
import { getRecordAssignee } from './runRecords';
import { patchSteps } from './stepPatches';
import { hasRecordedProgress, isStepDone } from './stepProgress';

function removeDanglingLinks(project: Project): Project {
  return patchSteps(project, (step) => {
    const predecessorIds = step.predecessorIds.filter((id) => findStep(project, id));
    return predecessorIds.length < step.predecessorIds.length ? { predecessorIds } : undefined;
  });
}

/** Existing links are exempt, since a rework request may have reopened their predecessor. */
export function findNewLinkError(
  previous: Project,
  current: Project,
  now: Instant,
): string | undefined {
  const previousSchedule = getSchedule(previous, now);

  /** An elapsed delay step that the same edit turns into work is open again. */
  function isOpen({ id, kind }: Step): boolean {
    return !isStepDone(previousSchedule, id) || findStep(previous, id)?.kind !== kind;
  }

  for (const step of current.steps) {
    const previousStep = findStep(previous, step.id);
    if (!previousStep) continue;
    const addedIds = step.predecessorIds.filter((id) => !previousStep.predecessorIds.includes(id));
    const openStep = findSteps(current, addedIds).find(isOpen);
    if (openStep && hasRecordedProgress(previous, previousStep)) {
      return `${step.title} has started, so it can’t come after ${openStep.title}, which isn’t done.`;
    }
  }
  return undefined;
}

/**
 * An edit never backdates `readyAt`: a step that it makes ready is ready from `now`, and a step
 * that was ready keeps its time. Late flags, queue times and delay steps all count from there.
 */
function setUnblockedTimes(previous: Project, current: Project, now: Instant): Project {
  const previousEntries = getSchedule(previous, now).stepsById;
  const currentEntries = getSchedule(current, now).stepsById;
  return patchSteps(current, (step) => {
    const previousEntry = previousEntries.get(step.id);
    const unblockedAt =
      previousEntry?.step.kind === step.kind ? Math.min(previousEntry.readyAt, now) : now;
    const readyAt = currentEntries.get(step.id)?.readyAt ?? now;
    return readyAt < unblockedAt ? { unblockedAt } : undefined;
  });
}

function updateRecord(project: Project, record: RunRecord): RunRecord {
  if (record.stepId === null) return record;
  const step = findStep(project, record.stepId);
  if (!step) return { ...record, stepId: null };
  if (record.rework !== null) return record;
  if (step.assigneeId !== record.assigneeId) {
    return { ...record, stepTitle: step.title, ...getRecordAssignee(project, step) };
  }
  return step.title === record.stepTitle ? record : { ...record, stepTitle: step.title };
}

/** Null when none of the baseline's steps remains, so the next Start captures a new one. */
function removeDanglingWindows(project: Project, baseline: Baseline): Baseline | null {
  const windows = Object.entries(baseline.windowsByStepId);
  const keptWindows = windows.filter(([stepId]) => findStep(project, stepId));
  if (keptWindows.length === windows.length) return baseline;
  if (keptWindows.length === 0) return null;
  return { ...baseline, windowsByStepId: Object.fromEntries(keptWindows) };
}

/** Records and files outlive a removed step; its comments do not. */
function updateStepReferences(project: Project): Project {
  const comments = project.comments.filter(({ stepId }) => findStep(project, stepId));
  return {
    ...project,
    baseline: project.baseline && removeDanglingWindows(project, project.baseline),
    runRecords: mapPreservingIdentity(project.runRecords, (record) =>
      updateRecord(project, record),
    ),
    comments: comments.length === project.comments.length ? project.comments : comments,
    files: mapPreservingIdentity(project.files, (file) =>
      file.stepId === null || findStep(project, file.stepId) ? file : { ...file, stepId: null },
    ),
  };
}

/** Sets the step list and makes the rest of the project consistent with it. */
export function replaceSteps(
  project: Project,
  steps: Step[],
  { now }: ChangeContext,
): Result<Project> {
  if (steps.length > MAX_STEP_COUNT) return createFailure(STEP_LIMIT_MESSAGE);
  const editedProject = removeDanglingLinks({ ...project, steps });
  if (sortTopologically(editedProject.steps).length < steps.length) {
    return createFailure('These steps would wait for each other in a loop.');
  }
  const linkError = findNewLinkError(project, editedProject, now);
  if (linkError) return createFailure(linkError);

  const timedProject = setUnblockedTimes(project, editedProject, now);
  return createSuccess(updateStepReferences(preserveElapsedDelays(project, timedProject, now)));
}
