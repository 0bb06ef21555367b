import type { Project } from '../../src/domain/model/project';
import type { Settings } from '../../src/domain/model/settings';
import type { FakeServices } from '../fakes/createFakeServices';

/** Monday 11 January 2027, 14:20 local time: the clock of every scenario when it opens. */
export const SCENARIO_NOW = new Date(2027, 0, 11, 14, 20).getTime();

export interface Scenario {
  projects: readonly Project[];
  settings?: Partial<Settings>;
  /** Runs after the projects are stored and before the app launches. */
  setUp?: (services: FakeServices) => void | Promise<void>;
}

/** What each `*.scenarios.ts` file in this directory exports as `SCENARIOS`, keyed by name. */
export type ScenarioFactories = Record<string, () => Scenario>;
