import Papa from 'papaparse';
import { findField } from './columns';
import { hasListMarker } from './listMarker';

export const DELIMITERS = ['\t', ';', ',', '|'];
const MAX_SEARCHED_LINE_COUNT = 30;
const MAX_SEARCHED_LINE_LENGTH = 5000;

export interface HeaderLocation {
  lineIndex: number;
  delimiter: string;
}

/** The leading cells of one line: enough to classify it, at a bounded cost. */
export function splitCells(line: string, delimiter: string): string[] {
  return Papa.parse<string[]>(line.slice(0, MAX_SEARCHED_LINE_LENGTH), { delimiter }).data[0] ?? [];
}

function countFilledCells(line: string, delimiter: string): number {
  return splitCells(line, delimiter).filter((cell) => cell.trim() !== '').length;
}

/** Whether the line has fewer cells above it and as many below it. */
function isTopOfTable(lines: string[], { lineIndex, delimiter }: HeaderLocation): boolean {
  const [line = '', ...linesBelow] = lines.slice(lineIndex);
  const isFirstLine = lines.slice(0, lineIndex).join('').trim() === '';
  const nextLine = isFirstLine ? linesBelow.find((text) => text.trim() !== '') : linesBelow[0];
  const cellCount = splitCells(line, delimiter).length;
  return (
    countFilledCells(lines[lineIndex - 1] ?? '', delimiter) < cellCount &&
    splitCells(nextLine ?? line, delimiter).length === cellCount
  );
}

/** The line and delimiter that yield the most known column names; null for plain lines. */
export function findHeader(lines: string[]): HeaderLocation | null {
  const searchedLines = lines.slice(0, MAX_SEARCHED_LINE_COUNT);
  let bestLocation: HeaderLocation | null = null;
  let bestFieldCount = 0;

  for (const [lineIndex, line] of searchedLines.entries()) {
    if (hasListMarker(line)) continue;
    for (const delimiter of DELIMITERS) {
      const fields = splitCells(line, delimiter).flatMap((cell) => findField(cell) ?? []);
      if (fields.length <= bestFieldCount) continue;

      // "Title" and "Check name, time, notes" may be steps, so their position must agree too.
      const location = { lineIndex, delimiter };
      const evidence = [
        fields.includes('title'),
        fields.length > 1,
        isTopOfTable(searchedLines, location),
      ];
      if (evidence.filter(Boolean).length >= 2) {
        bestLocation = location;
        bestFieldCount = fields.length;
      }
    }
  }
  return bestLocation;
}
