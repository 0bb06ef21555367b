import Papa from 'papaparse';
import { findField } from './columns';

export const DELIMITERS = ['\t', ';', ',', '|'];
const MAX_SEARCHED_LINE_COUNT = 30;

export interface HeaderLocation {
  lineIndex: number;
  delimiter: string;
}

export function splitCells(line: string, delimiter: string): string[] {
  return Papa.parse<string[]>(line, { delimiter }).data[0] ?? [];
}

/**
 * One known word is weak evidence: "Title" or "Name, address and phone" may be a step. It is a
 * header only at the top of a block whose next line has as many cells.
 */
function isTopOfTable(lines: string[], { lineIndex, delimiter }: HeaderLocation): boolean {
  const [cellCount = 0, nextCellCount = cellCount] = lines
    .slice(lineIndex)
    .filter((line) => line.trim() !== '')
    .slice(0, 2)
    .map((line) => splitCells(line, delimiter).length);
  const previousCells = splitCells(lines[lineIndex - 1] ?? '', delimiter);
  const previousCellCount = previousCells.filter((cell) => cell.trim() !== '').length;
  return nextCellCount === cellCount && previousCellCount < cellCount;
}

/** The line and delimiter that yield the most known column names; null for plain lines. */
export function findHeader(lines: string[]): HeaderLocation | null {
  const searchedLines = lines.slice(0, MAX_SEARCHED_LINE_COUNT);
  let bestLocation: HeaderLocation | null = null;
  let bestFieldCount = 0;

  for (const [lineIndex, line] of searchedLines.entries()) {
    for (const delimiter of DELIMITERS) {
      const location = { lineIndex, delimiter };
      const fields = splitCells(line, delimiter).flatMap((cell) => findField(cell) ?? []);
      if (fields.length <= bestFieldCount) continue;
      if (fields.length > 1 || (fields[0] === 'title' && isTopOfTable(searchedLines, location))) {
        bestLocation = location;
        bestFieldCount = fields.length;
      }
    }
  }
  return bestLocation;
}
