import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../src/domain/time';
import {
  buildProject,
  buildRunRecord,
  buildStep,
  buildSteps,
  getMondayTime,
} from '../support/builders';
import { advanceTimers, renderApp } from '../support/renderApp';
import { openProject, tapControl, typeText } from '../support/userActions';

describe('a process run three times', () => {
  const LATE_REASON = 'Late in Episode 1: “Footage was still uploading.”';

  /** Works two runs of a 2 h step, which take 4 h and 2 h, and ends on the third run's board. */
  async function openThirdRun() {
    const steps = [buildStep({ title: 'Rough cut', estHours: 2 })];
    const { services, setNow } = await renderApp({
      projects: [buildProject({ name: 'Episode 1', steps })],
    });
    async function completeStep(hours) {
      await tapControl('Start Rough cut');
      await setNow(services.clock.getNow() + hours * HOUR_MS);
      await tapControl('Finish Rough cut');
    }
    async function createNextRun() {
      await tapControl('Run again');
      await tapControl('Create run');
    }

    await openProject('Episode 1');
    await completeStep(4);
    typeText('Reason', 'Footage was still uploading.');
    await tapControl('Save');
    await createNextRun();
    await completeStep(2);
    await createNextRun();
  }

  test('shows the first run’s late reason on the third run’s board', async () => {
    await openThirdRun();
    expect(screen.getByText(LATE_REASON)).toBeOnTheScreen();
  });

  test('shows the usual duration and that reason in the third run’s step', async () => {
    await openThirdRun();
    await tapControl(/^Rough cut/);
    expect(screen.getByText('Usually takes 3h')).toBeOnTheScreen();
    expect(screen.getByText(LATE_REASON)).toBeOnTheScreen();
  });
});

/** Finished runs of the process `a:1 b:1:a`, in which `a` took 2 h and `b` waited 30 min. */
function buildPastRuns(runCount) {
  return Array.from({ length: runCount }, (_, index) => {
    const startedAt = getMondayTime('09:00') - (runCount - index) * 24 * HOUR_MS;
    const times = {
      a: { startedAt, finishedAt: startedAt + 2 * HOUR_MS },
      b: { startedAt: startedAt + 2.5 * HOUR_MS, finishedAt: startedAt + 3.5 * HOUR_MS },
    };
    return buildProject({
      id: `run-${index}`,
      processId: 'project',
      name: `Run ${index + 1}`,
      startAt: startedAt,
      isArchived: true,
      steps: buildSteps('a:1 b:1:a', times),
      runRecords: [
        buildRunRecord({
          stepId: 'a',
          actualHours: 2,
          lateReason: `Reason ${index + 1}`,
          ...times.a,
        }),
        buildRunRecord({ stepId: 'b', queueHours: 0.5, ...times.b }),
      ],
    });
  });
}

async function openNextRun(pastRunCount, fields = {}) {
  const project = buildProject({ steps: buildSteps('a:1 b:1:a'), ...fields });
  const app = await renderApp({ projects: [...buildPastRuns(pastRunCount), project] });
  await openProject();
  await advanceTimers();
  return app;
}

describe('past runs of a step', () => {
  test('one tap adopts the usual duration', async () => {
    await openNextRun(2);
    await tapControl(/^A$/);
    await tapControl('Use 2h');
    expect(screen.queryByRole('button', { name: 'Use 2h' })).toBeNull();
    expect(screen.getByText('09:00 – 11:00')).toBeOnTheScreen();
  });

  test('earlier reasons are one tap away', async () => {
    await openNextRun(2);
    await tapControl(/^A$/);
    await tapControl('1 earlier reason');
    expect(screen.getByText('Late in Run 1: “Reason 1”')).toBeOnTheScreen();
  });
});

describe('the likely finish', () => {
  test('is not shown with too few records', async () => {
    await openNextRun(3);
    expect(screen.queryByText(/^Likely/)).toBeNull();
  });

  test('follows the past durations and waits', async () => {
    await openNextRun(4);
    expect(screen.getByText('Likely today, 12:30')).toBeOnTheScreen();
  });

  test('gives the chance of meeting the due date', async () => {
    await openNextRun(4, { dueAt: getMondayTime('12:00') });
    expect(screen.getByText('Under 5% chance on time')).toBeOnTheScreen();
  });

  test('explains its basis on a tap', async () => {
    await openNextRun(4);
    await tapControl(/^Likely/);
    expect(screen.getByText('Their own past runs')).toBeOnTheScreen();
  });
});

test('Insights show the runs’ durations, the overruns and the waits', async () => {
  await openNextRun(2);
  await tapControl('History');
  await tapControl('Insights');

  expect(
    screen.getByLabelText('Duration of each run: Run 1, 3h 30m; Run 2, 3h 30m'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Planned 1h · usually takes 2h')).toBeOnTheScreen();
  expect(screen.getByText('Before B')).toBeOnTheScreen();
});
