import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TimeFormatter } from '../format/timeFormatter';
import { DAY_MS, MINUTE_MS, type Instant } from '../time';
import type { Forecast } from './forecastFinish';

const DISPLAY_PRECISION_MS = 5 * MINUTE_MS;
const MIN_DAY_RANGE_MS = 2 * DAY_MS;

/** Rounds up, so that a forecast instant is never shown in the past. */
export function roundForecastInstant(instant: Instant): Instant {
  return Math.ceil(instant / DISPLAY_PRECISION_MS) * DISPLAY_PRECISION_MS;
}

function formatInterval(start: Instant, end: Instant, now: Instant, formatter: TimeFormatter) {
  const { formatTime, formatInlineDay, formatInlineDateTime, formatWithOptions } = formatter;
  if (start === end) return formatInlineDateTime(start, now);

  const daysUntilEnd = differenceInCalendarDays(end, now);
  if (differenceInCalendarDays(end, start) === 0) {
    const startText = daysUntilEnd === 0 ? formatTime(start) : formatInlineDateTime(start, now);
    return `${startText} – ${formatTime(end)}`;
  }
  // From a week ahead, a weekday alone is ambiguous.
  if (end - start < MIN_DAY_RANGE_MS && daysUntilEnd < 7) {
    return [start, end]
      .map(
        (instant) => `${formatWithOptions(instant, { weekday: 'short' })} ${formatTime(instant)}`,
      )
      .join(' – ');
  }
  return `${formatInlineDay(start, now)} – ${formatInlineDay(end, now)}`;
}

/** "Likely 15:35 – 17:10". A long or distant range over several days leaves out the times. */
export function formatForecastInterval(
  { start, end }: Forecast['forecastInterval'],
  now: Instant,
  formatter: TimeFormatter,
): string {
  return `Likely ${formatInterval(roundForecastInstant(start), roundForecastInstant(end), now, formatter)}`;
}

/** In steps of 5%, and never as a certainty. */
export function formatProbability(probability: number): string {
  if (probability > 0.95) return 'Over 95%';
  if (probability < 0.05) return 'Under 5%';
  return `${Math.round(probability * 20) * 5}%`;
}
