import { memoizeByIdentity } from '../memoize';
import { isRecordLate } from '../model/lookups';
import type { Project, RunRecord } from '../model/project';
import type { Instant } from '../time';

export interface RecordSummary {
  recordCount: number;
  lateCount: number;
  /** Attempts that followed a rework request. */
  repeatCount: number;
  /** Without the repeated attempts, which were never planned. */
  estHours: number;
  actualHours: number;
  /** -Infinity when there are no records. */
  lastFinishedAt: Instant;
}

/** `records` are in the order in which they were written. */
export const summarizeRecords = memoizeByIdentity(
  (records: readonly RunRecord[]): RecordSummary => {
    const reworkedLineageIds: string[] = [];
    let lateCount = 0;
    let repeatCount = 0;
    let estHours = 0;
    let actualHours = 0;
    let lastFinishedAt = -Infinity;
    for (const record of records) {
      if (reworkedLineageIds.includes(record.lineageId)) repeatCount++;
      else estHours += record.estHours;
      if (record.rework) reworkedLineageIds.push(record.lineageId);
      if (isRecordLate(record)) lateCount++;
      actualHours += record.actualHours;
      if (record.finishedAt > lastFinishedAt) lastFinishedAt = record.finishedAt;
    }
    const recordCount = records.length;
    return { recordCount, lateCount, repeatCount, estHours, actualHours, lastFinishedAt };
  },
);

/** The projects that have records, starting with the one that finished a step last. */
export function getRecordedProjects(projects: readonly Project[]): Project[] {
  return projects
    .filter((project) => project.runRecords.length > 0)
    .map((project) => ({ project, sortKey: summarizeRecords(project.runRecords).lastFinishedAt }))
    .sort((first, second) => second.sortKey - first.sortKey)
    .map(({ project }) => project);
}

/** The start of `getRecordedProjects`, up to the project that reaches `recordCount` records. */
export function getLatestProjects(projects: readonly Project[], recordCount: number): Project[] {
  const latestProjects: Project[] = [];
  let remainingCount = recordCount;
  for (const project of getRecordedProjects(projects)) {
    if (remainingCount <= 0) break;
    latestProjects.push(project);
    remainingCount -= project.runRecords.length;
  }
  return latestProjects;
}
