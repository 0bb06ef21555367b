import type { Permissions } from '../../src/services/permissions';
import type { ShareOutcome, Sharing } from '../../src/services/sharing';
import type { FakeFileSystem } from './createFakeFileSystem';

/** A file as it was at the moment that it was handed to the system. */
export interface ExportedFile {
  path: string;
  name: string;
  mimeType: string | null;
  bytes: Uint8Array;
}

export interface FakeSharing extends Sharing {
  sharedTexts: string[];
  sharedFiles: ExportedFile[];
  openedDocuments: ExportedFile[];
  savedImages: ExportedFile[];
  /** Applies to the next call of any method. Only a share sheet can be cancelled. */
  setNextOutcome(outcome: 'cancelled' | 'failed'): void;
}

export function createFakeSharing(
  fileSystem: FakeFileSystem,
  permissions: Permissions,
): FakeSharing {
  const sharedTexts: string[] = [];
  const sharedFiles: ExportedFile[] = [];
  const openedDocuments: ExportedFile[] = [];
  const savedImages: ExportedFile[] = [];
  let nextOutcome: ShareOutcome | 'failed' = 'shared';

  function recordItem<Item>(items: Item[], item: Item): ShareOutcome {
    const outcome = nextOutcome;
    nextOutcome = 'shared';
    if (outcome === 'failed') throw new Error('The system rejected the request.');
    if (outcome === 'shared') items.push(item);
    return outcome;
  }

  function readFile(path: string, mimeType: string | null): ExportedFile {
    const name = path.slice(path.lastIndexOf('/') + 1);
    return { path, name, mimeType, bytes: fileSystem.readBytes(path) };
  }

  return {
    shareText: async (text) => recordItem(sharedTexts, text),
    async shareFile(path, mimeType) {
      if (!path.startsWith(`${fileSystem.getTemporaryDirectory()}/`)) {
        throw new Error(`Expected a path in the temporary directory: ${path}`);
      }
      return recordItem(sharedFiles, readFile(path, mimeType));
    },
    async openDocument(path, mimeType) {
      recordItem(openedDocuments, readFile(path, mimeType));
    },
    async saveImageToPhotos(path) {
      const status = await permissions.getStatus('photoLibrary');
      if (status !== 'granted') throw new Error(`The photoLibrary permission is ${status}.`);
      recordItem(savedImages, readFile(path, 'image/png'));
    },
    sharedTexts,
    sharedFiles,
    openedDocuments,
    savedImages,
    setNextOutcome(outcome) {
      nextOutcome = outcome;
    },
  };
}
