import { MINUTE_MS } from '../../domain/time';
import type { Clock } from '../../services/system';

export function createSystemClock(): Clock {
  return {
    getNow: () => Date.now(),
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    subscribeToMinutes(listener) {
      // Each timeout is aligned anew: an interval would drift while the app is suspended.
      function scheduleTick() {
        return setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
      }
      function handleTick() {
        timeoutId = scheduleTick();
        listener();
      }
      let timeoutId = scheduleTick();
      return () => clearTimeout(timeoutId);
    },
  };
}
