import { formatCount } from '../../format/quantities';
import { MAX_STEP_COUNT } from '../../limits';
import { parseDuration } from '../../parseDuration';
import { createFailure, createSuccess, type Result } from '../../result';
import { formatStepLimitError } from '../draftErrors';
import type { Draft } from '../types';
import { DELIMITERS, splitCells } from './findHeader';
import { hasListMarker, removeListMarker } from './listMarker';

const BLANK_OR_RULE = /^[-=_*\s]*$/;

function isHeading(line: string): boolean {
  return /^#{1,6} /.test(line) || (line.endsWith(':') && !hasListMarker(line));
}

/** Prose has a space after its commas, and no bare duration between them. */
function isTableRow(line: string, delimiter: string): boolean {
  if (!line.includes(delimiter) || hasListMarker(line)) return false;
  const [, ...laterCells] = splitCells(line, delimiter);
  return laterCells.some((cell) => !cell.startsWith(' ') || parseDuration(cell).ok);
}

function isHeaderlessTable(lines: string[]): boolean {
  return DELIMITERS.some((delimiter) => {
    const rowCount = lines.filter((line) => isTableRow(line, delimiter)).length;
    return rowCount > 1 && rowCount > lines.length / 2;
  });
}

/** One step a line. The steps form a chain, since none has `after`. */
export function parsePlainLines(lines: string[]): Result<Draft> {
  const contentRows = lines.flatMap((line, index) =>
    line === '' || BLANK_OR_RULE.test(removeListMarker(line))
      ? []
      : { line: line.trim(), sourceRow: index + 1 },
  );
  const rows = contentRows.filter(({ line }) => !isHeading(line));
  if (rows.length > MAX_STEP_COUNT) return createFailure(formatStepLimitError(rows.length));

  if (isHeaderlessTable(rows.map(({ line }) => line))) {
    return createFailure(
      'This looks like a table, but no row names its columns. Add a header such as “title, assignee, hours, after”. If each line is just a title, start it with a dash.',
    );
  }

  const headingCount = contentRows.length - rows.length;
  return createSuccess({
    steps: rows.map(({ line, sourceRow }) => ({ title: removeListMarker(line), sourceRow })),
    warnings: headingCount === 0 ? [] : [`Left out ${formatCount(headingCount, 'heading')}`],
  });
}
