import { MIN_FREE_BYTES } from '../../domain/files/diskSpace';
import { MAX_FILE_BYTES } from '../../domain/limits';
import type { Project } from '../../domain/model/project';
import { createFailure, createSuccess, type Result } from '../../domain/result';
import type { Instant } from '../../domain/time';
import type { FileEntry, FileSystem } from '../../services/fileSystem';
import type { PickedFile } from '../../services/mediaPicker';
import type { Services } from '../../services/services';
import { escapesDirectory, getEntryName, MANIFEST_NAME } from './entryNames';
import { findSpaceError } from './freeSpace';
import { parseManifest, type Manifest } from './manifest';
import { describeMissingFile, describeOversizedPart, BACKUP_ERRORS } from './backupErrors';

/** The manifest is parsed in memory. 500 projects of 30 steps take about 10 MB. */
const MAX_MANIFEST_BYTES = 100_000_000;

/** A validated backup whose attachments are still in the archive. */
export interface Backup {
  archivePath: string;
  createdAt: Instant;
  projects: readonly Project[];
  entriesByRelativePath: ReadonlyMap<string, FileEntry>;
}

/** Holds the picked archive and what is extracted from it. Launch removes what is left there. */
export function getRestoreDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.getTemporaryDirectory()}/restore`;
}

export function getOutputDirectory(archivePath: string): string {
  return `${archivePath}.extracted`;
}

function matchEntries(
  { projects, fileNames }: Manifest,
  entries: readonly FileEntry[],
  directoryPrefix: string,
): Result<Map<string, FileEntry>> {
  const includedNames = new Set(fileNames);
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  const entriesByRelativePath = new Map<string, FileEntry>();
  for (const file of projects.flatMap(({ files }) => files)) {
    const entryName = getEntryName(file.relativePath);
    if (!includedNames.has(entryName)) continue;
    const entry = entriesByPath.get(directoryPrefix + entryName);
    if (!entry) return createFailure(describeMissingFile(file.name));
    if (entry.sizeBytes > MAX_FILE_BYTES) {
      return createFailure(describeOversizedPart(`“${file.name}”`, MAX_FILE_BYTES));
    }
    entriesByRelativePath.set(file.relativePath, entry);
  }
  return createSuccess(entriesByRelativePath);
}

async function readManifest(
  { fileSystem, archiver }: Pick<Services, 'fileSystem' | 'archiver'>,
  archivePath: string,
  entry: FileEntry,
): Promise<Result<Manifest>> {
  if (entry.sizeBytes > MAX_MANIFEST_BYTES) {
    return createFailure(describeOversizedPart('its project data', MAX_MANIFEST_BYTES));
  }
  try {
    const spaceError = await findSpaceError(fileSystem, entry.sizeBytes + MIN_FREE_BYTES);
    if (spaceError) return createFailure(spaceError);
    const outputDirectory = getOutputDirectory(archivePath);
    await archiver.extractEntries(archivePath, [entry.path], outputDirectory, () => undefined);
    return parseManifest(await fileSystem.readTextFile(`${outputDirectory}/${entry.path}`));
  } catch {
    return createFailure(BACKUP_ERRORS.damaged);
  }
}

/** Validates the archive, extracting only its manifest. */
export async function readBackup(
  services: Pick<Services, 'fileSystem' | 'archiver'>,
  { path: archivePath, name }: Pick<PickedFile, 'path' | 'name'>,
): Promise<Result<Backup>> {
  const entries = await services.archiver.listEntries(archivePath).catch(() => null);
  if (!entries)
    return createFailure(/\.zip$/i.test(name) ? BACKUP_ERRORS.truncated : BACKUP_ERRORS.foreign);
  if (entries.some(({ path }) => escapesDirectory(path)))
    return createFailure(BACKUP_ERRORS.unsafePath);

  // A backup that was unpacked and zipped again has its entries inside a directory.
  const manifestEntry = entries.find(({ path }) => getEntryName(path) === MANIFEST_NAME);
  if (!manifestEntry) return createFailure(BACKUP_ERRORS.foreign);
  const directoryPrefix = manifestEntry.path.slice(0, -MANIFEST_NAME.length);

  const manifest = await readManifest(services, archivePath, manifestEntry);
  if (!manifest.ok) return manifest;
  const matched = matchEntries(manifest.value, entries, directoryPrefix);
  if (!matched.ok) return matched;

  const { createdAt, projects } = manifest.value;
  return createSuccess({ archivePath, createdAt, projects, entriesByRelativePath: matched.value });
}
