import { ATTACHMENTS_DIRECTORY, getProjectDirectory } from '../domain/files/paths';
import type { Project } from '../domain/model/project';
import { getAbsolutePath, type FileEntry, type FileSystem } from '../services/fileSystem';

/** Every attachment on disk, by its path relative to the documents directory. */
export async function listAttachments(fileSystem: FileSystem): Promise<FileEntry[]> {
  const entries = await fileSystem.listFiles(getAbsolutePath(fileSystem, ATTACHMENTS_DIRECTORY));
  const prefixLength = getAbsolutePath(fileSystem, '').length;
  return entries.map(({ path, sizeBytes }) => ({ path: path.slice(prefixLength), sizeBytes }));
}

export function removeProjectFiles(fileSystem: FileSystem, projectId: string): Promise<void> {
  return fileSystem.removePath(getAbsolutePath(fileSystem, getProjectDirectory(projectId)));
}

/** Removes the attachments that no record of `projects` refers to, except in exempt projects. */
export async function removeOrphanFiles(
  fileSystem: FileSystem,
  projects: readonly Project[],
  exemptProjectIds: readonly string[],
): Promise<void> {
  const entries = await listAttachments(fileSystem);
  const referencedPaths = new Set(
    projects.flatMap((project) => project.files.map((file) => file.relativePath)),
  );
  const exemptPrefixes = exemptProjectIds.map((id) => `${getProjectDirectory(id)}/`);
  for (const { path } of entries) {
    if (referencedPaths.has(path) || exemptPrefixes.some((prefix) => path.startsWith(prefix))) {
      continue;
    }
    await fileSystem.removePath(getAbsolutePath(fileSystem, path));
  }
}
