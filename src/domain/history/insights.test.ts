import {
  buildProject,
  buildRunRecord,
  buildStep,
  MONDAY_0900,
} from '../../../test/support/builders';
import { DAY_MS, HOUR_MS } from '../time';
import { getProcessInsights, listProcesses } from './insights';
import { getRecentRuns } from './pastRuns';

const NOW = MONDAY_0900 + 100 * DAY_MS;

/** A complete chain of 1 h estimates. Each step is `[queueHours, actualHours]`. */
function buildRun(episode, hoursByStepId) {
  let finishedAt = MONDAY_0900 + episode * DAY_MS;
  const runRecords = Object.entries(hoursByStepId).map(([stepId, [queueHours, actualHours]]) => {
    const startedAt = finishedAt + queueHours * HOUR_MS;
    finishedAt = startedAt + actualHours * HOUR_MS;
    return buildRunRecord({ stepId, queueHours, actualHours, startedAt, finishedAt });
  });
  const steps = runRecords.map((record) =>
    buildStep({ id: record.stepId, startedAt: record.startedAt, finishedAt: record.finishedAt }),
  );
  const name = `Episode ${episode}`;
  return buildProject({ id: name, name, processId: 'video', steps, runRecords });
}

const RUNS = [
  buildRun(1, { a: [0, 2], b: [2, 4], c: [1, 0.5] }),
  buildRun(2, { a: [0, 1.5], b: [2, 3], c: [0.5, 0.5] }),
  buildRun(3, { a: [0, 1], b: [1, 3], c: [0.5, 5] }),
];

function getInsights(projects) {
  return getProcessInsights(getRecentRuns(projects, 'video'), NOW);
}

test('steps are ranked by their median overrun, so one bad run does not count', () => {
  expect(getInsights(RUNS).overrunningSteps).toMatchObject([
    { title: 'B', overrunHours: 2, lateCount: 3 },
    { title: 'A', overrunHours: 0.5, lateCount: 2 },
  ]);
});

test('queued steps are ranked by their median queue time', () => {
  expect(getInsights(RUNS).queuedSteps).toMatchObject([
    { title: 'B', queueHours: 2 },
    { title: 'C', queueHours: 0.5 },
  ]);
});

test('the queue time of a run is the median of the runs’ totals', () => {
  expect(getInsights(RUNS).queueHoursPerRun).toBe(2.5);
});

test('run durations include queue time and are in chronological order', () => {
  const { runDurations } = getInsights(RUNS);
  expect(runDurations.map(({ elapsedHours }) => elapsedHours)).toEqual([9.5, 7.5, 10.5]);
});

test('an incomplete run has no duration', () => {
  const openRun = { ...RUNS[0], steps: [...RUNS[0].steps, buildStep({ id: 'd' })] };
  expect(getInsights([openRun]).runDurations).toEqual([]);
});

test('a process is named after its latest run', () => {
  expect(listProcesses(RUNS)).toEqual([
    { processId: 'video', latestRunName: 'Episode 3', runCount: 3 },
  ]);
});
