import type { ChangeContext } from '../changeContext';
import { MAX_LENGTH } from '../limits';
import { findStep } from '../model/lookups';
import type { Project, Step } from '../model/project';
import { createFailure, createSuccess, type Result } from '../result';
import { getAncestorIds, getDescendantIds } from '../stepGraph';
import type { Instant } from '../time';
import { validateRequiredText } from '../validation';
import { preserveElapsedDelays } from './elapsedDelays';
import { isFinishedWorkStep } from './runRecords';
import { patchSteps, STEP_DELETED_FAILURE } from './stepPatches';
import { getOpenWorkPredecessors } from './stepProgress';

interface ReworkRequest {
  /** The in-progress step that sends the work back. */
  senderId: string;
  targetId: string;
  reason: string;
}

const CLEARED_TIMES = { startedAt: null, finishedAt: null, resumption: null, unblockedAt: null };

/** The finished work steps before an in-progress sender, last in map order first. */
export function getReworkTargets(project: Project, senderId: string): Step[] {
  const sender = findStep(project, senderId);
  if (!sender || sender.startedAt === null || sender.finishedAt !== null) return [];
  const ancestorIds = getAncestorIds(project.steps, senderId);
  return project.steps
    .filter((step) => ancestorIds.has(step.id) && isFinishedWorkStep(step))
    .reverse();
}

/** The steps that a rework request resets: the target, the sender and every path between. */
export function getReworkSteps(project: Project, senderId: string, targetId: string): Step[] {
  const ancestorIds = getAncestorIds(project.steps, senderId);
  const descendantIds = getDescendantIds(project.steps, targetId);
  return project.steps.filter(
    ({ id }) =>
      id === targetId || id === senderId || (ancestorIds.has(id) && descendantIds.has(id)),
  );
}

export function validateReworkReason(reason: string): Result<string> {
  return validateRequiredText(reason.trim(), MAX_LENGTH.comment, 'Say what needs to change.');
}

export function requestRework(
  project: Project,
  { senderId, targetId, reason }: ReworkRequest,
  { now }: ChangeContext,
): Result<Project> {
  if (!findStep(project, senderId)) return STEP_DELETED_FAILURE;
  if (!getReworkTargets(project, senderId).some(({ id }) => id === targetId)) {
    return createFailure(
      'Work can only go back from a step in progress to a finished earlier one.',
    );
  }
  const validReason = validateReworkReason(reason);
  if (!validReason.ok) return validReason;

  const resetIds = new Set(getReworkSteps(project, senderId, targetId).map(({ id }) => id));
  function resetSteps(source: Project): Project {
    return patchSteps(source, ({ id }) => {
      if (!resetIds.has(id)) return undefined;
      return id === targetId ? { ...CLEARED_TIMES, unblockedAt: now } : CLEARED_TIMES;
    });
  }
  // The second reset discards an end that was preserved for a delay step on a reset path.
  const resetProject = resetSteps(preserveElapsedDelays(project, resetSteps(project), now));

  // The request follows every Start so far, even when the clock was set backwards.
  const requestedAt = Math.max(now, ...project.steps.map(({ startedAt }) => startedAt ?? now));
  const runRecords = project.runRecords.map((record) => {
    const { stepId, rework } = record;
    if (stepId === null || rework !== null || !resetIds.has(stepId)) return record;
    const recordReason = stepId === targetId ? validReason.value : null;
    return { ...record, rework: { requestedAt, reason: recordReason } };
  });
  return createSuccess({ ...resetProject, runRecords });
}

/**
 * A rework request leaves other branches alone, so a started step may have an open predecessor
 * that was sent back at or after `startedAt`. This finds an open predecessor that was not.
 */
export function findBlockingPredecessor(
  project: Project,
  step: Step,
  startedAt: Instant,
): Step | undefined {
  return getOpenWorkPredecessors(project, step).find(({ id }) => {
    // Behind a delay step the order is unknown: the delay may have had a stored end at `startedAt`.
    const minRequestedAt = step.predecessorIds.includes(id) ? startedAt : -Infinity;
    return !project.runRecords.some(
      ({ stepId, rework }) =>
        stepId === id && rework !== null && rework.requestedAt >= minRequestedAt,
    );
  });
}
