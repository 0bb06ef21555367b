import { getJanuaryTime } from '../../../test/support/builders';
import { buildCalendar } from '../../../test/support/calendars';
import {
  addWorkingHours,
  getNextWorkingInstant,
  getWorkingHoursBetween,
  subtractWorkingHours,
} from './workingTime';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

describe('weekdays, 09:00 to 17:00', () => {
  const calendar = buildCalendar();

  test('24 h from Monday 09:00 end on Wednesday at 17:00', () => {
    expect(addWorkingHours(calendar, getJanuaryTime(11, '09:00'), 24)).toBe(
      getJanuaryTime(13, '17:00'),
    );
  });

  test('8 h from Friday 15:00 end on Monday at 15:00', () => {
    expect(addWorkingHours(calendar, getJanuaryTime(15, '15:00'), 8)).toBe(
      getJanuaryTime(18, '15:00'),
    );
  });

  test('a day off is skipped', () => {
    const calendarWithDayOff = buildCalendar({ daysOff: ['2027-01-25'] });

    expect(addWorkingHours(calendarWithDayOff, getJanuaryTime(22, '13:00'), 8)).toBe(
      getJanuaryTime(26, '13:00'),
    );
  });

  test('the next working instant after the end of Friday is Monday 09:00', () => {
    expect(getNextWorkingInstant(calendar, getJanuaryTime(15, '17:00'))).toBe(
      getJanuaryTime(18, '09:00'),
    );
  });

  test('subtracting a whole day gives the start of that shift', () => {
    expect(subtractWorkingHours(calendar, getJanuaryTime(18, '09:00'), 8)).toBe(
      getJanuaryTime(15, '09:00'),
    );
  });

  test('a reversed range has no hours', () => {
    expect(
      getWorkingHoursBetween(calendar, getJanuaryTime(12, '12:00'), getJanuaryTime(11, '12:00')),
    ).toBe(0);
  });
});

describe('shifts across midnight', () => {
  const nightFields = { startMinute: 22 * 60, endMinute: 6 * 60 };

  test("Friday's shift runs into Saturday, and Sunday has none", () => {
    expect(addWorkingHours(buildCalendar(nightFields), getJanuaryTime(16, '04:00'), 3)).toBe(
      getJanuaryTime(18, '23:00'),
    );
  });

  test('a day off removes the shift that starts on it', () => {
    const calendar = buildCalendar({ ...nightFields, daysOff: ['2027-01-12'] });

    expect(
      getWorkingHoursBetween(calendar, getJanuaryTime(12, '00:00'), getJanuaryTime(13, '12:00')),
    ).toBe(6);
  });

  test('equal start and end times give 24-hour shifts', () => {
    const calendar = buildCalendar({ startMinute: 0, endMinute: 0 });

    expect(
      getWorkingHoursBetween(calendar, getJanuaryTime(10, '12:00'), getJanuaryTime(17, '12:00')),
    ).toBe(120);
  });
});

describe('time zones', () => {
  test("shifts follow the calendar's zone", () => {
    const calendar = buildCalendar({ timeZone: 'Asia/Kathmandu' });

    const start = getNextWorkingInstant(calendar, Date.parse('2027-01-11T00:00+05:45'));

    expect(start).toBe(Date.parse('2027-01-11T09:00+05:45'));
  });

  test('without a calendar, 8 h across the spring change are 8 elapsed hours', () => {
    const end = addWorkingHours(null, Date.parse('2027-03-27T22:00+01:00'), 8);

    expect(end).toBe(Date.parse('2027-03-28T07:00+02:00'));
  });

  test.each([
    ['Europe/Berlin', '2027-03-26T15:00+01:00', '2027-03-29T15:00+02:00'],
    ['Europe/Berlin', '2027-10-29T15:00+02:00', '2027-11-01T15:00+01:00'],
    ['America/Chicago', '2027-03-12T15:00-06:00', '2027-03-15T15:00-05:00'],
    ['Australia/Lord_Howe', '2027-04-02T15:00+11:00', '2027-04-05T15:00+10:30'],
  ])('in %s, one working day from %s ends at the same local time', (timeZone, from, end) => {
    expect(addWorkingHours(buildCalendar({ timeZone }), Date.parse(from), 8)).toBe(Date.parse(end));
  });

  test.each([
    ['2027-03-27T12:00Z', '2027-03-28T12:00Z', 7],
    ['2027-10-30T12:00Z', '2027-10-31T12:00Z', 9],
  ])('the 22:00 to 06:00 shift from %s to %s in Berlin has %d hours', (from, to, hours) => {
    const calendar = buildCalendar({
      timeZone: 'Europe/Berlin',
      weekdays: EVERY_DAY,
      startMinute: 22 * 60,
      endMinute: 6 * 60,
    });

    expect(getWorkingHoursBetween(calendar, Date.parse(from), Date.parse(to))).toBe(hours);
  });

  test('a shift that starts in the skipped hour moves forward by that hour', () => {
    const calendar = buildCalendar({
      timeZone: 'Europe/Berlin',
      weekdays: EVERY_DAY,
      startMinute: 2 * 60 + 30,
    });

    const start = getNextWorkingInstant(calendar, Date.parse('2027-03-28T00:00+01:00'));

    expect(start).toBe(Date.parse('2027-03-28T03:30+02:00'));
  });
});
