import * as nativeFs from '@dr.pogodin/react-native-fs';
import type { FileEntry, FileSystem } from '../../services/fileSystem';
import { convertPathToUri } from './fileUris';
import { trackCopyProgress } from './trackCopyProgress';

async function getFileSize(path: string): Promise<number | null> {
  if (!(await nativeFs.exists(path))) return null;
  const entry = await nativeFs.stat(path);
  return entry.isFile() ? entry.size : null;
}

async function listFiles(directory: string): Promise<FileEntry[]> {
  if (!(await nativeFs.exists(directory))) return [];
  const files: FileEntry[] = [];
  for (const entry of await nativeFs.readDir(directory)) {
    // `entry.path` can resolve symbolic links, and would then not start with `directory`.
    const path = `${directory}/${entry.name}`;
    if (entry.isDirectory()) files.push(...(await listFiles(path)));
    else files.push({ path, sizeBytes: entry.size });
  }
  return files;
}

async function removePath(path: string): Promise<void> {
  if (await nativeFs.exists(path)) await nativeFs.unlink(path);
}

/** iOS refuses to copy or move onto an existing file, and Android 9 does not truncate one. */
async function prepareTarget(path: string): Promise<void> {
  await nativeFs.mkdir(path.slice(0, path.lastIndexOf('/')));
  await removePath(path);
}

export function createDeviceFileSystem(): FileSystem {
  return {
    getDocumentsDirectory: () => nativeFs.DocumentDirectoryPath,
    // It ends in a slash on iOS only.
    getTemporaryDirectory: () => nativeFs.TemporaryDirectoryPath.replace(/\/$/, ''),
    getDisplayUri: convertPathToUri,
    getFileSize,
    getFreeBytes: async () => (await nativeFs.getFSInfo()).freeSpace,
    listFiles,
    readTextFile: (path) => nativeFs.readFile(path, 'utf8'),
    async writeFile(path, content, encoding) {
      await prepareTarget(path);
      await nativeFs.writeFile(path, content, encoding);
    },
    async copyFile(sourcePath, targetPath) {
      await prepareTarget(targetPath);
      await nativeFs.copyFile(sourcePath, targetPath);
    },
    async moveFile(sourcePath, targetPath, onProgress) {
      const { size } = await nativeFs.stat(sourcePath);
      await prepareTarget(targetPath);
      // Android copies when it cannot rename.
      const move = nativeFs.moveFile(sourcePath, targetPath);
      await trackCopyProgress(move, { path: targetPath, sizeBytes: size }, onProgress);
    },
    removePath,
  };
}
