import type { Interval } from '../../../domain/calendar/shifts';
import { listWorkingIntervals } from '../../../domain/calendar/workingTime';
import type { Project, WorkCalendar } from '../../../domain/model/project';
import type { Schedule, ScheduledStep } from '../../../domain/schedule/types';
import { DAY_MS, HOUR_MS, type Instant } from '../../../domain/time';

/** A time range drawn across `width` points. */
export interface TimeAxis extends Interval {
  width: number;
}

const RANGE_PADDING = 0.04;
const MIN_SHADING_WIDTH = 5;
/** On a longer axis even a week off is too narrow to shade. */
const MAX_SHADED_SPAN_MS = 365 * DAY_MS;

export function getAxisX(axis: TimeAxis, instant: Instant): number {
  return ((instant - axis.start) / (axis.end - axis.start)) * axis.width;
}

/** The horizontal style of a view that covers `interval`. */
export function getAxisExtent(axis: TimeAxis, { start, end }: Interval, minWidth = 0) {
  const left = getAxisX(axis, start);
  return { left, width: Math.max(minWidth, getAxisX(axis, end) - left) };
}

export function isOnAxis(axis: TimeAxis, instant: Instant | null): instant is Instant {
  return instant !== null && instant >= axis.start && instant <= axis.end;
}

function listBarTimes(project: Project, steps: readonly ScheduledStep[]): Instant[] {
  return steps.flatMap(({ step, plannedStart, expectedEnd }) => {
    const baselineWindow = project.baseline?.windowsByStepId[step.id];
    const baselineTimes = baselineWindow ? [baselineWindow.start, baselineWindow.end] : [];
    return [plannedStart, expectedEnd, ...baselineTimes];
  });
}

function createPaddedRange(times: readonly Instant[]): Interval {
  const start = Math.min(...times);
  const end = Math.max(start + HOUR_MS, ...times);
  const padding = Math.round((end - start) * RANGE_PADDING);
  return { start: start - padding, end: end + padding };
}

/** Covers the bars of `steps`, which must not be empty. */
export function getBarRange(project: Project, steps: readonly ScheduledStep[]): Interval {
  return createPaddedRange(listBarTimes(project, steps));
}

/** Covers every bar, and now and the due date unless they would halve the width of the bars. */
export function getTimeRange(project: Project, schedule: Schedule): Interval {
  const barTimes = listBarTimes(project, schedule.steps);
  const { start, end } = createPaddedRange(barTimes);
  const markerTimes = [schedule.isComplete ? null : schedule.now, project.dueAt]
    .filter((time) => time !== null)
    .filter((time) => Math.max(start - time, time - end) <= end - start);
  return createPaddedRange([...barTimes, ...markerTimes]);
}

/** The non-working periods that are wide enough to shade: on a long axis, weekends but not nights. */
export function listNonWorkingIntervals(calendar: WorkCalendar | null, axis: TimeAxis): Interval[] {
  const spanMs = axis.end - axis.start;
  if (spanMs > MAX_SHADED_SPAN_MS) return [];
  const gaps: Interval[] = [];
  let gapStart = axis.start;
  for (const { start, end } of listWorkingIntervals(calendar, axis.start, axis.end)) {
    gaps.push({ start: gapStart, end: start });
    gapStart = end;
  }
  gaps.push({ start: gapStart, end: axis.end });
  return gaps.filter((gap) => getAxisExtent(axis, gap).width >= MIN_SHADING_WIDTH);
}
