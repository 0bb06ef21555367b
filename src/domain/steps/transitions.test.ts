import {
  buildContext,
  buildMember,
  buildProject,
  buildStep,
  buildSteps,
  getMondayTime,
  MONDAY_0900,
  unwrapResult,
} from '../../../test/support/builders';
import {
  buildMondayContext,
  getScheduledStep,
  getStatusesById,
  runSteps,
} from '../../../test/support/stepActions';
import { findCurrentRecord, isRecordLate } from '../model/lookups';
import { getSchedule } from '../schedule/getSchedule';
import { setLateReason } from './lateReason';
import { finishStep, reopenStep, startStep } from './transitions';

const chain = buildProject({
  members: [buildMember()],
  steps: buildSteps('a:2 b:2:a', { a: { assigneeId: 'mina' } }),
});
const delayChain = buildProject({ steps: buildSteps('a:1 w:2:a b:1:w', { w: { kind: 'delay' } }) });

function applyTransition(transition, project, stepId, time) {
  return unwrapResult(transition(project, stepId, buildMondayContext(time)));
}

test.each([startStep, finishStep, reopenStep])('%p refuses a deleted step', (transition) => {
  expect(transition(chain, 'missing', buildContext()).error).toBe('This step was deleted.');
});

describe('startStep', () => {
  test('puts a ready step in progress', () => {
    const project = runSteps(chain, 'a 09:30');

    expect(getScheduledStep(project, 'a', '09:30')).toMatchObject({
      status: 'in_progress',
      plannedStart: getMondayTime('09:30'),
    });
  });

  test('returns the same project when repeated', () => {
    const project = runSteps(chain, 'a 09:00');

    expect(applyTransition(startStep, project, 'a', '09:01')).toBe(project);
  });

  test('names the predecessor that a waiting step needs', () => {
    expect(startStep(chain, 'b', buildContext()).error).toBe('B still waits for A.');
  });

  test('is blocked by neither "Not before" nor a future project start', () => {
    const steps = buildSteps('a:1', { a: { earliestStartAt: getMondayTime('15:00') } });

    expect(startStep(buildProject({ steps }), 'a', buildMondayContext('07:00')).ok).toBe(true);
  });

  test('is blocked until a preceding delay step has elapsed', () => {
    const project = runSteps(delayChain, 'a 09:00-10:00');

    expect(startStep(project, 'b', buildMondayContext('11:59')).ok).toBe(false);
    expect(startStep(project, 'b', buildMondayContext('12:00')).ok).toBe(true);
  });

  test('refuses a delay step', () => {
    expect(startStep(delayChain, 'w', buildContext()).error).toBe('A wait starts by itself.');
  });

  test('keeps the plan of the first Start as the baseline', () => {
    const { baseline } = runSteps(chain, 'a 09:00-12:00', 'b 14:00');

    expect(baseline).toMatchObject({ startAt: MONDAY_0900, finishAt: getMondayTime('13:00') });
  });
});

describe('finishStep', () => {
  test('makes the successor ready without starting it', () => {
    const project = runSteps(chain, 'a 09:00-11:00');

    expect(getStatusesById(project, '11:00')).toEqual({ a: 'done', b: 'ready' });
  });

  test('writes a run record', () => {
    expect(runSteps(chain, 'a 09:30-12:00').runRecords).toEqual([
      {
        id: expect.any(String),
        stepId: 'a',
        lineageId: 'a',
        stepTitle: 'A',
        assigneeId: 'mina',
        assigneeName: 'Mina',
        estHours: 2,
        actualHours: 2.5,
        queueHours: 0.5,
        startedAt: getMondayTime('09:30'),
        finishedAt: getMondayTime('12:00'),
        lateReason: null,
        rework: null,
      },
    ]);
  });

  test('returns the same project when repeated', () => {
    const project = runSteps(chain, 'a 09:00-11:00');

    expect(applyTransition(finishStep, project, 'a', '11:01')).toBe(project);
  });

  test('refuses an unstarted step', () => {
    expect(finishStep(chain, 'a', buildContext()).error).toBe('A hasn’t started yet.');
  });

  test('moves the late flag from the schedule to the record', () => {
    const project = runSteps(chain, 'a 09:00-12:00');

    expect(getSchedule(project, getMondayTime('12:00')).lateCount).toBe(0);
    expect(isRecordLate(project.runRecords[0])).toBe(true);
  });

  test('records zero hours when the clock was set backwards', () => {
    const [record] = runSteps(chain, 'a 09:00-08:00').runRecords;

    expect(record).toMatchObject({ actualHours: 0, finishedAt: MONDAY_0900 });
  });

  test('counts queue time from the end of a preceding delay step', () => {
    const project = runSteps(delayChain, 'a 09:00-10:00', 'b 12:30-13:00');

    expect(findCurrentRecord(project, 'b').queueHours).toBe(0.5);
  });

  test('counts actual and queue hours in the working calendar', () => {
    const project = buildProject({
      startAt: Date.parse('2027-01-14T16:00Z'),
      calendar: {
        timeZone: 'UTC',
        weekdays: [1, 2, 3, 4, 5],
        startMinute: 540,
        endMinute: 1020,
        daysOff: [],
      },
      steps: [buildStep({ startedAt: Date.parse('2027-01-15T16:00Z') })],
    });

    const result = finishStep(project, 'a', buildContext(Date.parse('2027-01-18T10:00Z')));

    expect(result.value.runRecords[0]).toMatchObject({ actualHours: 2, queueHours: 8 });
  });

  test('ends a delay step early without a record', () => {
    const project = applyTransition(
      finishStep,
      runSteps(delayChain, 'a 09:00-10:00'),
      'w',
      '10:30',
    );

    expect(getStatusesById(project, '10:30')).toEqual({ a: 'done', w: 'done', b: 'ready' });
    expect(findCurrentRecord(project, 'w')).toBeUndefined();
  });
});

