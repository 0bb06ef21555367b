import type { WorkCalendar } from '../../src/domain/model/project';

/** Monday to Friday, 09:00 to 17:00, in the zone of `getJanuaryTime` unless `fields` says otherwise. */
export function buildCalendar(fields: Partial<WorkCalendar> = {}): WorkCalendar {
  return {
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    weekdays: [1, 2, 3, 4, 5],
    startMinute: 9 * 60,
    endMinute: 17 * 60,
    daysOff: [],
    ...fields,
  };
}
