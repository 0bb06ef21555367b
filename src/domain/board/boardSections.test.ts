import { buildProject, buildSteps, getMondayTime } from '../../../test/support/builders';
import { runSteps } from '../../../test/support/stepActions';
import { getSchedule } from '../schedule/getSchedule';
import { getBoardSections } from './boardSections';

const project = buildProject({ steps: buildSteps('a:1 b:1 c:1:a+b d:1:c') });

test('a step that follows two steps in progress is a successor once', () => {
  const runningProject = runSteps(project, 'a 09:00', 'b 09:00');

  const { successorSteps } = getBoardSections(
    runningProject,
    getSchedule(runningProject, getMondayTime('09:30')),
  );

  expect(successorSteps.map(({ step }) => step.id)).toEqual(['c']);
});
