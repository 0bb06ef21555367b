import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions } from '../../services/permissions';

const SCOPED_STORAGE_API_LEVEL = 29;
const NOTIFICATION_PROMPT_API_LEVEL = 33;

function isAndroidBelow(apiLevel: number): boolean {
  return Platform.OS === 'android' && Platform.Version < apiLevel;
}

/** Null when the platform needs no permission. */
function getNativePermission(name: Exclude<PermissionName, 'notifications'>): Permission | null {
  const isIos = Platform.OS === 'ios';
  switch (name) {
    case 'camera':
      return isIos ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
    case 'microphone':
      // On Android the system camera app records the sound.
      return isIos ? PERMISSIONS.IOS.MICROPHONE : null;
    case 'photoLibrary':
      // Add-only access is not enough: the camera roll library reads the saved image back.
      if (isIos) return PERMISSIONS.IOS.PHOTO_LIBRARY;
      return isAndroidBelow(SCOPED_STORAGE_API_LEVEL)
        ? PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE
        : null;
  }
}

async function checkNativeStatus(name: PermissionName): Promise<NativeStatus> {
  if (name === 'notifications') {
    const { status } = await checkNotifications();
    const hasNoPrompt = isAndroidBelow(NOTIFICATION_PROMPT_API_LEVEL);
    return status === 'denied' && hasNoPrompt ? 'blocked' : status;
  }
  const permission = getNativePermission(name);
  return permission ? check(permission) : 'granted';
}

async function requestNativeStatus(name: PermissionName): Promise<NativeStatus> {
  if (name === 'notifications') return (await requestNotifications(['alert', 'sound'])).status;
  const permission = getNativePermission(name);
  return permission ? request(permission) : 'granted';
}

function isGranted(status: NativeStatus): boolean {
  return status === 'granted' || status === 'limited';
}

export function createDevicePermissions(): Permissions {
  // The library's `denied` means "may be requested", and an Android check reports it after a
  // refusal too. Only a request reveals the refusal, so it is remembered until the process ends.
  const refusedNames = new Set<PermissionName>();

  return {
    async getStatus(name) {
      const status = await checkNativeStatus(name);
      if (isGranted(status)) return 'granted';
      return status === 'denied' && !refusedNames.has(name) ? 'undetermined' : 'denied';
    },
    async requestPermission(name) {
      if (isGranted(await requestNativeStatus(name))) return 'granted';
      refusedNames.add(name);
      return 'denied';
    },
    openSystemSettings: () => openSettings('application'),
  };
}
