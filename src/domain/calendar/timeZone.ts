import { DAY_MS, MINUTE_MS, type Instant } from '../time';

/** A local date and time, encoded as the instant at which UTC shows the same date and time. */
type WallTime = number;

/** Every zone changes its offset on a quarter hour of UTC, and at most once in two weeks. */
const TRANSITION_GRANULARITY_MS = 15 * MINUTE_MS;
const SAMPLE_INTERVAL_MS = 14 * DAY_MS;

function createOffsetReader(timeZone: string) {
  // Numeric fields only: Hermes implements `timeZoneName` and `formatToParts` differently per platform.
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  });
  const offsetsByInstant = new Map<Instant, number>();

  return function readOffset(instant: Instant): number {
    const cachedOffset = offsetsByInstant.get(instant);
    if (cachedOffset !== undefined) return cachedOffset;
    const fields = format.format(instant).split(/\D+/).map(Number);
    const [month = NaN, day, year = NaN, hour = NaN, minute] = fields;
    // Hermes on Android asks ICU for the 1 to 24 hour cycle, whatever `hourCycle` says.
    const offset = Date.UTC(year, month - 1, day, hour % 24, minute) - instant;
    offsetsByInstant.set(instant, offset);
    return offset;
  };
}

const offsetReadersByZone = new Map<string, (instant: Instant) => number>();

function roundDown(instant: Instant, unitMs: number): Instant {
  return Math.floor(instant / unitMs) * unitMs;
}

/** In milliseconds. Intl is slow on Hermes, so it is read per instant only near a transition. */
function getUtcOffset(timeZone: string, instant: Instant): number {
  let readOffset = offsetReadersByZone.get(timeZone);
  if (!readOffset) {
    readOffset = createOffsetReader(timeZone);
    offsetReadersByZone.set(timeZone, readOffset);
  }
  const sampleStart = roundDown(instant, SAMPLE_INTERVAL_MS);
  const offset = readOffset(sampleStart);
  if (offset === readOffset(sampleStart + SAMPLE_INTERVAL_MS)) return offset;
  return readOffset(roundDown(instant, TRANSITION_GRANULARITY_MS));
}

export function convertToWallTime(timeZone: string, instant: Instant): WallTime {
  return instant + getUtcOffset(timeZone, instant);
}

/** A repeated `wallTime` gives its first occurrence; a skipped one moves forward by the gap. */
export function convertToInstant(timeZone: string, wallTime: WallTime): Instant {
  const byEarlierOffset = wallTime - getUtcOffset(timeZone, wallTime - DAY_MS);
  if (convertToWallTime(timeZone, byEarlierOffset) === wallTime) return byEarlierOffset;
  const byLaterOffset = wallTime - getUtcOffset(timeZone, wallTime + DAY_MS);
  return convertToWallTime(timeZone, byLaterOffset) === wallTime ? byLaterOffset : byEarlierOffset;
}

export function isKnownTimeZone(timeZone: string): boolean {
  try {
    getUtcOffset(timeZone, 0);
    return true;
  } catch {
    // Intl throws a RangeError for an unknown `timeZone`.
    return false;
  }
}
