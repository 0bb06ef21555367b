import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSystemClock } from '../../src/adapters/device/createSystemClock';
import {
  buildMember,
  buildProject,
  buildRunRecord,
  buildSteps,
  getJanuaryTime,
  getMondayTime,
  MONDAY_0900,
} from '../support/builders';
import { advanceTimers, renderApp } from '../support/renderApp';
import { runSteps } from '../support/stepActions';
import { goBack, openProject, tapControl, typeText } from '../support/userActions';

const members = [buildMember({ name: 'Jun' }), buildMember({ name: 'Mina' })];
const ASSIGNED = { a: { assigneeId: 'jun' }, b: { assigneeId: 'mina' } };
const chain = buildProject({ members, steps: buildSteps('a:1 b:2:a', ASSIGNED) });

async function renderBoard(project = chain, options = {}) {
  const app = await renderApp({ projects: [project], ...options });
  await openProject();
  return app;
}

/** The board's texts from the heading `title` up to the next section. */
function getSectionTexts(title: string): string[] {
  const SECTION_TITLES = ['Now', 'Ready', 'Next up', 'Later', 'Done', 'Map'];
  const getText = (node) => (typeof node === 'string' ? node : node.children.map(getText).join(''));
  const texts = screen.getAllByText(/./).map(getText);
  const following = texts.slice(texts.indexOf(title) + 1);
  return following.slice(
    0,
    following.findIndex((text) => SECTION_TITLES.includes(text)),
  );
}

