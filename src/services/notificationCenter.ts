import type { Instant } from '../domain/time';

export interface NotificationTarget {
  projectId: string;
  stepId: string;
}

export interface AppNotification {
  id: string;
  channel: 'workStart' | 'schedule' | 'comment';
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface PendingNotification extends AppNotification {
  triggerAt: Instant;
}

export interface NotificationCenter {
  displayNotification(notification: AppNotification): Promise<void>;
  /** Replaces a pending notification with the same id. Rejects unless `triggerAt` is in the future. */
  scheduleNotification(notification: PendingNotification): Promise<void>;
  listPendingNotifications(): Promise<PendingNotification[]>;
  /** The notifications that the user has neither pressed nor dismissed. */
  listDisplayedNotifications(): Promise<AppNotification[]>;
  /** Removes the notifications whether they are pending or displayed. */
  cancelNotifications(ids: string[]): Promise<void>;
  /** Reports each press once, including the one that launched the app. Returns the unsubscriber. */
  subscribeToPresses(listener: (target: NotificationTarget) => void): () => void;
}
