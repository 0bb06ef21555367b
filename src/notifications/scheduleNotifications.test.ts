import {
  buildProject,
  buildSteps,
  getJanuaryTime,
  getMondayTime,
  MONDAY_0900,
} from '../../test/support/builders';
import { listScheduleNotifications } from './scheduleNotifications';

const DONE_AT_0900 = { startedAt: getMondayTime('08:00'), finishedAt: MONDAY_0900 };
const DELAY = { kind: 'delay' };

function listUpcomingTriggers(projectFields) {
  return listScheduleNotifications(buildProject(projectFields), MONDAY_0900)
    .filter(({ triggerAt }) => triggerAt > MONDAY_0900)
    .map(({ title, triggerAt }) => [title, triggerAt]);
}

test('an in-progress step triggers at its planned end', () => {
  const steps = buildSteps('a:2 b:1:a', { a: { startedAt: MONDAY_0900 } });

  expect(listUpcomingTriggers({ steps })).toEqual([['Running late: A', getMondayTime('11:00')]]);
});

test('a ready step triggers after 24 hours', () => {
  expect(listUpcomingTriggers({ steps: buildSteps('a:2 b:1:a') })).toEqual([
    ['Not started yet: A', getJanuaryTime(12, '09:00')],
  ]);
});

test('a future project start triggers for the first step only', () => {
  const startAt = getJanuaryTime(13, '09:00');

  expect(listUpcomingTriggers({ startAt, steps: buildSteps('a:2 b:1:a') })).toEqual([
    ['Ready to start: A', startAt],
    ['Not started yet: A', getJanuaryTime(14, '09:00')],
  ]);
});

test('an earliest start time triggers', () => {
  const steps = buildSteps('a:2', { a: { earliestStartAt: getMondayTime('15:00') } });

  expect(listUpcomingTriggers({ steps })[0]).toEqual(['Ready to start: A', getMondayTime('15:00')]);
});

test('the step after a chain of running delays triggers when the last one ends', () => {
  const steps = buildSteps('a:1 b:2:a c:3:b d:1:c', { a: DONE_AT_0900, b: DELAY, c: DELAY });

  expect(listUpcomingTriggers({ steps })).toEqual([
    ['Ready to start: D', getMondayTime('14:00')],
    ['Not started yet: D', getJanuaryTime(12, '14:00')],
  ]);
});

test('the step after a delay does not trigger while it also needs unfinished work', () => {
  const steps = buildSteps('a:2 b:1 c:1:a+b', { a: DELAY, b: { startedAt: MONDAY_0900 } });

  expect(listUpcomingTriggers({ steps })).toEqual([['Running late: B', getMondayTime('10:00')]]);
});

test('a final delay triggers at its end', () => {
  const steps = buildSteps('a:1 b:2:a', { a: DONE_AT_0900, b: DELAY });

  expect(listUpcomingTriggers({ steps })).toEqual([
    ['The wait is over: B', getMondayTime('11:00')],
  ]);
});

test('an archived project has no trigger', () => {
  const startAt = getJanuaryTime(13, '09:00');

  expect(listUpcomingTriggers({ isArchived: true, startAt, steps: buildSteps('a:2') })).toEqual([]);
});
