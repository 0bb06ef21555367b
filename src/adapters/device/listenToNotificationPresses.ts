import notifee, { EventType, type Event, type Notification } from 'react-native-notify-kit';
import type { NotificationCenter, NotificationTarget } from '../../services/notificationCenter';
import { readAppNotification } from './notificationData';

/** The press that launches the app arrives both as an event and as the initial notification. */
const DUPLICATE_PRESS_WINDOW_MS = 5000;

/** Merges the library's three sources of presses, for one subscriber at a time. */
export function listenToNotificationPresses(): NotificationCenter['subscribeToPresses'] {
  let subscriber: ((target: NotificationTarget) => void) | null = null;
  let unclaimedNotification: Notification | undefined;
  let lastPress: { id: string; reportedAt: number } | null = null;
  let hasReadInitialNotification = false;

  function reportPress(nativeNotification?: Notification): void {
    const notification = readAppNotification(nativeNotification);
    if (!notification) return;
    if (!subscriber) {
      unclaimedNotification = nativeNotification;
      return;
    }
    const isDuplicate =
      lastPress?.id === notification.id &&
      Date.now() - lastPress.reportedAt < DUPLICATE_PRESS_WINDOW_MS;
    lastPress = { id: notification.id, reportedAt: Date.now() };
    if (!isDuplicate) subscriber(notification.target);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) reportPress(detail.notification);
  }

  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return (listener) => {
    subscriber = listener;
    const removeForegroundListener = notifee.onForegroundEvent(handleEvent);
    reportPress(unclaimedNotification);
    unclaimedNotification = undefined;
    // Android keeps reporting the same initial notification, so it is read once per process.
    if (!hasReadInitialNotification) {
      hasReadInitialNotification = true;
      void notifee.getInitialNotification().then((initial) => reportPress(initial?.notification));
    }
    return () => {
      subscriber = null;
      removeForegroundListener();
    };
  };
}
