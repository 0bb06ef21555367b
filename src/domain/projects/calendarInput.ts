import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { WorkCalendar } from '../model/project';
import type { Instant } from '../time';

export type CalendarPreset = 'anyTime' | 'officeHours' | 'custom';

export const OFFICE_HOURS = { weekdays: [1, 2, 3, 4, 5], startMinute: 9 * 60, endMinute: 17 * 60 };

/** Days off and the time zone do not affect the preset. */
export function getCalendarPreset(calendar: WorkCalendar | null): CalendarPreset {
  if (calendar === null) return 'anyTime';
  const isOfficeHours =
    calendar.startMinute === OFFICE_HOURS.startMinute &&
    calendar.endMinute === OFFICE_HOURS.endMinute &&
    calendar.weekdays.join() === OFFICE_HOURS.weekdays.join();
  return isOfficeHours ? 'officeHours' : 'custom';
}

/** A date for showing a bare weekday (0 is Sunday) or time. Its week has no daylight saving change. */
export function getReferenceDay(weekday = 0): Instant {
  return new Date(2025, 0, 12 + weekday, 12).getTime();
}

/** Noon of the `YYYY-MM-DD` date on the device's clock, which no daylight saving change skips. */
export function parseDayOff(dayOff: string): Instant {
  return parseISO(`${dayOff}T12:00`).getTime();
}

/** The date of `instant` on the device's clock, as `YYYY-MM-DD`. */
export function formatDayOff(instant: Instant): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** The day after the last day off, so that a holiday is one tap a day. */
export function getNextDayOff({ daysOff }: WorkCalendar, from: Instant): string {
  const lastInstant = Math.max(from, ...daysOff.slice(-1).map(parseDayOff));
  return formatDayOff(addDays(lastInstant, 1).getTime());
}
