import { stat } from '@dr.pogodin/react-native-fs';
import type { ProgressListener } from '../../services/archiver';

const POLL_INTERVAL_MS = 250;

/** Settles as `copy` does. The library reports no progress, so the target's size is polled. */
export async function trackCopyProgress(
  copy: Promise<void>,
  target: { path: string; sizeBytes: number | null },
  onProgress?: ProgressListener,
): Promise<void> {
  const { path, sizeBytes } = target;
  if (!onProgress || !sizeBytes) return copy;

  let isCopying = true;
  const timer = setInterval(async () => {
    const partialFile = await stat(path).catch(() => null);
    if (partialFile && isCopying) onProgress(Math.min(partialFile.size / sizeBytes, 1));
  }, POLL_INTERVAL_MS);
  try {
    await copy;
  } finally {
    isCopying = false;
    clearInterval(timer);
  }
}
