import type { Step } from './model/project';
import { createFailure, createSuccess, type Result } from './result';
import { collapseWhitespace } from './text';

const DECIMAL = String.raw`(\d{1,9}(?:[.,]\d*)?|[.,]\d+)`;
const HOUR_UNIT = '(?:h|hrs?|hours?)';
const MINUTE_UNIT = '(?:m|mins?|minutes?)';
const FULL_WIDTH_FORMS = /[\uFF01-\uFF5E]+/g;

/** Group 1 is hours, group 2 minutes and group 3 seconds, which spreadsheets add to `1:30`. */
const DURATION_PATTERNS = [
  new RegExp(`^${DECIMAL} ?${HOUR_UNIT}?$`),
  new RegExp(`^(?:${DECIMAL} ?${HOUR_UNIT} ?)?${DECIMAL} ?${MINUTE_UNIT}$`),
  new RegExp(String.raw`^(\d{1,9}) ?${HOUR_UNIT} ?([0-5]\d)$`),
  /^(\d{1,9}):([0-5]\d)(?::([0-5]\d))?$/,
];

/** Group 1 is the count and group 2 the unit. */
const ELAPSED_DAYS_PATTERN = new RegExp(`^${DECIMAL} ?(d|days?|w|weeks?)$`);

function normalizeText(text: string): string {
  // Only full-width forms are normalized, since NFKC would also read "2²" as 22.
  const asciiText = text.replace(FULL_WIDTH_FORMS, (forms) => forms.normalize('NFKC'));
  return collapseWhitespace(asciiText).toLowerCase();
}

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}

/** Parses `1.5`, `1,5`, `1:30`, `90m`, `1h 30m` or `2 hours` into hours, with no range check. */
export function parseDuration(text: string): Result<number> {
  const normalizedText = normalizeText(text);
  for (const pattern of DURATION_PATTERNS) {
    const match = pattern.exec(normalizedText);
    if (!match) continue;
    const [, hours, minutes, seconds] = match;
    return createSuccess(
      parseDecimal(hours) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600,
    );
  }
  return createFailure('Enter hours or minutes, such as 1.5, 1:30, 90m or 1h 30m.');
}

/** Also accepts days and weeks for a delay step, whose day always has 24 hours. */
export function parseEstimate(text: string, kind: Step['kind']): Result<number> {
  const hours = parseDuration(text);
  if (hours.ok || kind === 'work') return hours;
  const [, count, unit] = ELAPSED_DAYS_PATTERN.exec(normalizeText(text)) ?? [];
  if (unit === undefined) return createFailure('Enter hours or days, such as 12h or 3 days.');
  return createSuccess(parseDecimal(count) * (unit.startsWith('w') ? 7 : 1) * 24);
}
