import {
  buildMember,
  buildProject,
  buildSteps,
  getJanuaryTime,
  MONDAY_0900,
} from '../../../test/support/builders';
import { buildCalendar } from '../../../test/support/calendars';
import { getSchedule } from './getSchedule';
import { findMemberOverlap } from './overlaps';

const MINA = { assigneeId: 'mina' };
const JUN = { assigneeId: 'jun' };
const members = [buildMember({ name: 'Mina' }), buildMember({ name: 'Jun' })];

function getLeveledValues(field, steps, now = MONDAY_0900, calendar = null) {
  const project = buildProject({ steps, members, calendar, resourceLeveling: true });
  return getSchedule(project, now).steps.map((scheduledStep) => scheduledStep[field]);
}

describe('windows', () => {
  test("one member's parallel steps run in map order", () => {
    const steps = buildSteps('a:4 b:4 c:2:a+b', { a: MINA, b: MINA, c: JUN });

    const ends = getLeveledValues('plannedEnd', steps, MONDAY_0900, buildCalendar());

    expect(ends).toEqual([
      getJanuaryTime(11, '13:00'),
      getJanuaryTime(11, '17:00'),
      getJanuaryTime(12, '11:00'),
    ]);
  });

  test('a step that can start goes before an earlier row that cannot', () => {
    const steps = buildSteps('a:1 b:1:a c:3', { a: JUN, b: MINA, c: MINA });

    const starts = getLeveledValues('plannedStart', steps);

    expect(starts).toEqual([
      getJanuaryTime(11, '09:00'),
      getJanuaryTime(11, '12:00'),
      getJanuaryTime(11, '09:00'),
    ]);
  });

  test('a step that becomes ready as its member becomes free competes in map order', () => {
    const steps = buildSteps('a:1 b:1:a c:1', { a: MINA, b: MINA, c: MINA });

    const starts = getLeveledValues('plannedStart', steps);

    expect(starts).toEqual([
      getJanuaryTime(11, '09:00'),
      getJanuaryTime(11, '10:00'),
      getJanuaryTime(11, '11:00'),
    ]);
  });

  test('an in-progress step comes before an earlier row', () => {
    const steps = buildSteps('a:1 b:3', { a: MINA, b: { ...MINA, startedAt: MONDAY_0900 } });

    expect(getLeveledValues('plannedStart', steps)).toEqual([
      getJanuaryTime(11, '12:00'),
      MONDAY_0900,
    ]);
  });

  test('unassigned steps stay parallel', () => {
    const starts = getLeveledValues('plannedStart', buildSteps('a:1 b:1'));

    expect(starts).toEqual([MONDAY_0900, MONDAY_0900]);
  });
});

describe('ready steps', () => {
  test('a queued step is still ready', () => {
    const steps = buildSteps('a:1 b:1', { a: MINA, b: MINA });

    expect(getLeveledValues('status', steps)).toEqual(['ready', 'ready']);
  });

  test('a step is not late while its member works on another', () => {
    const steps = buildSteps('a:99 b:1', { a: { ...MINA, startedAt: MONDAY_0900 }, b: MINA });

    expect(getLeveledValues('isLate', steps, getJanuaryTime(13, '12:00'))).toEqual([false, false]);
  });

  test("only the first of an idle member's steps is late", () => {
    const steps = buildSteps('a:1 b:1', { a: MINA, b: MINA });

    expect(getLeveledValues('isLate', steps, getJanuaryTime(13, '12:00'))).toEqual([true, false]);
  });

  test("the late threshold counts from the member's last finish", () => {
    const doneFields = { ...MINA, startedAt: MONDAY_0900, finishedAt: getJanuaryTime(13, '10:00') };
    const steps = buildSteps('b:1 a:1', { a: doneFields, b: MINA });

    expect(getLeveledValues('lateAt', steps, getJanuaryTime(13, '12:00'))).toEqual([
      getJanuaryTime(14, '10:00'),
      null,
    ]);
  });
});

describe('findMemberOverlap', () => {
  function findOverlap(steps, fields = {}) {
    return findMemberOverlap(buildProject({ steps, members, ...fields }), MONDAY_0900);
  }

  test('names the member and both steps', () => {
    const steps = buildSteps('a:4 b:1 c:1:b', { a: MINA, b: JUN, c: MINA });

    expect(findOverlap(steps)).toEqual({ member: members[0], steps: [steps[0], steps[2]] });
  });

  test('consecutive steps do not overlap', () => {
    expect(findOverlap(buildSteps('a:1 b:1:a', { a: MINA, b: MINA }))).toBeNull();
  });

  test('two started steps are not reported, since leveling cannot move them', () => {
    const started = { ...MINA, startedAt: MONDAY_0900 };

    expect(findOverlap(buildSteps('a:1 b:1', { a: started, b: started }))).toBeNull();
  });

  test('nothing is reported with leveling on', () => {
    const steps = buildSteps('a:1 b:1', { a: MINA, b: MINA });

    expect(findOverlap(steps, { resourceLeveling: true })).toBeNull();
  });
});
