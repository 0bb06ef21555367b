import { createFailure, createSuccess, type Result } from '../domain/result';
import {
  discardPath,
  shareTemporaryFile,
  writeTemporaryFile,
  type TemporaryFile,
} from './temporaryFileThunks';
import type { AppThunk } from './types';

function describePngFile(baseName: string, pngBase64: string): TemporaryFile {
  return {
    baseName,
    extension: 'png',
    mimeType: 'image/png',
    writeContent: (path, fileSystem) => fileSystem.writeFile(path, pngBase64, 'base64'),
  };
}

/** Asks for the permission if need be. No file is left behind. */
export function saveMapImage(baseName: string, pngBase64: string): AppThunk<Promise<Result<null>>> {
  return async (dispatch, _getState, { fileSystem, permissions, sharing }) => {
    const status = await permissions.requestPermission('photoLibrary').catch(() => 'denied');
    if (status !== 'granted') {
      return createFailure('Photos access is off. Share the image instead.');
    }
    const written = await dispatch(writeTemporaryFile(describePngFile(baseName, pngBase64)));
    if (!written.ok) return written;
    try {
      await sharing.saveImageToPhotos(written.value);
      return createSuccess(null);
    } catch {
      return createFailure('Couldn’t save the image to Photos. You can share it.');
    } finally {
      await discardPath(fileSystem, written.value);
    }
  };
}

export function shareMapImage(baseName: string, pngBase64: string) {
  return shareTemporaryFile(describePngFile(baseName, pngBase64));
}
