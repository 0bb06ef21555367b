import { findSteps } from '../model/lookups';
import type { Project } from '../model/project';
import type { ScheduledStep } from '../schedule/types';
import { findPendingRework } from '../steps/pendingRework';
import { MINUTE_MS, type Instant } from '../time';

const RECENT_HANDOFF_MS = 15 * MINUTE_MS;
const MAX_ANNOUNCED_COUNT = 3;

function becameReadyRecently({ status, readyAt }: ScheduledStep, now: Instant): boolean {
  // `now` is the last clock tick, so a Finish can be up to a minute after it.
  return status === 'ready' && readyAt <= now + MINUTE_MS && now - readyAt < RECENT_HANDOFF_MS;
}

/** Whether a predecessor's end made the step ready within the last quarter of an hour. */
export function isRecentHandoff(entry: ScheduledStep, now: Instant): boolean {
  const { predecessorIds, unblockedAt } = entry.step;
  return (
    predecessorIds.length > 0 && entry.readyAt !== unblockedAt && becameReadyRecently(entry, now)
  );
}

/** The steps that a recent Finish or rework request made ready. */
export function getRecentHandoffs(
  project: Project,
  entries: readonly ScheduledStep[],
  now: Instant,
): ScheduledStep[] {
  return entries.filter(
    (entry) =>
      isRecentHandoff(entry, now) ||
      (becameReadyRecently(entry, now) && findPendingRework(project, entry.step.id)),
  );
}

function isHandoffToSelf(project: Project, { step, readyAt }: ScheduledStep): boolean {
  return findSteps(project, step.predecessorIds).some(
    ({ assigneeId, finishedAt }) => finishedAt === readyAt && assigneeId === step.assigneeId,
  );
}

/** The first of `handoffs` for each assignee who does not know of it yet. */
export function getStepsToAnnounce(
  project: Project,
  handoffs: readonly ScheduledStep[],
): ScheduledStep[] {
  if (project.isArchived) return [];
  const entriesByAssigneeId = new Map<string | null, ScheduledStep>();
  for (const entry of handoffs) {
    const { assigneeId } = entry.step;
    if (!entriesByAssigneeId.has(assigneeId) && !isHandoffToSelf(project, entry))
      entriesByAssigneeId.set(assigneeId, entry);
  }
  return [...entriesByAssigneeId.values()].slice(0, MAX_ANNOUNCED_COUNT);
}
