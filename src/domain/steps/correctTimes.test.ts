import {
  buildProject,
  buildStep,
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
import { isRecordLate } from '../model/lookups';
import { parseDuration } from '../parseDuration';
import { correctStepTimes, validateStepTimes } from './correctTimes';
import { requestRework } from './rework';
import { finishStep, reopenStep } from './transitions';

const chain = buildProject({ steps: buildSteps('a:2 b:1:a') });
const delayChain = buildProject({ steps: buildSteps('a:1 w:4:a b:1:w', { w: { kind: 'delay' } }) });
const context = buildMondayContext('18:00');

function buildTimes(startTime, finishTime) {
  return {
    startedAt: getMondayTime(startTime),
    finishedAt: finishTime ? getMondayTime(finishTime) : null,
  };
}

function correctStepA(project, startTime, finishTime) {
  return unwrapResult(correctStepTimes(project, 'a', buildTimes(startTime, finishTime), context));
}

test('a forgotten Finish, once corrected, is no longer late', () => {
  const [record] = correctStepA(runSteps(chain, 'a 09:00-17:00'), '09:00', '10:30').runRecords;

  expect(record).toMatchObject({ actualHours: 1.5, finishedAt: getMondayTime('10:30') });
  expect(isRecordLate(record)).toBe(false);
});

test('a step corrected to exactly its estimate is not late', () => {
  const estHours = unwrapResult(parseDuration('1h 40m'));
  const project = runSteps(buildProject({ steps: [buildStep({ estHours })] }), 'a 09:00-17:00');

  const [record] = correctStepA(project, '09:00', '10:40').runRecords;

  expect(isRecordLate(record)).toBe(false);
});

test('an overrun that displays as 0m is not late', () => {
  expect(isRecordLate({ estHours: 1, actualHours: 1 + 2 / 3600 })).toBe(false);
});

test('an earlier start makes an in-progress step late', () => {
  const project = correctStepA(runSteps(chain, 'a 17:30'), '09:00');

  expect(getScheduledStep(project, 'a', '18:00').isLate).toBe(true);
});

test('the queue hours of the step and of its successor follow', () => {
  const project = runSteps(chain, 'a 09:00-12:00', 'b 12:00-13:00');

  const { runRecords } = correctStepA(project, '09:30', '10:00');

  expect(runRecords.map(({ queueHours }) => queueHours)).toEqual([0.5, 2]);
});

test('unchanged times return the same project', () => {
  const project = runSteps(chain, 'a 09:00-11:00');

  expect(correctStepA(project, '09:00', '11:00')).toBe(project);
});

test.each([
  ['10:00', '09:59', { finishedAt: 'The finish can’t be before the start.' }],
  ['09:00', '18:01', { finishedAt: 'The finish can’t be in the future.' }],
  ['09:00', null, { finishedAt: 'Choose when the step was finished.' }],
])('a done step refuses %s to %s', (startTime, finishTime, expectedErrors) => {
  const project = runSteps(chain, 'a 09:00-11:00');

  const result = validateStepTimes(
    project,
    project.steps[0],
    buildTimes(startTime, finishTime),
    context.now,
  );

  expect(result.error).toEqual(expectedErrors);
});

test.each([
  ['18:01', null, 'The start can’t be in the future.'],
  ['09:00', '10:00', 'Finish the step first.'],
])('an in-progress step refuses %s to %s', (startTime, finishTime, expectedError) => {
  const result = correctStepTimes(
    runSteps(chain, 'a 09:00'),
    'a',
    buildTimes(startTime, finishTime),
    context,
  );

  expect(result.error).toBe(expectedError);
});

test('an unstarted step is refused', () => {
  expect(correctStepTimes(chain, 'a', buildTimes('09:00'), context).error).toBe(
    'Only started work has times to correct.',
  );
});

test('a start after an open predecessor was sent back is refused', () => {
  const source = runSteps(
    buildProject({ steps: buildSteps('a:1 b:1:a x:1:a') }),
    'a 09:00-10:00',
    'b 10:00',
    'x 10:00',
  );
  const request = { senderId: 'b', targetId: 'a', reason: 'Typo' };
  const project = unwrapResult(requestRework(source, request, buildMondayContext('11:00')));

  expect(correctStepTimes(project, 'x', buildTimes('12:00'), context).error).toBe(
    'Choose a start from before A was sent back.',
  );
});

test.each([
  ['08:00', '14:00', 3],
  ['09:00', '13:30', 1.5],
  ['09:00', '11:00', 1],
  ['09:00', '09:30', 0.5],
  ['13:30', '14:00', 0.5],
])(
  'a step that stood done from 10:00 to 13:00, corrected to %s–%s, took %d h',
  (startTime, finishTime, expectedHours) => {
    const reopenedProject = unwrapResult(
      reopenStep(runSteps(chain, 'a 09:00-10:00'), 'a', buildMondayContext('13:00')),
    );
    const project = unwrapResult(finishStep(reopenedProject, 'a', buildMondayContext('14:00')));

    expect(correctStepA(project, startTime, finishTime).runRecords[0].actualHours).toBe(
      expectedHours,
    );
  },
);

test('a later finish restarts the following delay step', () => {
  const project = correctStepA(runSteps(delayChain, 'a 09:00-10:00'), '09:00', '16:00');

  expect(getStatusesById(project, '18:00')).toMatchObject({ w: 'in_progress', b: 'waiting' });
});

test('a later finish keeps the delay step done once work after it has begun', () => {
  const project = correctStepA(runSteps(delayChain, 'a 09:00-10:00', 'b 17:00'), '09:00', '16:00');

  expect(getStatusesById(project, '18:00')).toMatchObject({ w: 'done', b: 'in_progress' });
});
