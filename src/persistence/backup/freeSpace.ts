import { formatBytes } from '../../domain/format/quantities';
import type { FileEntry, FileSystem } from '../../services/fileSystem';

export function sumBytes(entries: readonly FileEntry[]): number {
  return entries.reduce((total, entry) => total + entry.sizeBytes, 0);
}

/** A message for the user when fewer than `requiredBytes` are free. */
export async function findSpaceError(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<string | null> {
  const missingBytes = requiredBytes - (await fileSystem.getFreeBytes());
  if (missingBytes <= 0) return null;
  return `There isn’t enough storage on this phone. Free up ${formatBytes(missingBytes)} and try again.`;
}
