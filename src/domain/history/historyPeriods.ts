import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';
import type { TimeFormatter } from '../format/timeFormatter';
import type { Instant } from '../time';
import type { HistoryEntry } from './historyEntries';

export interface HistoryPeriod {
  title: string;
  startAt: Instant;
  entries: HistoryEntry[];
}

function createPeriod(instant: Instant, now: Instant, formatter: TimeFormatter): HistoryPeriod {
  const today = startOfDay(now);
  const monday = startOfISOWeek(now);
  const recentPeriod = [
    { title: 'Today', start: today },
    { title: 'Yesterday', start: subDays(today, 1) },
    { title: 'Earlier this week', start: monday },
    { title: 'Last week', start: subDays(monday, 7) },
  ].find(({ start }) => instant >= start.getTime());
  const { title, start } = recentPeriod ?? {
    title: formatter.formatWithOptions(instant, { month: 'long', year: 'numeric' }),
    start: startOfMonth(instant),
  };
  return { title, startAt: start.getTime(), entries: [] };
}

/** Splits `entries`, which are sorted latest first, into recent days, recent weeks and months. */
export function groupEntriesByPeriod(
  entries: readonly HistoryEntry[],
  now: Instant,
  formatter: TimeFormatter,
): HistoryPeriod[] {
  const periods: HistoryPeriod[] = [];
  let period: HistoryPeriod | undefined;
  for (const entry of entries) {
    if (!period || entry.record.finishedAt < period.startAt) {
      period = createPeriod(entry.record.finishedAt, now, formatter);
      periods.push(period);
    }
    period.entries.push(entry);
  }
  return periods;
}
