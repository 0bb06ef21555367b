import { buildProject, buildSteps, getMondayTime } from '../../../test/support/builders';
import { getScheduledStep, runSteps } from '../../../test/support/stepActions';
import { getSchedule } from '../schedule/getSchedule';
import { getBoardSections, isRecentHandoff } from './boardSections';

const project = buildProject({ steps: buildSteps('a:1 b:1 c:1:a+b d:1:c') });

test('a step that follows two steps in progress is a successor once', () => {
  const runningProject = runSteps(project, 'a 09:00', 'b 09:00');

  const { successorSteps } = getBoardSections(
    runningProject,
    getSchedule(runningProject, getMondayTime('09:30')),
  );

  expect(successorSteps.map(({ step }) => step.id)).toEqual(['c']);
});

test.each([
  ['10:14', true],
  ['10:15', false],
])('at %s, a hand-off made at 10:00 counts as recent: %s', (time, expected) => {
  const handedProject = runSteps(project, 'a 09:00-10:00', 'b 09:00-10:00');

  expect(isRecentHandoff(getScheduledStep(handedProject, 'c', time), getMondayTime(time))).toBe(
    expected,
  );
});

test('a first step is no hand-off', () => {
  expect(isRecentHandoff(getScheduledStep(project, 'a', '09:00'), getMondayTime('09:00'))).toBe(
    false,
  );
});
