import type { Instant } from '../domain/time';

export interface Clock {
  getNow(): Instant;
  /** The device's IANA time zone. */
  getTimeZone(): string;
  /** Calls `listener` at the start of each minute. Returns the unsubscriber. */
  subscribeToMinutes(listener: () => void): () => void;
}

export type LifecycleState = 'foreground' | 'background';

export interface AppLifecycle {
  /** Returns the unsubscriber. */
  subscribeToState(listener: (state: LifecycleState) => void): () => void;
}

export interface Haptics {
  playFeedback(kind: 'selection' | 'success'): void;
}
