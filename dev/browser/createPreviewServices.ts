import { createAppLifecycle } from '../../src/adapters/device/createAppLifecycle';
import { createSystemClock } from '../../src/adapters/device/createSystemClock';
import type { Services } from '../../src/services/services';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { SCENARIO_NOW, type Scenario } from '../scenarios/scenario';
import { seedStorage } from '../scenarios/seedStorage';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { BrowserVideoPlayer } from './BrowserVideoPlayer';
import { createBrowserFileSystem } from './createBrowserFileSystem';
import { createBrowserMediaPicker } from './createBrowserMediaPicker';
import { createBrowserSharing } from './createBrowserSharing';
import { createLocalStorageStore } from './createLocalStorageStore';
import { showNotificationBanners } from './showNotificationBanners';

const AI_LATENCY_MS = 900;

async function createBrowserFakes(now: number, isPersistent: boolean): Promise<FakeServices> {
  return createFakeServices({
    now,
    components: { DateTimeInput: BrowserDateTimeInput, VideoPlayer: BrowserVideoPlayer },
    fileSystem: await createBrowserFileSystem({ isPersistent }),
    aiLatencyMs: AI_LATENCY_MS,
  });
}

/** Replaces the fakes that only a test can operate with ones that a person can. */
function connectToBrowser(fakes: FakeServices): Services {
  showNotificationBanners(fakes.notifications);
  return {
    ...fakes,
    mediaPicker: createBrowserMediaPicker(fakes.fileSystem),
    sharing: createBrowserSharing(fakes.fileSystem, fakes.permissions),
    lifecycle: createAppLifecycle(),
  };
}

/** The real time and the browser's locale, with storage that survives a reload. */
export async function createPersistentServices(): Promise<Services> {
  const fakes = await createBrowserFakes(Date.now(), true);
  const clock = createSystemClock();
  // The fake notification center delivers by the fake clock.
  clock.subscribeToMinutes(() => fakes.clock.setNow(clock.getNow()));
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    ...connectToBrowser(fakes),
    clock,
    storage: {
      primary: createLocalStorageStore('primary'),
      replica: createLocalStorageStore('replica'),
    },
    getLocalePreferences: () => ({ languageTag: locale, uses24HourClock: !hour12 }),
  };
}

/** A seeded state in memory, on a clock that runs on from `SCENARIO_NOW`. */
export async function createScenarioServices(scenario: Scenario): Promise<Services> {
  const fakes = await createBrowserFakes(SCENARIO_NOW, false);
  seedStorage(fakes.storage, scenario);
  await scenario.setUp?.(fakes);
  setInterval(() => fakes.clock.setNow(fakes.clock.getNow() + 60_000), 60_000);
  return connectToBrowser(fakes);
}
