import {
  buildMember,
  buildProject,
  buildRunRecord,
  buildStep,
  buildSteps,
  getMondayTime,
  MONDAY_0900,
} from '../../../test/support/builders';
import { runSteps } from '../../../test/support/stepActions';
import { findInvariantViolation } from './invariants';

const STARTED = { startedAt: getMondayTime('10:00') };

test('a project built by the transitions is consistent', () => {
  const project = runSteps(
    buildProject({ steps: buildSteps('a:1 b:1:a') }),
    'a 09:00-10:00',
    'b 10:00',
  );

  expect(findInvariantViolation(project)).toBeNull();
});

test.each([
  ['Two steps share the id “a”.', { steps: buildSteps('a:1 a:1') }],
  ['Two members share the id “mina”.', { members: [buildMember(), buildMember()] }],
  ['It links to a missing step, “x”.', { steps: buildSteps('a:1:x') }],
  ['It links to a missing step, “a”.', { runRecords: [buildRunRecord()] }],
  ['It links to a missing step, “f”.', { files: [{ id: 'file', stepId: 'f' }] }],
  ['It links to a missing member, “jun”.', { steps: [buildStep({ assigneeId: 'jun' })] }],
  ['Its steps wait for each other in a loop.', { steps: buildSteps('a:1:b b:1:a') }],
  [
    'The step “a” has two current records.',
    { steps: buildSteps('a:1'), runRecords: [buildRunRecord(), buildRunRecord({ id: 'other' })] },
  ],
  ['“B” follows the same step twice.', { steps: buildSteps('a:1 b:1:a+a') }],
  [
    'The wait “A” has an assignee or a start time.',
    { steps: [buildStep({ kind: 'delay', ...STARTED })] },
  ],
  ['“A” finished without a start.', { steps: [buildStep({ finishedAt: MONDAY_0900 })] }],
  [
    '“A” finished before its start.',
    { steps: [buildStep({ ...STARTED, finishedAt: MONDAY_0900 })] },
  ],
  ['“A” is longer than 999 hours.', { steps: buildSteps('a:1e300') }],
  ['It has more than 500 steps.', { steps: Array(501).fill(buildStep()) }],
  ['It has more than 100 members.', { members: Array(101).fill(buildMember()) }],
])('reports: %s', (expectedViolation, fields) => {
  expect(findInvariantViolation(buildProject(fields))).toBe(expectedViolation);
});

test('a started step with an open predecessor is consistent', () => {
  const steps = buildSteps('a:1 b:1:a', { b: STARTED });

  expect(findInvariantViolation(buildProject({ steps }))).toBeNull();
});
