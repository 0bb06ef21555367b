import { v4 as createUuid } from 'uuid';
import { createAiProviders } from '../../src/adapters/ai/createAiProviders';
import type { Instant } from '../../src/domain/time';
import type { DeviceComponents } from '../../src/services/deviceComponents';
import type { Services } from '../../src/services/services';
import { createFakeAiFetch } from './createFakeAiFetch';
import { createFakeArchiver } from './createFakeArchiver';
import { createFakeClock } from './createFakeClock';
import { createFakeFileSystem, type FakeFileSystem } from './createFakeFileSystem';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeKeyValueStore } from './createFakeKeyValueStore';
import { createFakeLifecycle } from './createFakeLifecycle';
import { createFakeMediaPicker } from './createFakeMediaPicker';
import { createFakeNotificationCenter } from './createFakeNotificationCenter';
import { createFakePermissions } from './createFakePermissions';
import { createFakeSecretStore } from './createFakeSecretStore';
import { createFakeSharing } from './createFakeSharing';

interface FakeServicesOptions {
  now: Instant;
  /** Not needed by code that runs the store without rendering. */
  components?: DeviceComponents;
  fileSystem?: FakeFileSystem;
  aiLatencyMs?: number;
}

const NO_COMPONENTS: DeviceComponents = { DateTimeInput: () => null, VideoPlayer: () => null };

/** A fresh phone, in memory. The AI providers are the real adapters on a fake `fetch`. */
export function createFakeServices({
  now,
  components = NO_COMPONENTS,
  fileSystem = createFakeFileSystem(),
  aiLatencyMs = 0,
}: FakeServicesOptions) {
  const clock = createFakeClock(now);
  const permissions = createFakePermissions();
  const secrets = createFakeSecretStore();
  const aiFetch = createFakeAiFetch({ latencyMs: aiLatencyMs });
  const services = {
    storage: { primary: createFakeKeyValueStore(), replica: createFakeKeyValueStore() },
    secrets,
    fileSystem,
    archiver: createFakeArchiver(fileSystem),
    mediaPicker: createFakeMediaPicker(fileSystem),
    permissions,
    notifications: createFakeNotificationCenter(clock, permissions),
    sharing: createFakeSharing(fileSystem, permissions),
    haptics: createFakeHaptics(),
    aiProviders: createAiProviders({ fetch: aiFetch, secrets }),
    clock,
    lifecycle: createFakeLifecycle(),
    components,
    getLocalePreferences: () => ({ languageTag: 'en-GB', uses24HourClock: true }),
    createId: () => createUuid(),
  } satisfies Services;
  return { ...services, aiFetch };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
