import { MAX_LENGTH } from '../limits';
import { exceedsLength, getNameKey, truncateText } from '../text';

interface NumberedName {
  prefix: string;
  digits: string;
  suffix: string;
}

/** Splits at the last number. A longer digit sequence is an identifier, not a counter. */
const NUMBERED_NAME_PATTERN = /^(|.*\D)(\d{1,9})(\D*)$/;

/** A name without a number counts as the first run. */
function parseNumberedName(name: string): NumberedName {
  const [, prefix = `${name} `, digits = '1', suffix = ''] = NUMBERED_NAME_PATTERN.exec(name) ?? [];
  return { prefix, digits, suffix };
}

/** Shortens the text around the number, never the number, to fit the length limit. */
function formatNumberedName({ prefix, digits, suffix }: NumberedName): string {
  const maxPrefixLength = MAX_LENGTH.projectName - digits.length;
  const fittedPrefix = exceedsLength(prefix, maxPrefixLength)
    ? `${truncateText(prefix, maxPrefixLength - 1).trimEnd()} `
    : prefix;
  return truncateText(fittedPrefix + digits + suffix, MAX_LENGTH.projectName).trimEnd();
}

/** "Episode 14" gives "Episode 15" and "Kitchen" gives "Kitchen 2", skipping `namesInUse`. */
export function suggestRunName(name: string, namesInUse: readonly string[]): string {
  const usedNameKeys = new Set(namesInUse.map(getNameKey));
  const numberedName = parseNumberedName(name);
  for (let runNumber = Number(numberedName.digits) + 1; ; runNumber++) {
    const digits = String(runNumber).padStart(numberedName.digits.length, '0');
    const suggestedName = formatNumberedName({ ...numberedName, digits });
    if (!usedNameKeys.has(getNameKey(suggestedName))) return suggestedName;
  }
}
