import fc from 'fast-check';
import {
  buildMember,
  buildProject,
  buildRunRecord,
  buildStep,
  buildSteps,
  MONDAY_0900,
} from '../../../test/support/builders';
import { HOUR_MS } from '../time';
import { forecastFinish } from './forecastFinish';

function getForecast(project, pastRuns, now = MONDAY_0900) {
  const computation = forecastFinish(project, [...pastRuns, project], now);
  let result = computation.next();
  while (!result.done) result = computation.next();
  return result.value;
}

/** The 10th and 90th percentile, in hours after `now`. */
function getIntervalHours(project, pastRuns, now = MONDAY_0900) {
  const { start, end } = getForecast(project, pastRuns, now).forecastInterval;
  return [(start - now) / HOUR_MS, (end - now) / HOUR_MS];
}

function expectHours(intervalHours, expectedHours) {
  expect(intervalHours).toEqual([expect.closeTo(expectedHours), expect.closeTo(expectedHours)]);
}

/** Another process, with one record of a 1 h estimate for each of `actualHoursList`. */
function buildOtherRun(actualHoursList, fields = {}, id = 'other') {
  const runRecords = actualHoursList.map((actualHours, index) =>
    buildRunRecord({ stepId: `${id}-${index}`, actualHours, ...fields }),
  );
  return buildProject({ id, runRecords });
}

/** Earlier runs of the default project, with one record of step `a` each. */
function buildOwnRuns(actualHoursList) {
  return actualHoursList.map((actualHours, index) =>
    buildProject({
      id: `run-${index}`,
      processId: 'project',
      runRecords: [buildRunRecord({ stepId: 'a', actualHours })],
    }),
  );
}

const DOUBLING_RUN = buildOtherRun(Array(8).fill(2));
const VARIED_HOURS = [0.7, 0.8, 0.9, 1, 1, 1.1, 1.2, 1.3, 1.5, 1.8];
const VARIED_RUN = buildOtherRun(VARIED_HOURS);
const ONE_STEP_PROJECT = buildProject({ steps: buildSteps('a:1') });

describe('availability', () => {
  test('seven records give no forecast', () => {
    expect(getForecast(ONE_STEP_PROJECT, [buildOtherRun(Array(7).fill(2))])).toBeNull();
  });

  test('records of Start and Finish tapped together do not count', () => {
    expect(getForecast(ONE_STEP_PROJECT, [buildOtherRun(Array(20).fill(0.001))])).toBeNull();
  });

  test('a complete project has no forecast', () => {
    const steps = [buildStep({ startedAt: MONDAY_0900, finishedAt: MONDAY_0900 })];
    expect(getForecast(buildProject({ steps }), [DOUBLING_RUN])).toBeNull();
  });
});

describe('source of the durations', () => {
  const mina = buildMember({ name: 'Mina' });
  const minaProject = buildProject({
    members: [mina],
    steps: [buildStep({ assigneeId: mina.id })],
  });
  const minaRun = buildOtherRun(Array(8).fill(1.5), { assigneeName: 'MINA' }, 'mina');

  test('the step’s own history comes first', () => {
    expectHours(getIntervalHours(minaProject, [minaRun, ...buildOwnRuns([3, 3, 3])]), 3);
  });

  test('the assignee’s history, matched by name, comes second', () => {
    expectHours(getIntervalHours(minaProject, [minaRun, DOUBLING_RUN]), 1.5);
  });

  test('everyone’s history comes last', () => {
    expectHours(getIntervalHours(minaProject, [DOUBLING_RUN]), 2);
  });

  test('adopting the median duration does not count the overrun twice', () => {
    const project = buildProject({ steps: buildSteps('a:3') });
    expectHours(getIntervalHours(project, [DOUBLING_RUN, ...buildOwnRuns([3, 3, 3])]), 3);
  });

  test('a much larger estimate sets the step’s own history aside', () => {
    const project = buildProject({ steps: buildSteps('a:20') });
    expectHours(getIntervalHours(project, [DOUBLING_RUN, ...buildOwnRuns([2, 2, 2])]), 40);
  });

  test('a forgotten Finish leaves the range as it was', () => {
    expect(getIntervalHours(ONE_STEP_PROJECT, [buildOtherRun([...VARIED_HOURS, 70])])).toEqual(
      getIntervalHours(ONE_STEP_PROJECT, [VARIED_RUN]),
    );
  });
});

