import type { Project } from '../domain/model/project';
import type { ProjectEvent } from '../domain/model/projectEvent';
import type { AppNotification } from '../services/notificationCenter';
import type { Services } from '../services/services';
import { listEventNotifications } from './eventNotifications';
import { isChannelEnabled, isNotificationValid, type NotificationState } from './notificationState';
import { shouldRequestPermission } from './permissionPrompt';
import { listScheduleNotifications } from './scheduleNotifications';
import { createTriggerQueue } from './triggerQueue';
import { MAX_PENDING_COUNT, updateNotificationCenter } from './updateNotificationCenter';

/** A full refresh yields to the event loop after this many projects, so that no frame is held up. */
const PROJECTS_PER_TASK = 10;

export type ReconcilerServices = Pick<Services, 'notifications' | 'permissions' | 'clock'>;

/** Everything that happened since the previous pass. */
interface Batch {
  isFullRefresh: boolean;
  projectIds: Set<string>;
  changes: { project: Project; event?: ProjectEvent }[];
}

function createBatch(): Batch {
  return { isFullRefresh: false, projectIds: new Set(), changes: [] };
}

/** Keeps the device's notifications equal to what the state calls for, one pass at a time. */
export function createReconciler(
  { notifications, permissions, clock }: ReconcilerServices,
  getState: () => NotificationState,
) {
  const triggerQueue = createTriggerQueue();
  let nextBatch = createBatch();
  let lastPass = Promise.resolve();
  let isPassQueued = false;

  function refreshProjectTriggers(projectId: string): void {
    const { findProject, scheduleTime } = getState();
    const project = findProject(projectId);
    const now = clock.getNow();
    const projectNotifications = project ? listScheduleNotifications(project, scheduleTime) : [];
    triggerQueue.replaceProject(
      projectId,
      projectNotifications.filter(({ triggerAt }) => triggerAt > now),
    );
  }

  async function refreshAllTriggers(): Promise<void> {
    const activeIds = getState().projects.flatMap(({ id, isArchived }) => (isArchived ? [] : id));
    const projectIds = new Set([...triggerQueue.listProjectIds(), ...activeIds]);
    for (const [index, projectId] of [...projectIds].entries()) {
      if (index > 0 && index % PROJECTS_PER_TASK === 0) {
        await new Promise<void>((resolve) => setTimeout(resolve, 0));
      }
      refreshProjectTriggers(projectId);
    }
  }

  async function resolvePermission({ changes }: Batch): Promise<boolean> {
    const status = await permissions.getStatus('notifications');
    const shouldPrompt =
      status === 'undetermined' &&
      changes.some(({ project, event }) =>
        shouldRequestPermission(project, event, getState(), clock.getNow()),
      );
    const answer = shouldPrompt ? await permissions.requestPermission('notifications') : status;
    return answer === 'granted';
  }

  function isValid(notification: AppNotification): boolean {
    return isNotificationValid(notification, getState(), clock.getNow());
  }

  async function displayEventNotifications({ changes }: Batch): Promise<void> {
    for (const { project, event } of changes) {
      for (const notification of event ? listEventNotifications(project, event) : []) {
        if (isValid(notification)) await notifications.displayNotification(notification);
      }
    }
  }

  async function runPass(): Promise<void> {
    const batch = nextBatch;
    nextBatch = createBatch();
    isPassQueued = false;

    const isPermitted = await resolvePermission(batch);
    if (isPermitted) await displayEventNotifications(batch);

    if (batch.isFullRefresh) await refreshAllTriggers();
    batch.projectIds.forEach(refreshProjectTriggers);

    const canSchedule = isPermitted && isChannelEnabled(getState().settings, 'schedule');
    await updateNotificationCenter(notifications, clock, {
      upcoming: canSchedule ? triggerQueue.listUpcoming(clock.getNow(), MAX_PENDING_COUNT) : [],
      isObsolete: (notification) =>
        (batch.isFullRefresh || batch.projectIds.has(notification.target.projectId)) &&
        !isValid(notification),
      // iOS ties a trigger to the local time of day, and Android drops alarms on a force stop.
      shouldRearm: batch.isFullRefresh,
    });
  }

  /** Resolves once every change reported so far has reached the device. */
  function requestPass(): Promise<void> {
    if (!isPassQueued) {
      isPassQueued = true;
      lastPass = lastPass.then(runPass).catch(() => {
        // A platform error is never shown: the next pass repairs whatever this one left undone.
        nextBatch.isFullRefresh = true;
      });
    }
    return lastPass;
  }

  return {
    requestPass,
    refreshAll(): void {
      nextBatch.isFullRefresh = true;
      void requestPass();
    },
    reportChange(project: Project, event?: ProjectEvent): void {
      nextBatch.projectIds.add(project.id);
      nextBatch.changes.push({ project, event });
      void requestPass();
    },
    reportDeletion(projectId: string): void {
      nextBatch.projectIds.add(projectId);
      void requestPass();
    },
    /** Refills the pending list if a trigger has passed. */
    reportTick(): void {
      const elapsedNotifications = triggerQueue.listElapsed(clock.getNow());
      for (const { target } of elapsedNotifications) nextBatch.projectIds.add(target.projectId);
      if (elapsedNotifications.length > 0) void requestPass();
    },
  };
}
