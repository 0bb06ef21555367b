import { parseDuration, parseEstimate } from '../../parseDuration';
import { createFailure, createSuccess, type Result } from '../../result';
import { formatRowLabel, quoteText } from '../draftErrors';
import type { StepDraft } from '../types';
import type { ColumnIndexes, Field } from './columns';
import { removeListMarker } from './listMarker';

export interface TableRow {
  cells: string[];
  sourceRow: number;
}

/** What people and exports write for "no value". */
const PLACEHOLDER = /^(?:[-–—?]*|#?n\/a|none|null|tbd|unassigned)$/i;
const BARE_NUMBER = /^[\d.,]+$/;
const GROUPED_NUMBER = /^[1-9]\d?[.,]\d{3}$/;

/** A bare number takes its unit from the header, as in "Duration (min)". */
function parseHoursCell(
  cell: string,
  header: string,
  kind: StepDraft['kind'] = 'work',
): Result<number> {
  if (!BARE_NUMBER.test(cell)) return parseEstimate(cell, kind);
  if (/\b(?:d|days?|weeks?)\b/i.test(header)) {
    return createFailure(`The column ${quoteText(header)} is not in hours. Convert it to hours.`);
  }
  if (!/\b(?:m|mins?|minutes)\b/i.test(header)) return parseDuration(cell);
  // "1,440" minutes may be a day or a minute and a half, depending on the spreadsheet's locale.
  return GROUPED_NUMBER.test(cell)
    ? createFailure('Write whole minutes without a thousands separator.')
    : parseDuration(`${cell}m`);
}

export function parseTableRow(
  { cells, sourceRow }: TableRow,
  headers: string[],
  columnIndexes: ColumnIndexes,
): Result<StepDraft> {
  function getCell(field: Field, row = cells): string {
    return row[columnIndexes[field] ?? -1] ?? '';
  }

  function getValue(field: Field): string | undefined {
    return PLACEHOLDER.test(getCell(field)) ? undefined : getCell(field);
  }

  const after = getValue('after');
  const step: StepDraft = {
    id: getValue('id'),
    // A table of one column is a plain list under a heading, so it may have bullets.
    title: headers.length === 1 ? removeListMarker(getCell('title')) : getCell('title'),
    kind: /^(?:wait|delay)$/i.test(getCell('kind')) ? 'delay' : undefined,
    assignee: getValue('assignee'),
    after: columnIndexes.after === undefined ? undefined : after === undefined ? [] : [after],
    notes: getValue('notes'),
    sourceRow,
  };

  const estimate = getValue('hours');
  if (estimate === undefined) return createSuccess(step);
  const estHours = parseHoursCell(estimate, getCell('hours', headers), step.kind);
  return estHours.ok
    ? createSuccess({ ...step, estHours: estHours.value })
    : createFailure(
        `${formatRowLabel(step)}: can’t use ${quoteText(estimate)} as the estimate. ${estHours.error}`,
      );
}
