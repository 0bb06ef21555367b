import type { Notification } from 'react-native-notify-kit';
import * as z from 'zod/mini';
import type { AppNotification } from '../../services/notificationCenter';

// The title and the body are repeated here because the displayed ones are escaped on Android.
const notificationDataSchema = z.object({
  channel: z.enum(['workStart', 'schedule', 'comment']),
  title: z.string(),
  body: z.string(),
  projectId: z.string(),
  stepId: z.string(),
});

export function toNotificationData(notification: AppNotification) {
  const { channel, title, body, target } = notification;
  return { channel, title, body, ...target } satisfies z.infer<typeof notificationDataSchema>;
}

/** Null for a notification that the system created, such as Android's group summary. */
export function readAppNotification(notification?: Notification): AppNotification | null {
  const { data } = notificationDataSchema.safeParse(notification?.data);
  if (!data || !notification?.id) return null;
  const { projectId, stepId, ...content } = data;
  return { id: notification.id, ...content, target: { projectId, stepId } };
}
