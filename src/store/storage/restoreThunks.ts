import { STORAGE_FULL_MESSAGE } from '../../domain/files/diskSpace';
import type { Project } from '../../domain/model/project';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import { hasUniqueEntryNames } from '../../persistence/backup/entryNames';
import { sumBytes } from '../../persistence/backup/freeSpace';
import {
  getOutputDirectory,
  getRestoreDirectory,
  readBackup,
  type Backup,
} from '../../persistence/backup/readBackup';
import { BACKUP_ERRORS } from '../../persistence/backup/backupErrors';
import {
  extractFiles,
  findRestorableFiles,
  moveExtractedFiles,
  removeRestoredFiles,
} from '../../persistence/backup/restoreFiles';
import { enqueueFileTask } from '../../persistence/fileTaskQueue';
import { commitRestore } from '../../persistence/stagedRestore';
import type { ProgressListener } from '../../services/archiver';
import type { PickedFile } from '../../services/mediaPicker';
import { projectsLoaded } from '../projectsSlice';
import { selectProject, selectProjects } from '../selectors';
import { discardPath } from '../temporaryFileThunks';
import type { AppThunk, RootState } from '../types';
import { cleanUpFiles } from './cleanUpThunks';
import { projectsSaved } from './storageSlice';

export interface OpenedBackup extends Backup {
  /** Files that projects on this device lack and that any restore of this backup brings back. */
  recoverableFileCount: number;
  fileBytes: number;
}

const TOO_LARGE_MESSAGE =
  'This backup is too large for the free storage on this phone. Free up some space and try again.';
const COPY_FAILED_MESSAGE = 'Couldn’t copy the backup’s files. Try again.';
const READ_FAILED_MESSAGE =
  'Couldn’t read that file. If it is in cloud storage, download it first.';

function readPickedBackup(
  file: PickedFile,
  archivePath: string,
): AppThunk<Promise<Result<OpenedBackup>>> {
  return async (_dispatch, getState, services) => {
    const { fileSystem } = services;
    await fileSystem.moveFile(file.path, archivePath);
    const backup = await readBackup(services, { path: archivePath, name: file.name });
    if (!backup.ok) return backup;
    const files = await findRestorableFiles(fileSystem, backup.value, selectProjects(getState()));
    const fileBytes = sumBytes([...backup.value.entriesByRelativePath.values()]);
    return createSuccess({ ...backup.value, recoverableFileCount: files.length, fileBytes });
  };
}

/** Resolves to null when the user cancels the picker. An opened backup needs `closeBackup`. */
export function openBackup(
  onProgress: ProgressListener,
): AppThunk<Promise<Result<OpenedBackup | null>>> {
  return async (dispatch, _getState, { fileSystem, mediaPicker, createId }) => {
    // The picker itself refuses a file that does not fit on the disk.
    const picked = await mediaPicker.pickDocument(Infinity, onProgress);
    if (picked.status === 'cancelled') return createSuccess(null);
    if (picked.status === 'storage_full') return createFailure(TOO_LARGE_MESSAGE);
    if (picked.status !== 'picked') return createFailure(READ_FAILED_MESSAGE);

    const archivePath = `${getRestoreDirectory(fileSystem)}/${createId()}.zip`;
    const backup = await dispatch(readPickedBackup(picked.file, archivePath)).catch(() =>
      createFailure(READ_FAILED_MESSAGE),
    );
    await discardPath(fileSystem, getOutputDirectory(archivePath));
    if (!backup.ok) await discardPath(fileSystem, archivePath);
    return backup;
  };
}

/** Removes the picked copy of the archive, after any restore that is still reading it. */
export function closeBackup({ archivePath }: Backup): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { fileSystem }) =>
    enqueueFileTask(fileSystem, () => discardPath(fileSystem, archivePath));
}

function mergeProjects(local: readonly Project[], restored: readonly Project[]): Project[] {
  return [...new Map([...local, ...restored].map((project) => [project.id, project])).values()];
}

/** `confirmedState` is the state that the user saw when choosing what to replace. */
function commitProjects(projects: Project[], confirmedState: RootState): AppThunk<Result<null>> {
  return (dispatch, getState, { storage }) => {
    const changedProject = projects.find(
      ({ id }) => selectProject(getState(), id) !== selectProject(confirmedState, id),
    );
    if (changedProject) {
      return createFailure(`“${changedProject.name}” changed during the restore. Try again.`);
    }
    if (!commitRestore(storage, projects)) return createFailure(STORAGE_FULL_MESSAGE);
    dispatch(projectsSaved(projects.map(({ id }) => id)));
    dispatch(projectsLoaded(mergeProjects(selectProjects(getState()), projects)));
    return createSuccess(null);
  };
}

/**
 * Stores `projects`, which are some of the backup's, in place of any local copies, and brings back
 * the missing files of the other local projects. After a failure nothing has changed.
 */
export function restoreBackup(
  backup: Backup,
  projects: Project[],
  onProgress: ProgressListener,
): AppThunk<Promise<Result<null>>> {
  return async (dispatch, getState, services) => {
    const { fileSystem } = services;
    const confirmedState = getState();
    const mergedProjects = mergeProjects(selectProjects(confirmedState), projects);
    if (!hasUniqueEntryNames(mergedProjects)) return createFailure(BACKUP_ERRORS.damaged);

    async function restoreFilesAndProjects(): Promise<Result<null>> {
      const files = await findRestorableFiles(fileSystem, backup, mergedProjects);
      const extracted = await extractFiles(services, backup, files, onProgress);
      if (!extracted.ok) return extracted;
      // The files go first: until the projects are committed, they are only orphans.
      const committed = await moveExtractedFiles(fileSystem, backup, files).then(
        () => dispatch(commitProjects(projects, confirmedState)),
        () => createFailure(COPY_FAILED_MESSAGE),
      );
      if (!committed.ok) await removeRestoredFiles(fileSystem, files);
      return committed;
    }

    const result = await enqueueFileTask(fileSystem, restoreFilesAndProjects).catch(() =>
      createFailure(COPY_FAILED_MESSAGE),
    );
    await discardPath(fileSystem, getOutputDirectory(backup.archivePath));
    // A replaced project can leave files that its restored version does not refer to.
    if (result.ok) await Promise.allSettled([dispatch(cleanUpFiles())]);
    return result;
  };
}
