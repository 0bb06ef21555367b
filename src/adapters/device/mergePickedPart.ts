import { set } from 'date-fns/set';
import type { Instant } from '../../domain/time';
import type { DateTimeInputProps } from '../../services/deviceComponents';

/** Takes the local date or the local time from `picked`, and the other part from `value`. */
export function mergePickedPart(
  mode: DateTimeInputProps['mode'],
  value: Instant,
  picked: Date,
): Instant {
  const [date, time] = mode === 'date' ? [picked, new Date(value)] : [new Date(value), picked];
  return set(date, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  }).getTime();
}
