import Papa from 'papaparse';
import { formatCount, formatNameList } from '../../format/quantities';
import { MAX_STEP_COUNT } from '../../limits';
import { createFailure, createSuccess, type Result } from '../../result';
import { formatStepLimitError, quoteText } from '../draftErrors';
import type { Draft, StepDraft } from '../types';
import { mapColumns, type ColumnIndexes } from './columns';
import type { HeaderLocation } from './findHeader';
import { parseTableRow, type TableRow } from './parseTableRow';

/** An empty cell, or the rule under a Markdown header. */
const BLANK_CELL = /^(?::?-+:?)?$/;
const TOTAL_LABEL = /^(?:(?:grand |sub)?totals?|sum)(?: hours)?:?$/i;

function isTotalRow({ cells }: TableRow): boolean {
  return TOTAL_LABEL.test(cells.find((cell) => cell !== '') ?? '');
}

function isContentRow({ cells }: TableRow, headers: string[]): boolean {
  const isRepeatedHeader = headers.every((header, index) => cells[index] === header);
  return !isRepeatedHeader && !cells.every((cell) => BLANK_CELL.test(cell));
}

/** An unquoted delimiter shifts the later cells. One that ends every row does not. */
function findShiftedRow(rows: TableRow[], columnCount: number): TableRow | undefined {
  const longRows = rows.filter(({ cells }) => cells.length > columnCount);
  const rowWithSurplusText = longRows.find(({ cells }) => cells.slice(columnCount).join('') !== '');
  return rowWithSurplusText ?? (longRows.length < rows.length ? longRows[0] : undefined);
}

function describeUnusedColumns(headers: string[], columnIndexes: ColumnIndexes): string[] {
  const usedIndexes = Object.values(columnIndexes);
  const names = headers.filter((header, index) => header !== '' && !usedIndexes.includes(index));
  if (names.length === 0) return [];
  const subject = names.length === 1 ? 'the column' : 'the columns';
  return [`Left out ${subject} ${formatNameList(names.map(quoteText))}`];
}

function describeLeadingLines(lines: string[]): string[] {
  const lineCount = lines.filter((line) => /[^\s,;|"]/.test(line)).length;
  return lineCount === 0 ? [] : [`Left out ${formatCount(lineCount, 'line')} above the header`];
}

export function parseTable(
  lines: string[],
  { lineIndex, delimiter }: HeaderLocation,
): Result<Draft> {
  const { data, errors } = Papa.parse<string[]>(lines.slice(lineIndex).join('\n'), {
    delimiter,
    newline: '\n',
    transform: (cell) => cell.trim(),
  });
  if (errors[0]) {
    const sourceRow = lineIndex + (errors[0].row ?? 0) + 1;
    return createFailure(
      `Row ${sourceRow} has a quotation mark that does not enclose a whole cell.`,
    );
  }

  const headers = data[0] ?? [];
  const contentRows = data
    .map((cells, index) => ({ cells, sourceRow: lineIndex + index + 1 }))
    .filter((row) => isContentRow(row, headers));
  const totalRow = contentRows.slice(-1).find(isTotalRow);
  const rows = totalRow ? contentRows.slice(0, -1) : contentRows;
  if (rows.length > MAX_STEP_COUNT) return createFailure(formatStepLimitError(rows.length));

  const columns = mapColumns(
    headers,
    rows.map(({ cells }) => cells),
  );
  if (!columns.ok) return columns;

  const shiftedRow = findShiftedRow(rows, headers.length);
  if (shiftedRow) {
    return createFailure(
      `Row ${shiftedRow.sourceRow} has ${shiftedRow.cells.length} cells, but the header has ${headers.length}. Put quotation marks around any cell that contains ${delimiter === '\t' ? 'a tab' : `“${delimiter}”`}.`,
    );
  }

  const steps: StepDraft[] = [];
  for (const row of rows) {
    const step = parseTableRow(row, headers, columns.value);
    if (!step.ok) return step;
    steps.push(step.value);
  }

  const warnings = [
    ...describeLeadingLines(lines.slice(0, lineIndex)),
    ...describeUnusedColumns(headers, columns.value),
    ...(totalRow ? [`Left out the total in row ${totalRow.sourceRow}`] : []),
  ];
  return createSuccess({ steps, warnings });
}
