import type { Services } from '../../services/services';
import { createAiProviders } from '../ai/createAiProviders';
import { createAppLifecycle } from './createAppLifecycle';
import { createDeviceFileSystem } from './createDeviceFileSystem';
import { createDeviceHaptics } from './createDeviceHaptics';
import { createDeviceMediaPicker } from './createDeviceMediaPicker';
import { createDeviceNotificationCenter } from './createDeviceNotificationCenter';
import { createDevicePermissions } from './createDevicePermissions';
import { createDeviceSharing } from './createDeviceSharing';
import { createKeychainSecretStore } from './createKeychainSecretStore';
import { createMmkvStorage } from './createMmkvStorage';
import { createRandomId } from './createRandomId';
import { createSystemClock } from './createSystemClock';
import { createZipArchiver } from './createZipArchiver';
import { DeviceDateTimeInput } from './DeviceDateTimeInput';
import { DeviceVideoPlayer } from './DeviceVideoPlayer';
import { getDeviceLocalePreferences } from './getDeviceLocalePreferences';

export function createDeviceServices(): Services {
  const secrets = createKeychainSecretStore();
  const fileSystem = createDeviceFileSystem();
  return {
    storage: createMmkvStorage(),
    secrets,
    fileSystem,
    archiver: createZipArchiver(),
    mediaPicker: createDeviceMediaPicker(fileSystem),
    permissions: createDevicePermissions(),
    notifications: createDeviceNotificationCenter(),
    sharing: createDeviceSharing(),
    haptics: createDeviceHaptics(),
    aiProviders: createAiProviders({ fetch, secrets }),
    clock: createSystemClock(),
    lifecycle: createAppLifecycle(),
    components: { DateTimeInput: DeviceDateTimeInput, VideoPlayer: DeviceVideoPlayer },
    getLocalePreferences: getDeviceLocalePreferences,
    createId: createRandomId,
  };
}
