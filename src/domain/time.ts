/** Milliseconds since the Unix epoch. */
export type Instant = number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Minutes since midnight on the device's clock. */
export function getMinuteOfDay(instant: Instant): number {
  const date = new Date(instant);
  return date.getHours() * 60 + date.getMinutes();
}

/** The instant on the local date of `day` at which the device's clock shows `minuteOfDay`. */
export function setMinuteOfDay(day: Instant, minuteOfDay: number): Instant {
  return new Date(day).setHours(0, minuteOfDay, 0, 0);
}
