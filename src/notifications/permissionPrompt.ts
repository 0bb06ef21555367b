import type { Project } from '../domain/model/project';
import type { ProjectEvent } from '../domain/model/projectEvent';
import { getSchedule } from '../domain/schedule/getSchedule';
import { listEventNotifications } from './eventNotifications';
import { isNotificationValid, type NotificationState } from './notificationState';

/** Whether a step is under way, or becomes due later with no tap. */
function hasTimedStep(project: Project, state: NotificationState): boolean {
  return getSchedule(project, state.scheduleTime).steps.some(
    ({ status, readyAt }) =>
      status === 'in_progress' || (status === 'ready' && readyAt > state.scheduleTime),
  );
}

/** Whether a change to `project` gives the user a reason to allow notifications. */
export function isPermissionUseful(
  project: Project,
  event: ProjectEvent | undefined,
  state: NotificationState,
): boolean {
  if (project.isArchived) return false;
  if (state.settings.notifySchedule && hasTimedStep(project, state)) return true;
  const eventNotifications = event ? listEventNotifications(project, event) : [];
  return eventNotifications.some((notification) =>
    isNotificationValid(notification, state, state.scheduleTime),
  );
}
