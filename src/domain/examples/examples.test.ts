import { buildContext, MONDAY_0900 } from '../../../test/support/builders';
import { findSteps } from '../model/lookups';
import { findInvariantViolation } from '../projects/invariants';
import { getSchedule } from '../schedule/getSchedule';
import { createExampleProject, EXAMPLE_PROCESSES } from './examples';

describe.each(EXAMPLE_PROCESSES)('$name', (example) => {
  const project = createExampleProject(example, buildContext(), 'Europe/Berlin');

  test('is a valid project', () => {
    expect(findInvariantViolation(project)).toBeNull();
  });

  test('has every link that the example lists', () => {
    const predecessorTitles = project.steps.map((step) =>
      findSteps(project, step.predecessorIds).map(({ title }) => title),
    );

    expect(predecessorTitles).toEqual(example.steps.map((step) => step.predecessorTitles));
  });

  test('assigns every work step', () => {
    expect(project.steps.filter((step) => step.kind === 'work' && !step.assigneeId)).toEqual([]);
  });

  test('has a first step that is ready to start', () => {
    expect(getSchedule(project, MONDAY_0900).steps[0].status).toBe('ready');
  });
});
