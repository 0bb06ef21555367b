import { subDays } from 'date-fns/subDays';
import { MEMBER_COLORS } from '../../src/domain/members/memberColors';
import { createProject, createStep } from '../../src/domain/model/factories';
import type { Project, Step } from '../../src/domain/model/project';
import { createBaseline } from '../../src/domain/schedule/baseline';
import { getSchedule } from '../../src/domain/schedule/getSchedule';
import { DAY_MS } from '../../src/domain/time';
import { SCENARIO_NOW, type ScenarioFactories } from './scenario';

const MEMBERS = ['Mina', 'Jun', 'Sora', 'Theo', 'Ravi'].map((name, index) => ({
  id: name,
  name,
  color: MEMBER_COLORS[index] ?? MEMBER_COLORS[0],
}));

/** The steps of one room: title, assignee (null for a delay), hours and predecessor indexes. */
const ROOM_STEPS: [string, string | null, number, number[]][] = [
  ['Strip out', 'Theo', 4, []],
  ['Rewire', 'Jun', 6, [0]],
  ['Replace pipes', 'Sora', 5, [0]],
  ['Plaster', 'Ravi', 6, [1, 2]],
  ['Plaster dries', null, 24, [3]],
  ['Paint', 'Mina', 5, [4]],
  ['Lay the floor', 'Theo', 4, [4]],
  ['Inspect', 'Mina', 1, [1, 5, 6]],
];
const PARALLEL_ROOM_COUNT = 3;

function createRoomSteps(stepCount: number): Step[] {
  const roomCount = Math.ceil(stepCount / ROOM_STEPS.length);
  return Array.from({ length: roomCount }, (_, room) =>
    ROOM_STEPS.map(([title, assigneeId, estHours, predecessorIndexes], index) => {
      const previousRoom = room - PARALLEL_ROOM_COUNT;
      const followsPreviousRoom = index === 0 && previousRoom >= 0;
      return createStep({
        id: `${room}-${index}`,
        kind: assigneeId === null ? 'delay' : 'work',
        title: `${title}, room ${room + 1}`,
        assigneeId,
        estHours,
        predecessorIds: followsPreviousRoom
          ? [`${previousRoom}-${ROOM_STEPS.length - 1}`]
          : predecessorIndexes.map((predecessorIndex) => `${room}-${predecessorIndex}`),
      });
    }),
  )
    .flat()
    .slice(0, stepCount);
}

/** A project that began `dayCount` days ago, in which every third step takes a quarter longer. */
function createHotelRefit(stepCount: number, dayCount: number): Project {
  const startAt = subDays(SCENARIO_NOW, dayCount).setHours(9, 0);
  const plan = createProject({
    id: 'hotel-refit',
    name: 'Hotel refit',
    startAt,
    createdAt: startAt,
    members: MEMBERS,
    steps: createRoomSteps(stepCount),
    resourceLeveling: true,
    calendar: {
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      weekdays: [1, 2, 3, 4, 5],
      startMinute: 9 * 60,
      endMinute: 17 * 60,
      daysOff: [],
    },
  });
  if (dayCount <= 0) return plan;

  const slowerSteps = plan.steps.map((step, index) =>
    index % 3 === 0 ? { ...step, estHours: step.estHours * 1.25 } : step,
  );
  const actualWindows = getSchedule({ ...plan, steps: slowerSteps }, startAt).stepsById;
  const steps = plan.steps.map((step) => {
    const actual = actualWindows.get(step.id);
    if (!actual || step.kind === 'delay' || actual.plannedStart > SCENARIO_NOW) return step;
    const finishedAt = actual.plannedEnd > SCENARIO_NOW ? null : actual.plannedEnd;
    return { ...step, startedAt: actual.plannedStart, finishedAt };
  });
  const baseline = createBaseline(plan, startAt);
  return { ...plan, steps, baseline, dueAt: baseline.finishAt + DAY_MS };
}

export const SCENARIOS: ScenarioFactories = {
  'map-3-steps': () => ({ projects: [createHotelRefit(3, -1)] }),
  'map-16-steps': () => ({ projects: [createHotelRefit(16, 4)] }),
  'map-120-steps': () => ({ projects: [createHotelRefit(120, 11)] }),
  'map-500-steps': () => ({ projects: [createHotelRefit(500, 32)] }),
  'map-photos-denied': () => ({
    projects: [createHotelRefit(16, 4)],
    setUp: ({ permissions }) => permissions.setStatus('photoLibrary', 'denied'),
  }),
};
