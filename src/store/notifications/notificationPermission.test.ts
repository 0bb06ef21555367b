import {
  buildTwoStepProject,
  createNotificationHarness,
} from '../../../test/support/createNotificationHarness';
import { buildProject, buildSteps, getJanuaryTime } from '../../../test/support/builders';
import { lifecycleChanged } from '../clockSlice';
import { settingsChanged } from '../settingsSlice';

describe('permission', () => {
  const unstartedProject = buildProject({ steps: buildSteps('a:1 b:1:a') });

  test('launch and foreground do not prompt, even with work in progress', async () => {
    const app = await createNotificationHarness([buildTwoStepProject()], 'undetermined');

    await app.dispatch(lifecycleChanged('foreground'));

    expect(app.permissions.prompts).toEqual([]);
  });

  test('editing an unstarted project does not prompt', async () => {
    const app = await createNotificationHarness([unstartedProject], 'undetermined');

    await app.editProject({ name: 'Relaunch' });

    expect(app.permissions.prompts).toEqual([]);
  });

  test('the first Start prompts, then schedules', async () => {
    const app = await createNotificationHarness([unstartedProject], 'undetermined');

    await app.startStep('a');

    expect(app.getPendingTitles()).toEqual(['Running late: A']);
  });

  test('a future project start prompts', async () => {
    const app = await createNotificationHarness([unstartedProject], 'undetermined');

    await app.editProject({ startAt: getJanuaryTime(13, '09:00') });

    expect(app.permissions.prompts).toEqual(['notifications']);
  });

  test('the Finish that prompts is still announced', async () => {
    const app = await createNotificationHarness([buildTwoStepProject()], 'undetermined');

    await app.finishStep('a');

    expect(app.getDisplayedTitles()).toEqual(['Mina’s turn: B']);
  });

  test('nothing prompts while the preferences are off', async () => {
    const app = await createNotificationHarness([buildTwoStepProject()], 'undetermined');
    await app.dispatch(settingsChanged({ notifyStart: false, notifySchedule: false }));

    await app.finishStep('a');

    expect(app.permissions.prompts).toEqual([]);
  });

  test('nothing is scheduled while it is denied', async () => {
    const app = await createNotificationHarness([buildTwoStepProject()], 'denied');

    expect(app.getPendingTitles()).toEqual([]);
  });

  test('allowing it in the system settings schedules on return', async () => {
    const app = await createNotificationHarness([buildTwoStepProject()], 'denied');

    app.permissions.setStatus('notifications', 'granted');
    await app.dispatch(lifecycleChanged('foreground'));

    expect(app.getPendingTitles()).toEqual(['Running late: A']);
  });
});
