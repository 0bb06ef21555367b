import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildMember,
  buildProject,
  buildStep,
  buildSteps,
  getMondayTime,
  MONDAY_0900,
} from '../support/builders';
import { advanceTimers, renderApp } from '../support/renderApp';
import { openProject, tapControl } from '../support/userActions';

const CHAIN = buildSteps('a:1 b:2:a c:3:b');
const LONG_MAP = Array.from({ length: 300 }, (_, index) => buildStep({ id: `s${index + 1}` }));

async function openMap(fields = {}, now = MONDAY_0900) {
  const app = await renderApp({ projects: [buildProject(fields)], now });
  await openProject();
  await tapControl('Map');
  return app;
}

function getRowTitles() {
  return screen
    .getAllByLabelText(/^Move /)
    .map(({ props }) => props.accessibilityLabel.replace('Move ', ''));
}

/** Jest has no gestures or layout, so this raises the event that ends a drag. */
async function dropRow(stepId: string, toIndex: number) {
  const [sortableGrid] = screen.UNSAFE_getAllByProps({ customHandle: true });
  fireEvent(sortableGrid, 'dragEnd', { key: stepId, toIndex });
  await advanceTimers();
}

describe('rows', () => {
  test('an empty map offers all three ways to add steps', async () => {
    await openMap();

    expect(
      screen.getAllByRole('button', { name: /^(Add step|Draft with AI|Paste steps)$/ }),
    ).toHaveLength(3);
  });

  test('a row shows its assignee, estimate and predecessor', async () => {
    await openMap({
      members: [buildMember()],
      steps: buildSteps('a:1 b:1.5:a', { b: { assigneeId: 'mina' } }),
    });

    expect(screen.getByText('Mina · 1h 30m · After A')).toBeOnTheScreen();
  });

  test('each row names its status', async () => {
    await openMap({ steps: buildSteps('a:1 b:1:a c:1', { a: { startedAt: MONDAY_0900 } }) });

    expect(
      screen
        .getAllByLabelText(/^(In progress|Waiting|Ready)$/)
        .map(({ props }) => props['aria-label']),
    ).toEqual(['In progress', 'Waiting', 'Ready']);
  });

  test('a row becomes late with no tap', async () => {
    const { setNow } = await openMap({
      steps: buildSteps('a:1', { a: { startedAt: MONDAY_0900 } }),
    });

    await setNow(getMondayTime('10:05'));

    expect(screen.getByText('Late · Unassigned · 1h')).toBeOnTheScreen();
  });

  test('the summary leaves delay steps out of the hours of work', async () => {
    await openMap({ steps: buildSteps('a:2 b:48:a', { b: { kind: 'delay' } }) });

    expect(screen.getByText('2 steps · 2h of work')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  test('a row opens the editor before work has begun', async () => {
    await openMap({ steps: CHAIN });

    await tapControl(/After A$/);

    expect(screen.getByDisplayValue('B')).toBeOnTheScreen();
  });

  test('a row opens the detail after work has begun', async () => {
    await openMap({ steps: buildSteps('a:1', { a: { startedAt: MONDAY_0900 } }) });

    await tapControl(/Unassigned · 1h$/);

    expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
  });

  test('an unstarted map leads to the board', async () => {
    await openMap({ steps: CHAIN });

    await tapControl('Go to the board to start');

    expect(screen.getByRole('button', { name: 'Start A' })).toBeOnTheScreen();
  });
});

describe('reordering', () => {
  test('a dropped row keeps its position after a restart', async () => {
    const { restartApp } = await openMap({ steps: CHAIN });

    await dropRow('c', 0);
    await restartApp();
    await openProject();
    await tapControl('Map');

    expect(getRowTitles()).toEqual(['C', 'A', 'B']);
  });

  test('a drop above a predecessor says that the link is unchanged', async () => {
    await openMap({ steps: CHAIN });

    await dropRow('c', 0);

    expect(screen.getByText('“C” still comes after “B”')).toBeOnTheScreen();
  });

  test('the toast relinks an unstarted chain in the new order', async () => {
    await openMap({ steps: CHAIN });
    await dropRow('c', 0);

    await tapControl('Relink in this order');

    expect(screen.getByText('Unassigned · 1h · After C')).toBeOnTheScreen();
  });

  test('a branched map is not offered a relink', async () => {
    await openMap({ steps: buildSteps('a:1 b:1:a c:1:a') });

    await dropRow('c', 0);

    expect(screen.getByText(/“C” still comes after “A”/)).toBeOnTheScreen();
    expect(screen.queryByText('Relink in this order')).toBeNull();
  });

  test('a row moves without a drag', async () => {
    await openMap({ steps: CHAIN });

    await tapControl('Move A');
    await tapControl('Move down');

    expect(getRowTitles()).toEqual(['B', 'A', 'C']);
  });

  test('a long map mounts only its first rows', async () => {
    await openMap({ steps: LONG_MAP });

    expect(getRowTitles().length).toBeLessThan(30);
  });

  test('a row of a long map moves to a chosen row', async () => {
    await openMap({ steps: LONG_MAP });

    await tapControl('Move S1');
    await tapControl('Move to row…');
    await tapControl('5. S5');

    expect(screen.getByText('Moved to row 5')).toBeOnTheScreen();
  });

  test('a drop in a long map counts from the first draggable row', async () => {
    await openMap({ steps: LONG_MAP });
    await tapControl('Move S7');
    await tapControl('Drag to reorder');

    await dropRow('s7', 0);

    expect(getRowTitles().slice(0, 2)).toEqual(['S7', 'S3']);
  });
});