describe('scheduling', () => {
  test('parallel branches overlap', () => {
    const project = buildProject({ steps: buildSteps('a:1 b:2:a c:3:a d:1:b+c') });
    expectHours(getIntervalHours(project, [DOUBLING_RUN]), 10);
  });

  test('a delay step keeps its estimate', () => {
    const project = buildProject({ steps: buildSteps('a:1 b:5:a', { b: { kind: 'delay' } }) });
    expectHours(getIntervalHours(project, [DOUBLING_RUN]), 7);
  });

  test('work stops outside working hours', () => {
    const startAt = Date.UTC(2027, 0, 11, 9);
    const calendar = {
      timeZone: 'UTC',
      weekdays: [1, 2],
      startMinute: 540,
      endMinute: 1020,
      daysOff: [],
    };
    const project = buildProject({ startAt, calendar, steps: buildSteps('a:5') });
    expectHours(getIntervalHours(project, [DOUBLING_RUN], startAt), 26);
  });

  test('past queue times are added to unstarted steps', () => {
    const pastRun = buildOtherRun(Array(8).fill(1), { queueHours: 0.5 });
    const project = buildProject({
      steps: buildSteps('a:1 b:1:a', { a: { startedAt: MONDAY_0900 } }),
    });
    expectHours(getIntervalHours(project, [pastRun]), 2.5);
  });
});

describe('a step in progress', () => {
  const project = buildProject({ steps: [buildStep({ startedAt: MONDAY_0900 })] });

  test('needs only the time not yet spent', () => {
    expectHours(getIntervalHours(project, [DOUBLING_RUN], MONDAY_0900 + 1.5 * HOUR_MS), 0.5);
  });

  test('still needs some time after outlasting every record', () => {
    const [startHours] = getIntervalHours(project, [VARIED_RUN], MONDAY_0900 + 9 * HOUR_MS);
    expect(startHours).toBeGreaterThan(0);
  });
});

test('the chance of meeting a due date at the 90th percentile is 90%', () => {
  const dueAt = getForecast(ONE_STEP_PROJECT, [VARIED_RUN]).forecastInterval.end;
  const forecast = getForecast({ ...ONE_STEP_PROJECT, dueAt }, [VARIED_RUN]);
  expect(forecast.onTimeProbability).toBeCloseTo(0.9);
});

test('the same input gives the same forecast', () => {
  expect(getForecast(ONE_STEP_PROJECT, [VARIED_RUN])).toEqual(
    getForecast(ONE_STEP_PROJECT, [VARIED_RUN]),
  );
});

test('runs that are slow or fast as a whole give a wider range than mixed runs', () => {
  const project = buildProject({ steps: buildSteps('a:1 b:1:a c:1:b d:1:c e:1:d f:1:e') });
  const getWidth = (getHours) => {
    const runs = Array.from({ length: 10 }, (_, runIndex) => {
      const hoursList = Array.from({ length: 6 }, (_, index) => getHours(runIndex, index));
      return buildOtherRun(hoursList, {}, `run-${runIndex}`);
    });
    const [startHours, endHours] = getIntervalHours(project, runs);
    return endHours - startHours;
  };

  const uniformRunsWidth = getWidth((runIndex) => 1 + (runIndex % 2));
  const mixedRunsWidth = getWidth((_runIndex, index) => 1 + (index % 2));

  expect(uniformRunsWidth).toBeGreaterThan(1.5 * mixedRunsWidth);
});

test('any history gives a finite, ordered range that is not in the past', () => {
  const hoursArbitrary = fc.double({ min: 0.02, max: 2000, noNaN: true });
  const project = buildProject({ steps: buildSteps('a:0.25 b:999:a') });
  fc.assert(
    fc.property(fc.array(hoursArbitrary, { minLength: 8, maxLength: 20 }), (hoursList) => {
      const runs = [buildOtherRun(hoursList.slice(4)), ...buildOwnRuns(hoursList.slice(0, 4))];
      const [startHours, endHours] = getIntervalHours(project, runs);
      return startHours >= 0 && startHours <= endHours && endHours < 1e6;
    }),
    { seed: 1, numRuns: 60 },
  );
});
