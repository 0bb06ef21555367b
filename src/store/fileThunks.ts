import { STORAGE_FULL_MESSAGE } from '../domain/files/diskSpace';
import { getAttachmentPath, getProjectDirectory, splitFileName } from '../domain/files/paths';
import { addFileItem, removeFileItem } from '../domain/files/projectFiles';
import { formatBytes } from '../domain/format/quantities';
import { MAX_FILE_BYTES } from '../domain/limits';
import type { FileItem } from '../domain/model/project';
import { createFailure, createSuccess, type Result } from '../domain/result';
import { enqueueFileTask } from '../persistence/fileTaskQueue';
import type { ProgressListener } from '../services/archiver';
import { getAbsolutePath } from '../services/fileSystem';
import type { PickedFile, PickResult } from '../services/mediaPicker';
import type { Services } from '../services/services';
import { undoProjectChange, updateProject } from './projectThunks';
import { cleanUpFailedWrite, discardPath, shareTemporaryFile } from './temporaryFileThunks';
import type { AppThunk } from './types';

export type FileSource = 'photoCapture' | 'videoCapture' | 'library' | 'document';

export interface FileTarget {
  projectId: string;
  stepId: string | null;
}

type AddFileResult = Result<'added' | 'cancelled' | 'camera_denied'>;

const PICK_ERRORS = {
  too_large: `This file is over the ${formatBytes(MAX_FILE_BYTES)} limit, so it wasn’t added.`,
  storage_full: STORAGE_FULL_MESSAGE,
  camera_unavailable: 'No camera is available. Pick from your library instead.',
  failed: 'Couldn’t add the file. Try again.',
};

async function pickFile(
  { mediaPicker, permissions }: Services,
  source: FileSource,
  onProgress: ProgressListener,
): Promise<PickResult | { status: 'camera_denied' }> {
  if (source === 'library') return mediaPicker.pickFromLibrary();
  if (source === 'document') return mediaPicker.pickDocument(MAX_FILE_BYTES, onProgress);

  // The picker never checks: without the permission, iOS opens a black camera.
  if ((await permissions.requestPermission('camera')) !== 'granted') {
    return { status: 'camera_denied' };
  }
  if (source === 'photoCapture') return mediaPicker.capturePhoto();
  // A refusal only makes the video silent.
  await permissions.requestPermission('microphone');
  return mediaPicker.captureVideo();
}

/** The file is in place before its record is written, so no record ever lacks a file. */
function storePickedFile(
  { projectId, stepId }: FileTarget,
  { path: pickedPath, ...metadata }: PickedFile,
  onProgress: ProgressListener,
): AppThunk<Promise<AddFileResult>> {
  return async (dispatch, _getState, { fileSystem, createId }) => {
    if (metadata.sizeBytes > MAX_FILE_BYTES) return createFailure(PICK_ERRORS.too_large);

    const id = createId();
    const relativePath = getAttachmentPath(projectId, id, metadata.name);
    const path = getAbsolutePath(fileSystem, relativePath);
    try {
      await fileSystem.moveFile(pickedPath, path, onProgress);
    } catch {
      return createFailure(await cleanUpFailedWrite(fileSystem, path, PICK_ERRORS.failed));
    }

    const fields = { ...metadata, id, stepId, relativePath };
    const result = dispatch(
      updateProject(projectId, (project, context) => addFileItem(project, fields, context)),
    );
    if (result.ok) return createSuccess('added');
    // The project was deleted during the move, which can have recreated its directory.
    await discardPath(fileSystem, getAbsolutePath(fileSystem, getProjectDirectory(projectId)));
    return result;
  };
}

export function addFile(
  target: FileTarget,
  source: FileSource,
  onProgress: ProgressListener,
): AppThunk<Promise<AddFileResult>> {
  return async (dispatch, _getState, services) => {
    const picked = await pickFile(services, source, onProgress).catch((): PickResult => ({
      status: 'failed',
    }));
    if (picked.status === 'cancelled' || picked.status === 'camera_denied') {
      return createSuccess(picked.status);
    }
    if (picked.status !== 'picked') return createFailure(PICK_ERRORS[picked.status]);

    const result = await enqueueFileTask(services.fileSystem, () =>
      dispatch(storePickedFile(target, picked.file, onProgress)),
    );
    if (!result.ok) await discardPath(services.fileSystem, picked.file.path);
    return result;
  };
}

/** The record goes first, and returns if the file cannot be removed. */
export function deleteFile(projectId: string, file: FileItem): AppThunk<Promise<Result<void>>> {
  return async (dispatch, _getState, { fileSystem }) => {
    const change = dispatch(
      updateProject(projectId, (project) => removeFileItem(project, file.id)),
    );
    if (!change.ok) return change;
    const path = getAbsolutePath(fileSystem, file.relativePath);
    try {
      await enqueueFileTask(fileSystem, () => fileSystem.removePath(path));
      return createSuccess(undefined);
    } catch {
      dispatch(undoProjectChange(change.value));
      return createFailure('Couldn’t delete the file. Try again.');
    }
  };
}

/** Shares a copy, so that the recipient sees the file's name rather than its id. */
export function shareFile(file: FileItem) {
  return shareTemporaryFile({
    ...splitFileName(file.name),
    mimeType: file.mimeType,
    writeContent: (path, fileSystem) =>
      fileSystem.copyFile(getAbsolutePath(fileSystem, file.relativePath), path),
  });
}

export function openDocument(file: FileItem): AppThunk<Promise<Result<void>>> {
  return async (_dispatch, _getState, { fileSystem, sharing }) => {
    const path = getAbsolutePath(fileSystem, file.relativePath);
    try {
      await sharing.openDocument(path, file.mimeType, file.name);
      return createSuccess(undefined);
    } catch {
      return createFailure('No app on this phone can open this file. You can still share it.');
    }
  };
}
