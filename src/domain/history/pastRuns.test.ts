import { buildProject, buildRunRecord } from '../../../test/support/builders';
import { formatPastReason, getPastStepStatistics, getRecentRuns } from './pastRuns';

/** A run that finished at the instant `episode`, with one record of step `a` for each argument. */
function buildRun(episode, ...recordFields) {
  return buildProject({
    id: `episode-${episode}`,
    processId: 'video',
    name: `Episode ${episode}`,
    runRecords: recordFields.map((fields) => buildRunRecord({ finishedAt: episode, ...fields })),
  });
}

function getStatistics(...projects) {
  return getPastStepStatistics(getRecentRuns(projects, 'video')).get('a');
}

test('a forgotten Finish does not move the median duration', () => {
  const runs = [2, 3, 70].map((actualHours, index) => buildRun(index, { actualHours }));
  expect(getStatistics(...runs).medianActualHours).toBe(3);
});

test('Start and Finish tapped together give no statistics', () => {
  expect(getStatistics(buildRun(1, { actualHours: 0.001 }))).toBeUndefined();
});

test('the attempts of one run add up', () => {
  const rework = { requestedAt: 1, reason: null };
  const run = buildRun(1, { actualHours: 2, rework }, { actualHours: 0.5 });
  expect(getStatistics(run)).toMatchObject({ runCount: 1, medianActualHours: 2.5 });
});

test('the suggested estimate respects the minimum', () => {
  expect(getStatistics(buildRun(1, { actualHours: 0.1 })).suggestedEstHours).toBe(0.25);
});

test('runs of another process are left out', () => {
  expect(getStatistics({ ...buildRun(1, {}), processId: 'other' })).toBeUndefined();
});

test('only the latest 20 runs count', () => {
  const runs = Array.from({ length: 50 }, (_, index) =>
    buildRun(index, { actualHours: index < 30 ? 9 : 2 }),
  );
  expect(getStatistics(...runs)).toMatchObject({ runCount: 20, medianActualHours: 2 });
});

test('reasons name their run, latest first', () => {
  const { reasons } = getStatistics(
    buildRun(1, { actualHours: 2, lateReason: 'Rain.' }),
    buildRun(2, { rework: { requestedAt: 2, reason: 'No captions.' } }),
  );
  expect(reasons.map(formatPastReason)).toEqual([
    'Sent back in Episode 2: “No captions.”',
    'Late in Episode 1: “Rain.”',
  ]);
});

test('a late reason is dropped once corrected times show the step on time', () => {
  expect(getStatistics(buildRun(1, { actualHours: 1, lateReason: 'Rain.' })).reasons).toEqual([]);
});
