import {
  buildMember,
  buildProject,
  buildSteps,
  getMondayTime,
} from '../../../test/support/builders';
import { runSteps } from '../../../test/support/stepActions';
import { createTimeFormatter } from '../format/timeFormatter';
import { getSchedule } from '../schedule/getSchedule';
import { createHandoffMessage, createStatusMessage } from './statusMessages';

const formatter = createTimeFormatter({ languageTag: 'en-GB', uses24HourClock: true });
const project = buildProject({
  members: [buildMember({ name: 'Jun' }), buildMember({ name: 'Mina' })],
  steps: buildSteps('a:1 b:2:a c:1', {
    a: { assigneeId: 'jun' },
    b: { assigneeId: 'mina', notes: 'Use the blue logo' },
  }),
});

test('the status names who is on what, who is next and the expected finish', () => {
  const runningProject = runSteps(project, 'a 09:00');
  const schedule = getSchedule(runningProject, getMondayTime('10:30'));

  expect(createStatusMessage(runningProject, schedule, formatter).split('\n')).toEqual([
    'Launch: 0% done',
    'Expected finish: Mon 11 Jan, 12:30',
    '',
    'Now',
    '• Jun: A (30m late)',
    '',
    'Ready',
    '• Unassigned: C',
    '',
    'Next up',
    '• Mina: B',
  ]);
});

test('a long section of the status is cut, with the number left out', () => {
  const wideProject = buildProject({
    steps: buildSteps([...'abcdefghijk'].map((id) => `${id}:1`).join(' ')),
  });
  const schedule = getSchedule(wideProject, getMondayTime('09:00'));

  expect(createStatusMessage(wideProject, schedule, formatter)).toMatch(/: H\n• and 3 more$/);
});

test('a hand-off message addresses the assignee and carries the notes', () => {
  const updatedProject = runSteps(project, 'a 09:00-10:00');
  const schedule = getSchedule(updatedProject, getMondayTime('10:00'));

  expect(
    createHandoffMessage(updatedProject, schedule, schedule.stepsById.get('b'), formatter).split(
      '\n',
    ),
  ).toEqual([
    'Mina, it’s your turn: B (Launch)',
    'Done: A',
    'Planned: 2h, until Mon 11 Jan, 12:00',
    'Notes: Use the blue logo',
    'Expected finish: Mon 11 Jan, 12:00',
  ]);
});
