import { groupBy } from '../collections';
import type { StepOutcome } from '../history/stepOutcomes';
import { getMean, getMedian, getSum, sortAscending } from '../statistics';

// Priors decide only while records are few. Each fades as the history grows.
const PRIOR_BIAS_DEVIATION = 0.3;
const PRIOR_SLOPE_WEIGHT = 5;
const PRIOR_RUN_CORRELATION = 0.2;
const PRIOR_RUN_COUNT = 3;

const MIN_OUTLIER_LOG_DISTANCE = Math.log(4);
const OUTLIER_SPREAD_MULTIPLE = 4;

/** A distribution of `ln(actualHours / estHours)`. */
export interface DurationModel {
  getTypicalHours(estHours: number): number;
  /** The standard error of `ln(getTypicalHours(...))`. */
  biasDeviation: number;
  /** The standard deviation of the factor that all steps of a run share. */
  runDeviation: number;
  /** The factors by which a step differs from the rest of its run, ascending. */
  stepFactors: number[];
}

function getLogRatio({ actualHours, estHours }: StepOutcome): number {
  return Math.log(actualHours / estHours);
}

/** Drops outcomes far outside the spread of the rest, such as a Finish tapped days later. */
export function removeOutliers(outcomes: readonly StepOutcome[]): StepOutcome[] {
  const medianLogRatio = getMedian(outcomes.map(getLogRatio));
  const getDistance = (outcome: StepOutcome) => Math.abs(getLogRatio(outcome) - medianLogRatio);
  const distances = sortAscending(outcomes.map(getDistance));
  const spread = distances[Math.floor(0.75 * (distances.length - 1))] ?? 0;
  const maxDistance = Math.max(OUTLIER_SPREAD_MULTIPLE * spread, MIN_OUTLIER_LOG_DISTANCE);
  return outcomes.filter((outcome) => getDistance(outcome) <= maxDistance);
}

/** Ridge regression of the log ratio on the log estimate: small estimates tend to overrun most. */
function fitSizeTrend(outcomes: readonly StepOutcome[]) {
  const bias = getMean(outcomes.map(getLogRatio));
  const meanLogSize = getMean(outcomes.map(({ estHours }) => Math.log(estHours)));
  const getSize = (estHours: number) => Math.log(estHours) - meanLogSize;
  const slope =
    getSum(outcomes.map((outcome) => getSize(outcome.estHours) * getLogRatio(outcome))) /
    (getSum(outcomes.map(({ estHours }) => getSize(estHours) ** 2)) + PRIOR_SLOPE_WEIGHT);
  const getSizeEffect = (estHours: number) => slope * getSize(estHours);
  const getResidual = (outcome: StepOutcome) =>
    getLogRatio(outcome) - bias - getSizeEffect(outcome.estHours);
  return { bias, getSizeEffect, getResidual };
}

function groupByRun(outcomes: readonly StepOutcome[]): StepOutcome[][] {
  return [...groupBy(outcomes, ({ projectId }) => projectId).values()];
}

/** The share of the variance that whole runs have in common: the one-way ANOVA intraclass correlation. */
export function estimateRunCorrelation(outcomes: readonly StepOutcome[]): number {
  const { getResidual } = fitSizeTrend(outcomes);
  const runs = groupByRun(outcomes).map((run) => run.map(getResidual));
  const totalSquares = getSum(runs.flat().map((residual) => residual ** 2));
  const betweenSquares = getSum(runs.map((run) => getSum(run) ** 2 / run.length));
  const betweenDegrees = runs.length - 1;
  const withinDegrees = outcomes.length - runs.length;
  if (betweenDegrees === 0 || withinDegrees === 0 || totalSquares === 0) {
    return PRIOR_RUN_CORRELATION;
  }

  const betweenVariance = betweenSquares / betweenDegrees;
  const withinVariance = (totalSquares - betweenSquares) / withinDegrees;
  const meanRunSize = outcomes.length / runs.length;
  const correlation =
    (betweenVariance - withinVariance) / (betweenVariance + (meanRunSize - 1) * withinVariance);
  const dataWeight = betweenDegrees / (betweenDegrees + PRIOR_RUN_COUNT);
  return dataWeight * Math.max(correlation, 0) + (1 - dataWeight) * PRIOR_RUN_CORRELATION;
}

/** Requires at least three `outcomes`. */
export function fitDurationModel(
  outcomes: readonly StepOutcome[],
  runCorrelation: number,
): DurationModel {
  const { bias, getSizeEffect, getResidual } = fitSizeTrend(outcomes);
  // A small sample understates the spread of future values.
  const inflation = Math.sqrt(outcomes.length / (outcomes.length - 2));
  const residuals = sortAscending(outcomes.map((outcome) => getResidual(outcome) * inflation));
  const variance = getMean(residuals.map((residual) => residual ** 2));
  const runVariance = variance * runCorrelation;

  // An uncertain bias shrinks toward zero, that is, toward the estimate.
  const biasVariance =
    runVariance / groupByRun(outcomes).length + (variance - runVariance) / outcomes.length;
  const priorVariance = Math.max(PRIOR_BIAS_DEVIATION ** 2, bias ** 2 - biasVariance);
  const biasWeight = priorVariance / (priorVariance + biasVariance);

  return {
    getTypicalHours: (estHours) => estHours * Math.exp(biasWeight * bias + getSizeEffect(estHours)),
    biasDeviation: Math.sqrt(biasWeight * biasVariance),
    runDeviation: Math.sqrt(runVariance),
    stepFactors: residuals.map((residual) => Math.exp(residual * Math.sqrt(1 - runCorrelation))),
  };
}
