import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ChangeContext } from '../changeContext';
import { createProject, createStep } from '../model/factories';
import type { Project } from '../model/project';
import type { Instant } from '../time';

interface DuplicateOptions {
  name: string;
  startAt: Instant;
  /** Replacement estimates, keyed by the ids of the source project's steps. */
  estHoursByStepId?: ReadonlyMap<string, number>;
}

/** Shifts by calendar days first, so a daylight saving change keeps 17:00 at 17:00. */
function shiftInstant(instant: Instant | null, from: Instant, to: Instant): Instant | null {
  if (instant === null) return null;
  const dayCount = differenceInCalendarDays(to, from);
  const timeOfDayShiftMs = to - addDays(from, dayCount).getTime();
  return addDays(instant, dayCount).getTime() + timeOfDayShiftMs;
}

/** The due date of a run that starts at `startAt`: as long after its start as in `source`. */
export function getRunDueAt(source: Project, startAt: Instant): Instant | null {
  return shiftInstant(source.dueAt, source.startAt, startAt);
}

/** A new, unstarted run of the same process: the plan and the members, and nothing that happened. */
export function duplicateProject(
  source: Project,
  { name, startAt, estHoursByStepId }: DuplicateOptions,
  context: ChangeContext,
): Project {
  const copyIdsBySourceId = new Map<string, string>();
  function getCopyId(sourceId: string): string {
    const copyId = copyIdsBySourceId.get(sourceId) ?? context.createId();
    copyIdsBySourceId.set(sourceId, copyId);
    return copyId;
  }

  return createProject({
    id: context.createId(),
    processId: source.processId,
    name,
    description: source.description,
    startAt,
    dueAt: getRunDueAt(source, startAt),
    createdAt: context.now,
    calendar: source.calendar,
    resourceLeveling: source.resourceLeveling,
    members: source.members.map((member) => ({ ...member, id: getCopyId(member.id) })),
    steps: source.steps.map((step) =>
      createStep({
        id: getCopyId(step.id),
        lineageId: step.lineageId,
        kind: step.kind,
        title: step.title,
        notes: step.notes,
        assigneeId: step.assigneeId === null ? null : getCopyId(step.assigneeId),
        estHours: estHoursByStepId?.get(step.id) ?? step.estHours,
        predecessorIds: step.predecessorIds.map(getCopyId),
        earliestStartAt: shiftInstant(step.earliestStartAt, source.startAt, startAt),
      }),
    ),
  });
}
