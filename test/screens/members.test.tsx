import { screen } from '@testing-library/react-native';
import { MAX_MEMBER_COUNT } from '../../src/domain/limits';
import { buildMember, buildProject, buildSteps, getMondayTime } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { runSteps } from '../support/stepActions';
import { readProjects } from '../support/storedProjects';
import { openProject, tapControl, typeText } from '../support/userActions';

const PROJECT = buildProject({
  members: [buildMember({ name: 'Mina' }), buildMember({ name: 'Jun' })],
  steps: buildSteps('a:2 b:1:a', { a: { assigneeId: 'mina' }, b: { assigneeId: 'mina' } }),
});

async function openMembers(project = PROJECT) {
  const { services } = await renderApp({ projects: [project], now: getMondayTime('14:00') });
  await openProject();
  await tapControl('Members');
  return { readProject: () => readProjects(services)[0] };
}

async function chooseMemberAction(name, action) {
  await tapControl(name);
  await tapControl(action);
}

test('shows each member’s open step count', async () => {
  await openMembers();

  expect(screen.getByRole('button', { name: 'Mina' })).toHaveTextContent(/2 open steps/);
});

test('suggests a nickname for a new member', async () => {
  await openMembers();

  await tapControl('Add member');

  expect(screen.getByText('Use a nickname')).toBeOnTheScreen();
});

test('refuses a name that is in use', async () => {
  await openMembers();
  await tapControl('Add member');

  typeText('Name', 'mina');
  await tapControl('Add');

  expect(screen.getByRole('alert')).toHaveTextContent('Mina is already a member.');
});

test('refuses a member past the limit before anything is typed', async () => {
  const members = Array.from({ length: MAX_MEMBER_COUNT }, (_, index) =>
    buildMember({ name: `Member ${index}` }),
  );
  await openMembers(buildProject({ members }));

  await tapControl('Add member');

  expect(screen.getByText('A project can have up to 100 members.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('renames a member', async () => {
  await openMembers();

  await chooseMemberAction('Jun', 'Rename');
  typeText('Name', 'Juno');
  await tapControl('Save');

  expect(screen.getByRole('button', { name: 'Juno' })).toBeOnTheScreen();
});

test('deletes a member who has no open steps', async () => {
  const { readProject } = await openMembers();

  await chooseMemberAction('Jun', 'Delete');

  expect(readProject().members).toMatchObject([{ name: 'Mina' }]);
});

test('asks to reassign open steps instead of deleting their assignee', async () => {
  const { readProject } = await openMembers();

  await chooseMemberAction('Mina', 'Delete');

  expect(screen.getByText('Reassign open steps first')).toBeOnTheScreen();
  expect(readProject().members).toHaveLength(2);
});

test('deletes the member once the open steps are reassigned', async () => {
  const { readProject } = await openMembers();

  await chooseMemberAction('Mina', 'Delete');
  await tapControl('Jun');

  expect(readProject()).toMatchObject({
    members: [{ name: 'Jun' }],
    steps: [{ assigneeId: 'jun' }, { assigneeId: 'jun' }],
  });
});

test('reassigns only the open steps', async () => {
  const { readProject } = await openMembers(runSteps(PROJECT, 'a 09:00-11:00'));

  await chooseMemberAction('Mina', 'Reassign open steps');
  await tapControl('Jun');

  expect(readProject().steps).toMatchObject([{ assigneeId: 'mina' }, { assigneeId: 'jun' }]);
});
