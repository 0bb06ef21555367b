import fc from 'fast-check';
import { buildProject, buildStep } from '../../../test/support/builders';
import { getNextWorkingInstant, getWorkingHoursBetween } from '../calendar/workingTime';
import { HOUR_MS, MINUTE_MS } from '../time';
import { getSchedule } from './getSchedule';
import { createFinishSimulator } from './simulateFinish';
import { getCriticalStepIds, getSlackHoursById } from './slack';

/** Schedules from here cross the spring change in Chicago and in Berlin. */
const NOW = Date.parse('2027-03-11T10:00Z');

const quarterHours = (min, max) => fc.integer({ min: min * 4, max: max * 4 }).map((n) => n / 4);
const minuteOfDay = fc.integer({ min: 0, max: 47 }).map((halfHours) => halfHours * 30);

const calendarArbitrary = fc.record({
  timeZone: fc.constantFrom('Europe/Berlin', 'America/Chicago', 'Asia/Seoul'),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  startMinute: minuteOfDay,
  endMinute: minuteOfDay,
  daysOff: fc.subarray(['2027-03-12', '2027-03-15', '2027-03-29']),
});

const stepArbitrary = fc.record({
  estHours: quarterHours(0.25, 20),
  assigneeId: fc.constantFrom(null, 'mina', 'jun'),
  predecessorOffsets: fc.uniqueArray(fc.integer({ min: 1, max: 6 }), { maxLength: 3 }),
  notBeforeHours: fc.option(quarterHours(0, 100), { freq: 2 }),
  state: fc.constantFrom('unstarted', 'unstarted', 'unstarted', 'delay', 'started', 'done'),
  startedHoursAgo: quarterHours(1, 30),
});

function buildRandomStep({ estHours, assigneeId, state, ...fields }, index) {
  const startedAt = NOW - fields.startedHoursAgo * HOUR_MS;
  const fieldsByState = {
    delay: { kind: 'delay', assigneeId: null },
    started: { startedAt },
    done: { startedAt, finishedAt: startedAt + HOUR_MS },
  };
  return buildStep({
    id: `s${index}`,
    estHours,
    assigneeId,
    predecessorIds: fields.predecessorOffsets
      .filter((offset) => offset <= index)
      .map((offset) => `s${index - offset}`),
    earliestStartAt: fields.notBeforeHours === null ? null : NOW + fields.notBeforeHours * HOUR_MS,
    ...fieldsByState[state],
  });
}

const stepsArbitrary = fc
  .array(stepArbitrary, { minLength: 1, maxLength: 20, size: 'max' })
  .chain((steps) => fc.shuffledSubarray(steps.map(buildRandomStep), { minLength: steps.length }));

/** Asserts `check` for random projects; `fields` fixes some of their settings. */
function expectForAllProjects(fields, check) {
  const projectArbitrary = fc
    .record({
      steps: stepsArbitrary,
      calendar: fc.option(calendarArbitrary),
      resourceLeveling: fc.boolean(),
    })
    .map((randomFields) =>
      buildProject({ startAt: NOW - 48 * HOUR_MS, ...randomFields, ...fields }),
    );
  fc.assert(
    fc.property(projectArbitrary, (project) => check(project, getSchedule(project, NOW))),
    { seed: 20270311, numRuns: 100 },
  );
}

function listUnstartedWork(schedule) {
  return schedule.steps.filter(({ step }) => step.kind === 'work' && step.startedAt === null);
}

test('no unstarted step is planned before the end of a predecessor', () => {
  expectForAllProjects({}, (_project, schedule) =>
    schedule.steps
      .filter(({ step }) => step.startedAt === null)
      .every(({ step, plannedStart }) =>
        step.predecessorIds.every((id) => schedule.stepsById.get(id).expectedEnd <= plannedStart),
      ),
  );
});

test('no unstarted work is planned before now or its "Not before" time', () => {
  expectForAllProjects({}, (_project, schedule) =>
    listUnstartedWork(schedule).every(
      ({ step, plannedStart }) => plannedStart >= Math.max(NOW, step.earliestStartAt ?? NOW),
    ),
  );
});

test('the first and last minute of unstarted work are within working hours', () => {
  expectForAllProjects({}, ({ calendar }, schedule) =>
    listUnstartedWork(schedule)
      .flatMap(({ plannedStart, plannedEnd }) => [plannedStart, plannedEnd - MINUTE_MS])
      .every((instant) => getNextWorkingInstant(calendar, instant) === instant),
  );
});

test('the window of unstarted work holds exactly its estimate', () => {
  expectForAllProjects({}, ({ calendar }, schedule) =>
    listUnstartedWork(schedule).every(
      ({ step, plannedStart, plannedEnd }) =>
        getWorkingHoursBetween(calendar, plannedStart, plannedEnd) === step.estHours,
    ),
  );
});

test('leveling never overlaps an unstarted step with another step of its member', () => {
  expectForAllProjects({ resourceLeveling: true }, (_project, schedule) =>
    listUnstartedWork(schedule)
      .filter(({ step }) => step.assigneeId !== null)
      .every((unstarted) =>
        schedule.steps
          .filter(({ step }) => step !== unstarted.step)
          .filter(({ step }) => step.assigneeId === unstarted.step.assigneeId)
          .every(
            (other) =>
              other.expectedEnd <= unstarted.plannedStart ||
              unstarted.expectedEnd <= other.plannedStart,
          ),
      ),
  );
});

test('an in-progress step passes the later of its planned end and now to its successors', () => {
  expectForAllProjects({}, (_project, schedule) =>
    schedule.steps
      .filter(({ status }) => status === 'in_progress')
      .every(({ plannedEnd, expectedEnd }) => expectedEnd === Math.max(plannedEnd, NOW)),
  );
});

test('the simulator gives the expected finish for the estimates', () => {
  expectForAllProjects({}, (project, schedule) => {
    const simulateFinish = createFinishSimulator(project, NOW);
    return simulateFinish((step, spent) => step.estHours - spent) === schedule.expectedFinish;
  });
});

test('an incomplete project has a critical step', () => {
  expectForAllProjects(
    {},
    (project, schedule) => schedule.isComplete || getCriticalStepIds(project, NOW).size > 0,
  );
});

test('without leveling, slack is the most that an unstarted step can grow by', () => {
  expectForAllProjects({ resourceLeveling: false }, (project, schedule) => {
    const simulateFinish = createFinishSimulator(project, NOW);
    return listUnstartedWork(schedule).every(({ step: grownStep }) => {
      const slackHours = getSlackHoursById(project, NOW).get(grownStep.id);
      const isFinishKept = (extraHours) =>
        simulateFinish(
          (step, spent) => step.estHours - spent + (step === grownStep ? extraHours : 0),
        ) === schedule.expectedFinish;
      return isFinishKept(slackHours) && !isFinishKept(slackHours + 0.1);
    });
  });
});
