import type { Project } from '../model/project';
import { getSchedule } from '../schedule/getSchedule';
import type { Instant } from '../time';
import { patchSteps } from './stepPatches';
import { hasRecordedProgress, isStepDone } from './stepProgress';

/**
 * A delay step's times derive from its predecessors, so a change from `previous` to `current`
 * can restart one that had elapsed. Where later work has already begun, this stores its end.
 */
export function preserveElapsedDelays(previous: Project, current: Project, now: Instant): Project {
  return patchSteps(current, (step) => {
    if (step.kind !== 'delay' || step.finishedAt !== null) return undefined;
    const previousEntry = getSchedule(previous, now).stepsById.get(step.id);
    if (previousEntry?.status !== 'done') return undefined;
    const isRestarted = !isStepDone(getSchedule(current, now), step.id);
    return isRestarted && hasRecordedProgress(current, step)
      ? { finishedAt: previousEntry.plannedEnd }
      : undefined;
  });
}
