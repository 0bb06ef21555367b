import {
  buildContext,
  buildProject,
  buildRunRecord,
  buildSteps,
  getMondayTime,
  unwrapResult,
} from '../../../test/support/builders';
import {
  buildMondayContext,
  getScheduledStep,
  getStatusesById,
  runSteps,
} from '../../../test/support/stepActions';
import { findStep } from '../model/lookups';
import { findBlockingPredecessor, getReworkTargets, requestRework } from './rework';

// The sender is d. Step x is a parallel branch after the target b.
const project = runSteps(
  buildProject({ steps: buildSteps('a:1 b:1:a c:1:b x:1:b d:1:c') }),
  'a 09:00-10:00',
  'b 10:00-11:00',
  'c 11:00-12:00',
  'x 11:00',
  'd 12:00',
);
const request = { senderId: 'd', targetId: 'b', reason: ' Audio is out of sync ' };

function applyRequest(source, time = '14:00') {
  return unwrapResult(requestRework(source, request, buildMondayContext(time)));
}

function buildDelayProject(notation, ...runs) {
  return runSteps(buildProject({ steps: buildSteps(notation, { w: { kind: 'delay' } }) }), ...runs);
}

describe('getReworkTargets', () => {
  test('lists the finished ancestors, the nearest first', () => {
    expect(getReworkTargets(project, 'd').map(({ id }) => id)).toEqual(['c', 'b', 'a']);
  });

  test('leaves out delay steps', () => {
    const delayProject = buildDelayProject('b:1 w:1:b d:1:w', 'b 09:00-10:00', 'd 11:00');

    expect(getReworkTargets(delayProject, 'd').map(({ id }) => id)).toEqual(['b']);
  });

  test('is empty for a sender that is not in progress', () => {
    expect(getReworkTargets(project, 'c')).toEqual([]);
  });
});

describe('requestRework', () => {
  test('resets the target, the sender and the steps between', () => {
    expect(getStatusesById(applyRequest(project), '14:00')).toMatchObject({
      a: 'done',
      b: 'ready',
      c: 'waiting',
      d: 'waiting',
    });
  });

  test('leaves a started step on another branch alone', () => {
    expect(findStep(applyRequest(project), 'x')).toBe(findStep(project, 'x'));
  });

  test('makes the target ready from the time of the request', () => {
    expect(getScheduledStep(applyRequest(project), 'b', '14:00').readyAt).toBe(
      getMondayTime('14:00'),
    );
  });

  test('marks the records of reset steps, with the reason on the target only', () => {
    const requestedAt = getMondayTime('14:00');

    expect(applyRequest(project).runRecords).toMatchObject([
      { stepId: 'a', rework: null },
      { stepId: 'b', rework: { requestedAt, reason: 'Audio is out of sync' } },
      { stepId: 'c', rework: { requestedAt, reason: null } },
    ]);
  });

  test('keeps the earlier attempt when the target is finished again', () => {
    const { runRecords } = runSteps(applyRequest(project), 'b 14:00-14:30');

    expect(runRecords.filter(({ stepId }) => stepId === 'b')).toMatchObject([
      { actualHours: 1 },
      { actualHours: 0.5, rework: null },
    ]);
  });

  test('requires a reason', () => {
    const result = requestRework(project, { ...request, reason: '  ' }, buildContext());

    expect(result.error).toBe('Say what needs to change.');
  });

  test('refuses a target that is not an ancestor of the sender', () => {
    const result = requestRework(
      project,
      { ...request, senderId: 'x', targetId: 'c' },
      buildContext(),
    );

    expect(result.error).toMatch('finished earlier one');
  });

  test('is dated at the latest Start when the clock was set backwards', () => {
    const { runRecords } = applyRequest(project, '08:00');

    expect(runRecords.at(-1).rework.requestedAt).toBe(getMondayTime('12:00'));
  });

  test('runs a delay step between the target and the sender again', () => {
    const source = buildDelayProject(
      'b:1 w:1:b d:1:w x:1:w',
      'b 09:00-10:00',
      'd 11:00',
      'x 11:00',
    );

    const reworkedProject = runSteps(applyRequest(source), 'b 14:00-15:00');

    expect(getStatusesById(reworkedProject, '15:30')).toMatchObject({
      w: 'in_progress',
      d: 'waiting',
    });
  });

  test('keeps an elapsed delay step done on another started branch', () => {
    const source = buildDelayProject(
      'b:1 d:1:b w:1:b x:1:w',
      'b 09:00-10:00',
      'd 10:00',
      'x 11:00',
    );

    expect(getScheduledStep(applyRequest(source), 'w', '14:00')).toMatchObject({
      status: 'done',
      plannedEnd: getMondayTime('11:00'),
    });
  });
});

describe('findBlockingPredecessor', () => {
  const startedAt = getMondayTime('10:00');

  function findBlockingId(notation, reworkTime) {
    const rework = reworkTime && { requestedAt: getMondayTime(reworkTime), reason: 'Typo' };
    const steps = buildSteps(notation, { w: { kind: 'delay' }, b: { startedAt } });
    const source = buildProject({ steps, runRecords: rework ? [buildRunRecord({ rework })] : [] });
    return findBlockingPredecessor(source, findStep(source, 'b'), startedAt)?.id;
  }

  test.each([
    ['finds an open predecessor', 'a:1 b:1:a', null, 'a'],
    ['finds one behind a delay step', 'a:1 w:1:a b:1:w', null, 'a'],
    ['finds one that was reworked before the start', 'a:1 b:1:a', '09:30', 'a'],
    ['skips one that was reworked after the start', 'a:1 b:1:a', '11:00', undefined],
  ])('%s', (_name, notation, reworkTime, expectedId) => {
    expect(findBlockingId(notation, reworkTime)).toBe(expectedId);
  });
});
