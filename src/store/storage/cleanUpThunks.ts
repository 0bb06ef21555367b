import { AI_PROVIDER_IDS } from '../../domain/model/settings';
import { removeOrphanFiles, removeProjectFiles } from '../../persistence/attachments';
import { removeTombstone } from '../../persistence/documents';
import { enqueueFileTask } from '../../persistence/fileTaskQueue';
import { hasMarker, removeMarker, setMarker } from '../../persistence/markers';
import type { Services } from '../../services/services';
import { selectProject, selectProjects } from '../selectors';
import type { AppThunk } from '../types';

/** The iOS keychain outlives the app, so its keys may belong to an earlier installation. */
export async function removeStaleApiKeys({ storage, secrets }: Services): Promise<void> {
  if (!hasMarker(storage, 'installed')) {
    await Promise.all(AI_PROVIDER_IDS.map((providerId) => secrets.removeApiKey(providerId)));
  }
  // This also repairs a marker that only one instance holds.
  setMarker(storage, 'installed');
}

export function cleanUpFiles(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { storage, fileSystem }) =>
    enqueueFileTask(fileSystem, async () => {
      const projects = selectProjects(getState());
      const isErasing = hasMarker(storage, 'erasingFiles');
      // Storage that loads empty may have been lost, and the files are then all that is left.
      if (projects.length === 0 && !isErasing) return;
      const unreadableIds = getState().storage.unreadableProjects.map(({ id }) => id);
      await removeOrphanFiles(fileSystem, projects, unreadableIds);
      if (!isErasing) return;
      // Exports and picked files leave copies of the user's data here.
      for (const { path } of await fileSystem.listFiles(fileSystem.getTemporaryDirectory())) {
        await fileSystem.removePath(path);
      }
      removeMarker(storage, 'erasingFiles');
    });
}

export function purgeDeletedProject(projectId: string): AppThunk<Promise<void>> {
  return (_dispatch, getState, { storage, fileSystem }) =>
    enqueueFileTask(fileSystem, async () => {
      const wasRestored = selectProject(getState(), projectId) !== undefined;
      if (wasRestored) return;
      await removeProjectFiles(fileSystem, projectId);
      removeTombstone(storage, projectId);
    });
}
