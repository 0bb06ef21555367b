import type { Project } from '../domain/model/project';
import type { Settings } from '../domain/model/settings';
import { getSchedule } from '../domain/schedule/getSchedule';
import type { Instant } from '../domain/time';
import type { AppNotification } from '../services/notificationCenter';
import { getNotificationId } from './notificationContent';
import { listScheduleNotifications } from './scheduleNotifications';

/** The part of the app's state that notifications derive from. */
export interface NotificationState {
  projects: readonly Project[];
  findProject(projectId: string): Project | undefined;
  settings: Settings;
  /** The instant of the screens' schedules, whose cache is shared. It lags the clock slightly. */
  scheduleTime: Instant;
}

const SETTING_BY_CHANNEL = {
  workStart: 'notifyStart',
  schedule: 'notifySchedule',
  comment: 'notifyComments',
} as const;

export function isChannelEnabled(settings: Settings, channel: AppNotification['channel']): boolean {
  return settings[SETTING_BY_CHANNEL[channel]];
}

/** Whether `notification` is enabled and still true at `now`, and so may be displayed. */
export function isNotificationValid(
  { id, channel, target }: AppNotification,
  state: NotificationState,
  now: Instant,
): boolean {
  const project = state.findProject(target.projectId);
  if (!project || project.isArchived || !isChannelEnabled(state.settings, channel)) return false;

  switch (channel) {
    case 'workStart': {
      const { stepsById } = getSchedule(project, state.scheduleTime);
      return stepsById.get(target.stepId)?.status === 'ready';
    }
    case 'schedule':
      return listScheduleNotifications(project, state.scheduleTime).some(
        (expected) => expected.id === id && expected.triggerAt <= now,
      );
    case 'comment':
      return project.comments.some(
        (comment) => getNotificationId('comment', project, comment.id) === id,
      );
  }
}
