import { WEEKLY_VIDEO } from '../../src/domain/examples/weeklyVideo';
import { MAX_MEMBER_COUNT, MAX_STEP_COUNT } from '../../src/domain/limits';
import { MEMBER_COLORS } from '../../src/domain/members/memberColors';
import { createStep } from '../../src/domain/model/factories';
import { createSampleProject } from './sampleProjects';
import { SCENARIO_NOW as now, type ScenarioFactories } from './scenario';

export const SCENARIOS: ScenarioFactories = {
  'night-shift-abroad': () => ({
    projects: [
      {
        ...createSampleProject(WEEKLY_VIDEO, now),
        name: 'Night edit',
        calendar: {
          timeZone: 'Asia/Seoul',
          weekdays: [0, 1, 2, 3, 4],
          startMinute: 22 * 60,
          endMinute: 6 * 60,
          daysOff: ['2027-02-07', '2027-02-08'],
        },
      },
    ],
  }),
  'at-limits': () => ({
    projects: [
      {
        ...createSampleProject(WEEKLY_VIDEO, now),
        name: 'Festival',
        members: Array.from({ length: MAX_MEMBER_COUNT }, (_, index) => ({
          id: `member-${index}`,
          name: `Volunteer ${index + 1}`,
          color: MEMBER_COLORS[index % MEMBER_COLORS.length] ?? MEMBER_COLORS[0],
        })),
        steps: Array.from({ length: MAX_STEP_COUNT }, (_, index) =>
          createStep({
            id: `step-${index}`,
            title: index % 2 === 0 ? `Build stall ${index / 2 + 1}` : 'Safety check',
            estHours: 1,
            assigneeId: `member-${index % MAX_MEMBER_COUNT}`,
            predecessorIds: index % 10 === 0 ? [] : [`step-${index - 1}`],
          }),
        ),
      },
    ],
  }),
};
