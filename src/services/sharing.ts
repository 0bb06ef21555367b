export type ShareOutcome = 'shared' | 'cancelled';

/** Hands content to other apps. Each method rejects when the system cannot do so. */
export interface Sharing {
  shareText(text: string): Promise<ShareOutcome>;
  /** `path` must be in the temporary directory, the only one that Android exposes for sharing. */
  shareFile(path: string, mimeType: string | null): Promise<ShareOutcome>;
  openDocument(path: string, mimeType: string | null, title: string): Promise<void>;
  /** Requires the `photoLibrary` permission. */
  saveImageToPhotos(path: string): Promise<void>;
}
