import { DAY_MS } from '../../src/domain/time';
import { MANIFEST_NAME } from '../../src/persistence/backup/entryNames';
import { getProjectKey, SETTINGS_KEY } from '../../src/persistence/keys';
import { FORMAT_VERSION } from '../../src/persistence/migrations';
import type { ProgressListener } from '../../src/services/archiver';
import type { FakeServices } from '../fakes/createFakeServices';
import { SCENARIO_NOW, type Scenario, type ScenarioFactories } from './scenario';
import { createWeeklyVideoRuns } from './weeklyVideoRuns';

const SLOW_ARCHIVE_DURATION_MS = 20_000;

function createStorageScenario(setUp?: Scenario['setUp']): Scenario {
  const { pastRuns, currentRun } = createWeeklyVideoRuns(SCENARIO_NOW);
  const settings = { lastBackupAt: SCENARIO_NOW - DAY_MS };
  return { projects: [...pastRuns.slice(-3), currentRun], settings, setUp };
}

function damageDocuments({ storage }: FakeServices): void {
  const newerKey = getProjectKey('episode-12');
  for (const instance of [storage.primary, storage.replica]) {
    instance.corruptValue(getProjectKey('episode-13'));
    instance.corruptValue(SETTINGS_KEY);
    const envelope = JSON.parse(instance.getString(newerKey) ?? '{}');
    instance.setString(
      newerKey,
      JSON.stringify({ ...envelope, formatVersion: FORMAT_VERSION + 1 }),
    );
  }
}

async function simulateLargeArchive(onProgress: ProgressListener): Promise<void> {
  onProgress(0.4);
  await new Promise((resolve) => setTimeout(resolve, SLOW_ARCHIVE_DURATION_MS));
}

function slowDownArchiver({ archiver }: FakeServices): void {
  const { zipFiles, extractEntries } = archiver;
  archiver.zipFiles = async (paths, archivePath, onProgress) => {
    await simulateLargeArchive(onProgress);
    await zipFiles(paths, archivePath, onProgress);
  };
  archiver.extractEntries = async (archivePath, entryPaths, outputDirectory, onProgress) => {
    if (!entryPaths.includes(MANIFEST_NAME)) await simulateLargeArchive(onProgress);
    await extractEntries(archivePath, entryPaths, outputDirectory, onProgress);
  };
}

export const SCENARIOS: ScenarioFactories = {
  'storage-healthy': () => createStorageScenario(),
  'storage-unreadable': () => createStorageScenario(damageDocuments),
  'storage-full': () => createStorageScenario(({ storage }) => storage.primary.setDiskFull(true)),
  'storage-slow-archive': () => createStorageScenario(slowDownArchiver),
};
