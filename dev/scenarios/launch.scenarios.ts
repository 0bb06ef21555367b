import type { ScenarioFactories } from './scenario';

export const SCENARIOS: ScenarioFactories = {
  empty: () => ({ projects: [] }),
};
