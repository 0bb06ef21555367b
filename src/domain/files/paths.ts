import { collapseWhitespace } from '../text';

/** Relative to the documents directory, as is every path in this module. */
export const ATTACHMENTS_DIRECTORY = 'attachments';

/** At up to 4 UTF-8 bytes each, this leaves room for an extension within a 255-byte file name. */
const MAX_BASE_NAME_CODE_POINTS = 60;

// Reserved on some file system, or significant in a URI. Bidirectional overrides disguise extensions.
const UNSAFE_CHARACTERS = /[/\\:*?"<>|%#\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

export function getProjectDirectory(projectId: string): string {
  return `${ATTACHMENTS_DIRECTORY}/${projectId}`;
}

/** `extension` has no dot, and is empty unless the name ends in up to 10 letters or digits. */
export function splitFileName(fileName: string): { baseName: string; extension: string } {
  const [, baseName = fileName, extension = ''] = /^(.+)\.([a-z0-9]{1,10})$/is.exec(fileName) ?? [];
  return { baseName, extension };
}

export function joinFileName(baseName: string, extension: string): string {
  return extension === '' ? baseName : `${baseName}.${extension}`;
}

/** Of the user's `fileName`, only the extension reaches the path. */
export function getAttachmentPath(projectId: string, fileId: string, fileName: string): string {
  const extension = splitFileName(fileName).extension.toLowerCase();
  return `${getProjectDirectory(projectId)}/${joinFileName(fileId, extension)}`;
}

/** A single, visible path segment that resembles `text`. `extension` has no dot. */
export function createSafeFileName(text: string, extension: string): string {
  const cleanText = collapseWhitespace(text.normalize('NFC').replace(UNSAFE_CHARACTERS, ' '));
  const baseName = Array.from(cleanText.replace(/^[. ]+/, ''))
    .slice(0, MAX_BASE_NAME_CODE_POINTS)
    .join('')
    .replace(/[. ]+$/, '');
  return joinFileName(baseName || 'Untitled', extension);
}
