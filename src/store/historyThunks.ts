import { formatHistoryCsv } from '../domain/history/historyCsv';
import { getLatestEntries, type RecordGroup } from '../domain/history/historyEntries';
import { shareTemporaryFile } from './temporaryFileThunks';

/** Opens the share sheet with every record of `groups` as a CSV file. */
export function shareHistoryCsv(groups: readonly RecordGroup[], baseName: string) {
  return shareTemporaryFile({
    baseName,
    extension: 'csv',
    mimeType: 'text/csv',
    writeContent: (path, fileSystem) =>
      fileSystem.writeFile(path, formatHistoryCsv(getLatestEntries(groups, Infinity)), 'utf8'),
  });
}
