import { MIN_FREE_BYTES, STORAGE_FULL_MESSAGE } from '../domain/files/diskSpace';
import { createSafeFileName } from '../domain/files/paths';
import { createFailure, createSuccess, type Result } from '../domain/result';
import type { FileSystem } from '../services/fileSystem';
import type { ShareOutcome } from '../services/sharing';
import type { AppThunk } from './types';

export interface TemporaryFile {
  /** May be users' text; it is made safe for a file name. */
  baseName: string;
  extension: string;
  mimeType: string | null;
  /** Creates the file at `path`, whose directory does not exist yet. */
  writeContent: (path: string, fileSystem: FileSystem) => Promise<void>;
}

function getOutgoingDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.getTemporaryDirectory()}/outgoing`;
}

/** Never rejects, since the system eventually purges a temporary file that is left behind. */
export async function discardPath(fileSystem: FileSystem, path: string): Promise<void> {
  await fileSystem.removePath(path).catch(() => undefined);
}

/** Removes what a failed write left at `path`, and returns the cause as text for the user. */
export async function cleanUpFailedWrite(
  fileSystem: FileSystem,
  path: string,
  defaultMessage: string,
): Promise<string> {
  // Error codes differ by platform, so the free space is read while the partial file still exists.
  const freeBytes = await fileSystem.getFreeBytes().catch(() => Infinity);
  await discardPath(fileSystem, path);
  return freeBytes < MIN_FREE_BYTES ? STORAGE_FULL_MESSAGE : defaultMessage;
}

/** Resolves to the path of the file, which exists until `removeTemporaryFiles`. */
export function writeTemporaryFile(file: TemporaryFile): AppThunk<Promise<Result<string>>> {
  return async (_dispatch, _getState, { fileSystem, createId }) => {
    const directory = `${getOutgoingDirectory(fileSystem)}/${createId()}`;
    const path = `${directory}/${createSafeFileName(file.baseName, file.extension)}`;
    try {
      await file.writeContent(path, fileSystem);
      return createSuccess(path);
    } catch {
      const message = 'Couldn’t prepare the file. Try again.';
      return createFailure(await cleanUpFailedWrite(fileSystem, directory, message));
    }
  };
}

/**
 * Writes the file and opens the share sheet. The file outlives the sheet: on Android the receiving
 * app reads it later, and can do so even when the outcome is reported as cancelled.
 */
export function shareTemporaryFile(file: TemporaryFile): AppThunk<Promise<Result<ShareOutcome>>> {
  return async (dispatch, _getState, { fileSystem, sharing }) => {
    const written = await dispatch(writeTemporaryFile(file));
    if (!written.ok) return written;
    try {
      return createSuccess(await sharing.shareFile(written.value, file.mimeType));
    } catch {
      await discardPath(fileSystem, written.value);
      return createFailure('Couldn’t open the share sheet. Try again.');
    }
  };
}

/** Removes every file written by `writeTemporaryFile`. Runs at launch, when sharing has ended. */
export function removeTemporaryFiles(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { fileSystem }) =>
    discardPath(fileSystem, getOutgoingDirectory(fileSystem));
}
