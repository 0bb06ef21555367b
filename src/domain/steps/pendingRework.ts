import type { Project } from '../model/project';

/** The rework request that reset the step, until the step is finished again. */
export function findPendingRework(project: Project, stepId: string) {
  const latestRecord = project.runRecords.filter((record) => record.stepId === stepId).at(-1);
  const rework = latestRecord?.rework;
  // Only the target of a request has its reason; the steps after it were reset along with it.
  return rework?.reason ? { requestedAt: rework.requestedAt, reason: rework.reason } : undefined;
}