describe('hand-off', () => {
  test('acceptance 2: a started step appears under Now', async () => {
    await renderBoard();
    await tapControl('Start A');
    expect(getSectionTexts('Now')).toEqual(['1', 'A', 'Jun · 0m of 1h', 'Finish']);
  });

  test('acceptance 2: its successor appears under Next up with its assignee', async () => {
    await renderBoard();
    await tapControl('Start A');
    expect(getSectionTexts('Next up')).toEqual(['B', 'Mina · after A']);
  });

  test('acceptance 3: Finish makes the successor ready and names its assignee', async () => {
    await renderBoard(runSteps(chain, 'a 09:00'));
    await tapControl('Finish A');
    expect(screen.getByText('Handed to Mina: B')).toBeOnTheScreen();
    expect(getSectionTexts('Ready')).toContain('Mina · 2h · just handed over');
  });

  test('a double tap on Finish does not act on the row that appears', async () => {
    const { services } = await renderBoard(runSteps(chain, 'a 09:00'));
    fireEvent.press(screen.getByLabelText('Finish A'));
    await advanceTimers(150);
    fireEvent.press(screen.getByLabelText('Start B'));
    await advanceTimers();
    expect(screen.getByLabelText('Start B')).toBeOnTheScreen();
    expect(services.notifications.getDeliveredNotifications()).toHaveLength(1);
  });

  test('Undo takes back a Start', async () => {
    await renderBoard();
    await tapControl('Start A');
    await tapControl('Undo');
    expect(screen.getByLabelText('Start A')).toBeOnTheScreen();
  });

  test('Undo takes back a Finish', async () => {
    await renderBoard(runSteps(chain, 'a 09:00'));
    await tapControl('Finish A');
    await tapControl('Undo');
    expect(getSectionTexts('Now')).toContain('A');
  });

  test('Undo expires at the next change of the project', async () => {
    await renderBoard();
    await tapControl('Start A');
    await tapControl('A');
    typeText('Add a comment', 'On it');
    await tapControl('Post');
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('a hand-off can be shared as a message to the assignee', async () => {
    const { services } = await renderBoard(runSteps(chain, 'a 08:00-09:00'));
    await tapControl('Tell Mina it’s their turn');
    expect(services.sharing.sharedTexts[0]).toMatch(/^Mina, it’s your turn: B \(Launch\)/);
  });
});

describe('progress and lateness', () => {
  test('acceptance 5: progress and the expected finish follow the actual finish', async () => {
    const { setNow } = await renderBoard(buildProject({ steps: buildSteps('a:2 b:2:a c:4:b') }));
    expect(screen.getByText('Today, 17:00')).toBeOnTheScreen();
    await tapControl('Start A');
    await setNow(getMondayTime('10:30'));
    await tapControl('Finish A');
    expect(screen.getByText('25%')).toBeOnTheScreen();
    expect(screen.getByText('Today, 16:30')).toBeOnTheScreen();
  });

  test('a project without steps shows 0% and no finish', async () => {
    await renderBoard(buildProject());
    expect(screen.getByText('0%')).toBeOnTheScreen();
    expect(screen.getByText('—')).toBeOnTheScreen();
  });

  test('acceptance 6: an overrun shows a late badge at launch, on the list and the board', async () => {
    await renderApp({ projects: [runSteps(chain, 'a 09:00')], now: getMondayTime('11:00') });
    expect(screen.getByText('1 late')).toBeOnTheScreen();
    await openProject();
    expect(screen.getByText('1 late')).toBeOnTheScreen();
  });

  test('a step becomes late on the system clock while the board stays open', async () => {
    jest.setSystemTime(getMondayTime('09:59'));
    await renderBoard(runSteps(chain, 'a 09:00'), {
      setUp: (services) => Object.assign(services, { clock: createSystemClock() }),
    });
    expect(screen.queryByText('1 late')).toBeNull();
    await advanceTimers(3 * 60_000);
    expect(screen.getByText('1 late')).toBeOnTheScreen();
  });

  test('a step becomes late on return to the foreground', async () => {
    const { services } = await renderBoard(runSteps(chain, 'a 09:00'));
    services.clock.getNow = () => getMondayTime('11:00');
    act(() => services.lifecycle.setState('foreground'));
    await advanceTimers();
    expect(screen.getByText('1 late')).toBeOnTheScreen();
  });

  test('a late Finish completes first, and its reason can be skipped', async () => {
    await renderBoard(runSteps(chain, 'a 09:00'), { now: getMondayTime('11:00') });
    await tapControl('Finish A');
    await tapControl('Skip');
    expect(screen.getByLabelText('Start B')).toBeOnTheScreen();
    expect(screen.queryByText('1 late')).toBeNull();
  });

  test('the board says how far the finish is behind the plan and past the due date', async () => {
    await renderBoard(runSteps({ ...chain, dueAt: getMondayTime('12:30') }, 'a 09:00'), {
      now: getMondayTime('11:00'),
    });
    expect(screen.getByText('1h behind plan')).toBeOnTheScreen();
    expect(screen.getByText('Due today, 12:30 · 30m over')).toBeOnTheScreen();
  });

  test('an overlap is pointed out, and one tap turns leveling on', async () => {
    await renderBoard(
      buildProject({ members, steps: buildSteps('a:1 c:2', { a: ASSIGNED.a, c: ASSIGNED.a }) }),
    );
    expect(screen.getByText('Jun has two steps at once')).toBeOnTheScreen();
    await tapControl('Plan one step at a time');
    expect(screen.getByText('Today, 12:00')).toBeOnTheScreen();
  });

  test('a ready step shows why it was late in an earlier run', async () => {
    const runRecords = [buildRunRecord({ actualHours: 3, lateReason: 'No key' })];
    const earlierRun = buildProject({
      id: 'earlier',
      name: 'Pilot',
      processId: chain.processId,
      runRecords,
    });
    await renderBoard(chain, { projects: [chain, earlierRun] });
    expect(screen.getByText('Late in Pilot: “No key”')).toBeOnTheScreen();
  });
});

describe('project list', () => {
  test('acceptance 1: a fresh install opens on the empty list', async () => {
    await renderApp();
    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    expect(screen.queryByText(/sign.?in|log.?in|account/i)).toBeNull();
  });

  test('an example is running after three taps', async () => {
    await renderApp();
    await tapControl('Start from an example');
    await tapControl('Episode 14');
    await tapControl('Start Write script');
    expect(getSectionTexts('Now')).toContain('Write script');
  });

  test('acceptance 12: a finished step is still there after a restart', async () => {
    const { restartApp } = await renderBoard(runSteps(chain, 'a 09:00'));
    await tapControl('Finish A');
    await restartApp();
    await openProject();
    await tapControl('Done');
    expect(getSectionTexts('Done')).toEqual(['1', 'A', 'Jun · took 0m']);
  });

  test('an archived project leaves the list until it is restored', async () => {
    await renderBoard();
    await tapControl('More');
    await tapControl('Archive');
    expect(screen.getByText('No active projects')).toBeOnTheScreen();
    await tapControl('Archived');
    await openProject();
    await tapControl('Restore');
    await goBack();
    await goBack();
    expect(screen.getByText('Jun’s turn: A')).toBeOnTheScreen();
  });

  test('a project that will miss its due date is marked', async () => {
    await renderApp({ projects: [{ ...chain, dueAt: getMondayTime('11:00') }] });
    expect(screen.getByText('Will miss its due date')).toBeOnTheScreen();
  });

  test('a render error shows the recovery screen, which leads back to the list', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderApp({
      setUp: (services) => {
        services.components.DateTimeInput = () => {
          throw new Error('Render failure');
        };
      },
    });
    await tapControl('Create');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    consoleError.mockRestore();
    await tapControl('Back to projects');
    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });
});

describe('one member', () => {
  test('a member chip hides the steps of everyone else', async () => {
    await renderBoard();
    fireEvent.press(screen.getByRole('radio', { name: 'Mina' }));
    await advanceTimers();
    expect(screen.queryByLabelText('Start A')).toBeNull();
    expect(getSectionTexts('Later')).toContain('B');
  });

  test('My steps gathers one name across projects and starts a step in place', async () => {
    const otherProject = buildProject({
      id: 'other',
      name: 'Audit',
      startAt: getJanuaryTime(12, '09:00'),
      members: [buildMember({ id: 'other-jun', name: 'jun' })],
      steps: buildSteps('x:1', { x: { assigneeId: 'other-jun' } }),
    });
    await renderApp({ projects: [chain, otherProject], now: MONDAY_0900 });
    await tapControl('My steps');
    await tapControl(/^jun$/i);
    await tapControl('Start X');
    expect(screen.getByText('Audit · 0m of 1h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Start A')).toBeOnTheScreen();
  });
});
