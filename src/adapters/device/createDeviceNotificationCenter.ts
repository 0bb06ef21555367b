import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  TriggerType,
  type AndroidChannel,
  type Notification,
} from 'react-native-notify-kit';
import type { AppNotification, NotificationCenter } from '../../services/notificationCenter';
import { LIGHT_THEME } from '../../ui/theme';
import { readAppNotification, toNotificationData } from './notificationData';
import { listenToNotificationPresses } from './listenToNotificationPresses';

const ANDROID_CHANNELS: (AndroidChannel & { id: AppNotification['channel'] })[] = [
  { id: 'workStart', name: 'Hand-offs', importance: AndroidImportance.HIGH, sound: 'default' },
  { id: 'schedule', name: 'Schedule', importance: AndroidImportance.HIGH, sound: 'default' },
  { id: 'comment', name: 'Comments', importance: AndroidImportance.DEFAULT, sound: 'default' },
];

/** On Android, the library parses the title and the body as HTML. */
function toDisplayText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

function toNativeNotification(notification: AppNotification): Notification {
  const body = toDisplayText(notification.body);
  return {
    id: notification.id,
    title: toDisplayText(notification.title),
    body,
    data: toNotificationData(notification),
    android: {
      channelId: notification.channel,
      smallIcon: 'ic_notification',
      color: LIGHT_THEME.colors.accent,
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default', threadId: notification.target.projectId },
  };
}

/** Call it before `AppRegistry.registerComponent`, since it registers the background handler. */
export function createDeviceNotificationCenter(): NotificationCenter {
  let channelCreation: Promise<void> | undefined;
  const ensureChannels = () => (channelCreation ??= notifee.createChannels(ANDROID_CHANNELS));

  return {
    async displayNotification(notification) {
      await ensureChannels();
      await notifee.displayNotification(toNativeNotification(notification));
    },
    async scheduleNotification(notification) {
      await ensureChannels();
      await notifee.createTriggerNotification(toNativeNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.triggerAt,
        // An exact alarm needs a permission that Android reserves for clock and calendar apps.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
    async listPendingNotifications() {
      const entries = await notifee.getTriggerNotifications();
      return entries.flatMap(({ notification, trigger }) => {
        const appNotification = readAppNotification(notification);
        if (!appNotification || trigger.type !== TriggerType.TIMESTAMP) return [];
        return { ...appNotification, triggerAt: trigger.timestamp };
      });
    },
    async listDisplayedNotifications() {
      const entries = await notifee.getDisplayedNotifications();
      return entries.flatMap(({ notification }) => readAppNotification(notification) ?? []);
    },
    cancelNotifications: (ids) => notifee.cancelAllNotifications(ids),
    subscribeToPresses: listenToNotificationPresses(),
  };
}
