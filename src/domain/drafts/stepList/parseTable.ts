import Papa from 'papaparse';
import { formatCount, formatNameList } from '../../format/quantities';
import { MAX_STEP_COUNT } from '../../limits';
import { createFailure, createSuccess, type Result } from '../../result';
import { formatStepLimitError, quoteText } from '../draftErrors';
import type { Draft, StepDraft } from '../types';
import { mapColumns, type ColumnIndexes } from './columns';
import type { HeaderLocation } from './findHeader';
import { parseTableRow, type TableRow } from './parseTableRow';

/** Matches the joined cells of an empty row, or of the rule under a Markdown header. */
const BLANK_ROW = /^[-:\s]*$/;
const TOTAL_LABEL = /^(?:(?:grand |sub)?totals?|sum)(?: hours)?:?$/i;

/** People type `Edit, "A, B"`, but Papa Parse sees a quoted cell only directly after a delimiter. */
function removeSpacesBeforeQuotes(text: string): string {
  return text.replace(/"[^"]*"|([,;]) +(?=")/g, (match, delimiter?: string) => delimiter ?? match);
}

function isTotalRow({ cells }: TableRow): boolean {
  return TOTAL_LABEL.test(cells.find((cell) => cell !== '') ?? '');
}

function getContentRows(records: string[][], headers: string[], headerRow: number): TableRow[] {
  const rows: TableRow[] = [];
  records.forEach((record, index) => {
    if (BLANK_ROW.test(record.join(''))) return;
    const cells = record.map((cell) => cell.trim());
    const isHeader = headers.every((header, cellIndex) => cells[cellIndex] === header);
    if (!isHeader) rows.push({ cells, sourceRow: headerRow + index });
  });
  return rows;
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
  const text = removeSpacesBeforeQuotes(lines.slice(lineIndex).join('\n'));
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
  });
  if (errors[0]) {
    const sourceRow = lineIndex + (errors[0].row ?? 0) + 1;
    return createFailure(
      `Row ${sourceRow} has a quotation mark that does not enclose a whole cell.`,
    );
  }

  const headers = data[0]?.map((cell) => cell.trim()) ?? [];
  const contentRows = getContentRows(data, headers, lineIndex + 1);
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
      `Row ${shiftedRow.sourceRow} has ${shiftedRow.cells.length} cells, but the header has ${headers.length}. Put straight quotation marks (") around any cell that contains ${delimiter === '\t' ? 'a tab' : `“${delimiter}”`}.`,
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
