import type { Interval } from '../../../domain/calendar/shifts';
import type { WorkCalendar } from '../../../domain/model/project';
import { getEstimateDeadline } from '../../../domain/schedule/spentHours';
import type { ScheduledStep } from '../../../domain/schedule/types';

/** The part of a started step's bar that lies past its estimate, if any. */
export function getOverrun(
  calendar: WorkCalendar | null,
  { step, spentHours, expectedEnd }: ScheduledStep,
): Interval | null {
  const deadline = spentHours > step.estHours ? getEstimateDeadline(calendar, step) : null;
  return deadline === null ? null : { start: deadline, end: expectedEnd };
}
