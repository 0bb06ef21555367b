import type {
  AppNotification,
  NotificationCenter,
  NotificationTarget,
  PendingNotification,
} from '../../src/services/notificationCenter';
import type { Permissions } from '../../src/services/permissions';
import type { Clock } from '../../src/services/system';
import { createListenerSet } from './createListenerSet';

/** The lower of the two platforms' documented limits. */
const PLATFORM_PENDING_LIMIT = 50;

export interface FakeNotificationCenter extends NotificationCenter {
  /** Earliest trigger first. */
  getPendingNotifications(): PendingNotification[];
  getDisplayedNotifications(): AppNotification[];
  /** Every delivery so far, including those since withdrawn or pressed. */
  getDeliveredNotifications(): AppNotification[];
  /** With no subscriber, the press is held for the next one, as on a cold start. */
  pressNotification(id: string): void;
  /** Calls `listener` after a delivery, a withdrawal or a press. Returns the unsubscriber. */
  subscribeToDisplayChanges(listener: () => void): () => void;
}

export function createFakeNotificationCenter(
  clock: Clock,
  permissions: Permissions,
): FakeNotificationCenter {
  const pendingById = new Map<string, PendingNotification>();
  const displayedById = new Map<string, AppNotification>();
  const deliveredNotifications: AppNotification[] = [];
  const pressListeners = createListenerSet<[NotificationTarget]>();
  const displayListeners = createListenerSet();
  let launchTarget: NotificationTarget | null = null;

  const getPendingNotifications = () =>
    [...pendingById.values()].sort((first, second) => first.triggerAt - second.triggerAt);
  const getDisplayedNotifications = () => [...displayedById.values()];

  // Without permission, both platforms accept a notification and show nothing.
  async function displayNotification(notification: AppNotification) {
    if ((await permissions.getStatus('notifications')) !== 'granted') return;
    displayedById.set(notification.id, notification);
    deliveredNotifications.push(notification);
    displayListeners.notifyListeners();
  }

  clock.subscribeToMinutes(() => {
    for (const { triggerAt, ...notification } of getPendingNotifications()) {
      if (triggerAt > clock.getNow()) break;
      pendingById.delete(notification.id);
      void displayNotification(notification);
    }
  });

  return {
    displayNotification,
    async scheduleNotification(notification) {
      if (notification.triggerAt <= clock.getNow()) {
        throw new Error(`triggerAt must be in the future, received ${notification.triggerAt}`);
      }
      if (!pendingById.has(notification.id) && pendingById.size >= PLATFORM_PENDING_LIMIT) {
        throw new Error(`The pending notification limit of ${PLATFORM_PENDING_LIMIT} is reached`);
      }
      pendingById.set(notification.id, notification);
    },
    listPendingNotifications: async () => getPendingNotifications(),
    listDisplayedNotifications: async () => getDisplayedNotifications(),
    async cancelNotifications(ids) {
      for (const id of ids) {
        pendingById.delete(id);
        displayedById.delete(id);
      }
      displayListeners.notifyListeners();
    },
    subscribeToPresses(listener) {
      const target = launchTarget;
      launchTarget = null;
      if (target) void Promise.resolve(target).then(listener);
      return pressListeners.addListener(listener);
    },

    getPendingNotifications,
    getDisplayedNotifications,
    getDeliveredNotifications: () => [...deliveredNotifications],
    pressNotification(id) {
      const notification = displayedById.get(id);
      if (!notification) throw new Error(`No displayed notification has the id "${id}"`);
      displayedById.delete(id);
      displayListeners.notifyListeners();
      if (pressListeners.hasListeners()) pressListeners.notifyListeners(notification.target);
      else launchTarget = notification.target;
    },
    subscribeToDisplayChanges: displayListeners.addListener,
  };
}
