import {
  buildProject,
  buildSteps,
  getJanuaryTime,
  MONDAY_0900,
} from '../../../../test/support/builders';
import { buildCalendar } from '../../../../test/support/calendars';
import { createTimeFormatter } from '../../../domain/format/timeFormatter';
import { getSchedule } from '../../../domain/schedule/getSchedule';
import { createTicks } from './ticks';
import { getTimeRange, listNonWorkingIntervals } from './timeAxis';

const formatter = createTimeFormatter({ languageTag: 'en-GB', uses24HourClock: true });

function buildAxis(end) {
  return { start: MONDAY_0900, end, width: 240 };
}

describe('getTimeRange', () => {
  function getRange(fields) {
    const project = buildProject({ steps: buildSteps('a:4 b:4:a'), ...fields });
    return getTimeRange(project, getSchedule(project, MONDAY_0900));
  }

  test('includes a due date near the finish', () => {
    expect(getRange({ dueAt: getJanuaryTime(11, '20:00') }).end).toBeGreaterThan(
      getJanuaryTime(11, '20:00'),
    );
  });

  test('leaves out a distant due date', () => {
    expect(getRange({ dueAt: getJanuaryTime(29, '17:00') }).end).toBeLessThan(
      getJanuaryTime(11, '18:00'),
    );
  });

  test('leaves out now when the project starts much later', () => {
    expect(getRange({ startAt: getJanuaryTime(25, '09:00') }).start).toBeGreaterThan(
      getJanuaryTime(25, '08:00'),
    );
  });

  test('includes a baseline that precedes the current plan', () => {
    const window = { start: getJanuaryTime(8, '09:00'), end: getJanuaryTime(8, '13:00') };
    const baseline = {
      startAt: window.start,
      finishAt: window.end,
      windowsByStepId: { a: window },
    };

    expect(getRange({ baseline }).start).toBeLessThan(window.start);
  });
});

describe('createTicks', () => {
  test.each([
    ['a day', getJanuaryTime(11, '17:00'), ['10:00', '12:00', '14:00', '16:00']],
    ['two days', getJanuaryTime(12, '21:00'), ['12:00', 'Tue', '12:00']],
    ['a week', getJanuaryTime(18, '17:00'), ['Wed 13', 'Fri 15', 'Sun 17']],
    ['a month', getJanuaryTime(39, '09:00'), ['18 Jan', '25 Jan', '1 Feb', '8 Feb']],
    ['four months', getJanuaryTime(125, '09:00'), ['Feb', 'Mar', 'Apr', 'May']],
    ['seven years', getJanuaryTime(2555, '09:00'), ['2029', '2031', '2033']],
  ])('labels an axis of %s', (_name, end, labels) => {
    expect(createTicks(buildAxis(end), formatter).map(({ label }) => label)).toEqual(labels);
  });
});

describe('listNonWorkingIntervals', () => {
  test('a project without a calendar has none', () => {
    expect(listNonWorkingIntervals(null, buildAxis(getJanuaryTime(18, '17:00')))).toEqual([]);
  });

  test('a short axis has the nights', () => {
    expect(
      listNonWorkingIntervals(buildCalendar(), buildAxis(getJanuaryTime(12, '17:00'))),
    ).toEqual([{ start: getJanuaryTime(11, '17:00'), end: getJanuaryTime(12, '09:00') }]);
  });

  test('a long axis has only the weekends', () => {
    const [first] = listNonWorkingIntervals(
      buildCalendar(),
      buildAxis(getJanuaryTime(60, '17:00')),
    );

    expect(first).toEqual({ start: getJanuaryTime(15, '17:00'), end: getJanuaryTime(18, '09:00') });
  });
});
