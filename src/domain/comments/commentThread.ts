import type { Comment, Project, RunRecord } from '../model/project';

export interface ThreadEntry extends Omit<Comment, 'stepId'> {
  /** A reason comes from a run record, so only a `comment` can be deleted from the thread. */
  kind: 'comment' | 'lateReason' | 'reworkReason';
}

function getReasonEntries(record: RunRecord): ThreadEntry[] {
  const { id, assigneeId, assigneeName, lateReason, finishedAt, rework } = record;
  const entries: ThreadEntry[] = [];
  if (lateReason !== null) {
    entries.push({
      kind: 'lateReason',
      id: `${id}/late`,
      authorId: assigneeId,
      authorName: assigneeName,
      text: lateReason,
      createdAt: finishedAt,
    });
  }
  if (rework?.reason) {
    entries.push({
      kind: 'reworkReason',
      id: `${id}/rework`,
      authorId: null,
      authorName: null,
      text: rework.reason,
      createdAt: rework.requestedAt,
    });
  }
  return entries;
}

/** The step's comments with its late and rework reasons, oldest first. */
export function getCommentThread(project: Project, stepId: string): ThreadEntry[] {
  return [
    ...project.runRecords.filter((record) => record.stepId === stepId).flatMap(getReasonEntries),
    ...project.comments
      .filter((comment) => comment.stepId === stepId)
      .map((comment): ThreadEntry => ({ ...comment, kind: 'comment' })),
  ].sort((first, second) => first.createdAt - second.createdAt);
}
