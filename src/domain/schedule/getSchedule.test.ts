import {
  buildProject,
  buildStep,
  buildSteps,
  getJanuaryTime,
  getMondayTime,
  MONDAY_0900,
} from '../../../test/support/builders';
import { HOUR_MS } from '../time';
import { getSchedule } from './getSchedule';

const DAYS_BY_NAME = { Mon: 11, Tue: 12, Wed: 13, NextTue: 19 };

/** "Tue 11:00"; a bare time is on Monday. */
function parseTime(text) {
  const [time, dayName = 'Mon'] = text.split(' ').reverse();
  return getJanuaryTime(DAYS_BY_NAME[dayName], time);
}

/** Each value of `actualTimesById` is "start" or "start-finish". */
function buildRun(notation, actualTimesById = {}) {
  const steps = buildSteps(notation).map((step) => {
    const [startedAt = null, finishedAt = null] =
      actualTimesById[step.id]?.split('-').map(parseTime) ?? [];
    return { ...step, startedAt, finishedAt };
  });
  return buildProject({ steps });
}

function getStep(project, stepId, time) {
  return getSchedule(project, parseTime(time)).stepsById.get(stepId);
}

describe('expected finish, progress and late steps', () => {
  const CHAIN = 'a:2 b:2:a c:4:b';
  const DIAMOND = 'a:1 b:2:a c:5:a d:1:b+c';

  test.each([
    [CHAIN, {}, '08:00', '17:00', 0, []],
    [CHAIN, { a: '09:00-11:00' }, '11:00', '17:00', 25, []],
    [CHAIN, { a: '09:00-10:00' }, '10:00', '16:00', 25, []],
    [CHAIN, { a: '09:00-12:00' }, '12:00', '18:00', 25, []],
    [CHAIN, { a: '09:00-11:00' }, '11:30', '17:30', 25, []],
    [CHAIN, { a: '09:00' }, 'Wed 09:00', 'Wed 15:00', 0, ['a']],
    [CHAIN, { a: '09:00-11:00' }, 'Tue 11:00', 'Tue 17:00', 25, []],
    [CHAIN, { a: '09:00-11:00' }, 'Tue 11:01', 'Tue 17:01', 25, ['b']],
    ['a:1', { a: '12:00' }, '14:00', '14:00', 0, ['a']],
    ['a:1', { a: '14:00' }, '14:01', '15:00', 0, []],
    ['a:1', { a: '09:00' }, '10:00', '10:00', 0, []],
    [DIAMOND, { a: '09:00-10:00', b: '10:00-12:00', c: '10:00' }, '12:00', '16:00', 33, []],
    ['a:199 b:1:a', { a: '09:00-NextTue 16:00' }, 'NextTue 16:00', 'NextTue 17:00', 99, []],
    ['a:1 b:4:a', { a: '09:00' }, '12:00', '16:00', 0, ['a']],
    ['a:1', { a: '09:00-11:00' }, '12:00', '11:00', 100, []],
  ])('%s with %j at %s finishes at %s', (notation, actualTimes, now, finish, percent, lateIds) => {
    const schedule = getSchedule(buildRun(notation, actualTimes), parseTime(now));

    expect(schedule).toMatchObject({
      expectedFinish: parseTime(finish),
      progressPercent: percent,
      lateCount: lateIds.length,
    });
    expect(schedule.steps.filter(({ isLate }) => isLate).map(({ step }) => step.id)).toEqual(
      lateIds,
    );
  });

  test('a project without steps has no finish and is not complete', () => {
    expect(getSchedule(buildProject(), MONDAY_0900)).toMatchObject({
      expectedFinish: null,
      progressPercent: 0,
      isComplete: false,
    });
  });

  test('an archived project has no late step', () => {
    const project = { ...buildRun('a:1 b:1', { a: '09:00' }), isArchived: true };

    expect(getSchedule(project, parseTime('Wed 09:00')).lateCount).toBe(0);
  });
});

describe('status', () => {
  test('a step is ready only when every predecessor is done', () => {
    const project = buildRun('a:1 b:1:a c:1:a d:1:a+b', { a: '09:00-10:00', b: '10:00' });

    const { steps } = getSchedule(project, parseTime('10:30'));

    expect(steps.map(({ status }) => status)).toEqual(['done', 'in_progress', 'ready', 'waiting']);
  });

  test('a future project start leaves the first step ready', () => {
    expect(getStep(buildRun('a:1'), 'a', '06:00').status).toBe('ready');
  });

  test('stored times later than now do not change a status', () => {
    const project = buildRun('a:1 b:1:a c:1:a', { a: '10:00-11:00', b: '11:00' });

    const { steps } = getSchedule(project, parseTime('09:00'));

    expect(steps.map(({ status }) => status)).toEqual(['done', 'in_progress', 'ready']);
  });
});

