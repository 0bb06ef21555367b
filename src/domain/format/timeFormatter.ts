import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Instant } from '../time';

export interface LocalePreferences {
  /** BCP 47 tag. */
  languageTag: string;
  uses24HourClock: boolean;
}

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

export type TimeFormatter = ReturnType<typeof createTimeFormatter>;

/** Formats instants in the device's time zone. Intl formats are slow to create, so each is cached. */
export function createTimeFormatter({ languageTag, uses24HourClock }: LocalePreferences) {
  const formatsByOptions = new Map<string, Intl.DateTimeFormat>();

  function formatWithOptions(instant: Instant, options: Intl.DateTimeFormatOptions): string {
    const cacheKey = JSON.stringify(options);
    const format = formatsByOptions.get(cacheKey) ?? new Intl.DateTimeFormat(languageTag, options);
    formatsByOptions.set(cacheKey, format);
    return format.format(instant);
  }

  /** "15:50" or "3:50 PM". */
  function formatTime(instant: Instant): string {
    if (!uses24HourClock) {
      return formatWithOptions(instant, { hour: 'numeric', minute: '2-digit', hour12: true });
    }
    const time = formatWithOptions(instant, { hour: '2-digit', minute: '2-digit', hour12: false });
    // Hermes on Android counts the hours from 1 to 24.
    return time.replace(/^24/, '00');
  }

  /** "Wed 10 Feb", with the year when it differs from that of `now`. */
  function formatDate(instant: Instant, now: Instant): string {
    const isSameYear = new Date(instant).getFullYear() === new Date(now).getFullYear();
    return formatWithOptions(
      instant,
      isSameYear
        ? { weekday: 'short', day: 'numeric', month: 'short' }
        : { day: 'numeric', month: 'short', year: 'numeric' },
    );
  }

  function getRelativeDayName(instant: Instant, now: Instant): string | undefined {
    return RELATIVE_DAY_NAMES.get(differenceInCalendarDays(instant, now));
  }

  /** "Today" or "Wed 10 Feb". */
  function formatDay(instant: Instant, now: Instant): string {
    return getRelativeDayName(instant, now) ?? formatDate(instant, now);
  }

  /** "Today, 15:50". */
  function formatDateTime(instant: Instant, now: Instant): string {
    return `${formatDay(instant, now)}, ${formatTime(instant)}`;
  }

  /** "today" or "Wed 10 Feb", for use inside a sentence. */
  function formatInlineDay(instant: Instant, now: Instant): string {
    return getRelativeDayName(instant, now)?.toLowerCase() ?? formatDate(instant, now);
  }

  /** "today, 15:50", for use inside a sentence. */
  function formatInlineDateTime(instant: Instant, now: Instant): string {
    return `${formatInlineDay(instant, now)}, ${formatTime(instant)}`;
  }

  /** "11:55 – 13:55" for today; otherwise each day is named once. */
  function formatRange(start: Instant, end: Instant, now: Instant): string {
    const isSingleDay = differenceInCalendarDays(end, start) === 0;
    if (!isSingleDay) return `${formatDateTime(start, now)} – ${formatDateTime(end, now)}`;
    const isToday = differenceInCalendarDays(start, now) === 0;
    return `${isToday ? formatTime(start) : formatDateTime(start, now)} – ${formatTime(end)}`;
  }

  return {
    formatWithOptions,
    formatTime,
    formatDate,
    formatDateTime,
    formatInlineDay,
    formatInlineDateTime,
    formatRange,
  };
}
