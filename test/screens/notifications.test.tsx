import { act, screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { buildProject, buildSteps, getMondayTime, MONDAY_0900 } from '../support/builders';
import { buildTwoStepProject } from '../support/createNotificationHarness';
import { advanceTimers, renderApp } from '../support/renderApp';
import { goBack, openProject, tapControl, typeText } from '../support/userActions';

const PERMISSION_NAMES = ['camera', 'microphone', 'photoLibrary', 'notifications'];

const allowNotifications = ({ permissions }) => permissions.setStatus('notifications', 'granted');
const denyNotifications = ({ permissions }) => permissions.setStatus('notifications', 'denied');

function getTitles(notifications) {
  return notifications.map(({ title }) => title);
}

/** Delivers a comment notification for `target` and presses it. */
async function pressNotificationFor(services, target) {
  allowNotifications(services);
  const notification = { id: 'pressed', channel: 'comment', title: 'Title', body: 'Body', target };
  await services.notifications.displayNotification(notification);
  await act(async () => services.notifications.pressNotification('pressed'));
  await advanceTimers();
}

async function returnToForeground(services) {
  act(() => services.lifecycle.setState('foreground'));
  await advanceTimers();
}

describe('delivery', () => {
  test('acceptance 3: Finish makes B ready, names its assignee and notifies', async () => {
    const { services } = await renderApp({
      projects: [buildTwoStepProject()],
      setUp: allowNotifications,
    });
    await openProject();

    await tapControl('Finish A');

    expect(screen.getByRole('button', { name: 'Start B' })).toBeOnTheScreen();
    expect(screen.getByText('Handed to Mina: B')).toBeOnTheScreen();
    expect(services.notifications.getDeliveredNotifications()).toMatchObject([
      { channel: 'workStart', title: 'Mina’s turn: B' },
    ]);
  });

  test('Undo in the toast withdraws the notification', async () => {
    const { services } = await renderApp({
      projects: [buildTwoStepProject()],
      setUp: allowNotifications,
    });
    await openProject();
    await tapControl('Finish A');

    await tapControl('Undo');

    expect(services.notifications.getDisplayedNotifications()).toEqual([]);
  });

  test('a step finished early sends no reminder at its planned end', async () => {
    const { services, setNow } = await renderApp({
      projects: [buildTwoStepProject()],
      now: getMondayTime('10:00'),
      setUp: allowNotifications,
    });
    await openProject();
    await tapControl('Finish A');

    await setNow(getMondayTime('11:05'));

    expect(getTitles(services.notifications.getDeliveredNotifications())).toEqual([
      'Mina’s turn: B',
    ]);
  });

  test('of 70 steps in progress the earliest 50 are pending, refilled after a Finish', async () => {
    const notation = Array.from({ length: 70 }, (_, index) => `s${index + 1}:${index + 1}`);
    const steps = buildSteps(notation.join(' ')).map((step) => ({
      ...step,
      startedAt: MONDAY_0900,
    }));
    const { services } = await renderApp({
      projects: [buildProject({ steps })],
      setUp: allowNotifications,
    });
    await openProject();

    await tapControl('Finish S1');

    expect(getTitles(services.notifications.getPendingNotifications())).toEqual(
      steps.slice(1, 51).map(({ title }) => `Running late: ${title}`),
    );
  });
});

describe('presses', () => {
  const STEP_B = { projectId: 'project', stepId: 'b' };

  test('a late notification opens its step', async () => {
    const { services, setNow } = await renderApp({
      projects: [buildTwoStepProject()],
      setUp: allowNotifications,
    });
    await setNow(getMondayTime('11:05'));
    const [{ id }] = services.notifications.getDisplayedNotifications();

    await act(async () => services.notifications.pressNotification(id));
    await advanceTimers();

    expect(screen.getByRole('heading', { name: 'A' })).toBeOnTheScreen();
  });

  test('the press that launches the app opens the step', async () => {
    await renderApp({
      projects: [buildTwoStepProject()],
      setUp: (services) => pressNotificationFor(services, STEP_B),
    });

    expect(screen.getByRole('heading', { name: 'B' })).toBeOnTheScreen();
  });

  test('going back from the step leads to its board', async () => {
    const { services } = await renderApp({ projects: [buildTwoStepProject()] });
    await tapControl('Settings');
    await pressNotificationFor(services, STEP_B);

    await goBack();

    expect(screen.getByRole('button', { name: 'Finish A' })).toBeOnTheScreen();
  });

  test('a press for the open step keeps the comment being typed', async () => {
    const { services } = await renderApp({ projects: [buildTwoStepProject()] });
    await pressNotificationFor(services, STEP_B);
    typeText('Add a comment', 'Half a thought');

    await pressNotificationFor(services, STEP_B);

    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('a press asks before it discards the edits of an open form', async () => {
    const { services } = await renderApp({ projects: [buildTwoStepProject()] });
    await tapControl('New project');
    typeText('Name', 'Unsaved');

    await pressNotificationFor(services, STEP_B);

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('a deleted step opens the board and says so', async () => {
    const { services } = await renderApp({ projects: [buildTwoStepProject()] });

    await pressNotificationFor(services, { projectId: 'project', stepId: 'deleted' });

    expect(screen.getByText('That step was deleted.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Finish A' })).toBeOnTheScreen();
  });

  test('a deleted project says so', async () => {
    const { services } = await renderApp();

    await pressNotificationFor(services, STEP_B);

    expect(screen.getByText('That project was deleted.')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  async function openSettings(setUp?) {
    const app = await renderApp({ projects: [buildTwoStepProject()], setUp });
    await tapControl('Settings');
    return app;
  }

  test('turning Schedule off cancels the pending notifications', async () => {
    const { services } = await openSettings(allowNotifications);

    await tapControl('Schedule');

    expect(services.notifications.getPendingNotifications()).toEqual([]);
  });

  test('a preference survives a restart', async () => {
    const { restartApp } = await openSettings(allowNotifications);
    await tapControl('Comments');

    await restartApp();
    await tapControl('Settings');

    expect(screen.getByRole('switch', { name: 'Comments' })).not.toBeChecked();
  });

  test('allowing notifications schedules them at once', async () => {
    const { services } = await openSettings();

    await tapControl('Allow notifications');

    expect(getTitles(services.notifications.getPendingNotifications())).toEqual([
      'Running late: A',
    ]);
  });

  test('denied notifications show as off', async () => {
    await openSettings(denyNotifications);

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(screen.getAllByRole('switch', { checked: false, disabled: true })).toHaveLength(3);
  });

  test('denied notifications link to the system settings', async () => {
    const { services } = await openSettings(denyNotifications);

    await tapControl('Open system settings');

    expect(services.permissions.getSettingsOpenCount()).toBe(1);
  });

  test('a permission changed in the system settings shows on return', async () => {
    const { services } = await openSettings();

    services.permissions.setStatus('camera', 'granted');
    await returnToForeground(services);

    expect(screen.getByRole('button', { name: 'Camera' })).toHaveTextContent(/Allowed/);
  });

  test('a refused prompt shows the permission as off', async () => {
    await openSettings(({ permissions }) => permissions.refusePrompt('camera'));

    await tapControl('Camera');

    expect(screen.getByRole('button', { name: 'Camera' })).toHaveTextContent(/Off/);
  });

  test('the app version is shown', async () => {
    await openSettings();

    expect(screen.getByText(`Team Workflow Planner ${version}`)).toBeOnTheScreen();
  });
});

test('a whole project can be worked with every permission refused', async () => {
  const { services } = await renderApp({
    projects: [buildProject({ steps: buildSteps('a:1 b:1:a c:1:a d:1:b+c') })],
    setUp: ({ permissions }) => PERMISSION_NAMES.forEach(permissions.refusePrompt),
  });
  await openProject();

  for (const title of ['A', 'B', 'C', 'D']) {
    await tapControl(`Start ${title}`);
    await tapControl(`Finish ${title}`);
  }

  expect(screen.getByText('100%')).toBeOnTheScreen();
  expect(services.permissions.prompts).toEqual(['notifications']);
});
