import Papa from 'papaparse';
import { isRecordLate } from '../model/lookups';
import { MINUTE_MS, type Instant } from '../time';
import type { HistoryEntry } from './historyEntries';

// Papa Parse's default pattern does not match a value that contains a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** `2027-01-11 09:00` in the device's time zone, which spreadsheets read as a date. */
function formatLocalTime(instant: Instant): string {
  const offsetMs = new Date(instant).getTimezoneOffset() * MINUTE_MS;
  return new Date(instant - offsetMs).toISOString().slice(0, 16).replace('T', ' ');
}

function roundHours(hours: number): number {
  return Math.round(hours * 100) / 100;
}

const COLUMNS: Record<string, (entry: HistoryEntry) => string | number | null | undefined> = {
  Project: ({ project }) => project.name,
  Step: ({ record }) => record.stepTitle,
  Member: ({ record }) => record.assigneeName,
  Started: ({ record }) => formatLocalTime(record.startedAt),
  Finished: ({ record }) => formatLocalTime(record.finishedAt),
  'Planned hours': ({ record }) => roundHours(record.estHours),
  'Actual hours': ({ record }) => roundHours(record.actualHours),
  'Difference hours': ({ record }) => roundHours(record.actualHours - record.estHours),
  'Waited hours': ({ record }) => roundHours(record.queueHours),
  Late: ({ record }) => (isRecordLate(record) ? 'Yes' : 'No'),
  'Late reason': ({ record }) => record.lateReason,
  'Sent back': ({ record }) => (record.rework ? 'Yes' : 'No'),
  'Send-back reason': ({ record }) => record.rework?.reason,
};

/** The byte-order mark makes Excel decode the file as UTF-8. */
export function formatHistoryCsv(entries: readonly HistoryEntry[]): string {
  const cellGetters = Object.values(COLUMNS);
  const data = entries.map((entry) => cellGetters.map((getCell) => getCell(entry)));
  const table = { fields: Object.keys(COLUMNS), data };
  return Papa.BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: FORMULA_PREFIX });
}
