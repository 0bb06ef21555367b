import {
  buildMember,
  buildProject,
  buildSteps,
  getMondayTime,
  MONDAY_0900,
} from '../../../test/support/builders';
import { getPromptSteps } from './promptSteps';

test('a prompt step has only the fields that the consent sheet lists', () => {
  const project = buildProject({
    members: [buildMember()],
    steps: buildSteps('a:1 b:2:a', { b: { assigneeId: 'mina', notes: 'Door code 1234' } }),
  });

  expect(getPromptSteps(project, MONDAY_0900)[1]).toStrictEqual({
    id: 'b',
    title: 'B',
    assignee: 'Mina',
    estHours: 2,
    isDelay: false,
    status: 'waiting',
    after: ['a'],
  });
});

test('a delay step that has elapsed is reported as done', () => {
  const project = buildProject({
    steps: buildSteps('a:1 b:1:a', {
      a: { startedAt: MONDAY_0900, finishedAt: getMondayTime('10:00') },
      b: { kind: 'delay' },
    }),
  });

  expect(getPromptSteps(project, getMondayTime('12:00'))[1].status).toBe('done');
});

test('a UUID is shortened to its last 10 digits', () => {
  const project = buildProject({ steps: buildSteps('3b241101-e2bb-4255-8caf-4136c566a962:1') });

  expect(getPromptSteps(project, MONDAY_0900)[0].id).toBe('36c566a962');
});

test('ids with the same suffix are sent in full', () => {
  const project = buildProject({ steps: buildSteps('x-0123456789:1 y-0123456789:1') });

  const ids = getPromptSteps(project, MONDAY_0900).map(({ id }) => id);

  expect(ids).toEqual(['x-0123456789', 'y-0123456789']);
});
