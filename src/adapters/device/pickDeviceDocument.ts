import { copyFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { MIN_FREE_BYTES } from '../../domain/files/diskSpace';
import { getFileKind } from '../../domain/files/fileKind';
import type { ProgressListener } from '../../services/archiver';
import type { FileSystem } from '../../services/fileSystem';
import type { PickResult } from '../../services/mediaPicker';
import { convertUriToPath } from './fileUris';
import { trackCopyProgress } from './trackCopyProgress';

async function chooseDocument(): Promise<DocumentPickerResponse | null> {
  try {
    const [chosenDocument] = await pick({ mode: 'import' });
    return chosenDocument;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

/** Checks the copy at `path` again, since a document provider may not report a size. */
async function validateCopy(
  fileSystem: FileSystem,
  source: DocumentPickerResponse,
  path: string,
  maxBytes: number,
): Promise<PickResult> {
  const sizeBytes = await fileSystem.getFileSize(path);
  if (sizeBytes === null) return { status: 'failed' };
  if (sizeBytes > maxBytes) return { status: 'too_large' };
  const name = source.name ?? 'Document';
  const mimeType = source.type;
  return {
    status: 'picked',
    file: { path, name, kind: getFileKind(mimeType), mimeType, sizeBytes },
  };
}

/** The library's `keepLocalCopy` is not used: it has no progress and leaves a partial file. */
async function copyContentUri(
  fileSystem: FileSystem,
  source: DocumentPickerResponse,
  path: string,
  maxBytes: number,
  onProgress?: ProgressListener,
): Promise<PickResult> {
  const sizeBytes = source.size ?? 0;
  const isDiskFull = async (neededBytes: number) =>
    (await fileSystem.getFreeBytes()) < neededBytes + MIN_FREE_BYTES;

  if (sizeBytes > maxBytes) return { status: 'too_large' };
  if (await isDiskFull(sizeBytes)) return { status: 'storage_full' };
  try {
    await trackCopyProgress(copyFile(source.uri, path), { path, sizeBytes }, onProgress);
  } catch {
    return { status: (await isDiskFull(0)) ? 'storage_full' : 'failed' };
  }
  return validateCopy(fileSystem, source, path, maxBytes);
}

/** iOS returns a temporary copy that the app owns; Android returns a `content://` URI to copy. */
export async function pickDeviceDocument(
  fileSystem: FileSystem,
  maxBytes: number,
  onProgress?: ProgressListener,
): Promise<PickResult> {
  const source = await chooseDocument();
  if (!source) return { status: 'cancelled' };

  const isOwnedCopy = Platform.OS === 'ios';
  const path = isOwnedCopy
    ? convertUriToPath(source.uri)
    : `${fileSystem.getTemporaryDirectory()}/picked-document-${Date.now()}`;
  const result = isOwnedCopy
    ? await validateCopy(fileSystem, source, path, maxBytes)
    : await copyContentUri(fileSystem, source, path, maxBytes, onProgress);

  if (result.status !== 'picked') await fileSystem.removePath(path);
  return result;
}
