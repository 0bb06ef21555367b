import type { Project } from '../domain/model/project';
import type { ProjectEvent } from '../domain/model/projectEvent';
import { getSchedule } from '../domain/schedule/getSchedule';
import type { Instant } from '../domain/time';
import { listEventNotifications } from './eventNotifications';
import { isNotificationValid, type NotificationState } from './notificationState';

/** Whether a step is under way, or becomes due later with no tap. */
function hasTimedStep(project: Project, state: NotificationState, now: Instant): boolean {
  return getSchedule(project, state.scheduleTime).steps.some(({ step, status, readyAt }) => {
    const isUnblocked = status === 'ready' || step.predecessorIds.length === 0;
    return status === 'in_progress' || (isUnblocked && readyAt > now);
  });
}

/** Whether a change to `project` gives the user a reason to allow notifications. */
export function shouldRequestPermission(
  project: Project,
  event: ProjectEvent | undefined,
  state: NotificationState,
  now: Instant,
): boolean {
  if (project.isArchived) return false;
  if (state.settings.notifySchedule && hasTimedStep(project, state, now)) return true;
  const eventNotifications = event ? listEventNotifications(project, event) : [];
  return eventNotifications.some((notification) => isNotificationValid(notification, state, now));
}
