import { formatElapsedTime } from '../format/quantities';
import type { Project } from '../model/project';
import type { Schedule } from '../schedule/types';
import { HOUR_MS, MINUTE_MS } from '../time';

/** A smaller difference from the baseline reads as "On plan". */
const PLAN_TOLERANCE_MS = 5 * MINUTE_MS;

export function isPastDueDate({ dueAt }: Project, { expectedFinish }: Schedule): boolean {
  return dueAt !== null && expectedFinish !== null && expectedFinish - dueAt >= MINUTE_MS;
}

/** "2h 10m to spare" or "3 days over"; null without a due date or steps. */
export function describeDueMargin(project: Project, schedule: Schedule): string | null {
  if (project.dueAt === null || schedule.expectedFinish === null) return null;
  const marginMs = project.dueAt - schedule.expectedFinish;
  const margin = formatElapsedTime(marginMs / HOUR_MS);
  if (isPastDueDate(project, schedule)) return `${margin} over`;
  return marginMs < MINUTE_MS ? 'no time to spare' : `${margin} to spare`;
}

/** "35m behind plan", "On plan"; null before the first Start. */
export function describeBaselineDrift(
  { baseline }: Project,
  { expectedFinish }: Schedule,
): string | null {
  if (baseline === null || expectedFinish === null) return null;
  const driftMs = expectedFinish - baseline.finishAt;
  if (Math.abs(driftMs) < PLAN_TOLERANCE_MS) return 'On plan';
  return `${formatElapsedTime(driftMs / HOUR_MS)} ${driftMs > 0 ? 'behind' : 'ahead of'} plan`;
}
