import {
  buildContext,
  buildMember,
  buildProject,
  buildRunRecord,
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
import { MAX_STEP_COUNT } from '../limits';
import { findStep } from '../model/lookups';
import { getSchedule } from '../schedule/getSchedule';
import { addStep, deleteStep, updateStep } from './stepEdits';

const members = [buildMember({ name: 'Mina' }), buildMember({ name: 'Jun' })];
const INPUT = {
  kind: 'work',
  title: 'New',
  assigneeId: null,
  estHours: 1,
  predecessorIds: [],
  earliestStartAt: null,
  notes: '',
};
const afternoonContext = buildMondayContext('15:00');

function buildChain(notation, fieldsById) {
  return buildProject({ members, steps: buildSteps(notation, fieldsById) });
}

function getWindow(project, stepId, time) {
  const { plannedStart, plannedEnd } = getScheduledStep(project, stepId, time);
  return [plannedStart, plannedEnd];
}

describe('addStep', () => {
  test('appends a step that begins its own lineage', () => {
    const step = unwrapResult(addStep(buildChain('a:1'), INPUT, buildContext())).steps[1];

    expect(step).toMatchObject({ ...INPUT, lineageId: step.id, startedAt: null });
  });

  test('in a project under way, the step is ready from the edit', () => {
    const project = unwrapResult(addStep(buildProject(), INPUT, afternoonContext));

    expect(getScheduledStep(project, project.steps[0].id, '16:00').readyAt).toBe(
      afternoonContext.now,
    );
  });

  test('a delay step added after finished work runs from the edit', () => {
    const source = runSteps(buildChain('a:1'), 'a 09:00-10:00');
    const input = { ...INPUT, kind: 'delay', predecessorIds: ['a'] };

    const project = unwrapResult(addStep(source, input, afternoonContext));

    expect(getWindow(project, project.steps[1].id, '15:00')).toEqual(
      ['15:00', '16:00'].map(getMondayTime),
    );
  });

  test('refuses a step past the limit', () => {
    const steps = Array.from({ length: MAX_STEP_COUNT }, (_, index) =>
      buildStep({ id: `s${index}` }),
    );

    expect(addStep(buildProject({ steps }), INPUT, buildContext()).error).toBe(
      'A project can have up to 500 steps.',
    );
  });
});

describe('updateStep', () => {
  test('a shorter estimate pulls the successor earlier', () => {
    const project = unwrapResult(
      updateStep(buildChain('a:4 b:2:a'), 'a', { estHours: 1 }, buildContext()),
    );

    expect(getWindow(project, 'b', '09:00')).toEqual(['10:00', '12:00'].map(getMondayTime));
  });

  test('keeps the identity of everything else', () => {
    const source = runSteps(buildChain('a:1 b:1:a'), 'a 09:00-10:00');

    const project = unwrapResult(updateStep(source, 'b', { title: 'Review' }, afternoonContext));

    expect(project.steps[0]).toBe(source.steps[0]);
    expect(project.runRecords).toBe(source.runRecords);
  });

  test.each([
    ['unlinking it', 'a:1 b:1:a', {}, { predecessorIds: [] }],
    [
      'clearing "Not before"',
      'b:1',
      { b: { earliestStartAt: getMondayTime('20:00') } },
      { earliestStartAt: null },
    ],
  ])('a step is ready from the edit after %s', (_name, notation, fieldsById, input) => {
    const project = unwrapResult(
      updateStep(buildChain(notation, fieldsById), 'b', input, afternoonContext),
    );

    expect(getScheduledStep(project, 'b', '16:00').readyAt).toBe(afternoonContext.now);
  });

  test('renaming a ready step does not restart its 24 hours', () => {
    const project = unwrapResult(
      updateStep(buildChain('a:1'), 'a', { title: 'Plan' }, afternoonContext),
    );

    expect(getScheduledStep(project, 'a', '16:00').readyAt).toBe(MONDAY_0900);
  });

  test('the current record follows a new title and assignee', () => {
    const source = runSteps(buildChain('a:1', { a: { assigneeId: 'mina' } }), 'a 09:00-10:00');

    const result = updateStep(source, 'a', { title: 'Plan', assigneeId: 'jun' }, afternoonContext);

    expect(result.value.runRecords).toMatchObject([
      { stepTitle: 'Plan', assigneeId: 'jun', assigneeName: 'Jun' },
    ]);
  });

  test('a superseded record keeps its assignee', () => {
    const runRecords = [
      buildRunRecord({ assigneeId: 'mina', rework: { requestedAt: MONDAY_0900, reason: 'Typo' } }),
    ];
    const source = { ...buildChain('a:1'), runRecords };

    expect(updateStep(source, 'a', { assigneeId: 'jun' }, afternoonContext).value.runRecords).toBe(
      runRecords,
    );
  });

  test('a longer duration resumes an elapsed delay step', () => {
    const source = buildChain('w:1 b:1:w', { w: { kind: 'delay' } });

    const project = unwrapResult(updateStep(source, 'w', { estHours: 8 }, afternoonContext));

    expect(getStatusesById(project, '15:00')).toEqual({ w: 'in_progress', b: 'waiting' });
  });

  test.each([
    ['a', { estHours: 3 }, 'This step is done, so its estimate can’t change.'],
    ['b', { estHours: 1000 }, 'Use a duration from 15m to 999h.'],
    ['b', { kind: 'delay' }, 'This step has started, so its type can’t change.'],
    ['a', { predecessorIds: ['b'] }, 'These steps would wait for each other in a loop.'],
    ['b', { predecessorIds: ['x'] }, 'B has started, so it can’t come after X, which isn’t done.'],
  ])('refuses to give %s %j', (stepId, input, expectedError) => {
    const source = runSteps(buildChain('a:1 b:1:a x:1'), 'a 09:00-10:00', 'b 10:00');

    expect(updateStep(source, stepId, input, afternoonContext).error).toBe(expectedError);
  });
});

describe('deleteStep', () => {
  test('links the successor to the predecessor', () => {
    const project = unwrapResult(deleteStep(buildChain('a:1 b:2:a c:3:b'), 'b', buildContext()));

    expect(findStep(project, 'c').predecessorIds).toEqual(['a']);
    expect(getSchedule(project, MONDAY_0900).expectedFinish).toBe(getMondayTime('13:00'));
  });

  test('does not link the same predecessor twice', () => {
    const project = unwrapResult(deleteStep(buildChain('a:1 b:1:a c:1:a+b'), 'b', buildContext()));

    expect(findStep(project, 'c').predecessorIds).toEqual(['a']);
  });

  test('moves the successor of a first step to the project start', () => {
    const project = unwrapResult(
      deleteStep(buildChain('a:4 b:2:a'), 'a', buildMondayContext('08:00')),
    );

    expect(getWindow(project, 'b', '08:00')).toEqual(['09:00', '11:00'].map(getMondayTime));
  });

  test('makes the successor of an open step ready from the edit', () => {
    const project = unwrapResult(deleteStep(buildChain('a:4 b:2:a'), 'a', afternoonContext));

    expect(getScheduledStep(project, 'b', '16:00').readyAt).toBe(afternoonContext.now);
  });

  test('keeps the window of a running delay step whose predecessor is deleted', () => {
    const source = runSteps(buildChain('a:1 w:4:a', { w: { kind: 'delay' } }), 'a 09:00-14:00');

    const project = unwrapResult(deleteStep(source, 'a', afternoonContext));

    expect(getWindow(project, 'w', '15:00')).toEqual(['14:00', '18:00'].map(getMondayTime));
  });

  test('keeps the records and files of the step, and drops its comments', () => {
    const source = {
      ...runSteps(buildChain('a:1'), 'a 09:00-10:00'),
      files: [{ id: 'file', stepId: 'a' }],
      comments: [{ id: 'comment', stepId: 'a' }],
    };

    expect(deleteStep(source, 'a', afternoonContext).value).toMatchObject({
      runRecords: [{ stepId: null, stepTitle: 'A' }],
      files: [{ id: 'file', stepId: null }],
      comments: [],
    });
  });

  test('discards the baseline with the last of its steps', () => {
    const source = runSteps(buildChain('a:1'), 'a 09:00');

    expect(deleteStep(source, 'a', afternoonContext).value.baseline).toBeNull();
  });

  test('removes the step from the baseline', () => {
    const project = unwrapResult(
      deleteStep(runSteps(buildChain('a:1 b:1:a'), 'a 09:00'), 'b', afternoonContext),
    );

    expect(Object.keys(project.baseline.windowsByStepId)).toEqual(['a']);
  });
});
