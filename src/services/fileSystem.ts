import type { ProgressListener } from './archiver';

export interface FileEntry {
  path: string;
  sizeBytes: number;
}

/**
 * Paths are absolute and have no URI scheme. A write, copy or move creates the missing parent
 * directories and replaces an existing file; one that rejects can leave a partial target.
 */
export interface FileSystem {
  /** Changes across app updates on iOS, so it is never stored. */
  getDocumentsDirectory(): string;
  getTemporaryDirectory(): string;
  /** A URI that `Image` and the video player can load. */
  getDisplayUri(path: string): string;
  /** Null when no file exists at `path`. */
  getFileSize(path: string): Promise<number | null>;
  getFreeBytes(): Promise<number>;
  /** Every file below `directory`, at any depth; empty when the directory does not exist. */
  listFiles(directory: string): Promise<FileEntry[]>;
  /** Decodes UTF-8. Invalid bytes become U+FFFD, and a byte order mark is kept. */
  readTextFile(path: string): Promise<string>;
  writeFile(path: string, content: string, encoding: 'utf8' | 'base64'): Promise<void>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string, onProgress?: ProgressListener): Promise<void>;
  /** Removes a file or a whole directory. A missing path is not an error. */
  removePath(path: string): Promise<void>;
}

/** Resolves a stored path against the current documents directory. */
export function getAbsolutePath(fileSystem: FileSystem, relativePath: string): string {
  return `${fileSystem.getDocumentsDirectory()}/${relativePath}`;
}
