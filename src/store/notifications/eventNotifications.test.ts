import {
  buildTwoStepProject,
  createNotificationHarness,
} from '../../../test/support/createNotificationHarness';
import { buildProject, buildSteps, MONDAY_0900 } from '../../../test/support/builders';
import { addComment, deleteComment } from '../../domain/comments/comments';
import { requestRework } from '../../domain/steps/rework';
import { reopenStep } from '../../domain/steps/transitions';
import { undoProjectChange } from '../projectThunks';

describe('work-start notifications', () => {
  test('Finish names the assignee of the step that became ready', async () => {
    const app = await createNotificationHarness([buildTwoStepProject()]);

    await app.finishStep('a');

    expect(app.notifications.getDisplayedNotifications()).toMatchObject([
      {
        channel: 'workStart',
        title: 'Mina’s turn: B',
        body: 'Launch · Jun finished A',
        target: { projectId: 'project', stepId: 'b' },
      },
    ]);
  });

  test('a successor that still waits for another step is not announced', async () => {
    const steps = buildSteps('a:1 b:1 c:1:a d:1:a+b', { a: { startedAt: MONDAY_0900 } });
    const app = await createNotificationHarness([buildProject({ steps })]);

    await app.finishStep('a');

    expect(app.getDisplayedTitles()).toEqual(['Ready to start: C']);
  });

  test('a repeated Finish delivers one notification', async () => {
    const app = await createNotificationHarness([buildTwoStepProject()]);

    await app.finishStep('a');
    await app.finishStep('a');

    expect(app.notifications.getDeliveredNotifications()).toHaveLength(1);
  });

  test('Start withdraws it', async () => {
    const app = await createNotificationHarness([buildTwoStepProject()]);
    await app.finishStep('a');

    await app.startStep('b');

    expect(app.getDisplayedTitles()).toEqual([]);
  });

  test('Reopen withdraws it', async () => {
    const app = await createNotificationHarness([buildTwoStepProject()]);
    await app.finishStep('a');

    await app.updateProject((project, context) => reopenStep(project, 'a', context));

    expect(app.getDisplayedTitles()).toEqual([]);
  });

  test('Undo withdraws it', async () => {
    const app = await createNotificationHarness([buildTwoStepProject()]);
    const change = await app.finishStep('a');

    await app.dispatch(undoProjectChange(change.value));

    expect(app.getDisplayedTitles()).toEqual([]);
  });

  test('an unrelated edit leaves it displayed', async () => {
    const app = await createNotificationHarness([buildTwoStepProject()]);
    await app.finishStep('a');

    await app.editProject({ description: 'Edited' });

    expect(app.getDisplayedTitles()).toEqual(['Mina’s turn: B']);
  });

  test('a rework request tells the assignee of its target why', async () => {
    const app = await createNotificationHarness([buildTwoStepProject()]);
    await app.finishStep('a');
    await app.startStep('b');

    await app.updateProject(
      (project, context) =>
        requestRework(project, { senderId: 'b', targetId: 'a', reason: 'Too long' }, context),
      { type: 'reworkRequested', stepId: 'a' },
    );

    expect(app.notifications.getDisplayedNotifications()).toMatchObject([
      { title: 'Sent back to Jun: A', body: 'Launch · Too long' },
    ]);
  });
});

describe('comment notifications', () => {
  function commentOnA(app, authorId) {
    return app.updateProject(
      (project, context) =>
        addComment(project, { stepId: 'a', authorId, text: 'Use take 3' }, context),
      { type: 'commentAdded' },
    );
  }

  test('a comment by another member is displayed', async () => {
    const app = await createNotificationHarness([buildTwoStepProject()]);

    await commentOnA(app, 'mina');

    expect(app.notifications.getDisplayedNotifications()).toMatchObject([
      { channel: 'comment', title: 'Mina commented on A', body: 'Use take 3' },
    ]);
  });

  test('a comment by the assignee is not displayed', async () => {
    const app = await createNotificationHarness([buildTwoStepProject()]);

    await commentOnA(app, 'jun');

    expect(app.getDisplayedTitles()).toEqual([]);
  });

  test('deleting the comment withdraws it', async () => {
    const app = await createNotificationHarness([buildTwoStepProject()]);
    await commentOnA(app, 'mina');

    await app.updateProject((project) => deleteComment(project, project.comments[0].id));

    expect(app.getDisplayedTitles()).toEqual([]);
  });
});
