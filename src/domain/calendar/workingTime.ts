// Arithmetic in working hours. With a null `calendar` every instant is working time.
// `activityTimes` are one step's Start and Finish: see `getWorkingInterval`.
import type { WorkCalendar } from '../model/project';
import { HOUR_MS, type Instant } from '../time';
import { getDayIndex, getWorkingInterval, type Interval } from './shifts';

/** The working time from `from` to `to`, in order. */
export function listWorkingIntervals(
  calendar: WorkCalendar | null,
  from: Instant,
  to: Instant,
  activityTimes?: readonly Instant[],
): Interval[] {
  if (to <= from) return [];
  if (!calendar) return [{ start: from, end: to }];

  const intervals: Interval[] = [];
  const lastDayIndex = getDayIndex(calendar, to);
  for (let dayIndex = getDayIndex(calendar, from); dayIndex <= lastDayIndex; dayIndex++) {
    const interval = getWorkingInterval(calendar, dayIndex, activityTimes);
    if (!interval) continue;
    const start = Math.max(interval.start, intervals.at(-1)?.end ?? from);
    const end = Math.min(interval.end, to);
    if (start < end) intervals.push({ start, end });
  }
  return intervals;
}

/** Zero when `to` is not after `from`. */
export function getWorkingHoursBetween(
  calendar: WorkCalendar | null,
  from: Instant,
  to: Instant,
  activityTimes?: readonly Instant[],
): number {
  const intervals = listWorkingIntervals(calendar, from, to, activityTimes);
  return intervals.reduce((totalMs, { start, end }) => totalMs + end - start, 0) / HOUR_MS;
}

/** The earliest instant at which `hours` of work, begun at `from`, are complete. */
export function addWorkingHours(
  calendar: WorkCalendar | null,
  from: Instant,
  hours: number,
  activityTimes?: readonly Instant[],
): Instant {
  let remainingMs = Math.max(0, Math.round(hours * HOUR_MS));
  if (!calendar) return from + remainingMs;

  let cursor = from;
  for (let dayIndex = getDayIndex(calendar, from); remainingMs > 0; dayIndex++) {
    const interval = getWorkingInterval(calendar, dayIndex, activityTimes);
    if (!interval || interval.end <= cursor) continue;
    const start = Math.max(interval.start, cursor);
    cursor = Math.min(interval.end, start + remainingMs);
    remainingMs -= Math.max(0, cursor - start);
  }
  return cursor;
}

/** The latest instant at which `hours` of work can begin and be complete by `to`. */
export function subtractWorkingHours(
  calendar: WorkCalendar | null,
  to: Instant,
  hours: number,
): Instant {
  let remainingMs = Math.max(0, Math.round(hours * HOUR_MS));
  if (!calendar) return to - remainingMs;

  let cursor = to;
  for (let dayIndex = getDayIndex(calendar, to); remainingMs > 0; dayIndex--) {
    const interval = getWorkingInterval(calendar, dayIndex);
    if (!interval || interval.start >= cursor) continue;
    const end = Math.min(interval.end, cursor);
    cursor = Math.max(interval.start, end - remainingMs);
    remainingMs -= Math.max(0, end - cursor);
  }
  return cursor;
}

/** `instant` itself during a shift, otherwise the start of the next shift. */
export function getNextWorkingInstant(calendar: WorkCalendar | null, instant: Instant): Instant {
  if (!calendar) return instant;
  for (let dayIndex = getDayIndex(calendar, instant); ; dayIndex++) {
    const interval = getWorkingInterval(calendar, dayIndex);
    if (interval && interval.end > instant) return Math.max(interval.start, instant);
  }
}
