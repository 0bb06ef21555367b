import {
  buildProject,
  buildRunRecord,
  buildSteps,
  getJanuaryTime,
} from '../../../test/support/builders';
import { buildCalendar } from '../../../test/support/calendars';
import { getSchedule } from './getSchedule';

function getSteps(steps, now, startAt = now) {
  return getSchedule(buildProject({ steps, startAt, calendar: buildCalendar() }), now).steps;
}

test('a delay runs through the weekend, and the work after it starts on Monday', () => {
  const steps = buildSteps('delay:48 b:1:delay', { delay: { kind: 'delay' } });

  const ends = getSteps(steps, getJanuaryTime(15, '16:00')).map(({ plannedEnd }) => plannedEnd);

  expect(ends).toEqual([getJanuaryTime(17, '16:00'), getJanuaryTime(18, '10:00')]);
});

test('the successor of a step that ends with the shift starts the next morning', () => {
  const [, successor] = getSteps(buildSteps('a:8 b:1:a'), getJanuaryTime(11, '09:00'));

  expect(successor.plannedStart).toBe(getJanuaryTime(12, '09:00'));
});

test('an in-progress step is not late over the weekend', () => {
  const steps = buildSteps('a:2', { a: { startedAt: getJanuaryTime(15, '16:00') } });

  expect(getSteps(steps, getJanuaryTime(17, '12:00'))[0]).toMatchObject({
    plannedEnd: getJanuaryTime(18, '10:00'),
    isLate: false,
  });
});

test('a step started on a day off is planned on that day', () => {
  const steps = buildSteps('a:2', { a: { startedAt: getJanuaryTime(16, '10:00') } });

  expect(getSteps(steps, getJanuaryTime(16, '11:00'))[0]).toMatchObject({
    plannedEnd: getJanuaryTime(16, '12:00'),
    expectedEnd: getJanuaryTime(16, '12:00'),
  });
});

test('a ready step is late after one working day', () => {
  const [step] = getSteps(
    buildSteps('a:1'),
    getJanuaryTime(17, '12:00'),
    getJanuaryTime(15, '15:00'),
  );

  expect(step).toMatchObject({ lateAt: getJanuaryTime(18, '15:00'), isLate: false });
});

test('a done step keeps its recorded hours when working hours are set later', () => {
  const times = { startedAt: getJanuaryTime(11, '16:00'), finishedAt: getJanuaryTime(12, '10:00') };
  const project = buildProject({
    calendar: buildCalendar(),
    steps: buildSteps('a:1', { a: times }),
    runRecords: [buildRunRecord({ ...times, actualHours: 18 })],
  });

  expect(getSchedule(project, times.finishedAt).steps[0].spentHours).toBe(18);
});
