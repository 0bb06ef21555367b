import {
  buildProject,
  buildSteps,
  getMondayTime,
  MONDAY_0900,
} from '../../../test/support/builders';
import { createFinishSimulator } from './simulateFinish';

test('sampled hours replace the estimates of work steps, but not of delay steps', () => {
  const steps = buildSteps('a:1 delay:2:a b:1:delay', { delay: { kind: 'delay' } });
  const simulateFinish = createFinishSimulator(buildProject({ steps }), MONDAY_0900);

  expect(simulateFinish(() => 3)).toBe(getMondayTime('17:00'));
});

test('a run is independent of the previous run', () => {
  const project = buildProject({ steps: buildSteps('a:1 b:1:a') });
  const simulateFinish = createFinishSimulator(project, MONDAY_0900);
  simulateFinish(() => 50);

  expect(simulateFinish(() => 1)).toBe(getMondayTime('11:00'));
});

test('an in-progress step reports its spent hours and continues from now', () => {
  const project = buildProject({ steps: buildSteps('a:1', { a: { startedAt: MONDAY_0900 } }) });
  const simulateFinish = createFinishSimulator(project, getMondayTime('12:00'));

  expect(simulateFinish((_step, spentHours) => spentHours)).toBe(getMondayTime('15:00'));
});
