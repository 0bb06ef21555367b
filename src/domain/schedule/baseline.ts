import type { Baseline, Project } from '../model/project';
import type { Instant } from '../time';
import { getSchedule } from './getSchedule';

/** The plan of `project` at `now`, to keep for comparison. */
export function createBaseline(project: Project, now: Instant): Baseline {
  const { steps, expectedFinish } = getSchedule(project, now);
  const finishAt = expectedFinish ?? project.startAt;
  return {
    startAt: Math.min(finishAt, ...steps.map(({ plannedStart }) => plannedStart)),
    finishAt,
    windowsByStepId: Object.fromEntries(
      steps.map(({ step, plannedStart, expectedEnd }) => [
        step.id,
        { start: plannedStart, end: expectedEnd },
      ]),
    ),
  };
}
