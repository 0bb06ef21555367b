import type { Project, Step } from '../model/project';
import type { Instant } from '../time';
import { getLatestEnd, runForwardPass } from './forwardPass';
import { createPlanNodes } from './planNode';
import { getRunningHours } from './spentHours';

/**
 * Returns a function that runs the scheduler with other durations and gives the finish, or `now`
 * for a project without steps. It calls `getRemainingHours` once for each open work step.
 */
export function createFinishSimulator(project: Project, now: Instant) {
  const nodes = createPlanNodes(project.steps);
  const spentHoursByStep = new Map(
    project.steps
      .filter((step) => step.startedAt !== null && step.finishedAt === null)
      .map((step) => [step, getRunningHours(project.calendar, step, now)]),
  );

  return function simulateFinish(
    getRemainingHours: (step: Step, spentHours: number) => number,
  ): Instant {
    if (nodes.length === 0) return now;
    runForwardPass(project, nodes, now, (step) =>
      getRemainingHours(step, spentHoursByStep.get(step) ?? 0),
    );
    return getLatestEnd(nodes);
  };
}
