import { groupBy } from '../collections';
import { memoizeByIdentity } from '../memoize';
import { findMember } from '../model/lookups';
import type { Project, RunRecord } from '../model/project';
import { getNameKey } from '../text';

const DELETED_MEMBER_COLOR = '#8B8E9E';

/** A person across projects. Members whose names have the same `nameKey` are one person. */
interface RecordAssignee {
  nameKey: string;
  name: string;
  color: string;
}

export function findRecordAssignee(project: Project, record: RunRecord): RecordAssignee | null {
  const name = record.assigneeName;
  if (name === null) return null;
  const color = findMember(project, record.assigneeId)?.color ?? DELETED_MEMBER_COLOR;
  return { nameKey: getNameKey(name), name, color };
}

/** The project's records by the assignee's name key. Unassigned records are left out. */
export const indexRecordsByAssignee = memoizeByIdentity((project: Project) => {
  const index = new Map<string, { assignee: RecordAssignee; records: RunRecord[] }>();
  // Grouping first normalizes each name once instead of once per record.
  const groups = groupBy(project.runRecords, (record) => record.assigneeName);
  for (const records of groups.values()) {
    const assignee = findRecordAssignee(project, records[0]);
    if (!assignee) continue;
    const indexedRecords = index.get(assignee.nameKey)?.records ?? [];
    index.set(assignee.nameKey, { assignee, records: [...indexedRecords, ...records] });
  }
  return index;
});

/** Everyone with a record in `projects`, once each, in alphabetical order. */
export function listRecordAssignees(projects: readonly Project[]): RecordAssignee[] {
  const assigneesByNameKey = new Map<string, RecordAssignee>();
  for (const project of projects) {
    for (const [nameKey, { assignee }] of indexRecordsByAssignee(project)) {
      if (!assigneesByNameKey.has(nameKey)) assigneesByNameKey.set(nameKey, assignee);
    }
  }
  return [...assigneesByNameKey.values()].sort((first, second) =>
    first.nameKey < second.nameKey ? -1 : 1,
  );
}
