import { groupBy } from '../collections';
import { getRecentRuns } from '../history/pastRuns';
import { getRecordedProjects } from '../history/recordSummary';
import { getStepOutcomes, type StepOutcome } from '../history/stepOutcomes';
import { findMember } from '../model/lookups';
import type { Project, Step } from '../model/project';
import { getMedian, sortAscending } from '../statistics';
import { getNameKey } from '../text';
import {
  estimateRunCorrelation,
  fitDurationModel,
  removeOutliers,
  type DurationModel,
} from './durationModel';

const MIN_OUTCOME_COUNT = { step: 3, member: 8, team: 8 };
const MAX_OUTCOME_COUNT = 300;
/** How far an estimate may move from a step's past before it describes different work. */
const MAX_ESTIMATE_CHANGE_FACTOR = 1.5;
const MAX_QUEUE_QUANTILE = 0.95;

/** Whose records a step's forecast comes from. */
export type ForecastSource = keyof typeof MIN_OUTCOME_COUNT;

export interface StepModel {
  source: ForecastSource;
  duration: DurationModel;
  /** Past queue times, from becoming ready to Start. */
  queueHours: number[];
}

/** Whether the device holds enough records for a forecast. Stops at the first projects that do. */
export function hasMinimumOutcomeCount(projects: readonly Project[]): boolean {
  let outcomeCount = 0;
  return projects.some(
    (project) =>
      project.runRecords.length > 0 &&
      (outcomeCount += getStepOutcomes(project).length) >= MIN_OUTCOME_COUNT.team,
  );
}

function getRecentOutcomes(projects: readonly Project[]): StepOutcome[] {
  const outcomes: StepOutcome[] = [];
  for (const project of getRecordedProjects(projects)) {
    if (outcomes.length >= MAX_OUTCOME_COUNT) break;
    outcomes.push(...getStepOutcomes(project));
  }
  return outcomes.slice(0, MAX_OUTCOME_COUNT);
}

/**
 * The step's past durations, restated against its current estimate. Their old ratios would count
 * an overrun twice once the user has adopted the median duration.
 */
function getComparableOutcomes(step: Step, outcomes: readonly StepOutcome[]): StepOutcome[] {
  const medianHours = getMedian(outcomes.map(({ actualHours }) => actualHours));
  return outcomes
    .filter(
      ({ estHours }) =>
        step.estHours >= Math.min(estHours, medianHours) / MAX_ESTIMATE_CHANGE_FACTOR &&
        step.estHours <= Math.max(estHours, medianHours) * MAX_ESTIMATE_CHANGE_FACTOR,
    )
    .map((outcome) => ({ ...outcome, estHours: step.estHours }));
}

/** A repeated step's own bias recurs in every run, and would hide how much runs vary as a whole. */
function removeStepBiases(outcomes: readonly StepOutcome[]): StepOutcome[] {
  return [...groupBy(outcomes, ({ lineageId }) => lineageId).values()].flatMap((stepOutcomes) => {
    if (stepOutcomes.length < MIN_OUTCOME_COUNT.step) return stepOutcomes;
    const estHours = getMedian(stepOutcomes.map(({ actualHours }) => actualHours));
    return stepOutcomes.map((outcome) => ({ ...outcome, estHours }));
  });
}

/**
 * Chooses for each step of `project` its own history, else its assignee's, else everyone's.
 * Requires `hasMinimumOutcomeCount(projects)`.
 */
export function createStepModelSelector(project: Project, projects: readonly Project[]) {
  const teamOutcomes = removeOutliers(getRecentOutcomes(projects));
  const runCorrelation = estimateRunCorrelation(removeStepBiases(teamOutcomes));
  // The longest queue times are paused projects rather than hand-offs.
  const teamQueueHours = sortAscending(teamOutcomes.map(({ queueHours }) => queueHours));
  const maxQueueHours =
    teamQueueHours[Math.floor(MAX_QUEUE_QUANTILE * (teamQueueHours.length - 1))] ?? 0;

  function createModel(source: ForecastSource, outcomes: readonly StepOutcome[]): StepModel {
    return {
      source,
      duration: fitDurationModel(outcomes, runCorrelation),
      queueHours: outcomes.map(({ queueHours }) => Math.min(queueHours, maxQueueHours)),
    };
  }

  const teamModel = createModel('team', teamOutcomes);
  const modelsByNameKey = new Map(
    [...groupBy(teamOutcomes, ({ assigneeName }) => assigneeName && getNameKey(assigneeName))]
      .filter(([, outcomes]) => outcomes.length >= MIN_OUTCOME_COUNT.member)
      .map(([nameKey, outcomes]) => [nameKey, createModel('member', outcomes)]),
  );
  const outcomesByLineageId = groupBy(
    getRecentRuns(projects, project.processId).flatMap(getStepOutcomes),
    ({ lineageId }) => lineageId,
  );

  return (step: Step): StepModel => {
    const pastOutcomes = outcomesByLineageId.get(step.lineageId) ?? [];
    const ownOutcomes = removeOutliers(getComparableOutcomes(step, pastOutcomes));
    if (ownOutcomes.length >= MIN_OUTCOME_COUNT.step) return createModel('step', ownOutcomes);
    const assignee = findMember(project, step.assigneeId);
    return (assignee && modelsByNameKey.get(getNameKey(assignee.name))) ?? teamModel;
  };
}
