import { Platform } from 'react-native';
import { check, checkNotifications, request, requestNotifications } from 'react-native-permissions';
import { createDevicePermissions } from './createDevicePermissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

function setApiLevel(apiLevel: number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  jest.clearAllMocks();
  setApiLevel(36);
});

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('the native status %s is %s', async (nativeStatus, expectedStatus) => {
  jest.mocked(check).mockResolvedValueOnce(nativeStatus);

  expect(await createDevicePermissions().getStatus('camera')).toBe(expectedStatus);
});

test.each([
  ['denied', 'denied'],
  ['granted', 'granted'],
])('after a refusal, a check that reports %s is %s', async (nativeStatus, expectedStatus) => {
  const permissions = createDevicePermissions();
  jest.mocked(request).mockResolvedValueOnce('denied');
  jest.mocked(check).mockResolvedValueOnce(nativeStatus);

  await permissions.requestPermission('camera');

  expect(await permissions.getStatus('camera')).toBe(expectedStatus);
});

test.each(
  Platform.select({
    ios: [
      ['camera', 36, ['ios.permission.CAMERA']],
      ['microphone', 36, ['ios.permission.MICROPHONE']],
      ['photoLibrary', 36, ['ios.permission.PHOTO_LIBRARY']],
    ],
    android: [
      ['camera', 36, ['android.permission.CAMERA']],
      ['microphone', 36, []],
      ['photoLibrary', 29, []],
      ['photoLibrary', 28, ['android.permission.WRITE_EXTERNAL_STORAGE']],
    ],
  }),
)('%s at version %d requests %j', async (name, apiLevel, expectedPermissions) => {
  setApiLevel(apiLevel);

  expect(await createDevicePermissions().requestPermission(name)).toBe('granted');
  expect(jest.mocked(request).mock.calls.flat()).toEqual(expectedPermissions);
});

test('a refused notification prompt is denied', async () => {
  jest.mocked(requestNotifications).mockResolvedValueOnce({ status: 'blocked', settings: {} });

  expect(await createDevicePermissions().requestPermission('notifications')).toBe('denied');
});

test('disabled notifications are denied only where no prompt exists, before Android 13', async () => {
  setApiLevel(32);
  jest.mocked(checkNotifications).mockResolvedValueOnce({ status: 'denied', settings: {} });

  expect(await createDevicePermissions().getStatus('notifications')).toBe(
    Platform.select({ ios: 'undetermined', android: 'denied' }),
  );
});
