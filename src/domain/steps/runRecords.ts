import { getWorkingHoursBetween } from '../calendar/workingTime';
import type { ChangeContext } from '../changeContext';
import { findMember } from '../model/lookups';
import type { Project, RunRecord, Step } from '../model/project';
import { getSchedule } from '../schedule/getSchedule';
import { getSpentHours } from '../schedule/spentHours';
import type { Instant } from '../time';

type FinishedStep = Step & { startedAt: Instant; finishedAt: Instant };

export function isFinishedWorkStep(step: Step): step is FinishedStep {
  return step.startedAt !== null && step.finishedAt !== null;
}

export function getRecordAssignee(project: Project, step: Step) {
  return {
    assigneeId: step.assigneeId,
    assigneeName: findMember(project, step.assigneeId)?.name ?? null,
  };
}

export function getRecordTimes(project: Project, step: FinishedStep, now: Instant) {
  const { startedAt, finishedAt } = step;
  const readyAt = getSchedule(project, now).stepsById.get(step.id)?.readyAt ?? startedAt;
  return {
    startedAt,
    finishedAt,
    actualHours: getSpentHours(project.calendar, step, finishedAt),
    queueHours: getWorkingHoursBetween(project.calendar, Math.min(readyAt, startedAt), startedAt),
  };
}

export function createRunRecord(
  project: Project,
  step: FinishedStep,
  context: ChangeContext,
): RunRecord {
  return {
    id: context.createId(),
    stepId: step.id,
    lineageId: step.lineageId,
    stepTitle: step.title,
    estHours: step.estHours,
    ...getRecordAssignee(project, step),
    ...getRecordTimes(project, step, context.now),
    lateReason: null,
    rework: null,
  };
}
