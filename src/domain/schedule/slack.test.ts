import {
  buildProject,
  buildSteps,
  getJanuaryTime,
  MONDAY_0900,
} from '../../../test/support/builders';
import { buildCalendar } from '../../../test/support/calendars';
import { getCriticalStepIds, getSlackHoursById } from './slack';

const DIAMOND = 'a:1 b:2:a c:5:a d:1:b+c';

function getSlack(fields, now = MONDAY_0900) {
  return Object.fromEntries(getSlackHoursById(buildProject(fields), now));
}

function getCriticalIds(fields, now = MONDAY_0900) {
  return [...getCriticalStepIds(buildProject(fields), now)].sort();
}

test('the shorter branch has the difference as slack', () => {
  expect(getSlack({ steps: buildSteps(DIAMOND) })).toEqual({ a: 0, b: 3, c: 0, d: 0 });
});

test('the longer branch is critical', () => {
  expect(getCriticalIds({ steps: buildSteps(DIAMOND) })).toEqual(['a', 'c', 'd']);
});

test('a done step is not critical', () => {
  const steps = buildSteps(DIAMOND, {
    a: { startedAt: MONDAY_0900, finishedAt: getJanuaryTime(11, '10:00') },
  });

  expect(getCriticalIds({ steps }, getJanuaryTime(11, '10:00'))).toEqual(['c', 'd']);
});

test('an overrun moves the critical path to its branch', () => {
  const done = { startedAt: MONDAY_0900, finishedAt: getJanuaryTime(11, '14:00') };
  const steps = buildSteps('b:2 c:5 d:1:b+c', { b: { startedAt: MONDAY_0900 }, c: done });

  expect(getCriticalIds({ steps }, getJanuaryTime(11, '15:00'))).toEqual(['b', 'd']);
});

test('slack is counted in working hours', () => {
  const steps = buildSteps('a:2 b:12');

  expect(getSlack({ steps, calendar: buildCalendar() }, getJanuaryTime(15, '09:00'))).toEqual({
    a: 10,
    b: 0,
  });
});

test('a step has no slack when a critical step waits for its member', () => {
  const mina = { assigneeId: 'mina' };
  const steps = buildSteps('a:1 b:4 c:2', { a: mina, b: mina });

  expect(getSlack({ steps, resourceLeveling: true })).toEqual({ a: 0, b: 0, c: 3 });
});

test('the steps before a "Not before" time are not critical', () => {
  const steps = buildSteps('a:1 b:1:a', { b: { earliestStartAt: getJanuaryTime(11, '15:00') } });

  expect(getCriticalIds({ steps })).toEqual(['b']);
});

test('a started successor does not limit the slack of its open predecessor', () => {
  const steps = buildSteps('a:1 b:4:a', { b: { startedAt: MONDAY_0900 } });

  expect(getSlack({ steps })).toEqual({ a: 3, b: 0 });
});

describe('a chain with a delay that ends on Sunday', () => {
  const steps = buildSteps('a:1 delay:48:a b:1:delay', { delay: { kind: 'delay' } });
  const fields = { steps, calendar: buildCalendar() };

  test('the delay can slip until Monday morning', () => {
    expect(getSlack(fields, getJanuaryTime(15, '15:00'))).toEqual({ a: 1, delay: 17, b: 0 });
  });

  test('the whole chain is critical', () => {
    expect(getCriticalIds(fields, getJanuaryTime(15, '15:00'))).toEqual(['a', 'b', 'delay']);
  });
});
