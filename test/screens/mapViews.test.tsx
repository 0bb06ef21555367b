import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, NativeModules } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createBaseline } from '../../src/domain/schedule/baseline';
import {
  buildMember,
  buildProject,
  buildStep,
  buildSteps,
  getJanuaryTime,
  getMondayTime,
  MONDAY_0900,
} from '../support/builders';
import { buildCalendar } from '../support/calendars';
import { advanceTimers, renderApp } from '../support/renderApp';
import { openProject, tapControl } from '../support/userActions';

const toDataURL = jest.fn();
NativeModules.RNSVGSvgViewModule = { toDataURL };
// The Jest preset's text size is 200%, at which the Flow view opens zoomed in.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

const PLAN = buildProject({
  members: [buildMember({ name: 'Mina' })],
  steps: buildSteps('write:1 film:4:write dub:2:write publish:1:film+dub', {
    write: { assigneeId: 'mina' },
  }),
});

/** Its first step has been in progress since 09:00. */
const RUN = {
  ...PLAN,
  steps: [{ ...PLAN.steps[0], startedAt: MONDAY_0900 }, ...PLAN.steps.slice(1)],
  baseline: createBaseline(PLAN, MONDAY_0900),
};

const LONG_CHAIN = buildProject({
  steps: Array.from({ length: 500 }, (_, index) =>
    buildStep({ id: `s${index}`, predecessorIds: index === 0 ? [] : [`s${index - 1}`] }),
  ),
});

async function openMap(project, options = {}) {
  const app = await renderApp({ projects: [project], ...options });
  await openProject();
  await tapControl('Map');
  return app;
}

async function openView(name, project, options = {}) {
  const app = await openMap(project, options);
  await tapControl(name);
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  fireEvent(screen.getByTestId(`${name.toLowerCase()}-view`), 'layout', {
    nativeEvent: { layout },
  });
  await advanceTimers();
  return app;
}

function queryStepButton(title) {
  return screen.queryByRole('button', { name: new RegExp(`^${title}, `) });
}

