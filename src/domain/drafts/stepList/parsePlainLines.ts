import { MAX_STEP_COUNT } from '../../limits';
import { parseDuration } from '../../parseDuration';
import { createFailure, createSuccess, type Result } from '../../result';
import { formatStepLimitError } from '../draftErrors';
import type { Draft } from '../types';
import { DELIMITERS, splitCells } from './findHeader';

const BULLET = String.raw`[•◦▪▫‣⁃●○■□·☐☑☒✓✔]\s*|[-*+–—](?:\s+|$)|-(?=[a-z])`;
const NUMBERING = String.raw`(?:\(?\d{1,3}(?:\.\d{1,3})*[.):]|\(?[a-z]\))(?:\s+|$)|\d{1,3}[.)](?!\d)`;
const STEP_PREFIX = String.raw`step \d{1,3} ?[.):–—-]\s*`;
const CHECKBOX = String.raw`\[[ x]?\]\s*`;
const LIST_MARKER = new RegExp(`^(?:${BULLET}|${NUMBERING}|${STEP_PREFIX})?(?:${CHECKBOX})?`, 'i');

/** A horizontal rule or a code fence. */
const DECORATION_LINE = /^(?:[-=_*`\s]*|```\w+)$/;

/** Prose has a space after its commas, and no bare duration between them. */
function isTableRow(line: string, delimiter: string): boolean {
  if (!line.includes(delimiter)) return false;
  const [, ...laterCells] = splitCells(line, delimiter);
  return laterCells.some((cell) => !cell.startsWith(' ') || parseDuration(cell).ok);
}

function isHeaderlessTable(lines: string[]): boolean {
  const unmarkedLines = lines.filter((line) => line.replace(LIST_MARKER, '') === line);
  return DELIMITERS.some((delimiter) => {
    const rowCount = unmarkedLines.filter((line) => isTableRow(line, delimiter)).length;
    return rowCount > 1 && rowCount > lines.length / 2;
  });
}

/** One step a line, without its bullet or number. The steps form a chain, since none has `after`. */
export function parsePlainLines(lines: string[]): Result<Draft> {
  const steps = lines
    .map((line, index) => ({ title: line.trim().replace(LIST_MARKER, ''), sourceRow: index + 1 }))
    .filter(({ title }) => !DECORATION_LINE.test(title));
  if (steps.length > MAX_STEP_COUNT) return createFailure(formatStepLimitError(steps.length));

  if (isHeaderlessTable(steps.map(({ sourceRow }) => lines[sourceRow - 1]?.trim() ?? ''))) {
    return createFailure(
      'This looks like a table, but no row names its columns. Add a header such as “title, assignee, hours, after”. If each line is just a title, start it with a dash.',
    );
  }
  return createSuccess({ steps });
}
