import { addWorkingHours, getWorkingHoursBetween } from '../calendar/workingTime';
import type { Step, WorkCalendar } from '../model/project';
import type { Instant } from '../time';

/** When the current period of work began: at Reopen, otherwise at Start. Null if unstarted. */
export function getActiveSince(step: Step): Instant | null {
  return step.startedAt === null ? null : (step.resumption?.resumedAt ?? step.startedAt);
}

function sumHours(calendar: WorkCalendar | null, step: Step, until: Instant, isFinish: boolean) {
  const activeSince = getActiveSince(step);
  if (activeSince === null) return 0;
  const activityTimes = isFinish ? [activeSince, until] : [activeSince];
  const priorHours = step.resumption?.priorHours ?? 0;
  return priorHours + getWorkingHoursBetween(calendar, activeSince, until, activityTimes);
}

/** The actual hours of a work step that is finished at `finishedAt`. */
export function getSpentHours(calendar: WorkCalendar | null, step: Step, finishedAt: Instant) {
  return sumHours(calendar, step, finishedAt, true);
}

/** The hours of a work step that is still open at `now`, which does not extend the working day. */
export function getRunningHours(calendar: WorkCalendar | null, step: Step, now: Instant) {
  return sumHours(calendar, step, now, false);
}

/** When the estimate of a started work step runs out, or ran out; null for an unstarted step. */
export function getEstimateDeadline(calendar: WorkCalendar | null, step: Step): Instant | null {
  const activeSince = getActiveSince(step);
  if (activeSince === null) return null;
  const unspentHours = step.estHours - (step.resumption?.priorHours ?? 0);
  const activityTimes = step.finishedAt === null ? [activeSince] : [activeSince, step.finishedAt];
  return addWorkingHours(calendar, activeSince, unspentHours, activityTimes);
}