describe('Flow', () => {
  async function performGesture(testId, event) {
    const gesture = createGestureController(testId);
    act(() => {
      gesture.begin();
      gesture.activate(event);
      gesture.update(event);
      gesture.end(event);
    });
    await advanceTimers(500);
  }

  test('a step names its assignee, status and estimate', async () => {
    await openView('Flow', RUN, { now: getMondayTime('11:00') });

    expect(queryStepButton('WRITE')).toHaveAccessibleName(/^WRITE, Mina, In progress, late, 1h/);
  });

  test('only the longer branch decides the finish', async () => {
    await openView('Flow', PLAN);

    expect(queryStepButton('FILM')).toHaveAccessibleName(/after WRITE, decides the finish$/);
    expect(queryStepButton('DUB')).toHaveAccessibleName(/after WRITE$/);
  });

  test('a tap opens the step', async () => {
    await openView('Flow', PLAN);

    await tapControl(/^FILM, /);

    expect(screen.getByDisplayValue('FILM')).toBeOnTheScreen();
  });

  test('a map of 500 steps draws only the steps near the viewport', async () => {
    await openView('Flow', LONG_CHAIN);

    expect(screen.getAllByRole('button', { name: /^S\d+, / }).length).toBeLessThan(12);
  });

  test('panning draws the steps that come into view', async () => {
    await openView('Flow', LONG_CHAIN);

    await performGesture('flow-pan', { translationY: -2200 });

    expect(queryStepButton('S21')).toBeOnTheScreen();
  });

  test('pinching out draws more steps', async () => {
    await openView('Flow', LONG_CHAIN);
    expect(queryStepButton('S9')).toBeNull();

    await performGesture('flow-pinch', { scale: 0.6, focalX: 195, focalY: 0 });

    expect(queryStepButton('S9')).toBeOnTheScreen();
  });

  test('a tap on the whole map zooms in on that part', async () => {
    await openView('Flow', LONG_CHAIN);
    await tapControl('Show the whole map');
    await advanceTimers(500);

    await performGesture('flow-tap', { x: 195, y: 278 });

    expect(queryStepButton('S250')).toBeOnTheScreen();
  });

  test('"Zoom in" makes zooming out possible', async () => {
    await openView('Flow', PLAN);
    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled();

    await tapControl('Zoom in');
    await advanceTimers(500);

    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
  });

  test('a screen reader moves to the next step without panning', async () => {
    await openView('Flow', LONG_CHAIN);
    const stepper = screen.getByLabelText('Step in view');

    fireEvent(stepper, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(stepper).toHaveAccessibilityValue({ text: /^2 of 500: S1, / });
  });
});

describe('Timeline', () => {
  test('a row names its window', async () => {
    await openView('Timeline', PLAN);

    expect(queryStepButton('FILM')).toHaveAccessibleName(
      'FILM, Unassigned, Waiting, 10:00 – 14:00',
    );
  });

  test('an overrun appears as time passes', async () => {
    const { setNow } = await openView('Timeline', RUN);

    await setNow(getMondayTime('10:30'));

    expect(queryStepButton('WRITE')).toHaveAccessibleName(/09:00 – 10:30, 30m over the estimate/);
  });

  test('a step that has moved names its original window', async () => {
    await openView('Timeline', RUN, { now: getMondayTime('11:00') });

    expect(queryStepButton('FILM')).toHaveAccessibleName(
      /11:00 – 15:00, first planned 10:00 – 14:00$/,
    );
  });

  test('the legend names the due date', async () => {
    await openView('Timeline', { ...PLAN, dueAt: getMondayTime('17:00') });

    expect(screen.getByText('Due today, 17:00')).toBeOnTheScreen();
  });

  test('the legend names time off when the plan spans a weekend', async () => {
    const startAt = getJanuaryTime(15, '15:00');

    await openView('Timeline', { ...PLAN, startAt, calendar: buildCalendar() });

    expect(screen.getByText('Time off')).toBeOnTheScreen();
  });

  test('a tap opens the step', async () => {
    await openView('Timeline', PLAN);

    await tapControl(/^DUB, /);

    expect(screen.getByDisplayValue('DUB')).toBeOnTheScreen();
  });

  test('zooming fits the axis to the steps in view', async () => {
    await openView('Timeline', LONG_CHAIN);

    await tapControl('Zoom to the steps in view');

    expect(screen.getByText('12:00', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('a map of 500 steps renders only the rows near the viewport', async () => {
    await openView('Timeline', LONG_CHAIN);

    expect(screen.getAllByRole('button', { name: /^S\d+, / }).length).toBeLessThan(50);
  });
});

describe('Export image', () => {
  const PNG_BYTES = Uint8Array.from([137, 80, 78, 71]);
  const denyPhotos = ({ permissions }) => permissions.refusePrompt('photoLibrary');

  beforeEach(() => {
    toDataURL.mockImplementation((_tag, _size, callback) =>
      callback(Buffer.from(PNG_BYTES).toString('base64')),
    );
  });

  async function exportImage() {
    await tapControl('Export image');
    await advanceTimers(500);
  }

  test('saves a PNG that is named after the project', async () => {
    const { services } = await openMap(PLAN);

    await exportImage();

    expect(services.sharing.savedImages).toMatchObject([{ name: 'Launch.png', bytes: PNG_BYTES }]);
    expect(screen.getByText('Image saved to Photos')).toBeOnTheScreen();
  });

  test("draws the project's name and every step", async () => {
    await openMap(PLAN);
    toDataURL.mockImplementation(() => {});

    await exportImage();

    const page = screen.UNSAFE_getByProps({ preserveAspectRatio: 'none' });
    const spans = page.findAll((node) => node.type === 'RNSVGTSpan');
    expect(spans.map(({ props }) => props.content)).toEqual(
      expect.arrayContaining(['Launch', 'WRITE', 'FILM', 'DUB', 'PUBLISH']),
    );
  });

  test('leaves no temporary file', async () => {
    const { fileSystem } = (await openMap(PLAN)).services;

    await exportImage();

    expect(await fileSystem.listFiles(fileSystem.getTemporaryDirectory())).toEqual([]);
  });

  test('explains a denied permission', async () => {
    await openMap(PLAN, { setUp: denyPhotos });

    await exportImage();

    expect(screen.getByText(/^Photos access is off/)).toBeOnTheScreen();
  });

  test('offers the share sheet when the permission is denied', async () => {
    const { services } = await openMap(PLAN, { setUp: denyPhotos });
    await exportImage();

    await tapControl('Share');

    expect(services.sharing.sharedFiles).toMatchObject([
      { mimeType: 'image/png', bytes: PNG_BYTES },
    ]);
  });

  test('reports that Photos refused the image', async () => {
    const { services } = await openMap(PLAN);
    services.sharing.setNextOutcome('failed');

    await exportImage();

    expect(screen.getByText(/^Couldn’t save the image to Photos/)).toBeOnTheScreen();
  });

  test('reports a capture that never completes', async () => {
    toDataURL.mockImplementation(() => {});
    await openMap(PLAN);
    await exportImage();

    await advanceTimers(30_000);

    expect(screen.getByText('Couldn’t draw the image. Try again.')).toBeOnTheScreen();
  });
});
