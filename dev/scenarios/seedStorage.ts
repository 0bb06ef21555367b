import type { Project } from '../../src/domain/model/project';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/model/settings';
import { saveProject, saveSettings } from '../../src/persistence/documents';
import { setMarker } from '../../src/persistence/markers';
import type { ReplicatedStorage } from '../../src/services/keyValueStore';

/** Leaves `storage` as an installed app would have saved it. */
export function seedStorage(
  storage: ReplicatedStorage,
  { projects, settings }: { projects: readonly Project[]; settings?: Partial<Settings> },
): void {
  setMarker(storage, 'installed');
  if (settings) saveSettings(storage, { ...DEFAULT_SETTINGS, ...settings });
  for (const project of projects) saveProject(storage, project);
}
