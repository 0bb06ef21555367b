import { getProjectDirectory } from '../../domain/files/paths';
import type { Project } from '../../domain/model/project';

export const MANIFEST_NAME = 'backup.json';

const SAFE_SEGMENT = /^[\w-][\w.-]{0,127}$/;

/** A backup is flat: an attachment's entry is named after the last segment of its path. */
export function getEntryName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function escapesDirectory(entryPath: string): boolean {
  const segments = entryPath.split(/[/\\]/);
  return segments[0] === '' || segments.includes('..');
}

/** Restore writes to these paths and a delete removes them, so each must stay in its directory. */
export function hasSafePaths({ id, files }: Project): boolean {
  return (
    SAFE_SEGMENT.test(id) &&
    files.every(({ relativePath }) => {
      const name = getEntryName(relativePath);
      return SAFE_SEGMENT.test(name) && relativePath === `${getProjectDirectory(id)}/${name}`;
    })
  );
}

/** Whether the files of `projects` can share one backup. Generated ids always can. */
export function hasUniqueEntryNames(projects: readonly Project[]): boolean {
  const names = projects.flatMap(({ files }) =>
    files.map((file) => getEntryName(file.relativePath)),
  );
  return new Set([MANIFEST_NAME, ...names]).size === names.length + 1;
}
