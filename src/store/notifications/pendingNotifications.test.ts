import {
  buildTwoStepProject,
  createNotificationHarness,
} from '../../../test/support/createNotificationHarness';
import {
  buildProject,
  buildSteps,
  getJanuaryTime,
  getMondayTime,
  MONDAY_0900,
} from '../../../test/support/builders';
import { lifecycleChanged } from '../clockSlice';
import { projectDeleted, projectsLoaded } from '../projectsSlice';
import { settingsChanged } from '../settingsSlice';

describe('schedule notifications', () => {
  test('one is delivered when the estimate runs out', async () => {
    const app = await createNotificationHarness([buildTwoStepProject()]);

    await app.setNow(getMondayTime('11:00'));

    expect(app.getDisplayedTitles()).toEqual(['Running late: A']);
  });

  test('Finish replaces the pending one with that of the successor', async () => {
    const app = await createNotificationHarness([buildTwoStepProject()]);
    await app.setNow(getMondayTime('10:00'));

    await app.finishStep('a');

    expect(app.notifications.getPendingNotifications()).toMatchObject([
      { title: 'Not started yet: B', triggerAt: getJanuaryTime(12, '10:00') },
    ]);
  });

  test('a longer estimate withdraws the delivered one and schedules it again', async () => {
    const project = buildTwoStepProject();
    const app = await createNotificationHarness([project]);
    await app.setNow(getMondayTime('11:30'));

    await app.editProject({ steps: [{ ...project.steps[0], estHours: 4 }] });

    expect(app.getDisplayedTitles()).toEqual([]);
    expect(app.notifications.getPendingNotifications()).toMatchObject([
      { title: 'Running late: A', triggerAt: getMondayTime('13:00') },
    ]);
  });

  test('a renamed project changes the pending text', async () => {
    const app = await createNotificationHarness([buildTwoStepProject()]);

    await app.editProject({ name: 'Relaunch' });

    expect(app.notifications.getPendingNotifications()).toMatchObject([
      { body: 'Relaunch · Jun has used the 2h planned' },
    ]);
  });
});

describe('with 70 steps in progress, spread over 35 projects', () => {
  const projects = Array.from({ length: 35 }, (_, index) =>
    buildProject({
      id: index === 0 ? 'project' : `project-${index}`,
      steps: buildSteps(`a:${index + 1} b:${index + 36}`, {
        a: { title: `${index + 1}`, startedAt: MONDAY_0900 },
        b: { title: `${index + 36}`, startedAt: MONDAY_0900 },
      }),
    }),
  );

  function listLateTitles(firstNumber) {
    return Array.from({ length: 50 }, (_, index) => `Running late: ${firstNumber + index}`);
  }

  test('the earliest 50 are pending', async () => {
    const app = await createNotificationHarness(projects);

    expect(app.getPendingTitles()).toEqual(listLateTitles(1));
  });

  test('a Finish refills the list', async () => {
    const app = await createNotificationHarness(projects);

    await app.finishStep('a');

    expect(app.getPendingTitles()).toEqual(listLateTitles(2));
  });

  test('a delivery refills the list', async () => {
    const app = await createNotificationHarness(projects);

    await app.setNow(getMondayTime('12:00'));

    expect(app.getPendingTitles()).toEqual(listLateTitles(4));
  });

  test('a Finish schedules only the trigger that entered the list', async () => {
    const app = await createNotificationHarness(projects);
    const scheduleNotification = jest.spyOn(app.notifications, 'scheduleNotification');

    await app.finishStep('a');

    expect(scheduleNotification).toHaveBeenCalledTimes(1);
  });
});

describe('clearing', () => {
  test.each([
    ['deleting the project', (app) => app.dispatch(projectDeleted('project'))],
    ['archiving the project', (app) => app.editProject({ isArchived: true })],
    ['deleting all data', (app) => app.dispatch(projectsLoaded([]))],
    [
      'turning the preferences off',
      (app) => app.dispatch(settingsChanged({ notifyStart: false, notifySchedule: false })),
    ],
  ])('%s leaves nothing pending or displayed', async (_name, clear) => {
    const app = await createNotificationHarness([buildTwoStepProject()]);
    await app.finishStep('a');

    await clear(app);

    expect([...app.getPendingTitles(), ...app.getDisplayedTitles()]).toEqual([]);
  });
});

describe('platform behaviour', () => {
  test('the pass after a failed one repairs the pending list', async () => {
    const app = await createNotificationHarness([
      buildTwoStepProject(),
      buildProject({ id: 'other' }),
    ]);
    jest.spyOn(app.permissions, 'getStatus').mockRejectedValueOnce(new Error('Service is down'));
    await app.finishStep('a');

    await app.dispatch(projectDeleted('other'));

    expect(app.getPendingTitles()).toEqual(['Not started yet: B']);
  });

  test('an elapsed trigger that the platform has not yet delivered stays pending', async () => {
    const app = await createNotificationHarness([buildTwoStepProject()]);
    jest.spyOn(app.clock, 'getNow').mockReturnValue(getMondayTime('11:10'));

    await app.dispatch(lifecycleChanged('foreground'));

    expect(app.getPendingTitles()).toEqual(['Running late: A']);
  });

  test('a return to the foreground re-arms the pending triggers', async () => {
    const app = await createNotificationHarness([buildTwoStepProject()]);
    const scheduleNotification = jest.spyOn(app.notifications, 'scheduleNotification');

    await app.dispatch(lifecycleChanged('foreground'));

    expect(scheduleNotification).toHaveBeenCalledTimes(1);
  });
});
