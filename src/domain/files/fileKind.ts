import type { FileItem } from '../model/project';

// Other image types, such as SVG and TIFF, open in the system viewer as documents.
const PHOTO_MIME_TYPE = /^image\/(jpe?g|png|gif|webp|heic|heif)$/i;

export function getFileKind(mimeType: string | null): FileItem['kind'] {
  if (mimeType === null) return 'document';
  if (PHOTO_MIME_TYPE.test(mimeType)) return 'photo';
  return mimeType.startsWith('video/') ? 'video' : 'document';
}
