import { getRecentRuns } from '../history/pastRuns';
import { summarizeRecords } from '../history/recordSummary';
import { getStepOutcomes } from '../history/stepOutcomes';
import { MAX_EST_HOURS } from '../limits';
import type { Project, Step } from '../model/project';
import { createFinishSimulator } from '../schedule/simulateFinish';
import { getQuantile, sortAscending } from '../statistics';
import type { Instant } from '../time';
import { createRandom, getNormalQuantile, type Random } from './random';
import {
  createStepModelSelector,
  hasMinimumOutcomeCount,
  type ForecastSource,
  type StepModel,
} from './stepModels';

const MAX_TRIAL_COUNT = 400;
/** Trials times steps. A large map gets fewer trials, so that its forecast is ready in time. */
const MAX_SIMULATED_STEP_COUNT = 50_000;
const RANDOM_SEED = 20_270_111;
/** A step that has outlasted every record needs up to this share of its typical duration more. */
const MAX_OVERDUE_SHARE = 0.5;
/** Keeps the finish a valid date when erratic records give an extreme spread. */
const MAX_STEP_HOURS = 10 * MAX_EST_HOURS;

export interface Forecast {
  /** The 10th and 90th percentile of the finish. */
  forecastInterval: { start: Instant; end: Instant };
  medianFinish: Instant;
  /** The share of trials that finish by the due date. Null without a due date. */
  onTimeProbability: number | null;
  trialCount: number;
  stepCountsBySource: Record<ForecastSource, number>;
}

interface StepDistribution {
  model: StepModel;
  typicalHours: number;
  includesQueueTime: boolean;
}

function drawValue(values: readonly number[], probability: number): number | undefined {
  return values[Math.floor(probability * values.length)];
}

/** Draws among the durations longer than `spentHours`, and returns the part still to come. */
function drawRemainingHours(
  typicalHours: number,
  stepFactors: readonly number[],
  spentHours: number,
  probability: number,
): number {
  const possibleFactors =
    spentHours > 0
      ? stepFactors.filter((factor) => typicalHours * factor > spentHours)
      : stepFactors;
  const factor = drawValue(possibleFactors, probability);
  return factor === undefined
    ? typicalHours * MAX_OVERDUE_SHARE * probability
    : typicalHours * factor - spentHours;
}

/** The remaining hours of each step in one trial. `runScore` is the trial's standard normal draw. */
function createTrial(
  distributionsByStepId: ReadonlyMap<string, StepDistribution>,
  runScore: number,
  random: Random,
) {
  const factorsByModel = new Map<StepModel, number>();

  function drawSharedFactor(model: StepModel): number {
    const { runDeviation, biasDeviation } = model.duration;
    const factor =
      factorsByModel.get(model) ??
      Math.exp(runDeviation * runScore + biasDeviation * getNormalQuantile(random()));
    factorsByModel.set(model, factor);
    return factor;
  }

  return (step: Step, spentHours: number): number => {
    const distribution = distributionsByStepId.get(step.id);
    if (!distribution) return Math.max(step.estHours - spentHours, 0);
    const { model, typicalHours, includesQueueTime } = distribution;
    const trialHours = typicalHours * drawSharedFactor(model);
    const queueHours = includesQueueTime ? (drawValue(model.queueHours, random()) ?? 0) : 0;
    const workHours = drawRemainingHours(
      trialHours,
      model.duration.stepFactors,
      spentHours,
      random(),
    );
    return Math.min(queueHours + workHours, MAX_STEP_HOURS);
  };
}

function isOpenWorkStep(step: Step): boolean {
  return step.kind === 'work' && step.finishedAt === null;
}

export function canForecastFinish(project: Project, projects: readonly Project[]): boolean {
  return project.steps.some(isOpenWorkStep) && hasMinimumOutcomeCount(projects);
}

/**
 * Simulates the rest of `project` from the records of `projects`. The same input gives the same
 * forecast. It yields after each small unit of work, so that the caller can spread it over frames.
 */
export function* forecastFinish(
  project: Project,
  projects: readonly Project[],
  now: Instant,
): Generator<void, Forecast | null> {
  if (!canForecastFinish(project, projects)) return null;
  // Fills the per-project caches in small units, rather than in the one call that follows.
  for (const { runRecords } of projects) {
    yield;
    summarizeRecords(runRecords);
  }
  for (const run of getRecentRuns(projects, project.processId)) {
    yield;
    getStepOutcomes(run);
  }

  const selectModel = createStepModelSelector(project, projects);
  const distributionsByStepId = new Map<string, StepDistribution>();
  const stepCountsBySource = { step: 0, member: 0, team: 0 };
  for (const step of project.steps.filter(isOpenWorkStep)) {
    yield;
    const model = selectModel(step);
    stepCountsBySource[model.source]++;
    distributionsByStepId.set(step.id, {
      model,
      typicalHours: model.duration.getTypicalHours(step.estHours),
      // With resource leveling, the scheduler itself makes a step wait for its assignee.
      includesQueueTime: step.startedAt === null && !project.resourceLeveling,
    });
  }

  const simulateFinish = createFinishSimulator(project, now);
  const random = createRandom(RANDOM_SEED);
  const trialCount = Math.min(
    Math.floor(MAX_SIMULATED_STEP_COUNT / project.steps.length),
    MAX_TRIAL_COUNT,
  );
  const finishes: Instant[] = [];
  for (let trialIndex = 0; trialIndex < trialCount; trialIndex++) {
    yield;
    // Evenly spaced quantiles need fewer trials than random ones for the same precision.
    const runScore = getNormalQuantile((trialIndex + 0.5) / trialCount);
    finishes.push(simulateFinish(createTrial(distributionsByStepId, runScore, random)));
  }

  const sortedFinishes = sortAscending(finishes);
  const { dueAt } = project;
  return {
    forecastInterval: {
      start: getQuantile(sortedFinishes, 0.1),
      end: getQuantile(sortedFinishes, 0.9),
    },
    medianFinish: getQuantile(sortedFinishes, 0.5),
    onTimeProbability:
      dueAt === null ? null : finishes.filter((finish) => finish <= dueAt).length / trialCount,
    trialCount,
    stepCountsBySource,
  };
}
