import type { Instant } from '../../src/domain/time';
import type { Clock } from '../../src/services/system';
import { createListenerSet } from './createListenerSet';

export interface FakeClock extends Clock {
  /** Also notifies the minute listeners. */
  setNow(instant: Instant): void;
}

export function createFakeClock(initialNow: Instant): FakeClock {
  const minuteListeners = createListenerSet();
  let now = initialNow;
  return {
    getNow: () => now,
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    subscribeToMinutes: minuteListeners.addListener,
    setNow(instant) {
      now = instant;
      minuteListeners.notifyListeners();
    },
  };
}
