import { unzipSync, zipSync } from 'fflate';
import type { Archiver } from '../../src/services/archiver';
import type { FileEntry } from '../../src/services/fileSystem';
import type { FakeFileSystem } from './createFakeFileSystem';

/** Reads and writes real zip bytes on the fake file system. */
export function createFakeArchiver(fileSystem: FakeFileSystem): Archiver {
  return {
    async zipFiles(paths, archivePath, onProgress) {
      const bytesByName: Record<string, Uint8Array> = {};
      for (const [index, path] of paths.entries()) {
        const name = path.slice(path.lastIndexOf('/') + 1);
        if (name in bytesByName) throw new Error(`Duplicate entry name: ${name}`);
        bytesByName[name] = fileSystem.readBytes(path);
        onProgress((index + 1) / paths.length);
      }
      fileSystem.writeBytes(archivePath, zipSync(bytesByName, { level: 1 }));
    },
    async listEntries(archivePath) {
      const entries: FileEntry[] = [];
      unzipSync(fileSystem.readBytes(archivePath), {
        filter({ name, originalSize }) {
          if (!name.endsWith('/')) entries.push({ path: name, sizeBytes: originalSize });
          return false;
        },
      });
      return entries;
    },
    async extractEntries(archivePath, entryPaths, outputDirectory, onProgress) {
      if (entryPaths.length === 0) throw new Error('entryPaths must not be empty');
      const bytesByPath = unzipSync(fileSystem.readBytes(archivePath), {
        filter: ({ name }) => entryPaths.includes(name),
      });
      for (const [index, [path, bytes]] of Object.entries(bytesByPath).entries()) {
        if (path.split('/').includes('..')) throw new Error(`Entry escapes the directory: ${path}`);
        fileSystem.writeBytes(`${outputDirectory}/${path}`, bytes);
        onProgress((index + 1) / entryPaths.length);
      }
    },
  };
}
