/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Reads and writes zip files on disk. */
export interface Archiver {
  zipDirectory(directory: string, archivePath: string, onProgress: ProgressListener): Promise<void>;
  unzipArchive(archivePath: string, directory: string, onProgress: ProgressListener): Promise<void>;
  getUncompressedSize(archivePath: string): Promise<number>;
}
