import { act, fireEvent, screen } from '@testing-library/react-native';
import { MAX_STEP_COUNT } from '../../src/domain/limits';
import { loadProjects } from '../../src/persistence/loadDocuments';
import {
  buildMember,
  buildProject,
  buildStep,
  buildSteps,
  getJanuaryTime,
  getMondayTime,
} from '../support/builders';
import { advanceTimers, renderApp } from '../support/renderApp';
import { runSteps } from '../support/stepActions';
import { goBack, openProject, pickDateTime, tapControl, typeText } from '../support/userActions';

const PROJECT = buildProject({
  members: [buildMember({ name: 'Mina' }), buildMember({ name: 'Jun' })],
  steps: buildSteps('a:2 b:1:a', {
    a: { title: 'Shoot', assigneeId: 'mina' },
    b: { title: 'Publish', assigneeId: 'mina' },
  }),
});

async function openMap(project = PROJECT, otherProjects = []) {
  const { services } = await renderApp({
    projects: [project, ...otherProjects],
    now: getMondayTime('14:00'),
  });
  await openProject();
  await tapControl('Map');
  return {
    readProject: () => loadProjects(services.storage).projects.find(({ id }) => id === project.id),
  };
}

async function openNewStep(project = PROJECT) {
  const app = await openMap(project);
  await tapControl('Add step');
  return app;
}

async function openUnstartedStep(title, otherProjects = []) {
  const app = await openMap(PROJECT, otherProjects);
  await tapControl(title);
  return app;
}

async function openDoneStep() {
  const app = await openMap(runSteps(PROJECT, 'a 09:00-11:00'));
  await tapControl('Shoot');
  await tapControl('Edit');
  return app;
}

describe('a new step', () => {
  test('a wait can be entered in days', async () => {
    const { readProject } = await openNewStep();
    typeText('Title', 'Delivery');
    await tapControl('Wait');
    typeText('Estimate', '10d');
    expect(screen.getByText('That’s 10 days.')).toBeOnTheScreen();

    await tapControl('Save');

    expect(readProject().steps.at(-1).estHours).toBe(240);
  });

  test('is saved with every field', async () => {
    const { readProject } = await openNewStep();

    typeText('Title', 'Review');
    await tapControl('Jun');
    typeText('Estimate', '0,5');
    await tapControl('Not before');
    pickDateTime('Earliest date', getJanuaryTime(14, '12:00'));
    typeText('Notes', 'Check the sound');
    await tapControl('Save');

    expect(readProject().steps.at(-1)).toMatchObject({
      title: 'Review',
      assigneeId: 'jun',
      estHours: 0.5,
      predecessorIds: ['b'],
      earliestStartAt: getJanuaryTime(14, '09:00'),
      notes: 'Check the sound',
    });
  });

  test('shows that it follows the last step', async () => {
    await openNewStep();

    expect(screen.getByRole('button', { name: 'After' })).toHaveTextContent(/Publish/);
  });

  test('lists its predecessor first on a long map', async () => {
    const steps = Array.from({ length: 12 }, (_, index) => buildStep({ id: `s${index}` }));
    await openNewStep(buildProject({ steps }));

    await tapControl('After');

    expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/S11/);
  });

  test('can follow several steps', async () => {
    const { readProject } = await openNewStep();
    typeText('Title', 'Review');

    await tapControl('After');
    await tapControl('Shoot');
    await tapControl('Done');
    await tapControl('Save');

    expect(readProject().steps.at(-1).predecessorIds).toEqual(['b', 'a']);
  });

  test('can be a wait, which has no assignee', async () => {
    const { readProject } = await openNewStep();
    typeText('Title', 'Delivery');
    await tapControl('Jun');

    await tapControl('Wait');
    await tapControl('2 days');
    await tapControl('Save');

    expect(readProject().steps.at(-1)).toMatchObject({
      kind: 'delay',
      assigneeId: null,
      estHours: 48,
    });
  });

  test('keeps the typed title while a member is added, and is assigned to that member', async () => {
    await openNewStep();
    typeText('Title', 'Review');

    await tapControl('New member');
    typeText('Name', 'Sora');
    await tapControl('Add');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Review');
    expect(screen.getByRole('radio', { name: 'Sora' })).toBeChecked();
  });

  test('refuses an unreadable estimate with an example', async () => {
    await openNewStep();
    typeText('Title', 'Review');
    typeText('Estimate', 'a while');

    await tapControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/such as 1\.5/);
  });

  test('asks before its edits are discarded', async () => {
    await openNewStep();
    typeText('Title', 'Review');

    await goBack();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('is refused at the step limit before anything is typed', async () => {
    const steps = Array.from({ length: MAX_STEP_COUNT }, (_, index) =>
      buildStep({ id: `s${index}` }),
    );

    await openNewStep(buildProject({ steps }));

    expect(screen.getByText(/up to 500 steps/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Title')).toBeNull();
  });
});

describe('Save and add another', () => {
  test('chains the steps in the order of entry', async () => {
    const { readProject } = await openNewStep(buildProject());

    for (const title of ['Write', 'Shoot']) {
      typeText('Title', title);
      await tapControl('Save and add another');
    }
    await tapControl('Done');

    const { steps } = readProject();
    expect(steps).toMatchObject([
      { title: 'Write', predecessorIds: [] },
      { title: 'Shoot', predecessorIds: [steps[0].id] },
    ]);
  });

  test('adds one step on a double tap', async () => {
    const { readProject } = await openNewStep(buildProject());
    typeText('Title', 'Write');
    const button = screen.getByRole('button', { name: 'Save and add another' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTimers();

    expect(readProject().steps).toHaveLength(1);
  });

  test('shows no error when it is tapped again on the cleared form', async () => {
    await openNewStep();
    typeText('Title', 'Review');

    await tapControl('Save and add another');
    await tapControl('Save and add another');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('an existing step', () => {
  test('acceptance 4: a predecessor that would close a cycle is disabled', async () => {
    await openUnstartedStep('Shoot');

    await tapControl('After');
    await tapControl('Publish');

    const option = screen.getByRole('checkbox', { name: 'Publish' });
    expect(option).toBeDisabled();
    expect(option).not.toBeChecked();
    expect(option).toHaveTextContent(/Comes after this step/);
  });

  test('adopts the usual duration in one tap', async () => {
    const pastRun = runSteps({ ...PROJECT, id: 'past', name: 'Pilot' }, 'a 09:00-12:30');
    await openUnstartedStep('Shoot', [pastRun]);

    await tapControl('Use 3h 30m');

    expect(screen.getByLabelText('Estimate')).toHaveDisplayValue('3h 30m');
  });

  test('explains why its estimate is locked once it is done', async () => {
    await openDoneStep();

    expect(screen.getByText('This step is done, so its estimate can’t change.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Estimate')).toBeNull();
  });

  test('is restored by Undo after a delete', async () => {
    const { readProject } = await openUnstartedStep('Shoot');
    await tapControl('Delete step');
    expect(readProject().steps).toHaveLength(1);

    await tapControl('Undo');

    expect(readProject().steps).toEqual(PROJECT.steps);
  });

  test('closes its detail screen too when it is deleted', async () => {
    await openDoneStep();

    await tapControl('Delete step');

    expect(screen.getByRole('button', { name: 'Add step' })).toBeOnTheScreen();
  });
});
