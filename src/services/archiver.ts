import type { FileEntry } from './fileSystem';

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Reads and writes zip files on disk. Each method rejects when the archive is damaged. */
export interface Archiver {
  /** Stores each file at the root of a new archive under its base name, which must be unique. */
  zipFiles(paths: string[], archivePath: string, onProgress: ProgressListener): Promise<void>;
  /** The path inside the archive and the uncompressed size of every entry but directories. */
  listEntries(archivePath: string): Promise<FileEntry[]>;
  /** `entryPaths` must not be empty. An entry that is a symbolic link is skipped. */
  extractEntries(
    archivePath: string,
    entryPaths: string[],
    outputDirectory: string,
    onProgress: ProgressListener,
  ): Promise<void>;
}
