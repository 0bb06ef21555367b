import { findStep, findSteps } from '../model/lookups';
import type { Project, Step } from '../model/project';
import { hasActualTime } from '../schedule/planNode';
import type { Schedule } from '../schedule/types';
import { getSuccessorIds } from '../stepGraph';

export function isStepDone(schedule: Schedule, stepId: string): boolean {
  return schedule.stepsById.get(stepId)?.status === 'done';
}

export function getOpenPredecessors(project: Project, schedule: Schedule, step: Step): Step[] {
  return findSteps(project, step.predecessorIds).filter(({ id }) => !isStepDone(schedule, id));
}

/** Direct successors and, in turn, the successors of each delay step among them. */
export function getSuccessorsThroughDelays(project: Project, stepId: string): Step[] {
  const successorIds = new Set(getSuccessorIds(project.steps, stepId));
  // A Set iterator also visits the entries added during iteration.
  for (const successorId of successorIds) {
    if (findStep(project, successorId)?.kind !== 'delay') continue;
    for (const id of getSuccessorIds(project.steps, successorId)) successorIds.add(id);
  }
  return findSteps(project, [...successorIds]);
}

export function hasSuccessorProgress(project: Project, stepId: string): boolean {
  return getSuccessorsThroughDelays(project, stepId).some(hasActualTime);
}

/**
 * Whether a stored Start or Finish depends on `step`. A delay step that only the clock has
 * advanced has no recorded progress, so an edit may still extend or restart it.
 */
export function hasRecordedProgress(project: Project, step: Step): boolean {
  return hasActualTime(step) || (step.kind === 'delay' && hasSuccessorProgress(project, step.id));
}

/**
 * The unfinished work steps that precede `step` directly or through delay steps that have no
 * stored finish. The result does not depend on the clock.
 */
export function getOpenWorkPredecessors(project: Project, step: Step): Step[] {
  const predecessorIds = new Set(step.predecessorIds);
  for (const predecessorId of predecessorIds) {
    const predecessor = findStep(project, predecessorId);
    if (predecessor?.kind !== 'delay' || predecessor.finishedAt !== null) continue;
    for (const id of predecessor.predecessorIds) predecessorIds.add(id);
  }
  return findSteps(project, [...predecessorIds]).filter(
    ({ kind, finishedAt }) => kind === 'work' && finishedAt === null,
  );
}
