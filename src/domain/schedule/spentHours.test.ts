import { buildStep, getJanuaryTime } from '../../../test/support/builders';
import { buildCalendar } from '../../../test/support/calendars';
import { getRunningHours, getSpentHours } from './spentHours';

const calendar = buildCalendar();

test.each([
  ['Friday 16:00 to 19:00', 3, getJanuaryTime(15, '16:00'), getJanuaryTime(15, '19:00')],
  ['Friday 16:00 to Monday 10:00', 2, getJanuaryTime(15, '16:00'), getJanuaryTime(18, '10:00')],
  ['Saturday 10:00 to 12:00', 2, getJanuaryTime(16, '10:00'), getJanuaryTime(16, '12:00')],
  ['Saturday 10:00 to Monday 10:00', 8, getJanuaryTime(16, '10:00'), getJanuaryTime(18, '10:00')],
  ['Monday 07:00 to 10:00', 3, getJanuaryTime(11, '07:00'), getJanuaryTime(11, '10:00')],
  ['Monday 19:00 to 20:00', 1, getJanuaryTime(11, '19:00'), getJanuaryTime(11, '20:00')],
  ['Monday 12:00 to 11:00', 0, getJanuaryTime(11, '12:00'), getJanuaryTime(11, '11:00')],
])('%s is %d h on weekdays from 09:00 to 17:00', (_name, hours, startedAt, finishedAt) => {
  expect(getSpentHours(calendar, buildStep({ startedAt }), finishedAt)).toBe(hours);
});

test('a finish just after a night shift extends that shift', () => {
  const nightCalendar = buildCalendar({ startMinute: 22 * 60, endMinute: 6 * 60 });
  const step = buildStep({ startedAt: getJanuaryTime(12, '04:00') });

  expect(getSpentHours(nightCalendar, step, getJanuaryTime(12, '07:30'))).toBe(3.5);
});

test('the time between Finish and Reopen is left out', () => {
  const resumption = { resumedAt: getJanuaryTime(13, '09:00'), priorHours: 2 };
  const step = buildStep({ startedAt: getJanuaryTime(11, '09:00'), resumption });

  expect(getSpentHours(null, step, getJanuaryTime(13, '10:00'))).toBe(3);
});

test('an open step gains no hours over the weekend', () => {
  const step = buildStep({ startedAt: getJanuaryTime(15, '16:00') });

  expect(getRunningHours(calendar, step, getJanuaryTime(16, '15:00'))).toBe(1);
});