describe('windows', () => {
  test('a shorter estimate pulls the successor earlier', () => {
    const project = buildRun('a:4 b:2:a');
    const [first, second] = project.steps;
    getSchedule(project, MONDAY_0900);

    const editedProject = { ...project, steps: [{ ...first, estHours: 1 }, second] };

    expect(getStep(editedProject, 'b', '09:00')).toMatchObject({
      plannedStart: parseTime('10:00'),
      plannedEnd: parseTime('12:00'),
    });
  });

  test('a step listed above its predecessor is planned after it', () => {
    expect(getStep(buildRun('b:1:a a:2'), 'b', '09:00').plannedStart).toBe(parseTime('11:00'));
  });

  test('an overrun keeps its planned end and passes now to its successors', () => {
    expect(getStep(buildRun('a:1', { a: '09:00' }), 'a', 'Tue 12:00')).toMatchObject({
      plannedEnd: parseTime('10:00'),
      expectedEnd: parseTime('Tue 12:00'),
      spentHours: 27,
    });
  });

  test('a reopened step has its unspent estimate from the reopen time', () => {
    const resumption = { resumedAt: parseTime('14:00'), priorHours: 1.5 };
    const project = buildProject({
      steps: [buildStep({ estHours: 2, startedAt: MONDAY_0900, resumption })],
    });

    expect(getStep(project, 'a', '14:15')).toMatchObject({
      plannedEnd: parseTime('14:30'),
      spentHours: 1.75,
      isLate: false,
    });
  });

  test('"Not before" postpones a ready step', () => {
    const project = buildProject({
      steps: [buildStep({ earliestStartAt: parseTime('Wed 10:00') })],
    });

    expect(getStep(project, 'a', 'Tue 12:00')).toMatchObject({
      status: 'ready',
      plannedStart: parseTime('Wed 10:00'),
      isLate: false,
    });
  });

  test('the late threshold of a step that an edit made ready counts from the edit', () => {
    const project = buildProject({ steps: [buildStep({ unblockedAt: parseTime('Tue 15:00') })] });

    expect(getStep(project, 'a', 'Wed 10:00').lateAt).toBe(parseTime('Wed 15:00'));
  });

  test('an open predecessor does not move a started step or its successor', () => {
    const project = buildRun('a:8 b:2:a c:1:b', { b: '10:00' });

    expect(getStep(project, 'b', '11:00').readyAt).toBe(parseTime('10:00'));
    expect(getStep(project, 'c', '11:00').plannedStart).toBe(parseTime('12:00'));
  });

  test('a clock set back gives no negative duration', () => {
    expect(getStep(buildRun('a:1', { a: '12:00' }), 'a', '10:00')).toMatchObject({
      spentHours: 0,
      expectedEnd: parseTime('13:00'),
    });
  });

  test('a chain of 500 steps takes the sum of its estimates', () => {
    const steps = Array.from({ length: 500 }, (_, index) =>
      buildStep({ id: `s${index}`, predecessorIds: index === 0 ? [] : [`s${index - 1}`] }),
    );

    const schedule = getSchedule(buildProject({ steps: steps.reverse() }), MONDAY_0900);

    expect(schedule.expectedFinish).toBe(MONDAY_0900 + 500 * HOUR_MS);
  });
});

describe('delay steps', () => {
  const DONE_AT_1000 = { startedAt: MONDAY_0900, finishedAt: getMondayTime('10:00') };

  function buildDelayProject(firstStepFields, delayFields = {}) {
    return buildProject({
      steps: buildSteps('a:1 delay:4:a b:1:delay', {
        a: firstStepFields,
        delay: { kind: 'delay', ...delayFields },
      }),
    });
  }

  test('a delay waits while its predecessor is open', () => {
    const project = buildDelayProject({ startedAt: MONDAY_0900 });

    expect(getStep(project, 'delay', 'Wed 09:00').status).toBe('waiting');
  });

  test('a delay runs from the finish of its predecessor', () => {
    expect(getStep(buildDelayProject(DONE_AT_1000), 'delay', '11:00')).toMatchObject({
      status: 'in_progress',
      plannedStart: parseTime('10:00'),
      plannedEnd: parseTime('14:00'),
      spentHours: 1,
      lateAt: null,
    });
  });

  test('a delay runs when now lags behind the finish of its predecessor', () => {
    expect(getStep(buildDelayProject(DONE_AT_1000), 'delay', '09:59')).toMatchObject({
      status: 'in_progress',
      spentHours: 0,
    });
  });

  test('a delay runs when its predecessor finishes before the project start', () => {
    const project = { ...buildDelayProject(DONE_AT_1000), startAt: parseTime('Wed 09:00') };

    expect(getStep(project, 'delay', '11:00').plannedEnd).toBe(parseTime('14:00'));
  });

  test('a delay does not run before its "Not before" time', () => {
    const project = buildDelayProject(DONE_AT_1000, { earliestStartAt: parseTime('12:00') });

    expect(getStep(project, 'delay', '11:00').status).toBe('waiting');
  });

  test('an elapsed delay is done, with a window that no longer moves', () => {
    expect(getStep(buildDelayProject(DONE_AT_1000), 'delay', 'Wed 09:00')).toMatchObject({
      status: 'done',
      plannedStart: parseTime('10:00'),
      expectedEnd: parseTime('14:00'),
      spentHours: 4,
    });
  });

  test('the end of a delay makes its successor ready', () => {
    expect(getStep(buildDelayProject(DONE_AT_1000), 'b', '14:00').status).toBe('ready');
  });

  test('a delay that was ended early is done at that time', () => {
    const project = buildDelayProject(DONE_AT_1000, { finishedAt: parseTime('11:30') });

    expect(getStep(project, 'delay', '12:00')).toMatchObject({
      status: 'done',
      plannedStart: parseTime('10:00'),
      plannedEnd: parseTime('11:30'),
      spentHours: 1.5,
    });
  });

  test('a delay adds nothing to progress', () => {
    const schedule = getSchedule(buildDelayProject(DONE_AT_1000), parseTime('15:00'));

    expect(schedule.progressPercent).toBe(50);
  });

  test('a running final delay holds progress at 99', () => {
    const steps = buildDelayProject(DONE_AT_1000).steps.slice(0, 2);

    expect(getSchedule(buildProject({ steps }), parseTime('11:00')).progressPercent).toBe(99);
  });
});
