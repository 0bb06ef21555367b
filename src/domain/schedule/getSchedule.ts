import { getWorkingHoursBetween } from '../calendar/workingTime';
import { findCurrentRecord } from '../model/lookups';
import type { Project } from '../model/project';
import type { Instant } from '../time';
import { getLatestEnd, runForwardPass } from './forwardPass';
import { getStartDeadlines } from './lateness';
import { memoizeByProject } from './memoizeByProject';
import { createPlanNodes, hasActualTime, type PlanNode } from './planNode';
import { getEstimateDeadline, getRunningHours, getSpentHours } from './spentHours';
import type { Schedule, ScheduledStep } from './types';

function getNodeSpentHours(project: Project, node: PlanNode, now: Instant): number {
  const { step, status, readyAt, end } = node;
  if (status === 'waiting' || status === 'ready') return 0;
  if (step.kind === 'delay') {
    return getWorkingHoursBetween(null, readyAt, status === 'done' ? end : now);
  }
  if (status === 'in_progress') return getRunningHours(project.calendar, step, now);
  // The record keeps the hours as they were counted then, whatever the calendar is now.
  return (
    findCurrentRecord(project, step.id)?.actualHours ?? getSpentHours(project.calendar, step, end)
  );
}

function createScheduledStep(
  project: Project,
  node: PlanNode,
  now: Instant,
  startDeadline: Instant | null,
): ScheduledStep {
  const { step, status, start, end } = node;
  // After a rework request, a predecessor can end later than this step's stored start.
  const readyAt = hasActualTime(step) ? Math.min(node.readyAt, start) : node.readyAt;
  const finishDeadline =
    status === 'in_progress' ? getEstimateDeadline(project.calendar, step) : null;
  const lateAt = project.isArchived ? null : (finishDeadline ?? startDeadline);
  return {
    step,
    status,
    readyAt,
    plannedStart: step.kind === 'delay' ? readyAt : Math.min(start, end),
    plannedEnd: finishDeadline ?? end,
    expectedEnd: end,
    lateAt,
    isLate: lateAt !== null && now > lateAt,
    spentHours: getNodeSpentHours(project, node, now),
  };
}

/** The done share of the estimated work, below 100 while any step is open. */
function getProgressPercent(steps: readonly ScheduledStep[], isComplete: boolean): number {
  if (isComplete) return 100;
  let totalHours = 0;
  let doneHours = 0;
  for (const { step, status } of steps) {
    if (step.kind === 'delay') continue;
    totalHours += step.estHours;
    if (status === 'done') doneHours += step.estHours;
  }
  return totalHours === 0 ? 0 : Math.min(99, Math.round((100 * doneHours) / totalHours));
}

function computeSchedule(project: Project, now: Instant): Schedule {
  const nodes = createPlanNodes(project.steps);
  const startDeadlines = getStartDeadlines(project, runForwardPass(project, nodes, now));
  const steps = nodes.map((node) =>
    createScheduledStep(project, node, now, startDeadlines.get(node) ?? null),
  );
  const isComplete = steps.length > 0 && steps.every(({ status }) => status === 'done');
  return {
    now,
    steps,
    stepsById: new Map(steps.map((scheduledStep) => [scheduledStep.step.id, scheduledStep])),
    expectedFinish: steps.length > 0 ? getLatestEnd(nodes) : null,
    progressPercent: getProgressPercent(steps, isComplete),
    lateCount: steps.filter(({ isLate }) => isLate).length,
    isComplete,
  };
}

/** Everything that derives from `project` and the clock. */
export const getSchedule = memoizeByProject(computeSchedule);
