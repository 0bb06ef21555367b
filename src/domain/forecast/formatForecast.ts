import type { TimeFormatter } from '../format/timeFormatter';
import { DAY_MS, MINUTE_MS, type Instant } from '../time';
import type { Forecast } from './forecastFinish';

const DISPLAY_PRECISION_MS = 5 * MINUTE_MS;
const MIN_DAY_RANGE_MS = 2 * DAY_MS;

/** Rounds up, so that a forecast instant is never shown in the past. */
export function roundForecastInstant(instant: Instant): Instant {
  return Math.ceil(instant / DISPLAY_PRECISION_MS) * DISPLAY_PRECISION_MS;
}

/** "Likely 15:35 – 17:10". A range of several days leaves out the times. */
export function formatForecastInterval(
  interval: Forecast['forecastInterval'],
  now: Instant,
  formatter: TimeFormatter,
): string {
  const start = roundForecastInstant(interval.start);
  const end = roundForecastInstant(interval.end);
  if (start === end) return `Likely ${formatter.formatInlineDateTime(start, now)}`;
  if (end - start < MIN_DAY_RANGE_MS) return `Likely ${formatter.formatRange(start, end, now)}`;
  return `Likely ${formatter.formatDay(start, now)} – ${formatter.formatDay(end, now)}`;
}

/** In steps of 5%, and never as a certainty. */
export function formatProbability(probability: number): string {
  if (probability > 0.95) return 'Over 95%';
  if (probability < 0.05) return 'Under 5%';
  return `${Math.round(probability * 20) * 5}%`;
}
