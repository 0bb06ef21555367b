import { findPartitionIndex } from '../domain/collections';
import type { Instant } from '../domain/time';
import type { PendingNotification } from '../services/notificationCenter';

/** The id breaks ties, so that the order does not depend on the order of changes. */
function isEarlier(first: PendingNotification, second: PendingNotification): boolean {
  return first.triggerAt === second.triggerAt
    ? first.id < second.id
    : first.triggerAt < second.triggerAt;
}

/** The triggers of all projects, kept sorted so that a change visits only its own project's. */
export function createTriggerQueue() {
  const sortedNotifications: PendingNotification[] = [];
  const notificationsByProjectId = new Map<string, readonly PendingNotification[]>();

  function findSortedIndex(notification: PendingNotification): number {
    return findPartitionIndex(sortedNotifications, (entry) => isEarlier(entry, notification));
  }

  function countElapsed(now: Instant): number {
    return findPartitionIndex(sortedNotifications, ({ triggerAt }) => triggerAt <= now);
  }

  return {
    replaceProject(projectId: string, notifications: readonly PendingNotification[]): void {
      for (const previous of notificationsByProjectId.get(projectId) ?? []) {
        sortedNotifications.splice(findSortedIndex(previous), 1);
      }
      for (const notification of notifications) {
        sortedNotifications.splice(findSortedIndex(notification), 0, notification);
      }
      if (notifications.length === 0) notificationsByProjectId.delete(projectId);
      else notificationsByProjectId.set(projectId, notifications);
    },
    listProjectIds: () => [...notificationsByProjectId.keys()],
    listElapsed: (now: Instant) => sortedNotifications.slice(0, countElapsed(now)),
    listUpcoming(now: Instant, maxCount: number): PendingNotification[] {
      const startIndex = countElapsed(now);
      return sortedNotifications.slice(startIndex, startIndex + maxCount);
    },
  };
}
