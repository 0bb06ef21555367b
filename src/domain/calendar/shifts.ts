import { memoizeByIdentity } from '../memoize';
import type { WorkCalendar } from '../model/project';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from '../time';
import { convertToInstant, convertToWallTime } from './timeZone';

export interface Interval {
  start: Instant;
  end: Instant;
}

interface Shift extends Interval {
  isWorkingDay: boolean;
}

function crossesMidnight(calendar: WorkCalendar): boolean {
  return calendar.endMinute <= calendar.startMinute;
}

function getShiftLengthMs(calendar: WorkCalendar): number {
  const lengthMs = (calendar.endMinute - calendar.startMinute) * MINUTE_MS;
  return crossesMidnight(calendar) ? lengthMs + DAY_MS : lengthMs;
}

/** The length of one working day: 24 hours without a calendar. */
export function getWorkingDayHours(calendar: WorkCalendar | null): number {
  return (calendar ? getShiftLengthMs(calendar) : DAY_MS) / HOUR_MS;
}

/**
 * The day that `instant` belongs to, counted from 1970-01-01 in the calendar's zone. Days change at
 * midnight, or halfway between two shifts when the shift crosses midnight.
 */
export function getDayIndex(calendar: WorkCalendar, instant: Instant): number {
  const boundaryMinute = crossesMidnight(calendar)
    ? (calendar.startMinute + calendar.endMinute) / 2
    : 0;
  const wallTime = convertToWallTime(calendar.timeZone, instant);
  return Math.floor((wallTime - boundaryMinute * MINUTE_MS) / DAY_MS);
}

function createShift(calendar: WorkCalendar, dayIndex: number): Shift {
  const date = new Date(dayIndex * DAY_MS);
  const wallStart = date.getTime() + calendar.startMinute * MINUTE_MS;
  return {
    start: convertToInstant(calendar.timeZone, wallStart),
    end: convertToInstant(calendar.timeZone, wallStart + getShiftLengthMs(calendar)),
    isWorkingDay:
      calendar.weekdays.includes(date.getUTCDay()) &&
      !calendar.daysOff.includes(date.toISOString().slice(0, 10)),
  };
}

const getShiftCache = memoizeByIdentity<WorkCalendar, Map<number, Shift>>(() => new Map());

/**
 * The working time of the day `dayIndex`, or null on a day off. A day that contains one of
 * `activityTimes` is a working day, with its shift extended to include that time.
 */
export function getWorkingInterval(
  calendar: WorkCalendar,
  dayIndex: number,
  activityTimes: readonly Instant[] = [],
): Interval | null {
  const shiftsByDayIndex = getShiftCache(calendar);
  let shift = shiftsByDayIndex.get(dayIndex);
  if (!shift) {
    shift = createShift(calendar, dayIndex);
    shiftsByDayIndex.set(dayIndex, shift);
  }

  let interval: Interval | null = shift.isWorkingDay ? shift : null;
  for (const time of activityTimes) {
    if (getDayIndex(calendar, time) !== dayIndex) continue;
    const { start, end }: Interval = interval ?? shift;
    interval = { start: Math.min(start, time), end: Math.max(end, time) };
  }
  return interval;
}
