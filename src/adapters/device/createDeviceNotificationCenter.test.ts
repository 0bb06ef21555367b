import { DeviceEventEmitter, Platform, TurboModuleRegistry } from 'react-native';
import notifee, { AlarmType, EventType } from 'react-native-notify-kit';
import { HOUR_MS } from '../../domain/time';
import { createDeviceNotificationCenter } from './createDeviceNotificationCenter';

// Only the native module is replaced, so the library's own validation runs.
const nativeModule = {
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannels: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  createTriggerNotification: jest.fn(async () => {}),
  getTriggerNotifications: jest.fn(),
  getDisplayedNotifications: jest.fn(),
  cancelAllNotificationsWithIds: jest.fn(async () => {}),
  getInitialNotification: jest.fn(async () => null),
};
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativeModule);
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');

const NOTIFICATION = {
  id: 'workStart:project:b',
  channel: 'workStart',
  title: 'Mina’s turn: Cut <b> & paste',
  body: 'Launch · Jun finished A',
  target: { projectId: 'project', stepId: 'b' },
};

/** The notification as the native module receives it, and later reports it. */
async function displayNotification(center = createDeviceNotificationCenter()) {
  await center.displayNotification(NOTIFICATION);
  return nativeModule.displayNotification.mock.lastCall[0];
}

afterEach(jest.clearAllMocks);

test('markup in a title is escaped only where the library parses HTML', async () => {
  const { title } = await displayNotification();

  expect(title).toBe(
    Platform.select({ ios: NOTIFICATION.title, android: 'Mina’s turn: Cut &lt;b> &amp; paste' }),
  );
});

test('the channels are created once, on Android only', async () => {
  const center = createDeviceNotificationCenter();

  await displayNotification(center);
  await displayNotification(center);

  const channelIds = nativeModule.createChannels.mock.calls.flat(2).map(({ id }) => id);
  expect(channelIds).toEqual(
    Platform.select({ ios: [], android: ['workStart', 'schedule', 'comment'] }),
  );
});

test('a notification has the options that its platform needs', async () => {
  expect(await displayNotification()).toMatchObject(
    Platform.select({
      ios: { ios: { sound: 'default', foregroundPresentationOptions: { banner: true } } },
      android: { android: { channelId: 'workStart', smallIcon: 'ic_notification' } },
    }),
  );
});

test('a trigger uses an inexact alarm', async () => {
  const triggerAt = Date.now() + HOUR_MS;

  await createDeviceNotificationCenter().scheduleNotification({ ...NOTIFICATION, triggerAt });

  expect(nativeModule.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp: triggerAt,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('a past trigger rejects', async () => {
  const pastNotification = { ...NOTIFICATION, triggerAt: Date.now() - HOUR_MS };

  await expect(
    createDeviceNotificationCenter().scheduleNotification(pastNotification),
  ).rejects.toThrow('must be in the future');
});

test('a pending notification is listed as it was scheduled', async () => {
  const center = createDeviceNotificationCenter();
  const pendingNotification = { ...NOTIFICATION, triggerAt: Date.now() + HOUR_MS };
  await center.scheduleNotification(pendingNotification);
  const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  nativeModule.getTriggerNotifications.mockResolvedValue([{ notification, trigger }]);

  expect(await center.listPendingNotifications()).toEqual([pendingNotification]);
});

test('the displayed list leaves out a group summary made by the system', async () => {
  nativeModule.getDisplayedNotifications.mockResolvedValue([
    { notification: { id: '2147483647', data: {} } },
    { notification: await displayNotification() },
  ]);

  expect(await createDeviceNotificationCenter().listDisplayedNotifications()).toEqual([
    NOTIFICATION,
  ]);
});

test('cancelling names only the given ids', async () => {
  await createDeviceNotificationCenter().cancelNotifications(['first', 'second']);

  expect(nativeModule.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['first', 'second']);
});

describe('presses', () => {
  const listener = jest.fn();
  let center, notification, unsubscribe;

  async function subscribe() {
    unsubscribe = center.subscribeToPresses(listener);
    await new Promise(setImmediate);
  }

  function emitForegroundEvent(type) {
    DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: { notification } });
  }

  function emitBackgroundPress() {
    const [handler] = onBackgroundEvent.mock.lastCall;
    return handler({ type: EventType.PRESS, detail: { notification } });
  }

  beforeEach(async () => {
    center = createDeviceNotificationCenter();
    notification = await displayNotification(center);
  });

  afterEach(() => unsubscribe());

  test('a press in the foreground is reported', async () => {
    await subscribe();

    emitForegroundEvent(EventType.PRESS);

    expect(listener.mock.calls).toEqual([[NOTIFICATION.target]]);
  });

  test('a dismissal is not reported', async () => {
    await subscribe();

    emitForegroundEvent(EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });

  test('a background press is held until there is a subscriber', async () => {
    await emitBackgroundPress();

    await subscribe();

    expect(listener.mock.calls).toEqual([[NOTIFICATION.target]]);
  });

  test('a cold start that arrives through both sources is reported once', async () => {
    nativeModule.getInitialNotification.mockResolvedValueOnce({ notification });
    await emitBackgroundPress();

    await subscribe();

    expect(listener.mock.calls).toEqual([[NOTIFICATION.target]]);
  });

  test('the initial notification is not reported again to a later subscriber', async () => {
    nativeModule.getInitialNotification.mockResolvedValueOnce({ notification });
    await subscribe();
    unsubscribe();

    await subscribe();

    expect(nativeModule.getInitialNotification).toHaveBeenCalledTimes(1);
    expect(listener.mock.calls).toEqual([[NOTIFICATION.target]]);
  });
});
