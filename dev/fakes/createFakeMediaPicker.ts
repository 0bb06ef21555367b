import { getFileKind } from '../../src/domain/files/fileKind';
import type { MediaPicker, PickResult } from '../../src/services/mediaPicker';
import type { FakeFileSystem } from './createFakeFileSystem';

interface QueuedFile {
  name: string;
  mimeType?: string | null;
  /** A string is stored as UTF-8. Defaults to the name. */
  content?: string | Uint8Array;
  /** Simulates a large file without allocating it. */
  sizeBytes?: number;
}

type UnpickedStatus = Exclude<PickResult['status'], 'picked'>;

export interface FakeMediaPicker extends MediaPicker {
  /** The picker methods that were called, in order. */
  launches: (keyof MediaPicker)[];
  /** The next launch picks this file. With nothing queued, a launch is cancelled. */
  queueFile(file: QueuedFile): void;
  queueStatus(status: UnpickedStatus): void;
}

export function createFakeMediaPicker(fileSystem: FakeFileSystem): FakeMediaPicker {
  const queue: (QueuedFile | UnpickedStatus)[] = [];
  const launches: (keyof MediaPicker)[] = [];

  async function launchPicker(method: keyof MediaPicker, maxBytes = Infinity): Promise<PickResult> {
    launches.push(method);
    const entry = queue.shift() ?? 'cancelled';
    if (typeof entry === 'string') return { status: entry };

    const { name, mimeType = null, content = name } = entry;
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    const sizeBytes = entry.sizeBytes ?? bytes.length;
    if (sizeBytes > maxBytes) return { status: 'too_large' };

    const path = `${fileSystem.getTemporaryDirectory()}/picked-${launches.length}`;
    if (sizeBytes > (await fileSystem.getFreeBytes())) return { status: 'storage_full' };
    fileSystem.writeBytes(path, bytes, sizeBytes);
    const kind = getFileKind(mimeType);
    return { status: 'picked', file: { path, name, kind, mimeType, sizeBytes } };
  }

  return {
    capturePhoto: () => launchPicker('capturePhoto'),
    captureVideo: () => launchPicker('captureVideo'),
    pickFromLibrary: () => launchPicker('pickFromLibrary'),
    pickDocument: (maxBytes) => launchPicker('pickDocument', maxBytes),
    launches,
    queueFile: (file) => void queue.push(file),
    queueStatus: (status) => void queue.push(status),
  };
}
