import type { Instant } from './time';

/** Minutes since midnight on the device's clock. */
export function getMinuteOfDay(instant: Instant): number {
  const date = new Date(instant);
  return date.getHours() * 60 + date.getMinutes();
}

/** The instant on the local date of `day` at which the device's clock shows `minuteOfDay`. */
export function setMinuteOfDay(day: Instant, minuteOfDay: number): Instant {
  return new Date(day).setHours(0, minuteOfDay, 0, 0);
}
