import { MIN_FREE_BYTES } from '../../domain/files/diskSpace';
import type { FileItem, Project } from '../../domain/model/project';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import type { ProgressListener } from '../../services/archiver';
import { getAbsolutePath, type FileEntry, type FileSystem } from '../../services/fileSystem';
import type { Services } from '../../services/services';
import { listAttachments } from '../attachments';
import { findSpaceError, sumBytes } from './freeSpace';
import { getOutputDirectory, type Backup } from './readBackup';
import { describeMissingFile, BACKUP_ERRORS } from './backupErrors';

interface RestorableFile {
  file: FileItem;
  entry: FileEntry;
}

/** The files of `projects` that the backup holds and the disk lacks. A file's bytes never change. */
export async function findRestorableFiles(
  fileSystem: FileSystem,
  backup: Backup,
  projects: readonly Project[],
): Promise<RestorableFile[]> {
  const existingPaths = new Set((await listAttachments(fileSystem)).map(({ path }) => path));
  return projects
    .flatMap(({ files }) => files)
    .flatMap((file) => {
      const entry = backup.entriesByRelativePath.get(file.relativePath);
      return entry && !existingPaths.has(file.relativePath) ? { file, entry } : [];
    });
}

/** Extracts and verifies every file, without touching the attachments. */
export async function extractFiles(
  { fileSystem, archiver }: Pick<Services, 'fileSystem' | 'archiver'>,
  { archivePath }: Backup,
  files: readonly RestorableFile[],
  onProgress: ProgressListener,
): Promise<Result<null>> {
  if (files.length === 0) return createSuccess(null);
  const entries = files.map(({ entry }) => entry);
  const spaceError = await findSpaceError(fileSystem, sumBytes(entries) + MIN_FREE_BYTES);
  if (spaceError) return createFailure(spaceError);

  const outputDirectory = getOutputDirectory(archivePath);
  const entryPaths = entries.map(({ path }) => path);
  try {
    await archiver.extractEntries(archivePath, entryPaths, outputDirectory, onProgress);
  } catch {
    return createFailure(BACKUP_ERRORS.damaged);
  }
  for (const { file, entry } of files) {
    // The archiver skips a symbolic link without an error.
    const sizeBytes = await fileSystem.getFileSize(`${outputDirectory}/${entry.path}`);
    if (sizeBytes !== entry.sizeBytes) return createFailure(describeMissingFile(file.name));
  }
  return createSuccess(null);
}

export async function removeRestoredFiles(
  fileSystem: FileSystem,
  files: readonly RestorableFile[],
): Promise<void> {
  for (const { file } of files) {
    await fileSystem.removePath(getAbsolutePath(fileSystem, file.relativePath));
  }
}

export async function moveExtractedFiles(
  fileSystem: FileSystem,
  { archivePath }: Backup,
  files: readonly RestorableFile[],
): Promise<void> {
  const outputDirectory = getOutputDirectory(archivePath);
  for (const { file, entry } of files) {
    const targetPath = getAbsolutePath(fileSystem, file.relativePath);
    await fileSystem.moveFile(`${outputDirectory}/${entry.path}`, targetPath);
  }
}
