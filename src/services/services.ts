import type { LocalePreferences } from '../domain/format/timeFormatter';
import type { AiProviderId } from '../domain/model/settings';
import type { AiProvider } from './aiProvider';
import type { Archiver } from './archiver';
import type { DeviceComponents } from './deviceComponents';
import type { FileSystem } from './fileSystem';
import type { ReplicatedStorage } from './keyValueStore';
import type { MediaPicker } from './mediaPicker';
import type { NotificationCenter } from './notificationCenter';
import type { Permissions } from './permissions';
import type { SecretStore } from './secretStore';
import type { Sharing } from './sharing';
import type { AppLifecycle, Clock, Haptics } from './system';

/** Everything outside the JavaScript runtime. An entry point creates it and hands it to the app. */
export interface Services {
  storage: ReplicatedStorage;
  secrets: SecretStore;
  fileSystem: FileSystem;
  archiver: Archiver;
  mediaPicker: MediaPicker;
  permissions: Permissions;
  notifications: NotificationCenter;
  sharing: Sharing;
  haptics: Haptics;
  aiProviders: Record<AiProviderId, AiProvider>;
  clock: Clock;
  lifecycle: AppLifecycle;
  components: DeviceComponents;
  getLocalePreferences(): LocalePreferences;
  createId(): string;
}
