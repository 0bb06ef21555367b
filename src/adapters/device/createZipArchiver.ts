import {
  BEST_SPEED,
  listContents,
  subscribe,
  unzip,
  zip,
  type ZipProgressEvent,
} from 'react-native-zip-archive';
import type { Archiver } from '../../services/archiver';

async function runWithProgress(
  operation: () => Promise<unknown>,
  listener: (event: ZipProgressEvent) => void,
): Promise<void> {
  const subscription = subscribe(listener);
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

export function createZipArchiver(): Archiver {
  return {
    zipFiles(paths, archivePath, onProgress) {
      // Android reports a progress of 1 after every file of a list, so the events are counted.
      let fileCount = 0;
      return runWithProgress(
        () => zip(paths, archivePath, { compressionLevel: BEST_SPEED }),
        ({ progress }) => {
          if (progress > 0) onProgress(Math.min(++fileCount / paths.length, 1));
        },
      );
    },
    async listEntries(archivePath) {
      const entries = await listContents(archivePath);
      return entries
        .filter((entry) => !entry.isDirectory)
        .map((entry) => ({ path: entry.path, sizeBytes: entry.size }));
    },
    extractEntries(archivePath, entryPaths, outputDirectory, onProgress) {
      return runWithProgress(
        () => unzip(archivePath, outputDirectory, { entries: entryPaths }),
        ({ progress }) => onProgress(progress),
      );
    },
  };
}
