import {
  buildProject,
  buildSteps,
  getJanuaryTime as at,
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
    expect(getRange({ dueAt: at(11, '20:00') }).end).toBeGreaterThan(at(11, '20:00'));
  });

  test('leaves out a distant due date', () => {
    expect(getRange({ dueAt: at(29, '17:00') }).end).toBeLessThan(at(11, '18:00'));
  });

  test('leaves out now when the project starts much later', () => {
    expect(getRange({ startAt: at(25, '09:00') }).start).toBeGreaterThan(at(25, '08:00'));
  });

  test('includes a baseline that precedes the current plan', () => {
    const window = { start: at(8, '09:00'), end: at(8, '13:00') };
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
    ['a day', at(11, '17:00'), ['10:00', '12:00', '14:00', '16:00']],
    ['two days', at(12, '21:00'), ['12:00', 'Tue', '12:00']],
    ['a week', at(18, '17:00'), ['Wed 13', 'Fri 15', 'Sun 17']],
    ['a month', at(39, '09:00'), ['18 Jan', '25 Jan', '1 Feb', '8 Feb']],
    ['four months', at(125, '09:00'), ['Feb', 'Mar', 'Apr', 'May']],
    ['seven years', at(2555, '09:00'), ['2029', '2031', '2033']],
  ])('labels an axis of %s', (_name, end, labels) => {
    expect(createTicks(buildAxis(end), formatter).map(({ label }) => label)).toEqual(labels);
  });
});

describe('listNonWorkingIntervals', () => {
  test('a project without a calendar has none', () => {
    expect(listNonWorkingIntervals(null, buildAxis(at(18, '17:00')))).toEqual([]);
  });

  test('a short axis has the nights', () => {
    expect(listNonWorkingIntervals(buildCalendar(), buildAxis(at(12, '17:00')))).toEqual([
      { start: at(11, '17:00'), end: at(12, '09:00') },
    ]);
  });

  test('a long axis has only the weekends', () => {
    const [first] = listNonWorkingIntervals(buildCalendar(), buildAxis(at(60, '17:00')));

    expect(first).toEqual({ start: at(15, '17:00'), end: at(18, '09:00') });
  });
});
