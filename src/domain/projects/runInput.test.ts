import {
  buildProject,
  buildSteps,
  getJanuaryTime,
  getMondayTime,
} from '../../../test/support/builders';
import { runSteps } from '../../../test/support/stepActions';
import { getPastStepStatistics } from '../history/pastRuns';
import {
  getRunFinish,
  getRunFormValues,
  getRunStartPresets,
  getMedianHoursByStepId,
} from './runInput';

const plan = buildProject({ steps: buildSteps('a:2 b:1:a') });
const finishedRun = runSteps(plan, 'a 09:00-12:00', 'b 12:00-13:00');
const now = getMondayTime('14:00');

test('later starts keep the time of day and the weekday of the source', () => {
  expect(getRunStartPresets(plan, getJanuaryTime(13, '14:20') + 30_000)).toEqual({
    now: getJanuaryTime(13, '14:20'),
    tomorrow: getJanuaryTime(14, '09:00'),
    sameWeekday: getJanuaryTime(18, '09:00'),
  });
});

test('the same weekday is never the same day as tomorrow', () => {
  const { sameWeekday } = getRunStartPresets(plan, getJanuaryTime(17, '14:20'));

  expect(sameWeekday).toBe(getJanuaryTime(25, '09:00'));
});

test('a source with open steps is not archived by default', () => {
  expect(getRunFormValues(plan, [], now).archivesSource).toBe(false);
});

test('a median duration is offered only where it differs from the estimate', () => {
  const statistics = getPastStepStatistics([finishedRun]);

  expect(getMedianHoursByStepId(finishedRun, statistics)).toEqual(new Map([['a', 3]]));
});

test('the finish of a new run ignores the progress of its source', () => {
  expect(getRunFinish(finishedRun, now, now)).toBe(getMondayTime('17:00'));
});