describe('reopenStep', () => {
  const finishedChain = runSteps(chain, 'a 09:00-10:00');
  const finishedDelayChain = runSteps(delayChain, 'a 09:00-10:00');

  test('returns the step to in progress and its successor to waiting', () => {
    const project = applyTransition(reopenStep, finishedChain, 'a', '13:00');

    expect(getStatusesById(project, '13:00')).toEqual({ a: 'in_progress', b: 'waiting' });
  });

  test('plans the unspent estimate from the time of the Reopen', () => {
    const project = applyTransition(reopenStep, finishedChain, 'a', '13:00');

    expect(getScheduledStep(project, 'a', '13:00').plannedEnd).toBe(getMondayTime('14:00'));
  });

  test('leads to one record that leaves out the time the step stood done', () => {
    const reopenedProject = applyTransition(reopenStep, finishedChain, 'a', '13:00');

    const { runRecords } = applyTransition(finishStep, reopenedProject, 'a', '13:30');

    expect(runRecords).toMatchObject([{ actualHours: 1.5, startedAt: MONDAY_0900 }]);
  });

  test('keeps the late reason of the withdrawn record as a comment', () => {
    const recordId = finishedChain.runRecords[0].id;
    const project = unwrapResult(setLateReason(finishedChain, recordId, 'Power cut'));

    expect(applyTransition(reopenStep, project, 'a', '13:00')).toMatchObject({
      runRecords: [],
      comments: [{ stepId: 'a', authorName: 'Mina', text: 'Held up: Power cut' }],
    });
  });

  test('returns the same project for an open step', () => {
    expect(applyTransition(reopenStep, chain, 'a', '09:00')).toBe(chain);
  });

  test.each([
    ['b 10:00', 'Can’t reopen A: B has already started.'],
    ['b 10:00-11:00', 'Can’t reopen A: B is already done.'],
  ])('names the blocking successor after %s', (run, expectedError) => {
    const result = reopenStep(runSteps(finishedChain, run), 'a', buildMondayContext('13:00'));

    expect(result.error).toBe(expectedError);
  });

  test('finds the blocking successor behind a delay step', () => {
    const result = reopenStep(
      runSteps(finishedDelayChain, 'b 12:00'),
      'a',
      buildMondayContext('13:00'),
    );

    expect(result.error).toBe('Can’t reopen A: B has already started.');
  });

  test('resets a following delay step that was ended early', () => {
    const endedProject = applyTransition(finishStep, finishedDelayChain, 'w', '10:30');

    const project = applyTransition(reopenStep, endedProject, 'a', '11:00');

    expect(getStatusesById(project, '11:00')).toMatchObject({ w: 'waiting', b: 'waiting' });
  });

  test('resumes a delay step that was ended early', () => {
    const endedProject = applyTransition(finishStep, finishedDelayChain, 'w', '10:30');

    const project = applyTransition(reopenStep, endedProject, 'w', '11:00');

    expect(getStatusesById(project, '11:00')).toMatchObject({ w: 'in_progress', b: 'waiting' });
  });

  test('refuses a delay step whose duration has elapsed', () => {
    const result = reopenStep(finishedDelayChain, 'w', buildMondayContext('13:00'));

    expect(result.error).toBe('This wait has run its full time. Edit it to make it longer.');
  });
});
