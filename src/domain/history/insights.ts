import { groupBy } from '../collections';
import { isRecordLate } from '../model/lookups';
import type { Project } from '../model/project';
import { getSchedule } from '../schedule/getSchedule';
import { getMedian, getSum } from '../statistics';
import { HOUR_MS, type Instant } from '../time';
import { getRoundedMedianHours } from './pastRuns';
import { getRecordedProjects } from './recordSummary';
import { getStepOutcomes, type StepOutcome } from './stepOutcomes';

const MAX_LISTED_STEP_COUNT = 5;
const MIN_LISTED_HOURS = 1 / 60;

/** One step across the runs of a process. Hours are medians. */
export interface StepInsight {
  lineageId: string;
  title: string;
  runCount: number;
  lateCount: number;
  estHours: number;
  actualHours: number;
  overrunHours: number;
  queueHours: number;
}

/** Elapsed time from the first Start to the finish of a complete run. */
export interface RunDuration {
  run: Project;
  elapsedHours: number;
  /** From the plan as it stood at the first Start. */
  plannedHours: number | null;
}

interface ProcessInsights {
  runCount: number;
  /** Earliest first. */
  runDurations: RunDuration[];
  overrunningSteps: StepInsight[];
  queuedSteps: StepInsight[];
  /** The median over the runs of the hours that steps stood ready, added up. */
  queueHoursPerRun: number;
}

/** The processes that have records, starting with the one that finished a step last. */
export function listProcesses(projects: readonly Project[]) {
  const runsByProcessId = groupBy(getRecordedProjects(projects), ({ processId }) => processId);
  return [...runsByProcessId].map(([processId, runs]) => ({
    processId,
    latestRunName: runs[0].name,
    runCount: runs.length,
  }));
}

function summarizeStep(outcomes: readonly [StepOutcome, ...StepOutcome[]]): StepInsight {
  const estHours = getMedian(outcomes.map((outcome) => outcome.estHours));
  const actualHours = getRoundedMedianHours(outcomes.map((outcome) => outcome.actualHours));
  return {
    lineageId: outcomes[0].lineageId,
    title: outcomes[0].stepTitle,
    runCount: outcomes.length,
    lateCount: outcomes.filter(isRecordLate).length,
    estHours,
    actualHours,
    overrunHours: actualHours - estHours,
    queueHours: getMedian(outcomes.map((outcome) => outcome.queueHours)),
  };
}

function getTopSteps(steps: readonly StepInsight[], field: 'overrunHours' | 'queueHours') {
  return steps
    .filter((step) => step[field] >= MIN_LISTED_HOURS)
    .sort((first, second) => second[field] - first[field])
    .slice(0, MAX_LISTED_STEP_COUNT);
}

function findRunDuration(run: Project, now: Instant): RunDuration | null {
  const { isComplete, expectedFinish } = getSchedule(run, now);
  if (!isComplete || expectedFinish === null) return null;
  const startAt = Math.min(...run.runRecords.map(({ startedAt }) => startedAt));
  const { baseline } = run;
  return {
    run,
    elapsedHours: Math.max(expectedFinish - startAt, 0) / HOUR_MS,
    plannedHours: baseline && (baseline.finishAt - baseline.startAt) / HOUR_MS,
  };
}

/** `runs` are the result of `getRecentRuns`, and at least one. */
export function getProcessInsights(runs: readonly Project[], now: Instant): ProcessInsights {
  const outcomesByLineageId = groupBy(runs.flatMap(getStepOutcomes), ({ lineageId }) => lineageId);
  const steps = [...outcomesByLineageId.values()].map(summarizeStep);
  return {
    runCount: runs.length,
    runDurations: runs.flatMap((run) => findRunDuration(run, now) ?? []).reverse(),
    overrunningSteps: getTopSteps(
      steps.filter(({ lateCount }) => lateCount > 0),
      'overrunHours',
    ),
    queuedSteps: getTopSteps(steps, 'queueHours'),
    queueHoursPerRun: getMedian(
      runs.map((run) => getSum(getStepOutcomes(run).map(({ queueHours }) => queueHours))),
    ),
  };
}
