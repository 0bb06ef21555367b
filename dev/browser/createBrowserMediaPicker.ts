import { MAX_FILE_BYTES } from '../../src/domain/limits';
import type { MediaPicker, PickResult } from '../../src/services/mediaPicker';
import type { FakeFileSystem } from '../fakes/createFakeFileSystem';
import { createFakeMediaPicker } from '../fakes/createFakeMediaPicker';

function chooseFile(accept: string): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** The browser's file chooser stands in for the camera, the library and the document picker. */
export function createBrowserMediaPicker(fileSystem: FakeFileSystem): MediaPicker {
  const picker = createFakeMediaPicker(fileSystem);

  async function pickFile(accept: string, maxBytes = MAX_FILE_BYTES): Promise<PickResult> {
    const file = await chooseFile(accept);
    if (!file) return { status: 'cancelled' };
    if (file.size > maxBytes) return { status: 'too_large' };
    const content = new Uint8Array(await file.arrayBuffer());
    picker.queueFile({ name: file.name, mimeType: file.type || null, content });
    return picker.pickDocument(maxBytes);
  }

  return {
    capturePhoto: () => pickFile('image/*'),
    captureVideo: () => pickFile('video/*'),
    pickFromLibrary: () => pickFile('image/*,video/*'),
    pickDocument: (maxBytes) => pickFile('', maxBytes),
  };
}
