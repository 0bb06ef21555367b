import type {
  AppNotification,
  NotificationCenter,
  PendingNotification,
} from '../services/notificationCenter';
import type { Clock } from '../services/system';

/** Android's documented limit; iOS holds 64. */
export const MAX_PENDING_COUNT = 50;

interface ExpectedState {
  /** Earliest first. */
  upcoming: readonly PendingNotification[];
  /** Whether a displayed notification, or one whose trigger has passed, must be withdrawn. */
  isObsolete(notification: AppNotification): boolean;
  /** Also schedules the notifications that are already pending. */
  shouldRearm: boolean;
}

function isSameNotification(first: PendingNotification, second?: PendingNotification): boolean {
  return (
    first.triggerAt === second?.triggerAt &&
    first.title === second.title &&
    first.body === second.body
  );
}

/** Makes the platform's pending list equal to `upcoming`, and withdraws what is obsolete. */
export async function updateNotificationCenter(
  center: NotificationCenter,
  clock: Clock,
  { upcoming, isObsolete, shouldRearm }: ExpectedState,
): Promise<void> {
  const pending = await center.listPendingNotifications();
  const displayed = await center.listDisplayedNotifications();
  const now = clock.getNow();

  const cancelledIds = new Set(displayed.filter(isObsolete).map(({ id }) => id));
  const missingById = new Map(upcoming.map((notification) => [notification.id, notification]));
  for (const notification of pending) {
    const { id, triggerAt } = notification;
    if (triggerAt <= now) {
      // Android delivers an inexact alarm up to an hour late, so a valid one stays pending.
      if (isObsolete(notification)) cancelledIds.add(id);
    } else if (!isSameNotification(notification, missingById.get(id))) {
      cancelledIds.add(id);
    } else if (!shouldRearm && !cancelledIds.has(id)) {
      missingById.delete(id);
    }
  }

  if (cancelledIds.size > 0) await center.cancelNotifications([...cancelledIds]);
  // A rejection, such as for a trigger that passed in the meantime, must not block the others.
  await Promise.allSettled(
    [...missingById.values()].map((notification) => center.scheduleNotification(notification)),
  );
}
