import { getAttachmentPath } from '../../src/domain/files/paths';
import type { FileItem } from '../../src/domain/model/project';
import { MONDAY_0900 } from './builders';

/** A photo of the default project. The id defaults to the name up to its first dot. */
export function buildFileItem(fields: Partial<FileItem> = {}): FileItem {
  const name = fields.name ?? 'site.jpg';
  const id = fields.id ?? name.split('.')[0];
  return {
    id,
    stepId: null,
    kind: 'photo',
    name,
    mimeType: 'image/jpeg',
    relativePath: getAttachmentPath('project', id, name),
    sizeBytes: 2_400_000,
    createdAt: MONDAY_0900,
    ...fields,
  };
}
