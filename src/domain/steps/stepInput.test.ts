import {
  buildMember,
  buildProject,
  buildSteps,
  getMondayTime,
} from '../../../test/support/builders';
import { runSteps } from '../../../test/support/stepActions';
import { findStep } from '../model/lookups';
import {
  getLockedFields,
  getPredecessorOptions,
  getStepFormValues,
  validateStepForm,
} from './stepInput';

const project = buildProject({
  members: [buildMember()],
  steps: buildSteps('a:1 b:2:a c:1:b x:1'),
});
const now = getMondayTime('12:00');

function validateNewStep(values) {
  return validateStepForm(
    project,
    null,
    { ...getStepFormValues(project, null), title: 'Edit', ...values },
    now,
  );
}

function validateEditedStep(source, stepId, values) {
  const step = findStep(source, stepId);
  return validateStepForm(source, step, { ...getStepFormValues(source, step), ...values }, now);
}

function getDisabledReasonsById(source, stepId) {
  const options = getPredecessorOptions(source, findStep(source, stepId), now);
  return Object.fromEntries(options.map((option) => [option.step.id, option.disabledReason]));
}

describe('getStepFormValues', () => {
  test('a new step follows the last step', () => {
    expect(getStepFormValues(project, null).predecessorIds).toEqual(['x']);
  });

  test('the first step has no predecessor', () => {
    expect(getStepFormValues(buildProject(), null).predecessorIds).toEqual([]);
  });
});

describe('validateStepForm', () => {
  test('normalizes the typed values', () => {
    const result = validateNewStep({
      title: '  Edit \n video ',
      estHours: '0,5',
      notes: ' Slowly ',
      assigneeId: 'mina',
    });

    expect(result.value).toEqual({
      kind: 'work',
      title: 'Edit video',
      assigneeId: 'mina',
      estHours: 0.5,
      predecessorIds: ['x'],
      earliestStartAt: null,
      notes: 'Slowly',
    });
  });

  test('reports every invalid field at once', () => {
    expect(
      validateNewStep({ title: ' ', estHours: 'soon', notes: 'x'.repeat(2001) }).error,
    ).toEqual({
      title: 'Give the step a title.',
      estHours: expect.stringContaining('1h 30m'),
      notes: 'Use 2000 characters or fewer. This has 2001.',
    });
  });

  test('counts an emoji as one character of the title', () => {
    expect(validateNewStep({ title: '👩‍👩‍👧'.repeat(80) }).ok).toBe(true);
    expect(validateNewStep({ title: '👩‍👩‍👧'.repeat(81) }).ok).toBe(false);
  });

  test.each(['15m', '999'])('accepts the boundary duration %s', (estHours) => {
    expect(validateNewStep({ estHours }).ok).toBe(true);
  });

  test.each(['0', '14m', '999.5'])('refuses the out-of-range duration %s', (estHours) => {
    expect(validateNewStep({ estHours }).error.estHours).toBe('Use a duration from 15m to 999h.');
  });

  test('keeps an untouched estimate that is not a whole number of minutes', () => {
    const source = buildProject({ steps: buildSteps('a:1.234') });

    expect(validateEditedStep(source, 'a', {}).value.estHours).toBe(1.234);
  });

  test('shows the estimate of a long delay step in days', () => {
    const [step] = buildSteps('w:240', { w: { kind: 'delay' } });

    expect(getStepFormValues(project, step).estHours).toBe('10 days');
  });

  test('refuses an estimate in days once the delay step becomes work', () => {
    const source = buildProject({ steps: buildSteps('w:240', { w: { kind: 'delay' } }) });

    expect(validateEditedStep(source, 'w', { kind: 'work' }).error).toHaveProperty('estHours');
  });

  test('gives a delay step no assignee', () => {
    expect(validateNewStep({ kind: 'delay', assigneeId: 'mina' }).value.assigneeId).toBeNull();
  });

  test('drops a member or a predecessor that was deleted while the form was open', () => {
    const result = validateNewStep({ assigneeId: 'missing', predecessorIds: ['a', 'missing'] });

    expect(result.value).toMatchObject({ assigneeId: null, predecessorIds: ['a'] });
  });

  test.each([
    ['a', 'A step can’t come after itself.'],
    ['c', 'Remove C. Comes after this step.'],
  ])('refuses the cyclic predecessor %s', (predecessorId, expectedError) => {
    const result = validateEditedStep(project, 'a', { predecessorIds: [predecessorId] });

    expect(result.error).toEqual({ predecessorIds: expectedError });
  });

  test('refuses a new estimate for a done step', () => {
    const result = validateEditedStep(runSteps(project, 'a 09:00-10:00'), 'a', { estHours: '3' });

    expect(result.error).toEqual({ estHours: 'This step is done, so its estimate can’t change.' });
  });

  test('refuses a new kind for a started step', () => {
    const result = validateEditedStep(runSteps(project, 'a 09:00'), 'a', { kind: 'delay' });

    expect(result.error).toEqual({ kind: 'This step has started, so its type can’t change.' });
  });
});

describe('getPredecessorOptions', () => {
  test('disables direct and indirect successors', () => {
    expect(getDisabledReasonsById(project, 'a')).toEqual({
      b: 'Comes after this step',
      c: 'Comes after this step',
      x: null,
    });
  });

  test('disables open steps for a started step', () => {
    const reason = 'Not done, and this step has started';

    expect(getDisabledReasonsById(runSteps(project, 'a 09:00-10:00', 'x 10:00'), 'x')).toEqual({
      a: null,
      b: reason,
      c: reason,
    });
  });

  test('adds the row number to a repeated title', () => {
    const steps = buildSteps('a:1 b:1 c:1 d:1', { a: { title: 'Review' }, d: { title: 'review' } });

    const options = getPredecessorOptions(buildProject({ steps }), steps[1], now);

    expect(options.map(({ label }) => label)).toEqual(['Review (row 1)', 'C', 'review (row 4)']);
  });
});

describe('getLockedFields', () => {
  const delayProject = buildProject({ steps: buildSteps('w:1 b:1:w', { w: { kind: 'delay' } }) });
  const [delayStep] = delayProject.steps;

  test('leaves an elapsed delay step editable until work after it begins', () => {
    expect(getLockedFields(delayProject, delayStep, now)).toEqual({});
  });

  test('locks a delay step once work after it has begun', () => {
    const lockedFields = getLockedFields(runSteps(delayProject, 'b 11:00'), delayStep, now);

    expect(Object.keys(lockedFields)).toEqual(['kind', 'estHours']);
  });

  test('locks the kind of a reworked step whose successor has started', () => {
    const steps = buildSteps('a:1 b:1:a', { b: { startedAt: now } });

    const lockedFields = getLockedFields(buildProject({ steps }), steps[0], now);

    expect(Object.keys(lockedFields)).toEqual(['kind']);
  });
});
