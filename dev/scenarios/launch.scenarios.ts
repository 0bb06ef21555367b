import { WEEKLY_VIDEO } from '../../src/domain/examples/weeklyVideo';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { generateProjects } from './generateProjects';
import {
  createKitchenRefit,
  createSampleProject,
  createSpringCatalogue,
  fillWithLongText,
} from './sampleProjects';
import { SCENARIO_NOW as now, type ScenarioFactories } from './scenario';
import { createWeeklyVideoRuns } from './weeklyVideoRuns';

export const SCENARIOS: ScenarioFactories = {
  empty: () => ({ projects: [] }),
  typical() {
    const { pastRuns, currentRun } = createWeeklyVideoRuns(now);
    return {
      projects: [
        ...pastRuns,
        { ...currentRun, updatedAt: now },
        createKitchenRefit(),
        createSpringCatalogue(),
      ],
    };
  },
  'long-text': () => ({ projects: [fillWithLongText(createWeeklyVideoRuns(now).currentRun)] }),
  usual: () => ({
    projects: generateProjects({ projectCount: 50, archivedCount: 40, firstStepCount: 30, now }),
  }),
  large: () => ({
    projects: generateProjects({
      projectCount: 500,
      archivedCount: 400,
      archivedStepCount: 35,
      firstStepCount: 300,
      now,
    }),
  }),
  'no-steps': () => ({
    projects: [{ ...createSampleProject(WEEKLY_VIDEO, now), steps: [], members: [] }],
  }),
  'not-started': () => ({ projects: [createSampleProject(WEEKLY_VIDEO, now)] }),
  complete() {
    const { pastRuns } = createWeeklyVideoRuns(now);
    return { projects: pastRuns.map((run) => ({ ...run, isArchived: run !== pastRuns.at(-1) })) };
  },
  'past-due': () => ({
    projects: [{ ...createKitchenRefit(), dueAt: now + 3 * DAY_MS + (2 + 2 / 3) * HOUR_MS }],
  }),
  'render-error': () => ({
    projects: [],
    setUp({ components }) {
      components.DateTimeInput = () => {
        throw new Error('The render-error scenario fails in the project editor.');
      };
    },
  }),
  'all-archived': () => ({ projects: createWeeklyVideoRuns(now).pastRuns }),
};
