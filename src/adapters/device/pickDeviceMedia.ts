import { readDir } from '@dr.pogodin/react-native-fs';
import type { Asset, ImagePickerResponse } from 'react-native-image-picker';
import { MIN_FREE_BYTES } from '../../domain/files/diskSpace';
import { getFileKind } from '../../domain/files/fileKind';
import { splitFileName } from '../../domain/files/paths';
import type { FileEntry, FileSystem } from '../../services/fileSystem';
import type { PickedFile, PickResult } from '../../services/mediaPicker';
import { convertUriToPath } from './fileUris';

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;

async function listAndroidCopies(fileSystem: FileSystem): Promise<FileEntry[]> {
  const entries = await readDir(fileSystem.getTemporaryDirectory());
  return entries
    .filter(({ name }) => name.startsWith(ANDROID_COPY_PREFIX))
    .map(({ path, size }) => ({ path, sizeBytes: size }));
}

function createPickedFile(asset: Asset, uri: string): PickedFile {
  const path = convertUriToPath(uri);
  const mimeType = asset.type === 'image/jpg' ? 'image/jpeg' : (asset.type ?? null);
  const kind = getFileKind(mimeType);
  const defaultBaseName = kind === 'video' ? 'Video' : 'Photo';
  const baseName =
    asset.fileName && !UUID_PATTERN.test(asset.fileName)
      ? splitFileName(asset.fileName).baseName
      : defaultBaseName;
  // The extension is the copy's, since a HEIC photo is converted and keeps its original name.
  const name = `${baseName}.${splitFileName(path).extension}`;
  return { path, name, kind, mimeType, sizeBytes: asset.fileSize ?? 0 };
}

/** The library ignores write errors, so a truncated file is inferred from its surroundings. */
function validateFile(file: PickedFile, copies: FileEntry[], freeBytes: number): PickResult {
  if (freeBytes < MIN_FREE_BYTES) return { status: 'storage_full' };
  const { extension } = splitFileName(file.path);
  const hasLargerCopy = copies.some(
    ({ path, sizeBytes }) => path.endsWith(`.${extension}`) && sizeBytes > file.sizeBytes,
  );
  return file.sizeBytes === 0 || hasLargerCopy ? { status: 'failed' } : { status: 'picked', file };
}

function getUnpickedResult({ didCancel, errorCode }: ImagePickerResponse): PickResult {
  if (didCancel) return { status: 'cancelled' };
  return { status: errorCode === 'camera_unavailable' ? 'camera_unavailable' : 'failed' };
}

/** Runs the image picker, which on Android makes up to three copies, and keeps one intact copy. */
export async function pickDeviceMedia(
  fileSystem: FileSystem,
  launchPicker: () => Promise<ImagePickerResponse>,
): Promise<PickResult> {
  const earlierPaths = new Set((await listAndroidCopies(fileSystem)).map(({ path }) => path));
  const response = await launchPicker();
  const copies = (await listAndroidCopies(fileSystem)).filter(
    ({ path }) => !earlierPaths.has(path),
  );

  const asset = response.assets?.[0];
  const file = asset?.uri ? createPickedFile(asset, asset.uri) : null;
  const result = file
    ? validateFile(file, copies, await fileSystem.getFreeBytes())
    : getUnpickedResult(response);

  for (const { path } of copies) {
    if (path !== file?.path) await fileSystem.removePath(path);
  }
  if (file && result.status !== 'picked') await fileSystem.removePath(file.path);
  return result;
}
