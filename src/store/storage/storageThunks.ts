import { ATTACHMENTS_DIRECTORY } from '../../domain/files/paths';
import { AI_PROVIDER_IDS, DEFAULT_SETTINGS } from '../../domain/model/settings';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import { removeOrphanFiles, removeProjectFiles, resolvePath } from '../../persistence/attachments';
import { removeTombstone, saveTombstone } from '../../persistence/documents';
import { erasePendingDocuments } from '../../persistence/eraseDocuments';
import { enqueueFileTask } from '../../persistence/fileTaskQueue';
import { loadProjects, loadSettings } from '../../persistence/loadDocuments';
import { hasMarker, removeMarker, setMarker } from '../../persistence/markers';
import { settleRestore } from '../../persistence/stagedRestore';
import type { Services } from '../../services/services';
import { projectDeleted, projectsLoaded } from '../projectsSlice';
import { selectProject, selectProjects } from '../selectors';
import { settingsLoaded } from '../settingsSlice';
import type { AppThunk } from '../types';
import { allDataDeleted, storageLoaded } from './storageSlice';

const DELETE_FAILED_MESSAGE = 'Couldn’t delete. Free up some storage on this phone and try again.';

/** The iOS keychain outlives the app, so its keys may belong to an earlier installation. */
async function removeStaleApiKeys({ storage, secrets }: Services): Promise<void> {
  if (hasMarker(storage, 'installed')) return;
  await Promise.all(AI_PROVIDER_IDS.map((providerId) => secrets.removeApiKey(providerId)));
  setMarker(storage, 'installed');
}

function cleanUpFiles(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { storage, fileSystem }) =>
    enqueueFileTask(fileSystem, async () => {
      const projects = selectProjects(getState());
      const isErasing = hasMarker(storage, 'erasingFiles');
      // Storage that loads empty may have been lost, and the files are then all that is left.
      if (projects.length === 0 && !isErasing) return;
      const unreadableIds = getState().storage.unreadableProjects.map(({ id }) => id);
      await removeOrphanFiles(fileSystem, projects, unreadableIds);
      removeMarker(storage, 'erasingFiles');
    });
}

function purgeDeletedProject(projectId: string): AppThunk<Promise<void>> {
  return (_dispatch, getState, { storage, fileSystem }) =>
    enqueueFileTask(fileSystem, async () => {
      const wasRestored = selectProject(getState(), projectId) !== undefined;
      if (wasRestored) return;
      await removeProjectFiles(fileSystem, projectId);
      removeTombstone(storage, projectId);
    });
}

/**
 * Loads the documents into the store before it returns. The promise resolves after the clean-up
 * that follows, with whether all of it succeeded; a part that failed runs again at the next launch.
 */
export function loadStoredData(): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, services) => {
    const { storage } = services;
    erasePendingDocuments(storage);
    settleRestore(storage);
    const { projects, unreadableProjects, tombstoneIds } = loadProjects(storage);
    const settings = loadSettings(storage);

    const unreadableSettingsCause = settings.ok ? null : settings.error;
    dispatch(storageLoaded({ unreadableProjects, unreadableSettingsCause }));
    dispatch(settingsLoaded(settings.ok ? settings.value : DEFAULT_SETTINGS));
    dispatch(projectsLoaded(projects));

    return Promise.allSettled([
      removeStaleApiKeys(services),
      ...tombstoneIds.map((projectId) => dispatch(purgeDeletedProject(projectId))),
      dispatch(cleanUpFiles()),
    ]).then((results) => results.every(({ status }) => status === 'fulfilled'));
  };
}

/** Also deletes an unreadable project. Unless the disk is full, it leaves the store at once. */
export function deleteProject(projectId: string): AppThunk<Promise<Result<null>>> {
  return async (dispatch, _getState, { storage, fileSystem }) => {
    if (!saveTombstone(storage, projectId)) {
      // Deleting is how users free a full disk, so the files make room for the tombstone.
      await Promise.allSettled([removeProjectFiles(fileSystem, projectId)]);
      if (!saveTombstone(storage, projectId)) return createFailure(DELETE_FAILED_MESSAGE);
    }
    dispatch(projectDeleted(projectId));
    // After a failure the tombstone remains, and the next launch tries again.
    await Promise.allSettled([dispatch(purgeDeletedProject(projectId))]);
    return createSuccess(null);
  };
}

export function deleteAllData(): AppThunk<Promise<Result<null>>> {
  return async (dispatch, _getState, { storage, fileSystem }) => {
    if (!setMarker(storage, 'erasingDocuments')) {
      const directory = resolvePath(fileSystem, ATTACHMENTS_DIRECTORY);
      await Promise.allSettled([fileSystem.removePath(directory)]);
      if (!setMarker(storage, 'erasingDocuments')) return createFailure(DELETE_FAILED_MESSAGE);
    }
    const isComplete = await dispatch(loadStoredData());
    dispatch(allDataDeleted());
    return isComplete
      ? createSuccess(null)
      : createFailure(
          'Some files or keys remain. They will be deleted when you next open the app.',
        );
  };
}
