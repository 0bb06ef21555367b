import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfYear } from 'date-fns/startOfYear';
import type { TimeFormatter } from '../../../domain/format/timeFormatter';
import { DAY_MS, MINUTE_MS, type Instant } from '../../../domain/time';
import { getAxisX, type TimeAxis } from './timeAxis';

export interface Tick {
  x: number;
  label: string;
}

interface TickInterval {
  approximateMs: number;
  /** The least distance between two ticks, in points, that keeps their labels apart. */
  minSpacing: number;
  /** The tick at `index`, counted from a local day, week or year boundary at or before `from`. */
  getTickDate: (from: Instant, index: number) => Date;
  formatLabel: (date: Date, formatter: TimeFormatter) => string;
}

const MONTH_MS = 30 * DAY_MS;
const MAX_YEAR_TICK_COUNT = 4;

function createMinuteInterval(minuteCount: number): TickInterval {
  return {
    approximateMs: minuteCount * MINUTE_MS,
    minSpacing: 58,
    // Setting local minutes keeps the ticks on round times across a daylight-saving change.
    getTickDate: (from, index) => new Date(startOfDay(from).setMinutes(index * minuteCount)),
    formatLabel: (date, formatter) =>
      date.getHours() === 0 && date.getMinutes() === 0
        ? formatter.formatWithOptions(date.getTime(), { weekday: 'short' })
        : formatter.formatTime(date.getTime()),
  };
}

function createDayInterval(dayCount: number): TickInterval {
  const options: Intl.DateTimeFormatOptions =
    dayCount < 7 ? { weekday: 'short', day: 'numeric' } : { day: 'numeric', month: 'short' };
  return {
    approximateMs: dayCount * DAY_MS,
    minSpacing: 50,
    getTickDate: (from, index) => addDays(startOfISOWeek(from), index * dayCount),
    formatLabel: (date, formatter) => formatter.formatWithOptions(date.getTime(), options),
  };
}

function createMonthInterval(monthCount: number): TickInterval {
  return {
    approximateMs: monthCount * MONTH_MS,
    minSpacing: 38,
    getTickDate: (from, index) => addMonths(startOfYear(from), index * monthCount),
    formatLabel: (date, formatter) =>
      formatter.formatWithOptions(
        date.getTime(),
        date.getMonth() === 0 ? { year: 'numeric' } : { month: 'short' },
      ),
  };
}

const TICK_INTERVALS = [
  ...[15, 30, 60, 120, 180, 240, 360, 720].map(createMinuteInterval),
  ...[1, 2, 3, 7, 14].map(createDayInterval),
  ...[1, 2, 3, 6].map(createMonthInterval),
];

/** As many ticks as fit `axis`, on round times of the device's zone. */
export function createTicks(axis: TimeAxis, formatter: TimeFormatter): Tick[] {
  const spanMs = axis.end - axis.start;
  const interval =
    TICK_INTERVALS.find(
      ({ approximateMs, minSpacing }) => (approximateMs / spanMs) * axis.width >= minSpacing,
    ) ?? createMonthInterval(12 * Math.ceil(spanMs / (12 * MONTH_MS) / MAX_YEAR_TICK_COUNT));

  const ticks: Tick[] = [];
  let date = interval.getTickDate(axis.start, 0);
  for (let index = 1; date.getTime() <= axis.end; index++) {
    const x = getAxisX(axis, date.getTime());
    if (x >= 0 && ticks.every((tick) => tick.x < x)) {
      ticks.push({ x, label: interval.formatLabel(date, formatter) });
    }
    date = interval.getTickDate(axis.start, index);
  }
  return ticks;
}
