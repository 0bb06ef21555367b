import { groupBy } from '../collections';
import { MAX_EST_HOURS, MIN_EST_HOURS } from '../limits';
import { memoizeByIdentity } from '../memoize';
import { isRecordLate } from '../model/lookups';
import type { Project, RunRecord } from '../model/project';
import { getMedian } from '../statistics';
import type { Instant } from '../time';
import { getLatestProjects } from './recordSummary';
import { getStepOutcomes } from './stepOutcomes';

/** Older runs no longer describe how the team works. */
const MAX_RUN_COUNT = 20;
/** Bounds the cost for a process with hundreds of steps. */
const MAX_RECORD_COUNT = 2000;

export interface PastReason {
  kind: 'late' | 'rework';
  text: string;
  projectName: string;
  lineageId: string;
  occurredAt: Instant;
}

export interface PastStepStatistics {
  /** The runs in which the step's duration was measured. */
  runCount: number;
  /** Null when `runCount` is 0. */
  medianActualHours: number | null;
  /** `medianActualHours` within the limits of an estimate. */
  suggestedEstHours: number | null;
  /** Latest first. */
  reasons: PastReason[];
}

/** The latest runs of the process that have records, latest first. */
export function getRecentRuns(projects: readonly Project[], processId: string): Project[] {
  const runs = projects.filter((project) => project.processId === processId);
  return getLatestProjects(runs, MAX_RECORD_COUNT).slice(0, MAX_RUN_COUNT);
}

function getRecordReasons(record: RunRecord, projectName: string): PastReason[] {
  const { lineageId, lateReason, rework, finishedAt } = record;
  const reasons: PastReason[] = [];
  if (rework?.reason) {
    const occurredAt = rework.requestedAt;
    reasons.push({ kind: 'rework', text: rework.reason, projectName, lineageId, occurredAt });
  }
  if (lateReason && isRecordLate(record)) {
    reasons.push({
      kind: 'late',
      text: lateReason,
      projectName,
      lineageId,
      occurredAt: finishedAt,
    });
  }
  return reasons;
}

const getRunReasons = memoizeByIdentity((run: Project) =>
  run.runRecords.flatMap((record) => getRecordReasons(record, run.name)),
);

/** The median, rounded to 5 minutes above one hour. */
export function getRoundedMedianHours(actualHours: readonly number[]): number {
  const hours = getMedian(actualHours);
  const incrementMinutes = hours > 1 ? 5 : 1;
  return (Math.round((hours * 60) / incrementMinutes) * incrementMinutes) / 60;
}

function summarizeStep(actualHours: readonly number[], reasons: PastReason[]): PastStepStatistics {
  if (actualHours.length === 0) {
    return { runCount: 0, medianActualHours: null, suggestedEstHours: null, reasons };
  }
  const medianActualHours = getRoundedMedianHours(actualHours);
  const suggestedEstHours = Math.min(Math.max(medianActualHours, MIN_EST_HOURS), MAX_EST_HOURS);
  return { runCount: actualHours.length, medianActualHours, suggestedEstHours, reasons };
}

/** Statistics by lineage id, for each step that has a measured duration or a reason in `runs`. */
export function getPastStepStatistics(runs: readonly Project[]): Map<string, PastStepStatistics> {
  const outcomesByLineageId = groupBy(runs.flatMap(getStepOutcomes), ({ lineageId }) => lineageId);
  const reasonsByLineageId = groupBy(
    runs.flatMap(getRunReasons).sort((first, second) => second.occurredAt - first.occurredAt),
    ({ lineageId }) => lineageId,
  );
  const lineageIds = new Set([...outcomesByLineageId.keys(), ...reasonsByLineageId.keys()]);
  return new Map(
    [...lineageIds].map((lineageId) => {
      const outcomes = outcomesByLineageId.get(lineageId) ?? [];
      const actualHours = outcomes.map((outcome) => outcome.actualHours);
      return [lineageId, summarizeStep(actualHours, reasonsByLineageId.get(lineageId) ?? [])];
    }),
  );
}

/** `Late in Episode 13: “Footage was still uploading.”` */
export function formatPastReason({ kind, projectName, text }: PastReason): string {
  return `${kind === 'late' ? 'Late' : 'Sent back'} in ${projectName}: “${text}”`;
}
