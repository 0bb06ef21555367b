import { buildProject, buildSteps, getMondayTime } from '../../../test/support/builders';
import { createBaseline } from './baseline';

test('the baseline holds every window as planned at the given time', () => {
  const project = buildProject({ steps: buildSteps('a:1 b:2:a') });

  expect(createBaseline(project, getMondayTime('10:00'))).toEqual({
    startAt: getMondayTime('10:00'),
    finishAt: getMondayTime('13:00'),
    windowsByStepId: {
      a: { start: getMondayTime('10:00'), end: getMondayTime('11:00') },
      b: { start: getMondayTime('11:00'), end: getMondayTime('13:00') },
    },
  });
});
