import { screen } from '@testing-library/react-native';
import { buildMember, buildProject, buildSteps, getMondayTime } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { runSteps } from '../support/stepActions';
import { goBack, openProject, pickDateTime, tapControl, typeText } from '../support/userActions';

const members = [buildMember({ name: 'Jun' }), buildMember({ name: 'Mina' })];
const ASSIGNED = { a: { assigneeId: 'jun' }, b: { assigneeId: 'mina' } };
const chain = buildProject({ members, steps: buildSteps('a:2 b:2:a', ASSIGNED) });

async function renderStep(project, stepId: string, time: string) {
  const app = await renderApp({ projects: [project], now: getMondayTime(time) });
  await openProject();
  if (project.steps.find(({ id }) => id === stepId).finishedAt !== null) await tapControl('Done');
  await tapControl(stepId.toUpperCase());
  return app;
}

describe('status', () => {
  test('a step in progress shows its planned window', async () => {
    await renderStep(runSteps(chain, 'a 09:30'), 'a', '10:00');
    expect(screen.getByText('09:30 – 11:30')).toBeOnTheScreen();
  });

  test('a waiting step names what it waits for', async () => {
    await renderStep(runSteps(chain, 'a 09:00'), 'b', '10:00');
    expect(screen.getByText('Waits for A')).toBeOnTheScreen();
  });

  test('a step off the critical path shows its slack', async () => {
    await renderStep(buildProject({ steps: buildSteps('a:1 b:4') }), 'a', '09:00');
    expect(screen.getByText('Can slip 3h without moving the finish')).toBeOnTheScreen();
  });

  test('Reopen puts a done step back in progress', async () => {
    await renderStep(runSteps(chain, 'a 09:00-10:00'), 'a', '12:00');
    await tapControl('Reopen');
    expect(screen.getByText('In progress')).toBeOnTheScreen();
    expect(screen.getByText('1h of 2h')).toBeOnTheScreen();
  });

  test('a refused Reopen names the step that blocks it', async () => {
    await renderStep(runSteps(chain, 'a 09:00-10:00', 'b 10:00'), 'a', '11:00');
    await tapControl('Reopen');
    expect(screen.getByText('Can’t reopen A: B has already started.')).toBeOnTheScreen();
  });
});

describe('comments', () => {
  async function postComment(text: string) {
    typeText('Add a comment', text);
    await tapControl('Post');
  }

  test('the author defaults to the assignee', async () => {
    await renderStep(chain, 'a', '09:00');
    await postComment('Take 3 is best');
    expect(screen.getByText('Jun · Today, 09:00')).toBeOnTheScreen();
  });

  test('another author can be chosen', async () => {
    await renderStep(chain, 'a', '09:00');
    await tapControl('Jun');
    await tapControl('Mina');
    await postComment('Looks good');
    expect(screen.getByText('Mina · Today, 09:00')).toBeOnTheScreen();
  });

  test('a comment can be deleted', async () => {
    await renderStep(chain, 'a', '09:00');
    await postComment('Take 3 is best');
    await tapControl('Delete comment by Jun');
    expect(screen.queryByText('Take 3 is best')).toBeNull();
  });

  test('a comment over the limit is refused and stays in the field', async () => {
    await renderStep(chain, 'a', '09:00');
    await postComment('🎬'.repeat(1001));
    expect(screen.getByText('Use 1000 characters or fewer. This has 1001.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('🎬'.repeat(1001))).toBeOnTheScreen();
  });

  test('leaving with an unposted comment asks first', async () => {
    await renderStep(chain, 'a', '09:00');
    typeText('Add a comment', 'Half a thought');
    await goBack();
    await tapControl('Keep editing');
    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('the reason for a late Finish shows among the comments', async () => {
    await renderStep(runSteps(chain, 'a 09:00'), 'a', '12:00');
    await tapControl('Finish');
    typeText('Reason', 'No key');
    await tapControl('Save');
    expect(screen.getByText('Late: No key')).toBeOnTheScreen();
  });
});

describe('Send back', () => {
  const inReview = runSteps(chain, 'a 09:00-10:00', 'b 10:00');

  test('returns the work to the earlier step and notifies its assignee', async () => {
    const { services } = await renderStep(inReview, 'b', '11:00');
    await tapControl('Send back');
    typeText('What needs to change?', 'Wrong logo');
    await tapControl('Send back');
    expect(screen.getByLabelText('Start A')).toBeOnTheScreen();
    expect(JSON.stringify(services.notifications.getDisplayedNotifications())).toMatch(
      /Jun.*Wrong logo/,
    );
  });

  test('the earlier step says why it came back until it is finished again', async () => {
    await renderStep(inReview, 'b', '11:00');
    await tapControl('Send back');
    typeText('What needs to change?', 'Wrong logo');
    await tapControl('Send back');
    await tapControl('A');
    expect(screen.getAllByText('Wrong logo')).toHaveLength(2);

    await tapControl('Start');
    await tapControl('Finish');
    expect(screen.getAllByText('Wrong logo')).toHaveLength(1);
  });

  test('requires a reason', async () => {
    await renderStep(inReview, 'b', '11:00');
    await tapControl('Send back');
    await tapControl('Send back');
    expect(screen.getByText('Say what needs to change.')).toBeOnTheScreen();
  });
});

describe('Correct the times', () => {
  const forgottenFinish = runSteps(chain, 'a 09:00-17:00');

  async function correctFinish(time: string) {
    await renderStep(forgottenFinish, 'a', '18:00');
    await tapControl('Correct the times');
    pickDateTime('Finished time', getMondayTime(time));
    await tapControl('Save');
  }

  test('a corrected Finish changes the duration and clears the lateness', async () => {
    await correctFinish('10:30');
    expect(screen.getByText('1h 30m (−30m)')).toBeOnTheScreen();
    expect(screen.queryByText('Say what held this up')).toBeNull();
  });

  test('the late prompt leads to the planned finish of a forgotten step', async () => {
    await renderStep(runSteps(chain, 'a 09:00'), 'a', '18:00');
    await tapControl('Finish');
    await tapControl('Forgot to tap Finish?');
    await tapControl('It took the planned 2h');
    expect(screen.getByText('2h (as planned)')).toBeOnTheScreen();
  });

  test('a finish in the future is refused beside the field', async () => {
    await correctFinish('19:00');
    expect(screen.getByText('The finish can’t be in the future.')).toBeOnTheScreen();
  });
});
