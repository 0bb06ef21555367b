import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAbsolutePath } from '../../src/services/fileSystem';
import { buildFileItem } from '../support/buildFileItem';
import {
  buildMember,
  buildProject,
  buildSteps,
  getJanuaryTime,
  getMondayTime,
} from '../support/builders';
import { buildCalendar } from '../support/calendars';
import { advanceTimers, renderApp } from '../support/renderApp';
import { readProject, readProjects } from '../support/storedProjects';
import { goBack, openProject, pickDateTime, tapControl, typeText } from '../support/userActions';
import { withTimeZone } from '../support/withTimeZone';

const PLAN = {
  members: [buildMember()],
  steps: buildSteps('a:2 b:1:a', { a: { assigneeId: 'mina' } }),
};

async function openNewProject(projects = []) {
  const app = await renderApp({ projects });
  await tapControl('Create');
  return app;
}

async function openEditorFromBoard() {
  await tapControl('More');
  await tapControl('Edit project');
}

async function openExistingProject(fields = {}, options = {}) {
  const app = await renderApp({ projects: [buildProject({ ...PLAN, ...fields })], ...options });
  await openProject();
  await openEditorFromBoard();
  return app;
}

async function chooseWorkingHours(title) {
  await tapControl('Working hours');
  await tapControl(title);
}

describe('a new project', () => {
  test('acceptance 1: a fresh install shows the empty list and asks for no sign-in', async () => {
    await renderApp();

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    expect(screen.queryByText(/sign (in|up)|log in/i)).toBeNull();
  });

  test('leads to its map, then back to its board and to the list', async () => {
    await openNewProject();
    typeText('Name', 'Launch');

    await tapControl('Save');
    expect(screen.getByRole('button', { name: 'Add step' })).toBeOnTheScreen();
    await goBack();
    expect(screen.getByRole('button', { name: 'Members' })).toBeOnTheScreen();
    await goBack();
    expect(screen.getByRole('button', { name: 'New project' })).toBeOnTheScreen();
  });

  test('is saved once by a double tap', async () => {
    const { services } = await openNewProject();
    typeText('Name', 'Launch');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTimers();

    expect(readProjects(services)).toHaveLength(1);
  });

  test('shows the error of each invalid field', async () => {
    await openNewProject();
    typeText('Description', 'x'.repeat(501));
    await tapControl('Set a due date');
    pickDateTime('Due date', getJanuaryTime(10, '12:00'));

    await tapControl('Save');

    expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
      'Give the project a name.',
      'Use 500 characters or fewer. This has 501.',
      'Choose a due date after the start.',
    ]);
  });

  test('clears an error once the field is valid', async () => {
    await openNewProject();
    await tapControl('Save');

    typeText('Name', 'Launch');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('keeps the typed text when discarding is declined', async () => {
    await openNewProject();
    typeText('Name', 'Launch');

    await goBack();
    await tapControl('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Launch');
  });

  test('keeps a date picked in Chicago through save, reopen and save', async () => {
    await withTimeZone('America/Chicago', async () => {
      const { services } = await renderApp({ now: Date.parse('2027-01-05T12:00-06:00') });
      await tapControl('Create');
      typeText('Name', 'Launch');
      pickDateTime('Start date', Date.parse('2027-01-11T23:30-06:00'));
      await tapControl('Save');
      await goBack();

      await openEditorFromBoard();
      expect(screen.getByLabelText('Start date')).toHaveTextContent(/11 Jan/);
      await tapControl('Save');

      expect(readProject(services, 'Launch').startAt).toBe(Date.parse('2027-01-11T09:00-06:00'));
    });
  });
});

describe('starting from an earlier project', () => {
  const earlierProject = buildProject({
    ...PLAN,
    name: 'Episode 14',
    isArchived: true,
    calendar: buildCalendar(),
  });

  async function chooseEarlierProject() {
    await tapControl('Start from');
    await tapControl('Episode 14');
  }

  test('copies its plan into a new run of the same process', async () => {
    const { services } = await openNewProject([earlierProject]);

    await chooseEarlierProject();
    await tapControl('Save');

    expect(readProject(services, 'Episode 15')).toMatchObject({
      processId: earlierProject.processId,
      calendar: earlierProject.calendar,
      members: [{ name: 'Mina' }],
      steps: [{ title: 'A' }, { title: 'B' }],
    });
  });

  test('keeps a name that was already typed', async () => {
    await openNewProject([earlierProject]);
    typeText('Name', 'Holiday special');

    await chooseEarlierProject();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Holiday special');
  });
});

describe('working hours', () => {
  test('"Weekdays, 9 to 5" with a day off moves the expected finish', async () => {
    await openExistingProject({ steps: buildSteps('a:16') });

    await chooseWorkingHours('Weekdays, 9 to 5');
    await tapControl('Add a day off');
    await tapControl('Save');

    expect(screen.getByText(/^Wed,? 13 Jan, 17:00$/)).toBeOnTheScreen();
  });

  test('a night shift may cross midnight', async () => {
    await openExistingProject({ steps: buildSteps('a:6') });

    await chooseWorkingHours('Custom');
    pickDateTime('From time', getMondayTime('22:00'));
    pickDateTime('Until time', getMondayTime('06:00'));
    await tapControl('Save');

    expect(screen.getByText('Tomorrow, 04:00')).toBeOnTheScreen();
  });

  test('need at least one working day', async () => {
    await openExistingProject({ calendar: buildCalendar({ weekdays: [1] }) });

    await tapControl('Mon');
    await tapControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one working day.');
  });

  test('name their time zone when it is not the device’s', async () => {
    await withTimeZone('Europe/London', async () => {
      await openExistingProject({ calendar: buildCalendar({ timeZone: 'America/New_York' }) });

      expect(
        screen.getByText('These hours are in New York time. This phone is on London time.'),
      ).toBeOnTheScreen();
    });
  });

  test('"One step at a time per person" plans one member’s steps in a row', async () => {
    const steps = buildSteps('a:2 b:2', { a: { assigneeId: 'mina' }, b: { assigneeId: 'mina' } });
    await openExistingProject({ steps });

    await tapControl('One step at a time per person');
    await tapControl('Save');

    expect(screen.getByText('Today, 13:00')).toBeOnTheScreen();
  });
});

describe('deleting a project', () => {
  const photo = buildFileItem();

  async function requestDeletion() {
    const app = await openExistingProject(
      { files: [photo] },
      {
        setUp: ({ fileSystem }) =>
          fileSystem.writeBytes(getAbsolutePath(fileSystem, photo.relativePath), new Uint8Array(8)),
      },
    );
    await tapControl('Delete project');
    return app;
  }

  test('says what will be lost', async () => {
    await requestDeletion();

    expect(screen.getByText(/with its 2 steps, 1 member and 1 file\./)).toBeOnTheScreen();
  });

  test('acceptance 11: removes the project, its steps and its files from storage', async () => {
    const { services } = await requestDeletion();

    await tapControl('Delete');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    expect(readProjects(services)).toEqual([]);
    expect(services.fileSystem.listPaths()).toEqual([]);
  });

  test('changes nothing when it is cancelled', async () => {
    const { services } = await requestDeletion();

    await tapControl('Cancel');

    expect(readProjects(services)).toHaveLength(1);
    expect(services.fileSystem.listPaths()).toHaveLength(1);
  });
});
