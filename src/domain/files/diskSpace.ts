/** Below this, the disk counts as full: the system refuses writes before free space reaches zero. */
export const MIN_FREE_BYTES = 20_000_000;

export const STORAGE_FULL_MESSAGE = 'Your phone is out of storage. Free up space and try again.';
