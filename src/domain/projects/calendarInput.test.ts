import { getMondayTime } from '../../../test/support/builders';
import { buildCalendar } from '../../../test/support/calendars';
import { withTimeZone } from '../../../test/support/withTimeZone';
import { formatDayOff, getCalendarPreset, getNextDayOff, parseDayOff } from './calendarInput';

test.each([
  ['anyTime', null],
  ['officeHours', buildCalendar({ daysOff: ['2027-01-12'] })],
  ['custom', buildCalendar({ weekdays: [1, 2, 3, 4] })],
  ['custom', buildCalendar({ endMinute: 18 * 60 })],
])('recognizes the preset %s', (expectedPreset, calendar) => {
  expect(getCalendarPreset(calendar)).toBe(expectedPreset);
});

test.each([
  ['America/Chicago', '2027-01-11T12:00-06:00'],
  ['Pacific/Kiritimati', '2027-01-11T12:00+14:00'],
])('a day off keeps its date on a device in %s', async (timeZone, expectedTime) => {
  await withTimeZone(timeZone, async () => {
    const instant = parseDayOff('2027-01-11');

    expect(instant).toBe(Date.parse(expectedTime));
    expect(formatDayOff(instant)).toBe('2027-01-11');
  });
});

test.each([
  [[], '2027-01-12'],
  [['2027-01-31'], '2027-02-01'],
  [['2026-12-25'], '2027-01-12'],
])('after the days off %j, the next is %s', (daysOff, expectedDayOff) => {
  expect(getNextDayOff(buildCalendar({ daysOff }), getMondayTime('14:00'))).toBe(expectedDayOff);
});
