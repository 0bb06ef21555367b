import { STORAGE_FULL_MESSAGE } from '../../domain/files/diskSpace';
import { ATTACHMENTS_DIRECTORY, getProjectDirectory } from '../../domain/files/paths';
import { DEFAULT_SETTINGS } from '../../domain/model/settings';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import { listAttachments } from '../../persistence/attachments';
import { sumBytes } from '../../persistence/backup/freeSpace';
import { getRestoreDirectory } from '../../persistence/backup/readBackup';
import { saveSettings, saveTombstone } from '../../persistence/documents';
import { erasePendingDocuments } from '../../persistence/eraseDocuments';
import { loadProjects, loadSettings } from '../../persistence/loadDocuments';
import { setMarker } from '../../persistence/markers';
import { resolveStagedRestore } from '../../persistence/stagedRestore';
import { getAbsolutePath } from '../../services/fileSystem';
import { projectDeleted, projectsLoaded } from '../projectsSlice';
import { selectProjects, selectSettings } from '../selectors';
import { settingsLoaded } from '../settingsSlice';
import { discardPath, removeTemporaryFiles } from '../temporaryFileThunks';
import type { AppThunk } from '../types';
import { cleanUpFiles, purgeDeletedProject, removeStaleApiKeys } from './cleanUpThunks';
import { allDataDeleted, settingsSaved, storageLoaded } from './storageSlice';

const DELETE_FAILED_MESSAGE = 'Couldn’t delete. Free up some storage on this phone and try again.';

/**
 * Loads the documents into the store before it returns. The promise resolves after the clean-up
 * that follows, with whether all of it succeeded; a part that failed runs again at the next launch.
 */
export function loadStoredData(): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, services) => {
    const { storage, fileSystem } = services;
    erasePendingDocuments(storage);
    resolveStagedRestore(storage);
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
      dispatch(removeTemporaryFiles()),
      discardPath(fileSystem, getRestoreDirectory(fileSystem)),
    ]).then((results) => results.every(({ status }) => status === 'fulfilled'));
  };
}

/** Replaces the unreadable document with the settings that are in use. */
export function resetUnreadableSettings(): AppThunk<Result<null>> {
  return (dispatch, getState, { storage }) => {
    const outcome = saveSettings(storage, selectSettings(getState()));
    if (outcome === 'failed') return createFailure(STORAGE_FULL_MESSAGE);
    dispatch(settingsSaved());
    return createSuccess(null);
  };
}

/** Also deletes an unreadable project. Unless the disk is full, it leaves the store at once. */
export function deleteProject(projectId: string): AppThunk<Promise<Result<null>>> {
  return async (dispatch, _getState, { storage, fileSystem }) => {
    if (!saveTombstone(storage, projectId)) {
      // Deleting is how users free a full disk, so the files make room for the tombstone.
      await discardPath(fileSystem, getAbsolutePath(fileSystem, getProjectDirectory(projectId)));
      if (!saveTombstone(storage, projectId)) return createFailure(DELETE_FAILED_MESSAGE);
    }
    dispatch(projectDeleted(projectId));
    // After a failure the tombstone remains, and the next launch tries again.
    await Promise.allSettled([dispatch(purgeDeletedProject(projectId))]);
    return createSuccess(null);
  };
}

export interface StorageUsage {
  documentBytes: number;
  fileBytes: number;
}

export function measureStorage(): AppThunk<Promise<StorageUsage>> {
  return async (_dispatch, _getState, { storage, fileSystem }) => ({
    documentBytes: storage.primary.getSizeBytes() + storage.replica.getSizeBytes(),
    fileBytes: sumBytes(await listAttachments(fileSystem)),
  });
}

export function deleteAllData(): AppThunk<Promise<Result<null>>> {
  return async (dispatch, getState, { storage, fileSystem }) => {
    if (!setMarker(storage, 'erasingDocuments')) {
      const directory = getAbsolutePath(fileSystem, ATTACHMENTS_DIRECTORY);
      await discardPath(fileSystem, directory);
      if (!setMarker(storage, 'erasingDocuments')) return createFailure(DELETE_FAILED_MESSAGE);
    }
    // With the marker set, loading erases: an interrupted delete resumes through the same code.
    const cleanUp = dispatch(loadStoredData());
    const hasRemainingProjects = selectProjects(getState()).length > 0;
    const isComplete = await cleanUp;
    dispatch(allDataDeleted());
    if (hasRemainingProjects) return createFailure(DELETE_FAILED_MESSAGE);
    return isComplete
      ? createSuccess(null)
      : createFailure(
          'Some files or keys remain. They will be deleted when you next open the app.',
        );
  };
}
