import { getProjectDirectory } from '../../domain/files/paths';
import type { Project } from '../../domain/model/project';
import type { Instant } from '../../domain/time';
import type { ProgressListener } from '../../services/archiver';
import { getAbsolutePath, type FileEntry, type FileSystem } from '../../services/fileSystem';
import type { ReplicatedStorage } from '../../services/keyValueStore';
import type { Services } from '../../services/services';
import { listAttachments } from '../attachments';
import { getProjectKey } from '../keys';
import { getEntryName, MANIFEST_NAME } from './entryNames';
import { serializeManifest } from './manifest';

export interface ArchiveContents {
  textsByName: Record<string, string>;
  /** Relative to the documents directory. */
  attachments: FileEntry[];
  /** Records whose file is not on this device. */
  missingFileCount: number;
}

export async function collectBackup(
  fileSystem: FileSystem,
  projects: readonly Project[],
  createdAt: Instant,
): Promise<ArchiveContents> {
  const paths = new Set(projects.flatMap(({ files }) => files.map((file) => file.relativePath)));
  const attachments = (await listAttachments(fileSystem)).filter(({ path }) => paths.has(path));
  const fileNames = attachments.map(({ path }) => getEntryName(path));
  return {
    textsByName: { [MANIFEST_NAME]: serializeManifest({ createdAt, fileNames, projects }) },
    attachments,
    missingFileCount: paths.size - attachments.length,
  };
}

/** Both stored copies of an unreadable project exactly as they are, and its whole directory. */
export async function collectRawProject(
  fileSystem: FileSystem,
  storage: ReplicatedStorage,
  projectId: string,
): Promise<ArchiveContents> {
  const key = getProjectKey(projectId);
  const prefix = `${getProjectDirectory(projectId)}/`;
  return {
    textsByName: {
      'primary.txt': storage.primary.getString(key) ?? '',
      'replica.txt': storage.replica.getString(key) ?? '',
    },
    attachments: (await listAttachments(fileSystem)).filter(({ path }) => path.startsWith(prefix)),
    missingFileCount: 0,
  };
}

/** Streams the attachments from where they are, so the archive is the only extra disk space. */
export async function writeArchive(
  { fileSystem, archiver }: Pick<Services, 'fileSystem' | 'archiver'>,
  { textsByName, attachments }: ArchiveContents,
  archivePath: string,
  onProgress: ProgressListener,
): Promise<void> {
  const textDirectory = `${archivePath}.parts`;
  for (const [name, text] of Object.entries(textsByName)) {
    await fileSystem.writeFile(`${textDirectory}/${name}`, text, 'utf8');
  }
  const paths = [
    ...Object.keys(textsByName).map((name) => `${textDirectory}/${name}`),
    ...attachments.map(({ path }) => getAbsolutePath(fileSystem, path)),
  ];
  await archiver.zipFiles(paths, archivePath, onProgress);
  await fileSystem.removePath(textDirectory);

  // Otherwise an incomplete archive would first be noticed when it is the only copy left.
  const entryCount = (await archiver.listEntries(archivePath)).length;
  if (entryCount !== paths.length) {
    throw new Error(`Expected ${paths.length} entries in ${archivePath}, found ${entryCount}`);
  }
}
