import type { Project } from '../domain/model/project';
import { getSchedule } from '../domain/schedule/getSchedule';
import { memoizeByProject } from '../domain/schedule/memoizeByProject';
import type { ScheduledStep } from '../domain/schedule/types';
import { getSuccessorIds } from '../domain/stepGraph';
import type { Instant } from '../domain/time';
import type { PendingNotification } from '../services/notificationCenter';
import {
  createDelayEndNotification,
  createDueNotification,
  createLateFinishNotification,
  createLateStartNotification,
} from './notificationContent';

/** The schedule's steps, in which each waiting step has the state that it reaches with no tap. */
function getProjectedSteps(project: Project, now: Instant): ScheduledStep[] {
  const { steps, expectedFinish } = getSchedule(project, now);
  const hasOpenDelay = steps.some(({ step, status }) => step.kind === 'delay' && status !== 'done');
  if (!hasOpenDelay || expectedFinish === null) return steps;

  // The copy keeps this projection out of the schedule cache that the screens read.
  const { stepsById } = getSchedule({ ...project }, expectedFinish);
  return steps.map((current) =>
    current.status === 'waiting' ? (stepsById.get(current.step.id) ?? current) : current,
  );
}

function listStepNotifications(project: Project, scheduledStep: ScheduledStep) {
  const { step, status, readyAt, plannedEnd, lateAt } = scheduledStep;
  const notifications: PendingNotification[] = [];

  if (status === 'ready') {
    notifications.push({ ...createDueNotification(project, step), triggerAt: readyAt });
  }
  if (lateAt !== null) {
    const create = status === 'ready' ? createLateStartNotification : createLateFinishNotification;
    notifications.push({ ...create(project, step), triggerAt: lateAt });
  }
  // The end of any other delay step is announced by the successor that becomes due.
  const endsByClock = step.kind === 'delay' && status !== 'waiting' && step.finishedAt === null;
  if (endsByClock && getSuccessorIds(project.steps, step.id).length === 0) {
    notifications.push({ ...createDelayEndNotification(project, step), triggerAt: plannedEnd });
  }
  return notifications;
}

/**
 * Every schedule notification that the project's state calls for. One whose `triggerAt` has passed
 * is not scheduled, but may stay displayed.
 */
export const listScheduleNotifications = memoizeByProject((project, now) => {
  if (project.isArchived) return [];
  return getProjectedSteps(project, now).flatMap((step) => listStepNotifications(project, step));
});
