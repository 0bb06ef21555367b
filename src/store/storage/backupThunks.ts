import { lightFormat } from 'date-fns/lightFormat';
import type { Project } from '../../domain/model/project';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import { findSpaceError, sumBytes } from '../../persistence/backup/freeSpace';
import {
  collectBackup,
  collectRawProject,
  writeArchive,
  type ArchiveContents,
} from '../../persistence/backup/writeArchive';
import type { ProgressListener } from '../../services/archiver';
import { selectProjects } from '../selectors';
import { settingsChanged } from '../settingsSlice';
import { removeTemporaryFiles, shareTemporaryFile } from '../temporaryFileThunks';
import type { AppThunk } from '../types';
import type { UnreadableProject } from './storageSlice';

export interface ExportSummary {
  wasShared: boolean;
  missingFileCount: number;
}

export type ExportThunk = AppThunk<Promise<Result<ExportSummary>>>;

/** `onProgress` receives 1 when the archive is complete, just before the share sheet opens. */
function shareArchive(
  baseName: string,
  pendingContents: Promise<ArchiveContents>,
  onProgress: ProgressListener,
): ExportThunk {
  return async (dispatch, _getState, services) => {
    const { fileSystem } = services;
    try {
      const contents = await pendingContents;
      const requiredBytes = sumBytes(contents.attachments);
      // Earlier archives stay for as long as there is room, since another app may be reading one.
      if (await findSpaceError(fileSystem, requiredBytes)) {
        await dispatch(removeTemporaryFiles());
      }
      const spaceError = await findSpaceError(fileSystem, requiredBytes);
      if (spaceError) return createFailure(spaceError);

      const outcome = await dispatch(
        shareTemporaryFile({
          baseName,
          extension: 'zip',
          mimeType: 'application/zip',
          writeContent: (path) => writeArchive(services, contents, path, onProgress),
        }),
      );
      if (!outcome.ok) return outcome;
      const { missingFileCount } = contents;
      return createSuccess({ wasShared: outcome.value === 'shared', missingFileCount });
    } catch {
      return createFailure('Couldn’t read the files on this phone. Try again.');
    }
  };
}

export function backUpProjects(onProgress: ProgressListener): ExportThunk {
  return async (dispatch, getState, { fileSystem, clock }) => {
    const now = clock.getNow();
    const contents = collectBackup(fileSystem, selectProjects(getState()), now);
    const baseName = `Workflow Planner backup ${lightFormat(now, 'yyyy-MM-dd HHmm')}`;
    const result = await dispatch(shareArchive(baseName, contents, onProgress));
    if (result.ok && result.value.wasShared) dispatch(settingsChanged({ lastBackupAt: now }));
    return result;
  };
}

export function exportProject(project: Project, onProgress: ProgressListener): ExportThunk {
  return (dispatch, _getState, { fileSystem, clock }) => {
    const contents = collectBackup(fileSystem, [project], clock.getNow());
    return dispatch(shareArchive(project.name, contents, onProgress));
  };
}

export function exportUnreadableProject(
  { id, name }: UnreadableProject,
  onProgress: ProgressListener,
): ExportThunk {
  return (dispatch, _getState, { fileSystem, storage }) => {
    const contents = collectRawProject(fileSystem, storage, id);
    return dispatch(shareArchive(`${name ?? 'Project'} raw data`, contents, onProgress));
  };
}
