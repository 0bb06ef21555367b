import {
  buildContext,
  buildMember,
  buildProject,
  buildSteps,
  getJanuaryTime,
  getMondayTime,
} from '../../../test/support/builders';
import { runSteps } from '../../../test/support/stepActions';
import { duplicateProject } from './duplicateProject';

const plan = buildProject({
  dueAt: getJanuaryTime(15, '17:00'),
  resourceLeveling: true,
  calendar: { timeZone: 'UTC', weekdays: [1], startMinute: 540, endMinute: 1020, daysOff: [] },
  members: [buildMember()],
  steps: buildSteps('a:1 b:2:a c:3:b', {
    a: { assigneeId: 'mina', notes: 'Use the template' },
    c: { earliestStartAt: getMondayTime('12:00') },
  }),
});
const source = {
  ...runSteps(plan, 'a 09:00-10:00', 'b 10:00-12:00', 'c 12:00-15:00'),
  isArchived: true,
  comments: [{ id: 'comment' }],
  files: [{ id: 'file' }],
  chatMessages: [{ id: 'message' }],
};

function createCopy(options) {
  return duplicateProject(
    source,
    { name: 'Launch 2', startAt: getJanuaryTime(18, '10:00'), ...options },
    buildContext(),
  );
}

test('the copy shares no id with its source', () => {
  const getIds = (project) => [project, ...project.steps, ...project.members].map(({ id }) => id);

  expect(new Set([...getIds(source), ...getIds(createCopy())]).size).toBe(10);
});

test('links and assignments point at the copies', () => {
  const { steps, members } = createCopy();

  expect(steps).toMatchObject([
    { assigneeId: members[0].id },
    { predecessorIds: [steps[0].id] },
    { predecessorIds: [steps[1].id] },
  ]);
});

test('the copy belongs to the same process', () => {
  expect(createCopy()).toMatchObject({
    processId: source.processId,
    steps: [{ lineageId: 'a' }, { lineageId: 'b' }, { lineageId: 'c' }],
  });
});

test('the copy keeps notes and scheduling options', () => {
  const copy = createCopy();

  expect(copy).toMatchObject({ calendar: plan.calendar, resourceLeveling: true });
  expect(copy.steps[0].notes).toBe('Use the template');
});

test('the copy has nothing of what happened in the source', () => {
  expect(createCopy()).toMatchObject({
    isArchived: false,
    baseline: null,
    steps: Array(3).fill({ startedAt: null, finishedAt: null }),
    runRecords: [],
    comments: [],
    files: [],
    chatMessages: [],
  });
});

test('the due date and "Not before" shift with the start', () => {
  const copy = createCopy();

  expect(copy.dueAt).toBe(getJanuaryTime(22, '18:00'));
  expect(copy.steps[2].earliestStartAt).toBe(getJanuaryTime(18, '13:00'));
});

test('the due date keeps its local time of day in every week of the year', () => {
  const dueHours = Array.from({ length: 365 }, (_, dayOffset) => {
    const { dueAt } = createCopy({ startAt: getJanuaryTime(11 + dayOffset, '09:00') });
    return new Date(dueAt).getHours();
  });

  expect(new Set(dueHours)).toEqual(new Set([17]));
});

test('estimates can be replaced by step id', () => {
  const { steps } = createCopy({ estHoursByStepId: new Map([['b', 4.5]]) });

  expect(steps.map(({ estHours }) => estHours)).toEqual([1, 4.5, 3]);
});
