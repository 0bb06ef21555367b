import type { Project, RunRecord } from '../model/project';
import { getSum } from '../statistics';
import { indexRecordsByAssignee } from './recordAssignees';
import { summarizeRecords, type RecordSummary } from './recordSummary';

export interface HistoryFilter {
  projectId: string | null;
  assigneeNameKey: string | null;
}

/** The records of one project that pass a filter. */
export interface RecordGroup {
  project: Project;
  records: readonly RunRecord[];
  summary: RecordSummary;
}

export interface HistoryEntry {
  project: Project;
  record: RunRecord;
}

export type HistoryTotals = Omit<RecordSummary, 'lastFinishedAt'>;

/** The matching records by project, starting with the group that has the latest record. */
export function filterHistory(projects: readonly Project[], filter: HistoryFilter): RecordGroup[] {
  const { projectId, assigneeNameKey } = filter;
  const groups: RecordGroup[] = [];
  for (const project of projects) {
    if (projectId !== null && project.id !== projectId) continue;
    const records =
      assigneeNameKey === null
        ? project.runRecords
        : indexRecordsByAssignee(project).get(assigneeNameKey)?.records;
    if (records?.length) groups.push({ project, records, summary: summarizeRecords(records) });
  }
  return groups.sort(
    (first, second) => second.summary.lastFinishedAt - first.summary.lastFinishedAt,
  );
}

export function getHistoryTotals(groups: readonly RecordGroup[]): HistoryTotals {
  const sumField = (field: keyof HistoryTotals) =>
    getSum(groups.map(({ summary }) => summary[field]));
  return {
    recordCount: sumField('recordCount'),
    lateCount: sumField('lateCount'),
    repeatCount: sumField('repeatCount'),
    estHours: sumField('estHours'),
    actualHours: sumField('actualHours'),
  };
}

function mergeGroups(groups: readonly RecordGroup[]): HistoryEntry[] {
  return groups
    .flatMap(({ project, records }) => records.map((record) => ({ project, record })).reverse())
    .sort((first, second) => second.record.finishedAt - first.record.finishedAt);
}

/**
 * The latest `maxCount` records of `filterHistory`'s groups, latest first.
 * Groups that are too old to reach the result are never read.
 */
export function getLatestEntries(groups: readonly RecordGroup[], maxCount: number): HistoryEntry[] {
  let recordCount = 0;
  const lastRequiredIndex = groups.findIndex(
    ({ records }) => (recordCount += records.length) >= maxCount,
  );
  if (lastRequiredIndex === -1) return mergeGroups(groups);

  const leadingEntries = mergeGroups(groups.slice(0, lastRequiredIndex + 1));
  const cutoff = leadingEntries[maxCount - 1]?.record.finishedAt ?? -Infinity;
  const candidateGroups = groups.filter(({ summary }) => summary.lastFinishedAt >= cutoff);
  return mergeGroups(candidateGroups).slice(0, maxCount);
}
