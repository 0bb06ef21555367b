import type { Permissions } from '../../src/services/permissions';
import type { ShareOutcome, Sharing } from '../../src/services/sharing';
import type { FakeFileSystem } from '../fakes/createFakeFileSystem';
import { createFakeSharing } from '../fakes/createFakeSharing';

function showSharedText(text: string): Promise<ShareOutcome> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Shared text';
  dialog.style.cssText = 'width:280px;border:0;border-radius:18px;font:15px/1.4 sans-serif';
  const paragraph = Object.assign(document.createElement('p'), { textContent: text });
  paragraph.style.cssText = 'margin-top:0;white-space:pre-wrap;overflow-wrap:anywhere';
  const closeButton = Object.assign(document.createElement('button'), { textContent: 'Close' });
  closeButton.onclick = () => dialog.close();
  dialog.append(paragraph, closeButton);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve('shared');
    };
  });
}

/** A file downloads, and text appears in a dialog. */
export function createBrowserSharing(
  fileSystem: FakeFileSystem,
  permissions: Permissions,
): Sharing {
  // The fake rejects whatever a phone would reject.
  const fakeSharing = createFakeSharing(fileSystem, permissions);

  function downloadFile(path: string, name = path.slice(path.lastIndexOf('/') + 1)): void {
    const href = fileSystem.getDisplayUri(path);
    Object.assign(document.createElement('a'), { href, download: name }).click();
  }

  return {
    shareText: showSharedText,
    async shareFile(path, mimeType) {
      const outcome = await fakeSharing.shareFile(path, mimeType);
      downloadFile(path);
      return outcome;
    },
    async openDocument(path, mimeType, title) {
      await fakeSharing.openDocument(path, mimeType, title);
      downloadFile(path, title);
    },
    async saveImageToPhotos(path) {
      await fakeSharing.saveImageToPhotos(path);
      downloadFile(path);
    },
  };
}
