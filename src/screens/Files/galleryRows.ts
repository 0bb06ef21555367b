import { PROJECT_GROUP_TITLE, type FileGroup } from '../../domain/files/fileGroups';
import type { FileItem } from '../../domain/model/project';

export type GalleryRow =
  | { type: 'header'; key: string; title: string; fileCount: number }
  | { type: 'files'; key: string; files: FileItem[] };

/** Each group becomes a header and then rows of up to `columnCount` files. */
export function createGalleryRows(groups: readonly FileGroup[], columnCount: number): GalleryRow[] {
  const rows: GalleryRow[] = [];
  for (const { step, files } of groups) {
    const key = step?.id ?? 'project';
    const title = step?.title ?? PROJECT_GROUP_TITLE;
    rows.push({ type: 'header', key, title, fileCount: files.length });
    for (let index = 0; index < files.length; index += columnCount) {
      const rowFiles = files.slice(index, index + columnCount);
      rows.push({ type: 'files', key: `${key}:${index}`, files: rowFiles });
    }
  }
  return rows;
}
