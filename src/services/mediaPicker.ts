import type { FileItem } from '../domain/model/project';
import type { ProgressListener } from './archiver';

/** A temporary copy, which the caller moves or removes. */
export interface PickedFile {
  path: string;
  name: string;
  kind: FileItem['kind'];
  mimeType: string | null;
  sizeBytes: number;
}

export type PickResult =
  | { status: 'picked'; file: PickedFile }
  | { status: 'cancelled' }
  | { status: 'too_large' }
  | { status: 'storage_full' }
  | { status: 'camera_unavailable' }
  | { status: 'failed' };

export interface MediaPicker {
  capturePhoto(): Promise<PickResult>;
  captureVideo(): Promise<PickResult>;
  pickFromLibrary(): Promise<PickResult>;
  /** A document over `maxBytes` is refused before the app copies it. */
  pickDocument(maxBytes: number, onProgress?: ProgressListener): Promise<PickResult>;
}
