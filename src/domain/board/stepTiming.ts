import { formatDuration, formatElapsedTime } from '../format/quantities';
import type { TimeFormatter } from '../format/timeFormatter';
import type { ScheduledStep } from '../schedule/types';
import { HOUR_MS, MINUTE_MS, type Instant } from '../time';
import { isRecentHandoff } from './recentHandoffs';

const ONE_MINUTE_HOURS = 1 / 60;

/** "25m late" or "not started for 26h"; null when the step is not late. */
export function describeLateness(entry: ScheduledStep, now: Instant): string | null {
  if (!entry.isLate) return null;
  if (entry.status === 'ready') {
    return `not started for ${formatElapsedTime((now - entry.readyAt) / HOUR_MS)}`;
  }
  return `${formatDuration(Math.max(entry.spentHours - entry.step.estHours, ONE_MINUTE_HOURS))} late`;
}

/** What a row says about time after the assignee's name, apart from lateness. */
export function describeTiming(
  entry: ScheduledStep,
  now: Instant,
  formatter: TimeFormatter,
): string {
  const { step, status, isLate, spentHours, readyAt, plannedStart, plannedEnd } = entry;
  const estimate = formatDuration(step.estHours);
  switch (status) {
    case 'done':
      return `took ${step.kind === 'delay' ? formatElapsedTime(spentHours) : formatDuration(spentHours)}`;
    case 'in_progress':
      if (step.kind === 'delay') return `${formatElapsedTime((plannedEnd - now) / HOUR_MS)} left`;
      return isLate ? formatDuration(spentHours) : `${formatDuration(spentHours)} of ${estimate}`;
    case 'ready':
      if (isRecentHandoff(entry, now)) return `${estimate} · just handed over`;
      if (readyAt <= now + MINUTE_MS) return estimate;
      return `${estimate} · from ${formatter.formatInlineDateTime(readyAt, now)}`;
    case 'waiting':
      return formatter.formatInlineDateTime(plannedStart, now);
  }
}
